import sharp from 'sharp';
import { expect, test } from 'vitest';
import { plainPicture, publish, upload } from '../../../__tests__/support/catalog.ts';
import { form, ok } from '../../../__tests__/support/client.ts';
import { useShop } from '../../../__tests__/support/shop.ts';

const shop = useShop();

test('a listed picture is public, at full size and as a thumbnail', async () => {
  const retailer = await shop.as('retailer');
  const key = await upload(retailer, 'product', await plainPicture('red', 3000, 4000));
  await publish(retailer, { photoKeys: [key] });
  const sizeOf = async (path) => sharp(await ok(shop.nobody.get(path))).metadata();
  expect(await sizeOf(`/media/${key}`)).toMatchObject({ width: 768, height: 1024 });
  expect(await sizeOf(`/media/${key}?size=thumb`)).toMatchObject({ width: 384, height: 512 });
});

test('the purpose may follow the file, and must be one that the role has', async () => {
  const customer = await shop.as('customer');
  const file = await plainPicture();
  const statusOf = async (fields) => (await customer.post('/media', form(fields))).status;
  expect(await statusOf({ file, purpose: 'avatar' })).toBe(201);
  expect(await statusOf({ file, purpose: 'product' })).toBe(403);
  expect(await statusOf({ file, purpose: 'tryon_result' })).toBe(400);
  expect(await statusOf({ purpose: 'avatar' })).toBe(400);
});

test('an account can upload 60 pictures a minute', async () => {
  const customer = await shop.as('customer');
  const body = form({ purpose: 'avatar', file: await plainPicture() });
  const answers = await Promise.all(
    Array.from({ length: 61 }, () => customer.post('/media', body)),
  );
  expect(answers.filter(({ status }) => status === 201)).toHaveLength(60);
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(1);
});
