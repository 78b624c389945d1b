import { interpolate, steps } from '../../../geometry/series.ts';
import type { Edge } from '../../figure/limb.ts';

/**
 * A muscle, a bone or a hollow on the front of a limb. It lies `at` a position along the limb and
 * across it (-1 at the inner edge, 1 at the outer), and fades over `size` in the same two units.
 */
export interface Mark {
  at: [number, number];
  size: [number, number];
  /** How far it moves outwards for each unit down the limb. */
  slant?: number;
  /** In radii of the limb: how far it stands out. */
  height?: number;
  /** The share of light that it loses, whatever the light's direction. */
  shade?: number;
  /** How much redder its skin is. */
  flush?: number;
}

/** An average bare limb: how far each edge lies from its bones, in spans, and the marks on it. */
export interface Anatomy {
  at: number[];
  outer: number[];
  inner: number[];
  marks: Mark[];
}

export const ARM: Anatomy = {
  at: [0, 0.22, 0.48, 0.7, 0.93, 1.04, 1.2, 1.45, 1.7, 1.92, 2],
  outer: [0.14, 0.157, 0.132, 0.126, 0.103, 0.11, 0.126, 0.104, 0.081, 0.069, 0.073],
  inner: [0.14, 0.14, 0.132, 0.131, 0.102, 0.113, 0.117, 0.106, 0.082, 0.068, 0.071],
  marks: [
    // The deltoid, and the dip below it.
    { at: [0.14, 0.25], size: [0.22, 0.65], slant: 0.6, height: 0.1, flush: 0.2 },
    { at: [0.42, 0.2], size: [0.1, 0.4], slant: 3, height: -0.03, shade: 0.025 },
    // The shoulder is nearest to the light.
    { at: [0.05, 0.2], size: [0.22, 0.9], shade: -0.1 },
    // The biceps, and the groove between it and the triceps.
    { at: [0.66, -0.1], size: [0.22, 0.5], height: 0.05, flush: -0.4 },
    { at: [0.76, 0.55], size: [0.2, 0.2], slant: -0.8, height: -0.04, shade: 0.08, flush: 0.4 },
    // The elbow's pit, crease and point.
    { at: [0.97, -0.15], size: [0.08, 0.4], height: -0.12, shade: 0.16, flush: -0.6 },
    { at: [1, -0.25], size: [0.014, 0.42], slant: -9, shade: 0.28 },
    { at: [1.02, 0.9], size: [0.11, 0.45], shade: 0.27, flush: 1.8 },
    // The skin all round the elbow is darker and redder.
    { at: [1, 0], size: [0.13, 3], shade: 0.1, flush: 1 },
    // The forearm's two bundles, the groove between them, and the wrist bone.
    { at: [1.18, 0.35], size: [0.18, 0.42], slant: -1.2, height: 0.14 },
    { at: [1.28, -0.5], size: [0.22, 0.4], height: 0.07, shade: -0.06, flush: -1 },
    { at: [1.6, 0.45], size: [0.25, 0.25], slant: -0.7, height: -0.05, shade: 0.1, flush: 0.3 },
    { at: [1.96, 0.5], size: [0.045, 0.3], height: 0.07, flush: 0.4 },
    // The back of the forearm has seen more sun.
    { at: [1.5, 0.7], size: [0.4, 0.7], shade: 0.1 },
  ],
};

/** Where the edges of a painted limb are given. */
export const POSITIONS = steps(0, 2, 81);
/** Where an arm is narrowest. */
export const WRIST = 1.92;

/** In spans. */
export const usualReach = (limb: Anatomy, edge: Edge, position: number): number =>
  interpolate(limb.at, limb[edge], position);

export const usualRadius = (limb: Anatomy, position: number): number =>
  (usualReach(limb, 'outer', position) + usualReach(limb, 'inner', position)) / 2;
