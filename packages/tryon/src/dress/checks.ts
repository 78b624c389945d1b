import { hangsFromShoulders, type GarmentCut } from '@ar-clothing/contract';
import type { Body } from '../body/types.ts';
import { TryOnFailure } from '../failure.ts';
import { between } from '../geometry/point.ts';
import { steps } from '../geometry/series.ts';
import { indexAt, inFrame } from '../raster/resample.ts';
import type { Mask } from '../raster/types.ts';
import { areaOf, trianglesOf } from './cloth/mesh.ts';
import { depthOfLevel, onTrunk, sliceAt } from './figure/trunk.ts';
import type { Figure } from './figure/types.ts';
import type { Fit } from './types.ts';

/** In spans: this much of the body must show below the joints that a garment hangs from. */
const LEAST_SHOWN = 0.08;
/** The levels that each kind must cover, and how much of them. A deep neckline leaves some bare. */
const CHEST = { from: -0.66, to: -0.48, share: 0.8 };
const HIPS = { from: -0.06, to: 0.06, share: 0.8 };
/** A fit in which more of the cloth than this is folded over is broken. */
const MOST_FOLDED = 0.25;

export function checkVisible({ pose, photo, span }: Body, { kind }: GarmentCut): void {
  const [joints, name] = hangsFromShoulders(kind)
    ? [pose.shoulder, 'shoulders']
    : [pose.hip, 'hips'];
  const middle = between(joints.left, joints.right);
  if (inFrame(photo, middle) && middle.y + LEAST_SHOWN * span < photo.height) return;
  throw new TryOnFailure('body_not_visible', `Use a photo that shows your ${name}.`);
}

function covers(cover: Mask, { trunk }: Figure, band: typeof CHEST): boolean {
  const points = steps(band.from, band.to, 8).flatMap((level) => {
    const depth = depthOfLevel(trunk, level);
    const { reach } = sliceAt(trunk, depth);
    return steps(-0.75 * reach.left, 0.75 * reach.right, 16).map((x) => onTrunk(trunk, x, depth));
  });
  const seen = points.filter((p) => inFrame(cover, p));
  return seen.filter((p) => cover.data[indexAt(cover, p)] > 127).length >= band.share * seen.length;
}

/** Runs before any worn cloth is erased, so that a misread garment cannot undress anyone. */
export function guardCoverage(cover: Mask, figure: Figure, { kind }: GarmentCut): void {
  const bands = { top: [CHEST], dress: [CHEST, HIPS], trousers: [HIPS], skirt: [HIPS] }[kind];
  if (bands.every((band) => covers(cover, figure, band))) return;
  throw new TryOnFailure('garment_unusable', 'This garment could not be fitted to your photo.');
}

/** Refuses a fit that would draw as a spike or a smear. */
export function checkFit({ pieces }: Fit): void {
  const triangles = pieces.flatMap(({ mesh }) => trianglesOf(mesh));
  let [total, folded] = [0, 0];
  for (const triangle of triangles) {
    const area = areaOf(triangle, 'to');
    total += Math.abs(area);
    if (area * areaOf(triangle, 'from') < 0) folded += Math.abs(area);
  }
  if (folded < MOST_FOLDED * total) return;
  throw new TryOnFailure('body_not_visible', 'Face the camera, with your arms by your sides.');
}
