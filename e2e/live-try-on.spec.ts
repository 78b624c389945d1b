import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drawFigure, drawGarment } from '@ar-clothing/tryon/drawn';
import sharp from 'sharp';
import { publish } from '../apps/server/src/__tests__/support/catalog.ts';
import { emptyRoom, fakeCameraFlags, FRAME, frameOf, writeFilm } from './support/fake-camera.ts';
import { expect, test } from './support/fixtures.ts';
import { expectAccessible } from './support/screen.ts';

const FILM = join(tmpdir(), `ar-live-${process.pid}.mjpeg`);
const NEAR = { left: 10, top: 30, zoom: 0.8 };
const FAR = { left: 230, top: 260, zoom: 0.62 };
const PATIENT = { timeout: 120_000, intervals: [100] };
const TEE = { kind: 'top', sleeve: 'short', length: 'hip' };

let figure;

test.use({
  launchOptions: { executablePath: process.env.CHROMIUM_PATH, args: fakeCameraFlags(FILM) },
});

test.beforeAll(async () => {
  figure = await drawFigure({ framing: 'half' });
});
test.afterAll(() => rm(FILM, { force: true }));

async function openLiveTryOn({ shop, phone }, permissions) {
  const retailer = await shop.as('retailer');
  for (const [name, colour] of [
    ['Blue tee', '#2040d0'],
    ['Red tee', '#d02020'],
  ]) {
    await publish(retailer, { name, garment: await drawGarment({ ...TEE, colour }) });
  }
  const page = await phone(await shop.as('customer'), { permissions });
  const requests = [];
  page.on('request', (request) => request.url().startsWith('http') && requests.push(request));
  await page.getByText('Red tee').click();
  expect(requests.filter((request) => request.url().includes('/live/pose/'))).toEqual([]);
  requests.length = 0;
  await page.getByRole('button', { name: 'Try on live' }).click();
  return { page, requests };
}

/** Where one of the figure's points shows on the stage, which mirrors the film and crops its sides. */
function shownAt(stage, { left, top, zoom }, { x, y }) {
  const cover = Math.max(stage.width / FRAME.width, stage.height / FRAME.height);
  return {
    x: stage.width / 2 - (left + x * zoom - FRAME.width / 2) * cover,
    y: stage.height / 2 + (top + y * zoom - FRAME.height / 2) * cover,
  };
}

test('check 8: Camera denied', async ({ shop, phone }) => {
  await writeFilm(FILM, [[await frameOf(figure, NEAR), 1]]);
  const { page } = await openLiveTryOn({ shop, phone }, []);
  await expect(page.getByText('Live try-on needs the camera')).toBeVisible(PATIENT);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Open settings' }).click();
  await expect(page.getByText('Allow access in the site settings')).toBeVisible();

  await page.context().grantPermissions(['camera']);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('img', { name: 'Red tee on you' })).toBeVisible(PATIENT);
  await expectAccessible(page);
});

/** The figure at `place`, with its head held to one side of its shoulders. */
async function craningAt(place) {
  const frame = await frameOf(figure, place);
  const height = Math.round(place.top + figure.points.chin.y * place.zoom);
  const head = sharp(frame).extract({ left: 26, top: 0, width: FRAME.width - 26, height });
  return sharp(frame)
    .composite([{ input: await head.toBuffer(), left: 0, top: 0 }])
    .jpeg()
    .toBuffer();
}

const CAT = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="960">
  <ellipse cx="420" cy="740" rx="190" ry="260" fill="#b9823f"/>
  <path d="M300 400l10-150 80 80h60l80-80 10 150a120 105 0 0 1-240 0" fill="#c9924f"/>
  <path d="M360 390a16 12 0 1 0 1 0M480 390a16 12 0 1 0 1 0M405 435h30l-15 20" fill="#333"/>
</svg>`;

test('the garment follows the shoulders and no cat, and nothing is uploaded', async ({
  shop,
  phone,
}) => {
  await writeFilm(FILM, [
    [await frameOf(figure, NEAR), 4],
    [await craningAt(FAR), 4],
    [
      await emptyRoom(figure)
        .composite([{ input: Buffer.from(CAT) }])
        .jpeg()
        .toBuffer(),
      4,
    ],
  ]);
  const { page, requests } = await openLiveTryOn({ shop, phone }, ['camera']);
  const garment = page.getByRole('img', { name: 'Red tee on you' });
  await garment.waitFor(PATIENT);
  const stage = await page.getByTestId('live-stage').boundingBox();

  for (const place of [NEAR, FAR]) {
    const neck = shownAt(stage, place, figure.points.neck);
    const elbows = Object.values(figure.points.elbow).map((elbow) => shownAt(stage, place, elbow));
    const armsApart = Math.abs(elbows[0].x - elbows[1].x);
    await expect(async () => {
      const box = await garment.boundingBox({ timeout: 1000 });
      expect(Math.abs(box.x + box.width / 2 - stage.x - neck.x)).toBeLessThan(12);
      expect(Math.abs(box.y - stage.y - neck.y)).toBeLessThan(15);
      expect(box.width / armsApart).toBeGreaterThan(1.1);
      expect(box.width / armsApart).toBeLessThan(1.7);
    }).toPass(PATIENT);
  }
  await page.getByText('No face seen').waitFor(PATIENT);

  expect(requests.some((request) => request.url().includes('/live/pose/'))).toBe(true);
  const leaving = requests.filter(
    (request) => !request.url().startsWith(shop.url) || !['GET', 'HEAD'].includes(request.method()),
  );
  expect(leaving.map((request) => request.url())).toEqual([]);
});

test('with the shoulders out of view, a drag moves the garment for good', async ({
  shop,
  phone,
}) => {
  const zoom = 2.2;
  const { chin } = figure.points;
  const closeUp = await sharp(
    await sharp(figure.image)
      .resize(Math.round(figure.width * zoom))
      .toBuffer(),
  )
    .extend({ top: FRAME.height, background: figure.colours.ground })
    .toBuffer();
  const view = {
    ...FRAME,
    left: Math.round(chin.x * zoom) - 150,
    top: Math.round(chin.y * zoom) + 400,
  };
  await writeFilm(FILM, [[await sharp(closeUp).extract(view).jpeg().toBuffer(), 1]]);
  const { page } = await openLiveTryOn({ shop, phone }, ['camera']);
  await page.getByText('Drag and pinch to fit it').waitFor(PATIENT);
  const garment = page.getByRole('img', { name: 'Red tee on you' });
  const topOf = async () => (await garment.boundingBox()).y;
  const guessed = await topOf();

  await page.mouse.move(200, 400);
  await page.mouse.down();
  await page.mouse.move(200, 300, { steps: 5 });
  await page.mouse.up();
  await expect.poll(topOf).toBeLessThan(guessed - 50);

  await page.reload();
  await page.getByText('Red tee').click();
  await page.getByRole('button', { name: 'Try on live' }).click();
  await garment.waitFor(PATIENT);
  await expect.poll(topOf).toBeLessThan(guessed - 50);
  await expectAccessible(page);
});

test('a saved snapshot shows the chosen garment on the mirrored figure', async ({
  shop,
  phone,
}) => {
  await writeFilm(FILM, [[await frameOf(figure, FAR), 1]]);
  const { page, requests } = await openLiveTryOn({ shop, phone }, ['camera']);
  await page.getByRole('radio', { name: 'Blue tee' }).click(PATIENT);
  await page.getByRole('img', { name: 'Blue tee on you' }).waitFor(PATIENT);
  await page.getByRole('button', { name: 'Take snapshot' }).click();
  await page.getByRole('img', { name: 'Your snapshot' }).waitFor();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save' }).click();

  const saved = sharp(await (await download).path());
  const { data, info } = await saved.raw().toBuffer({ resolveWithObject: true });
  const colourAt = (point) => {
    const { x, y } = shownAt(info, FAR, point);
    const at = (Math.round(y) * info.width + Math.round(x)) * info.channels;
    return { red: data[at], blue: data[at + 2] };
  };
  const [chest, cheek] = [figure.points.chest, figure.points.cheek.left].map(colourAt);
  expect(chest.blue - chest.red).toBeGreaterThan(100);
  expect(cheek.red - cheek.blue).toBeGreaterThan(50);
  expect(requests.filter((request) => request.postData() !== null)).toEqual([]);
});

test('a face detector that fails to download can be fetched again', async ({ shop, phone }) => {
  await writeFilm(FILM, [[await frameOf(figure, NEAR), 1]]);
  const { page } = await openLiveTryOn({ shop, phone }, []);
  await page.route('**/live/pose/*.wasm', (route) => route.abort());
  await page.getByText('Camera access is off').waitFor(PATIENT);
  await page.context().grantPermissions(['camera']);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText("Live try-on couldn't start")).toBeVisible(PATIENT);

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('img', { name: 'Red tee on you' })).toBeVisible(PATIENT);
});
