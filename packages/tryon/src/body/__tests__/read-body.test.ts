import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { drawFigure, drawGarment } from '../../drawn/index.ts';
import { between, distance, SIDES } from '../../geometry/point.ts';
import { loadModels } from '../../models/load-models.ts';
import { area, maskWhere } from '../../raster/create.ts';
import { colourDistance, rgbToLab } from '../../raster/__tests__/colour-distance.ts';
import { indexAt } from '../../raster/resample.ts';
import { openPhoto } from '../open-photo.ts';
import { findPose } from '../pose/find-pose.ts';
import { readBody } from '../read-body.ts';
import { ARM_REGION, Layer, Region } from '../types.ts';

let models;
beforeAll(async () => {
  models = await loadModels();
});

/** A body would print as millions of lines in a failed test. */
const refusalOf = (using, photo) =>
  readBody(using, photo).then(
    () => ({}),
    (error) => error,
  );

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

  it('wears a top and no coat or dress, and the parser is sure of it', () => {
    expect(new Set(body.layers.data)).toEqual(new Set([Layer.None, Layer.Top]));
    expect(body.confidence.data[indexAt(body.confidence, points.chest)]).toBeGreaterThan(200);
  });

  it('has gaps between its arms and its waist, and between its legs', () => {
    const gaps = [
      ...SIDES.map((side) => between(points.forearm[side], points.hip[side], 0.3)),
      between(points.shin.left, points.shin.right),
    ];
    expect(gaps.map(regionAt)).toEqual(gaps.map(() => Region.Background));
  });

  it('leaves no rim of its top outside the top', () => {
    const { photo, regions } = body;
    const isGreen = (i) =>
      photo.data[4 * i + 1] - photo.data[4 * i] > 18 &&
      photo.data[4 * i + 1] > photo.data[4 * i + 2];
    const missed = maskWhere(photo, (i) => isGreen(i) && regions.data[i] !== Region.UpperCloth);
    expect(area(missed) / area(maskWhere(photo, isGreen))).toBeLessThan(0.005);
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

describe('a figure with something drawn over it', () => {
  const drawnOver = async (draw, options = {}) => {
    const { image, points, width, height } = await drawFigure(options);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${draw(points)}</svg>`;
    const photo = await sharp(image)
      .composite([{ input: Buffer.from(svg) }])
      .toBuffer();
    return { photo, points };
  };
  const labelsAt = (labels, places) => places.map((at) => labels.data[indexAt(labels, at)]);

  it('is a person with a phone over half the face, and the phone is no part of the top', async () => {
    const { photo, points } = await drawnOver(
      ({ nose }) =>
        `<rect x="${nose.x - 5}" y="${nose.y - 20}" width="75" height="150" rx="10" fill="#1c1d22"/>`,
      { framing: 'half' },
    );
    const { regions } = await readBody(models, photo);
    const phone = { x: points.nose.x + 35, y: points.nose.y + 70 };
    expect(labelsAt(regions, [phone, points.chest])).toEqual([Region.Carried, Region.UpperCloth]);
  });

  it('has no bare neck under a headscarf', async () => {
    const { photo, points } = await drawnOver(
      ({ nose: { x, y } }) =>
        `<path fill-rule="evenodd" fill="#7b2d43" d="M${x} ${y - 112}C${x + 75} ${y - 112} ${x + 55} ${y + 30} ${x + 48} ${y + 60}Q${x + 85} ${y + 110} ${x} ${y + 150}Q${x - 85} ${y + 110} ${x - 48} ${y + 60}C${x - 55} ${y + 30} ${x - 75} ${y - 112} ${x} ${y - 112}Z
          M${x - 33} ${y - 4}a33 44 0 1 0 66 0a33 44 0 1 0 -66 0Z"/>`,
    );
    const { regions } = await readBody(models, photo);
    expect(labelsAt(regions, [points.nose, points.neck, points.belly])).toEqual([
      Region.Face,
      Region.Scarf,
      Region.UpperCloth,
    ]);
  });

  it('is refused when hair fills the place of the face', async () => {
    const { photo } = await drawnOver(
      ({ nose }) => `<ellipse cx="${nose.x}" cy="${nose.y - 10}" rx="46" ry="62" fill="#2e1d16"/>`,
      { hair: 'long' },
    );
    await expect(refusalOf(models, photo)).resolves.toMatchObject({
      code: 'body_not_visible',
      reason: 'back_view',
    });
  });
});

it('refuses a top that nobody wears, even where the detector takes it for a person', async () => {
  const [figure, top] = [
    await drawFigure({ framing: 'half' }),
    await drawGarment({ kind: 'top', sleeve: 'long', length: 'hip', colour: '#35507a' }),
  ];
  let sighting;
  const poseDetector = async (input) => (sighting ??= await models.poseDetector(input));
  await findPose({ ...models, poseDetector }, await openPhoto(figure.image));
  await expect(refusalOf({ ...models, poseDetector }, top.image)).resolves.toMatchObject({
    code: 'no_person',
  });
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
