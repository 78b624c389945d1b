import { Panel } from '../../../garment/types.ts';
import { between, distance, dot, subtract, turned, unit } from '../../../geometry/point.ts';
import { steps } from '../../../geometry/series.ts';
import { indexAt } from '../../../raster/resample.ts';
import type { Mesh, Vertex } from '../../cloth/mesh.ts';
import { stepFrom } from '../../figure/probe.ts';
import type { SleeveRequest } from './sleeve.ts';

/** In spans: how far the mesh runs past edges and cuff, so that the cloth's own outline shows. */
const OVERSHOOT = 0.16;
/** In pixels: how far inside its panel a sleeve is cut where it lay against the body, and that edge's softness. */
const CUT_EDGE = { inset: 3, softness: 1.5 };
/** In pixels: a sleeve with a narrower gap than this beside it lay against the body. */
const LEAST_GAP = 8;

type Space = 'from' | 'to';

/** The vertex moved outwards, square to the line from `a` to `b` and away from `inside`. */
function overshoot(
  request: SleeveRequest,
  vertex: Vertex,
  a: Vertex,
  b: Vertex,
  inside: Vertex,
): Vertex {
  const move = (space: Space, length: number) => {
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

/** The overshoot, stopped short of the body panel; nothing where no gap parts the two. */
function clearOfBody({ panels }: SleeveRequest, edge: Vertex, beyond: Vertex): Vertex | undefined {
  const length = distance(edge.from, beyond.from);
  const shares = steps(0, 1, Math.ceil(length) + 1);
  const found = shares.map((t) => panels.data[indexAt(panels, between(edge.from, beyond.from, t))]);
  const body = found.indexOf(Panel.Body);
  if (body < 0) return beyond;
  const gap = found.slice(0, body).filter((panel) => panel === Panel.None).length;
  if (gap < LEAST_GAP) return undefined;
  const t = shares[body - LEAST_GAP / 2];
  return {
    ...beyond,
    from: between(edge.from, beyond.from, t),
    to: between(edge.to, beyond.to, t),
  };
}

/**
 * Where the sleeve lay against the body, the cut-out has no true outline, so the mesh draws one,
 * as solid as the middle of its row.
 */
function cutRim(edge: Vertex, beyond: Vertex, { solid }: Vertex): Vertex[] {
  const outwards = (space: Space, by: number) =>
    stepFrom(edge[space], unit(subtract(beyond[space], edge[space])), by);
  return [
    { ...edge, from: outwards('from', -CUT_EDGE.inset), solid },
    { ...edge, to: outwards('to', CUT_EDGE.softness), solid, opacity: 0 },
  ];
}

/** Adds a rim beyond both edges and the cuff. Rows of `core` run from the outer edge to the inner. */
export function withRim(request: SleeveRequest, core: Mesh): Mesh {
  const [last, inner] = [core.length - 1, core[0].length - 1];
  const middle = core[0].length >> 1;
  const beyond = (row: number, column: number, guide: number) => {
    const [before, after] = [core[Math.max(0, row - 3)], core[Math.min(last, row + 3)]];
    return overshoot(request, core[row][column], before[guide], after[guide], core[row][middle]);
  };
  // An inner edge can be too short to have a direction, so it borrows the middle's.
  const rims = core.map((_, row) => beyond(row, inner, middle));
  const clear = rims.map((rim, row) => clearOfBody(request, core[row][inner], rim));
  const rowOf = (row: number, rim?: Vertex) => [
    beyond(row, 0, 0),
    ...core[row].slice(0, inner),
    ...(rim ? [core[row][inner], rim] : cutRim(core[row][inner], rims[row], core[row][middle])),
  ];

  // The cut runs unbroken from the armpit, or the edge would be ragged.
  const lastCut = clear.lastIndexOf(undefined);
  const rows = core.map((_, row) => rowOf(row, row > lastCut ? clear[row] : undefined));
  const cuff = rows[last].map((vertex, i) =>
    overshoot(request, vertex, core[last][0], core[last][inner], rows[last - 6][i]),
  );
  // The first free row comes cut as well, or the strip that leaves the cut would draw a spike.
  if (lastCut >= 0 && lastCut < last) rows.splice(lastCut + 1, 0, rowOf(lastCut + 1));
  return [...rows, cuff];
}
