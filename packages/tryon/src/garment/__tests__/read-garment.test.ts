import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { drawFigure, drawGarment } from '../../drawn/index.ts';
import { loadModels } from '../../models/load-models.ts';
import { readGarment } from '../read-garment.ts';
import { cutoutOf, restoreGarment, storeGarment } from '../stored.ts';
import { LONG_HALF, LONG_TOP, mirrored, read, svg, TEE, TEE_HALF } from './flat-lay.ts';

let models;
beforeAll(async () => {
  models = await loadModels();
});

const png = (body) => sharp(svg(body)).png().toBuffer();
const withoutSegmenter = () => ({ ...models, sam: undefined });

it('leaves no ground colour in a flat-lay with a shadow', async () => {
  const { image } = await drawGarment(
    { ...LONG_TOP, colour: '#23406e' },
    { ground: '#f4f1ea', shadow: true },
  );
  const { texture, shape } = await readGarment(models, image, LONG_TOP);

  const reds = texture.data.filter((_, at) => at % 4 === 0 && texture.data[at + 3] > 0);
  expect(reds.length).toBeGreaterThan(150_000);
  expect(reds.filter((red) => red > 150)).toHaveLength(0);
  expect(shape.sleeves).toBeDefined();
});

it('reads a transparent PNG by its alpha, and gives back what it stored', async () => {
  const garment = await readGarment(withoutSegmenter(), await png(mirrored(TEE_HALF, '#246')), TEE);
  const restored = restoreGarment(storeGarment(garment));
  const { cutout, collar } = await cutoutOf(garment);

  expect(restored.shape).toEqual(garment.shape);
  expect(Buffer.compare(restored.texture.data, garment.texture.data)).toBe(0);
  expect(await sharp(cutout).metadata()).toMatchObject({
    width: collar.width,
    height: collar.height,
    hasAlpha: true,
  });
  const xs = [collar.shoulderLeft, collar.neckLeft, collar.neckRight, collar.shoulderRight].map(
    ({ x }) => x,
  );
  expect(xs).toEqual(xs.toSorted((a, b) => a - b));
});

describe('refusals', () => {
  const refusal = (reason) => ({
    code: 'garment_unusable',
    message: expect.stringMatching(reason),
  });

  it.each([
    ['a blank picture', '<rect width="768" height="1024" fill="#fff"/>', /No garment/],
    ['a clear picture', '', /No garment/],
    [
      'a distant garment',
      `<g transform="scale(0.25)">${mirrored(TEE_HALF, '#246')}</g>`,
      /too small/,
    ],
    ['a lopsided thing', '<path d="M100 100 H250 V700 H700 V850 H100Z"/>', /outline/],
    ['a plain sheet', '<rect x="100" y="100" width="560" height="800"/>', /told apart/],
    [
      'an upside-down tee',
      `<g transform="rotate(180 384 512)">${mirrored(TEE_HALF, '#246')}</g>`,
      /upright/,
    ],
    [
      'trousers declared as a top',
      mirrored('M383 100 H480 L505 260 L490 920 H420 L395 290 H383Z', '#246'),
      /Check the kind/,
    ],
    ['long sleeves declared as short', mirrored(LONG_HALF, '#246'), /sleeve/],
  ])('refuses %s, and says why', async (_, body, reason) => {
    await expect(readGarment(withoutSegmenter(), await png(body), TEE)).rejects.toMatchObject(
      refusal(reason),
    );
  });

  const SHORTS = 'M383 300 H540 L600 640 L410 660 L390 530 H383Z';
  const SKIRT = 'M383 200 H490 L660 800 H383Z';
  const CAMISOLE = 'M383 380 L480 300 V170 H488 V300 L545 400 V790 H383Z';
  const JEANS = 'M383 100 H480 L505 260 L490 920 H420 L395 290 H383Z';
  const MAXI = 'M383 100 L420 70 L470 90 L520 190 L480 210 L465 180 L540 980 H383Z';
  it.each([
    ['a tee', 'top none hip', TEE_HALF, /sleeve length/],
    ['a tee', 'top long hip', TEE_HALF, /sleeve length/],
    ['a tee', 'skirt none knee', TEE_HALF, /Check the kind/],
    ['a camisole', 'top short hip', CAMISOLE, /sleeve length/],
    ['a camisole', 'trousers none thigh', CAMISOLE, /Check the kind/],
    ['a maxi dress', 'top short hip', MAXI, /Check the kind/],
    ['shorts', 'top none hip', SHORTS, /Check the kind/],
    ['shorts', 'skirt none thigh', SHORTS, /Check the kind/],
    ['shorts', 'trousers none ankle', SHORTS, /Check the kind/],
    ['jeans', 'trousers none thigh', JEANS, /Check the kind/],
    ['a skirt', 'trousers none ankle', SKIRT, /Check the kind/],
    ['a skirt', 'dress none knee', SKIRT, /Check the kind/],
  ])('refuses %s declared as %s', async (_, declared, half, reason) => {
    const [kind, sleeve, length] = declared.split(' ');
    await expect(read(svg(mirrored(half, '#246')), { kind, sleeve, length })).rejects.toMatchObject(
      refusal(reason),
    );
  });

  const SHIFT = 'M383 140 L430 100 L470 110 Q470 220 500 240 L490 400 L640 920 H383Z';
  const SWEATER = 'M383 215 Q440 215 455 150 L560 200 Q625 240 640 860 H570 L550 790 H383Z';
  const TANK = 'M383 240 Q460 240 470 150 L540 165 L545 790 H383Z';
  it.each([
    ['a sleeveless dress', 'dress none knee', SHIFT],
    ['a camisole', 'top none hip', CAMISOLE],
    ['a top with spread sleeves', 'top long hip', LONG_HALF],
    ['a top with close sleeves', 'top long hip', SWEATER],
  ])('accepts %s upright, and refuses it upside down', async (_, declared, half) => {
    const [kind, sleeve, length] = declared.split(' ');
    const turned = (degrees) =>
      read(svg(`<g transform="rotate(${degrees} 384 512)">${mirrored(half, '#246')}</g>`), {
        kind,
        sleeve,
        length,
      });

    await expect(turned(0)).resolves.toBeDefined();
    await expect(turned(180)).rejects.toMatchObject(refusal(/upright/));
  });

  it.each([
    ['a vest', 'long', TANK],
    ['a sweater', 'none', SWEATER],
  ])('refuses %s whose sleeve is declared as %s', async (_, sleeve, half) => {
    await expect(read(svg(mirrored(half, '#246')), { ...TEE, sleeve })).rejects.toMatchObject(
      refusal(/sleeve length/),
    );
  });

  it('refuses a file that is no picture', async () => {
    await expect(readGarment(models, Buffer.from('text'), TEE)).rejects.toMatchObject(
      refusal(/JPEG or PNG/),
    );
  });

  it('refuses a garment that is being worn', async () => {
    const { image } = await drawFigure();
    await expect(readGarment(models, image, TEE)).rejects.toMatchObject(refusal(/shows a person/));
  });
});
