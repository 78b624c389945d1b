import { ARM_REGION, type Body } from '../../../body/types.ts';
import { dot, point, scale, turned, unit } from '../../../geometry/point.ts';
import { bump, clamp, mix, smoothMax, smoothstep } from '../../../geometry/scalar.ts';
import { smoothSeries, valueAt } from '../../../geometry/series.ts';
import { frameAt, innerEdgeAt, isHanging } from '../../figure/limb.ts';
import { SIGN } from '../../figure/probe.ts';
import { fromShoulders, sliceAt } from '../../figure/trunk.ts';
import type { Figure } from '../../figure/types.ts';
import type { UnderlayRequest } from '../../types.ts';
import { isBelowArmhole, limbGauge, type LimbPlace } from '../limb-gauge.ts';
import { ARM, POSITIONS } from './anatomy.ts';
import type { BareArm } from './bare-arm.ts';
import { clothedAt, type Torso } from './bare-shoulders.ts';
import { HAND_BEGINS } from './into-hand.ts';
import { limbForms } from './limb-colours.ts';
import { type Form, mixForms } from './skin-lamp.ts';

/** Arms are painted this far past the worn cuff, to blend into the real skin. */
const OVERLAP = 0.35;
/** The model has no hand, so real skin past this position is left as it is. */
const LAST_PAINTED = 2.1;
/**
 * In spans: how far the bare shoulder's tip lies below the worn one, and how widely it is rounded.
 * It has its `end` at a position on the arm.
 */
const SHOULDER = { drop: 0.01, rounding: 0.17, end: 0.2 };
/**
 * An upper arm that points less steeply down is raised, and the garment's shoulder lies on it up to
 * the position `clear`.
 */
const RAISED = { steepness: 0.5, clear: 0.2 };
/** In radii: an elbow's crook reaches this far from its crease. */
const CROOK = 1;
/** The position of the knuckles. */
const KNUCKLES = 2.5;
/**
 * In spans: how softly the arm's colour runs into the shoulder's, and how widely the corner between
 * their outlines is filled.
 */
const JOIN = { softness: 0.09, fillet: 0.05 };
/** The armpit's crease deepens between these positions, and takes this share of the light from the chest beside it. */
const CREASE = { from: 0.14, to: 0.34, shade: 0.4 };
/**
 * Within about `reach` spans of the trunk, an arm's inner edge loses the share `depth` of its light;
 * more if the arm is on the lit side, where that edge faces away from the light.
 */
const TRUNK_SHADE = { reach: 0.2, depth: 0.45, onLitArm: 0.15 };

/** An arm loses the share `depth` of its light as it goes into a sleeve, over this `reach` along it. */
const CUFF_SHADE = { depth: 0.3, reach: 0.22 };

/** Gives a function that tells what share of the light reaches a place on an arm past the trunk. */
function pastTrunk({ span }: Body, { trunk }: Figure, arm: BareArm, sideLight: number) {
  const sign = SIGN[arm.side];
  const depth = TRUNK_SHADE.depth + TRUNK_SHADE.onLitArm * sign * sideLight;
  const shades = POSITIONS.map((position) => {
    const { out } = frameAt(arm, position);
    const edge = fromShoulders(trunk, innerEdgeAt(arm, position));
    const gap = (sign * edge.across - sliceAt(trunk, edge.depth).reach[arm.side]) / span;
    const facesTrunk = Math.max(0, sign * out.x);
    return depth * facesTrunk * bump(gap, TRUNK_SHADE.reach) * smoothstep(0.1, 0.45, position);
  });
  const smooth = smoothSeries(shades, 8);
  return ({ position, across }: LimbPlace) =>
    1 - valueAt(smooth, (position / 2) * (smooth.length - 1)) * smoothstep(0.3, -1.2, across) ** 2;
}

/** The slope of the shoulder, under which a hanging arm is rounded off. */
function slopeOver({ span }: Body, { shoulders }: Figure, arm: BareArm) {
  const { neck, tip } = shoulders[arm.side];
  const slope = unit(point(tip.x - neck.x, tip.y + SHOULDER.drop * span - neck.y));
  const down = scale(turned(slope), SIGN[arm.side]);
  return dot(frameAt(arm, 0).along, down) > 0.3
    ? { neck, down, rounding: SHOULDER.rounding * span }
    : undefined;
}

/** A bare arm, with the stretch of it that this garment needs painted. */
export function paintedArm({ body, figure, scene, fit, cut }: UnderlayRequest, arm: BareArm) {
  const { side, shown, peepsOut, cuff } = arm;
  const region = ARM_REGION[side];
  const overlap = clamp(LAST_PAINTED - cuff, OVERLAP / 3, OVERLAP);
  const besideTrunk = pastTrunk(body, figure, arm, scene.sideLight);
  const cuffShade = cut.sleeve === 'none' ? 0 : CUFF_SHADE.depth;
  const reached = (place: LimbPlace) =>
    besideTrunk(place) *
    (1 - cuffShade * smoothstep(CUFF_SHADE.reach, 0, place.position - fit.sleeveEnd[side]));
  return {
    arm,
    region,
    isBent: !isHanging(arm),
    placeOf: limbGauge(arm),
    slope: slopeOver(body, figure, arm),
    formAt: limbForms(body, arm, { region, hem: cuff, marks: ARM.marks, reached }, scene),
    start: cut.sleeve === 'none' ? -Infinity : fit.sleeveEnd[side] - 0.3,
    end: peepsOut && arm.isSeen ? KNUCKLES : cuff + overlap,
    fade: overlap / 2,
    // A loose top may have hidden more of an arm that hangs behind it.
    guessedEnd: Math.max(
      cuff + OVERLAP,
      isHanging(arm) && (shown < Infinity || peepsOut) ? KNUCKLES : 0,
    ),
    // A hand's own outline is always true.
    trimmedTo:
      cuff >= HAND_BEGINS
        ? cuff - 0.15
        : Math.max(shown < Infinity && !peepsOut ? 0 : 2, cuff + 0.08),
    inFront: {
      from: Math.max(
        fit.sleeveEnd[side] - 0.15,
        frameAt(arm, 0).along.y < RAISED.steepness ? RAISED.clear : -1,
      ),
      to: Math.min(cuff + OVERLAP, arm.isBehind ? 1 : Infinity),
    },
  };
}

export type PaintedArm = ReturnType<typeof paintedArm>;

/** Where a pixel lies on the arm, whose top is rounded off under the shoulder. */
export function placeOnArm({ placeOf, slope }: PaintedArm, x: number, y: number): LimbPlace {
  const place = placeOf(x, y);
  if (!slope || place.position > 0.5) return place;
  const below = (x - slope.neck.x) * slope.down.x + (y - slope.neck.y) * slope.down.y;
  place.depth = -smoothMax(-below, -place.depth, slope.rounding);
  return place;
}

/** Whether the real outline gives way to the painted one. In an elbow's crook, what sticks out is the other bone's flesh. */
export const isTrimmed = (
  { trimmedTo, isBent }: PaintedArm,
  { position, fromCrease }: LimbPlace,
): boolean => position > SHOULDER.end && position < trimmedTo && !(isBent && fromCrease < CROOK);

export const isOverTrunk = ({ arm: { shown }, inFront }: PaintedArm, place: LimbPlace): boolean =>
  place.depth > 0 &&
  (place.across > 0 ? place.depth < shown : shown === Infinity) &&
  place.position > inFront.from &&
  place.position < inFront.to &&
  isBelowArmhole(place);

/** The arm grows out of the shoulder, with no edge between them above the armpit. */
export function joinArm(
  torso: Torso | undefined,
  { position, depth }: LimbPlace,
  form: Form,
  span: number,
  isInFront: boolean,
): Torso {
  if (!torso) return { form, depth, belowSkin: -span };
  const softly = smoothstep(
    -JOIN.softness * span,
    JOIN.softness * span,
    depth - torso.depth + position * 0.2 * span,
  );
  // An arm that is behind the trunk shows only at its edge.
  const overTorso = isInFront ? depth : Math.min(depth, 0.1 * span - torso.depth);
  const sharply = Math.max(smoothstep(-1, 1, overTorso), smoothstep(1, -1, torso.depth));
  const parted = Math.max(clothedAt(torso), smoothstep(CREASE.from, CREASE.to, position));
  const share = mix(softly, sharply, parted);
  const joined = mixForms(torso.form, form, share);
  joined.light *= 1 - CREASE.shade * parted * (1 - share) * smoothstep(-0.08 * span, 0, overTorso);
  // The two outlines meet in a curve, not a notch.
  const fillet = JOIN.fillet * span * (1 - clothedAt(torso));
  return {
    form: joined,
    depth: smoothMax(depth, torso.depth, fillet),
    belowSkin: share > 0.5 && parted > 0.5 ? -span : torso.belowSkin,
  };
}
