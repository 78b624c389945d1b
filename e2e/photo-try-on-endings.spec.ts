import { drawGarment } from '@ar-clothing/tryon/drawn';
import sharp from 'sharp';
import { plainPicture } from '../apps/server/src/__tests__/support/catalog.ts';
import { ok } from '../apps/server/src/__tests__/support/client.ts';
import {
  publishWearable,
  setTryOnMode,
  untilChecked,
  untilEnded,
} from '../apps/server/src/__tests__/support/tryon.ts';
import { tapTwice } from './support/double-tap.ts';
import { expect, test } from './support/fitting-room.ts';
import { button, expectAccessible, heading, text } from './support/screen.ts';
import {
  coloursOf,
  distance,
  drawnPhoto,
  ENGINE_PACE,
  expectShown,
  expectWearing,
  inStrip,
  jobsOf,
  openTryOn,
  pickPhoto,
  submitPhoto,
  triesLeftOf,
} from './support/try-on.ts';

const SUBMISSIONS = '**/tryon';
const POLLS = /\/tryon\/[\w-]{36}/;
const emptyRoom = () => plainPicture('#ccc', 600, 800);
const portrait = async () => (await drawnPhoto({ framing: 'half' })).photo;

/** Handles the next submissions, and lets every other request through. */
async function interceptSubmissions(page, handle) {
  await page.unroute(SUBMISSIONS);
  await page.route(SUBMISSIONS, (route) =>
    route.request().method() === 'POST' ? handle(route) : route.fallback(),
  );
}

async function retryToResult(page, name = 'Red tee') {
  await page.unroute(SUBMISSIONS);
  await button(page, 'Retry').click();
  await expectWearing(page, name);
}

async function headToChest() {
  const { photo, width, points } = await drawnPhoto({ framing: 'half' });
  const height = Math.round((points.chest.y + points.belly.y) / 2);
  return sharp(photo).extract({ left: 0, top: 0, width, height }).jpeg().toBuffer();
}

test('the engine’s refusals: no person, and too little of the body', async ({ tryOn }) => {
  const { page } = await tryOn('Green trousers');
  await submitPhoto(page, await emptyRoom());
  await expect(heading(page, 'No person detected')).toBeVisible(ENGINE_PACE);
  await button(page, 'Another photo').click();
  await expect(button(page, 'Add your photo')).toBeVisible();

  await submitPhoto(page, await headToChest());
  await expect(
    text(page, 'Face the camera, with your hips and legs inside the frame.'),
  ).toBeVisible(ENGINE_PACE);
  await expect(inStrip(page, 'Red tee')).toBeEnabled();
  await button(page, 'Adjust crop').click();
  await expect(heading(page, 'Frame your photo')).toBeVisible();
});

test('trousers are dimmed on a waist-up photo: a tap says why, and costs neither the result nor a try', async ({
  tryOn,
}) => {
  const { page, customer } = await tryOn();
  await submitPhoto(page, await headToChest());
  await expectWearing(page, 'Red tee');
  await inStrip(page, "Green trousers, This photo doesn't show enough").click();
  await expect(page.getByText("This photo doesn't show enough of your legs")).toBeVisible();
  await expectWearing(page, 'Red tee');
  expect(await triesLeftOf(customer)).toBe(19);
});

test('a file that is no photo, a refused upload, an unusable garment and a withdrawn product', async ({
  shop,
  room: { retailer },
  tryOn,
}) => {
  const skirt = await drawGarment({
    kind: 'skirt',
    sleeve: 'none',
    length: 'knee',
    colour: '#345',
  });
  await setTryOnMode(shop, 'hang');
  const withdrawn = await publishWearable(retailer, skirt, { name: 'Last skirt' });
  const blank = await publishWearable(retailer, undefined, { name: 'Blank' });
  const { page } = await tryOn('Blank');
  await pickPhoto(page, Buffer.from('not a picture'));
  await expect(text(page, "That file can't be read as a photo. Choose another one.")).toBeVisible();

  await interceptSubmissions(page, (route) =>
    route.fulfill({ status: 400, json: { code: 'image_damaged', message: 'Damaged' } }),
  );
  await submitPhoto(page, await portrait());
  await expect(heading(page, "This photo can't be used")).toBeVisible();
  await page.unroute(SUBMISSIONS);
  await button(page, 'Adjust crop').click();

  await ok(retailer.patch(`/products/${withdrawn.id}`, { status: 'archived' }));
  await setTryOnMode(shop, 'real');
  expect((await untilChecked(retailer, blank.tryOn)).status).toBe('unusable');
  await button(page, 'Try it on').click();
  await expect(heading(page, "This garment can't be tried on")).toBeVisible();
  await inStrip(page, 'Last skirt').click();
  await expect(heading(page, 'No longer available')).toBeVisible();
  await button(page, 'Back to the shop').click();
  await expect(heading(page, 'Shop')).toBeVisible();
});

test('a second tap on Try it on, or on Retry, cancels nothing; a retry leaves no failed card', async ({
  shop,
  tryOn,
}) => {
  await setTryOnMode(shop, 'hang');
  const { page, customer } = await tryOn();
  await pickPhoto(page, await portrait());
  await tapTwice(button(page, 'Try it on'), 300);
  await expect.poll(() => jobsOf(customer)).toMatchObject([{ status: 'processing' }]);
  await shop.advanceClock(90);
  await expect(heading(page, 'That took too long')).toBeVisible();
  const [timedOut] = await jobsOf(customer);

  await setTryOnMode(shop, 'real');
  await tapTwice(button(page, 'Retry'), 100);
  await expectWearing(page, 'Red tee');
  expect(await jobsOf(customer)).toMatchObject([
    { status: 'done', inputPhotoKey: timedOut.inputPhotoKey },
  ]);
  expect(await triesLeftOf(customer)).toBe(19);
});

test('Cancel before the answer has come deletes the job and the photo, and costs no try', async ({
  shop,
  tryOn,
}) => {
  await setTryOnMode(shop, 'hang');
  const { page, customer } = await tryOn();
  let job;
  await interceptSubmissions(page, async (route) => (job = await (await route.fetch()).json()));
  await submitPhoto(page, await portrait());
  await expect.poll(() => job?.id).toBeDefined();
  await button(page, 'Cancel').click();
  await expect(heading(page, 'Frame your photo')).toBeVisible();
  await expect.poll(() => jobsOf(customer)).toEqual([]);
  expect((await customer.get(`/media/${job.inputPhotoKey}`)).status).toBe(404);
  expect(await triesLeftOf(customer)).toBe(20);
});

test('a hung job is picked up after leaving and after a restart, and Cancel deletes it, offline too', async ({
  shop,
  tryOn,
}) => {
  await setTryOnMode(shop, 'hang');
  const { page, customer } = await tryOn('Red tee', { viewport: { width: 320, height: 568 } });
  await submitPhoto(page, await emptyRoom());
  await expect(text(page, 'Fitting the garment')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Try on photo').click();
  await expect(text(page, 'Fitting the garment')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Fitting the garment')).toBeVisible();
  expect(await jobsOf(customer)).toHaveLength(1);

  await page.context().setOffline(true);
  await button(page, 'Cancel').click();
  await expect(heading(page, 'See it on you')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => jobsOf(customer)).toEqual([]);
  await expect(button(page, 'Add your photo')).toBeVisible();
  await expect(text(page, '20 of 20 tries left today')).toBeVisible();
});

test('a service that is offline, then busy, then a stalled upload, keep the crop through a restart', async ({
  tryOn,
}) => {
  const { page, customer } = await tryOn();
  await interceptSubmissions(page, (route) => route.fulfill({ status: 502, body: 'Bad gateway' }));
  await submitPhoto(page, await portrait());
  await expect(heading(page, 'Try-on is offline')).toBeVisible();

  await page.clock.install();
  await page.reload();
  await interceptSubmissions(page, (route) =>
    route.fulfill({ status: 503, json: { code: 'busy', message: 'Busy' } }),
  );
  await button(page, 'Retry').click();
  await expect(heading(page, 'Try-on is busy')).toBeVisible();

  await interceptSubmissions(page, () => undefined);
  await button(page, 'Retry').click();
  await expect(text(page, 'Sending your photo')).toBeVisible();
  await expect(async () => {
    await page.clock.fastForward(20_000);
    await expect(heading(page, 'The upload stalled')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await retryToResult(page);
  expect(await jobsOf(customer)).toHaveLength(1);
});

/** The next submission reaches the shop, and nothing about try-ons comes back. */
async function loseAnswers(page) {
  await page.route(SUBMISSIONS, (route) => route.fetch().then(() => route.abort()));
  await submitPhoto(page, await portrait());
  await expect(heading(page, 'No connection')).toBeVisible();
}

test('after a lost answer, the result comes by itself once the shop is back, from the one job', async ({
  tryOn,
}) => {
  const { page, customer } = await tryOn();
  await loseAnswers(page);
  await button(page, 'Retry').click();
  await expect(heading(page, 'No connection')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await expectWearing(page, 'Red tee');
  expect(await jobsOf(customer)).toHaveLength(1);
});

test('a try-on whose answer was lost, once deleted here or elsewhere, leaves a fresh start', async ({
  tryOn,
}) => {
  const { page, customer } = await tryOn();
  await loseAnswers(page);
  await button(page, 'Back').click();
  await page.unrouteAll({ behavior: 'wait' });
  await button(page, 'Back').click();
  await button(page, 'My try-ons').click();
  await button(page, 'Delete try-on of Red tee').click();
  await button(page, 'Delete').click();
  await button(page, 'Browse the shop').click();
  await openTryOn(page, 'Red tee');
  await expect(button(page, 'Add your photo')).toBeVisible();

  await loseAnswers(page);
  await button(page, 'Back').click();
  await page.unrouteAll({ behavior: 'wait' });
  await ok(customer.delete(`/tryon/${(await jobsOf(customer))[0].id}`));
  await button(page, 'Try on photo').click();
  await expect(page.getByText('That try-on was deleted')).toBeVisible();
  await expect(button(page, 'Add your photo')).toBeVisible();
});

test('offline, nothing is sent; a job outlasts lost polls, and both pictures a failed download', async ({
  tryOn,
}) => {
  const { photo, points, at } = await drawnPhoto({ framing: 'half' });
  const { page, customer } = await tryOn();
  await page.clock.install();
  await pickPhoto(page, photo);
  await expect(button(page, 'Try it on')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(button(page, 'Try it on')).toBeDisabled();
  await page.context().setOffline(false);

  await page.route(POLLS, (route) => route.abort());
  await button(page, 'Try it on').click();
  await expect(text(page, 'Reconnecting. Your try-on carries on.')).toBeVisible();
  await untilEnded(customer, (await jobsOf(customer))[0]);
  // After a restart the photo from before is a download too.
  await page.route('**/media/*.jpg', (route) => route.abort());
  await page.reload();
  await expect(text(page, 'Reconnecting. Your try-on carries on.')).toBeVisible();
  await page.context().setOffline(true);
  await page.clock.fastForward(90_000);
  await expect(heading(page, 'No connection')).toBeVisible();

  await page.unroute(POLLS);
  await page.context().setOffline(false);
  await expect(button(page, 'Load again')).toBeVisible();
  await page.unroute('**/media/*.jpg');
  await button(page, 'Load again').click();
  await expectWearing(page, 'Red tee');
  await button(page, 'Before').click();
  const chest = (await coloursOf(photo))(...at(points.chest));
  await expectShown(page, at(points.chest), (colour) => distance(colour, chest) < 12);
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
});

test('the daily limit says when it resets', async ({ shop, tryOn }) => {
  const { page } = await tryOn('Red tee', { timezoneId: 'Asia/Karachi' });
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
