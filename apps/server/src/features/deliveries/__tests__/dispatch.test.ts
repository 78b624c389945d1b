import { orderLabel } from '@ar-clothing/contract';
import { describe, expect, test } from 'vitest';
import { ok } from '../../../__tests__/support/client.ts';
import {
  inboxOf,
  jobAfter,
  kmNorthOf,
  listedFor,
  newTown,
  parcelIn,
  partnerIn,
} from '../../../__tests__/support/deliveries.ts';
import { reread } from '../../../__tests__/support/orders.ts';
import { useShop } from '../../../__tests__/support/shop.ts';

const shop = useShop();

const partnersAt = (town, ...kms) => Promise.all(kms.map((km) => partnerIn(shop, town, km)));
const hasOffer = (partners, { id }) =>
  Promise.all(partners.map(async (partner) => (await listedFor(partner)).includes(id)));

describe('offers', () => {
  test('go to the nearest first, and to one more every 30 seconds, within 10 km', async () => {
    const town = newTown();
    const partners = await partnersAt(town, 9.9, -1, 10.1, 4);
    const parcel = await parcelIn(shop, town);
    expect(await hasOffer(partners, parcel)).toEqual([false, true, false, false]);
    await shop.advanceClock(30);
    expect(await hasOffer(partners, parcel)).toEqual([false, true, false, true]);
    await shop.advanceClock(120);
    expect(await hasOffer(partners, parcel)).toEqual([true, true, false, true]);
    expect((await partners[2].post(`${parcel.path}/accept`)).status).toBe(404);
  });

  test('pass over a partner who has signed out', async () => {
    const town = newTown();
    const [nearest, next] = await partnersAt(town, 1, 2);
    await ok(nearest.post('/auth/logout'));
    expect(await hasOffer([next], await parcelIn(shop, town))).toEqual([true]);
  });

  test('do not reach a partner who is level with the shop but far to its east', async () => {
    const town = newTown();
    const partner = await partnerIn(shop, { ...town, lng: town.lng + 0.11 }, 0);
    await parcelIn(shop, town);
    expect(await listedFor(partner)).toEqual([]);
  });

  test('move on at once after a decline, and are not made twice', async () => {
    const town = newTown();
    const partners = await partnersAt(town, 1, 2, 3);
    const parcel = await parcelIn(shop, town);
    await ok(partners[0].post(`${parcel.path}/decline`));
    await partners[0].post(`${parcel.path}/decline`);
    expect(await hasOffer(partners, parcel)).toEqual([false, true, false]);
    await shop.advanceClock(120);
    expect(await hasOffer(partners, parcel)).toEqual([false, true, true]);
    expect((await partners[0].post(`${parcel.path}/accept`)).status).toBe(404);
  });

  test('pass over partners who are off duty, busy or not seen for five minutes', async () => {
    const town = newTown();
    const stale = await partnerIn(shop, town, 0.1);
    await shop.advanceClock(301);
    const { partner: busy } = await jobAfter(shop, ['accept'], { town });
    const [off, free] = await partnersAt(town, 0.2, 8);
    await ok(off.put('/partner/status', { available: false }));
    const parcel = await parcelIn(shop, town);
    expect(await hasOffer([stale, busy, off, free], parcel)).toEqual([false, false, false, true]);
  });

  test('reach a partner who turns up later, with a notification', async () => {
    const parcel = await parcelIn(shop, newTown());
    const partner = await partnerIn(shop, parcel.town);
    expect(await listedFor(partner)).toEqual([parcel.id]);
    expect(await inboxOf(partner)).toMatchObject([
      { title: 'New delivery offer', data: { deliveryId: parcel.id } },
    ]);
  });

  test('are hidden and cannot be accepted while the switch is off', async () => {
    const { partner, path, town, id } = await jobAfter(shop, []);
    await ok(partner.put('/partner/status', { available: false }));
    expect(await ok(partner.get('/partner/status'))).toEqual({ available: false });
    expect(await listedFor(partner)).toEqual([]);
    expect((await partner.post(`${path}/accept`)).status).toBe(409);
    await partnerIn(shop, town, 1, partner);
    expect(await listedFor(partner)).toEqual([id]);
  });

  test('end for the others when one partner accepts', async () => {
    const town = newTown();
    const [slow, quick] = await partnersAt(town, 1, 2);
    const { path } = await parcelIn(shop, town);
    await shop.advanceClock(30);
    await ok(quick.post(`${path}/accept`));
    expect(await listedFor(slow)).toEqual([]);
    expect((await slow.get(path)).status).toBe(404);
    expect((await slow.post(`${path}/accept`)).body).toEqual({
      code: 'conflict',
      message: 'Another partner has taken this delivery',
    });
  });

  test('resume from where a partner finished their last job', async () => {
    const { partner, path, code, town } = await jobAfter(shop, ['accept', 'pickup']);
    const farEnd = kmNorthOf(town, -25);
    const next = await parcelIn(shop, farEnd);
    await shop.advanceClock(400);
    await ok(partner.post(`${path}/location`, farEnd));
    await ok(partner.post(`${path}/deliver`, { code }));
    await shop.advanceClock(0);
    expect(await listedFor(partner)).toEqual([next.id]);
  });
});

test.each([{}, { lat: 0, lng: 0 }, { lat: 91, lng: 10 }, { lat: '31', lng: 74 }])(
  'a partner cannot be available at %o',
  async (position) => {
    const partner = await shop.as('partner');
    const { status } = await partner.put('/partner/status', { available: true, ...position });
    expect(status).toBe(400);
  },
);

describe('the back office', () => {
  const isAlerted = async (office, { order }) =>
    (await office.read('deliveries')).includes(orderLabel(order.id));
  const assign = (office, { id }, { user }) =>
    office.act('deliveries', 'assign', id, { partnerId: user.id });

  test('is alerted after 20 minutes, and can assign any free partner', async () => {
    const office = await shop.office();
    const parcel = await parcelIn(shop, newTown());
    const partner = await shop.as('partner');
    await shop.advanceClock(18 * 60);
    expect(await isAlerted(office, parcel)).toBe(false);
    await shop.advanceClock(2 * 60);
    expect(await isAlerted(office, parcel)).toBe(true);

    expect((await assign(office, parcel, partner)).status).toBe(303);
    expect(await isAlerted(office, parcel)).toBe(false);
    expect(await ok(partner.get(parcel.path))).toMatchObject({ status: 'assigned' });
    expect((await inboxOf(partner))[0].title).toBe('Delivery assigned to you');
    expect((await assign(office, parcel, await shop.as('partner'))).status).toBe(409);
  });

  test('cannot assign to a busy partner, an unapproved one or a customer', async () => {
    const office = await shop.office();
    const parcel = await parcelIn(shop, newTown());
    const { partner: busy } = await jobAfter(shop, ['accept']);
    await shop.advanceClock(20 * 60);
    for (const user of [busy, await shop.as('partner', 'pending'), parcel.customer]) {
      expect((await assign(office, parcel, user)).status).toBe(409);
    }
    expect(await isAlerted(office, parcel)).toBe(true);
  });

  test('loses the alert when a partner accepts after all', async () => {
    const job = await jobAfter(shop, []);
    await shop.advanceClock(20 * 60);
    await ok(job.partner.post(`${job.path}/accept`));
    expect(await isAlerted(await shop.office(), job)).toBe(false);
  });

  test('reassigns a job given up before pickup, and each partner keeps their own history', async () => {
    const office = await shop.office();
    const job = await jobAfter(shop, ['accept']);
    await ok(job.partner.post(`${job.path}/fail`, { reason: '<b>Flat</b> tyre' }));
    expect(await office.read('deliveries')).toContain('&lt;b>Flat&lt;/b> tyre');

    const second = await shop.as('partner');
    await assign(office, job, second);
    expect((await job.partner.post(`${job.path}/pickup`)).status).toBe(404);
    await ok(second.post(`${job.path}/pickup`));
    expect(await ok(job.customer.get(job.path))).toMatchObject({ lastLat: null });
    await ok(second.post(`${job.path}/deliver`, { code: job.code }));

    expect((await ok(job.partner.get('/deliveries/history'))).items).toMatchObject([
      { status: 'failed', failReason: '<b>Flat</b> tyre', partnerId: job.partner.user.id },
    ]);
    expect((await ok(second.get('/deliveries/history'))).items).toMatchObject([
      { status: 'delivered', failReason: null },
    ]);
  });

  test('is alerted to a partner silent for 20 minutes, until they are heard from', async () => {
    const office = await shop.office();
    const job = await jobAfter(shop, ['accept']);
    const report = () => ok(job.partner.post(`${job.path}/location`, job.town));
    await shop.advanceClock(15 * 60);
    await report();
    await shop.advanceClock(15 * 60);
    expect(await isAlerted(office, job)).toBe(false);
    await shop.advanceClock(5 * 60);
    expect(await isAlerted(office, job)).toBe(true);

    await report();
    expect(await isAlerted(office, job)).toBe(false);
    expect((await assign(office, job, await shop.as('partner'))).status).toBe(409);
  });

  test("reassigns a silent partner's job before pickup, and tells them", async () => {
    const office = await shop.office();
    const [atShop, onRoad] = [
      await jobAfter(shop, ['accept']),
      await jobAfter(shop, ['accept', 'pickup']),
    ];
    const second = await shop.as('partner');
    await shop.advanceClock(20 * 60);
    expect(await office.read('deliveries')).toContain('Partner silent after pickup');
    expect((await assign(office, onRoad, second)).status).toBe(409);
    expect((await assign(office, atShop, onRoad.partner)).status).toBe(409);
    expect(await listedFor(atShop.partner)).toEqual([atShop.id]);

    expect((await assign(office, atShop, second)).status).toBe(303);
    expect((await inboxOf(atShop.partner))[0].title).toBe('Delivery reassigned');
    expect((await atShop.partner.post(`${atShop.path}/pickup`)).status).toBe(404);
    await ok(second.post(`${atShop.path}/pickup`));
  });

  test('can only cancel and refund a job given up after pickup', async () => {
    const office = await shop.office();
    const job = await jobAfter(shop, ['accept', 'pickup']);
    await ok(job.partner.post(`${job.path}/fail`, { reason: 'Nobody home' }));
    expect((await inboxOf(job.customer))[0].title).toBe('Delivery problem');
    expect((await assign(office, job, await shop.as('partner'))).status).toBe(409);
    expect(await office.read(`orders?q=${job.order.id}`)).toContain(orderLabel(job.order.id));

    await office.act('orders', 'cancel', job.order.id, { reason: 'Undeliverable' });
    expect((await reread(job.customer, job.order)).status).toBe('cancelled');
    expect(await isAlerted(office, job)).toBe(false);
  });

  test.each([[[]], [['accept']], [['accept', 'pickup']]])(
    'frees the partner when it cancels an order after the steps %j',
    async (steps) => {
      const job = await jobAfter(shop, steps);
      await (await shop.office()).act('orders', 'cancel', job.order.id, { reason: 'Called off' });
      expect(await listedFor(job.partner)).toEqual([]);
      const titles = (await inboxOf(job.partner)).map(({ title }) => title);
      expect(titles.includes('Delivery cancelled')).toBe(steps.length > 0);
      for (const step of ['accept', 'pickup']) {
        expect((await job.partner.post(`${job.path}/${step}`)).status).toBeGreaterThanOrEqual(404);
      }
    },
  );
});
