import { ORDER } from '@ar-clothing/contract';
import { expect, test } from 'vitest';
import { publish } from '../../../__tests__/support/catalog.ts';
import { ok } from '../../../__tests__/support/client.ts';
import {
  newChange,
  paidOrder,
  pay,
  putInCart,
  sendChanges,
  unpaidOrder,
} from '../../../__tests__/support/orders.ts';
import { useShop } from '../../../__tests__/support/shop.ts';

const shop = useShop();

async function start(fields) {
  const [customer, retailer] = [await shop.as('customer'), await shop.as('retailer')];
  const product = await publish(retailer, fields);
  return { customer, retailer, product, path: `/cart/lines/${product.variants[0].id}` };
}

test('a cart adds one delivery fee for each retailer', async () => {
  const { customer, retailer, product } = await start();
  expect(await ok(customer.get('/cart'))).toMatchObject({ lines: [], totalMinor: 0 });
  expect(await putInCart(customer, product, 2)).toMatchObject({ totalMinor: 3200 });
  await putInCart(customer, await publish(retailer, { priceMinor: 100 }));
  const cart = await putInCart(customer, await publish(await shop.as('retailer')));
  expect(cart).toMatchObject({ itemsMinor: 4600, deliveryFeeMinor: 400, totalMinor: 5000 });
  expect(cart.lines.map(({ qty, unitMinor }) => qty * unitMinor)).toEqual([3000, 100, 1500]);
});

test('a quantity is absolute, however often it is sent, and 0 removes the line', async () => {
  const { customer, product } = await start();
  await Promise.all([1, 2, 3].map(() => putInCart(customer, product, 3)));
  expect((await ok(customer.get('/cart'))).lines).toMatchObject([{ qty: 3, available: 5 }]);
  await putInCart(customer, product, 0);
  expect((await putInCart(customer, product, 0)).lines).toEqual([]);
});

test("a change adds to another device's units, once however often it is sent", async () => {
  const { customer, product } = await start();
  await putInCart(customer, product, 3);
  const first = newChange(1);
  await Promise.all([1, 2, 3].map(() => ok(sendChanges(customer, product, [first, first]))));
  expect((await ok(customer.get('/cart'))).lines).toMatchObject([{ qty: 4 }]);
  const cart = await ok(sendChanges(customer, product, [first, newChange(-2)]));
  expect(cart.lines).toMatchObject([{ qty: 2 }]);
  expect((await ok(sendChanges(customer, product, [newChange(10)]))).lines[0].qty).toBe(10);
});

test('changes made to a stale cart put back nothing that was bought', async () => {
  const { customer, product } = await paidOrder(shop);
  const cart = await ok(sendChanges(customer, product, [newChange(-1), newChange(1)]));
  expect(cart).toMatchObject({ lines: [], holds: [] });
});

test('one more unit does not confirm a new price, and a change of 0 does', async () => {
  const { customer, retailer, product } = await start();
  await putInCart(customer, product);
  await ok(retailer.patch(`/products/${product.id}`, { priceMinor: 1800 }));
  const seenAfter = async (by) =>
    (await ok(sendChanges(customer, product, [newChange(by, 1800)]))).lines[0].seenUnitMinor;
  expect([await seenAfter(1), await seenAfter(0)]).toEqual([1500, 1800]);
});

test('a refused change is not used up', async () => {
  const { customer, retailer, product } = await start();
  const changes = [newChange(2)];
  await ok(retailer.patch(`/products/${product.id}`, { status: 'draft' }));
  expect((await sendChanges(customer, product, changes)).status).toBe(404);
  await ok(retailer.patch(`/products/${product.id}`, { status: 'active' }));
  expect((await ok(sendChanges(customer, product, changes))).lines).toMatchObject([{ qty: 2 }]);
});

test.each([11, -1, 1.5, '2', null])('the quantity %o is refused', async (qty) => {
  const { customer, path } = await start();
  const { status, body } = await customer.put(path, { qty });
  expect([status, Object.keys(body.fields)]).toEqual([400, ['qty']]);
});

test('a line remembers the price that was seen until a new one is confirmed', async () => {
  const { customer, retailer, product, path } = await start();
  await putInCart(customer, product);
  await ok(retailer.patch(`/products/${product.id}`, { priceMinor: 1800 }));
  expect(await putInCart(customer, product, 2)).toMatchObject({
    lines: [{ seenUnitMinor: 1500, unitMinor: 1800 }],
    totalMinor: 3800,
  });
  const confirmed = await ok(customer.put(path, { qty: 2, seenUnitMinor: 1800 }));
  expect(confirmed.lines[0].seenUnitMinor).toBe(1800);
});

test('a price seen offline is remembered, but never charged', async () => {
  const { customer, path } = await start();
  expect(await ok(customer.put(path, { qty: 1, seenUnitMinor: 1 }))).toMatchObject({
    lines: [{ seenUnitMinor: 1, unitMinor: 1500 }],
    totalMinor: 1700,
  });
});

test.each([{ status: 'archived' }, { status: 'draft' }, { variants: [{ size: 'L', stock: 1 }] }])(
  'after %j a line is flagged and can be changed, but nobody can add it',
  async (patch) => {
    const { customer, retailer, product, path } = await start();
    await putInCart(customer, product, 2);
    await ok(retailer.patch(`/products/${product.id}`, patch));
    expect((await putInCart(customer, product, 1)).lines).toMatchObject([{ qty: 1, available: 0 }]);
    expect((await (await shop.as('customer')).put(path, { qty: 1 })).status).toBe(404);
  },
);

test("units held by a customer's open payment are available to them alone", async () => {
  const { customer, product, order } = await unpaidOrder(shop, { qty: 5 });
  expect(await ok(customer.get('/cart'))).toMatchObject({
    lines: [{ qty: 5, available: 5 }],
    holds: [{ paymentRef: order.paymentRef, variantId: product.variants[0].id, qty: 5 }],
  });
  const other = await putInCart(await shop.as('customer'), product);
  expect(other.lines).toMatchObject([{ qty: 1, available: 0 }]);
});

test('paying takes out the units that were bought, and leaves those added since', async () => {
  const { customer, retailer, product, order } = await unpaidOrder(shop);
  await putInCart(customer, product, 3);
  await putInCart(customer, await publish(retailer, { name: 'Later' }));
  await pay(shop, order);
  expect((await ok(customer.get('/cart'))).lines).toMatchObject([
    { name: 'Plain tee', qty: 1 },
    { name: 'Later', qty: 1 },
  ]);
});

test('a full cart refuses another line, and still changes those it has', async () => {
  const { customer, retailer, product, path } = await start();
  const variants = Array.from({ length: 25 }, (_, size) => ({ size: String(size), stock: 9 }));
  let last;
  for (let count = 0; count < ORDER.maxCartLines; count += variants.length) {
    const sizes = (await publish(retailer, { variants, photoKeys: product.photoKeys })).variants;
    for (last of sizes) await ok(customer.put(`/cart/lines/${last.id}`, { qty: 1 }));
  }
  expect((await customer.put(path, { qty: 1 })).body.message).toMatch(/up to 100/);
  expect((await customer.put(`/cart/lines/${last.id}`, { qty: 2 })).status).toBe(200);
});
