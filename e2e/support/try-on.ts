import { drawFigure } from '@ar-clothing/tryon/drawn';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { ok } from '../../apps/server/src/__tests__/support/client.ts';
import { button } from './screen.ts';

/** As long as a job may take. */
export const ENGINE_PACE = { timeout: 90_000 };

export const jobsOf = async (customer) => (await ok(customer.get('/tryon'))).items;

export const triesLeftOf = async (customer) =>
  (await ok(customer.get('/tryon/allowance'))).triesLeft;

export const slider = (page) => page.getByRole('slider', { name: 'Compare before and after' });

/** From the Shop tab. */
export async function openTryOn(page, productName) {
  await page.getByRole('button', { name: productName }).first().click();
  await button(page, 'Try on photo').click();
}

export const inStrip = (page, name) => page.getByRole('radio', { name });

/** Waits until the result with these garments is on screen. */
export async function expectWearing(page, names) {
  await expect(page.getByRole('img', { name: `You, wearing ${names}`, exact: true })).toBeVisible(
    ENGINE_PACE,
  );
  await expect(slider(page)).toBeVisible();
}

/** A drawn person as a JPEG. `at` gives one of their points in fractions of its sides. */
export async function drawnPhoto(options) {
  const { image, width, height, points } = await drawFigure(options);
  const photo = await sharp(image).jpeg({ quality: 95 }).toBuffer();
  return { photo, width, height, points, at: ({ x, y }) => [x / width, y / height] };
}

export async function pickPhoto(page, buffer, mimeType = 'image/jpeg') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Pick a photo').click(),
  ]);
  await chooser.setFiles({ name: 'photo', mimeType, buffer });
}

export async function submitPhoto(page, buffer, mimeType) {
  await pickPhoto(page, buffer, mimeType);
  await button(page, 'Try it on').click();
}

/** Gives a picture's colour at a point, in fractions of its sides. */
export async function coloursOf(picture) {
  const { data, info } = await sharp(picture)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return (x, y) => {
    const at = 3 * (Math.floor(y * info.height) * info.width + Math.floor(x * info.width));
    return [...data.subarray(at, at + 3)];
  };
}

export const frame = (page) => page.getByTestId('frame').filter({ visible: true });
export const shownColours = async (page) => coloursOf(await frame(page).screenshot());

export const isRed = ([red, green, blue]) => red > 2 * green && red > 2 * blue;
export const isGreen = ([red, green, blue]) => green > 1.8 * red && green > 1.8 * blue;
export const isBlue = ([red, green, blue]) => blue > 2 * red && blue > 1.5 * green;
export const distance = (a, b) => Math.max(...a.map((value, index) => Math.abs(value - b[index])));

/** Waits until the frame's colour at a place, in fractions of its sides, passes the check. */
export const expectShown = (page, place, check) =>
  expect.poll(async () => check((await shownColours(page))(...place))).toBe(true);

export async function drag(page, locator, across, down) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + across, y + height / 2 + down, { steps: 10 });
  await page.mouse.up();
}
