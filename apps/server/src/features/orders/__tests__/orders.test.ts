import { orderLabel } from '@ar-clothing/contract';
import { describe, expect, test } from 'vitest';
import { publish, SHOP } from '../../../__tests__/support/catalog.ts';
import { ok } from '../../../__tests__/support/client.ts';
import { jobAfter } from '../../../__tests__/support/deliveries.ts';
import {
  checkOut,
  orderNews,
  paidOrder,
  putInCart,
  readyOrder,
  reread,
  shopper,
  stockOf,
  unpaidOrder,
} from '../../../__tests__/support/orders.ts';
import { trackerOf } from '../../../__tests__/support/safepay.ts';
import { useShop } from '../../../__tests__/support/shop.ts';

const shop = useShop();
const pickedUpOrder = (shop, given) => jobAfter(shop, ['accept', 'pickup'], given);

const act = (client, order, action, body) => client.post(`/orders/${order.id}/${action}`, body);

test('an order is accepted, then ready with a delivery, and each step is on its timeline', async () => {
  const { customer, retailer, order } = await paidOrder(shop);
  expect((await act(retailer, order, 'ready')).body.message).toMatch(/not been accepted/);
  expect(await ok(act(retailer, order, 'accept'))).toMatchObject({ status: 'accepted' });
  for (const [client, action] of [
    [retailer, 'accept'],
    [retailer, 'reject'],
    [customer, 'cancel'],
  ]) {
    expect((await act(client, order, action, { reason: 'Too late' })).status).toBe(409);
  }

  expect((await act(retailer, order, 'ready')).body.code).toBe('pickup_required');
  await ok(retailer.put('/shop', SHOP));
  const ready = await ok(act(retailer, order, 'ready'));
  expect(ready).toMatchObject({ shopName: SHOP.name, deliveryId: expect.any(String) });
  expect(ready.timeline.map(({ status }) => status)).toEqual([
    'pending_payment',
    'paid',
    'accepted',
    'ready',
  ]);
  expect(await orderNews(customer)).toEqual(['Order paid', 'Order accepted', 'Order ready']);
});

test('a rejection needs a reason, restocks, refunds and tells the customer', async () => {
  const { customer, retailer, product, order } = await paidOrder(shop);
  expect((await act(retailer, order, 'reject', { reason: '  ' })).status).toBe(400);
  await ok(act(retailer, order, 'reject', { reason: ' <b>Torn</b> ' }));
  await shop.idle();
  expect(await reread(customer, order)).toMatchObject({
    status: 'rejected',
    reason: '<b>Torn</b>',
    refund: { status: 'refunded', amountMinor: 3200 },
  });
  expect(await stockOf(customer, product)).toBe(5);
  expect(await orderNews(customer)).toEqual(['Order paid', 'Order rejected', 'Order refunded']);
});

test('a customer who cancels a paid order is refunded, and the retailer is told', async () => {
  const { customer, retailer, product, order } = await paidOrder(shop);
  await ok(act(customer, order, 'cancel'));
  expect((await act(customer, order, 'cancel')).status).toBe(409);
  await shop.idle();
  expect([trackerOf(shop, order).refunded, await stockOf(customer, product)]).toEqual([3200, 5]);
  expect(await orderNews(retailer)).toEqual(['New order', 'Order cancelled']);
});

test('cancelling an unpaid order cancels its whole checkout, unseen by retailers', async () => {
  const [customer, retailer] = [await shopper(shop), await shop.as('retailer')];
  const products = [await publish(retailer), await publish(await shop.as('retailer'))];
  for (const product of products) await putInCart(customer, product);
  const { orders } = await ok(checkOut(customer));
  expect((await act(retailer, orders[0], 'accept')).status).toBe(404);
  await ok(act(customer, orders[0], 'cancel'));
  expect(await reread(customer, orders[1])).toMatchObject({ status: 'cancelled', refund: null });
  for (const product of products) expect(await stockOf(customer, product)).toBe(5);
  expect((await ok(retailer.get('/orders'))).items).toEqual([]);
});

test('an order keeps its lines and address when they change later', async () => {
  const { customer, retailer, product, order } = await paidOrder(shop);
  const variants = [{ ...product.variants[0], size: 'XL' }];
  await ok(retailer.patch(`/products/${product.id}`, { name: 'Other', priceMinor: 9, variants }));
  await ok(customer.delete(`/addresses/${customer.addressId}`));
  expect(await reread(customer, order)).toEqual(order);
});

test('orders come newest first, in pages, and can be filtered by status', async () => {
  const { customer, retailer, product, order: first } = await paidOrder(shop);
  for (let count = 0; count < 21; count++) {
    await unpaidOrder(shop, { customer, retailer, product, qty: 1 + (count % 2) });
  }
  const page = await ok(customer.get('/orders'));
  const rest = await ok(customer.get(`/orders?cursor=${page.nextCursor}`));
  expect([page.items.length, rest.items.length, rest.nextCursor]).toEqual([20, 2, null]);
  expect(rest.items[1].id).toBe(first.id);
  const { items } = await ok(customer.get('/orders?status=paid,pending_payment'));
  expect(items.map(({ status }) => status)).toEqual(['pending_payment', 'paid']);
  expect((await customer.get('/orders?status=lost')).status).toBe(400);
});

test.each([
  ['ready', readyOrder, 5],
  ['picked up', pickedUpOrder, 3],
])('the back office cancels and refunds an order that is %s', async (_state, make, stock) => {
  const { customer, product, order } = await make(shop);
  const office = await shop.office();
  const label = orderLabel(order.id);
  expect(await office.read(`orders?q=${encodeURIComponent(label)}`)).toContain(order.id);
  expect(await office.read(`orders?q=${customer.user.email}`)).toContain(order.id);
  expect((await office.act('orders', 'cancel', order.id, { reason: '' })).status).toBe(409);
  expect((await office.act('orders', 'cancel', order.id, { reason: 'Lost' })).status).toBe(303);
  await shop.idle();
  expect(await reread(customer, order)).toMatchObject({ status: 'cancelled', reason: 'Lost' });
  expect([trackerOf(shop, order).refunded, await stockOf(customer, product)]).toEqual([
    3200,
    stock,
  ]);
  expect((await ok(customer.get(`/deliveries/${order.deliveryId}`))).status).toBe('failed');
  expect(await office.read('orders')).not.toContain(order.id);
});

test('the back office refunds no order that is unpaid or delivered', async () => {
  const [unpaid, { partner, order }] = [await unpaidOrder(shop), await pickedUpOrder(shop)];
  await ok(partner.post(`/deliveries/${order.deliveryId}/deliver`, { code: order.deliveryCode }));
  const office = await shop.office();
  for (const { id } of [unpaid.order, order]) {
    expect((await office.act('orders', 'cancel', id, { reason: 'Lost' })).status).toBe(409);
  }
});

describe('an order that its shop leaves for a day', () => {
  const shop = useShop();
  const HOUR = 3600;

  async function alerts() {
    const page = await (await shop.office()).read('orders');
    const listed = page.match(/Waiting for the shop since/g)?.length ?? 0;
    expect(Number(/Orders <strong>\((\d+)\)/.exec(page)?.[1] ?? 0)).toBe(listed);
    return listed;
  }

  test('alerts the back office at each step, until the shop takes it', async () => {
    const { retailer, order } = await paidOrder(shop);
    await ok(retailer.put('/shop', SHOP));
    for (const step of ['accept', 'ready']) {
      await shop.advanceClock(23 * HOUR);
      expect(await alerts()).toBe(0);
      await shop.advanceClock(HOUR);
      expect(await alerts()).toBe(1);
      await ok(retailer.post(`/orders/${order.id}/${step}`));
    }
    await shop.advanceClock(24 * HOUR);
    expect(await alerts()).toBe(0);
  });
});

test('a retailer is told who will collect, until that partner gives up', async () => {
  const { retailer, order, partner, path } = await jobAfter(shop, ['accept']);
  expect((await reread(retailer, order)).delivery).toEqual({
    status: 'assigned',
    partnerName: partner.user.name,
  });
  await ok(partner.post(`${path}/fail`, { reason: 'Flat tyre' }));
  expect((await reread(retailer, order)).delivery).toEqual({ status: 'failed', partnerName: null });
});
