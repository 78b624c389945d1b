import { randomUUID } from 'node:crypto';
import pg from 'pg';

const serverUrl = process.env.TEST_DATABASE_URL;

/** Races need PostgreSQL: the embedded database has one connection. */
export const onPostgres = Boolean(serverUrl);

export async function query(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

const onServer = (statement) => query(serverUrl, statement);

/** A new, empty database on the PostgreSQL server that TEST_DATABASE_URL names. */
export async function createDatabase() {
  const name = `ar_test_${randomUUID().replaceAll('-', '')}`;
  await onServer(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    storage: { databaseUrl: url.href },
    drop: () => onServer(`drop database ${name} with (force)`),
  };
}
