import { middle } from '../../../body/skeleton.ts';
import { type Body, Region } from '../../../body/types.ts';
import { SIDES } from '../../../geometry/point.ts';
import { atIndex } from '../../../geometry/polyline.ts';
import { bump, smoothstep } from '../../../geometry/scalar.ts';
import { blur } from '../../../raster/blur.ts';
import { boxAround } from '../../../raster/box.ts';
import { type Coarse, coarseAt } from '../../../raster/coarse.ts';
import type { Rgb } from '../../../raster/lab.ts';
import { union } from '../../../raster/sets.ts';
import { SIGN } from '../../figure/probe.ts';
import { onTrunk } from '../../figure/trunk.ts';
import { oncePerBody } from '../../once-per-body.ts';
import type { UnderlayRequest } from '../../types.ts';
import { partOfLimb } from '../limb-gauge.ts';
import { mixRgb } from '../pixels.ts';
import { openingTest } from '../worn/neckline.ts';
import { type BareArm, bareArmsOf } from './bare-arm.ts';
import { clothedAt, modelTorso, type Torso, torsoAt, type TorsoModel } from './bare-shoulders.ts';
import {
  isOverTrunk,
  isTrimmed,
  joinArm,
  paintedArm,
  type PaintedArm,
  placeOnArm,
} from './painted-arm.ts';
import type { Paint, Painter } from './painter.ts';
import { colourOn, lightOn, type SkinLamp, skinLamp } from './skin-lamp.ts';
import { softRegions } from './soft-regions.ts';

/** In spans below the skin: a line of stitches darkens the under-layer by this share. */
const STITCHES = { at: 0.022, width: 0.005, shade: 0.09 };
/**
 * Against a window or the sky, skin within `width` spans of its outline catches up to this much
 * more light, from so many `cells` round.
 */
const RIM_LIGHT = { width: 0.06, gain: 6, cells: 3 };
/** In spans: the person's outline is smoothed this much. */
const OUTLINE_SOFTNESS = 0.025;

const softBackdropOf = oncePerBody((body: Body) =>
  softRegions(body, [Region.Background], OUTLINE_SOFTNESS),
);

interface UpperBody {
  span: number;
  torso: TorsoModel;
  arms: PaintedArm[];
  lamp: SkinLamp;
  underLayer: Rgb;
  softBackdrop: Coarse;
  dazzle: Coarse | undefined;
  isOpen: (x: number, y: number) => boolean;
}

/**
 * Roughly how many pixels inside the person's outline a point is. Across a blurred edge, coverage
 * changes by two fifths for each sigma.
 */
const insideOutline = ({ softBackdrop, span }: UpperBody, x: number, y: number) =>
  ((0.5 - coarseAt(softBackdrop, x, y)) * OUTLINE_SOFTNESS * span) / 0.4;

function colourOf({ lamp, underLayer, span }: UpperBody, part: Torso): Rgb {
  const skin = colourOn(lamp, part.form);
  const clothed = clothedAt(part);
  if (clothed === 0) return skin;
  const lit = Math.min(1, Math.sqrt(lightOn(lamp, part.form) / lamp.complexion.open));
  const stitched = STITCHES.shade * bump(part.belowSkin / span - STITCHES.at, STITCHES.width);
  return mixRgb(skin, mixRgb([0, 0, 0], underLayer, lit - stitched), clothed);
}

function paintUpperBody(upper: UpperBody, x: number, y: number): Paint | undefined {
  // Over the shoulder, what a sleeve misses is backdrop and not a speck of skin.
  let part = upper.isOpen(x, y) ? torsoAt(upper.torso, x, y) : undefined;
  let trims: number | undefined;
  let limb: number | undefined;
  let sureness = 1;
  for (const painted of upper.arms) {
    const place = placeOnArm(painted, x, y);
    const { position, depth } = place;
    if (position < painted.start || position > painted.guessedEnd || depth < -0.12 * upper.span)
      continue;
    part = joinArm(part, place, painted.formAt(place), upper.span, painted.arm.shown === Infinity);
    limb = painted.region;
    trims = isTrimmed(painted, place) ? limb : undefined;
    sureness = smoothstep(painted.end, painted.end - painted.fade, position);
  }
  if (!part) return undefined;
  const rim = smoothstep(RIM_LIGHT.width * upper.span, 0, part.depth);
  if (upper.dazzle && rim > 0)
    part.form.light *= 1 + RIM_LIGHT.gain * rim * rim * coarseAt(upper.dazzle, x, y);
  return {
    colour: colourOf(upper, part),
    // Neck and shoulders never stand out past the clothed outline.
    depth: trims === undefined ? Math.min(part.depth, insideOutline(upper, x, y)) : part.depth,
    clothed: clothedAt(part),
    trims,
    limb,
    sureness,
  };
}

/** The neck, the shoulders and any arms given, as they would be without the worn top. */
export function upperBodyPainter(
  request: UnderlayRequest,
  bareArms: BareArm[],
  underLayer: Rgb,
): Painter {
  const { body, figure, scene } = request;
  const { span, photo, pose } = body;
  const arms = bareArms.map((arm) => paintedArm(request, arm));
  const upper: UpperBody = {
    span,
    torso: modelTorso(body, figure, scene.sideLight, bareArmsOf(body, figure).left.girth),
    arms,
    lamp: skinLamp(body, scene),
    underLayer,
    softBackdrop: softBackdropOf(body),
    dazzle: scene.dazzle && { ...scene.dazzle, ...blur(scene.dazzle, RIM_LIGHT.cells) },
    isOpen: openingTest(request),
  };
  const extent = [
    middle(pose.mouth),
    onTrunk(figure.trunk, 0, 0.5 * span),
    ...SIDES.map((side) => onTrunk(figure.trunk, SIGN[side] * 0.2 * span, 0)),
    ...arms.flatMap(({ arm, guessedEnd: end }) =>
      [0, Math.min(1, end), end].map((at) => atIndex(arm.joints, at)),
    ),
  ];
  const fronts = arms.map((painted) =>
    partOfLimb(painted.arm, photo, (place) => isOverTrunk(painted, place), painted.inFront.to),
  );
  return {
    box: boxAround(extent, 0.27 * span, photo),
    front: fronts.length > 0 ? union(...fronts) : undefined,
    paintAt: (x, y) => paintUpperBody(upper, x, y),
  };
}
