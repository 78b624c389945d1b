import type { CutoutEdit, ImageSpot } from '@ar-clothing/contract';
import type { Point } from '../geometry/point.ts';
import { lengthOf, resample } from '../geometry/polyline.ts';
import { blurPicture } from '../raster/blur.ts';
import { keepComponents, overlaps } from '../raster/components.ts';
import { area, invert, maskOfLabels, newMask, planeOf } from '../raster/create.ts';
import { close, dilate, open } from '../raster/morphology.ts';
import { indexAt, inFrame } from '../raster/resample.ts';
import { intersection, subset, union, without } from '../raster/sets.ts';
import type { Mask, Picture, Size } from '../raster/types.ts';
import { paletteOf } from './palette.ts';
import { Part } from './see/head-format.ts';
import type { Study } from './see/study.ts';

/** In pixels: how far a finger may miss, and the blur that evens out a weave or a small print. */
const FINGER = 8;
const GRAIN = 3;
/** A colour belongs to a tapped patch when it has this share of the colours under the finger. */
const ALIKE = 0.02;
/** In pixels: the rim of mixed colour that goes with a patch. */
const RIM = 4;
/** Once something is removed, pieces smaller than this share of the largest are crumbs of it. */
const CRUMB = 0.02;

function strokeOn(size: Size, path: Point[], radius: number): Mask {
  const line = newMask(size);
  const fine = path.length > 1 ? resample(path, Math.ceil(lengthOf(path) / 2) + 2) : path;
  for (const p of fine) if (inFrame(size, p)) line.data[indexAt(size, p)] = 255;
  return dilate(line, radius);
}

/**
 * The part under a tap, among the pixels that the tap could change. A part that the head has set
 * apart goes as a whole. Within the ground, the body or a sleeve, it is the patch of like colour.
 */
function partAt(at: Point, among: Mask, parts: Mask, smooth: () => Picture): Mask {
  const finger = intersection(strokeOn(among, [at], FINGER), among);
  if (area(finger) === 0) return finger;
  const part =
    parts.data[among.data[indexAt(among, at)] ? indexAt(among, at) : finger.data.indexOf(255)];
  let alike = intersection(among, maskOfLabels(parts, part));
  if (part < Part.Hood) {
    const shareOf = paletteOf(smooth(), finger);
    alike = open(
      close(
        subset(alike, (i) => shareOf(i) > ALIKE),
        GRAIN,
      ),
      1,
    );
  }
  const patch = keepComponents(alike, (piece) => overlaps(piece, finger));
  return intersection(dilate(union(patch, finger), RIM), among);
}

/** The cloth after the retailer's taps and strokes. */
export function applyEdits(
  { upright, imageSize, parts }: Study,
  cloth: Mask,
  edits: CutoutEdit[] = [],
): Mask {
  const { picture } = upright;
  const place = (spot: ImageSpot) => upright.fromImage(spot);
  let blurred: Picture | undefined;
  const smooth = () => (blurred ??= blurPicture(picture, GRAIN));
  let mask = cloth;
  for (const edit of edits) {
    const touched =
      edit.tool === 'brush'
        ? strokeOn(
            mask,
            edit.path.map(place),
            edit.radius * Math.max(imageSize.width, imageSize.height),
          )
        : partAt(place(edit.at), edit.keep ? invert(mask) : mask, parts, smooth);
    mask = edit.keep ? union(mask, touched) : without(mask, touched);
  }
  if (mask === cloth) return cloth;
  return keepComponents(
    intersection(mask, planeOf(picture, 3)),
    (piece, largest) => piece.area > CRUMB * largest,
  );
}
