import { createHmac } from 'node:crypto';
import { expect, test } from 'vitest';
import { orderNews, pay, reread, stockOf, unpaidOrder } from '../../../__tests__/support/orders.ts';
import {
  chargeSilently,
  trackerOf,
  whileLookUpsFail,
  whileSafePayIsDown,
} from '../../../__tests__/support/safepay.ts';
import { useShop } from '../../../__tests__/support/shop.ts';

const shop = useShop();
const deliver = (event) => shop.sandbox.safePay.deliver(event);

const sign = (body, secret = shop.sandbox.safePay.settings.webhookSecret) =>
  createHmac('sha512', secret).update(body).digest('hex');

async function post(body, signature) {
  const headers = { 'content-type': 'application/json' };
  if (signature !== undefined) headers['x-sfpy-signature'] = signature;
  const url = `${shop.sandbox.url}/webhooks/safepay`;
  return (await fetch(url, { method: 'POST', headers, body })).status;
}

test('the signature is checked over the bytes as they were sent', async () => {
  const { customer, order } = await unpaidOrder(shop);
  const event = { ...chargeSilently(shop, order), note: 'لاہور' };
  const body = JSON.stringify(event, null, 3);
  const wrong = [undefined, '', 'abc', sign(body, 'another secret'), sign(JSON.stringify(event))];
  for (const signature of wrong) expect(await post(body, signature)).toBe(400);
  expect((await reread(customer, order)).status).toBe('pending_payment');
  expect(await post(body, sign(body))).toBe(200);
  expect((await reread(customer, order)).status).toBe('paid');
});

test.each([{ amount: 32 }, { amount: 3201 }, { amount: undefined }, { currency: 'USD' }])(
  'a signed success with %o pays nothing',
  async (change) => {
    const { customer, order } = await unpaidOrder(shop);
    const event = chargeSilently(shop, order);
    expect(await deliver({ ...event, data: { ...event.data, ...change } })).toBe(400);
    expect((await reread(customer, order)).status).toBe('pending_payment');
  },
);

test('other types and unknown trackers are acknowledged, and rubbish is refused', async () => {
  const { customer, order } = await unpaidOrder(shop);
  const event = chargeSilently(shop, order);
  expect(await deliver({ ...event, type: 'authorization.succeeded' })).toBe(200);
  expect(await deliver({ type: 'subscription.created' })).toBe(200);
  expect(await deliver({ ...event, data: { ...event.data, tracker: 'track_other' } })).toBe(200);
  for (const body of ['', '{', '[]', '{"type":"payment.succeeded"}']) {
    expect(await post(body, sign(body))).toBe(400);
  }
  expect((await reread(customer, order)).status).toBe('pending_payment');
});

test('a repeat counts once, and a failure neither blocks nor undoes paid', async () => {
  const { customer, retailer, order } = await unpaidOrder(shop);
  const refusal = shop.sandbox.safePay.attempt(order.paymentRef, 'refuse');
  for (const event of [refusal, refusal]) await deliver(event);
  expect((await reread(customer, order)).openPayment.refusals).toBe(1);

  for (const outcome of ['approve', 'approve', 'refuse']) await pay(shop, order, outcome);
  await shop.advanceClock(2 * 3600);
  expect(await reread(customer, order)).toMatchObject({
    timeline: [{ status: 'pending_payment' }, { status: 'paid' }],
    refund: null,
  });
  expect(await orderNews(retailer)).toEqual(['New order']);
});

test('money that arrives after the 15 minutes is refunded once, and the customer told', async () => {
  const { customer, retailer, product, order } = await unpaidOrder(shop);
  await shop.advanceClock(15 * 60);
  await pay(shop, order);
  await pay(shop, order);
  await shop.advanceClock(2 * 3600);
  expect(await reread(customer, order)).toMatchObject({
    status: 'cancelled',
    refund: { status: 'refunded', amountMinor: 3200 },
  });
  expect(trackerOf(shop, order).refunded).toBe(3200);
  expect(await stockOf(customer, product)).toBe(5);
  expect(await orderNews(customer)).toEqual([
    'Order cancelled',
    'Refund on its way',
    'Order refunded',
  ]);
  expect(await orderNews(retailer)).toEqual([]);
});

test('a charge whose webhook was lost is found at expiry, and never makes the order paid', async () => {
  const { customer, order } = await unpaidOrder(shop);
  const event = chargeSilently(shop, order);
  await shop.advanceClock(15 * 60);
  expect(trackerOf(shop, order).refunded).toBe(3200);
  expect(await deliver(event)).toBe(200);
  expect(await reread(customer, order)).toMatchObject({
    timeline: [{ status: 'pending_payment' }, { status: 'cancelled' }],
    refund: { status: 'refunded' },
  });
});

test('a charge made after expiry, with no webhook, is found an hour later', async () => {
  const { order } = await unpaidOrder(shop);
  await shop.advanceClock(15 * 60);
  chargeSilently(shop, order);
  await shop.advanceClock(50 * 60);
  expect(trackerOf(shop, order).refunded).toBe(0);
  await shop.advanceClock(10 * 60);
  expect(trackerOf(shop, order).refunded).toBe(3200);
});

test.each([2, 30, 80 * 24])('so is one made %i hours after expiry', async (hours) => {
  const { order } = await unpaidOrder(shop);
  await shop.advanceClock(15 * 60 + hours * 3600);
  chargeSilently(shop, order);
  await shop.advanceClock(hours * 3600);
  expect(trackerOf(shop, order).refunded).toBe(3200);
});

/** Lets more time pass than any tracker is watched for, and counts the readings of this one. */
async function countReadings({ paymentRef }) {
  const { server } = shop.sandbox.safePay.server;
  let readings = 0;
  const count = ({ method, url }) => method === 'GET' && url.endsWith(paymentRef) && readings++;
  server.prependListener('request', count);
  await shop.advanceClock(15 * 60);
  for (let hours = 0.5; hours < 4096; hours *= 2) await shop.advanceClock(hours * 3600 + 1800);
  server.off('request', count);
  return readings;
}

test('a tracker that is never paid is read 13 times, and one that has closed only once', async () => {
  expect(await countReadings((await unpaidOrder(shop)).order)).toBe(13);
  const { order } = await unpaidOrder(shop);
  shop.sandbox.safePay.trackers.save({ ...trackerOf(shop, order), charged: true, refunded: 3200 });
  expect(await countReadings(order)).toBe(1);
});

test('the check is repeated until SafePay answers, however late', async () => {
  const { order } = await unpaidOrder(shop);
  chargeSilently(shop, order);
  await whileSafePayIsDown(shop, () => shop.advanceClock(5 * 3600));
  await shop.advanceClock(5 * 60);
  expect(trackerOf(shop, order).refunded).toBe(3200);
});

test.each([{ amount: 99 }, { refunded: 100 }])(
  'a charge found with %o goes to a person',
  async (change) => {
    const { customer, order } = await unpaidOrder(shop);
    shop.sandbox.safePay.trackers.save({ ...trackerOf(shop, order), charged: true, ...change });
    await shop.advanceClock(15 * 60);
    expect((await reread(customer, order)).refund.status).toBe('in_review');
    expect(trackerOf(shop, order).refunded).toBe(change.refunded ?? 0);
  },
);

test.each([404, 401, 500])(
  'a look-up answered %i is put before a person, until one succeeds',
  async (status) => {
    const { order } = await unpaidOrder(shop);
    const office = await shop.office();
    await whileLookUpsFail(shop, status, () => shop.advanceClock(15 * 60));
    expect(await office.read('payments')).toMatch(
      RegExp(`${order.paymentRef}.*SafePay answered ${status}`),
    );
    await shop.advanceClock(3600);
    expect(await office.read('payments')).not.toContain(order.paymentRef);
  },
);

test.each([
  ['charged', 3200],
  ['uncharged', 0],
])(
  'a person who finds a payment in an unknown state %s has %i refunded',
  async (decision, refunded) => {
    const { order } = await unpaidOrder(shop);
    const { trackers } = shop.sandbox.safePay;
    const tracker = { ...trackerOf(shop, order), charged: true };
    trackers.save({ ...tracker, state: 'TRACKER_NEW' });
    await shop.advanceClock(15 * 60);
    const office = await shop.office();
    expect(await office.read('payments')).toContain('TRACKER_NEW');

    trackers.save(tracker);
    const answers = await Promise.all([1, 2].map(() => office.act('payments', decision, order.id)));
    expect(answers.map(({ status }) => status).sort()).toEqual([303, 409]);
    await shop.advanceClock(3600);
    expect(trackerOf(shop, order).refunded).toBe(refunded);
  },
);
