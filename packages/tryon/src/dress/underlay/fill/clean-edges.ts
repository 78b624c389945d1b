import { type Body, Region, isArm } from '../../../body/types.ts';
import { runsOf, runsWithin } from '../../../raster/runs.ts';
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
export function cleanEdges({ picture, gone, bared, backdrop }: Canvas, body: Body): void {
  const { width, data: regions } = body.regions;
  const [erased, open] = [gone.data, backdrop.data];
  const soften = (i: number, step: number) => {
    const region = regions[i + step];
    if (open[i] ? !HARD_EDGED.includes(region) : !isArm(region)) return;
    const inside = i + (FRINGE + 1) * step;
    if (isArm(region) && regions[inside] === region)
      for (let n = 1; n <= FRINGE; n++) blendPixel(picture, i + n * step, picture, inside, 1);
    blendPixel(picture, i + step, picture, i, 0.4);
  };
  const stays = (i: number) => open[i] === 0 && erased[i] === 0;
  for (const { y, from, to } of [...bared, ...runsWithin(runsOf(backdrop), gone, false)]) {
    const [first, last] = [y * width + from, y * width + to - 1];
    if (stays(first - 1)) soften(first, -1);
    if (stays(last + 1)) soften(last, 1);
    for (let i = first; i <= last; i++) {
      if (stays(i - width)) soften(i, -width);
      if (stays(i + width)) soften(i, width);
    }
  }
}
