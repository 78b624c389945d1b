import { middle } from '../../../body/skeleton.ts';
import { ARM_REGION, type Body, Region } from '../../../body/types.ts';
import { dot, point, scale, SIDES, turned, unit } from '../../../geometry/point.ts';
import { atIndex } from '../../../geometry/polyline.ts';
import { mix, smoothstep } from '../../../geometry/scalar.ts';
import { boxAround } from '../../../raster/box.ts';
import { coarseAt } from '../../../raster/coarse.ts';
import type { Rgb } from '../../../raster/lab.ts';
import { union } from '../../../raster/sets.ts';
import { frameAt, isHanging } from '../../figure/limb.ts';
import { SIGN } from '../../figure/probe.ts';
import { onTrunk } from '../../figure/trunk.ts';
import type { Figure } from '../../figure/types.ts';
import { oncePerBody } from '../../once-per-body.ts';
import type { UnderlayRequest } from '../../types.ts';
import { isBelowArmhole, limbGauge, type LimbPlace, partOfLimb } from '../limb-gauge.ts';
import { mixRgb } from '../pixels.ts';
import { openingTest } from '../worn/neckline.ts';
import { ARM } from './anatomy.ts';
import type { BareArm } from './bare-arm.ts';
import { shoulderPainter } from './bare-shoulders.ts';
import { limbColours } from './limb-colours.ts';
import type { Paint, Painter } from './painter.ts';
import { softRegions } from './soft-regions.ts';

/** Arms are painted this far past the worn cuff, to blend into the real skin. */
const OVERLAP = 0.35;
/** In spans: how far the bare shoulder's tip lies below the worn one, and how widely it is rounded. */
const SHOULDER = { drop: 0.022, rounding: 0.16 };
/** The position of the knuckles. */
const KNUCKLES = 2.5;
/** In spans: how softly the arm's colour runs into the shoulder's. */
const JOIN = 0.09;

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
  torso: Paint | undefined,
  place: LimbPlace,
  colour: Rgb,
  span: number,
  isInFront: boolean,
): Paint {
  const { position, depth } = place;
  if (!torso) return { colour, depth, clothed: 0, trims: undefined, sureness: 1 };
  const softly = smoothstep(
    -JOIN * span,
    JOIN * span,
    depth - torso.depth + position * 0.25 * span,
  );
  // An arm that is behind the trunk shows only at its edge.
  const overTorso = isInFront ? depth : Math.min(depth, 0.1 * span - torso.depth);
  const sharply = Math.max(smoothstep(-1, 1, overTorso), smoothstep(1, -1, torso.depth));
  const share = mix(softly, sharply, Math.max(torso.clothed, smoothstep(0.1, 0.3, position)));
  // The two outlines meet in a curve, not a notch.
  const fillet = Math.max(0, 0.04 * span - Math.abs(depth - torso.depth)) / 4;
  return {
    colour: mixRgb(torso.colour, colour, share),
    depth: Math.max(depth, torso.depth) + fillet * smoothstep(0.2, 0, position),
    clothed: torso.clothed * (1 - share),
    trims: undefined,
    sureness: 1,
  };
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
    const overlap = Math.max(0, reach - Math.abs(below - place.depth));
    return { ...place, depth: Math.min(below, place.depth) - (0.12 * overlap * overlap) / reach };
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
  const shoulders = shoulderPainter(body, figure, scene.sideLight, underLayer);
  const insideOutline = outlineGaugeOf(body);
  const arms = bareArms.map((arm) => ({
    ...arm,
    placeOf: limbGauge(arm),
    rounded: shoulderRounder(body, figure, arm),
    colours: limbColours(
      body,
      arm,
      { region: ARM_REGION[arm.side], hem: wornSleeve[arm.side], marks: ARM.marks },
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
      let paint = isOpen(x, y) ? shoulders(point(x, y)) : undefined;
      for (const { placeOf, rounded, colours, end, guessedEnd, trimmedTo, shown, side } of arms) {
        const place = rounded(placeOf(x, y), x, y);
        const isSleeved = cut.sleeve !== 'none' && place.position < fit.sleeveEnd[side] - 0.3;
        if (isSleeved || place.position > guessedEnd || place.depth < -0.12 * span) continue;
        paint = joinArm(paint, place, colours(place), span, shown === Infinity);
        if (place.position > 0.2 && place.position < trimmedTo) paint.trims = ARM_REGION[side];
        paint.sureness = smoothstep(end, end - OVERLAP / 2, place.position);
      }
      // Neck and shoulders never stand out past the clothed outline.
      if (paint && paint.trims === undefined)
        paint.depth = Math.min(paint.depth, insideOutline(x, y));
      return paint;
    },
  };
}
