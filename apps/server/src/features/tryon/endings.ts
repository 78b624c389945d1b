import { sql } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';

/** Carries a job's id. */
export const ENDINGS_CHANNEL = 'tryon_ended';

/** Tells every process, as `tx` commits, that these jobs have ended or been deleted. */
export async function announceEnded(tx: Db, jobs: { id: string }[]): Promise<void> {
  for (const { id } of jobs) await tx.execute(sql`select pg_notify(${ENDINGS_CHANNEL}, ${id})`);
}
