import { Region, type Body } from '../../body/types.ts';
import {
  between,
  distance,
  point,
  type Point,
  scale,
  type Side,
  SIDES,
  subtract,
  turned,
  unit,
} from '../../geometry/point.ts';
import { atIndex, smoothLine } from '../../geometry/polyline.ts';
import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { steps } from '../../geometry/series.ts';
import { inFrame } from '../../raster/resample.ts';
import { SIGN } from '../figure/probe.ts';
import { depthOfLevel, onTrunk, sliceAt } from '../figure/trunk.ts';
import type { Figure } from '../figure/types.ts';

/** A leg is measured from the hip (0) through the knee (1) to a little past the ankle (2). */
export const LAST_POSITION = 2.25;
export const POSITIONS = steps(0, LAST_POSITION, 46);
export const LEG_REGIONS: number[] = [Region.LowerCloth, Region.LegSkin];

/** A thigh shows where it points when the frame cuts it between these positions, and it, or the pair, is this many spans wide. */
const THIGH = { from: 0.3, to: 1.2, thinnest: 0.25, narrowestPair: 0.7 };
/** In spans: how far thighs that touch may move a knee. They could be a skirt. */
const MOST_TOGETHER = 0.25;
/** In spans: the least half width of the hip joints, which meet in a side view. */
const NARROWEST_HIPS = 0.12;
/** In spans: an ankle this far below the frame is still placed well by the pose model. */
const JUST_OUT = 0.3;

/** At each of the `POSITIONS`: the leg's centre, and a unit vector away from the other leg. */
export type Axis = { centre: Point; out: Point }[];

/** The stretches of a row that are leg. A hand may lie across one, so only the background ends it. */
function legsInRow({ regions: { width, data }, span }: Body, y: number) {
  const stretches: { from: number; to: number }[] = [];
  for (let x = 0, isOnLeg = false; x < width; x++) {
    if (data[y * width + x] === Region.Background) isOnLeg = false;
    if (!LEG_REGIONS.includes(data[y * width + x])) continue;
    if (isOnLeg) stretches[stretches.length - 1].to = x;
    else stretches.push({ from: x, to: x });
    isOnLeg = true;
  }
  return stretches.filter(({ from, to }) => to - from > THIGH.thinnest * span);
}

/** Moves a knee that is out of frame to where its thigh points as it leaves the frame. */
function aimThigh(body: Body, hip: Point, knee: Point, side: Side): Point {
  const y = body.photo.height - 2;
  const shown = (y - hip.y) / (knee.y - hip.y);
  const thighs = shown > THIGH.from && shown < THIGH.to ? legsInRow(body, y) : [];
  if (thighs.length !== 1 && thighs.length !== 2) return knee;
  const areApart = thighs.length === 2;
  const { from, to } = thighs[areApart && side === 'right' ? 1 : 0];
  if (!areApart && to - from < THIGH.narrowestPair * body.span) return knee;
  const middle = mix(from, to, areApart ? 0.5 : 0.5 + SIGN[side] / 4);
  const most = areApart ? Infinity : MOST_TOGETHER * body.span;
  return point(clamp(hip.x + (middle - hip.x) / shown, knee.x - most, knee.x + most), knee.y);
}

/** A smooth line through the joints. Out of frame, a leg carries on as it was going, and then straight down. */
export function axisOf(body: Body, { trunk }: Figure, side: Side): Axis {
  const { pose, photo, span } = body;
  const halfHips = Math.max(distance(pose.hip.left, pose.hip.right) / 2, NARROWEST_HIPS * span);
  const guess = (level: number, share: number) =>
    onTrunk(trunk, SIGN[side] * share * halfHips, depthOfLevel(trunk, level));
  const hip = guess(0, 1);
  const seesKnees = SIDES.every((each) => inFrame(photo, pose.knee[each]));
  const knee = seesKnees ? pose.knee[side] : aimThigh(body, hip, guess(1, 0.9), side);
  const seesAnkle = seesKnees && pose.ankle[side].y < photo.height + JUST_OUT * span;
  const ankle = seesAnkle
    ? pose.ankle[side]
    : point(knee.x, knee.y + trunk.depth.ankle - trunk.depth.knee);

  const centres = smoothLine(
    POSITIONS.map((position) => atIndex([hip, knee, ankle], position)),
    4,
  );
  const acrossHips = scale(sliceAt(trunk, trunk.depth.hip).across, SIGN[side]);
  return centres.map((centre, i) => {
    const along = unit(subtract(atIndex(centres, i + 3), atIndex(centres, i - 3)));
    const square = scale(turned(along), -SIGN[side]);
    return { centre, out: unit(between(acrossHips, square, smoothstep(-0.15, 0.5, POSITIONS[i]))) };
  });
}
