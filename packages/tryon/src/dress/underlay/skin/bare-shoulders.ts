import { headAxes, middle } from '../../../body/skeleton.ts';
import { type Body, Region } from '../../../body/types.ts';
import {
  between,
  cross,
  forBothSides,
  type Point,
  point,
  type Side,
  subtract,
} from '../../../geometry/point.ts';
import { atIndex, nearestOn, resample, smoothLine } from '../../../geometry/polyline.ts';
import { bump, mix, smoothstep } from '../../../geometry/scalar.ts';
import { coarseAt } from '../../../raster/coarse.ts';
import type { Rgb } from '../../../raster/lab.ts';
import { SIGN } from '../../figure/probe.ts';
import { fromShoulders, sliceAt } from '../../figure/trunk.ts';
import type { Figure } from '../../figure/types.ts';
import { oncePerBody } from '../../once-per-body.ts';
import { mixRgb } from '../pixels.ts';
import type { Paint } from './painter.ts';
import { glossOf, shadeSkin, tonesOf } from './skin-tone.ts';
import { softRegions } from './soft-regions.ts';

/**
 * In spans below the shoulder joints: skin is painted down to here and no further. Whatever a
 * neckline opens below it shows a plain under-layer.
 */
const SKIN_LIMIT = 0.21;
/** In spans: on a body seen from the side, it reaches no further than this below the notch between the collarbones. */
const BELOW_NOTCH = 0.3;
/** In spans: the shoulder's skin reaches this much lower at the armpit. */
const ARMPIT = 0.2;
/** The neck's half width in spans, where a collar hides it. */
const NECK_HALF_WIDTH = 0.165;
/** In spans: the thickness of the worn cloth, by which the skin lies below the shoulder line. */
const CLOTH_THICKNESS = 0.014;
/** A worn `sleeve` shorter than this is a strap: the shoulder gets `room`, in spans, to fill its real outline. */
const STRAP = { sleeve: 0.15, room: 0.03 };
/** As sines: the turns between which a body goes from facing the camera to side on. */
const TURNED = { from: 0.4, fully: 0.7 };
/** Relief shows this many times as strongly on dark skin, by its sheen. */
const GLOSSY_RELIEF = 1.7;
/** Skin darkens by these shares within `width` spans of its outline, as it turns away. */
const ROUNDING = { width: 0.1, neck: 0.24, shoulder: 0.1 };
/** The shadow of face and hair: its darkest, and in spans, its softness and how far it falls. */
const HEAD_SHADOW = { depth: 0.42, softness: 0.05, drop: 0.05, aside: 0.05 };

const headShadowOf = oncePerBody((body) =>
  softRegions(body, [Region.Face, Region.Hair], HEAD_SHADOW.softness),
);

/** Across and down from between the shoulder joints, in spans. */
function inSpans({ span }: Body, { trunk }: Figure, p: Point): Point {
  const { across, depth } = fromShoulders(trunk, p);
  return point(across / span, depth / span);
}

/** The outline from under one ear, down the neck and along the shoulder to the armpit. */
function outlineOf(body: Body, figure: Figure, side: Side): Point[] {
  const local = (p: Point) => inSpans(body, figure, p);
  const [neck, tip] = [local(figure.shoulders[side].neck), local(figure.shoulders[side].tip)];
  const head = headAxes(body.pose);
  const ears = middle(body.pose.ear);
  const nape = local(head.at(0.7 * head.across(ears.x, ears.y), 0.9));
  const base = local(between(figure.shoulders.left.neck, figure.shoulders.right.neck));
  const sign = SIGN[side];
  const joint = local(body.pose.shoulder[side]);
  const drop = body.wornSleeve[side] < STRAP.sleeve ? -STRAP.room : CLOTH_THICKNESS;
  const lowered = (p: Point) => point(p.x, p.y + drop);
  // On the side that a body is turned to, the chest stands out past the shoulder.
  const furthest = (x: number, depth: number) => {
    const chest = (sign * sliceAt(figure.trunk, depth * body.span).reach[side]) / body.span;
    return sign * (chest - x) > 0
      ? mix(x, chest, smoothstep(TURNED.from, TURNED.fully, sign * figure.turn))
      : x;
  };
  const corners = [
    point(nape.x + sign * NECK_HALF_WIDTH, Math.min(nape.y, neck.y - 0.15) - 0.1),
    point(mix(nape.x, base.x, 0.8) + sign * NECK_HALF_WIDTH, neck.y - 0.03),
    lowered(between(neck, tip, 0.08)),
    lowered(lowered(between(neck, tip, 0.8))),
    point(furthest(joint.x + sign * 0.06, 0.05), joint.y + 0.05),
    point(furthest(joint.x - sign * 0.02, 0.6), joint.y + 0.75),
  ];
  return smoothLine(resample(corners, 26), 1);
}

/** Light on the collarbones and the hollows round them, as a change from 1. */
function relief({ x, y }: Point, notch: Point): number {
  const [out, below] = [Math.abs(x - notch.x), y - notch.y];
  const fromBone = below + 0.13 * out - 0.012 * Math.sin(out * 15);
  const alongBone = smoothstep(0.02, 0.07, out) * smoothstep(0.44, 0.2, out);
  const collarbone =
    0.11 * bump(fromBone, 0.02) -
    0.1 * bump(fromBone + 0.045, 0.03) * smoothstep(0.06, 0.14, out) -
    0.05 * bump(fromBone - 0.045, 0.03);
  const hollow = -0.07 * bump(out, 0.03) * bump(below + 0.015, 0.035);
  const tendons = 0.07 * smoothstep(0, -0.04, below) * bump(out - 0.04 + 0.4 * below, 0.03);
  const shoulderTop =
    0.14 * bump(out - 0.36, 0.14) * bump(fromBone + 0.075 - 0.35 * (out - 0.3), 0.04);
  const breastbone =
    0.18 * bump(out, 0.2) * bump(below - 0.13, 0.1) -
    0.13 * bump(out - 0.36 - 0.25 * below, 0.06) * smoothstep(0, 0.25, below);
  return shoulderTop + breastbone + alongBone * collarbone + hollow + tendons;
}

/** The distance from a line that runs downwards, positive on its left. */
function offsetFrom(line: Point[], p: Point): number {
  const { index, distance: away } = nearestOn(line, p);
  const tangent = subtract(atIndex(line, index + 0.3), atIndex(line, index - 0.3));
  return away * Math.sign(cross(tangent, subtract(p, atIndex(line, index))));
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

/** Paints the neck and shoulders, and the under-layer beneath them. Undefined is well off the body. */
export function shoulderPainter(body: Body, figure: Figure, sideLight: number, plain: Rgb) {
  const { span } = body;
  const outlines = forBothSides((side) => outlineOf(body, figure, side));
  const neck = inSpans(
    body,
    figure,
    between(figure.shoulders.left.neck, figure.shoulders.right.neck),
  );
  const notch = point(0.6 * neck.x + 0.2 * figure.turn, neck.y + 0.17);
  const tones = tonesOf(body);
  // The relief is modelled from the front.
  const facing = (1 - 0.5 * figure.turn ** 2) * mix(1, GLOSSY_RELIEF, glossOf(body.skinTone));
  const chin = inSpans(body, figure, headAxes(body.pose).at(0, 1.6));
  const head = headShadowOf(body);

  return (p: Point): Paint | undefined => {
    const at = inSpans(body, figure, p);
    if (at.y > 0.75 || Math.abs(at.x) > 0.85) return undefined;
    const side = at.x < neck.x ? 'left' : 'right';
    const depth = SIGN[side] * offsetFrom(outlines[side], at);
    if (depth < -0.15) return undefined;

    const belowChin = at.y - chin.y + 1.5 * (at.x - chin.x) ** 2;
    const underHead = coarseAt(
      head,
      p.x + HEAD_SHADOW.aside * sideLight * span,
      p.y - HEAD_SHADOW.drop * span,
    );
    const belowLimit = belowSkinLimit(at, notch, figure.turn);
    const onNeck = smoothstep(notch.y, notch.y - 0.14, at.y);
    const turnsAway =
      smoothstep(ROUNDING.width, 0, depth) * mix(ROUNDING.shoulder, ROUNDING.neck, onNeck);
    const light =
      (1 + facing * relief(at, notch) + 0.2 * sideLight * (at.x - notch.x) * (1 + onNeck)) *
      (1 - turnsAway - HEAD_SHADOW.depth * underHead - 0.1 * bump(belowLimit, 0.012));
    const tone = mixRgb(tones.neck, tones.open, 0.7 * smoothstep(0.05, 0.3, belowChin));
    const binding = 1 - 0.09 * bump(belowLimit - 0.022, 0.005);
    const clothed = smoothstep(-1.5, 0, belowLimit * span);
    const colour = mixRgb(shadeSkin(tone, light), mixRgb([0, 0, 0], plain, binding), clothed);
    return { colour, depth: depth * span, clothed, trims: undefined, sureness: 1 };
  };
}
