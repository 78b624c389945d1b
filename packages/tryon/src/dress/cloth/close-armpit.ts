import type { Body } from '../../body/types.ts';
import { Panel } from '../../garment/types.ts';
import { point } from '../../geometry/point.ts';
import { feather } from '../../raster/blur.ts';
import { boundsOf, type Box, boxAround, crop, eachInBox } from '../../raster/box.ts';
import { area, maskWhere, newMask, newPicture } from '../../raster/create.ts';
import { fillUnknown } from '../../raster/fill.ts';
import { dilate } from '../../raster/morphology.ts';
import { PixelSet } from '../../raster/pixel-set.ts';
import type { Mask } from '../../raster/types.ts';
import { coverOf } from './cover.ts';
import { indexIn, type Ply } from './draw-piece.ts';

/** In spans: how far round the armpit gaps are looked for, and half the widest that is closed. */
const NEAR = 0.22;
const GAP = 0.04;
/** How deep in shade the cloth in a gap is, as a `hollow`. */
const SHADE = 0.3;
/** A gap of fewer pixels than this is only the roughness of an outline. */
const SMALLEST = 12;

/** The slivers between a sleeve and the trunk, as a soft cover of a box of the photo. */
function findGaps(
  trunk: Ply,
  sleeve: Ply,
  { span, photo }: Body,
): { box: Box; gap: Mask } | undefined {
  const [seam] = sleeve.piece.mesh;
  const armpit = seam[seam.length - 2].to;
  const near = boxAround(
    [seam[1].to, armpit, point(armpit.x, armpit.y + NEAR * span)],
    NEAR * span,
    photo,
  );
  const cover = coverOf([trunk, sleeve], near);
  // Shrinking by a little more than was grown leaves the outline's soft edge alone.
  const inside = PixelSet.of(cover)
    .grown(GAP * span)
    .shrunk(GAP * span + 2)
    .toMask();
  const isByTrunk = dilate(coverOf([trunk], near), 2 * GAP * span).data;
  // Near the edge of the box, what was grown is not shrunk back.
  const border = 2 * GAP * span;
  const gaps = maskWhere(near, (i) => {
    if (inside.data[i] <= cover.data[i] + 8 || !isByTrunk[i]) return false;
    const [x, y] = [i % near.width, i / near.width];
    return Math.min(x, y, near.width - x, near.height - y) > border;
  });
  const bounds = area(gaps) >= SMALLEST && boundsOf(gaps, 6);
  if (!bounds) return undefined;

  const gap = feather(crop(inside, bounds), 1);
  const isNearGap = dilate(crop(gaps, bounds), 3).data;
  gap.data.forEach((_, i) => (gap.data[i] &= isNearGap[i]));
  return { box: { ...bounds, left: near.left + bounds.left, top: near.top + bounds.top }, gap };
}

/** Fills, in the body panel, any sliver that shows between it and a sleeve. */
export function closeArmpit(trunk: Ply, sleeve: Ply, body: Body): void {
  const found = findGaps(trunk, sleeve, body);
  if (!found) return;
  const { box, gap } = found;
  const [cloth, known] = [newPicture(box), newMask(box)];
  eachInBox(box, body.photo, (i, _, x, y) => {
    const at = indexIn(trunk, x, y);
    if (at < 0 || trunk.alpha[at] < 0.5) return;
    known.data[i] = 255;
    cloth.data.set(trunk.colour.subarray(3 * at, 3 * at + 3), 4 * i);
  });
  if (!known.data.includes(255)) return;
  const facing = sleeve.piece.panel === Panel.LeftLimb ? -1 : 1;
  const filled = fillUnknown(cloth, known).data;
  eachInBox(box, body.photo, (i, _, x, y) => {
    const at = indexIn(trunk, x, y);
    if (at < 0 || !gap.data[i]) return;
    const added = (gap.data[i] / 255) * (1 - trunk.alpha[at]);
    trunk.alpha[at] += added;
    const fresh = added / trunk.alpha[at];
    trunk.hollow[at] += SHADE * fresh;
    trunk.slope[2 * at] += (facing - trunk.slope[2 * at]) * fresh;
    for (let k = 0; k < 3; k++)
      trunk.colour[3 * at + k] += (filled[4 * i + k] - trunk.colour[3 * at + k]) * fresh;
  });
}
