import { Region } from '../../body/types.ts';
import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { boundsOf } from '../../raster/box.ts';
import { maskOfLabels, newMask } from '../../raster/create.ts';
import { dilate } from '../../raster/morphology.ts';
import { eachCovered } from '../../raster/runs.ts';
import { above, intersection, union, without } from '../../raster/sets.ts';
import type { Fitting } from '../types.ts';
import { newLattice, paintOn } from './lattice.ts';
import type { Canvas, Paint, Painter } from './painter.ts';
import { awayAt, isSamePart, matchedToSkin, measureAway, SEAM, seamOn } from './seam.ts';
import { grainAt, textureOf } from './texture.ts';

/** In pixels: skin is painted this far under the new cloth's edge. */
const UNDER_EDGE = 3;
/** In spans: skin is modelled on cells of this size. */
const CELL = 0.016;

/** Paints a part of the body where its old cloth is gone, fading into the real skin beside it. */
export function laySkin(
  canvas: Canvas,
  { body, ambience, sleeveCover }: Fitting,
  painter: Painter,
): void {
  const { picture, gone, hidden, backdrop, painted } = canvas;
  const { regions, span } = body;
  const front = painter.front ?? newMask(gone);
  const showing = union(
    without(gone, hidden),
    without(intersection(gone, front), above(sleeveCover, 254)),
  );
  const bared = intersection(showing, painter.reach);
  const box = boundsOf(bared, (SEAM.limb + 3 * CELL) * span);
  if (!box) return;
  const step = Math.ceil(CELL * span);
  const away = measureAway(bared, box, step);
  const lattice = newLattice(matchedToSkin(painter.paintAt, body, gone, away), box, step);
  const texture = textureOf(body);
  const { data } = picture;
  const lay = (i: number, x: number, y: number, { colour, depth }: Paint, share: number) => {
    const alpha = share * smoothstep(-ambience.softness, ambience.softness, depth);
    const grain = grainAt(texture, x, y);
    for (let k = 0; alpha > 0 && k < 3; k++)
      data[4 * i + k] = mix(data[4 * i + k], clamp(colour[k] + grain, 0, 255), alpha) + 0.5;
    return alpha;
  };

  const erased = intersection(dilate(bared, UNDER_EDGE), union(gone, backdrop));
  eachCovered(erased, (i, x, y) => {
    const paint = paintOn(lattice, x, y);
    if (!paint || lay(i, x, y, paint, 1) < 0.5) return;
    backdrop.data[i] = 0;
    painted.data[i] |= front.data[i];
  });

  const skin = maskOfLabels(
    regions,
    Region.TorsoSkin,
    Region.LeftArm,
    Region.RightArm,
    Region.LegSkin,
  );
  eachCovered(without(intersection(dilate(bared, SEAM.limb * span), skin), gone), (i, x, y) => {
    const seam = seamOn(body, regions.data[i]);
    const share = smoothstep(seam, SEAM.whole * seam, awayAt(away, x, y));
    const paint = share > 0 && paintOn(lattice, x, y);
    // Real skin is never covered by the lining.
    if (paint && isSamePart(paint, regions.data[i]))
      lay(i, x, y, paint, share * (1 - paint.clothed));
  });
}
