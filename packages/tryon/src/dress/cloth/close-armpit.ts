import type { Body } from '../../body/types.ts';
import { point } from '../../geometry/point.ts';
import { feather } from '../../raster/blur.ts';
import { boundsOf, boxAround, crop } from '../../raster/box.ts';
import { maskWhere, newMask, newPicture } from '../../raster/create.ts';
import { fillUnknown } from '../../raster/fill.ts';
import { dilate, erode } from '../../raster/morphology.ts';
import { coverOf } from './cover.ts';
import { indexIn, type Layer } from './draw-piece.ts';

/** In spans: how far round the armpit gaps are looked for, and half the widest that is closed. */
const NEAR = 0.22;
const GAP = 0.04;
/** Cloth deep in the armpit is in shadow. */
const SHADE = 0.85;

/** Fills, in the body panel, any sliver that shows between it and a sleeve. */
export function closeArmpit(trunk: Layer, sleeve: Layer, body: Body): void {
  const [seam] = sleeve.piece.mesh;
  const armpit = seam[seam.length - 2].to;
  const below = point(armpit.x, armpit.y + NEAR * body.span);
  const near = boxAround([seam[1].to, armpit, below], NEAR * body.span, body.photo);
  const cover = coverOf([trunk, sleeve], near);
  // Shrinking by a little more than was grown leaves the outline's soft edge alone.
  const inside = erode(dilate(cover, GAP * body.span), GAP * body.span + 2);
  // Near the edge of the box, what was grown is not shrunk back.
  const border = 2 * GAP * body.span;
  const gaps = maskWhere(near, (i) => {
    if (inside.data[i] <= cover.data[i] + 8) return false;
    const [x, y] = [i % near.width, i / near.width];
    return Math.min(x, y, near.width - x, near.height - y) > border;
  });
  const box = boundsOf(gaps, 6);
  if (!box) return;

  const gap = feather(crop(inside, box), 1).data;
  const isNearGap = dilate(crop(gaps, box), 3).data;
  const inTrunk = Int32Array.from(gap, (_, i) =>
    indexIn(
      trunk,
      near.left + box.left + (i % box.width),
      near.top + box.top + Math.floor(i / box.width),
    ),
  );
  const [cloth, known] = [newPicture(box), newMask(box)];
  inTrunk.forEach((at, i) => {
    if (at < 0 || trunk.alpha[at] < 0.5) return;
    known.data[i] = 255;
    for (let k = 0; k < 3; k++) cloth.data[4 * i + k] = trunk.colour[3 * at + k];
  });
  if (!known.data.includes(255)) return;
  const filled = fillUnknown(cloth, known);
  inTrunk.forEach((at, i) => {
    if (at < 0 || !gap[i] || !isNearGap[i]) return;
    const added = (gap[i] / 255) * (1 - trunk.alpha[at]);
    trunk.alpha[at] += added;
    const fresh = added / trunk.alpha[at];
    for (let k = 0; k < 3; k++) {
      trunk.colour[3 * at + k] +=
        (SHADE * filled.data[4 * i + k] - trunk.colour[3 * at + k]) * fresh;
    }
  });
}
