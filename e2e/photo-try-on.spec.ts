import { readFile } from 'node:fs/promises';
import { drawFigure, drawGarment } from '@ar-clothing/tryon/drawn';
import sharp from 'sharp';
import { plainPicture } from '../apps/server/src/__tests__/support/catalog.ts';
import { ok, PASSWORD } from '../apps/server/src/__tests__/support/client.ts';
import {
  publishWearable,
  sendPhoto,
  setTryOnMode,
  untilChecked,
} from '../apps/server/src/__tests__/support/tryon.ts';
import { expect, test } from './support/fixtures.ts';
import {
  button,
  choosePictures,
  expectAccessible,
  field,
  heading,
  tab,
  text,
} from './support/screen.ts';
import {
  coloursOf,
  ENGINE_PACE,
  jobsOf,
  openStandInTryOn,
  openTryOn,
  pickPhoto,
  slider,
  submitPhoto,
} from './support/try-on.ts';

const TEE = { kind: 'top', sleeve: 'short', length: 'hip' };
const tee = (colour) => drawGarment({ ...TEE, colour }, { ground: '#f4f4f4' });

const isRed = ([red, green, blue]) => red > 2 * green && red > 2 * blue;
const isBlue = ([red, green, blue]) => blue > 2 * red && blue > 1.5 * green;
const distance = (a, b) => Math.max(...a.map((value, index) => Math.abs(value - b[index])));

const frame = (page) => page.getByTestId('frame');
const shownColours = async (page) => coloursOf(await frame(page).screenshot());

async function redShare(page) {
  const colourAt = await shownColours(page);
  const grid = Array.from({ length: 400 }, (_, n) => colourAt((n % 20) / 20, n / 400));
  return grid.filter(isRed).length / grid.length;
}

async function publishTees(shop, colours) {
  const retailer = await shop.as('retailer');
  for (const [name, colour] of Object.entries(colours)) {
    await untilChecked(
      retailer,
      (await publishWearable(retailer, await tee(colour), { name })).tryOn,
    );
  }
}

async function drag(page, locator, across, down) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + across, y + height / 2 + down, { steps: 10 });
  await page.mouse.up();
}

test('zooming in on trousers shows the legs, not the chest', async ({ shop, phone }) => {
  const retailer = await shop.as('retailer');
  const red = await drawGarment({
    kind: 'trousers',
    sleeve: 'none',
    length: 'ankle',
    colour: '#d02020',
  });
  const { name } = await publishWearable(retailer, red);
  const page = await phone(await shop.as('customer'));
  await openTryOn(page, name);
  await submitPhoto(page, (await drawFigure()).image, 'image/png');
  await expect(slider(page)).toBeVisible(ENGINE_PACE);

  await button(page, 'Zoom in').click();
  await expect.poll(() => redShare(page)).toBeGreaterThan(0.2);
});

test('a new user sees two garments on their photo, saves one, adds it to the cart and deletes both', async ({
  shop,
  phone,
}) => {
  test.slow();
  await publishTees(shop, { 'Blue tee': '#2040d0', 'Red tee': '#d02020' });
  const figure = await drawFigure({ framing: 'half' });
  const { chest, cheek } = figure.points;
  const page = await phone();
  const at = ({ x, y }) => [x / figure.width, y / figure.height];
  const shownAt = async (point) => (await shownColours(page))(...at(point));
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
  await pickPhoto(page, figure.image, 'image/png');
  await expect(frame(page)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Try it on').click();

  await expect(slider(page)).toBeVisible(ENGINE_PACE);
  await expect.poll(async () => isRed(await shownAt(chest))).toBe(true);
  const photo = await coloursOf(figure.image);
  expect(distance(await shownAt(cheek.left), photo(...at(cheek.left)))).toBeLessThan(12);
  await expect(text(page, 'A preview of colour and style, not of size.')).toBeVisible();
  await expectAccessible(page);

  await drag(page, slider(page), 300, 0);
  await expect
    .poll(async () => distance(await shownAt(chest), photo(...at(chest))))
    .toBeLessThan(12);
  await button(page, 'After').click();
  await expect.poll(async () => isRed(await shownAt(chest))).toBe(true);
  const whole = await redShare(page);
  await button(page, 'Zoom in').click();
  await expect.poll(() => redShare(page)).toBeGreaterThan(1.5 * whole);

  await page.getByRole('radio', { name: 'Blue tee' }).click();
  await expect.poll(async () => isBlue(await shownAt(chest)), ENGINE_PACE).toBe(true);
  expect(uploads).toHaveLength(1);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save').click(),
  ]);
  expect(isBlue((await coloursOf(await readFile(await download.path())))(...at(chest)))).toBe(true);

  await button(page, 'Add to cart').click();
  const sheet = page.getByRole('dialog');
  await field(sheet, 'Size').selectOption({ index: 1 });
  await button(sheet, 'Add to cart').click();
  await text(page, 'Tap to see your cart').click();
  await expect(heading(page, 'Cart')).toBeVisible();
  await expect(text(page, 'Blue tee').last()).toBeVisible();

  await tab(page, 'Profile').click();
  await button(page, 'My try-ons').click();
  await page.getByRole('button', { name: /^Red tee/ }).click();
  await expect.poll(async () => isRed(await shownAt(chest))).toBe(true);
  await button(page, 'Back').click();
  await expectAccessible(page);
  for (const name of ['Red tee', 'Blue tee']) {
    await button(page, `Delete try-on of ${name}`).click();
    await button(page, 'Delete').click();
    await expect(button(page, `Delete try-on of ${name}`)).toHaveCount(0);
  }
  await expect(heading(page, 'No try-ons yet')).toBeVisible();
});

test('check 7: Photo try-on', async ({ shop, phone }) => {
  test.slow();
  await publishTees(shop, { 'Red tee': '#d02020' });
  const customer = await shop.as('customer');
  const page = await phone(customer);
  await openTryOn(page, 'Red tee');
  await submitPhoto(page, (await drawFigure()).image, 'image/png');
  await expect(slider(page)).toBeVisible(ENGINE_PACE);

  await setTryOnMode(shop, 'failed');
  await button(page, 'Use another photo').click();
  await button(page, 'Use last photo').click();
  await expect(heading(page, 'The try-on failed')).toBeVisible();
  await expectAccessible(page);

  await setTryOnMode(shop, 'real');
  await button(page, 'Retry').click();
  await expect(slider(page)).toBeVisible(ENGINE_PACE);
  const jobs = await jobsOf(customer);
  expect(jobs.map(({ status }) => status)).toEqual(['done', 'failed', 'done']);
  expect(new Set(jobs.map(({ inputPhotoKey }) => inputPhotoKey)).size).toBe(1);
});

test('what is framed is what is sent, after a turn, a pinch, a drag and the buttons', async ({
  shop,
  phone,
}) => {
  // Red rises across and green down, so a colour says where in the photo it came from.
  const [width, height] = [2000, 1300];
  const pixels = Buffer.alloc(3 * width * height).map((_, at) => {
    const pixel = Math.floor(at / 3);
    return [(255 * (pixel % width)) / width, (255 * pixel) / (width * height), 90][at % 3];
  });
  const sideways = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 95 })
    .toBuffer();
  const { page, customer } = await openStandInTryOn({ shop, phone }, 'hang');
  await pickPhoto(page, sideways);
  await expect(button(page, 'Reset')).toBeDisabled();
  await button(page, 'Zoom in').click();
  await button(page, 'Reset').click();
  await expect(button(page, 'Zoom out')).toBeDisabled();

  await button(page, 'Rotate').click();
  const touch = await page.context().newCDPSession(page);
  const fingers = (type, spread) =>
    touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spread
        ? [-1, 1].map((side) => ({ x: 195 + side * spread, y: 300, id: side + 1 }))
        : [],
    });
  await fingers('touchStart', 40);
  for (let spread = 45; spread <= 110; spread += 5) await fingers('touchMove', spread);
  await fingers('touchEnd');
  await expect(button(page, 'Zoom out')).toBeEnabled();
  await drag(page, frame(page), 900, 40);
  await expect(button(page, 'Move right')).toBeDisabled();
  await button(page, 'Move left').click();
  await expect(button(page, 'Move right')).toBeEnabled();
  const framed = await shownColours(page);

  await button(page, 'Try it on').click();
  await expect(text(page, 'Fitting the garment')).toBeVisible();
  const [{ inputPhotoKey }] = await jobsOf(customer);
  const stored = await ok(customer.get(`/media/${inputPhotoKey}`));
  expect(await sharp(stored).metadata()).toMatchObject({ width: 768, height: 1024 });
  const sent = await coloursOf(stored);
  for (const x of [0.05, 0.95]) {
    for (const y of [0.05, 0.5, 0.95]) expect(distance(framed(x, y), sent(x, y))).toBeLessThan(5);
  }
});

test('a transparent portrait goes on white, as it does through the API', async ({
  shop,
  phone,
}) => {
  const { page, customer, product } = await openStandInTryOn({ shop, phone }, 'fixed');
  const clear = { r: 0, g: 0, b: 0, alpha: 0 };
  const portrait = await sharp(await plainPicture('#cc2222', 300, 800))
    .ensureAlpha()
    .extend({ left: 150, right: 150, background: clear })
    .png()
    .toBuffer();
  await submitPhoto(page, portrait, 'image/png');
  await expect(slider(page)).toBeVisible();
  await ok(sendPhoto(customer, product, portrait));

  const jobs = await jobsOf(customer);
  expect(jobs).toHaveLength(2);
  for (const { inputPhotoKey } of jobs) {
    const colourAt = await coloursOf(await ok(customer.get(`/media/${inputPhotoKey}`)));
    expect(colourAt(0.1, 0.5)).toEqual([255, 255, 255]);
    expect(isRed(colourAt(0.5, 0.5))).toBe(true);
  }
});

test('a job is picked up again after leaving the screen and after a restart, and Cancel deletes it', async ({
  shop,
  phone,
}) => {
  const { page, customer } = await openStandInTryOn({ shop, phone }, 'hang', {
    viewport: { width: 320, height: 568 },
  });
  await submitPhoto(page, await plainPicture('#789', 600, 800));
  await expect(text(page, 'Fitting the garment')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Try on photo').click();
  await expect(text(page, 'Fitting the garment')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Fitting the garment')).toBeVisible();
  expect(await jobsOf(customer)).toHaveLength(1);

  await button(page, 'Cancel').click();
  await expect(heading(page, 'See it on you')).toBeVisible();
  await expect.poll(() => jobsOf(customer)).toEqual([]);
  await expect(button(page, 'Add your photo')).toBeVisible();
});

test('a retailer sees why an image cannot be used, then a preview of a good one', async ({
  shop,
  phone,
}) => {
  test.slow();
  const retailer = await shop.as('retailer');
  const { id } = await publishWearable(retailer, { image: await plainPicture('#eee', 600, 800) });
  const page = await phone(retailer);
  await tab(page, 'Products').click();
  await page.getByRole('button', { name: 'Plain tee' }).click();
  await expect(text(page, "Can't be tried on")).toBeVisible(ENGINE_PACE);
  await expect(page.getByRole('alert').filter({ hasText: 'Lay the garment flat' })).toBeVisible();

  const skirt = await drawGarment({
    kind: 'skirt',
    sleeve: 'none',
    length: 'calf',
    colour: '#d02020',
  });
  await button(page, 'Remove try-on image').click();
  await choosePictures(page, 'Add try-on image', { buffer: skirt.image, mimeType: 'image/png' });
  await page.getByRole('radio', { name: 'Skirt', exact: true }).click();
  await page.getByRole('radio', { name: 'Calf' }).click();
  const preview = page.getByRole('img', { name: 'Preview on a drawn figure' });
  await expect(preview).toBeVisible(ENGINE_PACE);
  const { points, width, height } = await drawFigure();
  const atKnee = async () =>
    (await coloursOf(await preview.screenshot()))(
      points.knee.left.x / width,
      points.knee.left.y / height,
    );
  await expect.poll(async () => isRed(await atKnee())).toBe(true);
  await expectAccessible(page);

  await button(page, 'Save changes').click();
  await expect
    .poll(async () => (await ok(retailer.get(`/products/${id}`))).tryOn)
    .toMatchObject({ ...skirt.cut, status: 'ready' });
});
