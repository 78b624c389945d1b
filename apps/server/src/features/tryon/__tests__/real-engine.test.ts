import { drawFigure, drawGarment } from '@ar-clothing/tryon/drawn';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { plainPicture } from '../../../__tests__/support/catalog.ts';
import { ok } from '../../../__tests__/support/client.ts';
import { onPostgres } from '../../../__tests__/support/database.ts';
import { liveSite } from '../../../__tests__/support/live.ts';
import { useShop } from '../../../__tests__/support/shop.ts';
import {
  publishWearable,
  sendPhoto,
  untilChecked,
  untilEnded,
} from '../../../__tests__/support/tryon.ts';

const redTee = () =>
  drawGarment({ kind: 'top', sleeve: 'short', length: 'hip', colour: '#d02020' });

describe('with the real engine', () => {
  const shop = useShop();
  let customer, retailer, product, check;
  const tryOn = async (photo) =>
    untilEnded(customer, await ok(sendPhoto(customer, product, photo)));

  async function expectRedChest(key, { points: { chest } }, viewer = customer) {
    const spot = { left: Math.round(chest.x), top: Math.round(chest.y), width: 1, height: 1 };
    const [red, green, blue] = await sharp(await ok(viewer.get(`/media/${key}`)))
      .extract(spot)
      .raw()
      .toBuffer();
    expect(red).toBeGreaterThan(2 * Math.max(green, blue));
  }

  beforeAll(async () => {
    retailer = await shop.as('retailer');
    customer = await shop.as('customer');
    product = await publishWearable(retailer, await redTee());
    check = await untilChecked(retailer, product.tryOn);
  });

  test('a garment gets a preview, and a cut-out that its collar points lie in', async () => {
    await expectRedChest(check.previewKey, await drawFigure({ framing: 'half' }), retailer);
    const { width, height, hasAlpha } = await sharp(
      await ok(customer.get(`/media/${check.cutoutKey}`)),
    ).metadata();
    expect([hasAlpha, check.collar]).toMatchObject([true, { width, height }]);
  });

  test('a photo that lies on its side is dressed upright', async () => {
    const figure = await drawFigure({ framing: 'half' });
    const photo = await sharp(figure.image)
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    await expectRedChest((await tryOn(photo)).resultKey, figure);
  });

  test.each([
    [600, 800],
    [1, 1],
    [2000, 100],
    [2, 40],
  ])('an empty photo of %i by %i has no person', async (width, height) => {
    expect((await tryOn(await plainPicture('#ccc', width, height))).error).toBe('no_person');
  });
});

test.runIf(onPostgres)('a shop with no worker running refuses jobs at once', async () => {
  const site = await liveSite();
  const api = await site.serve('--no-worker');
  const product = await publishWearable(await api.signUpRetailer(), await redTee());
  const customer = await api.signUp('customer');
  const answer = async () => (await sendPhoto(customer, product)).body.code ?? 'accepted';

  expect(await answer()).toBe('unavailable');
  const worker = await site.worker();
  expect(await answer()).toBe('accepted');
  await worker.stop();
  expect(await answer()).toBe('unavailable');
});
