import type { Tube } from '../../../garment/types.ts';
import { atIndex, nearestOn } from '../../../geometry/polyline.ts';
import { clamp, mix, smoothstep } from '../../../geometry/scalar.ts';
import { frameAt, radiusAt, reachAt } from '../../figure/limb.ts';
import type { Edge } from '../../figure/types.ts';
import { EASE } from '../drape.ts';
import type { SleeveRequest } from './sleeve.ts';

/** A round sleeve shows this share of its flat width. */
const DRAPE = 0.8;
/** In spans: the most that a sleeve stands off the arm, and off the wrist as a cuff and as a bell. */
const MOST_SLACK = { arm: 0.055, cuff: 0.015, bell: 0.15 };
/** The sleeve's width at its end over its width at the top, for a cuff and for a bell. */
const FLARE = { cuff: 0.85, bell: 1.35 };
/** This share of a loose sleeve's slack moves to whichever edge is lower. */
const DROOP = 0.7;
/** Of a far sleeve's slack, only this share shows beside the trunk. */
const FAR_SLACK = 0.5;
/** In spans: the room in the sleeve of a loosely cut garment. */
const SLEEVE_EASE = 0.04;
/** The widest part of the upper arm. */
const BICEPS = 0.25;

/** From the bone to one edge of the sleeve, at a position on the arm and an index along the flat tube. */
export function sleeveWidth(
  request: SleeveRequest,
  flat: Tube,
  edge: Edge,
): (position: number, index: number) => number {
  const { arm, end, span, scale, looseness } = request;
  const flatRadius = (index: number) =>
    nearestOn(flat.outer, atIndex(flat.inner, index)).distance / 2;
  const last = flat.inner.length - 1;
  const flatBiceps = Math.max(...[0.15, 0.3, 0.45].map((share) => flatRadius(share * last)), 1);
  const flare = smoothstep(FLARE.cuff, FLARE.bell, flatRadius(0.95 * last) / flatBiceps);
  const biceps = radiusAt(arm, 2 * BICEPS) + looseness * SLEEVE_EASE * span;
  // A sleeve that lay against the body looks narrower than it is, but its taper or flare is true.
  const roomy =
    end > 1 ? Math.max(flare, looseness) * Math.min(biceps / flatBiceps, 1.6 * scale) : 0;
  const widthScale = Math.max(DRAPE * scale, roomy);
  const atEnd = end > 1 ? mix(MOST_SLACK.cuff, MOST_SLACK.bell, flare) : MOST_SLACK.arm;

  return (position, index) => {
    const most = mix(MOST_SLACK.arm, atEnd, smoothstep(mix(0.75, 0.45, flare), 1, index / last));
    const least = Math.min(looseness * SLEEVE_EASE, most) * span;
    const slack = clamp(
      widthScale * flatRadius(index) - radiusAt(arm, position),
      least,
      most * span,
    );
    const lower = (edge === 'outer' ? 1 : -1) * frameAt(arm, position).out.y;
    // Cloth lies close on the shoulder, and stands off further down.
    const free = smoothstep(-0.15, 0.7, position) * (arm.isFar ? FAR_SLACK : 1);
    // A short sleeve hangs straight from the widest part of the arm; it does not close in again.
    const isHanging = end <= 1 && edge === 'outer' && position > BICEPS;
    const reach = Math.max(
      reachAt(arm, edge, position),
      isHanging ? reachAt(arm, edge, BICEPS) : 0,
    );
    return reach + EASE * (0.4 + 0.6 * free) * span + free * slack * (1 + DROOP * lower);
  };
}
