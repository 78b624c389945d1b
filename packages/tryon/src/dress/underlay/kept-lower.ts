import { type Body, Layer, Region } from '../../body/types.ts';
import { add, between, forBothSides, point, SIDES } from '../../geometry/point.ts';
import { bump, smoothstep } from '../../geometry/scalar.ts';
import { interpolate, steps } from '../../geometry/series.ts';
import { boundsOf } from '../../raster/box.ts';
import { area, maskOfLabels, newMask } from '../../raster/create.ts';
import { hullOf } from '../../raster/hull.ts';
import { inpaint } from '../../raster/inpaint.ts';
import { dilate, erode } from '../../raster/morphology.ts';
import { indexAt, inFrame } from '../../raster/resample.ts';
import { paintRuns, runsOf } from '../../raster/runs.ts';
import { intersection, union, without } from '../../raster/sets.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import { CROTCH } from '../figure/anatomy.ts';
import { innerEdgeAt } from '../figure/limb.ts';
import { shareOn, SIGN, stepFrom } from '../figure/probe.ts';
import { paintBetween, paintLimb, trunkShape } from '../figure/shapes.ts';
import { depthOfLevel, sliceAt } from '../figure/trunk.ts';
import { shade } from '../light/shadow.ts';
import type { Fitting } from '../types.ts';

/** Kept cloth leaves a hem at this slope, which grows by as much again with each `bend` spans of drop. */
const FLARE = { slope: 0.16, bend: 0.5 };
/** In spans: a hem is measured this far above its lowest point, where it has its full width. */
const HEM_CURVE = 0.12;
/** In square spans: less of a lower garment than this is too little to carry up to a new hem. */
const LEAST_CLOTH = 0.04;
/** In spans: the room in made-up trousers, and the depth of the shadow that an old hem cast. */
const ROOM = 0.016;
const OLD_SHADOW = 0.035;
/** From this far below a hem, cloth may stand up to this many spans off a leg, wherever that goes. */
const CLEAR_OF_HEM = 0.15;
const LEG_ROOM = 0.2;

/** What is worn below the new hem. */
export interface KeptLower {
  /** The garment that it is made of, as the photo shows it. */
  cloth: Mask;
  /** Its outline, less what a coat or a longer top added, and with what they hid. */
  shape: Mask;
  /** Whether it has two legs. */
  isParted: boolean;
}

/** Where cloth could have come out from under a hem: no wider than the hem at first. */
function belowHem(
  { body: { span, photo }, figure: { trunk }, cover, sleeveCover }: Fitting,
  hem: number,
): Mask {
  const top = depthOfLevel(trunk, hem) - HEM_CURVE * span;
  const { centre, across, reach } = sliceAt(trunk, top);
  const halves = forBothSides((side) => {
    const pointAt = (out: number, drop: number) =>
      add(stepFrom(centre, across, SIGN[side] * out), point(0, drop));
    const isCloth = (out: number) => {
      const i = indexAt(cover, pointAt(out, 0));
      return cover.data[i] > 127 && sleeveCover.data[i] < 128;
    };
    const corner = Math.max(reach[side], steps(0, 1.5 * span, 200).findLast(isCloth) ?? 0);
    return [-HEM_CURVE, ...steps(0, 2, 20), 9].map((drop) =>
      pointAt(
        corner + span * FLARE.slope * Math.max(0, drop) * (1 + drop / FLARE.bend / 2),
        (drop + HEM_CURVE) * span,
      ),
    );
  });
  return paintBetween(newMask(photo), halves);
}

/** Trousers, a skirt or a dress; or if a coat hides them all, the coat's own skirt. */
function wornBelow({ regions, layers, span }: Body, below: Mask): Mask {
  const own = union(maskOfLabels(regions, Region.LowerCloth), maskOfLabels(layers, Layer.Dress));
  if (area(intersection(own, below)) > LEAST_CLOTH * span ** 2) return own;
  return maskOfLabels(regions, Region.LowerCloth, Region.UpperCloth);
}

/** A skirt shows between the legs where trousers show the backdrop. */
function isSkirt({ body, figure: { legs } }: Fitting, cloth: Mask): boolean {
  const gaps = steps(0.45, 1.9, 30)
    .filter((position) => position < Math.min(body.wornHem.left, body.wornHem.right))
    .map((position) => between(innerEdgeAt(legs.left, position), innerEdgeAt(legs.right, position)))
    .filter((p) => inFrame(cloth, p));
  const onCloth = gaps.filter((p) => cloth.data[indexAt(cloth, p)]).length;
  return onCloth > 4 * gaps.length * shareOn(body, gaps, [Region.Background]);
}

export function keptLowerOf(fitting: Fitting): KeptLower {
  const { body, figure, upper, lower } = fitting;
  const { trunk, legs } = figure;
  const hem = Math.max(upper?.hem ?? -1, lower?.hem ?? -1);
  const isUnderTrousers = lower?.garment.cut.kind === 'trousers';
  const below = belowHem(fitting, isUnderTrousers ? CROTCH : hem);
  const cloth = wornBelow(body, below);

  const room = ROOM * body.span;
  const waist = depthOfLevel(trunk, Math.min(hem, 0) - 0.2);
  const model = newMask(cloth);
  for (const side of SIDES) paintLimb(model, legs[side], CROTCH, body.wornHem[side], () => room);
  // Whatever was worn shows below new trousers as a close layer on each leg.
  if (isUnderTrousers) return { cloth, shape: model, isParted: true };
  // Legs that stand wide apart, or are drawn up, take their cloth with them.
  const onLegs = union(below);
  for (const side of SIDES)
    paintLimb(
      onLegs,
      legs[side],
      Math.max(CROTCH, hem) + CLEAR_OF_HEM,
      2,
      (position) =>
        LEG_ROOM * body.span * smoothstep(0, 1, position - Math.max(CROTCH, hem) - CLEAR_OF_HEM) +
        room,
    );
  const hips = trunkShape(cloth, figure, waist, depthOfLevel(trunk, CROTCH), 0);

  const isParted = !isSkirt(fitting, cloth);
  const seen = union(hips, model, intersection(cloth, onLegs));
  const runs = runsOf(seen);
  const whole = isParted || runs.length === 0 ? seen : paintRuns(seen, hullOf(runs));
  return { cloth, shape: intersection(whole, onLegs), isParted };
}

/** Continues the kept garment over the erased part of its outline, in place, and gives that part. */
export function carryLowerUp(
  picture: Picture,
  { body: { span }, figure: { legs } }: Fitting,
  { cloth, shape, isParted }: KeptLower,
  erased: Mask,
): Mask {
  const hidden = intersection(without(erased, cloth), shape);
  if (!boundsOf(hidden)) return hidden;
  const hole = union(
    hidden,
    intersection(dilate(hidden, OLD_SHADOW * span), intersection(cloth, shape)),
  );
  const clean = without(erode(cloth, 2), hole);
  inpaint(picture, hole, boundsOf(clean) ? clean : cloth, {
    cell: Math.ceil(0.04 * span),
    toll: point(40, 4),
  });
  if (!isParted) return hole;
  const inseam = steps(0, 2, 12).map((at) =>
    between(innerEdgeAt(legs.left, at), innerEdgeAt(legs.right, at)),
  );
  const [ys, xs] = [inseam.map(({ y }) => y), inseam.map(({ x }) => x)];
  for (const { y, from, to } of runsOf(hole)) {
    const [centre, depth] = [
      interpolate(ys, xs, y),
      interpolate(ys.slice(0, 3), [0.08, 0.15, 0.45], y),
    ];
    for (
      let x = Math.max(from, Math.ceil(centre - 0.06 * span));
      x < Math.min(to, centre + 0.06 * span);
      x++
    )
      shade(picture.data, 4 * (y * picture.width + x), depth * bump(x - centre, 0.02 * span));
  }
  return hole;
}
