import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { point } from '../../geometry/point.ts';
import { area, maskWhere } from '../../raster/create.ts';
import { close, dilate, open } from '../../raster/morphology.ts';
import { indexAt } from '../../raster/resample.ts';
import { layOnCanvas } from '../cutout/canvas.ts';
import { withBrokenStraps } from '../cutout/faint-straps.ts';
import { withoutHanger } from '../cutout/hanger.ts';
import { locateGarment } from '../cutout/locate.ts';
import { refineOnPatternedGround } from '../cutout/patterned-ground.ts';
import { refineOnPlainGround } from '../cutout/plain-ground.ts';
import { straighten } from '../cutout/straighten.ts';
import { AXIS, decode, LONG_HALF, LONG_TOP, mirrored, svg, TEE, TEE_HALF } from './flat-lay.ts';

const WHITE = '<rect width="768" height="1024" fill="#fff"/>';
const BOARDS = `<pattern id="boards" width="90" height="9" patternUnits="userSpaceOnUse">
  <rect width="90" height="9" fill="#b98a58"/><rect width="40" height="9" fill="#8a5c33"/></pattern>
  <rect width="768" height="1024" fill="url(#boards)"/>`;

/** A garment on a ground, and its true mask. */
async function photograph(garment, ground) {
  const [{ picture }, { mask }] = await Promise.all([
    decode(svg(ground + garment)),
    decode(svg(garment)),
  ]);
  return { picture, truth: mask };
}

const errorOf = (found, truth) =>
  area(maskWhere(truth, (i) => found.data[i] !== truth.data[i])) / area(truth);
const holds = (mask, x, y) => mask.data[indexAt(mask, point(x, y))] > 0;

describe('locating the garment', () => {
  const tee = mirrored(TEE_HALF, '#246');
  const locate = async (image) => locateGarment(await layOnCanvas(await image.png().toBuffer()));

  it('knows a plain ground even when the garment fills the frame', async () => {
    const { boxes, onPlainGround } = await locate(sharp(svg(WHITE + tee)).trim());

    expect(onPlainGround).toBe(true);
    expect(boxes[0].height).toBeGreaterThan(950);
  });

  it('goes by colour on a patterned ground', async () => {
    const { boxes, onPlainGround } = await locate(sharp(svg(BOARDS + tee)));

    expect(onPlainGround).toBe(false);
    expect(Math.abs(boxes[0].height - 610)).toBeLessThan(30);
  });
});

describe('refining a coarse outline', () => {
  it.each([
    ['plain', WHITE, refineOnPlainGround],
    ['patterned', BOARDS, refineOnPatternedGround],
  ])('takes %s ground off the rim and out from beside the sleeves', async (_, ground, refine) => {
    const { picture, truth } = await photograph(mirrored(LONG_HALF, '#246'), ground);
    const found = refine(picture, dilate(close(truth, 30), 2), LONG_TOP);

    expect(holds(found, 558, 650)).toBe(false);
    expect(errorOf(found, truth)).toBeLessThan(0.02);
  });

  it('keeps a print that has the colour of the ground', async () => {
    const print = '<rect x="370" y="330" width="28" height="220" fill="#fff"/>';
    const { picture, truth } = await photograph(mirrored(TEE_HALF, '#222') + print, WHITE);

    expect(holds(refineOnPlainGround(picture, truth, TEE), AXIS, 440)).toBe(true);
  });

  it('keeps white cloth on a white ground', async () => {
    const { picture, truth } = await photograph(mirrored(TEE_HALF, '#fdfdfd'), WHITE);

    expect(errorOf(refineOnPlainGround(picture, truth, TEE), truth)).toBeLessThan(0.01);
  });

  it('brings back white cuffs that only their ribs and edges give away', async () => {
    const band = 'M680 350 L697 375 L607 435 L590 410Z';
    const ribs = `<pattern id="ribs" width="9" height="9" patternUnits="userSpaceOnUse" patternTransform="rotate(-34)">
    <rect width="9" height="9" fill="#fff"/><rect width="3" height="9" fill="#f2f2f2"/></pattern>`;
    const tee = mirrored(TEE_HALF, '#246');
    const { picture, truth } = await photograph(ribs + mirrored(band, 'url(#ribs)') + tee, WHITE);
    const found = refineOnPlainGround(picture, (await decode(svg(tee))).mask, TEE);

    expect([holds(found, 644, 392), holds(found, 768 - 644, 392)]).toEqual([true, true]);
    expect(errorOf(found, truth)).toBeLessThan(0.01);
  });

  it('takes a hard shadow off a white garment on a grey ground', async () => {
    const shadow = `<g transform="translate(-14 0)">${mirrored(TEE_HALF, '#777')}</g>`;
    const tee = mirrored(TEE_HALF, '#f4f4f4');
    const { picture, truth } = await photograph(tee, WHITE.replace('#fff', '#aaa') + shadow);
    const { mask: withShadow } = await decode(svg(shadow + tee));

    expect(errorOf(refineOnPlainGround(picture, withShadow, TEE), truth)).toBeLessThan(0.01);
  });

  it('takes no shadow off a garment that is itself grey', async () => {
    const edge = mirrored('M520 380 H545 V790 H520Z', '#aaa');
    const { picture, truth } = await photograph(mirrored(TEE_HALF, '#a4a8b4') + edge, WHITE);

    expect(holds(refineOnPlainGround(picture, truth, TEE), 535, 600)).toBe(true);
  });

  it('opens a gap beside a sleeve that a soft shadow half fills', async () => {
    const half =
      'M383 215 Q440 215 455 150 L560 190 L650 760 L570 770 Q590 560 545 370 Q490 560 555 790 H383Z';
    const shadow = `<filter id="soft"><feGaussianBlur stdDeviation="8"/></filter>
    <g filter="url(#soft)" transform="translate(16 16)">${mirrored(half, '#999')}</g>`;
    const { picture, truth } = await photograph(mirrored(half, '#623'), WHITE + shadow);
    const found = refineOnPlainGround(picture, close(truth, 40), LONG_TOP);

    expect([holds(found, 535, 580), holds(found, 565, 580)]).toEqual([false, false]);
    expect(errorOf(found, truth)).toBeLessThan(0.02);
  });

  it('opens a short slit that a sleeve closes at both ends', async () => {
    const slit = '<rect x="500" y="450" width="7" height="50" fill="#fff"/>';
    const { picture, truth } = await photograph(mirrored(LONG_HALF, '#623'), WHITE);
    const withSlit = await decode(svg(WHITE + mirrored(LONG_HALF, '#623') + slit));
    expect(holds(refineOnPlainGround(picture, truth, LONG_TOP), 503, 475)).toBe(true);
    expect(holds(refineOnPlainGround(withSlit.picture, truth, LONG_TOP), 503, 475)).toBe(false);
  });

  it('follows a strap that colour alone lost, and not a joint in the floor', async () => {
    const bodice = 'M383 380 L483 300 L545 400 V790 H383Z';
    const floor = `<rect width="768" height="1024" fill="#ccb"/><rect x="283" width="4" height="1024" fill="#776"/>`;
    const strap = '<path d="M483 304 L500 150" stroke="#722" stroke-width="4"/>';
    const { picture, truth } = await photograph(mirrored(bodice, '#722'), floor + strap);
    const found = withBrokenStraps(picture, truth);

    expect([holds(found, 494, 204), holds(found, 285, 204)]).toEqual([true, false]);
  });

  it('brings back thin straps, and not the drop shadow', async () => {
    const half = 'M383 380 L480 300 V170 H486 V300 L545 400 V790 H383Z';
    const shadow = `<g transform="translate(14 14)">${mirrored(half, '#ccc')}</g>`;
    const { picture, truth } = await photograph(mirrored(half, '#722'), WHITE + shadow);
    const found = refineOnPlainGround(picture, open(truth, 8), { ...TEE, sleeve: 'none' });

    expect(holds(found, 483, 200)).toBe(true);
    expect(holds(found, 551, 600)).toBe(false);
  });
});

describe('a hanger', () => {
  const tee = mirrored(TEE_HALF.replace('M383 215 Q440 215 455 150', 'M383 165 L455 150'), '#dde');
  const wood = '<path d="M364 110 H404 L450 166 H318Z" fill="#8a4513"/>';

  it('is taken out', async () => {
    const hook = '<rect x="382" y="40" width="5" height="72" fill="#444"/>';
    const { picture, mask } = await decode(svg(wood + hook + tee));
    const found = withoutHanger(picture, mask);

    expect([60, 135, 300].map((y) => holds(found, AXIS, y))).toEqual([false, false, true]);
  });

  it('is not confused with a collar beneath a joint in the floor', async () => {
    const joint = '<rect x="382" width="5" height="260" fill="#444"/>';
    const lowered = `<g transform="translate(0 150)">${wood + tee}</g>`;
    const { picture, truth } = await photograph(lowered, WHITE + joint);

    expect(holds(withoutHanger(picture, truth), AXIS, 285)).toBe(true);
  });

  it('is not confused with a contrasting collar, which has no hook', async () => {
    const { picture, mask } = await decode(svg(wood + tee));

    expect(holds(withoutHanger(picture, mask), AXIS, 135)).toBe(true);
  });
});

it('turns a tilted garment upright', async () => {
  const property = fc.asyncProperty(fc.integer({ min: -25, max: 25 }), async (degrees) => {
    const tilted = `<g transform="rotate(${degrees} 384 470)">${mirrored(TEE_HALF, '#246')}</g>`;
    const { picture, mask } = await decode(svg(tilted));
    const flat = await straighten(picture, mask);

    expect(flat.symmetry).toBeGreaterThan(0.97);
    expect(Math.abs(flat.axis - flat.mask.width / 2)).toBeLessThan(8);
  });
  await fc.assert(property, { seed: 1, numRuns: 5 });
});
