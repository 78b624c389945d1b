import { Region } from '../../../body/types.ts';
import { clamp, mix, smoothstep } from '../../../geometry/scalar.ts';
import { valueAt } from '../../../geometry/series.ts';
import { boxBlur } from '../../../raster/blur.ts';
import { boxAround, crop } from '../../../raster/box.ts';
import { newMask } from '../../../raster/create.ts';
import { paintRuns } from '../../../raster/runs.ts';
import type { Mask } from '../../../raster/types.ts';
import { depthOfLevel, sliceAt } from '../../figure/trunk.ts';
import type { UnderlayRequest } from '../../types.ts';
import type { Canvas } from '../canvas.ts';
import { blendColour } from '../pixels.ts';
import type { NewHem } from '../worn/new-hem.ts';
import { Fate } from '../worn/sort-worn.ts';
import { CROTCH } from '../worn/worn-tail.ts';
import { backdropBrush } from './backdrop.ts';
import { hipsOf } from './hips.ts';
import { lowerClothIn, SHADOW } from './lower-cloth.ts';
import { pullsOf } from './pull-up.ts';

/** In spans: the lower garment is looked at this far round the tail. */
const AROUND = 0.4;
/** Backdrop `within` this many spans of the hips' outline, or well `aboveCrotch`, is misread, if it has this much `tail` round it. */
const CRACK = { within: 0.2, aboveCrotch: 0.3, tail: 6 };
/** In square spans: a smaller tail is patched, and the lower garment stays where it is. */
const LEAST_PULLED = 0.02;

/** Continues the lower garment up through the worn top's tail, to the new hem. In place. */
export function carryLowerUp(
  { picture, bared, hidden, backdrop }: Canvas,
  { body, figure }: UnderlayRequest,
  fates: Mask,
  hem: NewHem,
): void {
  const { regions, span } = body;
  const { width } = regions;
  const runs = bared.flatMap(({ y, from, to }) => {
    const row = fates.data.subarray(y * width + from, y * width + to);
    const first = row.indexOf(Fate.Tail);
    return first < 0 ? [] : { y, from: from + first, to: from + row.lastIndexOf(Fate.Tail) + 1 };
  });
  if (runs.length === 0) return;
  const crotch = sliceAt(figure.trunk, depthOfLevel(figure.trunk, CROTCH)).centre.y;
  const ends = runs.flatMap(({ y, from, to }) => [
    { x: from, y },
    { x: to, y },
  ]);
  const area = runs.reduce((sum, { from, to }) => sum + to - from, 0);
  const isPulled = area > LEAST_PULLED * span ** 2;
  const box = boxAround([...ends, hem.corners.left, hem.corners.right], AROUND * span, regions);
  const hips = hipsOf(body, box, hem);
  const lowest = Math.min(crotch, box.top + box.height - 1);
  const pulls = isPulled ? pullsOf(body, hidden, box, hips, lowest) : undefined;
  const shadow = pulls?.[box.width >> 1].isShort ? SHADOW.loose : SHADOW.close;
  const clothAt = lowerClothIn(body, box, hips, Math.max(crotch, runs[runs.length - 1].y), shadow);
  if (!clothAt) return;
  const filled = isPulled ? box : boxAround(ends, 2 * shadow * span, regions);
  const tail = paintRuns(newMask(regions), runs);
  const near = boxBlur(crop(tail, filled), 1.5 * shadow * span).data;
  const { left, right } = hips;
  const erase = backdropBrush(picture, body);
  for (let y = filled.top, i = 0; y < filled.top + filled.height; y++) {
    const row = y - box.top;
    for (let x = filled.left, at = y * width + x; x < filled.left + filled.width; x++, i++, at++) {
      const inside = Math.min(x - left.outline[row], right.outline[row] - x);
      if (hidden.data[at]) continue;
      const region = regions.data[at];
      const { hasBump } = x - left.outline[row] === inside ? left : right;
      // A corner of the tail that passed for the lower garment.
      const isCorner =
        hasBump[row] && inside < 1 && region === Region.LowerCloth && near[i] > CRACK.tail;
      if (isCorner || (hasBump[row] && inside < 0 && region === Region.Background)) erase(at, 1);
      if (inside < -1) continue;
      const pull = pulls?.[x - box.left];
      const by = pull && y < pull.end ? pull.by * eased((y - pull.hem) / (pull.end - pull.hem)) : 0;
      // The tail's shadow goes with it, and so does any gap that its edge left.
      const share =
        region === Region.LowerCloth && fates.data[at] === Fate.Stays && !isCorner
          ? Math.max(smoothstep(0, 50, near[i]), smoothstep(0, 2, by) * smoothstep(0, 3, inside))
          : tail.data[at] ||
              isCorner ||
              (region === Region.Background &&
                near[i] > CRACK.tail &&
                (inside < CRACK.within * span || y < crotch - CRACK.aboveCrotch * span))
            ? smoothstep(-1, 1, inside)
            : 0;
      if (share === 0) continue;
      const across = (x - left.smooth[row]) / (right.smooth[row] - left.smooth[row]);
      const from = mix(valueAt(left.smooth, row + by), valueAt(right.smooth, row + by), across);
      blendColour(picture, at, clothAt(from, y + by), share);
      if (share > 0.5) backdrop.data[at] = 0;
    }
  }
}

/** From 1 down to 0. The waistband moves whole, and the cloth below it is stretched evenly. */
const eased = (down: number) => mix(clamp(1 - down, 0, 1), smoothstep(1, 0, down), 0.6);
