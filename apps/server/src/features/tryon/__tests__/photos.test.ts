import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { plainPicture, upload } from '../../../__tests__/support/catalog.ts';
import { ok } from '../../../__tests__/support/client.ts';
import { publishWearable, sendPhoto, untilEnded } from '../../../__tests__/support/tryon.ts';
import { cleanPicture } from '../../media/clean-picture.ts';
import { useFakeEngineShop } from '../../garments/__tests__/fake-engine.ts';

const { shop } = useFakeEngineShop();
const [WIDTH, HEIGHT] = [1200, 1600];
// The four quarters, across and then down.
const QUARTERS = [
  [190, 70, 70],
  [80, 160, 100],
  [70, 100, 170],
  [255, 255, 255],
];
/** Printing inks cannot reach the chart's blue. */
const INK_GAMUT_ERROR = 30;
let product;

beforeAll(async () => {
  product = await publishWearable(await shop.as('retailer'));
});

/** With `clear`, the white quarter is transparent black instead. */
async function chart({ clear = false } = {}) {
  const pixels = QUARTERS.flatMap((rgb, index) =>
    !clear ? rgb : index < 3 ? [...rgb, 255] : [0, 0, 0, 0],
  );
  const raw = { width: 2, height: 2, channels: clear ? 4 : 3 };
  const large = await sharp(Buffer.from(pixels), { raw })
    .resize(WIDTH, HEIGHT, { kernel: 'nearest', fit: 'fill' })
    .raw()
    .toBuffer();
  return sharp(large, { raw: { ...raw, width: WIDTH, height: HEIGHT } });
}
const saved = async (how, options) => how(await chart(options)).toBuffer();
const cleanJpeg = () => saved((image) => image.jpeg({ quality: 95 }));

async function quartersOf(bytes) {
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  return [0.25, 0.75].flatMap((y) =>
    [0.25, 0.75].map((x) => {
      const at =
        (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
      return [...data.subarray(at, at + info.channels)];
    }),
  );
}

/** What the engine is given for an upload; the fake one hands that back as the result. */
async function seenByEngine(photo) {
  const customer = await shop.as('customer');
  const { resultKey } = await untilEnded(customer, await ok(sendPhoto(customer, product, photo)));
  return ok(customer.get(`/media/${resultKey}`));
}

async function expectChart(photo, tolerance = 4, expected = QUARTERS) {
  const seen = await seenByEngine(photo);
  const { width, height, space, depth, exif, icc, xmp, orientation } = await sharp(seen).metadata();
  expect([width, height, space, depth]).toEqual([768, 1024, 'srgb', 'uchar']);
  expect([exif, icc, xmp, orientation].filter(Boolean)).toEqual([]);
  const errors = (await quartersOf(seen))
    .flat()
    .map((value, index) => Math.abs(value - expected.flat()[index]));
  expect(Math.max(...errors)).toBeLessThanOrEqual(tolerance);
}

describe('gives the same picture as a clean photo', () => {
  // How the pixels lie in a file with each orientation: mirrored or not, then turned.
  test.each([
    [1, false, 0],
    [2, true, 0],
    [3, false, 180],
    [4, true, 180],
    [5, true, 270],
    [6, false, 270],
    [7, true, 90],
    [8, false, 90],
  ])(
    'EXIF orientation %i, with sizes taken after turning',
    async (orientation, mirrored, degrees) => {
      const lying = sharp(await saved((image) => image.flop(mirrored).png())).rotate(degrees);
      await expectChart(await lying.withMetadata({ orientation }).jpeg({ quality: 95 }).toBuffer());
    },
  );

  test.each([
    ['a progressive JPEG', (image) => image.jpeg({ progressive: true })],
    ['an interlaced PNG', (image) => image.png({ progressive: true })],
    ['a palette PNG', (image) => image.png({ palette: true, effort: 1 })],
    ['a 16-bit PNG', (image) => image.toColourspace('rgb16').png()],
    ['a wide-gamut JPEG', (image) => image.withIccProfile('p3').jpeg({ quality: 95 })],
    ['a 16-bit wide-gamut PNG', (image) => image.toColourspace('rgb16').withIccProfile('p3').png()],
    [
      'a JPEG with a place in its EXIF',
      (image) =>
        image.withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 30/1 0/1' } }).jpeg(),
    ],
  ])('%s', async (_, how) => expectChart(await saved(how)));

  test.each([
    ['with its profile', (image) => image.withIccProfile('cmyk').toColourspace('cmyk').jpeg()],
    ['without a profile', (image) => image.toColourspace('cmyk').jpeg()],
  ])('a CMYK JPEG %s, as nearly as inks can', async (_, how) =>
    expectChart(await saved(how), INK_GAMUT_ERROR),
  );

  test.each([
    ['JPEG', (image) => image.toColourspace('b-w').jpeg()],
    ['16-bit PNG', (image) => image.toColourspace('grey16').png()],
  ])('a grey %s', async (_, how) => {
    const greys = await quartersOf(await saved((image) => image.greyscale().png()));
    await expectChart(
      await saved(how),
      4,
      greys.map(([grey]) => [grey, grey, grey]),
    );
  });

  test.each([
    ['8', (image) => image.png()],
    ['16', (image) => image.toColourspace('rgb16').png()],
  ])('a transparent %s-bit PNG, on white; as a garment it keeps its alpha', async (_, how) => {
    const file = await saved(how, { clear: true });
    await expectChart(file);
    const retailer = await shop.as('retailer');
    const key = await upload(retailer, 'garment', file);
    const quarters = await quartersOf(await ok(retailer.get(`/media/${key}`)));
    expect(quarters.map(([, , , alpha]) => alpha)).toEqual([255, 255, 255, 0]);
    expect(Math.abs(quarters[0][0] - QUARTERS[0][0])).toBeLessThanOrEqual(1);
  });

  test('a motion photo, with a film after the picture’s end', async () => {
    await expectChart(
      Buffer.concat([await cleanJpeg(), Buffer.from('....ftypmp42'), Buffer.alloc(500_000, 7)]),
    );
  });

  test('a Samsung JPEG, whose scan header breaks the standard', async () => {
    const file = await cleanJpeg();
    const scan = file.indexOf(Buffer.from([0xff, 0xda, 0x00, 0x0c]));
    file[scan + 12] = 0;
    await expect(sharp(file).toBuffer()).rejects.toThrow('Invalid SOS parameters');
    await expectChart(file);
  });

  test('a whole frame from a 64-megapixel phone', async () => {
    const photo = await plainPicture('#888', 9248, 6936);
    expect((await sendPhoto(await shop.as('customer'), product, photo)).status).toBe(201);
  });

  test('a PNG under a JPEG’s name and type', async () => {
    const data = new FormData();
    data.append(
      'photo',
      new Blob([await saved((image) => image.png())], { type: 'image/jpeg' }),
      'IMG_1.JPG',
    );
    data.append('productId', product.id);
    expect((await (await shop.as('customer')).post('/tryon', data)).status).toBe(201);
  });
});

describe('refuses with the cause, and makes no job', () => {
  const firstHalf = (file) => file.subarray(0, file.length / 2);

  /** A small PNG whose header claims another size. */
  async function claiming(width, height) {
    const file = await sharp(await plainPicture())
      .png()
      .toBuffer();
    file.writeUInt32BE(width, 16);
    file.writeUInt32BE(height, 20);
    file.writeUInt32BE(crc32(file.subarray(12, 29)), 29);
    return file;
  }

  async function cmykWithoutMarker() {
    const file = await saved((image) => image.toColourspace('cmyk').jpeg());
    const marker = file.indexOf('Adobe') - 4;
    return Buffer.concat([file.subarray(0, marker), file.subarray(marker + 16)]);
  }

  test.each([
    ['an empty file', async () => Buffer.alloc(0), 415, /not a JPEG or PNG/],
    [
      'HEIC',
      async () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
      415,
      /not a JPEG or PNG/,
    ],
    [
      'SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
      415,
      /not a JPEG or PNG/,
    ],
    ['WebP', () => saved((image) => image.webp()), 415, /not a JPEG or PNG/],
    ['CMYK that might be a negative', cmykWithoutMarker, 415, /CMYK/],
    ['half a JPEG', async () => firstHalf(await cleanJpeg()), 400, /cut short/],
    [
      'half a progressive JPEG',
      async () => firstHalf(await saved((image) => image.jpeg({ progressive: true }))),
      400,
      /cut short/,
    ],
    ['half a PNG', async () => firstHalf(await saved((image) => image.png())), 400, /cut short/],
    [
      'a byte over 10 MB',
      async () => Buffer.concat([await cleanJpeg()], 10 * 2 ** 20 + 1),
      413,
      /10 MB/,
    ],
    ['900 megapixels in a small file', () => claiming(30_000, 30_000), 413, /64 megapixels/],
    ['a line', () => plainPicture('#888', 9000, 1), 400, /too thin/],
    ['a line of 9 million pixels', () => claiming(9_000_000, 1), 400, /too thin|damaged/],
  ])('%s', async (_, make, status, cause) => {
    const customer = await shop.as('customer');
    expect(await sendPhoto(customer, product, await make())).toMatchObject({
      status,
      body: { message: expect.stringMatching(cause) },
    });
    expect((await ok(customer.get('/tryon'))).items).toEqual([]);
  });
});

test('takes a file of exactly 10 MB, and one of a single pixel', async () => {
  await expectChart(Buffer.concat([await cleanJpeg()], 10 * 2 ** 20));
  expect((await sharp(await seenByEngine(await plainPicture('#888', 1, 1))).metadata()).width).toBe(
    1,
  );
});

test('decodes large progressive photos one at a time, and turns a flood of them away', async () => {
  const create = { width: 2400, height: 3200, channels: 3, background: '#468' };
  const heavy = await sharp({ create }).jpeg({ progressive: true }).toBuffer();
  const cleaning = Array.from({ length: 16 }, () => cleanPicture(heavy));
  const outcomes = await Promise.allSettled(cleaning);
  expect(outcomes.map(({ reason }) => reason?.code ?? 'cleaned').sort()).toEqual([
    ...Array(4).fill('busy'),
    ...Array(12).fill('cleaned'),
  ]);
  expect((await cleanPicture(heavy)).extension).toBe('jpg');
  expect(sharp.cache().items.current).toBe(0);
});
