import { interpolate } from '../../geometry/series.ts';
import { breadthOf } from './turn.ts';

/** An average body's half width in spans, by level, and the most that any body has. */
const TRUNK = {
  level: [-1, -0.7, -0.35, 0, 0.3, 1, 2],
  usual: [0.45, 0.45, 0.4, 0.5, 0.52, 0.42, 0.36],
  most: [0.6, 0.72, 0.85, 0.95, 1.05, 1.4, 1.7],
};
export const TRUNK_LEVEL = { ribs: -0.52, waist: -0.45, crotch: 0.1 };
/** An average arm's radius in spans, at the shoulder, biceps, elbow, forearm and wrist. */
const ARM = { at: [0, 0.45, 1, 1.3, 2], radius: [0.17, 0.16, 0.13, 0.13, 0.085] };

/** In spans: from the spine to an average body's outline. */
export const usualReach = (level: number, turn: number): number =>
  breadthOf(turn) * interpolate(TRUNK.level, TRUNK.usual, level);

/** In spans: no body's outline is further from its spine. */
export const mostReach = (level: number): number => interpolate(TRUNK.level, TRUNK.most, level);

/** In spans. */
export const usualArmRadius = (position: number): number =>
  interpolate(ARM.at, ARM.radius, position);
