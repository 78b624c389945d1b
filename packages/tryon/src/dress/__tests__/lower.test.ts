import { describe, expect, it } from 'vitest';
import { Region } from '../../body/types.ts';
import { between, point, SIDES } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { indexAt } from '../../raster/resample.ts';
import { coverOf } from '../cloth/cover.ts';
import { drawPiece } from '../cloth/draw-piece.ts';
import { areaOf, trianglesOf } from '../cloth/mesh.ts';
import { measureFigure } from '../figure/measure-figure.ts';
import { SIGN } from '../figure/probe.ts';
import { fitLower } from '../fit/lower/fit-lower.ts';
import { dummyBody, dummyLower, dummyShorts, dummySkirt } from './dummy.ts';
import fc from 'fast-check';

const slim = dummyLower({
  seam: [
    [97, 0],
    [122, 160],
    [97, 820],
  ],
  inseam: [
    [7, 190],
    [42, 820],
  ],
});
const flared = dummyLower({
  seam: [
    [97, 0],
    [122, 160],
    [112, 460],
    [227, 820],
  ],
  inseam: [
    [7, 190],
    [27, 820],
  ],
});
const bootCut = dummyLower({
  seam: [
    [97, 0],
    [122, 160],
    [92, 500],
    [117, 820],
  ],
  inseam: [
    [7, 190],
    [32, 500],
    [22, 820],
  ],
});
const [shorts, skirt] = [dummyShorts(), dummySkirt()];

function wear(garment, body = dummyBody()) {
  const fit = fitLower(body, measureFigure(body), garment, garment.shape);
  const cover = coverOf(
    fit.pieces.map((piece) => drawPiece(garment, piece, body)),
    body.photo,
  );
  const covers = (p) => cover.data[indexAt(cover, p)] > 127;
  const widthAt = (y) =>
    cover.data.subarray(y * cover.width, (y + 1) * cover.width).filter((alpha) => alpha > 127)
      .length;
  return { fit, covers, widthAt, pose: body.pose, body };
}

describe('trousers', () => {
  it('cover the worn pair from waist to ankle', () => {
    const { covers, body } = wear(slim);
    const { width, data } = body.regions;
    const worn = [...data.keys()].filter((i) => data[i] === Region.LowerCloth);
    const covered = worn.filter((i) => covers(point(i % width, Math.floor(i / width))));

    expect(covered.length / worn.length).toBeGreaterThan(0.9);
    expect(covers(point(240, 200))).toBe(false);
  });

  it('keep their own flare', () => {
    expect(wear(flared).widthAt(510)).toBeGreaterThan(1.3 * wear(slim).widthAt(510));
  });

  it('still flare below knees that stretch them', () => {
    const { widthAt } = wear(bootCut);
    expect(widthAt(505)).toBeGreaterThan(1.15 * widthAt(410));
  });

  it('end on the thigh when they are shorts, with a level hem', () => {
    const { covers, pose } = wear(shorts);

    for (const side of SIDES) {
      const thigh = between(pose.hip[side], pose.knee[side], 0.48);
      expect([-14, 0, 14].map((dx) => covers(point(thigh.x + dx, thigh.y)))).toEqual([
        true,
        true,
        true,
      ]);
      expect(covers(pose.knee[side])).toBe(false);
    }
  });

  it('have a hem that dips inside each leg when they are shorts, unlike a skirt', () => {
    const { covers } = wear(shorts);
    const hemAt = (x) => steps(300, 420, 121).findLast((y) => covers(point(x, y)));
    expect(hemAt(252)).toBeGreaterThan(hemAt(284));
    expect(hemAt(252)).toBeGreaterThan(hemAt(240) + 10);
  });

  it('come down as far as a worn pair that lies on the shoe', () => {
    const body = dummyBody();
    for (const side of SIDES) body.pose.ankle[side].y = 505;
    expect(wear(slim, body).covers(point(268, 522))).toBe(true);
  });

  it('follow the legs in any stance, without folding over', () => {
    const spread = fc.record({
      knee: fc.integer({ min: 18, max: 80 }),
      ankle: fc.integer({ min: -25, max: 50 }),
    });
    const property = fc.property(fc.record({ left: spread, right: spread }), (stance) => {
      const body = dummyBody();
      for (const side of SIDES) {
        body.pose.knee[side].x = 240 + SIGN[side] * stance[side].knee;
        body.pose.ankle[side].x = body.pose.knee[side].x + SIGN[side] * stance[side].ankle;
      }
      // With the painted legs out of the way, the joints alone decide.
      body.regions.data.fill(Region.Background, 320 * body.regions.width);
      const { fit, covers, pose } = wear(slim, body);

      for (const side of SIDES) {
        expect(covers(pose.knee[side])).toBe(true);
        expect(covers(between(pose.knee[side], pose.ankle[side], 0.8))).toBe(true);
      }
      const triangles = fit.pieces.flatMap(({ mesh }) => trianglesOf(mesh));
      expect(
        triangles.filter((each) => areaOf(each, 'to') * areaOf(each, 'from') < 0),
      ).toHaveLength(0);
    });
    fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

it('hangs a skirt across both legs, widening to its declared length', () => {
  const { covers, widthAt } = wear(skirt);

  expect(covers(point(240, 430))).toBe(true);
  expect(widthAt(430)).toBeGreaterThan(1.2 * widthAt(295));
  expect(widthAt(500)).toBe(0);
});

it('lets a skirt sink between the knees of someone who sits', () => {
  const body = dummyBody();
  for (const side of SIDES) {
    Object.assign(body.pose.knee[side], point(240 + SIGN[side] * 70, 335));
    Object.assign(body.pose.ankle[side], point(240 + SIGN[side] * 70, 450));
  }
  body.regions.data.fill(Region.Background, 320 * body.regions.width);
  const { covers, pose } = wear(skirt, body);
  const hemAt = (x) => steps(300, 500, 201).findLast((y) => covers(point(x, y)));

  for (const side of SIDES) expect(covers(pose.knee[side])).toBe(true);
  expect(hemAt(240)).toBeGreaterThan(hemAt(310) + 14);
});

it('hangs a skirt straight down past bent knees', () => {
  const body = dummyBody();
  for (const side of SIDES) body.pose.knee[side].x += 30;
  for (const side of SIDES) body.pose.ankle[side].x -= 30;
  body.regions.data.fill(Region.Background, 320 * body.regions.width);
  const [bent, straight] = [wear(skirt, body), wear(skirt)].map(({ covers }) =>
    steps(100, 240, 141).find((x) => covers(point(x, 400))),
  );

  expect(Math.abs(bent - straight)).toBeLessThan(8);
});
