import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { drawFigure } from '../../drawn/index.ts';
import { distance, SIDES } from '../../geometry/point.ts';
import { loadModels } from '../../models/load-models.ts';
import { colourDistance, rgbToLab } from '../../raster/lab.ts';
import { indexAt } from '../../raster/resample.ts';
import { openPhoto } from '../open-photo.ts';
import { findPose } from '../pose/find-pose.ts';
import { readBody } from '../read-body.ts';
import { ARM_REGION, Region } from '../types.ts';

let models;
beforeAll(async () => {
  models = await loadModels();
});

const blank = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } }).png();

describe.each([
  { skin: 'light', hair: 'long', wornSleeve: 'long', wornLength: 'ankle' },
  { skin: 'dark', hair: 'tied', wornSleeve: 'short', wornLength: 'thigh' },
])('a figure with $skin skin and $wornSleeve sleeves', (options) => {
  const isCovered = options.wornSleeve === 'long';
  let body, points;
  beforeAll(async () => {
    const figure = await drawFigure(options);
    body = await readBody(models, figure.image);
    points = figure.points;
  });
  const regionAt = (at) => body.regions.data[indexAt(body.regions, at)];

  it.each(SIDES)('has its joints and regions on the %s', (side) => {
    for (const joint of ['shoulder', 'elbow', 'wrist', 'knee']) {
      expect(distance(body.pose[joint][side], points[joint][side])).toBeLessThan(0.25 * body.span);
    }
    const parts = ['cheek', 'forearm', 'hand', 'hip', 'shin', 'shoe'];
    expect(parts.map((part) => regionAt(points[part][side]))).toEqual([
      Region.Face,
      isCovered ? Region.UpperCloth : ARM_REGION[side],
      ARM_REGION[side],
      Region.LowerCloth,
      isCovered ? Region.LowerCloth : Region.LegSkin,
      Region.Shoes,
    ]);
  });

  it('has a bare neck, a top and a background', () => {
    expect([points.neck, points.chest, { x: 20, y: 500 }].map(regionAt)).toEqual([
      Region.TorsoSkin,
      Region.UpperCloth,
      Region.Background,
    ]);
  });

  it('knows where its sleeves and hems end', () => {
    for (const side of SIDES) {
      expect(Math.abs(body.wornSleeve[side] - (isCovered ? 2 : 0.6))).toBeLessThan(0.3);
      expect(Math.abs(body.wornHem[side] - (isCovered ? 2 : 0.6))).toBeLessThan(0.3);
    }
  });

  it('has hair on its shoulders only when that is long', () => {
    const cover = body.hair.data[indexAt(body.hair, points.lock.left)];
    expect(cover > 200).toBe(options.hair === 'long');
  });

  it('has the skin tone of its hands', () => {
    const at = 4 * indexAt(body.photo, points.hand.left);
    const hand = rgbToLab([...body.photo.data.subarray(at, at + 3)]);
    expect(colourDistance(rgbToLab(body.skinTone), hand)).toBeLessThan(10);
  });
});

it('tells the hands from sleeves of nearly their colour', async () => {
  const { image, points } = await drawFigure({ wornSleeve: 'long', topColour: '#d9ab80' });
  const { regions } = await readBody(models, image);
  const regionAt = (at) => regions.data[indexAt(regions, at)];
  for (const side of SIDES) {
    expect([points.chest, points.forearm[side], points.hand[side]].map(regionAt)).toEqual([
      Region.UpperCloth,
      Region.UpperCloth,
      ARM_REGION[side],
    ]);
  }
});

it('divides a suit of one cloth at the waist', async () => {
  const { image, points } = await drawFigure({ topColour: '#555c66', trouserColour: '#555c66' });
  const { regions } = await readBody(models, image);
  const regionAt = (at) => regions.data[indexAt(regions, at)];
  expect([points.chest, points.knee.left, points.knee.right].map(regionAt)).toEqual([
    Region.UpperCloth,
    Region.LowerCloth,
    Region.LowerCloth,
  ]);
});

it('chooses the larger of two people', async () => {
  const { image } = await drawFigure();
  const small = await sharp(image).resize(384).toBuffer();
  const two = await blank(1152, 1024, 'white')
    .composite([
      { input: small, left: 0, top: 300 },
      { input: image, left: 384, top: 0 },
    ])
    .toBuffer();
  const photo = await openPhoto(two);
  const { pose } = await findPose(models, photo);
  expect(pose.nose.x / photo.width).toBeCloseTo(2 / 3, 1);
});

it('refuses a photo of nobody', async () => {
  const wall = await blank(600, 800, 'tan').toBuffer();
  await expect(readBody(models, wall)).rejects.toMatchObject({ code: 'no_person' });
});

it('enlarges a small photo, and makes a clear one white', async () => {
  const photo = await openPhoto(await blank(30, 40, '#0000').toBuffer());
  expect(photo).toMatchObject({ width: 768, height: 1024 });
  expect([...photo.data.subarray(0, 4)]).toEqual([255, 255, 255, 255]);
});
