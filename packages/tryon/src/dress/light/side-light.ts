import { Region, type Body } from '../../body/types.ts';
import { clamp } from '../../geometry/scalar.ts';
import { median, steps } from '../../geometry/series.ts';
import { lightnessAt } from './lightness.ts';

/** Each of these is of one colour, or at least of the same colours on its left and its right. */
const SURFACES = [
  [Region.Face],
  [Region.TorsoSkin, Region.LeftArm, Region.RightArm, Region.LegSkin],
  [Region.UpperCloth],
  [Region.LowerCloth],
];
/** In spans: the narrowest stretch of a surface that shows which side is lit, and the gap between rows. */
const NARROWEST = 0.14;
const ROW_GAP = 0.03;
/** Where across a stretch its left is sampled; its right mirrors this. */
const SAMPLES = steps(0.08, 0.35, 5);
/** The log of the right's lightness over the left's under full side light, and the most that one surface counts for. */
const FULL = 0.24;
const MOST = 0.4;
/** Added to each sample, so that noise in black cloth is not read as light. */
const BLACK_LEVEL = 20;

/** From -1 (lit from the picture's left) to 1: compares the two sides of face, skin and clothes. */
export function sideLightOf({ photo, regions: { width, height, data }, span }: Body): number {
  const ratios: number[][] = Object.values(Region).map(() => []);
  const sideAt = (edge: number, length: number) =>
    SAMPLES.reduce(
      (sum, t) => sum + BLACK_LEVEL + lightnessAt(photo.data, Math.floor(edge + t * length)),
      0,
    );
  for (let y = 0; y < height; y += Math.ceil(ROW_GAP * span)) {
    for (let start = y * width, end = start; start < (y + 1) * width; start = end) {
      while (end < (y + 1) * width && data[end] === data[start]) end++;
      if (end - start < NARROWEST * span) continue;
      ratios[data[start]].push(Math.log(sideAt(end, start - end) / sideAt(start, end - start)));
    }
  }
  const votes = SURFACES.map((regions) => median(regions.flatMap((region) => ratios[region])))
    .filter(Number.isFinite)
    .map((ratio) => clamp(ratio, -MOST, MOST));
  return clamp(votes.reduce((sum, vote) => sum + vote / votes.length, 0) / FULL, -1, 1);
}
