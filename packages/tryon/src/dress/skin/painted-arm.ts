import { ARM_REGION, type Body } from '../../body/types.ts';
import { dot, point, scale, type Side, turned, unit } from '../../geometry/point.ts';
import { bump, mix, smoothMax, smoothstep } from '../../geometry/scalar.ts';
import { smoothSeries, valueAt } from '../../geometry/series.ts';
import { POSITIONS } from '../figure/anatomy.ts';
import { frameAt, innerEdgeAt } from '../figure/limb.ts';
import { SIGN } from '../figure/probe.ts';
import { fromShoulders, sliceAt } from '../figure/trunk.ts';
import type { Figure } from '../figure/types.ts';
import type { Fitting } from '../types.ts';
import { clothedAt, type Torso } from './bare-shoulders.ts';
import { limbForms } from './limb-forms.ts';
import { limbGauge, type LimbPlace } from './limb-gauge.ts';
import { ARM_MARKS } from './marks.ts';
import { type Form, mixForms, type SkinLamp } from './skin-lamp.ts';

/** The model has no hand, so it ends at this position, or just past a cuff that is longer. */
const WRIST = 2.05;
/** Arms are painted this far past the worn cuff, to blend into the real skin. */
const OVERLAP = 0.35;
/** In spans: how far the bare shoulder's tip lies below the worn one, and how widely it is rounded. */
const SHOULDER = { drop: 0.01, rounding: 0.17 };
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
function pastTrunk({ span }: Body, { trunk, arms }: Figure, side: Side, sideLight: number) {
  const [arm, sign] = [arms[side], SIGN[side]];
  const depth = TRUNK_SHADE.depth + TRUNK_SHADE.onLitArm * sign * sideLight;
  const shades = POSITIONS.map((position) => {
    const { out } = frameAt(arm, position);
    const edge = fromShoulders(trunk, innerEdgeAt(arm, position));
    const gap = (sign * edge.across - sliceAt(trunk, edge.depth).reach[side]) / span;
    const facesTrunk = Math.max(0, sign * out.x);
    return depth * facesTrunk * bump(gap, TRUNK_SHADE.reach) * smoothstep(0.1, 0.45, position);
  });
  const smooth = smoothSeries(shades, 8);
  return ({ position, across }: LimbPlace) =>
    1 - valueAt(smooth, (position / 2) * (smooth.length - 1)) * smoothstep(0.3, -1.2, across) ** 2;
}

/** The slope of the shoulder, under which a hanging arm is rounded off. */
function slopeOver({ span }: Body, { shoulders, arms }: Figure, side: Side) {
  const { neck, tip } = shoulders[side];
  const slope = unit(point(tip.x - neck.x, tip.y + SHOULDER.drop * span - neck.y));
  const down = scale(turned(slope), SIGN[side]);
  return dot(frameAt(arms[side], 0).along, down) > 0.3
    ? { neck, down, rounding: SHOULDER.rounding * span }
    : undefined;
}

/** A bare arm, from inside a sleeve that ends at a position, or with none, from the shoulder. */
export function paintedArm(
  { body, figure, ambience }: Fitting,
  lamp: SkinLamp,
  side: Side,
  sleeveEnd: number,
) {
  const [arm, region, hem] = [figure.arms[side], ARM_REGION[side], body.wornSleeve[side]];
  const besideTrunk = pastTrunk(body, figure, side, ambience.sideLight);
  const cuffShade = sleeveEnd > 0 ? CUFF_SHADE.depth : 0;
  const reached = (place: LimbPlace) =>
    besideTrunk(place) *
    (1 - cuffShade * smoothstep(CUFF_SHADE.reach, 0, place.position - sleeveEnd));
  return {
    arm,
    region,
    placeOf: limbGauge(arm),
    slope: slopeOver(body, figure, side),
    formAt: limbForms(body, arm, { region, hem, marks: ARM_MARKS, reached }, lamp),
    start: sleeveEnd > 0 ? sleeveEnd - 0.25 : -Infinity,
    // The worn top may have hidden all of an arm that peeps out.
    end: Math.max(hem + OVERLAP / 2, arm.peepsOut ? WRIST : Math.min(WRIST, hem + OVERLAP)),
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
