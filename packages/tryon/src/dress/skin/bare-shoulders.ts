import { headAxes, middle } from '../../body/skeleton.ts';
import { type Body, Region } from '../../body/types.ts';
import {
  between,
  dot,
  forBothSides,
  point,
  type Point,
  scale,
  type Side,
  subtract,
  turned,
  unit,
} from '../../geometry/point.ts';
import { atIndex, nearestOn, resample, smoothLine } from '../../geometry/polyline.ts';
import { bump, clamp, mix, smoothMax, smoothstep } from '../../geometry/scalar.ts';
import { interpolate } from '../../geometry/series.ts';
import { coarseAt } from '../../raster/coarse.ts';
import { SIGN } from '../figure/probe.ts';
import { fromShoulders, sliceAt } from '../figure/trunk.ts';
import type { Figure } from '../figure/types.ts';
import { oncePerBody } from '../once-per-body.ts';
import { complexionOf } from './complexion.ts';
import type { Form } from './skin-lamp.ts';
import { softRegions } from './soft-regions.ts';

/**
 * In spans below the shoulder joints: skin is painted down to here and no further. Whatever a
 * neckline opens below it shows a plain lining.
 */
const SKIN_LIMIT = 0.21;
/** In spans: on a body seen from the side, it reaches no further than this below the notch between the collarbones. */
const BELOW_NOTCH = 0.3;
/** In spans: the shoulder's skin reaches this much lower at the armpit. */
const ARMPIT = 0.2;
/** The neck's half width in spans, where a collar hides it. */
const NECK_HALF_WIDTH = 0.165;
/** In spans: the thickness of the worn cloth, by which the skin lies below the shoulder line. */
const CLOTH_THICKNESS = 0.01;
/**
 * In spans: at each `depth` the trunk lies this far `inside` the clothed flank, so that no lining
 * sticks out of an armhole.
 */
const FLANK = { depths: [0.05, 0.4, 0.55, 0.8], inside: [0.02, 0, 0.01, 0.14] };
/** In spans above the shoulder joints: a neck that seems to start any higher has a raised collar. */
const HIGHEST_NECK = 0.26;
/** A worn `sleeve` shorter than this is a strap: the shoulder gets `room`, in spans, to fill its real outline. */
const STRAP = { sleeve: 0.15, room: 0.03 };
/** As sines: the turns between which a body goes from facing the camera to side on. */
const TURNED = { from: 0.4, fully: 0.7 };
/** In spans: the top of the shoulder rounds over within this distance of its outline. */
const ROUNDING = 0.13;
/**
 * As sines: how far the chest faces `up` below the collarbones, and `out` at its sides, which are
 * `side` spans from the breastbone. Its top is nearest the light, and gives back this much `more`;
 * it has seen the sun, and has this `flush`.
 */
const CHEST = { up: 0.32, out: 0.36, side: 0.3, more: 0.1, flush: 1 };
/**
 * Bones show in full on a body of `lean` girth, and this `least` share of them on a
 * `stout` one. Their slope is taken over a `step` in spans, and a `hollow` loses this much light for each span of its depth.
 */
const BONES = { lean: 1.1, stout: 1.35, least: 0.55, step: 0.004, hollow: 32 };
/** Face and neck are often in shadow, so the arms have this much more say in the chest's light. */
const BY_ARMS = 0.5;
/** The chest faces the lamp more squarely than a limb does, and would glow in a limb's light. */
const CHEST_LIGHT = 0.97;
/** The shadow of face and hair: its darkest, and in spans, its softness and how far it falls. */
const HEAD_SHADOW = { depth: 0.52, softness: 0.05, drop: 0.05, aside: 0.05 };

const headShadowOf = oncePerBody((body) =>
  softRegions(body, [Region.Face, Region.Hair], HEAD_SHADOW.softness),
);

/** Across and down from between the shoulder joints, in spans. */
function inSpans({ span }: Body, { trunk }: Figure, p: Point): Point {
  const { across, depth } = fromShoulders(trunk, p);
  return point(across / span, depth / span);
}

/** Where the neck meets a shoulder, beneath any collar. Seen from the side, the back rises higher. */
function baseOfNeck(body: Body, figure: Figure, side: Side): Point {
  const { x, y } = inSpans(body, figure, figure.shoulders[side].neck);
  return point(x, Math.max(y, -HIGHEST_NECK * (1 + figure.turn ** 2)));
}

/** The outline from under one ear, down the neck, and along the shoulder to well past its tip. */
function outlineOf(body: Body, figure: Figure, side: Side, base: Point): Point[] {
  const [clothed, tip] = [figure.shoulders[side].neck, figure.shoulders[side].tip].map((p) =>
    inSpans(body, figure, p),
  );
  // Straps lie on the clothed line, so a collar is taken off only beside the neck.
  const neck = point(
    clothed.x,
    Math.min(baseOfNeck(body, figure, side).y, mix(clothed.y, tip.y, 0.3)),
  );
  const head = headAxes(body.pose);
  const ears = middle(body.pose.ear);
  const nape = inSpans(body, figure, head.at(0.7 * head.across(ears.x, ears.y), 0.9));
  const sign = SIGN[side];
  const drop = body.wornSleeve[side] < STRAP.sleeve ? -STRAP.room : CLOTH_THICKNESS;
  const lowered = (p: Point, times: number) => point(p.x, p.y + times * drop);
  const corners = [
    point(nape.x + sign * NECK_HALF_WIDTH, Math.min(nape.y, neck.y - 0.15) - 0.1),
    point(mix(nape.x, base.x, 0.8) + sign * NECK_HALF_WIDTH, neck.y - 0.03),
    lowered(between(neck, tip, 0.08), 1),
    lowered(between(clothed, tip, 0.55), 1),
    lowered(between(clothed, tip, 1.4), 2),
  ];
  return smoothLine(resample(corners, 16), 1);
}

/** In spans from the centre line: the side of the trunk at each of the flank's depths. */
function flankOf(body: Body, figure: Figure, side: Side): number[] {
  const flank = FLANK.depths.map(
    (depth, i) =>
      sliceAt(figure.trunk, depth * body.span).reach[side] / body.span - FLANK.inside[i],
  );
  const shoulder = SIGN[side] * inSpans(body, figure, body.pose.shoulder[side]).x + 0.06;
  // On the side that a body is turned to, the chest stands out past the shoulder.
  const sideOn = smoothstep(TURNED.from, TURNED.fully, SIGN[side] * figure.turn);
  return flank.with(0, shoulder + sideOn * Math.max(0, flank[0] - shoulder));
}

/** In spans: how far the collarbones, the hollows round them and the neck's tendons stand out. */
function bonesAt(aside: number, below: number): number {
  const out = Math.abs(aside);
  if (Math.abs(below) > 0.25 || out > 0.5) return 0;
  const fromBone = below + 0.16 * out - 0.012 * Math.sin(out * 15);
  const collarbone =
    bump(fromBone, 0.024) * smoothstep(0.015, 0.06, out) * smoothstep(0.5, 0.1, out);
  const hollowAbove = bump(fromBone + 0.04, 0.03) * bump(out - 0.18, 0.09);
  const hollowBelow = bump(fromBone - 0.055, 0.045) * bump(out - 0.27, 0.09);
  const notch = bump(out, 0.03) * bump(below + 0.02, 0.035);
  const tendon = bump(below + 0.07, 0.06) * bump(out - 0.035 + 0.4 * below, 0.022);
  return 0.0065 * collarbone - 0.008 * (hollowAbove + notch) - 0.005 * hollowBelow + 0.004 * tendon;
}

/** How far inside the outline a point lies, and the way out. */
function placeIn(outline: Point[], side: Side, p: Point): { depth: number; out: Point } {
  const { index, distance } = nearestOn(outline, p);
  const tangent = unit(subtract(atIndex(outline, index + 1), atIndex(outline, index - 1)));
  const out = scale(turned(tangent), -SIGN[side]);
  return { depth: distance * Math.sign(dot(out, subtract(atIndex(outline, index), p))), out };
}

/** In spans: how far a point lies below the lowest skin, which dips at the notch and at the armpits. */
function belowSkinLimit(at: Point, notch: Point, turn: number): number {
  const limit =
    Math.abs(turn) < TURNED.fully ? SKIN_LIMIT : Math.min(SKIN_LIMIT, notch.y + BELOW_NOTCH);
  const dip = 0.25 * Math.min((at.x - notch.x) ** 2, 0.1);
  const armpit = smoothstep(0.33, 0.47, Math.abs(at.x));
  // On the side that a body is turned to, the outline is the chest and not the armpit.
  const sideOn = smoothstep(TURNED.from, TURNED.fully, Math.sign(at.x) * turn);
  return at.y - limit + dip - ARMPIT * armpit * (1 - sideOn);
}

/** The neck, a shoulder, or the lining beneath them, at one pixel. */
export interface Torso {
  form: Form;
  /** Pixels from the outline; negative outside. */
  depth: number;
  /** In pixels: how far below the lowest skin. */
  belowSkin: number;
}

/** 1 on the lining and 0 on skin. */
export const clothedAt = ({ belowSkin }: Torso): number => smoothstep(-1.5, 0, belowSkin);

/** The neck and shoulders as they would be bare. Read it with `torsoAt`. */
export function modelTorso(body: Body, figure: Figure, sideLight: number) {
  const { turn, girth } = figure;
  const neck = between(baseOfNeck(body, figure, 'left'), baseOfNeck(body, figure, 'right'));
  const { open, arm } = complexionOf(body);
  return {
    body,
    figure,
    neck,
    notch: point(0.6 * neck.x + 0.2 * turn, neck.y + 0.17),
    outlines: forBothSides((side) => outlineOf(body, figure, side, neck)),
    flanks: forBothSides((side) => flankOf(body, figure, side)),
    // The bones are modelled from the front.
    bony: (1 - turn ** 2) * mix(1, BONES.least, smoothstep(BONES.lean, BONES.stout, girth)),
    light: CHEST_LIGHT * mix(open, ((arm.left ?? open) + (arm.right ?? open)) / 2, BY_ARMS),
    head: headShadowOf(body),
    headThrown: point(HEAD_SHADOW.aside * sideLight * body.span, -HEAD_SHADOW.drop * body.span),
  };
}

export type TorsoModel = ReturnType<typeof modelTorso>;

/** Undefined is well off the body. */
export function torsoAt(model: TorsoModel, x: number, y: number): Torso | undefined {
  const { body, figure, neck, notch, bony, headThrown } = model;
  const at = inSpans(body, figure, point(x, y));
  if (at.y > 0.75 || Math.abs(at.x) > 0.85) return undefined;
  const side = at.x < neck.x ? 'left' : 'right';
  const { depth: belowTop, out } = placeIn(model.outlines[side], side, at);
  const inFlank = interpolate(FLANK.depths, model.flanks[side], at.y) - SIGN[side] * at.x;
  const depth = -smoothMax(-belowTop, -inFlank, 1.3 * ROUNDING);
  if (depth < -0.12) return undefined;

  const aside = at.x - notch.x;
  const below = at.y - notch.y;
  const onNeck = smoothstep(0, -0.14, below) * smoothstep(0.28, 0.16, Math.abs(at.x - neck.x));
  const rounded = 0.9 * (1 - clamp(belowTop / ROUNDING, 0, 1)) ** 1.5;
  const height = bonesAt(aside, below);
  const facingX =
    mix(
      CHEST.out * (2 * smoothstep(-CHEST.side, CHEST.side, aside) - 1) + 0.5 * figure.turn,
      (0.6 * (at.x - neck.x)) / NECK_HALF_WIDTH,
      onNeck,
    ) +
    (bony * (height - bonesAt(aside + BONES.step, below))) / BONES.step;
  const facingY =
    mix(-CHEST.up * smoothstep(-0.15, 0.08, below), 0.1, onNeck) +
    (bony * (height - bonesAt(aside, below + BONES.step))) / BONES.step;
  const underHead = coarseAt(model.head, x + headThrown.x, y + headThrown.y);
  return {
    form: {
      x: mix(facingX, out.x, rounded),
      y: mix(facingY, out.y, rounded),
      light:
        model.light *
        (1 - HEAD_SHADOW.depth * underHead) *
        (1 +
          BONES.hollow * bony * height +
          CHEST.more * (bump(aside, 0.17) * bump(below - 0.1, 0.08) - 0.3)),
      flush: CHEST.flush,
    },
    depth: depth * body.span,
    belowSkin: belowSkinLimit(at, notch, figure.turn) * body.span,
  };
}
