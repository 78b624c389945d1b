import { Region, type Body } from '../../body/types.ts';
import { point } from '../../geometry/point.ts';
import { close, dilate } from '../../raster/morphology.ts';
import { boxAround, crop } from '../../raster/box.ts';
import { maskWhere, newMask, newPicture } from '../../raster/create.ts';
import { fillUnknown } from '../../raster/fill.ts';
import { coverOf } from './cover.ts';
import { indexIn, type Layer } from './draw-piece.ts';

/** In spans: how far round the armpit gaps are looked for, and half the widest that is closed. */
const NEAR = 0.3;
const GAP = 0.05;
/** Cloth deep in the armpit is in shadow. */
const SHADE = 0.85;

/** Fills, in the body panel, any sliver of the person that shows between it and a sleeve. */
export function closeArmpit(trunk: Layer, sleeve: Layer, body: Body): void {
  const armpit = sleeve.piece.mesh[0].at(-1)?.to ?? point(0, 0);
  const below = point(armpit.x, armpit.y + NEAR * body.span);
  const box = boxAround([armpit, below], NEAR * body.span, body.photo);
  const cover = crop(coverOf([trunk, sleeve], body.photo), box);
  const closed = close(cover, GAP * body.span);
  const gaps = dilate(
    maskWhere(box, (i) => closed.data[i] > 0 && cover.data[i] < 128),
    2,
  );
  const regions = crop(body.regions, box);
  const [cloth, known] = [newPicture(box), newMask(box)];
  const indexOf = (i: number) =>
    indexIn(trunk, box.left + (i % box.width), box.top + Math.floor(i / box.width));

  for (let i = 0; i < known.data.length; i++) {
    const at = indexOf(i);
    if (at < 0 || trunk.alpha[at] < 0.5) continue;
    known.data[i] = 255;
    for (let k = 0; k < 3; k++) cloth.data[4 * i + k] = trunk.colour[3 * at + k];
  }
  const filled = fillUnknown(cloth, known);
  for (let i = 0; i < known.data.length; i++) {
    const at = indexOf(i);
    if (at < 0 || !gaps.data[i] || regions.data[i] === Region.Background) continue;
    const fresh = 1 - trunk.alpha[at];
    for (let k = 0; k < 3; k++) {
      trunk.colour[3 * at + k] +=
        (SHADE * filled.data[4 * i + k] - trunk.colour[3 * at + k]) * fresh;
    }
    trunk.alpha[at] = 1;
  }
}
