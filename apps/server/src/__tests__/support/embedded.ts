import { sql } from 'drizzle-orm';
import { openDatabase } from '../../sandbox/storage.ts';

const spare = [];

async function empty({ db }) {
  const { rows } = await db.execute(sql`
    select string_agg(format('%I', tablename), ', ') as names from pg_tables where schemaname = 'public'`);
  await db.execute(sql.raw(`truncate ${rows[0].names}, pgboss.job restart identity`));
}

/** An empty embedded database. Starting one takes seconds, so a worker's files pass theirs on. */
export async function borrowEmbedded() {
  const database = spare.pop() ?? (await openDatabase({}));
  return {
    storage: { database: { ...database, close: async () => undefined } },
    async drop() {
      await empty(database);
      spare.push(database);
    },
  };
}
