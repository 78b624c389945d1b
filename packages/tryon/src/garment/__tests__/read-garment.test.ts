import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { drawFigure, drawGarment } from '../../drawn/index.ts';
import { distance, point, SIDES } from '../../geometry/point.ts';
import { toPicture } from '../../picture/open.ts';
import { planeOf } from '../../raster/create.ts';
import { readGarment } from '../read-garment.ts';
import { cutoutOf, restoreGarment, storeGarment } from '../stored.ts';
import { LONG_TOP, mirrored, read, study, svg, TEE, TEE_HALF, valueAt } from './flat-lay.ts';

const ON_GROUND = { ground: '#f4f1ea', shadow: true };
const JEANS = { kind: 'trousers', sleeve: 'none', length: 'ankle' };
const draw = (design, staging = ON_GROUND) =>
  drawGarment({ colour: '#23406e', ...design }, staging);
const spot = ({ x, y }) => point(x / 768, y / 1024);

/** Leaves out the pixels, which would take minutes to print in a failure. */
const refusalOf = (reading) =>
  reading.then(
    ({ doubt }) => ({ doubt }),
    ({ code, message, concern, tracing }) => ({
      code,
      message,
      concern,
      tracing: { ...tracing, mask: null },
    }),
  );

async function keptIn({ mask }, ...places) {
  const alpha = planeOf(await toPicture(sharp(mask)), 3);
  return places.map(({ x, y }) => valueAt(alpha, x, y) > 0);
}

function expectPoints({ points }, drawn, within) {
  for (const [name, most] of Object.entries(within)) {
    for (const side of SIDES) {
      const { x, y } = points[name + (side === 'left' ? 'Left' : 'Right')];
      expect(distance(point(768 * x, 1024 * y), drawn[name][side]), name).toBeLessThan(most);
    }
  }
}

describe('an unaided reading', () => {
  it.each([
    [
      { ...TEE, neckline: 'crew' },
      { ...ON_GROUND, hanger: true },
    ],
    [{ ...LONG_TOP, neckline: 'v', print: { kind: 'stripes', ink: '#f4efe4' } }, {}],
    [{ kind: 'dress', sleeve: 'three_quarter', length: 'knee', neckline: 'scoop' }, ON_GROUND],
    [{ ...LONG_TOP, length: 'knee', neckline: 'band' }, ON_GROUND],
  ])('is sure of the front and the points of %o', async (design, staging) => {
    const { image, cut, points } = await draw(design, staging);

    const { tracing, doubt } = await read(image, cut);

    expect(doubt).toBeNull();
    expectPoints(tracing, points, { armpit: 45, hem: 25, cuffOuter: 15, cuffInner: 15 });
    expect(
      await keptIn(tracing, points.centre, points.insideBack, points.hanger ?? point(0, 0)),
    ).toEqual([true, false, false]);
  });

  it.each(['ankle', 'thigh'])('finds and names %s-length trousers', async (length) => {
    const { image, cut, points } = await draw({ ...JEANS, length });

    const { tracing, doubt } = await read(image);

    expect([tracing.cut, doubt]).toEqual([cut, null]);
    expectPoints(
      tracing,
      { ...points, hem: points.cuffOuter },
      { waist: 15, hem: 15, cuffInner: 15 },
    );
    expect(distance(tracing.points.crotch, spot(points.crotch))).toBeLessThan(0.025);
  });

  it("leaves a jacket's lining clear", async () => {
    const { image, cut, points } = await draw({ ...LONG_TOP, neckline: 'open', colour: '#a9713c' });

    const { tracing, doubt } = await read(image, cut);

    expect(doubt).toBeNull();
    expect(await keptIn(tracing, points.centre)).toEqual([false]);
  });

  it.each([20, 90])('stands up a garment that is turned by %i degrees', async (degrees) => {
    const { image } = await draw(TEE);
    const turned = await sharp(image).rotate(degrees, { background: ON_GROUND.ground }).toBuffer();

    const { garment, tracing } = await read(turned);

    const { left, right } = garment.shape.torso.shoulder;
    expect(tracing.cut).toEqual(TEE);
    expect(Math.abs(left.y - right.y)).toBeLessThan(0.06 * (right.x - left.x));
  });
});

describe('a long-sleeved top', () => {
  let drawn, studied;
  beforeAll(async () => {
    drawn = await draw(LONG_TOP);
    studied = await study(drawn.image);
  });

  it('has no ground colour in its texture, and comes back as it was stored', async () => {
    const { garment } = await readGarment(studied, {});
    const { data, width, height } = garment.texture;
    const restored = restoreGarment(storeGarment(garment));
    const { cutout, collar } = await cutoutOf(garment);

    const reds = data.filter((_, at) => at % 4 === 0 && data[at + 3] > 0);
    expect(reds.length).toBeGreaterThan(150_000);
    expect(reds.filter((red) => red > 150)).toHaveLength(0);
    expect([restored.cut, restored.shape]).toEqual([LONG_TOP, garment.shape]);
    expect(Buffer.compare(restored.texture.data, data)).toBe(0);
    expect(await sharp(cutout).metadata()).toMatchObject({ width, height, hasAlpha: true });
    const xs = [collar.shoulderLeft, collar.neckLeft, collar.neckRight, collar.shoulderRight].map(
      ({ x }) => x,
    );
    expect(xs).toEqual(xs.toSorted((a, b) => a - b));
  });

  it.each([
    [{ kind: 'skirt' }, 'kind', /looks like a top, not a skirt.*Kind of garment/],
    [{ sleeve: 'none' }, 'sleeve', /long sleeves.*Sleeves/],
    [{ kind: 'dress', length: 'ankle' }, 'length', /Length/],
  ])('is refused as %o, with the choice to change and a tracing', async (cut, remedy, words) => {
    expect(await refusalOf(readGarment(studied, cut))).toMatchObject({
      code: 'garment_unusable',
      concern: { remedy, message: expect.stringMatching(words) },
      tracing: { suggested: LONG_TOP },
    });
  });

  it('is doubted as short-sleeved', async () => {
    const outcome = await readGarment(studied, TEE).then(
      ({ doubt }) => doubt,
      ({ concern }) => concern,
    );

    expect(outcome.remedy).toBe('sleeve');
  });

  it('takes strokes in order', async () => {
    const { left, right } = drawn.points.hem;
    const stroke = (keep, ...path) => ({ tool: 'brush', keep, radius: 0.03, path: path.map(spot) });
    const edits = [stroke(false, left, right), stroke(true, right)];

    const { tracing } = await readGarment(studied, { corrections: { edits } });

    expect(await keptIn(tracing, point(384, left.y - 10), point(right.x - 8, right.y - 8))).toEqual(
      [false, true],
    );
  });

  it('keeps a tapped part', async () => {
    const edits = [{ tool: 'tap', keep: true, at: spot(drawn.points.insideBack) }];

    const { tracing } = await readGarment(studied, { corrections: { edits } });

    const { x, y } = drawn.points.insideBack;
    expect(await keptIn(tracing, point(768 - x, y), point(20, 20))).toEqual([true, false]);
  });

  it('is refused when its points are crossed', async () => {
    const points = { hemLeft: spot(drawn.points.hem.right), hemRight: spot(drawn.points.hem.left) };

    expect(await refusalOf(readGarment(studied, { corrections: { points } }))).toMatchObject({
      concern: { remedy: 'cutout' },
      tracing: { points },
    });
  });
});

it('takes corrections in the coordinates of the image, through a crop and a turn', async () => {
  const { image, points } = await draw(TEE);
  const other = (await draw(JEANS)).image;
  const pair = await sharp([image, other], { join: { across: 1 } })
    .png()
    .toBuffer();
  const onItsSide = await sharp(pair).rotate(-90).toBuffer();
  const inImage = ({ x, y }) => point(y / 2048, 1 - x / 768);
  const moved = inImage(point(384, points.neckFront.y + 60));
  const corrections = {
    crop: { left: 0, top: 0, width: 0.5, height: 1 },
    turn: 90,
    points: { neckFront: moved },
  };

  const { tracing } = await read(onItsSide, { corrections });

  const inMask = (p) => point(inImage(p).x * tracing.width, inImage(p).y * tracing.height);
  expect(tracing.cut).toEqual(TEE);
  expect(distance(tracing.points.neckFront, moved)).toBeLessThan(1e-6);
  expect(distance(tracing.points.hemLeft, inImage(points.hem.left))).toBeLessThan(0.02);
  expect(
    await keptIn(
      tracing,
      ...[points.centre, point(384, points.neckFront.y + 40), point(384, 1200)].map(inMask),
    ),
  ).toEqual([true, false, false]);
});

it('does not pass an upside-down tee until it is turned', async () => {
  const image = await sharp((await draw(TEE)).image)
    .rotate(180)
    .toBuffer();

  const { concern, doubt } = await refusalOf(read(image, TEE));

  expect((concern ?? doubt).message).toMatch(/upright/);
  expect((await read(image, { ...TEE, corrections: { turn: 180 } })).doubt).toBeNull();
});

it('doubts a garment that runs out of the picture', async () => {
  const { image } = await draw(LONG_TOP);
  const part = await sharp(image).extract({ left: 0, top: 0, width: 768, height: 620 }).toBuffer();

  expect((await read(part)).doubt.message).toMatch(/outside the picture/);
});

it.each([
  ['a blank picture', () => svg('<rect width="768" height="1024" fill="#fff"/>'), /No garment/],
  ['a clear picture', () => svg(''), /No garment/],
  [
    'a distant garment',
    () => svg(`<g transform="scale(0.25)">${mirrored(TEE_HALF)}</g>`),
    /too small/,
  ],
  [
    'a 12x16 picture',
    async () =>
      sharp((await draw(TEE)).image)
        .resize(12)
        .toBuffer(),
    /too few pixels/,
  ],
  ['a file that is no picture', () => Buffer.from('text'), /JPEG or PNG/],
  ['a garment that is being worn', async () => (await drawFigure()).image, /show a person/],
])('refuses %s, and says why', async (_, make, words) => {
  expect(await refusalOf(read(await make(), TEE))).toMatchObject({
    code: 'garment_unusable',
    message: expect.stringMatching(words),
  });
});

it.each([
  ['a lopsided thing', '<path d="M100 100 H250 V700 H700 V850 H100Z"/>'],
  ['a plain sheet', '<rect x="100" y="100" width="560" height="800"/>'],
])('never passes %s as a tee', async (_, body) => {
  const outcome = await read(svg(body), TEE).then(
    ({ doubt }) => doubt,
    ({ concern }) => concern,
  );

  expect(outcome).toMatchObject({ message: expect.any(String) });
});
