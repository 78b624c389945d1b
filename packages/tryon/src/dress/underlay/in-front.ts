import { type Body, Region } from '../../body/types.ts';
import { smoothstep } from '../../geometry/scalar.ts';
import { maskOfLabels } from '../../raster/create.ts';
import { dilate, erode } from '../../raster/morphology.ts';
import { runsOf, runsWithin } from '../../raster/runs.ts';
import { above, intersection, union } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';
import { oncePerBody } from '../once-per-body.ts';

/** Out of 255: a blurred edge counts from half covered on, which draws it in by a pixel. */
const EDGE = { reach: 2, from: 110, to: 230 };

/** Softens a mask's edge inwards: its outermost pixels have the colour of the old cloth behind. */
function drawnIn(mask: Mask): Mask {
  const { width, data } = mask;
  const soft = erode(mask, EDGE.reach);
  for (const { y, from, to } of runsWithin(runsOf(mask), soft, false)) {
    for (let i = y * width + from; i < y * width + to; i++) {
      let sum = 0;
      for (let row = i - EDGE.reach * width; row <= i + EDGE.reach * width; row += width)
        for (let at = row - EDGE.reach; at <= row + EDGE.reach; at++) sum += data[at] ?? 255;
      soft.data[i] = 255 * smoothstep(EDGE.from, EDGE.to, sum / (2 * EDGE.reach + 1) ** 2);
    }
  }
  return soft;
}

const alwaysInFront = oncePerBody(({ regions, hair }: Body) => {
  const things = maskOfLabels(regions, Region.Face, Region.Scarf, Region.Carried);
  const head = maskOfLabels(regions, Region.Face, Region.Hair);
  return {
    // Hair keeps its own soft edge, but must leave no seam beside the face.
    solid: union(things, intersection(head, dilate(things, 2 * EDGE.reach))),
    strands: runsOf(above(hair, 0)),
  };
});

/** Soft coverage of the face, hair, scarves and carried things, with other parts that lie before cloth. */
export function inFrontWith(body: Body, ...parts: Mask[]): Mask {
  const { solid, strands } = alwaysInFront(body);
  const front = drawnIn(union(solid, ...parts));
  const { width, data } = front;
  for (const { y, from, to } of strands) {
    for (let i = y * width + from; i < y * width + to; i++)
      data[i] = Math.min(255, data[i] + body.hair.data[i]);
  }
  return front;
}
