import { steps } from '../../geometry/series.ts';
import { feather } from '../../raster/blur.ts';
import { extentOf, maskOfPieces, piecesOf } from '../../raster/components.ts';
import { fillUnknown } from '../../raster/fill.ts';
import { dilate, erode } from '../../raster/morphology.ts';
import { eachCovered } from '../../raster/runs.ts';
import { intersection, without } from '../../raster/sets.ts';
import type { Mask, Picture } from '../../raster/types.ts';

/** In pixels: a patch is matched on a border this wide, and fades out over it. */
const BORDER = 5;
/** Cloth for a patch is sought within this many times its size, in this many places each way. */
const SEARCH = { reach: 2, places: 25 };

/** Covers each hole with the nearby cloth that fits it best, so that a print or a rib runs on. */
export function patchOver(picture: Picture, holes: Mask, cloth: Mask): Picture {
  const pieces = piecesOf(holes);
  if (pieces.length === 0) return picture;
  const sound = erode(without(cloth, holes), 2);
  // Where no cloth fits, a blend of the colours round the hole stays.
  const data = picture.data.slice();
  const blended = fillUnknown(picture, sound).data;
  eachCovered(holes, (i) => data.set(blended.subarray(4 * i, 4 * i + 3), 4 * i));

  const apart = (a: number, b: number) =>
    Math.abs(data[a] - data[b]) +
    Math.abs(data[a + 1] - data[b + 1]) +
    Math.abs(data[a + 2] - data[b + 2]);
  for (const piece of pieces) {
    const hole = maskOfPieces(holes, [piece]);
    const patch: number[] = [];
    eachCovered(intersection(dilate(hole, BORDER), cloth), (i) => patch.push(i));
    const border = patch.filter((i) => sound.data[i]);
    const misfitOf = (shift: number) =>
      border.reduce((sum, i) => sum + apart(4 * i, 4 * (i + shift)), 0);
    const reach = SEARCH.reach * extentOf(piece);
    const offsets = steps(-reach, reach, SEARCH.places).map(Math.round);
    const [best] = offsets
      .flatMap((down) => offsets.map((across) => down * picture.width + across))
      .filter((shift) => patch.every((i) => sound.data[i + shift]))
      .map((shift) => ({ shift, misfit: misfitOf(shift) }))
      .sort((a, b) => a.misfit - b.misfit);
    if (!best) continue;
    const share = feather(dilate(hole, BORDER / 2), BORDER / 4).data;
    for (const i of patch) {
      for (let at = 4 * i; at < 4 * i + 3; at++)
        data[at] += ((picture.data[at + 4 * best.shift] - data[at]) * share[i]) / 255;
    }
  }
  return { ...picture, data };
}
