import { clamp } from '../../geometry/scalar.ts';
import { blur, feather } from '../../raster/blur.ts';
import { newMask, planeOf, withAlpha } from '../../raster/create.ts';
import { fillUnknown } from '../../raster/fill.ts';
import { close, dilate, erode, open } from '../../raster/morphology.ts';
import { eachCovered } from '../../raster/runs.ts';
import { above, intersection, subset, union, without } from '../../raster/sets.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import { paletteOf } from '../palette.ts';

/** Pixels this close to the outline are mixed with the ground, by the lens and by compression. */
const MIXED_RIM = 2.5;
/** In the crook of an armpit or a crotch, specks of ground reach this much further in. */
const CROOK = 6;
/** A colour rarer than this in the garment, and commoner round it, is a scrap of ground this near the outline. */
const SCRAP = { share: 0.004, reach: 24 };
/** A colour is the garment's own from this share of it up. */
const OWN_COLOUR = 0.01;
/** In pixels: the edge's blur, the reach of its smoothing, and half the width of a strap or a slit. */
const SOFTNESS = 0.9;
const SMOOTHING = 3;
const THIN = 5;

/** The cloth of the panels with a soft edge. Its rim and all beyond take its colour. */
export function makeTexture(picture: Picture, panels: Mask, cords = newMask(panels)): Picture {
  const cloth = above(panels, 0);
  const crooks = dilate(open(without(close(cloth, CROOK), cloth), 1), CROOK);
  const core = erode(open(cloth, 2 * MIXED_RIM), MIXED_RIM);
  // A thin strap has no core. Its middle will do, where that has one of the garment's colours.
  const shareOf = paletteOf(picture, core);
  const straps = subset(
    without(erode(cloth, 1), dilate(core, 2 * MIXED_RIM)),
    (i) => shareOf(i) > OWN_COLOUR,
  );
  const around = intersection(without(dilate(cloth, SCRAP.reach), cloth), planeOf(picture, 3));
  const asGround = paletteOf(picture, around);
  const scraps = subset(
    without(core, erode(cloth, SCRAP.reach)),
    (i) => shareOf(i) < SCRAP.share && asGround(i) > 3 * shareOf(i),
  );
  const pure = union(without(union(core, straps), union(crooks, dilate(scraps, MIXED_RIM))), cords);
  return withAlpha(fillUnknown(picture, pure), softEdgeOf(cloth));
}

/** Cloth has a smooth outline, where its mask has steps and nicks. Straps are too thin to smooth. */
function softEdgeOf(cloth: Mask): Mask {
  const alpha = feather(cloth, SOFTNESS);
  const thin = union(
    without(cloth, dilate(open(cloth, THIN), 2)),
    without(erode(close(cloth, THIN), 2), cloth),
  );
  const rim = without(without(dilate(cloth, THIN), erode(cloth, THIN)), dilate(thin, THIN));
  const smooth = blur(cloth, SMOOTHING).data;
  eachCovered(rim, (i) => {
    alpha.data[i] = clamp(127.5 + ((smooth[i] - 127.5) * SMOOTHING) / SOFTNESS, 0, 255);
  });
  return alpha;
}
