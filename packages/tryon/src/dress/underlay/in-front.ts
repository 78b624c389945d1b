import { type Body, Region } from '../../body/types.ts';
import { smoothstep } from '../../geometry/scalar.ts';
import { PixelSet } from '../../raster/pixel-set.ts';
import { runsOf } from '../../raster/runs.ts';
import { above } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';
import { pixelsOf } from '../figure/parts.ts';
import { oncePerBody } from '../once-per-body.ts';

/** Out of 255: a blurred edge counts from half covered on, which draws it in by a pixel. */
const EDGE = { reach: 2, from: 110, to: 230 };

/** Softens an edge inwards: its outermost pixels have the colour of the old cloth behind. */
function drawnIn(part: PixelSet): Mask {
  const mask = part.toMask();
  const { width, data } = mask;
  const rim: number[] = [];
  part.minus(part.shrunk(EDGE.reach)).each((i) => {
    let sum = 0;
    for (let row = i - EDGE.reach * width; row <= i + EDGE.reach * width; row += width)
      for (let at = row - EDGE.reach; at <= row + EDGE.reach; at++)
        sum += at >= 0 && at < data.length ? data[at] : 255;
    rim.push(i, (255 * smoothstep(EDGE.from, EDGE.to, sum / (2 * EDGE.reach + 1) ** 2)) | 0);
  });
  for (let n = 0; n < rim.length; n += 2) data[rim[n]] = rim[n + 1];
  return mask;
}

const alwaysInFront = oncePerBody((body: Body) => {
  const things = pixelsOf(body, Region.Face, Region.Scarf, Region.Carried);
  return {
    // Hair keeps its own soft edge, but must leave no seam beside the face.
    solid: things.or(things.grown(2 * EDGE.reach).and(pixelsOf(body, Region.Hair))),
    strands: runsOf(above(body.hair, 0)),
  };
});

/** Soft coverage of the face, hair, scarves and carried things, with more that lies before the cloth. */
export function inFrontWith(body: Body, more: PixelSet): Mask {
  const { solid, strands } = alwaysInFront(body);
  const front = drawnIn(solid.or(more));
  const [{ width, data }, hair] = [front, body.hair.data];
  for (const { y, from, to } of strands)
    for (let i = y * width + from; i < y * width + to; i++)
      data[i] = Math.min(255, data[i] + hair[i]);
  return front;
}
