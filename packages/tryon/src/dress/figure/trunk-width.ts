import { ARM_REGION, Region, type Body } from '../../body/types.ts';
import { distance, scale, SIDES, type Pair, type Point, type Side } from '../../geometry/point.ts';
import { median, smoothSeries } from '../../geometry/series.ts';
import { inFrame } from '../../raster/resample.ts';
import { isSkinBehind } from './behind.ts';
import { mostReach, usualReach } from './build.ts';
import { locate } from './limb.ts';
import { trimLooseTop, type Width } from './loose-top.ts';
import { OUT_OF_FRAME, regionAt, SIGN, stepFrom } from './probe.ts';
import { SIDE_ON } from './turn.ts';
import type { Arm, Row } from './types.ts';

/** The trunk runs on this many spans beneath an arm that hides its edge. */
const BENEATH_ARM = 0.04;
/** A bare arm that shows less than this many spans only peeps out from behind the trunk. */
const PEEPING_ARM = 0.16;
/** In spans: cloth leaves room for this much round a wrist, even where it hides the hand. */
const WRIST = 0.15;
/** On the far side the trunk hides the arm, so it is as wide as it looks, or this share of the model. */
const FAR_SIDE = 0.8;
/** A far arm whose worn `sleeve` is shorter than this holds the cloth in down `to` this position. */
const HELD = { sleeve: 1.3, to: 0.75 };
/** In spans: less of a far forearm than this is a sliver, and is better covered. */
const SLIVER = 0.05;
/** Below the crotch the legs may part, so background no longer ends a slice. */
const LEVEL = { ribs: -0.52, waist: -0.45, crotch: 0.1 };

/** Each row takes the median of this many above and below. A wrist presses on only two. */
const STEADYING = { reach: 2, room: 1 };

const steady = (values: number[], rows: number) =>
  values.map((_, i) => median(values.slice(Math.max(0, i - rows), i + rows + 1)));

interface WornSleeve {
  arm: Arm;
  end: number;
}

/** How far a point is from the nearest worn sleeve's bones, in that arm's radii. */
const radiiToSleeve = (sleeves: WornSleeve[], p: Point) =>
  Math.min(
    ...sleeves.map(({ arm, end }) => {
      const { position, radii } = locate(arm, p);
      const isShown = position <= end + 0.1 && !(arm.isBehind && position > 1);
      return isShown && position < 2 ? radii : Infinity;
    }),
  );

/** The least and most that the trunk can reach along one ray, and how much bare arm lies beyond it. */
function boundsAlong(
  body: Body,
  sleeves: WornSleeve[],
  from: Point,
  direction: Point,
  level: number,
) {
  const limit = body.span * mostReach(level);
  const stride = 1 + body.span / 200;
  let [seen, skin, passedArm] = [0, 0, false];
  for (let length = 0; length < limit; length += stride) {
    const p = stepFrom(from, direction, length);
    const region = regionAt(body, p);
    let isTrunk = region === Region.TorsoSkin || region === Region.LegSkin;
    if (region === OUT_OF_FRAME) return { least: seen, most: limit, skin: 0 };
    if (region === Region.Background && level < LEVEL.crotch && seen > 0) {
      return { least: seen, most: length - stride / 2, skin };
    }
    if (region === Region.LeftArm || region === Region.RightArm) skin += stride;
    if (region === Region.LowerCloth && level > LEVEL.waist) isTrunk = true;
    else if (region === Region.UpperCloth || region === Region.LowerCloth) {
      // Beyond an arm, cloth near it is more likely its sleeve than the trunk again.
      isTrunk = radiiToSleeve(sleeves, p) > (passedArm ? 2 : 1);
      passedArm ||= !isTrunk;
    }
    if (isTrunk) [seen, skin] = [length, 0];
  }
  return { least: seen, most: level < LEVEL.crotch || seen === 0 ? limit : seen, skin: 0 };
}

/** Widens the rows at and just above the lower garment's edge, or a belt or a hip would stick out. */
function clearLower(
  body: Body,
  side: Side,
  rows: Row[],
  seen: Width[],
  reaches: number[],
): number[] {
  const lower = rows.map(({ centre, across, level }, i) => {
    const edge = stepFrom(centre, across, SIGN[side] * (seen[i].reach - 2));
    const isAtHips = level > LEVEL.waist && level < LEVEL.crotch;
    return isAtHips && regionAt(body, edge) === Region.LowerCloth ? seen[i].reach : 0;
  });
  // A row that an arm presses on keeps its own width.
  const ahead = (i: number) => (seen[i].room < Infinity ? 0 : 2);
  return reaches.map((reach, i) => Math.max(reach, ...lower.slice(i, i + 1 + ahead(i))));
}

/** For each row on one side: how far the trunk reaches, and how far cloth may. */
export function measureWidths(body: Body, arms: Pair<Arm>, side: Side, rows: Row[], turn: number) {
  const { span } = body;
  const isSideOn = Math.abs(turn) > SIDE_ON;
  const sleeves = isSideOn
    ? []
    : SIDES.map((each) => ({ arm: arms[each], end: body.wornSleeve[each] }));
  const modelAt = (level: number) => span * usualReach(level, turn);
  const beneath = BENEATH_ARM * span;
  const measured = rows.map(({ centre, across, level }): Width => {
    const { least, most, skin } = boundsAlong(
      body,
      sleeves,
      centre,
      scale(across, SIGN[side]),
      level,
    );
    const beyond = stepFrom(centre, across, SIGN[side] * most);
    if (skin > 2 && most - least < PEEPING_ARM * span) {
      const { position } = locate(arms[side], beyond);
      const { isBehind, isFar, showsHand, joints } = arms[side];
      if (isFar && position > 1 && most - least < SLIVER * span)
        return { reach: most, room: Infinity };
      const isHand = position >= 2;
      const isPastWrist = isHand && distance(beyond, joints[2]) > WRIST * span;
      if (isPastWrist && isBehind && !showsHand) return { reach: most, room: Infinity };
      return isHand
        ? { reach: least + skin / 3, room: least + skin / 2 }
        : { reach: least, room: least };
    }
    // An arm that passes behind the trunk leaves its edge in view, and holds the cloth to it.
    const edge = stepFrom(centre, across, SIGN[side] * (least + beneath));
    const isOnArm = regionAt(body, edge) === ARM_REGION[side];
    if (isOnArm && isSkinBehind(arms[side], locate(arms[side], edge).position))
      return { reach: least, room: least };
    const guess = arms[side].isFar
      ? Math.max(least, FAR_SIDE * modelAt(level))
      : Math.max(least + beneath, modelAt(level));
    const reach = Math.min(most, guess);
    // A far upper arm holds the cloth in, or nothing of it would show.
    const { position, radii } = locate(arms[side], edge);
    const isHeld =
      !isSideOn &&
      arms[side].isFar &&
      body.wornSleeve[side] < HELD.sleeve &&
      position < HELD.to &&
      radii < 1;
    return { reach, room: isHeld ? reach : Infinity };
  });

  const trimmed = isSideOn ? measured : trimLooseTop(body, arms[side], side, rows, measured);
  const lastSeen = rows.findLastIndex(({ centre }) => inFrame(body.photo, centre));
  const continued = trimmed.map(({ reach }, i) =>
    i < lastSeen || lastSeen < 1 ? reach : Math.max(reach, measured[lastSeen - 1].reach),
  );
  const reaches = steady(continued, STEADYING.reach);
  // Above the ribs, any extra width is a sleeve.
  const ribs = rows.findIndex(({ level }) => level > LEVEL.ribs);
  const chest = Math.max(reaches[ribs] + beneath / 3, modelAt(-1));
  const bounded = reaches.map((reach, i) => (i < ribs ? Math.min(reach, chest) : reach));
  return {
    reach: smoothSeries(clearLower(body, side, rows, trimmed, bounded), 3),
    room: steady(
      trimmed.map(({ room }) => room),
      STEADYING.room,
    ),
  };
}
