import type { Db } from './database.ts';

/**
 * For a hot query that costs more to build and plan than to run. It is built once for the
 * database, and planned once for each connection. A transaction builds its own, to run inside it.
 */
export function prepared<Query>(build: (db: Db) => Query): (db: Db) => Query {
  const built = new WeakMap<Db, Query>();
  return (db) => {
    const query = built.get(db) ?? build(db);
    built.set(db, query);
    return query;
  };
}
