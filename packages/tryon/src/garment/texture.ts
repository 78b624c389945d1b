import { feather } from '../raster/blur.ts';
import { maskWhere } from '../raster/create.ts';
import { fillUnknown } from '../raster/fill.ts';
import { close, dilate, erode, open } from '../raster/morphology.ts';
import type { Mask, Picture } from '../raster/types.ts';

/** Pixels this close to the outline are mixed with the ground, by the lens and by compression. */
const MIXED_RIM = 2.5;
/** In the crook of an armpit or a crotch, specks of ground reach this much further in. */
const CROOK = 6;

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
  const core = erode(cloth, MIXED_RIM);
  // A thin strap has no core, so its middle is the best that there is.
  const [nearCore, middle] = [dilate(core, 2 * MIXED_RIM), erode(cloth, 1)];
  const pure = maskWhere(
    cloth,
    (i) =>
      !label?.data[i] &&
      !crooks.data[i] &&
      (core.data[i] > 0 || (middle.data[i] > 0 && !nearCore.data[i])),
  );
  const texture = fillUnknown(picture, pure);
  feather(cloth, 0.9).data.forEach((alpha, i) => (texture.data[4 * i + 3] = alpha));
  return texture;
}
