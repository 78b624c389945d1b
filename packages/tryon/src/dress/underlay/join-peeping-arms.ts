import { ARM_REGION, type Body } from '../../body/types.ts';
import { type Side, SIDES } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { mix } from '../../geometry/scalar.ts';
import { interpolate } from '../../geometry/series.ts';
import { bendOf } from '../figure/limb.ts';
import { SIGN } from '../figure/probe.ts';
import type { UnderlayRequest } from '../types.ts';
import { HANGING } from './in-front.ts';
import type { Canvas } from './lay-skin.ts';
import { setPixel } from './pixels.ts';
import { shadeSkin } from './skin-tone.ts';

/** In spans: the furthest that a peeping arm's outer edge lies from the new cloth. */
const WIDEST = 0.2;
/** The light on such an arm, at its outer edge and beside the cloth. */
const LIGHT = { outer: 0.85, inner: 0.62 };

/** The rows that show an arm's skin, and its outermost column in each. */
function outerEdgeOf({ regions: { width, height, data } }: Body, side: Side) {
  const [rows, columns]: number[][] = [[], []];
  for (let y = 0; y < height; y++) {
    const row = data.subarray(y * width, (y + 1) * width);
    const x = side === 'left' ? row.indexOf(ARM_REGION.left) : row.lastIndexOf(ARM_REGION.right);
    if (x < 0) continue;
    rows.push(y);
    columns.push(x);
  }
  return { rows, columns };
}

/** Fills in a forearm that peeps out from behind the trunk up to the new cloth, or its pieces would float. */
export function joinPeepingArms(
  { picture, backdrop }: Canvas,
  { body, figure, fit, cover }: UnderlayRequest,
): void {
  for (const side of SIDES) {
    const arm = figure.arms[side];
    if (!(arm.isBehind || arm.isFar) || bendOf(arm).angle > HANGING) continue;
    const { rows, columns } = outerEdgeOf(body, side);
    const inwards = -SIGN[side];
    const bare = atIndex(arm.joints, Math.max(1, fit.sleeveEnd[side]));
    for (let y = Math.max(rows[0], Math.ceil(bare.y)); y < rows[rows.length - 1]; y++) {
      const edge = y * cover.width + Math.round(interpolate(rows, columns, y));
      let gap = 0;
      while (gap < WIDEST * body.span && cover.data[edge + gap * inwards] < 255) gap++;
      if (cover.data[edge + gap * inwards] !== 255) continue;
      for (let n = 0, i = edge; n < gap; n++, i += inwards) {
        if (!backdrop.data[i]) continue;
        setPixel(picture, i, shadeSkin(body.skinTone, mix(LIGHT.outer, LIGHT.inner, n / gap)), 1);
        backdrop.data[i] = 0;
      }
    }
  }
}
