import { Region, type Body } from '../../body/types.ts';
import {
  dot,
  forBothSides,
  type Pair,
  type Point,
  scale,
  type Side,
  SIDES,
  subtract,
  unit,
} from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { clamp } from '../../geometry/scalar.ts';
import {
  bridge,
  interpolate,
  median,
  smoothSeries,
  steps,
  valueAt,
} from '../../geometry/series.ts';
import { regionAt, stepFrom, walk } from '../figure/probe.ts';
import { depthOfLevel, sliceAt } from '../figure/trunk.ts';
import type { Figure } from '../figure/types.ts';
import { axisOf, LAST_POSITION, LEG_REGIONS, POSITIONS, type Axis } from './leg-axis.ts';

/** An average leg's radius in spans, at the hip, thigh, knee, calf and ankle. */
const MODEL = { at: [0, 0.3, 1, 1.35, 1.9], radius: [0.27, 0.26, 0.17, 0.165, 0.11] };
/** In spans: the hips that go with the average leg. */
const HIP_WIDTH = 1;
/** Legs run from this much thinner to this much thicker than the model. */
const GIRTH = { least: 0.85, most: 1.6 };
/** An edge further out than this many model radii belongs to a skirt, or to something else. */
const SEARCH = 2.3;
/** How far worn cloth may pull an edge beyond the leg's radius. Trousers stand off the ankle most. */
const MOST_BULGE = { at: [0.3, 1, 2], radii: [1.12, 1.2, 1.5] };

/** A cut across a leg. */
export interface Ring {
  centre: Point;
  /** A unit vector away from the other leg. */
  out: Point;
  outer: number;
  inner: number;
  /** How far the other leg's centre is; negative where the legs cross. */
  apart: number;
}

export type Leg = (position: number) => Ring;

const modelRadius = ({ span }: Body, i: number) =>
  span * interpolate(MODEL.at, MODEL.radius, POSITIONS[i]);

/** From the axis to each edge that shows against the background. */
function edgesSeen(body: Body, own: Axis, other: Axis) {
  return own.map(({ centre, out }, i) => {
    const radius = modelRadius(body, i);
    const start = [0, 0.5, -0.5]
      .map((shift) => shift * radius)
      .find((shift) => LEG_REGIONS.includes(regionAt(body, stepFrom(centre, out, shift))));
    const apart = dot(subtract(centre, other[i].centre), out);
    const edge = (sign: number, limit: number) => {
      if (start === undefined) return undefined;
      const { length, stoppedBy } = walk(
        body,
        stepFrom(centre, out, start),
        scale(out, sign),
        LEG_REGIONS,
        limit,
      );
      return stoppedBy === Region.Background ? length + sign * start : undefined;
    };
    return {
      outer: edge(1, SEARCH * radius),
      inner: edge(-1, clamp(apart, radius, SEARCH * radius)),
      apart,
    };
  });
}

/** Where worn trousers end on a leg. They may lie on the shoe, well past the ankle. */
export function wornHemOn(body: Body, leg: Leg, side: Side): number {
  const isWorn = (position: number) => {
    const { centre, out, outer, inner } = leg(position);
    return steps(-0.6 * inner, 0.6 * outer, 3).some(
      (by) => regionAt(body, stepFrom(centre, out, by)) === Region.LowerCloth,
    );
  };
  const onShoe = POSITIONS.filter((position) => position >= 2);
  const last = onShoe.findLast((_, i) => onShoe.slice(0, i + 1).every(isWorn));
  return Math.max(body.wornHem[side], last ?? 0);
}

/** Both legs as they are under the worn clothes: built on the joints, bounded by the outline. */
export function measureLegs(body: Body, figure: Figure): Pair<Leg> {
  const axes = forBothSides((side) => axisOf(body, figure, side));
  const seen = {
    left: edgesSeen(body, axes.left, axes.right),
    right: edgesSeen(body, axes.right, axes.left),
  };
  const thighs = SIDES.flatMap((side) =>
    seen[side].flatMap(({ outer, inner }, i) =>
      outer === undefined || POSITIONS[i] > 1
        ? []
        : [(outer + (inner ?? outer)) / 2 / modelRadius(body, i)],
    ),
  );
  // A skirt or wide shorts say little of the thighs, which are no broader than the hips allow.
  const { reach } = sliceAt(figure.trunk, depthOfLevel(figure.trunk, -0.08));
  const byHips = (reach.left + reach.right) / (HIP_WIDTH * body.span);
  const girth = clamp(Math.min(median([...thighs, 1]), byHips), GIRTH.least, GIRTH.most);
  const radii = POSITIONS.map((_, i) => girth * modelRadius(body, i));

  return forBothSides((side) => {
    const bounded = (length: number | undefined, facing: number | undefined, i: number) => {
      if (length === undefined) return undefined;
      // A leg that lies off its bone is not bulging.
      const offCentre = Math.max(0, 1 - (facing ?? Infinity) / radii[i]);
      return clamp(
        length / radii[i],
        0.3,
        interpolate(MOST_BULGE.at, MOST_BULGE.radii, POSITIONS[i]) + offCentre,
      );
    };
    const inPixels = (ratios: (number | undefined)[]) =>
      smoothSeries(bridge(ratios, 1), 16).map((ratio, i) => ratio * radii[i]);
    const outer = inPixels(seen[side].map((ring, i) => bounded(ring.outer, ring.inner, i)));
    const inner = inPixels(
      seen[side].map(
        (ring, i) =>
          bounded(ring.inner, ring.outer, i) ??
          (POSITIONS[i] > 1.8 ? undefined : clamp(ring.apart / 2 / radii[i], 0.95, 1.2)),
      ),
    );
    const [centres, outs] = [
      axes[side].map(({ centre }) => centre),
      axes[side].map(({ out }) => out),
    ];
    const aparts = seen[side].map(({ apart }) => apart);
    return (position) => {
      const index = (position / LAST_POSITION) * (POSITIONS.length - 1);
      return {
        centre: atIndex(centres, index),
        out: unit(atIndex(outs, index)),
        outer: valueAt(outer, index),
        inner: valueAt(inner, index),
        apart: valueAt(aparts, index),
      };
    };
  });
}
