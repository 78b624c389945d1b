import { type Body, Layer, Region } from '../../body/types.ts';
import { add, between, point, SIDES } from '../../geometry/point.ts';
import { smoothstep } from '../../geometry/scalar.ts';
import { steps } from '../../geometry/series.ts';
import { hullOf } from '../../raster/hull.ts';
import { PixelSet } from '../../raster/pixel-set.ts';
import { indexAt } from '../../raster/resample.ts';
import { CROTCH } from '../figure/anatomy.ts';
import { innerEdgeAt } from '../figure/limb.ts';
import { pixelsOf, pixelsOfLayer } from '../figure/parts.ts';
import { shareOn, SIGN, stepFrom } from '../figure/probe.ts';
import { addLimb, shapeBetween, trunkShape } from '../figure/shapes.ts';
import { depthOfLevel, sliceAt } from '../figure/trunk.ts';
import type { Figure } from '../figure/types.ts';
import type { Fitting } from '../types.ts';

/** Kept cloth leaves a hem at this slope, which grows by as much again with each `bend` spans of drop. */
const FLARE = { slope: 0.16, bend: 0.5 };
/** In spans: a hem is measured this far above its lowest point, where it has its full width. */
const HEM_CURVE = 0.12;
/** In square spans: less of a lower garment than this is too little to carry up to a new hem. */
const LEAST_CLOTH = 0.04;
/** In spans: the room in made-up trousers. */
const ROOM = 0.016;
/** From this far down a leg below a hem, its cloth may stand up to this many spans off it. */
const ON_LEG = { clear: 0.15, room: 0.2 };
/** In spans. */
const FOOT_RADIUS = 0.115;

/** A full-length skirt fills at least this share of the line between the legs. */
const SKIRT_SHOWS = 0.25;

/** What is worn below the new hem. */
export interface KeptLower {
  /** The garment that it is made of, as the photo shows it. */
  cloth: PixelSet;
  /** Its outline, less what a coat or a longer top added, and with what they hid. */
  shape: PixelSet;
  /** Whether it has two legs. */
  isParted: boolean;
}

/** Where cloth could have come out from under a hem: no wider than the hem at first. */
function belowHem(
  { body: { span, photo }, figure: { trunk, legs }, cover, sleeveCover }: Fitting,
  hem: number,
): PixelSet {
  const { centre, across, reach } = sliceAt(trunk, depthOfLevel(trunk, hem) - HEM_CURVE * span);
  const shape = shapeBetween(photo, (side) => {
    const pointAt = (out: number, drop: number) =>
      add(stepFrom(centre, across, SIGN[side] * out), point(0, drop));
    const isCloth = (out: number) => {
      const i = indexAt(cover, pointAt(out, 0));
      return cover.data[i] > 127 && sleeveCover.data[i] < 128;
    };
    const corner = Math.max(reach[side], steps(0, 1.5 * span, 200).findLast(isCloth) ?? 0);
    const flare = (drop: number) => FLARE.slope * Math.max(0, drop) * (1 + drop / FLARE.bend / 2);
    return [-HEM_CURVE, ...steps(0, 2, 20), 9].map((drop) =>
      pointAt(corner + span * flare(drop), (drop + HEM_CURVE) * span),
    );
  });
  // Legs that stand wide apart, or are drawn up, take their cloth with them.
  const start = Math.max(CROTCH, hem) + ON_LEG.clear;
  for (const side of SIDES)
    addLimb(
      shape,
      legs[side],
      start,
      2,
      (at) => span * (ROOM + ON_LEG.room * smoothstep(start, start + 1, at)),
    );
  return shape;
}

/** Trousers, a skirt or a dress; or if a coat hides all of the legs, the coat's own skirt. */
function wornBelow({ body, figure }: Fitting, below: PixelSet): PixelSet {
  const own = pixelsOf(body, Region.LowerCloth).or(pixelsOfLayer(body, Layer.Dress));
  const legs = new PixelSet(own);
  for (const side of SIDES) addLimb(legs, figure.legs[side], 0, 2, () => ROOM * body.span);
  if (own.and(below).and(legs).count() > LEAST_CLOTH * body.span ** 2) return own;
  return pixelsOf(body, Region.LowerCloth, Region.UpperCloth);
}

export const betweenLegs = ({ legs }: Figure, position: number) =>
  between(innerEdgeAt(legs.left, position), innerEdgeAt(legs.right, position));

/** A skirt shows between the legs where trousers show the backdrop. */
function isSkirt({ body, figure }: Fitting, cloth: PixelSet): boolean {
  const gaps = steps(0.45, 1.9, 30)
    .filter((position) => position < Math.min(body.wornHem.left, body.wornHem.right))
    .map((position) => betweenLegs(figure, position));
  const filled = gaps.filter((p) => cloth.has(p)).length / gaps.length;
  // Under a long coat little shows either way, and bare shins are then the likelier sign.
  const least = Math.max(body.wornHem.left, body.wornHem.right) < 2 ? 0 : SKIRT_SHOWS;
  return filled > least + 4 * shareOn(body, gaps, [Region.Background]);
}

export function keptLowerOf(fitting: Fitting, hem: number): KeptLower {
  const { body, figure, lower } = fitting;
  const isUnderTrousers = lower?.garment.cut.kind === 'trousers';
  const below = belowHem(fitting, isUnderTrousers ? CROTCH : hem);
  const cloth = wornBelow(fitting, below);
  const legs = new PixelSet(cloth);
  for (const side of SIDES)
    addLimb(legs, figure.legs[side], CROTCH, body.wornHem[side], () => ROOM * body.span);
  // Whatever was worn shows below new trousers as a close layer on each leg.
  if (isUnderTrousers) return { cloth, shape: legs, isParted: true };

  const [waist, crotch] = [Math.min(hem, 0) - 0.2, CROTCH].map((level) =>
    depthOfLevel(figure.trunk, level),
  );
  const seen = legs.or(trunkShape(cloth, figure, waist, crotch, 0), cloth.and(below));
  const [isParted, runs] = [!isSkirt(fitting, cloth), seen.runs()];
  const whole = isParted || runs.length === 0 ? seen : new PixelSet(cloth, hullOf(runs));
  return { cloth, shape: whole.and(below), isParted };
}

/** Cloth that reaches the floor stays on the feet that it hides, as plain shoes. */
export function clothOnFeet(body: Body): PixelSet {
  const { pose, span } = body;
  const feet = new PixelSet(body.photo);
  const cloth = pixelsOf(body, Region.LowerCloth, Region.UpperCloth);
  for (const side of SIDES) {
    const foot = steps(0.35, 1, 8).map((along) => between(pose.ankle[side], pose.toe[side], along));
    if (foot.filter((p) => cloth.has(p)).length < foot.length / 2) continue;
    for (const p of foot) feet.addDisc(p, FOOT_RADIUS * span);
  }
  return feet.and(cloth);
}
