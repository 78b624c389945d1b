import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { distance, point } from '../../geometry/point.ts';
import { withNeckOpen } from '../neckline.ts';
import { Part } from '../see/head-format.ts';
import { fitLowerShape } from '../shape/lower.ts';
import { fitUpperShape } from '../shape/upper.ts';
import { Panel } from '../types.ts';
import {
  AXIS,
  layOut,
  LONG_TOP,
  mirrored,
  TEE_HALF,
  TEE_POINTS,
  valueAt,
  VEST,
} from './flat-lay.ts';

const expectNear = (found, [x, y], within) =>
  expect(distance(found, point(x, y))).toBeLessThan(within);
const sleevesOf = (half) => [
  [Part.LeftLimb, mirrored(half)],
  [Part.RightLimb, `<path d="${half}"/>`],
];

function frontOf(flat, ...places) {
  const worn = ({ x, y }) => Number(valueAt(flat.parts, x, y) !== Part.Inside);
  const { mask } = withNeckOpen(flat, worn, LONG_TOP);
  return places.map((at) => valueAt(mask, ...at));
}

describe('tops and dresses', () => {
  const SWEATER = mirrored(
    'M383 215 Q440 215 455 150 L560 190 Q620 230 625 500 V800 H555 L545 770 V790 H383Z',
  );
  const SWEATER_POINTS = { ...TEE_POINTS, cuffOuter: [625, 800], cuffInner: [555, 800] };
  const parts = sleevesOf('M545 180 H630 V800 H545Z');

  it('parts sleeves that lie against the body with no gap', async () => {
    const { panels } = fitUpperShape(await layOut(SWEATER, SWEATER_POINTS, { parts }), LONG_TOP);

    expect([173, 510, 595].map((x) => valueAt(panels, x, 600))).toEqual([
      Panel.LeftLimb,
      Panel.Body,
      Panel.RightLimb,
    ]);
  });

  it('runs the side seam between a moved armpit and hem', async () => {
    const flat = await layOut(SWEATER, SWEATER_POINTS, { parts });
    flat.points.armpitRight = { x: 500, y: 350, isMoved: true };
    flat.points.hemRight = { x: 500, y: 790, isMoved: true };

    const { panels } = fitUpperShape(flat, LONG_TOP);

    expect([490, 520].map((x) => valueAt(panels, x, 600))).toEqual([Panel.Body, Panel.RightLimb]);
  });

  it('cuts the neckline down to a moved point', async () => {
    const flat = await layOut(mirrored(TEE_HALF), TEE_POINTS);
    flat.points.neckFront = { x: AXIS, y: 300, isMoved: true };

    expect(frontOf(flat, [AXIS, 290], [AXIS, 310])).toEqual([0, 255]);
  });

  it('turns a hood into a low roll round the neck', async () => {
    const hood = '<ellipse cx="384" cy="110" rx="110" ry="100"/>';
    const flat = await layOut(SWEATER + hood, SWEATER_POINTS, {
      parts: [...parts, [Part.Hood, hood]],
    });

    expect(frontOf(flat, [AXIS, 60], [AXIS, 170], [452, 150])).toEqual([0, 0, 255]);
  });

  it.each([
    ['a deep neck', 330, 255],
    ['an open front', 780, 0],
  ])('leaves out the inside of %s', async (_, y, atHem) => {
    const inside = `<rect x="355" y="200" width="58" height="${y - 200}"/>`;
    const points = { ...SWEATER_POINTS, neckFront: [AXIS, 330] };
    const flat = await layOut(SWEATER, points, { parts: [...parts, [Part.Inside, inside]] });

    expect(frontOf(flat, [AXIS, 300], [AXIS, 786], [440, 500])).toEqual([0, atHem, 255]);
  });

  it('hangs a strapless dress below shoulders that it does not have', async () => {
    const points = {
      neckFront: [384, 170],
      neck: [450, 152],
      shoulder: [520, 160],
      armpit: [518, 180],
      hem: [600, 880],
    };
    const flat = await layOut(
      mirrored('M383 170 Q450 140 520 160 L495 380 L600 880 L383 900Z'),
      points,
    );

    const { torso } = fitUpperShape(flat, { ...VEST, kind: 'dress', length: 'knee' }).shape;

    expect(torso.neck.left.y).toBeLessThan(torso.neckFront.y - 100);
  });

  it('finds the corners from rough points, whatever the width and wherever the sleeves point', async () => {
    const chests = fc.integer({ min: 80, max: 105 });
    const angles = fc.integer({ min: 15, max: 80 });
    const errors = fc.tuple(fc.integer({ min: -10, max: 10 }), fc.integer({ min: -10, max: 10 }));
    const property = fc.asyncProperty(chests, angles, errors, async (chest, degrees, [dx, dy]) => {
      const [sin, cos] = [Math.sin, Math.cos].map((of) => of((degrees * Math.PI) / 180));
      const at = (x, y) => [AXIS + x * chest, 200 + y * chest];
      const sleeve = {
        shoulder: at(1, 0.25),
        head: at(1.3, 0.45),
        cuffOuter: at(1 + 2 * sin + 0.55 * cos, 1.25 + 2 * cos - 0.55 * sin),
        cuffInner: at(1 + 2 * sin, 1.25 + 2 * cos),
        armpit: at(1, 1.25),
      };
      const corners = {
        neckFront: at(-0.01, 0.45),
        neck: at(0.4, 0),
        ...sleeve,
        hem: at(1, 3.6),
        end: at(-0.01, 3.6),
      };
      const path = (named) => `M${Object.values(named).join('L')}Z`;
      const rough = Object.fromEntries(
        Object.entries(corners).map(([name, [x, y]]) => [name, [x + dx, y + dy]]),
      );
      const flat = await layOut(mirrored(path(corners)), rough, { parts: sleevesOf(path(sleeve)) });

      const { torso, sleeves } = fitUpperShape(flat, LONG_TOP).shape;

      expectNear(torso.seam.right[0], corners.armpit, 0.25 * chest);
      expectNear(torso.seam.right.at(-1), corners.hem, 0.12 * chest);
      expectNear(sleeves.right.outer.at(-1), corners.cuffOuter, 0.12 * chest);
      expectNear(sleeves.right.inner.at(-1), corners.cuffInner, 0.12 * chest);
    });
    await fc.assert(property, { seed: 1, numRuns: 8 });
  });
});

describe('trousers and skirts', () => {
  const tube = () =>
    layOut(mirrored('M383 100 H490 L520 300 L490 920 H383Z'), {
      waist: [490, 100],
      crotch: [384, 330],
      hem: [490, 920],
      cuffInner: [388, 920],
    });

  it('parts legs that touch all the way down', async () => {
    const { panels } = fitLowerShape(await tube(), { kind: 'trousers' });

    expect(
      [
        [340, 200],
        [340, 600],
        [430, 600],
      ].map((at) => valueAt(panels, ...at)),
    ).toEqual([Panel.Body, Panel.LeftLimb, Panel.RightLimb]);
  });

  it('gives a skirt one panel', async () => {
    const { panels, shape } = fitLowerShape(await tube(), { kind: 'skirt' });

    expect(shape.legs).toBeUndefined();
    expect(new Set(panels.data)).toEqual(new Set([Panel.None, Panel.Body]));
  });
});
