import { type Body, Region } from '../../../body/types.ts';
import {
  between,
  dot,
  forBothSides,
  OTHER_SIDE,
  type Pair,
  type Point,
  scale,
  type Side,
  subtract,
  turned,
  unit,
} from '../../../geometry/point.ts';
import { atIndex, smoothLine } from '../../../geometry/polyline.ts';
import { smoothstep } from '../../../geometry/scalar.ts';
import { smoothSeries, steps, valueAt } from '../../../geometry/series.ts';
import { reachAt } from '../../figure/limb.ts';
import { regionAt, SIGN } from '../../figure/probe.ts';
import { sliceAt } from '../../figure/trunk.ts';
import type { Figure } from '../../figure/types.ts';

/** Cloth is fitted from the hip (0) through the knee (1) to a little past the ankle (2). */
const LAST_POSITION = 2.3;
const STATIONS = steps(0, LAST_POSITION, 47);
/** Passes of smoothing: cloth bridges the hollows of a knee and an ankle. */
const SMOOTHING = { axis: 4, edges: 16 };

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

/** The figure's legs as cloth meets them: smooth, and square to the hips at the top. */
export function ringsOf({ trunk, legs }: Figure): Pair<Leg> {
  const axes = forBothSides((side) =>
    smoothLine(
      STATIONS.map((position) => atIndex(legs[side].joints, position)),
      SMOOTHING.axis,
    ),
  );
  return forBothSides((side) => {
    const centres = axes[side];
    const acrossHips = scale(sliceAt(trunk, trunk.depth.hip).across, SIGN[side]);
    const outs = STATIONS.map((position, i) => {
      const along = unit(subtract(atIndex(centres, i + 3), atIndex(centres, i - 3)));
      return unit(
        between(acrossHips, scale(turned(along), -SIGN[side]), smoothstep(-0.15, 0.5, position)),
      );
    });
    const aparts = centres.map((centre, i) =>
      dot(subtract(centre, axes[OTHER_SIDE[side]][i]), outs[i]),
    );
    const [outer, inner] = (['outer', 'inner'] as const).map((edge) =>
      smoothSeries(
        STATIONS.map((position) => reachAt(legs[side], edge, position)),
        SMOOTHING.edges,
      ),
    );
    return (position) => {
      const index = (position / LAST_POSITION) * (STATIONS.length - 1);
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

/** Where worn trousers end on a leg. They may lie on the shoe, well past the ankle. */
export function wornHemOn(body: Body, leg: Leg, side: Side): number {
  const onShoe = STATIONS.filter((position) => position >= 2);
  const past = onShoe.find(
    (position) => regionAt(body, leg(position).centre) !== Region.LowerCloth,
  );
  return body.wornHem[side] < 2 ? body.wornHem[side] : (past ?? LAST_POSITION) - 0.05;
}
