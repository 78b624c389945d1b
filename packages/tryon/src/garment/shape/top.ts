import { forBothSides, type Pair, point, type Point, SIDES } from '../../geometry/point.ts';
import { interpolate, steps } from '../../geometry/series.ts';
import { boundsOf } from '../../raster/box.ts';
import { keepComponents } from '../../raster/components.ts';
import { open } from '../../raster/morphology.ts';
import { subset } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';
import { findLabel } from '../blemishes.ts';
import type { Flat } from '../cutout/straighten.ts';
import type { Edges } from './edges.ts';
import type { Half } from './half.ts';
import { aboveNeckband } from './neckband.ts';
import { findNeckline } from './neckline.ts';
import { withNotch } from './notch.ts';
import { findShoulders, type ShoulderPoints } from './shoulders.ts';

// Lengths are in chests: the distance from the axis to the armpit.
/** A collar at least this wide and tall is a hood. */
const HOOD = { foot: 0.5, height: 0.42 };
/** Worn down, a hood is a roll round the neck, of this half width and height, crossing this low. */
const ROLL = { neck: 0.4, height: 0.22, crossing: 0.2 };
/** With no straps, the wearer's neck and shoulder are this far out, and this far above the armpit. */
const BARE = { neck: point(0.42, 1.3), shoulder: point(0.95, 1.1), armpit: 0.15 };

/** How a garment ends at the top. Seams and shoulders are in their halves' coordinates. */
export interface Top {
  seams: Pair<Point[]>;
  shoulders: Pair<Omit<ShoulderPoints, 'crest'>>;
  neckFront: Point;
  /** The cloth that shows when it is worn. */
  front: Mask;
}

export function readTop(
  flat: Flat,
  halves: Pair<Half>,
  seams: Pair<Point[]>,
  edges: Edges,
  hasSleeves: boolean,
): Top {
  const chest = (seams.left[0].x + seams.right[0].x) / 2;
  if (!hasSleeves && SIDES.every((side) => isStrapless(halves[side], chest))) {
    return bareShouldered(flat, halves, seams, chest);
  }
  const shoulders = findShoulders(halves, seams, hasSleeves);
  const isHood = ({ neck, crest }: ShoulderPoints) =>
    neck.x > HOOD.foot * chest && neck.y - crest.y > HOOD.height * chest;
  if (isHood(shoulders.left) && isHood(shoulders.right))
    return { seams, ...withHoodDown(flat, halves, shoulders, chest) };

  let found = findNeckline(halves, shoulders, chest, edges);
  // A label is sewn to the back, so an outline with one beneath it is not the front's.
  const label =
    found.length === 1 &&
    boundsOf(findLabel(flat.picture, flat.mask, { neckFront: found[0], chest: 2 * chest }));
  if (label) found = findNeckline(halves, shoulders, chest, edges, label.top + label.height);
  if (found.length === 1) return { seams, shoulders, neckFront: found[0], front: flat.mask };
  const neckline = withNotch(aboveNeckband(found, flat, chest), flat, chest);
  const neckFront = neckline.reduce((a, b) => (b.y > a.y ? b : a));
  const front = below(flat.mask, neckline);
  // Cutting through a collar can leave horns on it.
  const blunt = open(front, 0.025 * chest);
  const base = Math.min(shoulders.left.neck.y, shoulders.right.neck.y) * front.width;
  front.data.set(blunt.data.subarray(0, base));
  const ends = { left: neckline[0], right: neckline[neckline.length - 1] };
  const onCloth = forBothSides((side) => {
    const { neck, shoulder } = shoulders[side];
    const end = point(Math.abs(ends[side].x - flat.axis), ends[side].y);
    return { shoulder, neck: end.x > neck.x && end.x < shoulder.x - 0.1 * chest ? end : neck };
  });
  return { seams, shoulders: onCloth, neckFront, front };
}

/** It narrows straight from bust to waist, with no armhole, sloping shoulder or scooped neck. */
function isStrapless({ top, outer }: Half, chest: number): boolean {
  const edge = steps(0, 0.9 * chest, 10).map((x) => top[Math.round(x)]);
  const first = Math.min(...edge);
  const widthAt = (depth: number) => outer[Math.round(first + depth * chest)] ?? 0;
  const waist = widthAt(1.3);
  const hasHighWaist =
    waist < Math.min(widthAt(0.4), widthAt(0.7)) &&
    (widthAt(2.6) < 0.2 * chest || widthAt(2.6) > waist);
  const isScooped = edge[3] - Math.min(edge[8], edge[9]) > 0.1 * chest;
  return !isScooped && edge[9] - first < 0.18 * chest && hasHighWaist;
}

function bareShouldered(
  { mask }: Flat,
  halves: Pair<Half>,
  seams: Pair<Point[]>,
  chest: number,
): Top {
  const whole = forBothSides((side) => {
    const { top, outer } = halves[side];
    const rows = steps(top[Math.round(0.9 * chest)] + BARE.armpit * chest, seams[side][0].y - 8, 8);
    return [...rows.map((y) => point(outer[Math.round(y)], y)), ...seams[side]];
  });
  const shoulders = forBothSides((side) => {
    const [armpit] = whole[side];
    const above = ({ x, y }: Point) => point(x * armpit.x, armpit.y - y * armpit.x);
    return { neck: above(BARE.neck), shoulder: above(BARE.shoulder) };
  });
  return {
    seams: whole,
    shoulders,
    neckFront: halves.left.place(point(0, halves.left.top[0])),
    front: mask,
  };
}

function withHoodDown(
  { mask }: Flat,
  halves: Pair<Half>,
  found: Pair<ShoulderPoints>,
  chest: number,
): Omit<Top, 'seams'> {
  const neck = ROLL.neck * chest;
  const base = (found.left.neck.y + found.right.neck.y) / 2 - 0.08 * chest;
  const top = base - ROLL.height * chest;
  const edges = forBothSides((side) => {
    const foot = found[side].neck;
    const opening = steps(0, 1, 12).map((t) =>
      point(
        0.85 * neck * Math.sin((t * Math.PI) / 2) ** 0.9,
        base + ROLL.crossing * chest - t ** 1.5 * (ROLL.crossing + ROLL.height) * chest,
      ),
    );
    const roll = steps(0.1, 1, 10).map((t) =>
      point(
        0.85 * neck + t * (foot.x + 0.08 * chest - 0.85 * neck),
        foot.y - (foot.y - top) * Math.sqrt(1 - t * t),
      ),
    );
    return [...opening, ...roll].map(halves[side].place);
  });
  const front = below(mask, [...edges.left.toReversed(), ...edges.right.slice(1)]);
  const shoulders = forBothSides((side) => ({
    neck: point(neck, base),
    shoulder: found[side].shoulder,
  }));
  return { shoulders, neckFront: edges.left[0], front };
}

/** The cloth beneath and beside a line that runs from left to right. */
function below(mask: Mask, line: Point[]): Mask {
  const [xs, ys] = [line.map(({ x }) => x), line.map(({ y }) => y)];
  const edge = Array.from({ length: mask.width }, (_, x) =>
    x < xs[0] || x > xs[xs.length - 1] ? 0 : interpolate(xs, ys, x),
  );
  const front = subset(mask, (_, x, y) => y + 0.5 >= edge[x]);
  return keepComponents(front, (part, largest) => part.area > 0.03 * largest);
}
