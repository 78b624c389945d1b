import { ORDER, PRODUCT } from '@ar-clothing/contract';
import { expect, onTestFinished, test } from 'vitest';
import { ADDRESS, publish } from '../../../__tests__/support/catalog.ts';
import { ok } from '../../../__tests__/support/client.ts';
import {
  checkOut,
  pay,
  putInCart,
  reread,
  shopper,
  stockOf,
  unpaidOrder,
} from '../../../__tests__/support/orders.ts';
import { trackerOf, whileSafePayIsDown } from '../../../__tests__/support/safepay.ts';
import { useShop } from '../../../__tests__/support/shop.ts';

const shop = useShop();

const ordersOf = async (client) => (await ok(client.get('/orders'))).items;

async function withCart(qty = 2, fields) {
  const [customer, retailer] = [await shopper(shop), await shop.as('retailer')];
  const product = await publish(retailer, fields);
  await putInCart(customer, product, qty);
  return { customer, retailer, product };
}

test('two items at 1500 cost 3200, and only the webhook makes the order paid', async () => {
  const { customer, retailer, product, order } = await unpaidOrder(shop);
  expect(order).toMatchObject({
    status: 'pending_payment',
    itemsMinor: 3000,
    deliveryFeeMinor: 200,
    totalMinor: 3200,
    lines: [{ nameSnapshot: 'Plain tee', size: 'M', unitMinor: 1500, qty: 2 }],
    addressSnapshot: { ...ADDRESS, name: customer.user.name },
    deliveryCode: expect.stringMatching(/^\d{4}$/),
  });
  expect(trackerOf(shop, order)).toMatchObject({ amount: 3200, currency: 'PKR' });
  expect(await stockOf(customer, product)).toBe(3);
  expect(await ordersOf(retailer)).toEqual([]);
  expect((await retailer.get(`/orders/${order.id}`)).status).toBe(404);

  await pay(shop, order);
  expect(await reread(customer, order)).toMatchObject({ status: 'paid', openPayment: null });
  expect(await reread(retailer, order)).not.toHaveProperty('deliveryCode');
  expect((await ok(customer.get('/cart'))).lines).toEqual([]);
  expect(await stockOf(customer, product)).toBe(3);
});

test('each retailer gets an order, and one payment covers them all', async () => {
  const { customer } = await withCart();
  await putInCart(customer, await publish(await shop.as('retailer'), { priceMinor: 700 }));
  const checkout = await ok(checkOut(customer));
  expect(checkout.orders.map(({ totalMinor }) => totalMinor)).toEqual([3200, 900]);
  expect(trackerOf(shop, checkout).amount).toBe(4100);
  await pay(shop, checkout);
  expect(await ordersOf(customer)).toMatchObject([{ status: 'paid' }, { status: 'paid' }]);
});

test("the payment page shows the amount, and its buttons end on SafePay's last pages", async () => {
  const { customer, order, paymentUrl } = await unpaidOrder(shop);
  const press = async (outcome) =>
    (await shop.nobody.post(paymentUrl, new URLSearchParams({ outcome }))).headers.get('location');
  expect(await ok(shop.nobody.get(paymentUrl))).toContain('PKR\u00a032<');
  expect(await press('refuse')).toMatch(/\/embedded\/external\/error$/);
  expect(await press('approve')).toMatch(/\/embedded\/external\/complete$/);
  expect((await reread(customer, order)).status).toBe('paid');
});

test('a refused payment stays pending, and is cancelled and restocked at 15 minutes', async () => {
  const { customer, product, order } = await unpaidOrder(shop);
  await pay(shop, order, 'refuse');
  await shop.advanceClock(12 * 60);
  expect(await reread(customer, order)).toMatchObject({
    status: 'pending_payment',
    openPayment: { refusals: 1 },
  });
  await shop.advanceClock(3 * 60);
  expect(await reread(customer, order)).toMatchObject({ status: 'cancelled', refund: null });
  expect(await stockOf(customer, product)).toBe(5);
  expect((await ok(customer.get('/cart'))).lines).toMatchObject([{ qty: 2 }]);
  expect((await customer.get(`/orders/${order.id}/payment`)).status).toBe(409);
});

test('the same cart resumes its payment, and a changed one replaces it', async () => {
  const { customer, product, order, paymentUrl } = await unpaidOrder(shop, { qty: 5 });
  expect(await ok(checkOut(customer))).toMatchObject({ paymentUrl, orders: [{ id: order.id }] });
  expect(await ok(customer.get(`/orders/${order.id}/payment`))).toMatchObject({ paymentUrl });

  await putInCart(customer, product, 4);
  expect((await ok(checkOut(customer))).paymentRef).not.toBe(order.paymentRef);
  expect((await reread(customer, order)).status).toBe('cancelled');
  expect(await stockOf(customer, product)).toBe(1);
});

test('an edited address is not lost to a resumed payment', async () => {
  const { customer } = await unpaidOrder(shop);
  await ok(customer.patch(`/addresses/${customer.addressId}`, { line1: '9 New Street' }));
  expect((await ok(checkOut(customer))).orders[0].addressSnapshot.line1).toBe('9 New Street');
});

test('an idempotency key gets its first answer, even after payment or a resume', async () => {
  const { customer, product } = await withCart();
  const [first, second] = ['a', 'b'].map((key) => ({ 'idempotency-key': key }));
  const { paymentRef } = await ok(checkOut(customer, first));
  await ok(checkOut(customer, second));
  await pay(shop, { paymentRef });
  await putInCart(customer, product, 1);
  for (const key of [first, second]) {
    expect(await ok(checkOut(customer, key))).toMatchObject({ paymentRef });
  }
  expect(await ordersOf(customer)).toHaveLength(1);

  const stranger = (await withCart()).customer;
  expect((await ok(checkOut(stranger, first))).paymentRef).not.toBe(paymentRef);
});

test('a changed price is refused until the new total is sent', async () => {
  const { customer, retailer, product } = await withCart();
  const { addressId } = customer;
  await ok(retailer.patch(`/products/${product.id}`, { priceMinor: 1600 }));
  const refused = await customer.post('/checkout', { addressId, expectedTotalMinor: 3200 });
  expect([refused.status, refused.body.code]).toEqual([409, 'price_changed']);
  expect(await stockOf(customer, product)).toBe(5);
  const { orders } = await ok(customer.post('/checkout', { addressId, expectedTotalMinor: 3400 }));
  expect(orders).toMatchObject([{ totalMinor: 3400 }]);
});

test('a size swapped elsewhere is refused, though the total is the same', async () => {
  const variants = ['M', 'L'].map((size) => ({ size, stock: 5 }));
  const { customer, product } = await withCart(1, { variants, colour: 'Navy' });
  const payFor = ({ totalMinor, lines }) =>
    customer.post('/checkout', {
      addressId: customer.addressId,
      expectedTotalMinor: totalMinor,
      expectedLines: lines,
    });
  const seen = await ok(customer.get('/cart'));
  await putInCart(customer, product, 0);
  const swapped = await ok(customer.put(`/cart/lines/${product.variants[1].id}`, { qty: 1 }));
  expect((await payFor(seen)).body.message).toMatch(/^Your cart has changed/);
  expect(await ordersOf(customer)).toEqual([]);
  expect((await ok(payFor(swapped))).orders).toMatchObject([
    { lines: [{ size: 'L', colour: 'Navy' }] },
  ]);
});

test.each([{ status: 'draft' }, { variants: [{ size: 'L', stock: 1 }] }])(
  'after %j an unpaid order no longer opens its payment',
  async (patch) => {
    const { customer, retailer, product, order } = await unpaidOrder(shop);
    await ok(retailer.patch(`/products/${product.id}`, patch));
    expect((await customer.get(`/orders/${order.id}/payment`)).body).toMatchObject({
      code: 'out_of_stock',
      message: 'Plain tee (M) is no longer available',
    });
  },
);

test('an address without a position, and a customer without a phone, can order', async () => {
  const { order } = await unpaidOrder(shop, {
    address: { ...ADDRESS, lat: undefined, lng: undefined },
  });
  expect(order.addressSnapshot).toMatchObject({ lat: null, lng: null, phone: null });
});

test("the fee is the shop's setting, and an open payment with an older one is replaced", async () => {
  const { customer, order } = await unpaidOrder(shop);
  const { settings } = shop.sandbox.platform;
  onTestFinished(() => void (settings.deliveryFeeMinor = ORDER.deliveryFeeMinor));
  settings.deliveryFeeMinor = 0;
  expect(await ok(customer.get('/cart'))).toMatchObject({ parcelFeeMinor: 0, totalMinor: 3000 });
  const checkout = await ok(checkOut(customer));
  expect(checkout.orders).toMatchObject([{ deliveryFeeMinor: 0, totalMinor: 3000 }]);
  expect(trackerOf(shop, checkout).amount).toBe(3000);
  expect(await reread(customer, order)).toMatchObject({ status: 'cancelled', totalMinor: 3200 });
});

test('stock is taken all or nothing, and the refusal names the short lines', async () => {
  const { customer, retailer, product } = await withCart();
  const scarce = await publish(retailer, { name: 'Scarf', variants: [{ size: 'S', stock: 1 }] });
  await putInCart(customer, scarce, 2);
  const { status, body } = await checkOut(customer);
  expect(status).toBe(409);
  expect(body).toEqual({
    code: 'out_of_stock',
    message: 'Scarf (S) has only 1 left',
    lines: [{ variantId: scarce.variants[0].id, available: 1 }],
  });
  expect([await stockOf(customer, product), await ordersOf(customer)]).toEqual([5, []]);
});

test("an empty cart and another customer's address are refused", async () => {
  const [empty, { customer }] = [await shopper(shop), await withCart()];
  expect((await checkOut(empty)).body.code).toBe('cart_empty');
  expect((await checkOut({ ...customer, addressId: empty.addressId })).status).toBe(404);
});

test('while SafePay is down, no stock is held and an earlier payment stands', async () => {
  const { customer, product, order } = await unpaidOrder(shop);
  await putInCart(customer, product, 3);
  expect((await whileSafePayIsDown(shop, () => checkOut(customer))).status).toBe(503);
  expect(shop.errors.splice(0)).toMatchObject([{ msg: 'payment not started' }]);
  expect(await stockOf(customer, product)).toBe(3);
  expect(await ordersOf(customer)).toMatchObject([{ id: order.id, status: 'pending_payment' }]);
});

test('a total far past 32 bits is charged, reported and refunded exactly', async () => {
  const variants = [{ size: 'M', stock: 10 }];
  const { customer, retailer } = await withCart(10, {
    priceMinor: PRODUCT.maxPriceMinor,
    variants,
  });
  const [order] = (await ok(checkOut(customer))).orders;
  await pay(shop, order);
  expect((await ok(retailer.get('/dashboard'))).last30Days.revenueMinor).toBe(10_000_000_000);
  await ok(customer.post(`/orders/${order.id}/cancel`));
  await shop.idle();
  expect(trackerOf(shop, order)).toMatchObject({
    amount: 10_000_000_200,
    refunded: 10_000_000_200,
  });
});

test('abandoned checkouts are limited until their window has passed', async () => {
  const { customer, product } = await withCart();
  for (let count = 0; count < ORDER.maxAbandonedPayments; count++) {
    await ok(checkOut(customer));
    await putInCart(customer, product, 1 + (count % 2));
  }
  expect((await checkOut(customer)).body).toMatchObject({ code: 'rate_limited' });
  await shop.advanceClock(15 * 60);
  expect((await checkOut(customer)).status).toBe(201);
});
