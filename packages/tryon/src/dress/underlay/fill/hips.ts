import { middle } from '../../../body/skeleton.ts';
import { type Body, Region } from '../../../body/types.ts';
import { forBothSides, type Pair, type Point, type Side } from '../../../geometry/point.ts';
import { clamp, mix, smoothstep } from '../../../geometry/scalar.ts';
import { median } from '../../../geometry/series.ts';
import type { Box } from '../../../raster/box.ts';
import { SIGN } from '../../figure/probe.ts';
import type { NewHem } from '../worn/new-hem.ts';

/** The waist lies `inHem` spans inside the new hem, and the hips `taper` by at least this slope up to it. */
const WAIST = { inHem: 0.025, taper: 0.1 };
/** The real edge shows where backdrop lies this many pixels beyond it, and is read over this many spans. */
const CLEAR = 4;
const STEADY = 0.07;
/** In spans: a hip lies at least this far from the middle of the hem. */
const OFF_MIDDLE = 0.12;
/** In spans: a bump on that edge is no longer than this. */
const BUMP = 0.14;
/** In spans: the furthest that the hips are bent to meet that edge. */
const MOST_STEP = 0.1;

/** Where one side of the hips is in each row of a box. */
interface HipLine {
  /** A curve from the waist to where the real edge shows. */
  smooth: number[];
  /** That curve, or the real edge where it lies further out. */
  outline: number[];
  /** Whether what passed for the lower garment sticks out past that outline. */
  hasBump: boolean[];
}

export type Hips = Pair<HipLine>;

function hipLineOf(
  { regions, span }: Body,
  box: Box,
  corners: Pair<Point>,
  side: Side,
): HipLine | undefined {
  const corner = corners[side];
  const sign = SIGN[side];
  const waist = clamp(Math.round(corner.y) - box.top, 0, box.height - 1);
  const edges = Array.from({ length: box.height }, (_, n) => {
    const start = (box.top + n) * regions.width;
    const row = regions.data.subarray(start, start + regions.width);
    const x = sign < 0 ? row.indexOf(Region.LowerCloth) : row.lastIndexOf(Region.LowerCloth);
    // Where a tail hides the whole of this hip, the edge that shows is the inside of the other leg.
    const isOwn = x >= 0 && sign * (x - middle(corners).x) > OFF_MIDDLE * span;
    const beyond = n > waist && isOwn ? row[x + sign * CLEAR] : Region.UpperCloth;
    const isFree = beyond === Region.Background;
    return { reach: isOwn ? sign * x : -Infinity, isFree, isWhole: beyond !== Region.UpperCloth };
  });
  const firstFree = edges.findIndex(({ isFree }) => isFree);
  const end = firstFree < 0 ? box.height : firstFree + Math.ceil(STEADY * span);
  // A fold, or a bit of the top that passed for the lower garment, is no part of the hip.
  const window = Math.ceil(BUMP * span);
  const reaches = edges.map(({ reach }, n) =>
    Math.min(
      reach,
      median(edges.slice(Math.max(0, n - window), n + window).map(({ reach }) => reach)),
    ),
  );
  const hips = Math.max(...reaches.slice(0, end));
  if (hips === -Infinity) return undefined;
  const widest = Math.max(waist + 1, reaches.indexOf(hips));
  const atWaist = Math.min(
    sign * corner.x - WAIST.inHem * span,
    hips - WAIST.taper * (widest - waist),
  );
  const roundness = (row: number) => {
    const down = clamp((row - waist) / (widest - waist), 0, 1);
    return down * (1.3 - 0.3 * down);
  };
  const rounded = edges.map((_, row) => mix(atWaist, hips, roundness(row)));
  // The curve is bent to meet the real edge without a step.
  const bent = (line: number[], row: number, least: number, most: number) => {
    const meets = Math.min(box.height - 1, row);
    const step = clamp(reaches[meets] - line[meets], least * span, most * span);
    return line.map((reach, n) => reach + step * smoothstep(waist, meets, n));
  };
  const firstWhole = edges.findIndex(({ isWhole }) => isWhole);
  const widened = bent(rounded, firstWhole + Math.ceil(STEADY * span), 0, MOST_STEP);
  const curve = firstFree < 0 ? widened : bent(widened, firstFree + CLEAR, -MOST_STEP, 0);
  return {
    smooth: curve.map((reach) => sign * reach),
    outline: reaches.map((reach, row) => sign * Math.max(reach, curve[row])),
    hasBump: edges.map(({ reach }, row) => reach > Math.max(reaches[row], curve[row]) + 2),
  };
}

/** The hips as they would be with the lower garment reaching up to the new hem. One that never shows hangs straight from it. */
export const hipsOf = (body: Body, box: Box, { corners }: NewHem): Hips =>
  forBothSides((side) => {
    const straight = new Array<number>(box.height).fill(
      corners[side].x - SIGN[side] * WAIST.inHem * body.span,
    );
    return (
      hipLineOf(body, box, corners, side) ?? { smooth: straight, outline: straight, hasBump: [] }
    );
  });
