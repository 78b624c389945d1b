import { Region } from '../../body/types.ts';
import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { PixelSet } from '../../raster/pixel-set.ts';
import { pixelsOf } from '../figure/parts.ts';
import type { Fitting } from '../types.ts';
import { newLattice, paintOn } from './lattice.ts';
import type { Groundwork, Paint, Painter } from './painter.ts';
import { awayAt, isSamePart, matchedToSkin, measureAway, SEAM, seamOn } from './seam.ts';
import { grainAt, textureOf } from './texture.ts';

/** In pixels: skin is painted this far under the new cloth's edge. */
const UNDER_EDGE = 3;
/** In spans: skin is modelled on cells of this size. */
const CELL = 0.016;

/** Paints a part of the body where its old cloth is gone, fading into the real skin beside it. */
export function laySkin(work: Groundwork, { body, ambience }: Fitting, painter: Painter): void {
  const { picture, gone, hidden } = work;
  const { regions, span } = body;
  // Skin that lies over the new cloth is the real arm's, whichever arm it was taken for.
  const arms = pixelsOf(body, Region.LeftArm, Region.RightArm);
  const front = painter.front?.minus(arms) ?? new PixelSet(gone);
  const bared = gone.minus(hidden.minus(front)).and(painter.reach);
  const box = bared.bounds((SEAM.limb + 3 * CELL) * span);
  if (!box) return;
  const step = Math.ceil(CELL * span);
  const away = measureAway(bared.toMask(), box, step);
  const lattice = newLattice(matchedToSkin(painter.paintAt, body, gone.toMask(), away), box, step);
  const texture = textureOf(body);
  const { data } = picture;
  const lay = (i: number, x: number, y: number, { colour, depth }: Paint, share: number) => {
    const alpha = share * smoothstep(-ambience.softness, ambience.softness, depth);
    const grain = grainAt(texture, x, y);
    for (let k = 0; alpha > 0 && k < 3; k++)
      data[4 * i + k] = mix(data[4 * i + k], clamp(colour[k] + grain, 0, 255), alpha) + 0.5;
    return alpha;
  };

  const laid = new PixelSet(gone);
  bared
    .grown(UNDER_EDGE)
    .and(gone.or(work.backdrop))
    .each((i, x, y) => {
      const paint = paintOn(lattice, x, y);
      if (paint && lay(i, x, y, paint, 1) > 0.5) laid.addRun(y, x, x + 1);
    });
  work.backdrop = work.backdrop.minus(laid);
  work.painted = work.painted.or(laid.and(front));

  const skin = arms.or(pixelsOf(body, Region.TorsoSkin, Region.LegSkin));
  bared
    .grown(SEAM.limb * span)
    .and(skin)
    .minus(gone)
    .each((i, x, y) => {
      const seam = seamOn(body, regions.data[i]);
      const share = smoothstep(seam, SEAM.whole * seam, awayAt(away, x, y));
      const paint = share > 0 && paintOn(lattice, x, y);
      // Real skin is never covered by the lining.
      if (paint && isSamePart(paint, regions.data[i]))
        lay(i, x, y, paint, share * (1 - paint.clothed));
    });
}
