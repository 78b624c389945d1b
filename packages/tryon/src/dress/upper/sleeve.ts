import type { Tube } from '../../garment/types.ts';
import {
  add,
  between,
  distance,
  dot,
  scale,
  subtract,
  unit,
  type Point,
} from '../../geometry/point.ts';
import { atIndex, lengthOf, nearestOn, resample, smoothLine } from '../../geometry/polyline.ts';
import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { steps } from '../../geometry/series.ts';
import { EASE } from '../cloth/drape.ts';
import type { Mesh, Vertex } from '../cloth/mesh.ts';
import { frameAt, radiusAt, reachAt, type Edge } from '../figure/limb.ts';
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

/** In spans: how far a sleeve takes to leave its seam. */
const ROOT_LENGTH = 0.3;
/** A round sleeve shows this share of its flat width, and at most this many arm widths. */
const DRAPE = 0.78;
const MOST_WIDTH = 1.7;
/** The outside of the elbow is rounded over this much of each bone. */
const ELBOW_ROUND = 0.14;
/** The inside of the elbow gathers at most this much of each bone. */
const MOST_GATHER = 0.45;
/** The mesh runs past both edges and the cuff, so that the cloth's own outline shows. */
const COLUMNS = [-0.35, ...steps(0, 1, 9), 1.35];
const PAST_CUFF = 0.2;
const ROWS_PER_BONE = 16;
const EDGE = { points: 32, passes: 10 };

/** One edge of the sleeve on the arm, as a point for each position along it. */
function edgeOnArm(request: SleeveRequest, edge: Edge, root: Point) {
  const { arm, span, end } = request;
  const sign = edge === 'outer' ? 1 : -1;
  const [upper, fore] = [frameAt(arm, 0), frameAt(arm, 2)];
  const bones = [distance(arm.joints[0], arm.joints[1]), distance(arm.joints[1], arm.joints[2])];
  const offset = subtract(root, arm.joints[0]);
  const start = clamp(dot(offset, upper.along) / bones[0], -0.6, 0.75);
  const bend = Math.acos(clamp(dot(upper.along, fore.along), -1, 1));
  const isInsideBend = end > 1 && sign * dot(fore.along, upper.out) > 0;
  const stray = subtract(root, frameAt(arm, start).centre);

  function at(position: number, width: number): Point {
    const bone = position > 1 ? 1 : 0;
    const fromElbow = Math.min(Math.abs(position - 1) / (bone ? 1 : 1 - start), 1);
    const gather = isInsideBend ? (width * Math.tan(bend / 2)) / bones[bone] : 0;
    const gathered = Math.min(gather, MOST_GATHER * (bone ? 1 : 1 - start)) * (1 - fromElbow) ** 2;
    const centre = atIndex(arm.joints, position + (bone ? gathered : -gathered));
    const turn = isInsideBend || end <= 1 ? bone : smoothstep(-1, 1, (position - 1) / ELBOW_ROUND);
    // Passing through the upper arm's direction keeps the elbow round even when fully bent.
    const tip = scale(unit(subtract(upper.along, fore.along)), sign * turn * (1 - turn) * bend);
    const out = unit(add(between(upper.out, fore.out, turn), tip));
    const free = clamp(((position - start) * bones[0]) / (ROOT_LENGTH * span), 0, 1);
    const held = bone ? 0 : (1 - free) ** 2;
    return add(centre, between(scale(out, sign * width), stray, held));
  }
  return { start, at };
}

export function fitSleeve(request: SleeveRequest): Mesh {
  const { tube, arm, end, span, torso } = request;
  const flat = {
    outer: smoothLine(resample(tube.outer, EDGE.points), EDGE.passes),
    inner: smoothLine(resample(tube.inner, EDGE.points), EDGE.passes),
  };
  const edges = {
    outer: edgeOnArm(request, 'outer', torso(flat.outer[0]).to),
    inner: edgeOnArm(request, 'inner', torso(flat.inner[0]).to),
  };
  // Both edges reach the elbow equally far from the cuff.
  const forearm = (Math.max(0, end - 1) / (end + 0.1)) * lengthOf(flat.outer);

  /** `run` goes from 0 at the seam through 1 at the elbow (or an earlier cuff) to 2 at the cuff. */
  function edgeAt(edge: Edge, run: number) {
    const { start, at } = edges[edge];
    const atElbow = 1 - Math.min(forearm / lengthOf(flat[edge]), 0.85);
    const upperEnd = Math.max(Math.min(end, 1), start + 0.08);
    const share = run <= 1 ? run * atElbow : mix(atElbow, 1, run - 1);
    const position = run <= 1 ? mix(start, upperEnd, run) : mix(1, end, run - 1);
    const from = atIndex(flat[edge], share * (EDGE.points - 1));

    const radius = radiusAt(arm, position);
    const inner = atIndex(flat.inner, share * (EDGE.points - 1));
    const flatRadius = (DRAPE * request.scale * nearestOn(flat.outer, inner).distance) / 2;
    const slack = clamp(flatRadius - radius, 0, (MOST_WIDTH - 1) * radius);
    const droop = (edge === 'outer' ? 1 : -1) * frameAt(arm, Math.min(position, end)).out.y;
    const width = reachAt(arm, edge, position) + EASE * span + slack * (1 + 0.7 * droop);
    return { from, to: at(position, width) };
  }

  const runs = end > 1 ? steps(0, 2, 2 * ROWS_PER_BONE + 1) : steps(0, 1, ROWS_PER_BONE + 1);
  const onArm = (edge: Edge) => {
    const places = runs.map((run) => edgeAt(edge, run));
    const tos = smoothLine(
      places.map(({ to }) => to),
      1,
    );
    return places.map(({ from }, row) => ({ from, to: tos[row] }));
  };
  const [outer, inner] = [onArm('outer'), onArm('inner')];

  const rows = runs.map((run, row) =>
    COLUMNS.map((column): Vertex => {
      const from = between(outer[row].from, inner[row].from, column);
      const to = between(outer[row].to, inner[row].to, column);
      const facing = unit(subtract(outer[row].to, inner[row].to));
      const slope = scale(facing, 0.95 * clamp(1 - 2 * column, -1, 1));
      const sewn = torso(between(flat.outer[0], flat.inner[0], column));
      const free = smoothstep(0, 0.35, run);
      return { from, to: row ? to : sewn.to, slope: between(sewn.slope, slope, free), opacity: 1 };
    }),
  );
  return [...rows, pastCuff(rows, request.scale, span)];
}

/** One more row, square to the cuff, at the cloth's own scale. */
function pastCuff(rows: Mesh, clothScale: number, span: number): Vertex[] {
  const [before, last] = [rows[rows.length - 3], rows[rows.length - 1]];
  const middle = last.length >> 1;
  const heading = (space: 'from' | 'to') =>
    unit(subtract(last[middle][space], before[middle][space]));
  return last.map((vertex) => ({
    ...vertex,
    from: stepFrom(vertex.from, heading('from'), (PAST_CUFF * span) / clothScale),
    to: stepFrom(vertex.to, heading('to'), 0.7 * PAST_CUFF * span),
  }));
}
