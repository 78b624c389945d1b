import { between, type Point } from '../../geometry/point.ts';
import { blurred, clipped, curve, darker, dashed, fill, grain, lighter, shifted } from '../svg.ts';
import { stroke, tiled, times } from '../svg.ts';
import type { Fabric, GarmentDesign } from './design.ts';
import { repeatOn } from './prints.ts';

export const SHADOW = '#14101c';
const DENIM_THREAD = '#d2a05c';

const WEAVES: Record<Fabric, (path: string) => string> = {
  jersey: (path) => grain(path, 4, 3, 0.035),
  woven: (path) => grain(path, 4, 0.6, 0.03) + grain(path, 0.6, 4, 0.03),
  denim: (path) =>
    grain(path, 4, 0.8, 0.09) + tiled(path, 0.5, 0.5, stroke('M0 .5L.5 0', '#ffffff', 0.1, 0.14)),
  knit: (path) =>
    grain(path, 3, 3, 0.04) +
    tiled(path, 1, 0.8, stroke('M0 0V.8M1 0V.8M.1 .1L.5 .7L.9 .1', SHADOW, 0.13, 0.17)),
};

/** A soft ridge in the cloth: a shadow with a light side. */
export const fold = (run: Point[], width = 1, depth = 0.16): string =>
  stroke(curve(run), SHADOW, width, depth) +
  stroke(curve(shifted(run, -width, -width / 2)), '#ffffff', width, depth * 0.6);

/** Folds that fall from a waist, `waist` and `hem` being its right-hand corners. */
export function drape(waist: Point, hem: Point): string {
  const shares = [-0.78, -0.5, -0.2, 0.12, 0.42, 0.74];
  return times(shares.length, (i) => {
    const from = { x: waist.x * shares[i], y: waist.y + 1 };
    const to = { x: hem.x * shares[i], y: hem.y + 3 };
    return (
      fold([from, to], 0.6, 0.12) + fold([between(from, to, 0.25 + (i % 3) * 0.14), to], 1.7, 0.15)
    );
  });
}

/** One cut piece of cloth: its colour, print and weave, then `marks`, all shaded by `folds`. */
export function piece(path: string, design: GarmentDesign, marks: string, folds: string): string {
  return (
    fill(path, design.colour) +
    clipped(
      path,
      repeatOn(path, design.print),
      marks,
      WEAVES[design.fabric ?? 'jersey'](path),
      blurred(0.75, stroke(path, SHADOW, 1.3, 0.2), folds),
      stroke(path, SHADOW, 0.2, 0.22),
    )
  );
}

export const seam = (path: string): string => stroke(path, SHADOW, 0.16, 0.3);

export function stitching(path: string, { fabric, colour }: GarmentDesign): string {
  return dashed(path, fabric === 'denim' ? DENIM_THREAD : darker(colour, 0.28), 0.13, [0.42, 0.2]);
}

export const ribbing = (path: string, colour: string, width: number): string =>
  stroke(path, SHADOW, width + 0.3, 0.25) +
  stroke(path, colour, width) +
  dashed(path, darker(colour, 0.16), width, [0.16, 0.3]);

export function button(x: number, y: number, colour: string, radius = 0.55): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${lighter(colour, 0.1)}" stroke="${darker(colour, 0.4)}" stroke-width=".1"/>${stroke(`M${x - 0.15} ${y}h.3`, darker(colour, 0.5), 0.14)}`;
}
