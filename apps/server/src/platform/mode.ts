import type pg from 'pg';
import { SetupError } from './environment.ts';

export type Mode = 'sandbox' | 'live';

const REFUSALS: Record<Mode, string> = {
  live: 'is not a sandbox, and a sandbox would add its own admin and test accounts to it. Unset DATABASE_URL, or name an empty database.',
  sandbox:
    'belongs to a sandbox, whose accounts and payments are not real. A live shop needs a database of its own.',
};

/** Without its password. */
export function describeDatabase(url: string): string {
  const { host, pathname } = new URL(url);
  return `PostgreSQL at ${host}${pathname}`;
}

/**
 * Marks a database with the mode that first uses it, and refuses the other mode. The mark is no
 * part of the migrations, because a sandbox must not so much as migrate a live shop's database.
 */
export async function claimForMode(client: pg.ClientBase, mode: Mode, url: string): Promise<void> {
  const { rows: tables } = await client.query<{ name: string }>(
    "select tablename as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')",
  );
  const isMarked = tables.some(({ name }) => name === 'shop_mode');
  const unmarkedMode = tables.length > 0 ? 'live' : mode;
  const found = isMarked
    ? (await client.query<{ mode: Mode }>('select mode from shop_mode')).rows[0].mode
    : unmarkedMode;
  if (found !== mode) throw new SetupError(`${describeDatabase(url)} ${REFUSALS[found]}`);
  if (!isMarked) await client.query(`create table shop_mode as select '${mode}'::text as mode`);
}
