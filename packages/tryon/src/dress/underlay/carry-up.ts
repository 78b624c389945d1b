import { noise, scatter } from '../../geometry/noise.ts';
import { point } from '../../geometry/point.ts';
import { bump, clamp } from '../../geometry/scalar.ts';
import { interpolate, steps } from '../../geometry/series.ts';
import { inpaint } from '../../raster/inpaint.ts';
import { PixelSet } from '../../raster/pixel-set.ts';
import type { Picture } from '../../raster/types.ts';
import { shade } from '../light/shadow.ts';
import type { Fitting } from '../types.ts';
import { betweenLegs, type KeptLower } from './kept-lower.ts';

/** In spans: the depth of the shadow that an old hem cast. */
const OLD_SHADOW = 0.035;
/**
 * Cloth hangs in upright folds, so a patch of it is better moved up than sideways. With less than
 * this share of the hole to copy from, patches would repeat, and plain colour is used.
 */
const PATCH = { spans: 0.04, toll: { x: 40, y: 4 }, least: 0.4 };
/** Plain cloth has folds of this size in spans, which change its light by a `share` and some `levels`. */
const FOLDS = { width: 0.08, length: 0.5, share: 0.13, levels: 4, weave: 2.5 };
/** Made-up trousers are shaded between the legs: this wide in spans, and this deep from the hips down. */
const INSEAM = { width: 0.02, depths: [0.08, 0.15, 0.45] };

/** Gives cloth of one plain colour some hanging folds and a weave, in place. */
function drapePlain({ data }: Picture, cloth: PixelSet, span: number): void {
  cloth.each((i, x, y) => {
    const fold = noise((x + 0.12 * y) / (FOLDS.width * span), y / (FOLDS.length * span));
    const light = FOLDS.levels * fold + FOLDS.weave * scatter(x, y);
    for (let at = 4 * i; at < 4 * i + 3; at++)
      data[at] = clamp(data[at] * (1 + FOLDS.share * fold) + light, 0, 255);
  });
}

/** Continues the kept garment over the erased part of its outline, in place, and gives that part. */
export function carryLowerUp(
  picture: Picture,
  { body: { span }, figure }: Fitting,
  { cloth, shape, isParted }: KeptLower,
  erased: PixelSet,
): PixelSet {
  const hidden = erased.minus(cloth).and(shape);
  const hole = hidden.or(
    hidden
      .grown(OLD_SHADOW * span)
      .and(cloth)
      .and(shape),
  );
  const clean = cloth.shrunk(2).minus(hole);
  const isPlain = clean.count() < PATCH.least * hole.count();
  inpaint(picture, hole, clean.count() > 0 ? clean : cloth, {
    cell: Math.ceil(PATCH.spans * span),
    toll: isPlain ? point(Infinity, Infinity) : PATCH.toll,
  });
  if (isPlain) drapePlain(picture, hidden, span);
  if (!isParted) return hole;
  const inseam = steps(0, 2, 12).map((position) => betweenLegs(figure, position));
  const [ys, xs] = [inseam.map(({ y }) => y), inseam.map(({ x }) => x)];
  const width = INSEAM.width * span;
  for (const { y, from, to } of hole.runs()) {
    const [centre, depth] = [interpolate(ys, xs, y), interpolate(ys.slice(0, 3), INSEAM.depths, y)];
    for (
      let x = Math.max(from, Math.ceil(centre - 2 * width));
      x < Math.min(to, centre + 2 * width);
      x++
    )
      shade(picture.data, 4 * (y * picture.width + x), depth * bump(x - centre, width));
  }
  return hole;
}
