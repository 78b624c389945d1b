import type { Pair, Point } from '../../geometry/point.ts';

/** A line across the body, at a level: -1 at the shoulders, 0 at the hips, 1 at the knees. */
export interface Rib {
  /** On the line from mid-shoulders through mid-hips and mid-knees to mid-ankles. */
  centre: Point;
  /** A unit vector towards the picture's right. */
  across: Point;
}

/** The body's centre line. A depth is pixels down it from the shoulders. */
export interface Column<Part extends Rib = Rib> {
  /** Evenly spaced, the first at depth 0. */
  slices: Part[];
  spacing: number;
  depth: { hip: number; knee: number; ankle: number };
}

/** A slice across the trunk, or lower down, across both legs. */
export interface Slice extends Rib {
  /** From the centre to the body's outline, arms left out. */
  reach: Pair<number>;
}

/** The trunk and legs as one column. Read it with `sliceAt`. */
export type Trunk = Column<Slice>;

export type Edge = 'outer' | 'inner';

/** An arm or a leg. A position along it is 0 at the first joint, 1 at the second, 2 at the third. */
export interface Bones {
  joints: [Point, Point, Point];
  /** 1 when `turned` of a bone's direction points to the outer edge (picture left), else -1. */
  outward: 1 | -1;
}

/** From the bones to each edge of the flesh, at each of the `POSITIONS`. */
export interface Limb extends Bones, Record<Edge, number[]> {}

export interface PosedArm extends Bones {
  /** The hand is in view (or out of frame), under the other arm, or behind the trunk or in a pocket. */
  hand: 'shown' | 'tucked' | 'behind';
  /** The upper arm is behind the trunk, on the far side of a turned body. */
  isFar: boolean;
  /** It hangs behind the trunk's side, and only a part of its width shows. */
  peepsOut: boolean;
}

export interface Arm extends Limb, PosedArm {}

/** Where the top of a shoulder runs, from the base of the neck to the tip. */
export interface ShoulderLine {
  neck: Point;
  /** Halfway. */
  crest: Point;
  tip: Point;
}

/** The one body under the worn clothes, on which cloth is hung and skin is painted. */
export interface Figure {
  trunk: Trunk;
  shoulders: Pair<ShoulderLine>;
  arms: Pair<Arm>;
  legs: Pair<Limb>;
  /** How much stouter than the average it is. */
  girth: number;
  /** How far the chest is turned towards the picture's right, as a sine. */
  turn: number;
  /** From 0 to 1: how far the thighs are raised, as when sitting. */
  seated: number;
}
