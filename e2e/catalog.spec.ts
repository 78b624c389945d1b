import { drawGarment } from '@ar-clothing/tryon/drawn';
import sharp from 'sharp';
import { plainPicture, publish } from '../apps/server/src/__tests__/support/catalog.ts';
import { ok } from '../apps/server/src/__tests__/support/client.ts';
import { expect, test } from './support/fixtures.ts';
import { cutoutStep, untilPreviewed } from './support/listing.ts';
import { button, choosePictures, expectAccessible, field, tab, text } from './support/screen.ts';

const card = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const choice = (page, name) => page.getByRole('radio', { name });

test('check 3: Product publishing', async ({ shop, phone }) => {
  const tee = await drawGarment({ kind: 'top', sleeve: 'short', length: 'hip', colour: '#22344f' });
  const retailer = await phone(await shop.as('retailer'));
  await tab(retailer, 'Products').click();
  await button(retailer, 'Add product').click();
  await field(retailer, 'Name').fill('Navy tee');
  await field(retailer, 'Category').selectOption({ label: 'Tops' });
  await field(retailer, 'Price (PKR)').fill('1,500');
  await field(retailer, 'Size 1').fill('M');
  await field(retailer, 'Stock 1').fill('2');
  await choosePictures(retailer, 'Add try-on image', { buffer: tee.image, mimeType: 'image/png' });
  await untilPreviewed(cutoutStep(retailer));
  await button(retailer, 'Looks right').click();
  await expect(cutoutStep(retailer)).toBeHidden();
  await expectAccessible(retailer);
  await button(retailer, 'Publish').click();
  await expect(card(retailer, 'Navy tee')).toContainText('2 in stock');
  await expectAccessible(retailer);

  const customer = await phone(await shop.as('customer'));
  await choice(customer, 'Dresses').click();
  await expect(text(customer, 'No products yet')).toBeVisible();
  await choice(customer, 'Tops').click();
  await expect(card(customer, 'Navy tee')).toContainText(/1,500.Try-on/);
  await expectAccessible(customer);
  await card(customer, 'Navy tee').click();
  await expect(field(customer, 'Size')).toContainText('M · 2 in stock');
  await expect(button(customer, 'Try on photo')).toBeEnabled();
  await expectAccessible(customer);

  await tab(retailer, 'Dashboard').click();
  await expect(card(retailer, 'Navy tee Size M')).toContainText('2 left');
});

test('a search, the wishlist and a product stay open offline', async ({ shop, phone }) => {
  const retailer = await shop.as('retailer');
  await publish(retailer, { name: 'Linen shirt' });
  await publish(retailer, { name: 'Wool jumper', description: 'Knitted from merino.' });
  const page = await phone(await shop.as('customer'));

  await expect(card(page, 'Wool jumper').locator('img')).toHaveJSProperty('naturalWidth', 60);
  await field(page, 'Search products').fill('LINE');
  await expect(card(page, 'Linen shirt')).toBeVisible();
  await expect(card(page, 'Wool jumper')).toBeHidden();
  await Promise.all([
    page.waitForResponse('**/wishlist/*'),
    button(page, 'Add to wishlist').click(),
  ]);
  await field(page, 'Search products').fill('silk');
  await expect(text(page, 'No matches')).toBeVisible();
  await button(page, 'Clear search').click();

  await page.context().setOffline(true);
  await expect(text(page, 'Offline')).toBeVisible();
  await card(page, 'Wool jumper').click();
  await expect(text(page, 'Knitted from merino.')).toBeVisible();
  await expect(page.getByAltText('Wool jumper, picture 1')).toHaveJSProperty('naturalWidth', 60);
  await button(page, 'Back').click();
  await tab(page, 'Wishlist').click();
  await expect(card(page, 'Linen shirt')).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(text(page, 'Offline')).toBeHidden();
  await button(page, 'Remove from wishlist').click();
  await expect(text(page, 'Nothing saved yet')).toBeVisible();
});

test('products seen earlier are there after a restart without the server', async ({
  shop,
  phone,
}) => {
  await publish(await shop.as('retailer'), { name: 'Linen shirt' });
  const page = await phone(await shop.as('customer'));
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Linen shirt'));
  await page.route('**/*', (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.continue(),
  );
  await page.reload();
  await expect(text(page, 'Offline')).toBeVisible();
  await expect(card(page, 'Linen shirt')).toBeVisible();
});

test('a save whose answer is lost changes the stock once', async ({ shop, phone }) => {
  const retailer = await shop.as('retailer');
  const { id } = await publish(retailer, { variants: [{ size: 'M', stock: 2 }] });
  const page = await phone(retailer);
  await tab(page, 'Products').click();
  await card(page, 'Plain tee').click();
  await field(page, 'Stock 1').fill('12');
  await page.route(`**/products/${id}`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Save changes').click();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await button(page, 'Save changes').click();
  await expect(card(page, 'Plain tee')).toContainText('12 in stock');
});

test('an archived product can be published again, with its stock', async ({ shop, phone }) => {
  const retailer = await shop.as('retailer');
  const { id } = await publish(retailer);
  const page = await phone(retailer);
  await tab(page, 'Products').click();
  await card(page, 'Plain tee').click();
  await button(page, 'Archive product').click();
  await button(page, 'Archive').click();
  await expect(text(page, 'No products yet')).toBeVisible();
  expect((await shop.nobody.get(`/products/${id}`)).status).toBe(404);

  await choice(page, 'Archived').click();
  await card(page, 'Plain tee').click();
  await button(page, 'Publish').click();
  await expect(choice(page, 'Active')).toBeChecked();
  await expect(card(page, 'Plain tee')).toContainText('5 in stock');
  expect((await shop.nobody.get(`/products/${id}`)).status).toBe(200);
});

test('the editor takes a large sideways photo, and refuses what is no picture', async ({
  shop,
  phone,
}) => {
  const retailer = await shop.as('retailer');
  const { id } = await publish(retailer);
  const sideways = sharp(await plainPicture('#aa4477', 4000, 3000)).withMetadata({
    orientation: 6,
  });
  const page = await phone(retailer);
  await tab(page, 'Products').click();
  await card(page, 'Plain tee').click();
  await choosePictures(
    page,
    'Add photos',
    { buffer: Buffer.from('no picture') },
    { buffer: await sideways.toBuffer() },
  );
  await expect(page.getByText("can't be read as a picture")).toBeVisible();
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await button(page, 'Remove upload').click();
  await button(page, 'Move to drafts').click();
  await expect(choice(page, 'Draft')).toBeChecked();
  await expect(card(page, 'Plain tee')).toBeVisible();

  const { photos } = await ok(retailer.get(`/products/${id}`));
  const stored = await sharp(await ok(retailer.get(photos[1]))).metadata();
  expect(stored).toMatchObject({ width: 768, height: 1024 });
});
