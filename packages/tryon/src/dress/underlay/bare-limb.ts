import type { Body } from '../../body/types.ts';
import { distance, scale } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { clamp } from '../../geometry/scalar.ts';
import { bendOf, frameAt, reachAt } from '../figure/limb.ts';
import { regionAt, stepFrom, walk } from '../figure/probe.ts';
import type { Limb } from '../figure/types.ts';

/** No worn cuff hangs past this position. */
const FURTHEST_CUFF = 2.6;
/** Cloth that ends further down a limb than this leaves too little of it to copy. */
export const MOST_COVERED = 1.4;

export interface LimbPlace {
  /** Runs on below 0 before the first joint. */
  position: number;
  /** From -1 at the inner edge to 1 at the outer. */
  across: number;
  /** Pixels from the outline; negative outside. */
  depth: number;
}

/** Gives a function that tells where a pixel lies on a limb. It is called for very many pixels. */
export function limbGauge(limb: Limb): (x: number, y: number) => LimbPlace {
  const [upper, lower] = [0, 1].map((bone) => ({
    ...frameAt(limb, bone + 0.5),
    from: limb.joints[bone],
    length: distance(limb.joints[bone], limb.joints[bone + 1]) || 1,
  }));
  const outsideOfBend = bendOf(limb).inside === 'inner' ? 1 : -1;
  return (x, y) => {
    let position = 0;
    let offset = 0;
    let least = Infinity;
    for (let bone = 0; bone < 2; bone++) {
      const { from, along, out, length } = bone ? lower : upper;
      const run = (x - from.x) * along.x + (y - from.y) * along.y;
      const aside = (x - from.x) * out.x + (y - from.y) * out.y;
      const beyond = run - clamp(run, 0, length);
      const away = Math.sqrt(aside * aside + beyond * beyond);
      if (away >= least) continue;
      least = away;
      // The limb is round at its first two joints, and runs straight on past the last.
      position = bone + (bone ? Math.max(run, 0) : Math.min(run, length)) / length;
      offset = position === 1 ? outsideOfBend * away : aside;
    }
    const outer = reachAt(limb, 'outer', position);
    const radius = (outer + reachAt(limb, 'inner', position)) / 2;
    const sideways = offset - outer + radius;
    const above = Math.min(position, 0) * upper.length;
    return {
      position,
      across: sideways / radius,
      depth: radius - Math.sqrt(sideways * sideways + above * above),
    };
  };
}

/** Gives a quick test that is true for every pixel on a limb or its cuff, and few others. */
export function limbReach({ joints, outer, inner }: Limb): (x: number, y: number) => boolean {
  const reach = Math.max(...outer, ...inner);
  const ends = [joints[0], joints[1], atIndex(joints, FURTHEST_CUFF)];
  const boxes = [0, 1].map((bone) => {
    const [from, to] = [ends[bone], ends[bone + 1]];
    return {
      x: (from.x + to.x) / 2,
      y: (from.y + to.y) / 2,
      halfWidth: Math.abs(from.x - to.x) / 2 + reach,
      halfHeight: Math.abs(from.y - to.y) / 2 + reach,
    };
  });
  const isIn = (box: (typeof boxes)[0], x: number, y: number) =>
    Math.abs(x - box.x) < box.halfWidth && Math.abs(y - box.y) < box.halfHeight;
  return (x, y) => isIn(boxes[0], x, y) || isIn(boxes[1], x, y);
}

/** The distances from the bone to both edges of the given regions, if the limb is there. */
export function edgesAt(
  body: Body,
  limb: Pick<Limb, 'joints' | 'outward'>,
  position: number,
  regions: number[],
  limit: number,
) {
  const { centre, out } = frameAt(limb, position);
  const start = [0, 0.12, -0.12, 0.24, -0.24, 0.36, -0.36, 0.48, -0.48]
    .map((share) => share * limit)
    .find((offset) => regions.includes(regionAt(body, stepFrom(centre, out, offset))));
  if (start === undefined) return undefined;
  const edge = (sign: number) => {
    const { length, stoppedBy } = walk(
      body,
      stepFrom(centre, out, start),
      scale(out, sign),
      regions,
      limit,
    );
    return { reach: length + sign * start - 0.5, stoppedBy };
  };
  return { outer: edge(1), inner: edge(-1) };
}
