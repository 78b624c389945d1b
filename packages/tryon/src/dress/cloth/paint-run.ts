import { Panel, type Garment } from '../../garment/types.ts';
import type { Mask } from '../../raster/types.ts';
import type { Layer } from './draw-piece.ts';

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
  planes: Float64Array;
  /** Each pixel averages this many samples across and down, spread over `softness` pixels. */
  tapsX: number;
  tapsY: number;
  softness: number;
  /** Keeps the outline crisp where the texture is enlarged. */
  edgeGain: number;
  /** A third of the overlap with neighbouring panels, in whole texture pixels. */
  overlapStep: number;
}

/** Turns the vertices' gradual `solid` into a crisp edge. */
const SOLID_EDGE = 4;
/** How far a ridge moves the print and the outline, for each pixel of its height. */
const FOLD_SHIFT = { outwards: 0.9, down: 0.4 };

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

/** Paints one row of a triangle. This is the engine's hottest loop, so it calls and allocates little. */
export function paintRun(
  layer: Layer,
  garment: Garment,
  brush: Brush,
  y: number,
  first: number,
  last: number,
): void {
  const { colour, alpha, slope, rise } = layer;
  const { planes, tapsX, tapsY, softness, edgeGain, overlapStep } = brush;
  const { width, height, data } = garment.texture;
  const panels = garment.panels.data;
  const { panel } = layer.piece;
  const rowStart = (y - layer.top) * layer.width - layer.left;
  const perTap = 1 / (tapsX * tapsY);
  const valueAt = (plane: number, x: number) =>
    planes[plane] * x + planes[plane + 1] * y + planes[plane + 2];

  for (let x = first; x <= last; x++) {
    const at = rowStart + x;
    const slopeX = valueAt(Plane.SlopeX, x);
    const slopeY = valueAt(Plane.SlopeY, x);
    const shiftX = rise[at] * FOLD_SHIFT.outwards * slopeX;
    const shiftY = rise[at] * (FOLD_SHIFT.outwards * slopeY + FOLD_SHIFT.down);
    const u = valueAt(Plane.U, x) - shiftX * planes[Plane.U] - shiftY * planes[Plane.U + 1];
    const v = valueAt(Plane.V, x) - shiftX * planes[Plane.V] - shiftY * planes[Plane.V + 1];
    if (u < -0.5 || v < -0.5 || u >= width - 0.5 || v >= height - 0.5) continue;
    const solid = Math.min(1, Math.max(0, SOLID_EDGE * (valueAt(Plane.Solid, x) - 0.5)));
    const column = (u + 0.5) | 0;
    const row = (v + 0.5) | 0;
    const here = panels[row * width + column];
    const near = here === panel ? 3 : nearness(garment.panels, panel, column, row, overlapStep);
    if (near === 0 && solid === 0) continue;

    let red = 0;
    let green = 0;
    let blue = 0;
    let cover = 0;
    for (let j = 0; j < tapsY; j++) {
      const dy = softness * ((j + 0.5) / tapsY - 0.5);
      for (let i = 0; i < tapsX; i++) {
        const dx = softness * ((i + 0.5) / tapsX - 0.5);
        const tu = Math.min(
          width - 1.001,
          Math.max(0, u + dx * planes[Plane.U] + dy * planes[Plane.U + 1]),
        );
        const tv = Math.min(
          height - 1.001,
          Math.max(0, v + dx * planes[Plane.V] + dy * planes[Plane.V + 1]),
        );
        // Bilinear weights for the four texture pixels round the tap.
        const d = (tu - (tu | 0)) * (tv - (tv | 0));
        const b = tu - (tu | 0) - d;
        const c = tv - (tv | 0) - d;
        const a = 1 - b - c - d;
        const up = 4 * ((tv | 0) * width + (tu | 0));
        const down = up + 4 * width;
        red += a * data[up] + b * data[up + 4] + c * data[down] + d * data[down + 4];
        green += a * data[up + 1] + b * data[up + 5] + c * data[down + 1] + d * data[down + 5];
        blue += a * data[up + 2] + b * data[up + 6] + c * data[down + 2] + d * data[down + 6];
        cover += a * data[up + 3] + b * data[up + 7] + c * data[down + 3] + d * data[down + 7];
      }
    }
    const share = here === Panel.None ? Math.min(near, 1) : near / 3;
    const opacity = Math.min(1, valueAt(Plane.Opacity, x));
    const cloth = 0.5 + edgeGain * ((cover * perTap) / 255 - 0.5);
    const added = opacity * Math.max(solid, Math.min(1, cloth) * share);
    if (added < 1e-3) continue;

    alpha[at] += added * (1 - alpha[at]);
    const fresh = added / alpha[at];
    colour[3 * at] += (red * perTap - colour[3 * at]) * fresh;
    colour[3 * at + 1] += (green * perTap - colour[3 * at + 1]) * fresh;
    colour[3 * at + 2] += (blue * perTap - colour[3 * at + 2]) * fresh;
    slope[2 * at] += (slopeX - slope[2 * at]) * fresh;
    slope[2 * at + 1] += (slopeY - slope[2 * at + 1]) * fresh;
  }
}
