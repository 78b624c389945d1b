import { add, between, point, scale, subtract, turned, unit } from '../../geometry/point.ts';
import type { Point } from '../../geometry/point.ts';
import { mix } from '../../geometry/scalar.ts';
import { outline, points } from '../svg.ts';

/** An arm or a leg. Places along it run from 0 at the first joint to 2 at the third. */
export interface DrawnLimb {
  joints: Point[];
  /** Half its width, at every quarter step. */
  radii: number[];
}

/** The right half of a figure that is 1024 units tall with its margins, centred on x = 0. */
export interface Anatomy {
  arm: DrawnLimb;
  leg: DrawnLimb;
  /** From the base of the neck to the tip of the shoulder. */
  shoulderLine: Point[];
  /** From the armpit to the top of the hip. */
  flank: Point[];
}

const BUILDS = {
  slim: { frame: 0.95, girth: 0.92 },
  average: { frame: 1, girth: 1 },
  broad: { frame: 1.13, girth: 1.2 },
};
export type Build = keyof typeof BUILDS;

const ARM_JOINTS = {
  down: points(76, 240, 108, 378, 130, 503),
  out: points(76, 240, 140, 366, 196, 480),
};
export type ArmPose = keyof typeof ARM_JOINTS;

export function anatomyOf(build: Build, arms: ArmPose): Anatomy {
  const { frame, girth } = BUILDS[build];
  const widened = (run: Point[], by: number) => run.map((p) => point(p.x * by, p.y));
  const thickened = (radii: number[]) => radii.map((radius) => radius * girth);
  return {
    arm: {
      joints: widened(ARM_JOINTS[arms], frame),
      radii: thickened([23, 23.5, 22, 19.5, 17.5, 18.5, 16.5, 13.5, 11.5]),
    },
    leg: {
      joints: widened(points(43, 490, 44, 716, 43, 928), girth),
      radii: thickened([41, 41, 37.5, 31.5, 26, 27.5, 25, 18, 14]),
    },
    shoulderLine: [point(29, 197), ...widened(points(52, 208, 80, 218), frame)],
    flank: widened(points(69, 282, 69, 312, 62, 355, 61, 392, 71, 432, 80, 462), girth),
  };
}

export function placeOn({ joints }: DrawnLimb, at: number): Point {
  return at <= 1 ? between(joints[0], joints[1], at) : between(joints[1], joints[2], at - 1);
}

/** The outer and inner edge of a limb down to `end`, with `ease` of room for cloth. */
export function edgesOf(limb: DrawnLimb, end: number, ease: (at: number) => number = () => 0) {
  const stops = [...limb.radii.map((_, i) => i / 4).filter((at) => at < end - 0.05), end];
  const edge = (sign: number) =>
    stops.map((at) => {
      const step = Math.min(Math.floor(at * 4), 7);
      const radius = mix(limb.radii[step], limb.radii[step + 1], at * 4 - step) + ease(at);
      const along = unit(subtract(placeOn(limb, at + 0.1), placeOn(limb, at - 0.1)));
      return add(placeOn(limb, at), scale(turned(along), sign * radius));
    });
  return { outer: edge(-1), inner: edge(1) };
}

/** An arm or a sleeve, rounded over the shoulder. */
export function armOutline(body: Anatomy, end: number, ease?: (at: number) => number): string {
  const { outer, inner } = edgesOf(body.arm, end, ease);
  const [, slope, tip] = body.shoulderLine;
  return outline([slope, tip, ...outer], inner.reverse());
}
