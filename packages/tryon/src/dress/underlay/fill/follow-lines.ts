import type { Body } from '../../../body/types.ts';
import { smoothstep } from '../../../geometry/scalar.ts';
import { boxBlur } from '../../../raster/blur.ts';
import { asCoarse, type Coarse, coarseAt } from '../../../raster/coarse.ts';
import { newField } from '../../../raster/create.ts';
import { lumaAt, type Rgb } from '../../../raster/lab.ts';
import type { Mask } from '../../../raster/types.ts';
import { mixRgb } from '../pixels.ts';
import { isPastEdge } from './clear.ts';

/** In pixels: the backdrop's lines are read on cells of this size, over this `reach` each way. */
const CELL = { size: 5, reach: 2 };
/** In spans: how far their direction is averaged, and how far they are followed. */
const [SOFTNESS, FURTHEST] = [0.16, 0.5];
/** The colour is the mean of this many pixels where the line comes out. */
const SAMPLES = 3;
/** Edges that agree on their direction by less than this share are leaves or grass, and make no lines. */
const AGREED = { from: 0.3, to: 0.6 };

/** Which way the backdrop's lines run, as the cosine and sine of twice the angle across them, times their strength. */
type Grain = Record<'cosine' | 'sine' | 'strength', Coarse>;

export function grainOf(
  { photo: { width, height, data }, span }: Body,
  { data: clear }: Mask,
): Grain {
  const { size, reach } = CELL;
  const cells = { width: Math.floor(width / size), height: Math.floor(height / size) };
  const [cosines, sines, strengths] = [newField(cells), newField(cells), newField(cells)];
  const down = reach * width;
  for (let row = 1; row < cells.height; row++) {
    for (let column = 1, i = size * (row * width + 1); column < cells.width; column++, i += size) {
      if (!clear[i - reach] || !clear[i + reach] || !clear[i - down] || !clear[i + down]) continue;
      const dx = lumaAt(data, i + reach) - lumaAt(data, i - reach);
      const dy = lumaAt(data, i + down) - lumaAt(data, i - down);
      cosines.data[row * cells.width + column] = dx * dx - dy * dy;
      sines.data[row * cells.width + column] = 2 * dx * dy;
      strengths.data[row * cells.width + column] = dx * dx + dy * dy;
    }
  }
  const soft = (field: typeof sines) => asCoarse(boxBlur(field, (SOFTNESS * span) / size), size);
  return { cosine: soft(cosines), sine: soft(sines), strength: soft(strengths) };
}

/** Moves a hidden pixel's colour by up to a share towards the backdrop that its line runs into. */
export function alongGrain(
  body: Body,
  grain: Grain,
  x: number,
  y: number,
  colour: Rgb,
  share: number,
): Rgb {
  const { width, height, data } = body.photo;
  const cosine = coarseAt(grain.cosine, x, y);
  const sine = coarseAt(grain.sine, x, y);
  const agreed = Math.sqrt(cosine * cosine + sine * sine) / (coarseAt(grain.strength, x, y) + 1);
  if (agreed < AGREED.from) return colour;
  const across = Math.atan2(sine, cosine) / 2;
  const alongX = -Math.sin(across);
  const alongY = Math.cos(across);
  const sum: Rgb = [0, 0, 0];
  let total = 0;
  for (let way = -1; way <= 1; way += 2) {
    for (let gap = 1, found = 0; gap < FURTHEST * body.span && found < SAMPLES; gap++) {
      const atX = Math.round(x + way * gap * alongX);
      const atY = Math.round(y + way * gap * alongY);
      if (atX < 0 || atY < 0 || atX >= width || atY >= height) break;
      const i = atY * width + atX;
      if (!isPastEdge(body, i)) continue;
      const weight = 1 / (gap * gap);
      for (let k = 0; k < 3; k++) sum[k] += weight * data[4 * i + k];
      total += weight;
      found++;
    }
  }
  if (total === 0) return colour;
  const followed = mixRgb([0, 0, 0], sum, 1 / total);
  return mixRgb(colour, followed, share * smoothstep(AGREED.from, AGREED.to, agreed));
}
