import { feather } from '../raster/blur.ts';
import { maskWhere } from '../raster/create.ts';
import { fillUnknown } from '../raster/fill.ts';
import { close, dilate, erode, open } from '../raster/morphology.ts';
import type { Mask, Picture } from '../raster/types.ts';
import { paletteOf } from './palette.ts';

/** Pixels this close to the outline are mixed with the ground, by the lens and by compression. */
const MIXED_RIM = 2.5;
/** In the crook of an armpit or a crotch, specks of ground reach this much further in. */
const CROOK = 6;
/** A colour is the garment's own from this share of it up. */
const OWN_COLOUR = 0.01;

/** The cloth of the panels with a soft edge. Its rim, the label and all beyond take its colour. */
export function makeTexture(picture: Picture, panels: Mask, label?: Mask): Picture {
  const cloth = maskWhere(panels, (i) => panels.data[i] > 0);
  const closed = close(cloth, CROOK);
  const crooks = dilate(
    open(
      maskWhere(cloth, (i) => closed.data[i] > cloth.data[i]),
      1,
    ),
    CROOK,
  );
  const core = erode(open(cloth, 2 * MIXED_RIM), MIXED_RIM);
  // A thin strap has no core. Its middle will do, where that has one of the garment's colours.
  const shareOf = paletteOf(picture, (i) => core.data[i] > 0);
  const [nearCore, middle] = [dilate(core, 2 * MIXED_RIM), erode(cloth, 1)];
  const pure = maskWhere(
    cloth,
    (i) =>
      !label?.data[i] &&
      !crooks.data[i] &&
      (core.data[i] > 0 || (middle.data[i] > 0 && !nearCore.data[i] && shareOf(i) > OWN_COLOUR)),
  );
  const texture = fillUnknown(picture, pure);
  feather(cloth, 0.9).data.forEach((alpha, i) => (texture.data[4 * i + 3] = alpha));
  return texture;
}
