import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ADDRESS, publish } from './support/catalog.ts';
import { ok, PASSWORD } from './support/client.ts';
import { onPostgres, query } from './support/database.ts';
import { liveSite } from './support/live.ts';
import { reread, stockOf, unpaidOrder } from './support/orders.ts';

const PATIENTLY = { timeout: 60_000 };

async function sell(site, api) {
  const people = { customer: await api.signUp('customer'), retailer: await api.signUpRetailer() };
  const sale = await unpaidOrder(api, people);
  await site.safePay.pay(sale.order.paymentRef, 'approve');
  return { ...sale, order: await reread(sale.customer, sale.order) };
}

describe.runIf(onPostgres)('a live shop', () => {
  test('it sells and mails with no stand-in of its own, logs nothing private, and stops cleanly', async () => {
    const site = await liveSite();
    const api = await site.serve();
    expect((await api.nobody.post('/sandbox/users', { role: 'customer' })).status).toBe(404);
    expect((await ok(api.nobody.get('/config'))).googleStandIn).toBeNull();

    const { customer, order } = await sell(site, api);
    expect(order.status).toBe('paid');
    await ok(customer.get('/products?q=a+private+search'));

    await ok(api.nobody.post('/auth/forgot', { email: customer.user.email }));
    await expect
      .poll(() => site.mails.map(({ to }) => to), PATIENTLY)
      .toEqual([customer.user.email]);
    const link = new URL(/https:\S+/.exec(site.mails[0].body)[0]);
    expect(link.origin).toBe(site.env.PUBLIC_URL);
    const token = new URLSearchParams(link.hash.slice(1)).get('token');
    await ok(api.nobody.post(link.pathname, new URLSearchParams({ token })));

    expect(await api.stop()).toBe(0);
    const log = api
      .output()
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(log.map(({ req }) => req?.route)).toContain('/auth/reset');
    expect(log.at(-1).msg).toBe('stopped');
    for (const secret of [
      customer.token,
      customer.user.email,
      customer.user.name,
      PASSWORD,
      ADDRESS.line1,
      'private',
      `"${order.deliveryCode}"`,
      token,
      site.env.SAFEPAY_SECRET_KEY,
    ]) {
      expect(api.output()).not.toContain(secret);
    }
  });

  test('limits hold across processes, for each address that the proxy reports', async () => {
    const site = await liveSite();
    const apis = await Promise.all([site.serve('--no-worker'), site.serve('--no-worker')]);
    const forgot = (n, email, address) =>
      apis[n % 2].nobody.post('/auth/forgot', { email }, { 'x-forwarded-for': address });
    const accepted = async (count, send) =>
      (await Promise.all(Array.from({ length: count }, (_, n) => send(n)))).filter(
        ({ status }) => status === 200,
      ).length;

    expect(await accepted(12, (n) => forgot(n, 'one@example.com', `192.0.2.${n}`))).toBe(5);
    // What a caller puts in front of the proxy's own entry is not believed.
    const spoofed = (n) => `198.51.100.${n}, 203.0.113.1`;
    expect(await accepted(104, (n) => forgot(n, `${n}@example.com`, spoofed(n)))).toBe(100);
    expect((await forgot(0, 'other@example.com', '203.0.113.2')).status).toBe(200);
  });

  test('a backup of the database and the media folder restores the shop, and no deleted account', async () => {
    const [site, restored] = [await liveSite(), await liveSite()];
    const api = await site.serve();
    const { customer, retailer, product, order } = await sell(site, api);
    const picture = await ok(customer.get(product.photos[0]));

    const leaver = await api.signUp('customer');

    const backup = await mkdtemp(join(tmpdir(), 'ar-backup-'));
    onTestFinished(() => rm(backup, { recursive: true }));
    const dump = join(backup, 'shop.dump');
    const run = promisify(execFile);
    await run('pg_dump', ['--format', 'custom', '--file', dump, site.env.DATABASE_URL]);
    await cp(site.env.MEDIA_DIR, restored.env.MEDIA_DIR, { recursive: true });
    const request = await ok(leaver.post('/auth/delete-request', { password: PASSWORD }));
    await api.stop();
    await run('pg_restore', ['--no-owner', '--dbname', restored.env.DATABASE_URL, dump]);
    await run('cp', ['-a', join(site.env.MEDIA_DIR, 'deleted-accounts'), restored.env.MEDIA_DIR]);

    const again = await restored.serve();
    expect((await again.withSession(leaver).get('/me')).status).toBe(401);
    const signIn = { email: leaver.user.email, password: PASSWORD };
    expect((await again.nobody.post('/auth/login', signIn)).body.code).toBe('account_closed');
    expect(
      await query(restored.env.DATABASE_URL, 'select requested_at from deletion_requests'),
    ).toEqual([{ requested_at: new Date(request.requestedAt) }]);

    const returning = again.withSession(customer);
    expect(await reread(returning, order)).toEqual(order);
    expect(await stockOf(returning, product)).toBe(3);
    expect(await ok(returning.get(product.photos[0]))).toEqual(picture);
    await publish(again.withSession(retailer));
    await ok(again.nobody.post('/auth/forgot', { email: customer.user.email }));
    await expect.poll(() => restored.mails.length, PATIENTLY).toBe(1);
  });
});
