import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { publish } from './support/catalog.ts';
import { ok } from './support/client.ts';
import { launchSandbox, runCommand } from './support/command.ts';
import { onPostgres, query } from './support/database.ts';
import { liveSite } from './support/live.ts';
import { startShop } from './support/shop.ts';

describe.runIf(onPostgres)('a database remembers its mode', () => {
  test("a sandbox refuses a live shop's, marked or not, and writes nothing", async () => {
    const site = await liveSite();
    const databaseUrl = site.env.DATABASE_URL;
    await (await site.worker()).stop();
    await expect(startShop({ databaseUrl, demo: true })).rejects.toThrow('is not a sandbox');

    await query(databaseUrl, 'drop table shop_mode');
    await expect(startShop({ databaseUrl, demo: true })).rejects.toThrow('is not a sandbox');
    expect(
      await query(databaseUrl, 'select email from users union select email from admins'),
    ).toEqual([]);
    expect((await site.worker()).output()).toContain(new URL(databaseUrl).pathname);
  });

  test("a live shop refuses a sandbox's, which the sandbox names and opens again", async () => {
    const { env } = await liveSite();
    const dataDir = await mkdtemp(join(tmpdir(), 'ar-test-'));
    onTestFinished(() => rm(dataDir, { recursive: true }));
    const { host, pathname } = new URL(env.DATABASE_URL);
    const sandbox = await launchSandbox(['--data', dataDir], { env });
    await sandbox.stop();
    expect(sandbox.output()).toContain(`Database     PostgreSQL at ${host}${pathname}\n`);

    expect(await runCommand(['serve', '--port', '0'], env)).toEqual({
      status: 1,
      output: expect.stringContaining('belongs to a sandbox'),
    });
    await (await startShop({ databaseUrl: env.DATABASE_URL })).sandbox.close();
  });
});

test('the currency can change until the shop has a product', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'ar-test-'));
  onTestFinished(() => rm(dataDir, { recursive: true }));
  const databaseUrl = onPostgres ? (await liveSite()).env.DATABASE_URL : undefined;
  const startIn = (currency) => startShop({ dataDir, databaseUrl, terms: { currency } });
  await (await startIn('USD')).sandbox.close();

  const shop = await startIn('PKR');
  await publish(await shop.as('retailer'), { status: 'draft' });
  await shop.sandbox.close();
  await expect(startIn('USD')).rejects.toThrow('has products priced in PKR');

  const again = await startIn('PKR');
  expect((await ok(again.nobody.get('/config'))).currency).toBe('PKR');
  await again.sandbox.close();
});
