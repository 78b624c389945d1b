import { middle } from '../../../body/skeleton.ts';
import { ARM_REGION, type Body, Region } from '../../../body/types.ts';
import { dot, point, scale, SIDES, turned, unit } from '../../../geometry/point.ts';
import { atIndex } from '../../../geometry/polyline.ts';
import { bump, mix, smoothMax, smoothstep } from '../../../geometry/scalar.ts';
import { smoothSeries, valueAt } from '../../../geometry/series.ts';
import { boxAround } from '../../../raster/box.ts';
import { coarseAt } from '../../../raster/coarse.ts';
import type { Rgb } from '../../../raster/lab.ts';
import { union } from '../../../raster/sets.ts';
import { frameAt, isHanging, reachAt } from '../../figure/limb.ts';
import { SIGN, stepFrom } from '../../figure/probe.ts';
import { fromShoulders, onTrunk, sliceAt } from '../../figure/trunk.ts';
import type { Figure } from '../../figure/types.ts';
import { oncePerBody } from '../../once-per-body.ts';
import type { UnderlayRequest } from '../../types.ts';
import { isBelowArmhole, limbGauge, type LimbPlace, partOfLimb } from '../limb-gauge.ts';
import { mixRgb } from '../pixels.ts';
import { openingTest } from '../worn/neckline.ts';
import { ARM, POSITIONS } from './anatomy.ts';
import { type BareArm, bareArmsOf } from './bare-arm.ts';
import { type Torso, torsoModel } from './bare-shoulders.ts';
import { limbForms } from './limb-colours.ts';
import type { Painter } from './painter.ts';
import { colourOn, type Form, lightOn, mixForms, skinLamp } from './skin-lamp.ts';
import { softRegions } from './soft-regions.ts';

/** Arms are painted this far past the worn cuff, to blend into the real skin. */
const OVERLAP = 0.35;
/** In spans: how far the bare shoulder's tip lies below the worn one, and how widely it is rounded. */
const SHOULDER = { drop: 0.01, rounding: 0.17 };
/** The position of the knuckles. */
const KNUCKLES = 2.5;
/** In spans: how softly the arm's colour runs into the shoulder's. */
const JOIN = 0.09;
/** In spans: how widely the corner between their outlines is filled. */
const FILLET = 0.05;

/** The armpit's crease deepens between these positions, and takes this share of the light from the chest beside it. */
const CREASE = { from: 0.14, to: 0.34, shade: 0.4 };
/**
 * Within about `reach` spans of the trunk, an arm's inner edge loses the share `depth` of its light;
 * more if the arm is on the lit side, where that edge faces away from the light.
 */
const TRUNK_SHADE = { reach: 0.2, depth: 0.45, onLitArm: 0.15 };
/** In spans below the skin: a line of stitches darkens the under-layer by this share. */
const STITCHES = { at: 0.022, width: 0.005, shade: 0.09 };

const clothedAt = ({ belowSkin }: Torso) => smoothstep(-1.5, 0, belowSkin);

/** In spans: the person's outline is smoothed this much. */
const OUTLINE_SOFTNESS = 0.025;

/** Gives a function that tells roughly how many pixels inside the person's smoothed outline a point is. */
const outlineGaugeOf = oncePerBody((body: Body) => {
  const sigma = OUTLINE_SOFTNESS * body.span;
  const backdrop = softRegions(body, [Region.Background], OUTLINE_SOFTNESS);
  // Across a blurred edge, coverage changes by about two fifths for each sigma.
  return (x: number, y: number) => ((0.5 - coarseAt(backdrop, x, y)) * sigma) / 0.4;
});

/** The arm grows out of the shoulder, with no edge between them above the armpit. */
function joinArm(
  torso: Torso | undefined,
  { position, depth }: LimbPlace,
  form: Form,
  span: number,
  isInFront: boolean,
): Torso {
  if (!torso) return { form, depth, belowSkin: -span };
  const softly = smoothstep(-JOIN * span, JOIN * span, depth - torso.depth + position * 0.2 * span);
  // An arm that is behind the trunk shows only at its edge.
  const overTorso = isInFront ? depth : Math.min(depth, 0.1 * span - torso.depth);
  const sharply = Math.max(smoothstep(-1, 1, overTorso), smoothstep(1, -1, torso.depth));
  const parted = Math.max(clothedAt(torso), smoothstep(CREASE.from, CREASE.to, position));
  const share = mix(softly, sharply, parted);
  const joined = mixForms(torso.form, form, share);
  joined.light *= 1 - CREASE.shade * parted * (1 - share) * smoothstep(-0.08 * span, 0, overTorso);
  // The two outlines meet in a curve, not a notch.
  const fillet = FILLET * span * (1 - clothedAt(torso));
  return {
    form: joined,
    depth: smoothMax(depth, torso.depth, fillet),
    belowSkin: share > 0.5 && parted > 0.5 ? -span : torso.belowSkin,
  };
}

/** Gives a function that tells what share of the light reaches a place on an arm past the trunk. */
function pastTrunk({ span }: Body, { trunk }: Figure, arm: BareArm, sideLight: number) {
  const sign = SIGN[arm.side];
  const depth = TRUNK_SHADE.depth + TRUNK_SHADE.onLitArm * sign * sideLight;
  const shades = POSITIONS.map((position) => {
    const { centre, out } = frameAt(arm, position);
    const edge = fromShoulders(trunk, stepFrom(centre, out, -reachAt(arm, 'inner', position)));
    const gap = (sign * edge.across - sliceAt(trunk, edge.depth).reach[arm.side]) / span;
    const facesTrunk = Math.max(0, sign * out.x);
    return depth * facesTrunk * bump(gap, TRUNK_SHADE.reach) * smoothstep(0.1, 0.45, position);
  });
  const smooth = smoothSeries(shades, 8);
  return ({ position, across }: LimbPlace) =>
    1 - valueAt(smooth, (position / 2) * (smooth.length - 1)) * smoothstep(0.3, -1.2, across) ** 2;
}

/** Gives a function that rounds a hanging arm off under the slope of its shoulder. */
function shoulderRounder({ span }: Body, { shoulders }: Figure, arm: BareArm) {
  const { neck, tip } = shoulders[arm.side];
  const slope = unit(point(tip.x - neck.x, tip.y + SHOULDER.drop * span - neck.y));
  const down = scale(turned(slope), SIGN[arm.side]);
  const reach = SHOULDER.rounding * span;
  const hangs = dot(frameAt(arm, 0).along, down) > 0.3;
  return (place: LimbPlace, x: number, y: number): LimbPlace => {
    if (!hangs || place.position > 0.5) return place;
    const below = (x - neck.x) * down.x + (y - neck.y) * down.y;
    return { ...place, depth: -smoothMax(-below, -place.depth, reach) };
  };
}

/** The neck, the shoulders and any arms given, as they would be without the worn top. */
export function upperBodyPainter(
  request: UnderlayRequest,
  bareArms: BareArm[],
  underLayer: Rgb,
): Painter {
  const { body, figure, scene, fit, cut } = request;
  const { span, photo, pose, wornSleeve } = body;
  const isOpen = openingTest(request);
  const torsoAt = torsoModel(body, figure, scene.sideLight, bareArmsOf(body, figure).left.girth);
  const lamp = skinLamp(body, scene);
  const insideOutline = outlineGaugeOf(body);
  const arms = bareArms.map((arm) => ({
    ...arm,
    placeOf: limbGauge(arm),
    rounded: shoulderRounder(body, figure, arm),
    formAt: limbForms(
      body,
      arm,
      {
        region: ARM_REGION[arm.side],
        hem: wornSleeve[arm.side],
        marks: ARM.marks,
        reached: pastTrunk(body, figure, arm, scene.sideLight),
      },
      scene,
    ),
    end: arm.peepsOut && arm.isSeen ? KNUCKLES : wornSleeve[arm.side] + OVERLAP,
    trimmedTo: Math.max(arm.shown < Infinity && !arm.peepsOut ? 0 : 2, wornSleeve[arm.side] + 0.08),
    // A loose top may have hidden more of an arm that hangs behind it.
    guessedEnd: Math.max(
      wornSleeve[arm.side] + OVERLAP,
      isHanging(arm) && (arm.shown < Infinity || arm.peepsOut) ? KNUCKLES : 0,
    ),
  }));
  const extent = [
    middle(pose.mouth),
    onTrunk(figure.trunk, 0, 0.5 * span),
    ...SIDES.map((side) => onTrunk(figure.trunk, SIGN[side] * 0.2 * span, 0)),
    ...arms.flatMap(({ joints, guessedEnd: end }) =>
      [0, Math.min(1, end), end].map((at) => atIndex(joints, at)),
    ),
  ];
  const isOverTrunk = ({ shown, side, isBehind }: (typeof arms)[number], place: LimbPlace) =>
    place.depth > 0 &&
    (place.across > 0 ? place.depth < shown : shown === Infinity) &&
    place.position > fit.sleeveEnd[side] - 0.15 &&
    place.position < Math.min(wornSleeve[side] + OVERLAP, isBehind ? 1 : Infinity) &&
    isBelowArmhole(place);

  return {
    box: boxAround(extent, 0.27 * span, photo),
    front:
      arms.length > 0
        ? union(...arms.map((arm) => partOfLimb(arm, photo, (place) => isOverTrunk(arm, place))))
        : undefined,
    paintAt(x, y) {
      // Over the shoulder, what a sleeve misses is backdrop and not a speck of skin.
      let part = isOpen(x, y) ? torsoAt(point(x, y)) : undefined;
      let trims: number | undefined;
      let limb: number | undefined;
      let sureness = 1;
      for (const { placeOf, rounded, formAt, end, guessedEnd, trimmedTo, shown, side } of arms) {
        const place = rounded(placeOf(x, y), x, y);
        const isSleeved = cut.sleeve !== 'none' && place.position < fit.sleeveEnd[side] - 0.3;
        if (isSleeved || place.position > guessedEnd || place.depth < -0.12 * span) continue;
        part = joinArm(part, place, formAt(place), span, shown === Infinity);
        trims = place.position > 0.2 && place.position < trimmedTo ? ARM_REGION[side] : undefined;
        limb = ARM_REGION[side];
        sureness = smoothstep(end, end - OVERLAP / 2, place.position);
      }
      if (!part) return undefined;
      const clothed = clothedAt(part);
      const stitched = STITCHES.shade * bump(part.belowSkin / span - STITCHES.at, STITCHES.width);
      const lit = Math.min(1, Math.sqrt(lightOn(lamp, part.form) / lamp.complexion.open));
      const skin = colourOn(lamp, part.form);
      return {
        colour: clothed ? mixRgb(skin, mixRgb([0, 0, 0], underLayer, lit - stitched), clothed) : skin,
        // Neck and shoulders never stand out past the clothed outline.
        depth: trims === undefined ? Math.min(part.depth, insideOutline(x, y)) : part.depth,
        clothed,
        trims,
        limb,
        sureness,
      };
    },
  };
}
