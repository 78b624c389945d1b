import sharp from 'sharp';
import { plainPicture } from '../apps/server/src/__tests__/support/catalog.ts';
import { ok } from '../apps/server/src/__tests__/support/client.ts';
import { sendPhoto, setTryOnMode } from '../apps/server/src/__tests__/support/tryon.ts';
import { FRAME } from './support/fake-camera.ts';
import { expect, IN_CAMERA, test } from './support/fitting-room.ts';
import { button, expectAccessible, heading } from './support/screen.ts';
import {
  coloursOf,
  distance,
  drag,
  drawnPhoto,
  expectShown,
  expectWearing,
  frame,
  isBlue,
  isGreen,
  isRed,
  jobsOf,
  pickPhoto,
  shownColours,
  submitPhoto,
} from './support/try-on.ts';

async function storedPhotoOf(customer) {
  const [{ inputPhotoKey }] = await jobsOf(customer);
  return ok(customer.get(`/media/${inputPhotoKey}`));
}

test('a shopper alone takes their photo with the timer, retakes it, and is dressed', async ({
  tryOn,
}) => {
  const { page } = await tryOn('Red tee', { permissions: ['camera'] });
  await page.clock.install();
  await button(page, 'Take a photo').click();
  await expect(button(page, 'Start the timer')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Start the timer').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await button(page, 'Stop the timer').click();
  await page.clock.fastForward(10_000);
  await expect(page.getByRole('timer')).toHaveCount(0);

  await button(page, 'Start the timer').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await page.clock.fastForward(10_000);
  await button(page, 'Retake').click();
  await button(page, 'Use the back camera').click();
  await page.getByRole('radio', { name: '3 seconds' }).click();
  await button(page, 'Start the timer').click();
  await page.clock.fastForward(3000);
  await button(page, 'Try it on').click();

  await expectWearing(page, 'Red tee');
  const { x, y } = (await drawnPhoto({ framing: 'half' })).points.chest;
  const { left, top, zoom } = IN_CAMERA;
  await expectShown(
    page,
    [(left + x * zoom) / FRAME.width, (top + y * zoom) / FRAME.height],
    isRed,
  );
});

test('a 9:16 photo keeps its head and feet, and no padding is sent', async ({ tryOn }) => {
  const { photo, width, height } = await drawnPhoto();
  const narrow = (height * 9) / 16;
  const band = async (colour, gravity) => ({
    input: await plainPicture(colour, narrow, 24),
    gravity,
  });
  const tall = await sharp(photo)
    .extract({ left: (width - narrow) / 2, top: 0, width: narrow, height })
    .composite([await band('#2040d0', 'north'), await band('#20a030', 'south')])
    .jpeg()
    .toBuffer();
  const { page, customer } = await tryOn();
  await pickPhoto(page, tall);
  await expectShown(page, [0.3, 0.01], isBlue);
  await expectShown(page, [0.3, 0.99], isGreen);
  await expect(button(page, 'Zoom out')).toBeDisabled();

  await button(page, 'Try it on').click();
  await expectWearing(page, 'Red tee');
  const stored = await storedPhotoOf(customer);
  expect(await sharp(stored).metadata()).toMatchObject({ width: 576, height: 1024 });
  const sent = await coloursOf(stored);
  expect([isBlue(sent(0, 0.01)), isGreen(sent(0.99, 0.99))]).toEqual([true, true]);
  await expectShown(page, [0.5, 0.01], isBlue);
});

test('what is framed is what is sent, after a turn, a pinch, a drag and the buttons', async ({
  shop,
  tryOn,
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
  await setTryOnMode(shop, 'no_person');
  const { page, customer } = await tryOn();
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
  for (let spread = 50; spread <= 180; spread += 10) await fingers('touchMove', spread);
  await fingers('touchEnd');
  await expect(button(page, 'Zoom out')).toBeEnabled();
  await drag(page, frame(page), 900, 40);
  await expect(button(page, 'Move right')).toBeDisabled();
  await button(page, 'Move left').click();
  await expect(button(page, 'Move right')).toBeEnabled();
  const framed = await shownColours(page);

  await button(page, 'Try it on').click();
  await expect(heading(page, 'No person detected')).toBeVisible();
  const stored = await storedPhotoOf(customer);
  expect(await sharp(stored).metadata()).toMatchObject({ width: 768, height: 1024 });
  const sent = await coloursOf(stored);
  for (const x of [0.05, 0.95]) {
    for (const y of [0.05, 0.5, 0.95]) expect(distance(framed(x, y), sent(x, y))).toBeLessThan(5);
  }
});

test('a transparent portrait goes on white, as it does through the API', async ({
  shop,
  room,
  tryOn,
}) => {
  await setTryOnMode(shop, 'no_person');
  const { page, customer } = await tryOn();
  const clear = { r: 0, g: 0, b: 0, alpha: 0 };
  const portrait = await sharp(await plainPicture('#cc2222', 300, 800))
    .ensureAlpha()
    .extend({ left: 150, right: 150, background: clear })
    .png()
    .toBuffer();
  await submitPhoto(page, portrait, 'image/png');
  await expect(heading(page, 'No person detected')).toBeVisible();
  await ok(sendPhoto(customer, room.rack['Red tee'], portrait));

  const jobs = await jobsOf(customer);
  expect(jobs).toHaveLength(2);
  for (const { inputPhotoKey } of jobs) {
    const colourAt = await coloursOf(await ok(customer.get(`/media/${inputPhotoKey}`)));
    expect(colourAt(0.1, 0.5)).toEqual([255, 255, 255]);
    expect(isRed(colourAt(0.5, 0.5))).toBe(true);
  }
});
