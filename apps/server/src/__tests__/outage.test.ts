import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../platform/database.ts';
import { createLog } from '../platform/log.ts';
import { ok } from './support/client.ts';
import { createDatabase, onPostgres } from './support/database.ts';
import { faultyLinkTo } from './support/faulty-link.ts';
import { paidOrder } from './support/orders.ts';
import { startShop } from './support/shop.ts';

const POOL_SIZE = 10;
const PATIENTLY = { timeout: 60_000 };
const log = createLog('silent');

async function faultyDatabase() {
  const database = await createDatabase();
  const link = await faultyLinkTo(database.url);
  onTestFinished(() => {
    link.close();
    return database.drop();
  });
  return link;
}

test.runIf(onPostgres)(
  'transactions that could not begin give their connections back',
  async () => {
    const link = await faultyDatabase();
    const { db, close } = await openPostgres(link.url, log);
    onTestFinished(close);
    const fillPool = async () => {
      const select = () => db.transaction((tx) => tx.execute(sql`select 1`));
      const outcomes = await Promise.allSettled(Array.from({ length: POOL_SIZE }, select));
      return outcomes.map(({ status }) => status);
    };
    await fillPool();

    const unanswered = link.pause();
    const cutOff = fillPool();
    await expect.poll(() => unanswered.length).toBe(POOL_SIZE);
    link.restart();
    expect(await cutOff).not.toContain('fulfilled');
    expect(await fillPool()).not.toContain('rejected');
  },
);

test.runIf(onPostgres)(
  'a shop is unhealthy while its database is paused, and sells and mails after a restart',
  async () => {
    const link = await faultyDatabase();
    const shop = await startShop({ databaseUrl: link.url, log });
    onTestFinished(shop.sandbox.close);
    const customer = await shop.signUp('customer');

    link.pause();
    expect((await shop.nobody.get('/health')).status).toBe(503);
    link.restart();
    await expect.poll(async () => (await shop.nobody.get('/health')).status, PATIENTLY).toBe(200);

    expect((await paidOrder(shop, { customer })).order.status).toBe('paid');
    await ok(shop.nobody.post('/auth/forgot', { email: customer.user.email }));
    expect((await ok(shop.nobody.get('/sandbox/mail'))).items).toHaveLength(1);
  },
);
