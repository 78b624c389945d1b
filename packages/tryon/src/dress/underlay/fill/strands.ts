import { type Body, Region } from '../../../body/types.ts';
import { mix, smoothstep } from '../../../geometry/scalar.ts';
import { boxBlur } from '../../../raster/blur.ts';
import { boundsOf, crop, eachInBox } from '../../../raster/box.ts';
import { area, maskOfLabels, maskWhere } from '../../../raster/create.ts';
import { fillUnknown } from '../../../raster/fill.ts';
import { oncePerBody } from '../../once-per-body.ts';
import type { UnderlayRequest } from '../../types.ts';
import type { Canvas } from '../canvas.ts';
import { blendPixel } from '../pixels.ts';
import type { Plan } from '../plan.ts';
import { neckOf } from '../worn/worn-neck.ts';

/** Hair at least this dense, out of 255, shows its own colour. */
const DENSE = 250;
/** In spans: hair this near the top, or among gaps that show it, is mixed with its colour. */
const MIXED = 0.03;
/** How much of even dense hair there is redrawn. */
const LEAST_REDRAWN = 0.4;
/** A stray strand covers at most this share of its pixel. */
const STRAY = 0.35;
/** Between these densities, strands become a lock that shows in full. */
const LOCK = { from: 0.4, to: 0.9 };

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
  thin.data.forEach(
    (isThin, i) =>
      (picture.data[4 * i + 3] = isThin * mix(LEAST_REDRAWN, 1, smoothstep(60, 130, overCloth[i]))),
  );
  return { box: near, picture };
});

/** Redraws the thin hair that lay on the worn top, so that it carries none of its colour. In place. */
export function restoreStrands(
  { picture, gone, backdrop }: Canvas,
  { body, cover }: UnderlayRequest,
  { keepsNeck }: Plan,
): void {
  const strands = strandsOf(body);
  // A raised hood passes for hair, and is no such thing.
  if (!strands || neckOf(body) === 'hooded') return;
  eachInBox(strands.box, picture, (i, inPhoto) => {
    const mixed = strands.picture.data[4 * i + 3] / 255;
    if (mixed === 0) return;
    const density = body.hair.data[inPhoto] / 255;
    // Over new cloth the compositor thins the hair; elsewhere it is thinned here.
    const covered = cover.data[inPhoto] / 255;
    const isLock = !keepsNeck && body.regions.data[inPhoto] === Region.Hair;
    const overTop = Math.max(density ** 3, smoothstep(LEAST_REDRAWN, 0.7, mixed));
    const share = gone.data[inPhoto]
      ? mix(
          mix(
            backdrop.data[inPhoto] ? 0 : STRAY * density,
            density,
            smoothstep(LOCK.from, LOCK.to, density),
          ),
          1,
          covered,
        )
      : Math.max(mixed, smoothstep(1, 0.7, density)) * mix(isLock ? overTop : 0, 1, covered);
    blendPixel(picture, inPhoto, strands.picture, i, share);
  });
}
