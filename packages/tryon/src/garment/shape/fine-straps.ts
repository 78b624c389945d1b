import { forBothSides, SIDES } from '../../geometry/point.ts';
import { maskOfPieces, overlaps, piecesOf } from '../../raster/components.ts';
import { invert } from '../../raster/create.ts';
import { dilate } from '../../raster/morphology.ts';
import { subset, union } from '../../raster/sets.ts';
import type { Flat } from '../flat.ts';
import { paletteOf } from '../palette.ts';
import { OUTWARDS, SUFFIX } from './outline.ts';

// Lengths are in chests: the distance between the armpits.
/** A strap is no wider than this, rises at least this far, and lies this far from the middle. */
const STRAP = { width: 0.04, rise: 0.15, from: 0.15, to: 0.5 };
/** In 8-bit levels: how far a strap stands out from the ground on both its sides. */
const CONTRAST = 60;
/** A third of a strap has colours that have at least this share in the garment. */
const OWN_COLOUR = { share: 0.01, part: 1 / 3 };

/** Adds a pair of straps that are finer than the head can see: lines of the garment's colours that rise from it. */
export function withFineStraps(flat: Flat): Flat {
  const { picture, mask, points } = flat;
  const { armpitLeft, armpitRight } = points;
  const [chest, axis] = [armpitRight.x - armpitLeft.x, (armpitLeft.x + armpitRight.x) / 2];
  const beside = Math.ceil(STRAP.width * chest);
  const { data, width } = picture;
  const apart = (i: number, k: number) =>
    Math.hypot(...[0, 1, 2].map((c) => data[4 * i + c] - data[4 * k + c]));
  const lines = subset(
    invert(mask),
    (i, x, y) =>
      y < armpitLeft.y &&
      Math.abs(x - axis) < STRAP.to * chest &&
      Math.min(apart(i, i - beside), apart(i, i + beside)) > CONTRAST,
  );
  const [rim, shareOf] = [dilate(mask, 3), paletteOf(picture, mask)];
  const risen = piecesOf(lines).filter((piece) => {
    const own = piece.runs.filter(
      ({ y, from, to }) => shareOf(y * width + ((from + to) >> 1)) > OWN_COLOUR.share,
    );
    return (
      piece.runs.at(-1)!.y - piece.runs[0].y > STRAP.rise * chest &&
      own.length > OWN_COLOUR.part * piece.runs.length &&
      overlaps(piece, rim)
    );
  });
  const { left, right } = forBothSides((side) =>
    risen.find(({ runs }) =>
      runs.every(({ from }) => OUTWARDS[side] * (from - axis) > STRAP.from * chest),
    ),
  );
  if (!left || !right) return flat;

  const raised = { ...points };
  for (const side of SIDES) {
    const [top] = { left, right }[side].runs;
    for (const name of [`neck${SUFFIX[side]}`, `shoulder${SUFFIX[side]}`] as const)
      if (!points[name].isMoved) raised[name] = { ...points[name], x: top.from, y: top.y };
  }
  const straps = dilate(maskOfPieces(mask, [left, right]), 1);
  return { ...flat, mask: union(mask, straps), points: raised };
}
