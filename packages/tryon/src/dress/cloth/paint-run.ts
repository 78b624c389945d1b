import { Panel } from '../../garment/types.ts';
import { clamp } from '../../geometry/scalar.ts';
import type { Mask } from '../../raster/types.ts';
import type { Ply } from './draw-piece.ts';

/** Where each vertex value's plane starts in `Brush.planes`: its change in x, in y, and at the origin. */
export const Plane = {
  U: 0,
  V: 3,
  SlopeX: 6,
  SlopeY: 9,
  Opacity: 12,
  Solid: 15,
} as const;

/** How one triangle is painted. */
export interface Brush {
  /** The flat-lay, one RGBA pixel to a number, and its `Panel` labels. */
  texels: Int32Array;
  panels: Mask;
  planes: Float64Array;
  /** Each pixel averages this many samples. Their offsets, u then v, are in 256ths of a texture pixel. */
  tapCount: number;
  taps: Int32Array;
  /** How many photo pixels they are spread over. */
  softness: number;
  /** Keeps the outline crisp where the texture is enlarged. */
  edgeGain: number;
  /** A third of the overlap with neighbouring panels, in whole texture pixels. */
  overlapStep: number;
}

/** Turns the vertices' gradual `solid` into a crisp edge. */
const SOLID_EDGE = 4;
const EVEN_BYTES = 0x00ff00ff;
const ROUNDING = 0x00800080;
/** How far a fold moves the print and the outline, for each pixel of its height. The body keeps valleys from sinking in. */
const FOLD_SHIFT = { outwards: 0.9, inwards: 0.35, down: 0.4 };

/** Whether the panel lies at the end of a walk that, from another panel, stays on cloth. */
function leadsTo(panels: Uint8Array, panel: number, from: number, stride: number, count: number) {
  if (panels[from + stride * count] !== panel) return false;
  if (panels[from] === Panel.None) return true;
  for (let n = 1; n < count; n++) if (panels[from + stride * n] === Panel.None) return false;
  return true;
}

/** How near a texture pixel is to the panel, in thirds of the overlap: 0 is beyond it. */
function nearness(
  { width, height, data }: Mask,
  panel: number,
  x: number,
  y: number,
  step: number,
) {
  const i = y * width + x;
  let near = 0;
  for (let reach = 3 * step; reach > 0; reach -= step, near++) {
    const touches =
      (x >= reach && leadsTo(data, panel, i, -1, reach)) ||
      (x + reach < width && leadsTo(data, panel, i, 1, reach)) ||
      (y >= reach && leadsTo(data, panel, i, -width, reach)) ||
      (y + reach < height && leadsTo(data, panel, i, width, reach));
    if (!touches) break;
  }
  return near;
}

/** Mixes two RGBA pixels, two channels at a time. `share` is out of 256. */
function mixPixels(one: number, other: number, share: number): number {
  const even =
    (Math.imul(one & EVEN_BYTES, 256 - share) + Math.imul(other & EVEN_BYTES, share)) | 0;
  const odd =
    Math.imul((one >>> 8) & EVEN_BYTES, 256 - share) + Math.imul((other >>> 8) & EVEN_BYTES, share);
  return (((even + ROUNDING) >>> 8) & EVEN_BYTES) | ((odd + ROUNDING) & ~EVEN_BYTES);
}

const valueAt = (planes: Float64Array, plane: number, x: number, y: number) =>
  planes[plane] * x + planes[plane + 1] * y + planes[plane + 2];

/** Paints one row of a triangle. This is the engine's hottest loop, so it calls and allocates little. */
export function paintRun(ply: Ply, brush: Brush, y: number, first: number, last: number): void {
  const { colour, alpha, slope, rise } = ply;
  const { texels, panels, planes, taps, tapCount, edgeGain, overlapStep } = brush;
  const { width, height, data: labels } = panels;
  const { panel } = ply.piece;
  const rowStart = (y - ply.top) * ply.width - ply.left;
  const perTap = 1 / tapCount;
  // A sample also reads the pixels to its right and below.
  const lastU = ((width - 1) << 8) - 1;
  const lastV = ((height - 1) << 8) - 1;

  for (let x = first; x <= last; x++) {
    const at = rowStart + x;
    const slopeX = valueAt(planes, Plane.SlopeX, x, y);
    const slopeY = valueAt(planes, Plane.SlopeY, x, y);
    const fold = rise[at];
    const outwards = fold * (fold > 0 ? FOLD_SHIFT.outwards : FOLD_SHIFT.inwards);
    const flatX = x - outwards * slopeX;
    const flatY = y - outwards * slopeY - fold * FOLD_SHIFT.down;
    const u = valueAt(planes, Plane.U, flatX, flatY);
    const v = valueAt(planes, Plane.V, flatX, flatY);
    if (u < -0.5 || v < -0.5 || u >= width - 0.5 || v >= height - 0.5) continue;
    const solid = clamp(SOLID_EDGE * (valueAt(planes, Plane.Solid, x, y) - 0.5), 0, 1);
    const column = (u + 0.5) | 0;
    const row = (v + 0.5) | 0;
    const here = labels[row * width + column];
    const near = here === panel ? 3 : nearness(panels, panel, column, row, overlapStep);
    if (near === 0 && solid === 0) continue;

    // Two channels are summed in each number.
    let redBlue = 0;
    let greenCover = 0;
    const fineU = (256 * u) | 0;
    const fineV = (256 * v) | 0;
    for (let tap = 0; tap < 2 * tapCount; tap += 2) {
      const tu = Math.min(Math.max((fineU + taps[tap]) | 0, 0), lastU);
      const tv = Math.min(Math.max((fineV + taps[tap + 1]) | 0, 0), lastV);
      const corner = (Math.imul(tv >> 8, width) + (tu >> 8)) | 0;
      const above = mixPixels(texels[corner], texels[corner + 1], tu & 255);
      const below = mixPixels(texels[corner + width], texels[corner + width + 1], tu & 255);
      const texel = mixPixels(above, below, tv & 255);
      redBlue = (redBlue + (texel & EVEN_BYTES)) | 0;
      greenCover = (greenCover + ((texel >>> 8) & EVEN_BYTES)) | 0;
    }
    const share = here === Panel.None ? Math.min(near, 1) : near * (1 / 3);
    const opacity = Math.min(1, valueAt(planes, Plane.Opacity, x, y));
    const cloth = 0.5 + edgeGain * ((greenCover >> 16) * perTap * (1 / 255) - 0.5);
    const added = opacity * Math.max(solid, Math.min(1, cloth) * share);
    if (added < 1e-3) continue;

    if (added > 0.999) {
      // Most pixels are opaque, and need nothing of what was there.
      alpha[at] = 1;
      colour[3 * at] = ((redBlue & 0xffff) * perTap + 0.5) | 0;
      colour[3 * at + 1] = ((greenCover & 0xffff) * perTap + 0.5) | 0;
      colour[3 * at + 2] = ((redBlue >> 16) * perTap + 0.5) | 0;
      slope[2 * at] = slopeX;
      slope[2 * at + 1] = slopeY;
      continue;
    }
    const total = alpha[at] + added * (1 - alpha[at]);
    const fresh = added / total;
    alpha[at] = total;
    colour[3 * at] += ((redBlue & 0xffff) * perTap - colour[3 * at]) * fresh;
    colour[3 * at + 1] += ((greenCover & 0xffff) * perTap - colour[3 * at + 1]) * fresh;
    colour[3 * at + 2] += ((redBlue >> 16) * perTap - colour[3 * at + 2]) * fresh;
    slope[2 * at] += (slopeX - slope[2 * at]) * fresh;
    slope[2 * at + 1] += (slopeY - slope[2 * at + 1]) * fresh;
  }
}
