import { smoothstep } from '../../geometry/scalar.ts';
import { boxBlur } from '../../raster/blur.ts';
import { boundsOf, crop, paste } from '../../raster/box.ts';
import { fieldOf, newMask } from '../../raster/create.ts';
import type { Mask, Picture } from '../../raster/types.ts';

/** In spans: how far the matte reaches either side of the hair's edge. */
const REACH = 0.025;
/** In levels of grey: a fainter pattern than this is not taken for strands. */
const FAINT = 10;

/** Soft coverage of hair: its mask, made to follow the photo's own strands (He's guided filter). */
export function matteHair(photo: Picture, hair: Mask, span: number): Mask {
  const radius = Math.ceil(REACH * span);
  const box = boundsOf(hair, 2 * radius);
  if (!box) return hair;
  const [pixels, mask] = [crop(photo, box).data, crop(hair, box).data];
  const grey = fieldOf(
    box,
    (i) => (pixels[4 * i] + pixels[4 * i + 1] + pixels[4 * i + 2]) / 3,
  ).data;
  const meanOf = (value: (index: number) => number) => boxBlur(fieldOf(box, value), radius).data;
  const [meanGrey, meanMask] = [meanOf((i) => grey[i]), meanOf((i) => mask[i])];
  const [squares, products] = [meanOf((i) => grey[i] ** 2), meanOf((i) => grey[i] * mask[i])];
  const slope = fieldOf(
    box,
    (i) => (products[i] - meanGrey[i] * meanMask[i]) / (squares[i] - meanGrey[i] ** 2 + FAINT ** 2),
  ).data;
  const [gain, offset] = [
    meanOf((i) => slope[i]),
    meanOf((i) => meanMask[i] - slope[i] * meanGrey[i]),
  ];
  const matte = newMask(box);
  for (let i = 0; i < grey.length; i++) {
    matte.data[i] = Math.round(255 * smoothstep(40, 215, gain[i] * grey[i] + offset[i]));
  }
  return paste(newMask(photo), matte, box);
}
