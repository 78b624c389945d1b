import { addMilliseconds } from 'date-fns';
import { eq, lte, sql } from 'drizzle-orm';
import { ApiError } from './errors.ts';
import { isLoopback } from './loopback.ts';
import type { Platform } from './platform.ts';
import { rateCounters } from './tables.ts';
import { digest } from './tokens.ts';

export interface RateLimit {
  name: string;
  windowMs: number;
  perAccount: number;
  /** Higher, because a mobile network puts many phones behind one address. */
  perAddress: number;
  /** In place of "Too many tries". */
  message?: string;
}

const accountKey = (limit: RateLimit, account: string) =>
  digest(`${limit.name} account ${account}`);

/** Counts in the database, so that a limit holds across processes and restarts. */
async function spend({ db, clock }: Platform, limit: RateLimit, key: string, max: number) {
  const now = clock.now();
  const isOver = lte(rateCounters.resetsAt, now);
  const [counter] = await db
    .insert(rateCounters)
    .values({ key, count: 1, resetsAt: addMilliseconds(now, limit.windowMs) })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        count: sql`case when ${isOver} then 1 else ${rateCounters.count} + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else ${rateCounters.resetsAt} end`,
      },
    })
    .returning();
  if (counter.count <= max) return;
  const minutes = Math.ceil((counter.resetsAt.getTime() - now.getTime()) / 60_000);
  throw new ApiError(
    'rate_limited',
    limit.message ?? `Too many tries. Try again in ${minutes} min.`,
    {
      resetsAt: counter.resetsAt.toISOString(),
    },
  );
}

export async function enforceRateLimit(
  platform: Platform,
  limit: RateLimit,
  { account, address }: { account: string; address: string },
): Promise<void> {
  if (platform.settings.limitsLoopback || !isLoopback(address)) {
    const key = digest(`${limit.name} address ${address}`);
    await spend(platform, limit, key, limit.perAddress);
  }
  await spend(platform, limit, accountKey(limit, account), limit.perAccount);
}

export async function clearRateLimit({ db }: Platform, limit: RateLimit, account: string) {
  await db.delete(rateCounters).where(eq(rateCounters.key, accountKey(limit, account)));
}

export async function dropSpentRateCounters({ db, clock }: Platform) {
  await db.delete(rateCounters).where(lte(rateCounters.resetsAt, clock.now()));
}
