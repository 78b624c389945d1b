import { type Body, Region } from '../../body/types.ts';
import { mix, smoothstep } from '../../geometry/scalar.ts';
import { boxBlur } from '../../raster/blur.ts';
import { boundsOf, crop, eachInBox } from '../../raster/box.ts';
import { area, maskOfLabels, maskWhere } from '../../raster/create.ts';
import { fillUnknown } from '../../raster/fill.ts';
import type { Picture } from '../../raster/types.ts';
import { oncePerBody } from '../once-per-body.ts';
import type { UnderlayRequest } from '../types.ts';
import { blendPixel } from './pixels.ts';

/** Hair at least this dense, out of 255, shows its own colour. */
const DENSE = 250;
/** In spans: hair this near the top, or among gaps that show it, is mixed with its colour. */
const MIXED = 0.03;
/** How much of even dense hair there is redrawn. */
const LEAST_REDRAWN = 0.4;

/** The hair's colour where it is thin over the worn top, without that top showing through. */
const strandsOf = oncePerBody(({ photo, regions, hair, span }: Body) => {
  const near = boundsOf(hair, 2);
  if (!near) return undefined;
  const [matte, labels] = [crop(hair, near), crop(regions, near)];
  const overCloth = boxBlur(maskOfLabels(labels, Region.UpperCloth), MIXED * span).data;
  const thin = maskWhere(
    near,
    (i) => matte.data[i] > 0 && overCloth[i] > (matte.data[i] < DENSE ? 1 : 60),
  );
  if (area(thin) === 0) return undefined;
  const picture = fillUnknown(
    crop(photo, near),
    maskWhere(near, (i) => matte.data[i] >= DENSE && overCloth[i] < 4),
  );
  thin.data.forEach((isThin, i) => (picture.data[4 * i + 3] = isThin));
  return { box: near, picture };
});

/** Redraws the thin hair that lay on the worn top, so that it carries none of its colour. In place. */
export function restoreStrands(picture: Picture, { body, cover }: UnderlayRequest): void {
  const strands = strandsOf(body);
  if (!strands) return;
  eachInBox(strands.box, picture, (i, inPhoto) => {
    if (!strands.picture.data[4 * i + 3]) return;
    const density = body.hair.data[inPhoto] / 255;
    // Over new cloth the compositor thins the hair; elsewhere it is thinned here.
    const [region, covered] = [body.regions.data[inPhoto], cover.data[inPhoto] / 255];
    const thinned = mix(density, 1, covered);
    const share =
      region === Region.UpperCloth
        ? thinned
        : mix(LEAST_REDRAWN, 1, smoothstep(1, 0.7, density)) *
          (region === Region.Hair ? thinned : covered);
    blendPixel(picture, inPhoto, strands.picture, i, share);
  });
}
