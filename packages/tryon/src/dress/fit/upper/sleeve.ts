import type { Tube } from '../../../garment/types.ts';
import {
  add,
  between,
  distance,
  type Point,
  scale,
  subtract,
  unit,
} from '../../../geometry/point.ts';
import { atIndex, lengthOf, resample, smoothLine } from '../../../geometry/polyline.ts';
import { mix, smoothstep } from '../../../geometry/scalar.ts';
import { steps } from '../../../geometry/series.ts';
import type { Mask } from '../../../raster/types.ts';
import type { Mesh, Vertex } from '../../cloth/mesh.ts';
import { frameAt } from '../../figure/limb.ts';
import { stepFrom } from '../../figure/probe.ts';
import type { Arm, Edge, ShoulderLine } from '../../figure/types.ts';
import { edgeOnArm, roundShoulder } from './sleeve-path.ts';
import { withRim } from './sleeve-rim.ts';
import { sleeveWidth } from './sleeve-width.ts';
import type { TorsoMap } from './torso-map.ts';

export interface SleeveRequest {
  tube: Tube;
  /** The flat-lay's `Panel` labels. */
  panels: Mask;
  arm: Arm;
  shoulder: ShoulderLine;
  /** The cuff's position along the arm. */
  end: number;
  /** The cuff is as far down as the worn one, and must cover it all round. */
  hidesWorn: boolean;
  /** From 0 for a fitted cut to 1 for an oversized one. */
  looseness: number;
  /** From 0 to 1: the body is seen from the side, so that the whole arch of the sleeve's head shows. */
  sideOn: number;
  span: number;
  /** Photo pixels for each texture pixel. */
  scale: number;
  torso: TorsoMap;
}

/** In spans: how much further along the arm the middle of a cuff is than its corners. */
const CUFF_CURVE = 0.02;
/** The inner edge of a cap sleeve is stretched to at most this many times its length. */
const MOST_INNER_STRETCH = 2;
/** In spans: how far the head of a sleeve arches over the shoulder, seen from the side. */
const HEAD_ARCH = 0.17;
const COLUMNS = steps(0, 1, 11);
const ROWS_PER_BONE = 22;
const EDGE = { points: 32, passes: 6 };

type Place = Pick<Vertex, 'from' | 'to'> & { position: number };

/** Matching points of one edge, in the flat-lay and on the arm, from the seam to the cuff. */
function layEdge(request: SleeveRequest, flat: Tube, edge: Edge): Place[] {
  const { arm, end, torso } = request;
  const { start, at } = edgeOnArm(request, edge, torso.at(flat[edge][0]).to);
  // Both edges reach the elbow equally far from the cuff.
  const forearm = (Math.max(0, end - 1) / (end + 0.1)) * lengthOf(flat.outer);
  const atElbow = 1 - Math.min(forearm / lengthOf(flat[edge]), 0.85);
  const longest =
    (MOST_INNER_STRETCH * request.scale * lengthOf(flat[edge])) /
    distance(arm.joints[0], arm.joints[1]);
  const isSlanted = edge === 'inner' && end <= 1 && !request.hidesWorn;
  const upperEnd = Math.max(Math.min(end, 1, isSlanted ? start + longest : 1), start + 0.08);
  const widthAt = sleeveWidth(request, flat, edge);
  const bones = end > 1 ? 2 : 1;

  const places = steps(0, bones, bones * ROWS_PER_BONE + 1).map((run) => {
    const index = (run <= 1 ? run * atElbow : mix(atElbow, 1, run - 1)) * (EDGE.points - 1);
    const position = run <= 1 ? mix(start, upperEnd, run) : mix(1, end, run - 1);
    return {
      from: atIndex(flat[edge], index),
      to: at(position, widthAt(position, index)),
      position,
    };
  });
  const line = smoothLine(
    places.map(({ to }) => to),
    1,
  );
  const tos = edge === 'outer' ? roundShoulder(request, line) : line;
  return places.map((place, row) => ({ ...place, to: tos[row] }));
}

/** The sleeve's head keeps its curve, which would otherwise be added to the shoulder's own. */
const smoothBelowHead = (edge: Point[]) =>
  smoothLine(edge, EDGE.passes).map((p, i) => between(edge[i], p, smoothstep(3, 9, i)));

export function fitSleeve(request: SleeveRequest): Mesh {
  const { tube, arm, torso } = request;
  const flat = {
    outer: smoothBelowHead(resample(tube.outer, EDGE.points)),
    inner: smoothLine(resample(tube.inner, EDGE.points), EDGE.passes),
  };
  const [outer, inner] = [layEdge(request, flat, 'outer'), layEdge(request, flat, 'inner')];
  const last = outer.length - 1;
  const seam = COLUMNS.map((column) => torso.at(between(flat.outer[0], flat.inner[0], column)));
  const { along, out } = frameAt(arm, 0);
  const forwards = unit(scale(add(along, out), -1));
  const arch = HEAD_ARCH * request.sideOn * request.span;

  const core = outer.map((_, row) =>
    COLUMNS.map((column, i): Vertex => {
      const free = smoothstep(0, 0.35 * ROWS_PER_BONE, row);
      const bow = subtract(seam[i].to, between(seam[0].to, seam[seam.length - 1].to, column));
      const facing = unit(subtract(outer[row].to, inner[row].to));
      const position = mix(outer[row].position, inner[row].position, column);
      const head = stepFrom(bow, forwards, arch * 4 * column * (1 - column));
      const sewn = stepFrom(between(outer[row].to, inner[row].to, column), head, 1 - free);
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
        solid: isRim ? 0 : 1,
      };
    }),
  );
  return withRim(request, core);
}
