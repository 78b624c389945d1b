import type { Tube } from '../../garment/types.ts';
import {
  add,
  between,
  distance,
  dot,
  scale,
  subtract,
  turned,
  unit,
  type Point,
} from '../../geometry/point.ts';
import { atIndex, lengthOf, nearestOn, resample, smoothLine } from '../../geometry/polyline.ts';
import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { steps } from '../../geometry/series.ts';
import { EASE } from '../cloth/drape.ts';
import type { Mesh, Vertex } from '../cloth/mesh.ts';
import { limbFolds } from '../cloth/wrinkles.ts';
import { bendOf, frameAt, radiusAt, reachAt, type Edge } from '../figure/limb.ts';
import { stepFrom } from '../figure/probe.ts';
import type { Arm } from '../figure/types.ts';
import type { TorsoMap } from './torso-map.ts';

export interface SleeveRequest {
  tube: Tube;
  arm: Arm;
  /** The cuff's position along the arm. */
  end: number;
  span: number;
  /** Photo pixels for each texture pixel. */
  scale: number;
  torso: TorsoMap;
}

/** In spans: how far a sleeve takes to leave its seam and settle on the arm. */
const ROOT_LENGTH = 0.3;
const SHOULDER_ROUND = 0.4;
/** A sleeve starts at least this far across the arm's inner half. */
const ROOT_WIDTH = 0.7;
/** A round sleeve shows this share of its flat width, and at most this many arm widths. */
const DRAPE = 0.74;
const MOST_WIDTH = 1.55;
/** This share of a loose sleeve's slack moves to whichever edge is lower. */
const DROOP = 0.7;
/** The outside of the elbow is rounded over this much of each bone. */
const ELBOW_ROUND = 0.14;
/** How far the point of the elbow stands out, for each radian of bend. */
const ELBOW_POINT = 0.25;
/** The inside of the elbow gathers at most this much of each bone. */
const MOST_GATHER = 0.48;
/** In spans: how far the mesh runs past edges and cuff, so that the cloth's own outline shows. */
const OVERSHOOT = 0.16;
/** In spans: how far folds push the outline in and out. */
const FOLD_HEIGHT = 0.005;
/** In spans: how much further along the arm the middle of a cuff is than its corners. */
const CUFF_CURVE = 0.02;
const BICEPS = 0.25;
const COLUMNS = steps(0, 1, 11);
const ROWS_PER_BONE = 22;
const EDGE = { points: 32, passes: 3 };

type Place = Pick<Vertex, 'from' | 'to'>;

/** One edge of the sleeve on the arm: where it starts, and its point at a position and width. */
function edgeOnArm({ arm, span, end }: SleeveRequest, edge: Edge, seam: Point) {
  const sign = edge === 'outer' ? 1 : -1;
  const [upper, fore] = [frameAt(arm, 0), frameAt(arm, 2)];
  const bones = [distance(arm.joints[0], arm.joints[1]), distance(arm.joints[1], arm.joints[2])];
  const start = clamp(dot(subtract(seam, arm.joints[0]), upper.along) / bones[0], -0.6, 0.7);
  const bend = bendOf(arm);
  const isInsideBend = end > 1 && bend.inside === edge;

  // An arm that hangs in front of the trunk hides the armpit, so the sleeve starts on the arm.
  const offset = subtract(seam, frameAt(arm, start).centre);
  const hidden =
    edge === 'inner' ? ROOT_WIDTH * reachAt(arm, edge, start) + dot(offset, upper.out) : 0;
  const root = stepFrom(offset, upper.out, -Math.max(0, hidden));

  function at(position: number, width: number): Point {
    const bone = position > 1 ? 1 : 0;
    const room = bone ? Math.min(1, end - 1) : 1 - start;
    const fromElbow = Math.min(Math.abs(position - 1) / room, 1);
    const gather = isInsideBend ? (width * Math.tan(bend.angle / 2)) / bones[bone] : 0;
    const gathered = Math.min(gather, MOST_GATHER * room) * (1 - fromElbow) ** 2;
    const centre = atIndex(arm.joints, position + (bone ? gathered : -gathered));
    const turn = isInsideBend || end <= 1 ? bone : smoothstep(-1, 1, (position - 1) / ELBOW_ROUND);
    // Passing through the elbow's own direction keeps it round even when fully bent.
    const tip = scale(
      unit(subtract(upper.along, fore.along)),
      sign * turn * (1 - turn) * bend.angle,
    );
    const out = unit(add(between(upper.out, fore.out, turn), tip));
    const settling = Math.min((ROOT_LENGTH * span) / bones[0], Math.min(end, 1) - start + 0.05);
    const left = bone ? 0 : (1 - clamp((position - start) / settling, 0, 1)) ** 2;
    // Part of a circle rounds the shoulder's tip.
    const held = edge === 'outer' ? mix(left, 1 - Math.sqrt(1 - left), SHOULDER_ROUND) : left;
    return add(
      centre,
      between(
        scale(out, sign * width * (1 + ELBOW_POINT * turn * (1 - turn) * bend.angle)),
        root,
        held,
      ),
    );
  }
  return { start, at };
}

/** Matching points of one edge, in the flat-lay and on the arm, from the seam to the cuff. */
function layEdge(request: SleeveRequest, flat: Tube, edge: Edge): (Place & { position: number })[] {
  const { arm, end, span, torso } = request;
  const { start, at } = edgeOnArm(request, edge, torso(flat[edge][0]).to);
  // Both edges reach the elbow equally far from the cuff.
  const forearm = (Math.max(0, end - 1) / (end + 0.1)) * lengthOf(flat.outer);
  const atElbow = 1 - Math.min(forearm / lengthOf(flat[edge]), 0.85);
  const upperEnd = Math.max(Math.min(end, 1), start + 0.08);
  const bones = end > 1 ? 2 : 1;

  const places = steps(0, bones, bones * ROWS_PER_BONE + 1).map((run) => {
    const index = (run <= 1 ? run * atElbow : mix(atElbow, 1, run - 1)) * (EDGE.points - 1);
    const position = run <= 1 ? mix(start, upperEnd, run) : mix(1, end, run - 1);
    const radius = radiusAt(arm, position);
    const flatWidth = nearestOn(flat.outer, atIndex(flat.inner, index)).distance;
    const slack = clamp(
      (DRAPE * request.scale * flatWidth) / 2 - radius,
      0,
      (MOST_WIDTH - 1) * radius,
    );
    const lower = (edge === 'outer' ? 1 : -1) * frameAt(arm, position).out.y;
    const ripple = FOLD_HEIGHT * limbFolds(Number(edge === 'inner'), position, arm.outward);
    const loose = slack * (1 + DROOP * lower) * smoothstep(-0.1, 0.6, position);
    // A short sleeve hangs straight from the widest part of the arm; it does not close in again.
    const isHanging = end <= 1 && edge === 'outer' && position > BICEPS;
    const reach = Math.max(
      reachAt(arm, edge, position),
      isHanging ? reachAt(arm, edge, BICEPS) : 0,
    );
    const width = reach + (EASE + ripple) * span + loose;
    return { from: atIndex(flat[edge], index), to: at(position, width), position };
  });
  const tos = smoothLine(
    places.map(({ to }) => to),
    1,
  );
  return places.map((place, row) => ({ ...place, to: tos[row] }));
}

/** The vertex moved outwards, square to the line from `a` to `b` and away from `inside`. */
function overshoot(
  request: SleeveRequest,
  vertex: Vertex,
  a: Place,
  b: Place,
  inside: Place,
): Vertex {
  const move = (space: keyof Place, length: number) => {
    const normal = unit(turned(subtract(b[space], a[space])));
    const away = Math.sign(dot(normal, subtract(vertex[space], inside[space]))) || 1;
    return stepFrom(vertex[space], normal, away * length);
  };
  const length = OVERSHOOT * request.span;
  return {
    ...vertex,
    from: move('from', length / request.scale),
    to: move('to', 0.7 * length),
    solid: 0,
  };
}

export function fitSleeve(request: SleeveRequest): Mesh {
  const { tube, arm, torso } = request;
  const flat = {
    outer: smoothLine(resample(tube.outer, EDGE.points), EDGE.passes),
    inner: smoothLine(resample(tube.inner, EDGE.points), EDGE.passes),
  };
  const [outer, inner] = [layEdge(request, flat, 'outer'), layEdge(request, flat, 'inner')];
  const last = outer.length - 1;
  const seam = COLUMNS.map((column) => torso(between(flat.outer[0], flat.inner[0], column)));

  const core = outer.map((_, row) =>
    COLUMNS.map((column, i): Vertex => {
      const free = smoothstep(0, 0.35 * ROWS_PER_BONE, row);
      const bow = subtract(seam[i].to, between(seam[0].to, seam[seam.length - 1].to, column));
      const facing = unit(subtract(outer[row].to, inner[row].to));
      const position = mix(outer[row].position, inner[row].position, column);
      const sewn = stepFrom(between(outer[row].to, inner[row].to, column), bow, 1 - free);
      const curve =
        CUFF_CURVE *
        request.span *
        smoothstep(last - 12, last, row) *
        (0.6 - (1 - 2 * column) ** 2);
      const isRim = column === 0 || column === 1 || row > last - 3;
      return {
        from: between(outer[row].from, inner[row].from, column),
        to: stepFrom(sewn, frameAt(arm, position).along, curve),
        slope: between(seam[i].slope, scale(facing, 0.95 * (1 - 2 * column)), free),
        opacity: 1,
        fold: free * limbFolds(column, position, arm.outward),
        solid: isRim ? 0 : 1,
      };
    }),
  );

  const middle = COLUMNS.length >> 1;
  const rows = core.map((vertices, row) => {
    const [before, after] = [core[Math.max(0, row - 3)], core[Math.min(last, row + 3)]];
    // An inner edge can be too short to have a direction, so it borrows the middle's.
    const beyond = (i: number, guide: number) =>
      overshoot(request, vertices[i], before[guide], after[guide], vertices[middle]);
    return [beyond(0, 0), ...vertices, beyond(COLUMNS.length - 1, middle)];
  });
  const cuff = rows[last].map((vertex, i) =>
    overshoot(request, vertex, outer[last], inner[last], rows[last - 6][i]),
  );
  return [...rows, cuff];
}
