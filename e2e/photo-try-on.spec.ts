import { readFile } from 'node:fs/promises';
import { ok, PASSWORD } from '../apps/server/src/__tests__/support/client.ts';
import { setTryOnMode } from '../apps/server/src/__tests__/support/tryon.ts';
import { expect, test } from './support/fitting-room.ts';
import { button, expectAccessible, field, heading, tab, text } from './support/screen.ts';
import {
  coloursOf,
  distance,
  drag,
  drawnPhoto,
  expectShown,
  expectWearing,
  frame,
  inStrip,
  isBlue,
  isGreen,
  isRed,
  jobsOf,
  openTryOn,
  pickPhoto,
  shownColours,
  slider,
  submitPhoto,
  triesLeftOf,
} from './support/try-on.ts';

const toggle = (page, name) => page.getByRole('switch', { name });

async function shareOf(page, isColour) {
  const colourAt = await shownColours(page);
  const grid = Array.from({ length: 400 }, (_, n) => colourAt((n % 20) / 20, n / 400));
  return grid.filter(isColour).length / grid.length;
}

async function downloadBy(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFile(await download.path());
}

test('a new user sees two garments on their photo, saves one, adds it to the cart and deletes both', async ({
  phone,
}) => {
  const { photo, points, at } = await drawnPhoto({ framing: 'half' });
  const [chest, cheek] = [at(points.chest), at(points.cheek.left)];
  const before = await coloursOf(photo);
  const isAsBefore = (place) => (colour) => distance(colour, before(...place)) < 12;
  const page = await phone();
  const uploads = [];
  page.on(
    'request',
    (request) =>
      request.headers()['content-type']?.startsWith('multipart') && uploads.push(request),
  );

  await button(page, 'Sign up').click();
  await field(page, 'Name').fill('Test customer');
  await field(page, 'E-mail').fill('customer@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await openTryOn(page, 'Red tee');
  await expect(text(page, '20 of 20 tries left today')).toBeVisible();
  await expectAccessible(page);
  await pickPhoto(page, photo);
  await expect(frame(page)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Try it on').click();

  await expectWearing(page, 'Red tee');
  await expectShown(page, chest, isRed);
  await expectShown(page, cheek, isAsBefore(cheek));
  await expect(text(page, 'A preview of colour and style, not of size.')).toBeVisible();
  await expect(text(page, '19 tries left')).toBeVisible();
  await expectAccessible(page);

  await drag(page, slider(page), 300, 0);
  await expectShown(page, chest, isAsBefore(chest));
  await button(page, 'After').click();
  await expectShown(page, chest, isRed);
  const whole = await shareOf(page, isRed);
  await button(page, 'Zoom in').click();
  await expect.poll(() => shareOf(page, isRed)).toBeGreaterThan(1.5 * whole);
  await button(page, 'Zoom out').click();

  await inStrip(page, 'Blue tee').click();
  await expectWearing(page, 'Blue tee');
  await expectShown(page, chest, isBlue);
  expect(uploads).toHaveLength(1);
  const saved = await coloursOf(await downloadBy(page, button(page, 'Save')));
  expect(isBlue(saved(...chest))).toBe(true);

  await button(page, 'Add to cart').click();
  const sheet = page.getByRole('dialog');
  await field(sheet, 'Size').selectOption({ index: 1 });
  await button(sheet, 'Add to cart').click();
  await text(page, 'Tap to see your cart').click();
  await expect(heading(page, 'Cart')).toBeVisible();
  await expect(text(page, 'Blue tee').last()).toBeVisible();

  await tab(page, 'Shop').click();
  await button(page, 'My try-ons').click();
  await page.getByRole('button', { name: /^Red tee/ }).click();
  await expectWearing(page, 'Red tee');
  await button(page, 'My try-ons').click();
  await expectAccessible(page);
  for (const name of ['Red tee', 'Blue tee']) {
    await button(page, `Delete try-on of ${name}`).click();
    await button(page, 'Delete').click();
    await expect(button(page, `Delete try-on of ${name}`)).toHaveCount(0);
  }
  await expect(heading(page, 'No try-ons yet')).toBeVisible();
});

test('check 7: Photo try-on', async ({ shop, tryOn }) => {
  const { page, customer } = await tryOn();
  await submitPhoto(page, (await drawnPhoto()).photo);
  await expectWearing(page, 'Red tee');

  await setTryOnMode(shop, 'failed');
  await inStrip(page, 'Blue tee').click();
  await expect(heading(page, 'The try-on failed')).toBeVisible();
  await expectAccessible(page);

  await setTryOnMode(shop, 'real');
  await button(page, 'Retry').click();
  await expectWearing(page, 'Blue tee');
  const jobs = await jobsOf(customer);
  expect(jobs.map(({ status }) => status)).toEqual(['done', 'done']);
  expect(new Set(jobs.map(({ inputPhotoKey }) => inputPhotoKey)).size).toBe(1);
});

test('a top stays on while trousers are tried, and the reverse, and both go to the cart', async ({
  tryOn,
}) => {
  const { photo, points, at } = await drawnPhoto();
  const { page, customer } = await tryOn();
  await submitPhoto(page, photo);
  await expectWearing(page, 'Red tee');
  await toggle(page, 'Keep this on: Red tee').click();
  await expect(inStrip(page, 'Blue tee')).toHaveCount(0);
  await inStrip(page, 'Green trousers').click();
  await expectWearing(page, 'Green trousers with Red tee');
  await expectShown(page, at(points.chest), isRed);
  await expectShown(page, at(points.knee.left), isGreen);

  await toggle(page, 'Keep this on: Green trousers').click();
  await expect(inStrip(page, 'Red tee, tried')).toBeChecked();
  await inStrip(page, 'Blue tee').click();
  await expectWearing(page, 'Blue tee with Green trousers');
  await expectShown(page, at(points.chest), isBlue);

  await button(page, 'Add both to cart').click();
  const sheet = page.getByRole('dialog');
  const size = (name) => field(sheet.getByRole('group', { name }), 'Size');
  await size('Blue tee').selectOption({ index: 1 });
  await button(sheet, 'Add both to cart').click();
  await expect(text(sheet, 'Pick a size')).toBeVisible();
  await expectAccessible(page);
  await size('Green trousers').selectOption({ index: 1 });
  await button(sheet, 'Add both to cart').click();
  await expect(sheet).toHaveCount(0);
  const inCart = async () =>
    (await ok(customer.get('/cart'))).lines.map(({ name, qty }) => `${qty} ${name}`).sort();
  await expect.poll(inCart).toEqual(['1 Blue tee', '1 Green trousers']);
});

test('covered limbs stay covered until asked for; the choice is kept and undone; shorts ask first', async ({
  tryOn,
}) => {
  const { photo, points, at } = await drawnPhoto({ wornSleeve: 'long' });
  const [forearm, before] = [at(points.forearm.left), await coloursOf(photo)];
  const isSleeve = (colour) => distance(colour, before(...forearm)) < 25;
  const { page, customer } = await tryOn();
  await submitPhoto(page, photo);
  await expectWearing(page, 'Red tee');
  await expect(text(page, 'Rough preview')).toBeVisible();
  await expectShown(page, forearm, isSleeve);
  await expectAccessible(page);

  await button(page, 'Show arms').click();
  await expect(button(page, 'Keep covered')).toBeVisible({ timeout: 90_000 });
  await expectShown(page, forearm, (colour) => !isSleeve(colour));
  await inStrip(page, 'Blue tee').click();
  await expectWearing(page, 'Blue tee');

  await inStrip(page, 'Green shorts').click();
  await expect(heading(page, 'Show your legs?')).toBeVisible();
  expect(await jobsOf(customer)).toHaveLength(3);
  await button(page.getByRole('dialog'), 'Keep covered').click();
  await expectWearing(page, 'Green shorts');
  await expect(button(page, 'Show legs')).toBeVisible();

  await inStrip(page, 'Red tee').click();
  await button(page, 'Keep covered').click();
  await expect(button(page, 'Show arms')).toBeVisible();
  expect((await jobsOf(customer)).map(({ bare }) => bare)).toEqual([false, true, true, false]);
});

test('advice about the photo makes a rough preview, with one tip and the way to act on it', async ({
  tryOn,
}) => {
  const { page } = await tryOn('Green trousers');
  await page.route(/\/tryon\/[\w-]{36}/, async (route) => {
    const job = await (await route.fetch()).json();
    await route.fulfill({ json: { ...job, advice: ['too_far', 'unclear'] } });
  });
  await submitPhoto(page, (await drawnPhoto()).photo);
  await expectWearing(page, 'Green trousers');
  await expect(text(page, 'Rough preview')).toBeVisible();
  await expect(page.getByText('You are small in this photo')).toBeVisible();
  await expect(page.getByText('hard to see')).toHaveCount(0);

  // A close-up of trousers shows the legs, not the chest.
  await button(page, 'Zoom in').click();
  await expect.poll(() => shareOf(page, isGreen)).toBeGreaterThan(0.2);
  await button(page, 'Adjust crop').click();
  await expect(heading(page, 'Frame your photo')).toBeVisible();
});

test('deciding: the heart, the wishlist alone, two side by side, a shared picture and the product', async ({
  tryOn,
}) => {
  const { photo, points, at } = await drawnPhoto({ framing: 'half' });
  const { page, customer } = await tryOn();
  await submitPhoto(page, photo);
  await expectWearing(page, 'Red tee');
  await button(page, 'Add to wishlist').click();
  await inStrip(page, 'Blue tee').click();
  await expectWearing(page, 'Blue tee');
  await toggle(page, 'Wishlist').click();
  await expect(page.getByRole('radio')).toHaveCount(1);
  await expect(inStrip(page, 'Red tee, tried')).toBeVisible();

  await button(page, 'Compare').click();
  const side = (name) => page.getByRole('img', { name: `You, wearing ${name}` });
  const [left, right] = [await side('Blue tee').boundingBox(), await side('Red tee').boundingBox()];
  expect([left.y, left.x + left.width <= right.x]).toEqual([right.y, true]);
  await expectAccessible(page);
  await button(page, 'Choose right').click();
  await expectWearing(page, 'Red tee');
  expect(await triesLeftOf(customer)).toBe(18);

  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files, text }) => {
      window.shared = { text, bytes: [...new Uint8Array(await files[0].arrayBuffer())] };
    };
  });
  await button(page, 'Share').click();
  await button(page, 'Share picture').click();
  const shared = await (await page.waitForFunction(() => window.shared)).jsonValue();
  expect(shared.text).toMatch(/^Red tee, .*15/);
  const [x, y] = at(points.chest);
  const card = await coloursOf(Buffer.from(shared.bytes));
  // The name and price lie under the picture, on white.
  expect([isRed(card(x, 0.85 * y)), distance(card(0.99, 0.99), [255, 255, 255]) < 4]).toEqual([
    true,
    true,
  ]);

  await page.getByRole('button', { name: 'View Red tee' }).click();
  await expect(button(page, 'Try on live')).toBeVisible();
  await button(page, 'Back').click();
  await expectWearing(page, 'Red tee');
});

test('a stored picture is shown again for free, with no second card', async ({ shop, tryOn }) => {
  const { page, customer } = await tryOn();
  await submitPhoto(page, (await drawnPhoto()).photo);
  await expectWearing(page, 'Red tee');
  await button(page, 'Back').click();
  await button(page, 'Try on photo').click();
  await button(page, 'Use last photo').click();
  await expectWearing(page, 'Red tee');
  await inStrip(page, 'Blue tee').click();
  await expectWearing(page, 'Blue tee');

  await page.reload();
  await button(page, 'My try-ons').click();
  await page.getByRole('button', { name: /^Blue tee/ }).click();
  await inStrip(page, 'Red tee, tried').click();
  await expectWearing(page, 'Red tee');
  expect([(await jobsOf(customer)).length, await triesLeftOf(customer)]).toEqual([2, 18]);

  // The day's last try, used on another phone, leaves the strip and what it holds.
  await setTryOnMode(shop, 'limit');
  await inStrip(page, 'Green trousers').click();
  await expect(heading(page, 'No tries left today')).toBeVisible();
  await expect(text(page, '0 tries left')).toBeVisible();
  await inStrip(page, 'Blue tee, tried').click();
  await expectWearing(page, 'Blue tee');
});
