import { expect, it } from 'vitest';
import { matteHair } from '../hair-matte.ts';
import { Region } from '../types.ts';
import { at, NAVY, sceneOf } from './blocks.ts';

const [FAIR, BLACK] = [
  [200, 160, 100],
  [18, 16, 16],
];
const SPAN = 200;

/** A lock that hangs on a top, and ends square at row 150. */
function matteOf(hair, top, ...blocks) {
  const { scene, labels } = sceneOf([
    [0, 60, 200, 180, top, Region.UpperCloth],
    [20, 0, 60, 150, hair, Region.Hair],
    ...blocks,
  ]);
  return matteHair(scene.picture, labels, scene.pose, SPAN);
}

/** How far apart the shortest and the longest strand end. */
function raggedness(matte) {
  const ends = Array.from({ length: 50 }, (_, k) => {
    let y = 100;
    while (at(matte, 25 + k, y) > 127) y++;
    return y;
  });
  return Math.max(...ends) - Math.min(...ends);
}

it('finds a loose strand of fair hair on a dark top', () => {
  const matte = matteOf(
    FAIR,
    NAVY,
    [87, 60, 1, 80, FAIR, Region.UpperCloth],
    [80, 60, 8, 1, FAIR, Region.UpperCloth],
  );
  expect(Math.min(at(matte, 40, 100), at(matte, 87, 100))).toBeGreaterThan(200);
  expect(Math.max(at(matte, 84, 100), at(matte, 150, 100))).toBeLessThan(20);
});

it('frays the end of a lock only where colour cannot show its strands', () => {
  expect(raggedness(matteOf(BLACK, BLACK))).toBeGreaterThan(0.04 * SPAN);
  expect(raggedness(matteOf(FAIR, NAVY))).toBe(0);
});

it('leaves out the dark lace that was taken for the side of a lock', () => {
  const lace = Array.from({ length: 12 }, (_, k) => [
    80 + 10 * k,
    60,
    5,
    180,
    BLACK,
    Region.UpperCloth,
  ]);
  const matte = matteOf([130, 85, 50], [170, 170, 170], ...lace, [
    74,
    90,
    6,
    30,
    BLACK,
    Region.Hair,
  ]);
  expect([at(matte, 77, 105) < 40, at(matte, 68, 105) > 200]).toEqual([true, true]);
});

it('cuts hair that falls behind a shoulder in a clean line, whatever flecks the top has', () => {
  const flecks = [30, 45, 60].map((x) => [x, 40, 3, 5, BLACK, Region.UpperCloth]);
  const { scene, labels } = sceneOf([
    [0, 40, 200, 200, [150, 150, 150], Region.UpperCloth],
    [20, 0, 60, 40, BLACK, Region.Hair],
    ...flecks,
  ]);
  const matte = matteHair(scene.picture, labels, scene.pose, SPAN);
  expect([at(matte, 46, 36) > 200, at(matte, 46, 43) < 20]).toEqual([true, true]);
});
