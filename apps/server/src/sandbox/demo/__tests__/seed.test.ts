import { ROLES } from '@ar-clothing/contract';
import { expect, test } from 'vitest';
import { ok } from '../../../__tests__/support/client.ts';
import { useShop } from '../../../__tests__/support/shop.ts';
import { setTryOnMode } from '../../../__tests__/support/tryon.ts';
import { DEMO_PRODUCTS } from '../catalogue.ts';
import { DEMO_PASSWORD, demoEmail, seedDemo } from '../seed.ts';

const shop = useShop();
const signIn = async (role) =>
  shop.withSession(
    await ok(shop.nobody.post('/auth/login', { email: demoEmail(role), password: DEMO_PASSWORD })),
  );
const listed = async (client) => (await ok(client.get('/products'))).items;

test('an interrupted demo is completed by the next start, and then left alone', async () => {
  const { platform } = shop.sandbox;
  await setTryOnMode(shop, 'fixed');
  // Each picture is two files: this stops after the try-on images and two products' photos.
  let writes = 0;
  const write = (...args) =>
    ++writes > DEMO_PRODUCTS.length * 2 + 9
      ? Promise.reject(new Error('interrupted'))
      : platform.files.write(...args);
  await expect(seedDemo({ ...platform, files: { ...platform.files, write } })).rejects.toThrow();
  expect(await listed(shop.nobody)).toHaveLength(2);

  await seedDemo(platform);
  const [customer, retailer] = await Promise.all(ROLES.map(signIn));
  const products = await listed(customer);
  const categories = (await ok(customer.get('/categories'))).items;
  const categoryOf = ({ categoryId }) => categories.find(({ id }) => id === categoryId).name;
  expect(products.map((product) => [product.name, categoryOf(product)])).toEqual(
    DEMO_PRODUCTS.map(({ name, category }) => [name, category]),
  );
  expect((await ok(retailer.get('/shop'))).city).toBe('Lahore');

  await ok(retailer.patch(`/products/${products[0].id}`, { name: 'Renamed', status: 'archived' }));
  await seedDemo(platform);
  expect(await listed(customer)).toHaveLength(DEMO_PRODUCTS.length - 1);
  expect((await ok(customer.get('/addresses'))).items).toHaveLength(1);
});
