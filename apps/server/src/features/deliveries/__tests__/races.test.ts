import { describe, expect, test } from 'vitest';
import { ok } from '../../../__tests__/support/client.ts';
import { onPostgres } from '../../../__tests__/support/database.ts';
import {
  inboxOf,
  jobAfter,
  listedFor,
  newTown,
  parcelIn,
  partnerIn,
  wrongCodeFor,
} from '../../../__tests__/support/deliveries.ts';
import { reread, stockOf } from '../../../__tests__/support/orders.ts';
import { useShop } from '../../../__tests__/support/shop.ts';
import { makeDueOffers } from '../dispatch.ts';

const atOnce = (count, call) => Promise.all(Array.from({ length: count }, (_, i) => call(i)));
const tally = (answers) =>
  answers.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});

describe.runIf(onPostgres)('on PostgreSQL', () => {
  const shop = useShop();

  test('20 partners accepting at once give one assignment', async () => {
    const town = newTown();
    const partners = await atOnce(20, (i) => partnerIn(shop, town, i / 4));
    const { path, id, customer } = await parcelIn(shop, town);
    for (let round = 0; round < 4; round++) {
      await atOnce(20, (i) => partnerIn(shop, town, i / 4, partners[i]));
      await shop.advanceClock(150);
    }

    const answers = await atOnce(20, (i) => partners[i].post(`${path}/accept`));
    expect(tally(answers)).toEqual({ 200: 1, 409: 19 });
    const winner = partners[answers.findIndex(({ status }) => status === 200)];
    expect((await ok(customer.get(path))).partnerId).toBe(winner.user.id);
    expect((await Promise.all(partners.map(listedFor))).flat()).toEqual([id]);
  });

  test('20 wrong codes at once give five tries', async () => {
    const { partner, path, code } = await jobAfter(shop, ['accept', 'pickup']);
    const deliver = (typed) => partner.post(`${path}/deliver`, { code: typed });
    const answers = await atOnce(20, () => deliver(wrongCodeFor(code)));
    expect(tally(answers)).toEqual({ 422: 4, 423: 16 });
    expect(new Set(answers.flatMap(({ body }) => body.resetsAt ?? [])).size).toBe(1);
    expect((await deliver(code)).status).toBe(423);
  });

  test('the right code sent ten times delivers and notifies once', async () => {
    const { partner, customer, path, code } = await jobAfter(shop, ['accept', 'pickup']);
    const answers = await atOnce(10, () => partner.post(`${path}/deliver`, { code }));
    expect(tally(answers)).toEqual({ 200: 1, 409: 9 });
    const delivered = (await inboxOf(customer)).filter(({ data }) => data.status === 'delivered');
    expect(delivered).toHaveLength(1);
  });

  test('a partner accepting five offers at once gets one job', async () => {
    const town = newTown();
    const partner = await partnerIn(shop, town);
    const parcels = await atOnce(5, () => parcelIn(shop, town));
    const answers = await atOnce(5, (i) => partner.post(`${parcels[i].path}/accept`));
    expect(tally(answers)).toEqual({ 200: 1, 409: 4 });
  });

  test('several workers sweeping at once add one partner between them', async () => {
    const town = newTown();
    const partners = await atOnce(5, (i) => partnerIn(shop, town, i));
    await parcelIn(shop, town);
    const { platform } = shop.sandbox;
    const later = new Date(platform.clock.now().getTime() + 30_000);
    await atOnce(5, () => makeDueOffers({ ...platform, clock: { now: () => later } }));
    expect((await Promise.all(partners.map(listedFor))).flat()).toHaveLength(2);
  });

  test('a pickup against a cancellation restocks only goods that stayed in the shop', async () => {
    const office = await shop.office();
    await atOnce(6, async () => {
      const { partner, customer, order, product, path } = await jobAfter(shop, ['accept']);
      const [pickup] = await Promise.all([
        partner.post(`${path}/pickup`),
        office.act('orders', 'cancel', order.id, { reason: 'Called off' }),
      ]);
      expect((await reread(customer, order)).status).toBe('cancelled');
      expect((await ok(customer.get(path))).status).toBe('failed');
      expect([pickup.status, await stockOf(customer, product)]).toBeOneOf([
        [200, 3],
        [409, 5],
      ]);
    });
  });

  test('a delivery against a cancellation never both delivers and refunds', async () => {
    const office = await shop.office();
    await atOnce(6, async () => {
      const { partner, customer, order, path, code } = await jobAfter(shop, ['accept', 'pickup']);
      await Promise.all([
        partner.post(`${path}/deliver`, { code }),
        office.act('orders', 'cancel', order.id, { reason: 'Called off' }),
      ]);
      const { status, refund } = await reread(customer, order);
      expect([status, (await ok(customer.get(path))).status, refund !== null]).toBeOneOf([
        ['delivered', 'delivered', false],
        ['cancelled', 'failed', true],
      ]);
    });
  });
});
