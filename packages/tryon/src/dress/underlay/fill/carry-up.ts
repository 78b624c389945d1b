import { type Body, Region } from '../../../body/types.ts';
import { forBothSides, type Point, type Side } from '../../../geometry/point.ts';
import { bump, clamp, mix, smoothstep } from '../../../geometry/scalar.ts';
import { boxBlur } from '../../../raster/blur.ts';
import { boundsOf, type Box, crop, eachInBox } from '../../../raster/box.ts';
import { subset, without } from '../../../raster/sets.ts';
import type { Mask } from '../../../raster/types.ts';
import { SIGN } from '../../figure/probe.ts';
import type { Canvas } from '../canvas.ts';
import { blendColour, mixRgb } from '../pixels.ts';
import type { NewHem } from '../worn/new-hem.ts';
import { Fate } from '../worn/sort-worn.ts';
import { lowerClothIn, SHADOW } from './lower-cloth.ts';

/** In spans: the lower garment is looked at this far round the tail. */
const AROUND = 0.4;
/** The waist lies `inHem` spans inside the new hem, and the hips `taper` by at least this slope up to it. */
const WAIST = { inHem: 0.025, taper: 0.1 };
/** The real edge shows where backdrop lies this many pixels beyond it, and is read over this many spans. */
const CLEAR = 4;
const STEADY = 0.07;
/** Backdrop `within` this many spans of the hips' outline is misread, if it has this much `tail` round it. */
const CRACK = { within: 0.2, tail: 6 };
/** A waistband's seam lies `below` the new hem's corners; that and its `width` are in spans. */
const WAISTBAND = { below: 0.22, width: 0.009, shade: 0.18 };
/** Cloth darkens by `shade` within `width` spans of the hips' outline, as it turns away. */
const ROUNDING = { shade: 0.16, width: 0.14 };

/** One side of the hips in each row of the box: a line from the waist to where the real edge shows. */
function outlineOf({ regions, span }: Body, box: Box, corner: Point, side: Side): number[] {
  const sign = SIGN[side];
  const waist = clamp(Math.round(corner.y) - box.top, 0, box.height - 1);
  const edges = Array.from({ length: box.height }, (_, n) => {
    const start = (box.top + n) * regions.width;
    const row = regions.data.subarray(start, start + regions.width);
    const x = sign < 0 ? row.indexOf(Region.LowerCloth) : row.lastIndexOf(Region.LowerCloth);
    const isFree = n > waist && x >= 0 && row[x + sign * CLEAR] === Region.Background;
    return { reach: x < 0 ? -Infinity : sign * x, isFree };
  });
  const firstFree = edges.findIndex(({ isFree }) => isFree);
  const end = firstFree < 0 ? box.height : firstFree + Math.ceil(STEADY * span);
  const reaches = edges.slice(0, end).map(({ reach }) => reach);
  const hips = Math.max(...reaches);
  const rise = Math.max(1, reaches.indexOf(hips) - waist);
  const atWaist = Math.min(sign * corner.x - WAIST.inHem * span, hips - WAIST.taper * rise);
  return edges.map(({ reach }, row) => {
    const down = clamp((row - waist) / rise, 0, 1);
    return sign * Math.max(reach, mix(atWaist, hips, down * (1.3 - 0.3 * down)));
  });
}

/** Continues the lower garment up through the worn top's tail, to the new hem. In place. */
export function carryLowerUp(
  { picture, hidden, backdrop }: Canvas,
  body: Body,
  fates: Mask,
  hem: NewHem,
): void {
  const { regions, span } = body;
  const tail = subset(without(fates, hidden), (i) => fates.data[i] === Fate.Tail);
  const box = boundsOf(tail, AROUND * span);
  const filled = boundsOf(tail, 2 * SHADOW * span);
  const clothAt = box && lowerClothIn(body, box);
  if (!clothAt || !filled) return;
  const { left, right } = forBothSides((side) => outlineOf(body, box, hem.corners[side], side));
  const near = boxBlur(crop(tail, filled), 1.5 * SHADOW * span).data;
  eachInBox(filled, picture, (i, inPhoto, x, y) => {
    if (near[i] < 1 || hidden.data[inPhoto]) return;
    const region = regions.data[inPhoto];
    const inside = Math.min(x - left[y - box.top], right[y - box.top] - x);
    // The tail's shadow goes with it, and so does any gap that its edge left.
    const share =
      region === Region.LowerCloth && fates.data[inPhoto] === Fate.Stays
        ? smoothstep(0, 50, near[i])
        : tail.data[inPhoto] ||
            (region === Region.Background && near[i] > CRACK.tail && inside < CRACK.within * span)
          ? smoothstep(-1, 1, inside)
          : 0;
    if (share === 0) return;
    const shade = ROUNDING.shade * smoothstep(ROUNDING.width * span, 0, inside) * (near[i] / 255);
    const seam =
      WAISTBAND.shade *
      bump(hem.below(x, y) / span - WAISTBAND.below, WAISTBAND.width) *
      (near[i] / 255) ** 2;
    blendColour(picture, inPhoto, mixRgb(clothAt(x, y), [0, 0, 0], shade + seam), share);
    if (share > 0.5) backdrop.data[inPhoto] = 0;
  });
}
