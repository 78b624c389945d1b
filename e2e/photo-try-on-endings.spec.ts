import { drawFigure, drawGarment } from '@ar-clothing/tryon/drawn';
import sharp from 'sharp';
import { plainPicture } from '../apps/server/src/__tests__/support/catalog.ts';
import { ok } from '../apps/server/src/__tests__/support/client.ts';
import {
  publishWearable,
  sendPhoto,
  setTryOnMode,
  untilChecked,
} from '../apps/server/src/__tests__/support/tryon.ts';
import { expect, test } from './support/fixtures.ts';
import { button, heading, text } from './support/screen.ts';
import {
  ENGINE_PACE,
  jobsOf,
  openStandInTryOn,
  openTryOn,
  pickPhoto,
  slider,
  submitPhoto,
} from './support/try-on.ts';

const SUBMISSIONS = '**/tryon';
const emptyRoom = () => plainPicture('#ccc', 600, 800);

/** Handles the next submissions, and lets every other request through. */
async function interceptSubmissions(page, handle) {
  await page.unroute(SUBMISSIONS);
  await page.route(SUBMISSIONS, (route) =>
    route.request().method() === 'POST' ? handle(route) : route.fallback(),
  );
}

async function retryToResult(page) {
  await page.unroute(SUBMISSIONS);
  await button(page, 'Retry').click();
  await expect(slider(page)).toBeVisible();
}

test('the engine’s refusals: an unusable garment, no person, and too little of the body', async ({
  shop,
  phone,
}) => {
  test.slow();
  const { page, retailer, product } = await openStandInTryOn({ shop, phone }, 'fixed');
  await pickPhoto(page, await emptyRoom());
  await expect(button(page, 'Try it on')).toBeVisible();
  await setTryOnMode(shop, 'real');
  expect((await untilChecked(retailer, product.tryOn)).status).toBe('unusable');
  const jeans = await drawGarment({
    kind: 'trousers',
    sleeve: 'none',
    length: 'ankle',
    colour: '#345',
  });
  await untilChecked(retailer, (await publishWearable(retailer, jeans, { name: 'Jeans' })).tryOn);
  await button(page, 'Try it on').click();
  await expect(heading(page, "This garment can't be tried on")).toBeVisible();
  await button(page, 'Back to the shop').click();

  await page.reload();
  await openTryOn(page, 'Jeans');
  await submitPhoto(page, await emptyRoom());
  await expect(heading(page, 'No person detected')).toBeVisible(ENGINE_PACE);
  await button(page, 'Another photo').click();
  await expect(button(page, 'Add your photo')).toBeVisible();

  const { image, width, points } = await drawFigure({ framing: 'half' });
  const height = Math.round((points.chest.y + points.belly.y) / 2);
  await submitPhoto(
    page,
    await sharp(image).extract({ left: 0, top: 0, width, height }).jpeg().toBuffer(),
  );
  await expect(
    text(page, 'Face the camera, with your hips and legs inside the frame.'),
  ).toBeVisible(ENGINE_PACE);
  await button(page, 'Adjust crop').click();
  await expect(heading(page, 'Frame your photo')).toBeVisible();
});

test('a file that is no photo, a refused upload and a withdrawn product', async ({
  shop,
  phone,
}) => {
  const { page, retailer, product } = await openStandInTryOn({ shop, phone }, 'fixed');
  await pickPhoto(page, Buffer.from('not a picture'));
  await expect(text(page, "That file can't be read as a photo. Choose another one.")).toBeVisible();

  await interceptSubmissions(page, (route) =>
    route.fulfill({ status: 400, json: { code: 'image_damaged', message: 'Damaged' } }),
  );
  await submitPhoto(page, await emptyRoom());
  await expect(heading(page, "This photo can't be used")).toBeVisible();

  await page.unroute(SUBMISSIONS);
  await ok(retailer.patch(`/products/${product.id}`, { status: 'archived' }));
  await button(page, 'Adjust crop').click();
  await button(page, 'Try it on').click();
  await expect(heading(page, 'No longer available')).toBeVisible();
});

test('a timeout, then Retry from the stored photo', async ({ shop, phone }) => {
  const { page, customer } = await openStandInTryOn({ shop, phone }, 'hang');
  await submitPhoto(page, await emptyRoom());
  await expect(text(page, 'Fitting the garment')).toBeVisible();
  await shop.advanceClock(90);
  await expect(heading(page, 'That took too long')).toBeVisible();

  await setTryOnMode(shop, 'fixed');
  await retryToResult(page);
  const [retried, timedOut] = await jobsOf(customer);
  expect([timedOut.error, retried.inputPhotoKey]).toEqual(['timeout', timedOut.inputPhotoKey]);
});

test('a service that is offline, then busy, keeps the crop through a restart', async ({
  shop,
  phone,
}) => {
  const { page, customer, product } = await openStandInTryOn({ shop, phone }, 'hang');
  await interceptSubmissions(page, (route) => route.fulfill({ status: 502, body: 'Bad gateway' }));
  await submitPhoto(page, await emptyRoom());
  await expect(heading(page, 'Try-on is offline')).toBeVisible();

  await page.unroute(SUBMISSIONS);
  await page.reload();
  while ((await sendPhoto(await shop.as('customer'), product)).status !== 503);
  await button(page, 'Retry').click();
  await expect(heading(page, 'Try-on is busy')).toBeVisible();

  await shop.advanceClock(90);
  await setTryOnMode(shop, 'fixed');
  await retryToResult(page);
  expect(await jobsOf(customer)).toHaveLength(1);
});

test('a stalled upload and a lost answer never make two jobs of one', async ({ shop, phone }) => {
  const { page, customer } = await openStandInTryOn({ shop, phone }, 'fixed');
  await page.clock.install();
  await new Promise((resolve) =>
    interceptSubmissions(page, resolve).then(async () => submitPhoto(page, await emptyRoom())),
  );
  await expect(text(page, 'Sending your photo')).toBeVisible();
  await expect(async () => {
    await page.clock.fastForward(20_000);
    await expect(heading(page, 'The upload stalled')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await retryToResult(page);
  expect(await jobsOf(customer)).toHaveLength(1);

  await interceptSubmissions(page, (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Use another photo').click();
  await button(page, 'Use last photo').click();
  await expect(heading(page, 'No connection')).toBeVisible();
  expect(await jobsOf(customer)).toHaveLength(2);
  await retryToResult(page);
  expect(await jobsOf(customer)).toHaveLength(2);
});

test('offline, nothing is sent; a job outlasts lost polls, and its picture a failed download', async ({
  shop,
  phone,
}) => {
  const { page } = await openStandInTryOn({ shop, phone }, 'fixed');
  await pickPhoto(page, await emptyRoom());
  await expect(button(page, 'Try it on')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(button(page, 'Try it on')).toBeDisabled();
  await page.context().setOffline(false);

  const polls = /\/tryon\/[0-9a-f-]{36}$/;
  await page.route(polls, (route) => route.abort());
  await button(page, 'Try it on').click();
  await expect(text(page, 'Reconnecting. Your try-on carries on.')).toBeVisible();
  await page.route('**/media/*.jpg', (route) => route.abort());
  await page.unroute(polls);
  await expect(button(page, 'Load again')).toBeVisible();
  await page.unroute('**/media/*.jpg');
  await button(page, 'Load again').click();
  await expect(slider(page)).toBeVisible();
});

test('the daily limit says when it resets', async ({ shop, phone }) => {
  const { page } = await openStandInTryOn({ shop, phone }, 'fixed', { timezoneId: 'Asia/Karachi' });
  await expect(text(page, '20 of 20 tries left today')).toBeVisible();
  await setTryOnMode(shop, 'limit');
  await submitPhoto(page, await emptyRoom());
  await expect(heading(page, 'No tries left today')).toBeVisible();
  await expect(page.getByText(/You get more at 12:00 AM/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Try on photo').click();
  await expect(text(page, '0 of 20 tries left today')).toBeVisible();
  await expect(button(page, 'Pick a photo')).toBeDisabled();
});
