import { expect, test } from 'vitest';
import { publish, upload } from '../../../__tests__/support/catalog.ts';
import { ok, PASSWORD } from '../../../__tests__/support/client.ts';
import { paidOrder } from '../../../__tests__/support/orders.ts';
import { useShop } from '../../../__tests__/support/shop.ts';
import { findTraces } from '../../../__tests__/support/traces.ts';
import { setTryOnMode } from '../../../__tests__/support/tryon.ts';

const shop = useShop();

test("a deleted retailer's listings and pictures go, and the lines of their orders stay", async () => {
  await setTryOnMode(shop, 'fixed');
  const office = await shop.office();
  const [retailer, customer] = [await shop.signUp('retailer'), await shop.as('customer')];
  await ok(office.act('approvals', 'approve', retailer.user.id));
  const neighbour = await publish(await shop.as('retailer'));

  const sold = await publish(retailer, { name: 'Sold tee', description: 'Ring me at home' });
  const { order } = await paidOrder(shop, { customer, retailer, product: sold });
  const replaced = { photoKeys: [await upload(retailer, 'product')] };
  await ok(retailer.patch(`/products/${sold.id}`, replaced, { 'idempotency-key': 'replace' }));
  const draft = await publish(retailer, { name: 'Secret draft', status: 'draft' });
  const wearable = await publish(retailer, { name: 'Wished-for top', garment: {} });
  await ok(customer.put(`/wishlist/${wearable.id}`));
  await ok(customer.put(`/cart/lines/${wearable.variants[0].id}`, { qty: 1 }));
  await ok(office.act('listings', 'take-down', wearable.id, { reason: 'Copied design' }));
  await shop.idle();

  await ok(retailer.post('/auth/delete-request', { password: PASSWORD }));
  expect((await shop.nobody.get(`/media/${replaced.photoKeys[0]}`)).status).toBe(404);
  await shop.advanceClock(8 * 86_400);

  const words = ['Ring me at home', 'Secret draft', 'Wished-for top', 'Copied design'];
  const pictures = [sold, replaced, draft].flatMap(({ photoKeys }) => photoKeys);
  expect(await findTraces(shop, [...words, ...pictures, wearable.tryOn.imageKey])).toEqual([]);
  expect((await ok(customer.get(`/orders/${order.id}`))).lines).toMatchObject([
    { nameSnapshot: 'Sold tee', coverKey: null },
  ]);
  await ok(customer.get('/cart'));
  await ok(shop.nobody.get(neighbour.photos[0]));
});
