import { drawFigure, drawGarment } from '@ar-clothing/tryon/drawn';
import { plainPicture } from '../apps/server/src/__tests__/support/catalog.ts';
import { ok } from '../apps/server/src/__tests__/support/client.ts';
import { publishWearable } from '../apps/server/src/__tests__/support/tryon.ts';
import { tapTwice } from './support/double-tap.ts';
import { expect, test } from './support/fixtures.ts';
import {
  cutoutPicture,
  cutoutStep,
  option,
  touchCutout,
  untilPreviewed,
} from './support/listing.ts';
import { button, choosePictures, expectAccessible, field, tab, text } from './support/screen.ts';
import { coloursOf, ENGINE_PACE } from './support/try-on.ts';

test.slow();

const BLUE = '#2040c0';
const isBlue = ([red, green, blue]) => blue > 2 * red && blue > 1.5 * green;
const isGround = ([red, green, blue]) => red > 3 * green && blue > 2 * green;

const shareOf = ({ width, height }, { x, y }) => ({ x: x / width, y: y / height });
const colourAt = (picture, { x, y }) =>
  expect.poll(async () => {
    const colour = (await coloursOf(await picture.screenshot()))(x, y);
    return isBlue(colour) ? 'cloth' : isGround(colour) ? 'ground' : colour;
  }, ENGINE_PACE);

test('a photo of a garment on a hanger is mended and listed, on a small phone', async ({
  shop,
  phone,
}) => {
  const design = { kind: 'top', sleeve: 'long', length: 'hip', colour: BLUE };
  const photo = await drawGarment(design, { ground: '#d8d2c4', shadow: true, hanger: true });
  const hanger = shareOf(photo, photo.points.hanger);
  const hem = shareOf(photo, photo.points.hem.left);
  const cloth = { x: 0.5, y: hem.y - 0.03 };
  const retailer = await shop.as('retailer');
  const page = await phone(retailer, { viewport: { width: 320, height: 640 } });
  await tab(page, 'Products').click();
  await button(page, 'Add product').click();
  await choosePictures(page, 'Add photos', { buffer: photo.image });
  await page.getByRole('button', { name: 'Use this photo for try-on' }).click();

  const step = cutoutStep(page);
  const picture = cutoutPicture(step);
  await untilPreviewed(step);
  await expect(step.getByText('Top · long sleeves')).toBeVisible();
  await option(step, 'Erase').click();
  await touchCutout(step, { ...hanger, y: 0.01 }, hanger);
  await untilPreviewed(step);
  await colourAt(picture, hanger).toBe('ground');

  await colourAt(picture, cloth).toBe('cloth');
  await touchCutout(step, { ...cloth, y: hem.y + 0.05 }, cloth);
  await untilPreviewed(step);
  await colourAt(picture, cloth).toBe('ground');
  await button(step, 'Undo').click();
  await colourAt(picture, cloth).toBe('cloth');

  await option(step, 'Points').click();
  await button(step, 'Show arrow buttons').click();
  await button(step, 'Move down').click();
  await untilPreviewed(step);
  await expectAccessible(page);
  await option(step, 'Preview').click();
  const preview = step.getByAltText('Preview on a drawn figure');
  expect((await preview.boundingBox()).width).toBe(320);
  await button(step, 'Looks right').click();

  await expect(text(page, 'Ready for try-on')).toBeVisible();
  await field(page, 'Name').fill('Blue jumper');
  await field(page, 'Category').selectOption({ label: 'Knitwear' });
  await field(page, 'Price (PKR)').fill('1,500');
  await button(page, 'Add S to XL').click();
  await field(page, 'Stock 1').fill('3');
  await tapTwice(button(page, 'Publish'));
  await expect(page.getByRole('button', { name: /^Blue jumper/ })).toContainText('12 in stock');

  const { items } = await ok(shop.nobody.get('/products?tryOn=true'));
  expect(items).toHaveLength(1);
  const { tryOn } = await ok(retailer.get(`/shop/products/${items[0].id}`));
  expect(tryOn).toMatchObject({
    status: 'ready',
    corrections: { edits: [{ tool: 'brush', keep: false }], points: { neckFront: {} } },
  });
});

test('a retailer sees why an image cannot be used, then a preview of a good one', async ({
  shop,
  phone,
}) => {
  const retailer = await shop.as('retailer');
  const { id } = await publishWearable(retailer, { image: await plainPicture('#48a', 12, 16) });
  const page = await phone(retailer);
  await tab(page, 'Products').click();
  await page.getByRole('button', { name: /^Plain tee/ }).click();
  await expect(text(page, 'Try-on is off')).toBeVisible(ENGINE_PACE);
  await expect(page.getByText('too few pixels').first()).toBeVisible();

  const skirt = await drawGarment({ kind: 'skirt', sleeve: 'none', length: 'calf', colour: BLUE });
  await button(page, 'Remove try-on image').click();
  await choosePictures(page, 'Add try-on image', { buffer: skirt.image, mimeType: 'image/png' });
  const step = cutoutStep(page);
  await expect(step.getByRole('alert').first()).toContainText('Kind of garment', ENGINE_PACE);
  await option(step, 'Skirt').click();
  await option(step, 'Calf').click();
  await untilPreviewed(step);
  const figure = await drawFigure();
  const knee = shareOf(figure, figure.points.knee.left);
  await colourAt(step.getByAltText('Preview on a drawn figure'), knee).toBe('cloth');
  await button(step, 'Looks right').click();
  await expect(step).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Save changes').click();
  await expect
    .poll(async () => (await ok(retailer.get(`/products/${id}`))).tryOn)
    .toMatchObject({ ...skirt.cut, status: 'ready' });
});
