import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MIGRATIONS_DIR } from '../../paths.ts';

/** A copy of the migrations, inside `parent`, that ends after the first `count`. */
export async function firstMigrations(parent, count) {
  const migrationsFolder = join(parent, 'migrations');
  await cp(MIGRATIONS_DIR, migrationsFolder, { recursive: true });
  const journalFile = join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalFile, 'utf8'));
  await writeFile(
    journalFile,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }),
  );
  return { migrationsFolder };
}
