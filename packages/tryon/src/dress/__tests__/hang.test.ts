import { describe, expect, it } from 'vitest';
import { Region } from '../../body/types.ts';
import { point } from '../../geometry/point.ts';
import { nearestOn } from '../../geometry/polyline.ts';
import { steps } from '../../geometry/series.ts';
import { radiusAt } from '../figure/limb.ts';
import { measureFigure } from '../figure/measure-figure.ts';
import { drapeSide } from '../fit/drape.ts';
import { fitUpper } from '../fit/upper/fit-upper.ts';
import {
  colourAt,
  COLOURS,
  dummyBody,
  dummyGarment,
  isCloth,
  repainted,
  SPAN,
  tryOn,
} from './dummy.ts';

const fitOn = (body, garment) => fitUpper(body, measureFigure(body), garment, garment.shape);

describe('cloth below a bulge', () => {
  const hemOf = (widening) =>
    drapeSide(
      steps(0, 200, 41).map((depth) => ({
        depth,
        snug: depth > 40 && depth < 80 ? 80 : 50,
        flat: 50 + widening * depth,
      })),
    ).at(-1);

  it('closes in again if it is cut straight', () => expect(hemOf(0)).toBeLessThan(55));
  it('hangs on at that width if it is cut to flare', () => expect(hemOf(0.12)).toBeCloseTo(80, 0));
});

describe('a short sleeve', () => {
  it('does not shrink to a cap with a roomy cut', () => {
    const roomy = dummyGarment({ sleeve: 'short', halfWidth: 62, hemY: 170 });
    const slim = dummyBody({ halfWidth: 38, wornSleeve: 0 });
    expect(fitOn(slim, roomy).sleeveEnd.left).toBeGreaterThanOrEqual(0.54);
  });

  it('hangs as a web from a low armhole to a raised arm', () => {
    const garment = dummyGarment({ sleeve: 'short', halfWidth: 45 });
    const body = dummyBody({ raise: 1.7 });
    const inner = fitOn(body, garment)
      .pieces[1].mesh.slice(0, -1)
      .map((row) => row.at(-2).to);
    const chord = [inner[0], inner.at(-1)];
    expect(Math.max(...inner.map((p) => nearestOn(chord, p).distance))).toBeLessThan(7);
  });
});

it('brings a cropped top down to the waistband that an open jacket shows', () => {
  const body = repainted(dummyBody({ raise: 0.9 }), (region, { x, y }) => {
    if (y < 262 || y > 330 || region === Region.Background || Math.abs(x - 240) > 46) return [];
    return Math.abs(x - 240) < 16
      ? [Region.LowerCloth, COLOURS.trousers]
      : [Region.UpperCloth, COLOURS.top];
  });
  const picture = tryOn(body, dummyGarment({ length: 'waist', hemY: 170 }));
  expect(isCloth(colourAt(picture, point(240, 260)))).toBe(true);
  expect(isCloth(colourAt(picture, point(240, 280)))).toBe(false);
});

it('hides an elbow-length worn sleeve only under one that is cut as long', () => {
  const cuffOf = (length) => {
    const garment = dummyGarment({ sleeve: 'short' });
    for (const tube of Object.values(garment.shape.sleeves))
      for (const edge of [tube.outer, tube.inner]) edge[2].x += Math.sign(edge[2].x - 300) * length;
    return fitOn(dummyBody({ wornSleeve: 0.95 }), garment).sleeveEnd.left;
  };
  expect(cuffOf(70)).toBe(1);
  expect(cuffOf(0)).toBeLessThan(0.76);
});

it('does not take a baggy short sleeve for a thick arm', () => {
  const build = { raise: 1.2, wornSleeve: 0.9 };
  const plain = dummyBody(build);
  const bone = [plain.pose.shoulder.left, plain.pose.elbow.left];
  const baggy = repainted(dummyBody(build), (region, p) => {
    const { index, distance } = nearestOn(bone, p);
    const isSleeve = region === Region.Background && index > 0.2 && index < 0.9 && distance < 28;
    return isSleeve ? [Region.UpperCloth, COLOURS.top] : [];
  });
  const [usual, loose] = [plain, baggy].map((body) => radiusAt(measureFigure(body).arms.left, 0.5));
  expect(loose / usual).toBeLessThan(1.2);
});

it('draws an armhole in to the crease of an arm that hangs over the trunk, and no lower row', () => {
  const garment = dummyGarment({ sleeve: 'none' });
  const sideAt = (raise, y) => {
    const rows = fitOn(dummyBody({ raise, halfWidth: 54, wornSleeve: 0 }), garment).pieces[0].mesh;
    return 240 - rows.find(([{ from }]) => from.y >= y)[1].to.x;
  };
  expect(sideAt(0, 84)).toBeLessThan(sideAt(1.2, 84) - 6);
  expect(sideAt(0, 215)).toBeGreaterThan(sideAt(0, 84) + 6);
});

it('raises a deep armhole to the armpit, and leaves the print and the hem where they were', () => {
  const fitWith = (armholeY) => {
    const garment = dummyGarment({ sleeve: 'none' });
    for (const seam of Object.values(garment.shape.torso.seam)) seam[0].y = armholeY;
    return fitOn(dummyBody({ raise: 1.2 }), garment).pieces[0].mesh;
  };
  const [usual, deep] = [fitWith(60), fitWith(100)];
  const rowOf = (mesh, y) => mesh.find(([{ from }]) => from.y >= y);
  expect(rowOf(deep, 100)[1].to.y).toBeLessThan(140 + 0.42 * SPAN);
  expect(rowOf(deep, 100)[20].to.y).toBeCloseTo(rowOf(usual, 100)[20].to.y, -0.7);
  expect(deep.at(-1)[1].to.y).toBeCloseTo(usual.at(-1)[1].to.y, 0);
});
