import { type Body, Region, isArm } from '../../../body/types.ts';
import { eachCovered } from '../../../raster/runs.ts';
import { union, without } from '../../../raster/sets.ts';
import type { Canvas } from '../canvas.ts';
import { blendPixel } from '../pixels.ts';

/** In pixels: this much of an arm's edge is tinted by the cloth that lay beside it. */
const FRINGE = 2;
const HARD_EDGED: number[] = [
  Region.LeftArm,
  Region.RightArm,
  Region.UpperCloth,
  Region.LowerCloth,
  Region.Shoes,
];

/** Softens what stays where it now meets the backdrop, and takes the old cloth's tint off arms. */
export function cleanEdges({ picture, gone, hidden, backdrop }: Canvas, body: Body): void {
  const { width, data: regions } = body.regions;
  const [erased, open] = [gone.data, backdrop.data];
  const ways = [-1, 1, -width, width];
  eachCovered(without(union(gone, backdrop), hidden), (i) => {
    for (const step of ways) {
      const region = regions[i + step];
      if (open[i + step] !== 0 || erased[i + step]) continue;
      if (open[i] ? !HARD_EDGED.includes(region) : !isArm(region)) continue;
      const inside = i + (FRINGE + 1) * step;
      if (isArm(region) && regions[inside] === region)
        for (let n = 1; n <= FRINGE; n++) blendPixel(picture, i + n * step, picture, inside, 1);
      blendPixel(picture, i + step, picture, i, 0.4);
    }
  });
}
