import { expect, test } from 'vitest';
import { ok } from '../../../__tests__/support/client.ts';
import {
  checkOut,
  pay,
  putInCart,
  reread,
  stockOf,
  unpaidOrder,
} from '../../../__tests__/support/orders.ts';
import { useShop } from '../../../__tests__/support/shop.ts';

const shop = useShop();

/** Two of five units are held when the retailer saves this stock. */
async function editedWhileHeld(stock) {
  const made = await unpaidOrder(shop);
  const [{ id, size }] = made.product.variants;
  const variants = [{ id, size, stock, stockSeen: 3 }];
  await ok(made.retailer.patch(`/products/${made.product.id}`, { variants }));
  return made;
}

test.each([
  [0, 0],
  [1, 3],
])('a size set to %i has %i when an unpaid checkout expires', async (stock, after) => {
  const { customer, product } = await editedWhileHeld(stock);
  await shop.advanceClock(15 * 60);
  expect(await stockOf(customer, product)).toBe(after);
  expect((await ok(customer.get('/cart'))).holds).toEqual([]);
});

test('the holder of withdrawn units can still pay for them', async () => {
  const { customer, product, order } = await editedWhileHeld(0);
  await ok(customer.get(`/orders/${order.id}/payment`));
  await pay(shop, order);
  expect([(await reread(customer, order)).status, await stockOf(customer, product)]).toEqual([
    'paid',
    0,
  ]);
});

test('withdrawn units stay off sale through a changed checkout and its cancellation', async () => {
  const { customer, product } = await editedWhileHeld(0);
  await putInCart(customer, product, 1);
  const [order] = (await ok(checkOut(customer))).orders;
  expect(await stockOf(customer, product)).toBe(0);
  await ok(customer.post(`/orders/${order.id}/cancel`));
  expect(await stockOf(customer, product)).toBe(0);
});
