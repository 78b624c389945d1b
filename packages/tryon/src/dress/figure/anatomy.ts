// The average body, for cloth and skin alike. Lengths are in spans.
import { mix } from '../../geometry/scalar.ts';
import { interpolate } from '../../geometry/series.ts';
import type { Edge } from './types.ts';

/** How far each edge of a limb lies from its bones, by position along it. */
export type LimbShape = Record<Edge | 'at', number[]>;

export const ARM: LimbShape = {
  at: [0, 0.22, 0.48, 0.7, 0.93, 1.04, 1.2, 1.45, 1.7, 1.92, 2],
  outer: [0.14, 0.157, 0.138, 0.128, 0.108, 0.113, 0.126, 0.104, 0.083, 0.071, 0.073],
  inner: [0.14, 0.14, 0.135, 0.131, 0.107, 0.115, 0.117, 0.106, 0.084, 0.07, 0.071],
};

export const LEG: LimbShape = {
  at: [0, 0.5, 0.78, 0.9, 1, 1.1, 1.2, 1.3, 1.43, 1.55, 1.7, 1.86, 2],
  outer: [0.24, 0.232, 0.195, 0.17, 0.16, 0.158, 0.172, 0.18, 0.17, 0.146, 0.113, 0.091, 0.1],
  inner: [0.26, 0.225, 0.19, 0.183, 0.174, 0.144, 0.146, 0.162, 0.163, 0.132, 0.1, 0.086, 0.1],
};

/** From the spine to the trunk's side, by level. Between these `girths`, a waist fills out. */
const TRUNK = {
  level: [-1, -0.7, -0.38, 0, 0.24],
  lean: [0.44, 0.44, 0.395, 0.48, 0.5],
  stout: [0.42, 0.44, 0.455, 0.48, 0.49],
  girths: [1.15, 1.4],
};

/** The level, and the position on a thigh, at which the legs part. */
export const CROTCH = 0.24;

/** A limb whose cloth ends before this position shows a bare forearm or shin. */
export const BARE_FROM = 1.65;

/** The lengths of the parts that a photo may leave out. */
export const LENGTH = { trunk: 1.5, thigh: 1.2, shin: 1.15 };

/** Where a limb's edges are given. */
export const POSITIONS = Array.from({ length: 41 }, (_, i) => i / 20);

export const usualEdge = (shape: LimbShape, edge: Edge, position: number): number =>
  interpolate(shape.at, shape[edge], position);

export const usualRadius = (shape: LimbShape, position: number): number =>
  (usualEdge(shape, 'outer', position) + usualEdge(shape, 'inner', position)) / 2;

export const usualSide = (level: number, girth = 1): number =>
  girth *
  mix(
    interpolate(TRUNK.level, TRUNK.lean, level),
    interpolate(TRUNK.level, TRUNK.stout, level),
    interpolate(TRUNK.girths, [0, 1], girth),
  );
