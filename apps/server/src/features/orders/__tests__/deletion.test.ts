import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { ADDRESS, publish, SHOP } from '../../../__tests__/support/catalog.ts';
import { ok, PASSWORD } from '../../../__tests__/support/client.ts';
import { jobAfter } from '../../../__tests__/support/deliveries.ts';
import {
  checkOut,
  paidOrder,
  putInCart,
  readyOrder,
  reread,
  shopper,
  stockOf,
  unpaidOrder,
} from '../../../__tests__/support/orders.ts';
import { chargeSilently, trackerOf } from '../../../__tests__/support/safepay.ts';
import { useShop } from '../../../__tests__/support/shop.ts';
import { findTraces } from '../../../__tests__/support/traces.ts';
import { cartLines } from '../../cart/tables.ts';

const shop = useShop();
const pickedUpOrder = (shop, given) => jobAfter(shop, ['accept', 'pickup'], given);
const DAY = 24 * 3600;

const requestDeletion = async (client) => {
  await ok(client.post('/auth/delete-request', { password: PASSWORD }));
  await shop.idle();
};

test("a customer's orders are refunded at once, and only their amounts outlive the account", async () => {
  const address = { ...ADDRESS, label: 'Erased label', line1: '77 Erased Lane', lat: 31.51777 };
  const account = await shop.signUp('customer', { name: 'Erased Customer' });
  await ok(account.patch('/me', { phone: '03007770077' }));
  const customer = await shopper(shop, account, address);
  const retailer = await shop.as('retailer');
  const product = await publish(retailer, { variants: [{ size: 'M', stock: 20 }] });
  const given = { customer, retailer, product };

  const { order: rejected } = await paidOrder(shop, given);
  await ok(retailer.post(`/orders/${rejected.id}/reject`, { reason: 'Sorry, Erased Customer' }));
  const { order: ready } = await readyOrder(shop, given);
  const { order: unpaid } = await unpaidOrder(shop, given);
  const details = [
    'Erased Customer',
    '03007770077',
    address.label,
    address.line1,
    '31.51777',
    customer.user.email,
  ];
  expect(await findTraces(shop, details)).toContain('77 Erased Lane in public.orders');

  await requestDeletion(customer);
  const late = chargeSilently(shop, unpaid);
  await shop.sandbox.safePay.deliver({
    ...late,
    data: { ...late.data, customer_email: customer.user.email },
  });
  await shop.idle();
  for (const order of [rejected, ready, unpaid]) expect(trackerOf(shop, order).refunded).toBe(3200);
  expect(await stockOf(retailer, product)).toBe(20);

  await shop.advanceClock(7 * DAY);
  expect(await findTraces(shop, details)).toEqual([]);
  expect(await shop.db.$count(cartLines, eq(cartLines.userId, customer.user.id))).toBe(0);
  expect(await reread(retailer, ready)).toMatchObject({
    status: 'cancelled',
    totalMinor: 3200,
    addressSnapshot: null,
  });
});

test("a retailer's deletion refunds their orders, and frees a checkout that they shared", async () => {
  const retailer = await shop.signUp('retailer', { name: 'Erased Retailer' });
  await (await shop.office()).act('approvals', 'approve', retailer.user.id);
  const pickup = { ...SHOP, name: 'Erased Boutique', line1: '88 Erased Market' };
  const { customer, product, order } = await readyOrder(shop, { retailer, pickup });
  const other = await publish(await shop.as('retailer'));
  for (const each of [product, other]) await putInCart(customer, each);
  const { orders } = await ok(checkOut(customer));

  await requestDeletion(retailer);
  expect(trackerOf(shop, order).refunded).toBe(3200);
  for (const each of orders) expect((await reread(customer, each)).status).toBe('cancelled');
  expect(await stockOf(customer, other)).toBe(5);
  expect((await checkOut(customer)).body.code).toBe('out_of_stock');

  await shop.advanceClock(7 * DAY);
  expect(await findTraces(shop, ['Erased Retailer', pickup.name, pickup.line1])).toEqual([]);
  expect(await reread(customer, order)).toMatchObject({ addressSnapshot: ADDRESS });
});

test('a parcel on its way goes to the back office, and delays the erasure to day 30', async () => {
  const address = { ...ADDRESS, line1: '99 Delayed Street' };
  const { customer, order } = await pickedUpOrder(shop, {
    customer: await shop.signUp('customer'),
    address,
  });
  await requestDeletion(customer);
  expect(trackerOf(shop, order).refunded).toBe(0);
  expect(await (await shop.office()).read('orders')).toContain('an account is being deleted');

  await shop.advanceClock(29 * DAY);
  expect(await findTraces(shop, [address.line1])).not.toEqual([]);
  await shop.advanceClock(DAY);
  expect(await findTraces(shop, [address.line1])).toEqual([]);

  await (await shop.office()).act('orders', 'cancel', order.id, { reason: 'Never arrived' });
  await shop.idle();
  expect(trackerOf(shop, order).refunded).toBe(3200);
});
