import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { sql } from 'drizzle-orm';

/** The names of the files in the shop's store. */
export async function storedFiles(shop) {
  const entries = await readdir(shop.sandbox.mediaDir, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => basename(entry.name));
}

/** Where any of these details still stands: in a row of any table, queue included, or a file name. */
export async function findTraces(shop, details) {
  const { rows: tables } = await shop.db.execute(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const places = [['files', (await storedFiles(shop)).join()]];
  for (const { name } of tables) {
    const { rows } = await shop.db.execute(sql.raw(`select t::text as text from ${name} t`));
    places.push([name, rows.map(({ text }) => text).join()]);
  }
  return places.flatMap(([place, text]) =>
    details.filter((detail) => text.includes(detail)).map((detail) => `${detail} in ${place}`),
  );
}
