import { Region, type Body } from '../../body/types.ts';
import { scale, SIDES, type Pair, type Point, type Side } from '../../geometry/point.ts';
import { mix } from '../../geometry/scalar.ts';
import { interpolate, median, smoothSeries } from '../../geometry/series.ts';
import { inFrame } from '../../raster/resample.ts';
import { locate } from './limb.ts';
import { OUT_OF_FRAME, regionAt, SIGN, stepFrom } from './probe.ts';
import { breadthOf, SIDE_ON } from './turn.ts';
import type { Arm } from './types.ts';

/** An average body's half width in spans, by level, and the most that any body has. */
const MODEL = {
  level: [-1, -0.7, -0.35, 0, 0.3, 1, 2],
  reach: [0.45, 0.45, 0.4, 0.5, 0.52, 0.42, 0.36],
  most: [0.6, 0.72, 0.85, 0.95, 1.05, 1.4, 1.7],
};
/** The trunk runs on this many spans beneath an arm that hides its edge. */
const BENEATH_ARM = 0.04;
/** A bare arm that shows less than this many spans only peeps out from behind the trunk. */
const PEEPING_ARM = 0.16;
/** On the far side the trunk hides the arm, so it is as wide as it looks, or this share of the model. */
const FAR_SIDE = 0.8;
/** Of a worn top's width beyond the hips and beyond `from` spans, this share is taken for body. */
const LOOSE = { from: 0.5, kept: 0.4 };
/** Below the crotch the legs may part, so background no longer ends a slice. */
const LEVEL = { ribs: -0.52, crotch: 0.1 };

export interface Row {
  centre: Point;
  across: Point;
  level: number;
}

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
  const limit = body.span * interpolate(MODEL.level, MODEL.most, level);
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
    if (region === Region.UpperCloth || region === Region.LowerCloth) {
      // Beyond an arm, cloth near it is more likely its sleeve than the trunk again.
      isTrunk = radiiToSleeve(sleeves, p) > (passedArm ? 2 : 1);
      passedArm ||= !isTrunk;
    }
    if (isTrunk) [seen, skin] = [length, 0];
  }
  return { least: seen, most: level < LEVEL.crotch || seen === 0 ? limit : seen, skin: 0 };
}

/** A worn top that stands out beyond both the hips and the model is mostly air. */
function trimLooseTop(body: Body, side: Side, rows: Row[], reaches: number[]): number[] {
  const edgeRegions = rows.map(({ centre, across }, i) =>
    regionAt(body, stepFrom(centre, across, 0.88 * SIGN[side] * reaches[i])),
  );
  const hips = reaches.filter(
    (_, i) => Math.abs(rows[i].level) < 0.35 && edgeRegions[i] === Region.LowerCloth,
  );
  if (hips.length === 0) return reaches;
  const snug = Math.max(median(hips), LOOSE.from * body.span);
  return reaches.map((reach, i) =>
    edgeRegions[i] === Region.UpperCloth && reach > snug ? mix(snug, reach, LOOSE.kept) : reach,
  );
}

/** For each row on one side: how far the trunk reaches, and how far cloth may. */
export function measureWidths(body: Body, arms: Pair<Arm>, side: Side, rows: Row[], turn: number) {
  const { span } = body;
  const isSideOn = Math.abs(turn) > SIDE_ON;
  const sleeves = isSideOn
    ? []
    : SIDES.map((each) => ({ arm: arms[each], end: body.wornSleeve[each] }));
  const modelAt = (level: number) =>
    breadthOf(turn) * span * interpolate(MODEL.level, MODEL.reach, level);
  const beneath = BENEATH_ARM * span;
  const measured = rows.map(({ centre, across, level }) => {
    const { least, most, skin } = boundsAlong(
      body,
      sleeves,
      centre,
      scale(across, SIGN[side]),
      level,
    );
    const beyond = stepFrom(centre, across, SIGN[side] * most);
    if (skin > 2 && most - least < PEEPING_ARM * span) {
      const isHand = locate(arms[side], beyond).position >= 2;
      return isHand
        ? { reach: least + skin / 3, room: least + skin / 2 }
        : { reach: least, room: least + skin / 5 };
    }
    const guess = arms[side].isFar
      ? Math.max(least, FAR_SIDE * modelAt(level))
      : Math.max(least + beneath, modelAt(level));
    return { reach: Math.min(most, guess), room: Infinity };
  });

  const found = measured.map(({ reach }) => reach);
  const trimmed = isSideOn ? found : trimLooseTop(body, side, rows, found);
  const lastSeen = rows.findLastIndex(({ centre }) => inFrame(body.photo, centre));
  const continued = trimmed.map((reach, i) =>
    i < lastSeen || lastSeen < 1 ? reach : Math.max(reach, found[lastSeen - 1]),
  );
  const steady = (values: number[]) =>
    values.map((_, i) => median(values.slice(Math.max(0, i - 2), i + 3)));
  const reaches = steady(continued);
  // Above the ribs, any extra width is a sleeve.
  const ribs = rows.findIndex(({ level }) => level > LEVEL.ribs);
  const chest = Math.max(reaches[ribs] + beneath / 3, modelAt(-1));
  return {
    reach: smoothSeries(
      reaches.map((reach, i) => (i < ribs ? Math.min(reach, chest) : reach)),
      3,
    ),
    room: steady(measured.map(({ room }) => room)),
  };
}
