import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { ADDRESS, SHOP } from '../../../__tests__/support/catalog.ts';
import { ok } from '../../../__tests__/support/client.ts';
import {
  inboxOf,
  jobAfter,
  kmNorthOf,
  listedFor,
  wrongCodeFor,
} from '../../../__tests__/support/deliveries.ts';
import { reread } from '../../../__tests__/support/orders.ts';
import { useShop } from '../../../__tests__/support/shop.ts';
import { orders } from '../../orders/tables.ts';

const shop = useShop();
const PICKED_UP = ['accept', 'pickup'];

test('the order mirrors each step, and the customer is told of the delivery', async () => {
  const { partner, customer, order, path, code, id } = await jobAfter(shop, []);
  const statusesAfter = async (step, body) => [
    (await ok(partner.post(`${path}/${step}`, body))).status,
    (await reread(customer, order)).status,
  ];
  expect(await statusesAfter('accept')).toEqual(['assigned', 'ready']);
  expect(await statusesAfter('pickup')).toEqual(['picked_up', 'picked_up']);
  expect(await statusesAfter('deliver', { code })).toEqual(['delivered', 'delivered']);

  expect((await inboxOf(customer))[0]).toMatchObject({
    kind: 'order_status',
    title: 'Order delivered',
    data: { orderId: order.id },
  });
  expect(await listedFor(partner)).toEqual([]);
  expect(await ok(partner.get('/deliveries/history'))).toMatchObject({
    items: [{ id, status: 'delivered', feeMinor: 200, distanceKm: 3 }],
    nextCursor: null,
  });
});

test('no step can be skipped, repeated or undone', async () => {
  const { partner, path, code, town } = await jobAfter(shop, ['accept']);
  const bodies = { deliver: { code }, fail: { reason: 'Too late' }, location: town };
  const answers = async (...steps) => {
    const statuses = [];
    for (const step of steps) {
      statuses.push((await partner.post(`${path}/${step}`, bodies[step])).status);
    }
    return statuses;
  };
  expect(await answers('deliver', 'accept', 'decline', 'pickup')).toEqual([409, 409, 409, 200]);
  expect(await answers('pickup', 'deliver')).toEqual([409, 200]);
  expect(await answers('deliver', 'fail', 'location')).toEqual([409, 409, 409]);
});

describe('privacy', () => {
  test('the door and phone go to the assigned partner alone, until the job ends', async () => {
    const customer = await shop.as('customer');
    await ok(customer.patch('/me', { phone: '0300 7654321' }));
    const { partner, path, code, town } = await jobAfter(shop, [], { customer });
    const cityOnly = { name: null, phone: null, line1: null, lat: null, lng: null, city: 'Lahore' };

    const [offer] = (await ok(partner.get('/deliveries'))).items;
    expect(offer).toMatchObject({
      status: 'offered',
      pickup: { name: SHOP.name, line1: SHOP.line1 },
      dropoff: cityOnly,
      distanceKm: 3,
      pickupDistanceKm: 1,
      feeMinor: 200,
    });
    expect(await ok(partner.get(path))).toEqual(offer);

    const job = await ok(partner.post(`${path}/accept`));
    expect(job.dropoff).toMatchObject({
      line1: ADDRESS.line1,
      phone: '0300 7654321',
      ...kmNorthOf(town, -3),
    });
    expect(JSON.stringify([offer, job])).not.toContain(`"${code}"`);

    await ok(partner.post(`${path}/pickup`));
    await ok(partner.post(`${path}/deliver`, { code }));
    expect((await ok(partner.get(path))).dropoff).toMatchObject(cityOnly);
    expect((await ok(partner.get('/deliveries/history'))).items[0].dropoff).toMatchObject(cityOnly);
  });

  test("the customer sees the partner's position only while the parcel is out", async () => {
    const { partner, customer, path, code, town } = await jobAfter(shop, ['accept']);
    const hidden = { lastLat: null, lastLng: null, lastSeenAt: null };
    await ok(partner.post(`${path}/location`, town));
    expect(await ok(customer.get(path))).toMatchObject(hidden);

    await ok(partner.post(`${path}/pickup`));
    const { now } = await shop.advanceClock(60);
    const onTheWay = kmNorthOf(town, -2);
    await ok(partner.post(`${path}/location`, onTheWay));
    expect((await partner.post(`${path}/location`, { lat: 0, lng: 0 })).status).toBe(400);
    const seen = await ok(customer.get(path));
    expect(seen).toMatchObject({ lastLat: onTheWay.lat, lastLng: onTheWay.lng });
    expect(seen.lastSeenAt >= now).toBe(true);

    await ok(partner.post(`${path}/deliver`, { code }));
    expect(await ok(customer.get(path))).toMatchObject(hidden);
  });
});

describe('the code', () => {
  async function tryCodes({ partner, path }, ...codes) {
    const answers = [];
    for (const code of codes) answers.push(await partner.post(`${path}/deliver`, { code }));
    return answers;
  }
  const statuses = (answers) => answers.map(({ status }) => status);

  test('locks for ten minutes at the fifth wrong one, even against the right one', async () => {
    const job = await jobAfter(shop, PICKED_UP);
    const wrong = wrongCodeFor(job.code);
    const answers = await tryCodes(job, ...Array(5).fill(wrong), job.code);
    expect(statuses(answers)).toEqual([422, 422, 422, 422, 423, 423]);
    expect(answers[0].body.message).toBe('Wrong code. 4 tries left.');
    expect(answers[3].body.message).toBe('Wrong code. 1 try left.');

    const { lockedUntil, lockLeftMs } = await ok(job.partner.get(job.path));
    expect(answers[5].body.resetsAt).toBe(lockedUntil);
    expect(Math.ceil(lockLeftMs / 60_000)).toBe(10);

    await shop.advanceClock(9 * 60);
    const [during] = await tryCodes(job, wrong);
    expect(during.body).toMatchObject({ code: 'code_locked', resetsAt: lockedUntil });

    await shop.advanceClock(60);
    expect(await ok(job.partner.get(job.path))).toMatchObject({ lockedUntil: null, lockLeftMs: 0 });
    const after = await tryCodes(job, ...Array(4).fill(wrong), job.code);
    expect(statuses(after)).toEqual([422, 422, 422, 422, 200]);
  });

  test('costs no try when it is not four digits', async () => {
    const job = await jobAfter(shop, PICKED_UP);
    const answers = await tryCodes(job, '', '123', '12345', 'abcd', 1234, null, job.code);
    expect(statuses(answers)).toEqual([400, 400, 400, 400, 400, 400, 200]);
  });

  test.each(['0042', ' 00 42 ', '۰۰۴۲'])('0042 is matched by %j', async (typed) => {
    const job = await jobAfter(shop, PICKED_UP);
    await shop.db.update(orders).set({ deliveryCode: '0042' }).where(eq(orders.id, job.order.id));
    expect(statuses(await tryCodes(job, typed))).toEqual([200]);
  });
});
