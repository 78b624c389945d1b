import { describe, expect, it } from 'vitest';
import { Panel } from '../../garment/types.ts';
import { distance, point, SIDES } from '../../geometry/point.ts';
import { atIndex, nearestOn } from '../../geometry/polyline.ts';
import { indexAt } from '../../raster/resample.ts';
import { coverOf } from '../cloth/cover.ts';
import { drawPiece } from '../cloth/draw-piece.ts';
import { areaOf, trianglesOf } from '../cloth/mesh.ts';
import { radiusAt } from '../figure/limb.ts';
import { measureFigure } from '../figure/measure-figure.ts';
import { sliceAt } from '../figure/trunk.ts';
import { fitUpper } from '../fit/upper/fit-upper.ts';
import { dummyBody, dummyGarment, SPAN } from './dummy.ts';
import fc from 'fast-check';

const range = (min, max) => fc.integer({ min: 100 * min, max: 100 * max }).map((n) => n / 100);
const bodies = fc.record({
  raise: range(0, 2.5),
  bend: range(-2.5, 2.5),
  halfWidth: range(38, 66),
});
const garments = fc.record({
  halfWidth: fc.integer({ min: 45, max: 90 }),
  hemY: fc.integer({ min: 160, max: 320 }),
});

function forAnyFit(check) {
  const property = fc.property(bodies, garments, (build, cut) => {
    const [body, garment] = [dummyBody(build), dummyGarment(cut)];
    const figure = measureFigure(body);
    check({ body, garment, figure, fit: fitUpper(body, figure, garment, garment.shape) });
  });
  fc.assert(property, { seed: 7, numRuns: 12, endOnFailure: true });
}

describe('the figure', () => {
  it('measures the trunk and the arms', () => {
    const { trunk, arms } = measureFigure(dummyBody({ raise: 0.8, halfWidth: 55 }));
    expect(Math.abs(sliceAt(trunk, SPAN).reach.left - 55)).toBeLessThan(2);
    expect(Math.abs(radiusAt(arms.right, 1.3) - 12)).toBeLessThan(2);
  });

  it('does not take a sleeve that touches the trunk for the trunk', () => {
    const { trunk } = measureFigure(dummyBody({ raise: 0.1, wornSleeve: 2 }));
    expect(sliceAt(trunk, 0.7 * SPAN).reach.left).toBeLessThan(52);
  });
});

describe('the warp, for any pose, build and cut', () => {
  it('never folds the body panel over', () =>
    forAnyFit(({ garment: { panels }, fit }) => {
      const onCloth = trianglesOf(fit.pieces[0].mesh).filter((corners) =>
        corners.every(({ from }) => panels.data[indexAt(panels, from)] === Panel.Body),
      );
      expect(Math.min(...onCloth.map((triangle) => areaOf(triangle, 'to')))).toBeGreaterThan(0);
    }));

  it('covers both arms, and draws no sleeve far from its arm', () =>
    forAnyFit(({ body, garment, figure, fit }) => {
      const sleeves = fit.pieces.slice(1).map((piece) => drawPiece(garment, piece, body));
      const cover = coverOf(sleeves, body.photo);
      const bones = SIDES.map((side) => figure.arms[side].joints);
      for (const position of [0.6, 0.8, 1, 1.2, 1.5, 1.8]) {
        for (const joints of bones) {
          expect(cover.data[indexAt(cover, atIndex(joints, position))]).toBeGreaterThan(240);
        }
      }
      const furthest = cover.data.reduce((most, alpha, i) => {
        if (!alpha) return most;
        const p = point(i % cover.width, Math.floor(i / cover.width));
        return Math.max(most, Math.min(...bones.map((joints) => nearestOn(joints, p).distance)));
      }, 0);
      expect(furthest).toBeLessThan(0.6 * SPAN);
    }));

  it('hangs the garment from the neck', () =>
    forAnyFit(({ body, garment, fit }) => {
      const { neckFront } = garment.shape.torso;
      const [nearest] = fit.pieces[0].mesh
        .flat()
        .sort((a, b) => distance(a.from, neckFront) - distance(b.from, neckFront));
      expect(distance(nearest.to, point(body.pose.nose.x, 130))).toBeLessThan(0.2 * SPAN);
    }));
});

describe('the garment keeps its own shape', () => {
  function fitOn(build, garment) {
    const body = dummyBody(build);
    return fitUpper(body, measureFigure(body), garment, garment.shape);
  }

  it('lengthens a short sleeve a little to hide the worn one, and no further', () => {
    const cuffOver = (wornSleeve) =>
      fitOn({ wornSleeve }, dummyGarment({ sleeve: 'short' })).sleeveEnd.left;
    expect(cuffOver(0.5)).toBeGreaterThan(0.5);
    expect(cuffOver(0.84)).toBe(cuffOver(0.2));
  });

  it('ends a very long flat-lay at its declared length, even on a wide body', () => {
    const dress = dummyGarment({ kind: 'dress', length: 'thigh', halfWidth: 45, hemY: 600 });
    expect(fitOn({ halfWidth: 66, raise: 1 }, dress).hem).toBeCloseTo(0.65, 1);
  });

  it('keeps a bell sleeve wide at the wrist', () => {
    const cuffWidth = (flare) => {
      const garment = dummyGarment();
      for (const side of SIDES) garment.shape.sleeves[side].inner[2].y += flare;
      const cuff = fitOn({}, garment).pieces[1].mesh.at(-2);
      return distance(cuff[1].to, cuff.at(-2).to);
    };
    expect(cuffWidth(60)).toBeGreaterThan(1.6 * cuffWidth(-25));
  });
});
