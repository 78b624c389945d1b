import type { Pair, Point } from '../../geometry/point.ts';

/** A line across the body, at a level: -1 at the shoulders, 0 at the hips, 1 at the knees. */
export interface Row {
  centre: Point;
  across: Point;
  level: number;
}

/** One side of one row, as the photo shows it. All in pixels. */
export interface Width {
  /** From the spine to the trunk's edge. */
  reach: number;
  /** How far cloth can reach without hiding an arm that peeps out from behind. */
  room: number;
}

/** A slice across the trunk, or lower down, across both legs. */
export interface Slice {
  /** On the line from mid-shoulders through mid-hips and mid-knees to mid-ankles. */
  centre: Point;
  /** A unit vector towards the picture's right. */
  across: Point;
  /** From the centre to the body's outline, arms left out. */
  reach: Pair<number>;
  /** How far cloth can reach without hiding an arm that peeps out from behind; often Infinity. */
  room: Pair<number>;
}

/** The trunk and legs as one column. A depth is pixels down its centre line from the shoulders. */
export interface Trunk {
  /** Evenly spaced, the first at depth 0. Read them with `sliceAt`. */
  slices: Slice[];
  spacing: number;
  depth: { hip: number; knee: number; ankle: number };
}

/** An arm or a leg. A position along it is 0 at the first joint, 1 at the second, 2 at the third. */
export interface Limb {
  joints: [Point, Point, Point];
  /** 1 when `turned` of a bone's direction points to the outer edge (picture left), else -1. */
  outward: 1 | -1;
  /** From the bones to each edge, at evenly spaced positions from 0 to 2. */
  outer: number[];
  inner: number[];
}

export interface Arm extends Limb {
  /** False when the hand is in a pocket or behind something. */
  showsHand: boolean;
  /** The worn sleeve ends in a trouser pocket, at the last joint. */
  endsInPocket: boolean;
  /** The hand is under the other arm. */
  isTucked: boolean;
  /** The upper arm is behind the trunk, on the far side of a turned body. */
  isFar: boolean;
  /** The forearm passes behind the trunk. */
  isBehind: boolean;
  /** It hangs bare beside the trunk, and the worn top hides part of its width. */
  peepsOut: boolean;
}

/** Where the top of a shoulder runs, from the base of the neck to the tip. */
export interface ShoulderLine {
  neck: Point;
  /** Halfway. */
  crest: Point;
  tip: Point;
}

/** A smooth model of the body under the worn clothes: built on the joints, bounded by the outline. */
export interface Figure {
  trunk: Trunk;
  shoulders: Pair<ShoulderLine>;
  arms: Pair<Arm>;
  /** How far the chest is turned towards the picture's right, as a sine. */
  turn: number;
}
