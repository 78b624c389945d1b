import { ARM_REGION, isArm, Region, type Body } from '../../body/types.ts';
import { distance, scale, SIDES, type Pair, type Point, type Side } from '../../geometry/point.ts';
import { isSkinBehind } from './behind.ts';
import { mostReach, TRUNK_LEVEL, usualReach } from './build.ts';
import { locate } from './limb.ts';
import { OUT_OF_FRAME, regionAt, SIGN, stepFrom } from './probe.ts';
import { SIDE_ON } from './turn.ts';
import type { Arm, Row, Width } from './types.ts';

/** The trunk runs on this many spans beneath an arm that hides its edge. */
export const BENEATH_ARM = 0.04;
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
    // Below the crotch the legs may part, so background no longer ends a slice.
    if (region === Region.Background && level < TRUNK_LEVEL.crotch && seen > 0) {
      return { least: seen, most: length - stride / 2, skin };
    }
    if (isArm(region)) skin += stride;
    if (region === Region.LowerCloth && level > TRUNK_LEVEL.waist) isTrunk = true;
    else if (region === Region.UpperCloth || region === Region.LowerCloth) {
      // Beyond an arm, cloth near it is more likely its sleeve than the trunk again.
      isTrunk = radiiToSleeve(sleeves, p) > (passedArm ? 2 : 1);
      passedArm ||= !isTrunk;
    }
    if (isTrunk) [seen, skin] = [length, 0];
  }
  return { least: seen, most: level < TRUNK_LEVEL.crotch || seen === 0 ? limit : seen, skin: 0 };
}

type Bounds = ReturnType<typeof boundsAlong>;

/** A row on which only a strip of bare arm shows, whose outer edge is at `beyond`. */
function besideStrip(
  { span }: Body,
  arm: Arm,
  { least, most, skin }: Bounds,
  beyond: Point,
): Width {
  const { position } = locate(arm, beyond);
  const isSliver = arm.isFar && position > 1 && most - least < SLIVER * span;
  const isPastWrist = position >= 2 && distance(beyond, arm.joints[2]) > WRIST * span;
  if (isSliver || (isPastWrist && arm.isBehind && !arm.showsHand))
    return { reach: most, room: Infinity };
  return position < 2
    ? { reach: least, room: least }
    : { reach: least + skin / 3, room: least + skin / 2 };
}

/** How far the trunk reaches on one side of one row, and how far cloth may. */
export function findEdge(
  body: Body,
  arms: Pair<Arm>,
  side: Side,
  { centre, across, level }: Row,
  turn: number,
): Width {
  const { span, wornSleeve } = body;
  const arm = arms[side];
  const isSideOn = Math.abs(turn) > SIDE_ON;
  const sleeves = isSideOn ? [] : SIDES.map((each) => ({ arm: arms[each], end: wornSleeve[each] }));
  const outwards = scale(across, SIGN[side]);
  const bounds = boundsAlong(body, sleeves, centre, outwards, level);
  const { least, most, skin } = bounds;
  if (skin > 2 && most - least < PEEPING_ARM * span)
    return besideStrip(body, arm, bounds, stepFrom(centre, outwards, most));

  const beneath = least + BENEATH_ARM * span;
  const edge = stepFrom(centre, outwards, beneath);
  const { position, radii } = locate(arm, edge);
  // An arm that passes behind the trunk leaves its edge in view, and holds the cloth to it.
  if (regionAt(body, edge) === ARM_REGION[side] && isSkinBehind(arm, position))
    return { reach: least, room: least };

  const usual = span * usualReach(level, turn);
  const reach = Math.min(
    most,
    arm.isFar ? Math.max(least, FAR_SIDE * usual) : Math.max(beneath, usual),
  );
  // A far upper arm holds the cloth in, or nothing of it would show.
  const holds = arm.isFar && !isSideOn && wornSleeve[side] < HELD.sleeve;
  return { reach, room: holds && position < HELD.to && radii < 1 ? reach : Infinity };
}
