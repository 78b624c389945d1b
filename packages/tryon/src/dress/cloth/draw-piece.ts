import type { Body } from '../../body/types.ts';
import type { Garment } from '../../garment/types.ts';
import { clamp } from '../../geometry/scalar.ts';
import { type Box, boxAround } from '../../raster/box.ts';
import type { Run } from '../../raster/runs.ts';
import type { Picture } from '../../raster/types.ts';
import type { FittedPanel } from '../types.ts';
import { areaOf, type Triangle, trianglesOf, type Vertex } from './mesh.ts';
import { type Brush, paintRun, Plane } from './paint-run.ts';
import { type Relief, reliefOf } from './relief.ts';
import { smoothOutline } from './smooth-outline.ts';

/** A piece drawn into its own box of the photo. */
export interface Ply extends Box, Relief {
  piece: FittedPanel;
  /** sRGB, three bytes a pixel. */
  colour: Uint8ClampedArray;
  /** From 0 to 1. */
  alpha: Float32Array;
  /** The vertices' slope, x then y. */
  slope: Float32Array;
}

/** A pixel averages up to this many samples each way, so that fine stripes do not shimmer. */
const MOST_TAPS = 4;
/** One sample stands for at most this many texture pixels each way; more makes thin lines jagged. */
const WIDEST_TAP = 1.45;
/** An enlarged outline is sharpened at most this much; more shows the cut-out's pixel steps. */
const MOST_EDGE_GAIN = 1.5;
/** Pieces overlap by this many photo pixels where they are sewn, so that no crack shows. */
const SEAM_OVERLAP = 3;
/** In spans: the clear border that a ply keeps for its shadow. */
const SHADOW_ROOM = { close: 0.07, long: 0.2 };

/** The ply's index of a photo pixel, or -1 outside its box. */
export function indexIn({ left, top, width, height }: Box, x: number, y: number): number {
  const isInside = x >= left && y >= top && x < left + width && y < top + height;
  return isInside ? (y - top) * width + x - left : -1;
}

/** A ply's row from its first cloth to its last, which may be an empty run. */
export function clothInRow({ alpha, width }: Ply, y: number): Run {
  const row = y * width;
  let to = width;
  while (to > 0 && alpha[row + to - 1] === 0) to--;
  let from = 0;
  while (from < to && alpha[row + from] === 0) from++;
  return { y, from, to };
}

/** A vertex's values in the order of `Plane`, followed by its place in the photo. */
const valuesOf = ({ from, slope, opacity, solid = 0, to }: Vertex) => [
  from.x,
  from.y,
  slope.x,
  slope.y,
  opacity,
  solid,
  to.x,
  to.y,
];
const [X, Y] = [6, 7];

const tapsFor = (step: number, softness: number) =>
  clamp(Math.ceil((softness * step) / WIDEST_TAP), Math.round(softness), MOST_TAPS) | 0;

/** Spreads the brush's samples evenly over `softness` pixels each way. */
function spreadTaps(brush: Brush, across: number, down: number): void {
  const { planes, taps, softness } = brush;
  brush.tapCount = across * down;
  for (let row = 0, tap = 0; row < down; row++) {
    const dy = 256 * softness * ((row + 0.5) / down - 0.5);
    for (let column = 0; column < across; column++) {
      const dx = 256 * softness * ((column + 0.5) / across - 0.5);
      taps[tap++] = Math.round(dx * planes[Plane.U] + dy * planes[Plane.U + 1]);
      taps[tap++] = Math.round(dx * planes[Plane.V] + dy * planes[Plane.V + 1]);
    }
  }
}

function loadBrush(brush: Brush, a: number[], b: number[], c: number[]): void {
  const { planes, softness } = brush;
  const area = (b[X] - a[X]) * (c[Y] - a[Y]) - (b[Y] - a[Y]) * (c[X] - a[X]);
  for (let k = 0; k < X; k++) {
    planes[3 * k] = ((b[k] - a[k]) * (c[Y] - a[Y]) - (c[k] - a[k]) * (b[Y] - a[Y])) / area;
    planes[3 * k + 1] = ((c[k] - a[k]) * (b[X] - a[X]) - (b[k] - a[k]) * (c[X] - a[X])) / area;
    planes[3 * k + 2] = a[k] - planes[3 * k] * a[X] - planes[3 * k + 1] * a[Y];
  }
  const acrossStep = Math.sqrt(planes[Plane.U] ** 2 + planes[Plane.V] ** 2);
  const downStep = Math.sqrt(planes[Plane.U + 1] ** 2 + planes[Plane.V + 1] ** 2);
  spreadTaps(brush, tapsFor(acrossStep, softness), tapsFor(downStep, softness));
  brush.edgeGain = clamp(1 / (softness * Math.min(acrossStep, downStep)), 1, MOST_EDGE_GAIN);
  brush.overlapStep =
    clamp(Math.round((SEAM_OVERLAP * Math.min(acrossStep, downStep)) / 3), 1, 9) | 0;
}

/** Where an edge crosses a row. Neighbouring triangles get the same answer, so they share no pixel. */
const crossing = (upper: number[], lower: number[], y: number) =>
  upper[X] + ((lower[X] - upper[X]) * (y - upper[Y])) / (lower[Y] - upper[Y]);

function drawTriangle(ply: Ply, brush: Brush, corners: number[][]): void {
  let [top, middle, bottom] = corners;
  if (top[Y] > middle[Y]) [top, middle] = [middle, top];
  if (middle[Y] > bottom[Y]) [middle, bottom] = [bottom, middle];
  if (top[Y] > middle[Y]) [top, middle] = [middle, top];
  loadBrush(brush, top, middle, bottom);
  const end = Math.min(Math.ceil(bottom[Y]), ply.top + ply.height);
  for (let y = Math.max(Math.ceil(top[Y]), ply.top) | 0; y < end; y++) {
    const long = crossing(top, bottom, y);
    const short = y < middle[Y] ? crossing(top, middle, y) : crossing(middle, bottom, y);
    const first = Math.max(Math.ceil(Math.min(long, short)), ply.left) | 0;
    const last = (Math.min(Math.ceil(Math.max(long, short)), ply.left + ply.width) - 1) | 0;
    if (first <= last) paintRun(ply, brush, y, first, last);
  }
}

/** A stored garment's bytes may not start on a whole number, and are then copied. */
const texelsOf = ({ data }: Picture) =>
  data.byteOffset % 4
    ? new Int32Array(new Uint8Array(data).buffer)
    : new Int32Array(data.buffer, data.byteOffset, data.length / 4);

/** A solid triangle shows even when it is mirrored in the flat-lay, or it would leave a hole. */
function facesCamera(triangle: Triangle): boolean {
  const area = areaOf(triangle, 'to');
  return (
    area * areaOf(triangle, 'from') > 0 || (area !== 0 && triangle.every(({ solid }) => solid))
  );
}

/**
 * Draws the piece's panel through its mesh, averaging over `softness` pixels. Cloth that is folded
 * over faces away, and is left out.
 */
export function drawPiece(
  garment: Garment,
  piece: FittedPanel,
  { photo, span }: Body,
  softness = 1,
): Ply {
  const vertices = piece.mesh.flat();
  const { left, top, width, height } = boxAround(
    vertices.map(({ to }) => to),
    SHADOW_ROOM[piece.hangsFree ? 'long' : 'close'] * span,
    photo,
  );
  const pixels = width * height;
  const ply: Ply = {
    left,
    top,
    width,
    height,
    piece,
    colour: new Uint8ClampedArray(3 * pixels),
    alpha: new Float32Array(pixels),
    slope: new Float32Array(2 * pixels),
    ...reliefOf(piece.creases, { left, top, width, height }),
  };
  const brush = {
    texels: texelsOf(garment.texture),
    panels: garment.panels,
    planes: new Float64Array(3 * X),
    tapCount: 1,
    taps: new Int32Array(2 * MOST_TAPS ** 2),
    softness,
    edgeGain: 1,
    overlapStep: 1,
  };
  const values = trianglesOf(piece.mesh.map((row) => row.map(valuesOf)));
  trianglesOf(piece.mesh).forEach((triangle, i) => {
    if (facesCamera(triangle)) drawTriangle(ply, brush, values[i]);
  });
  smoothOutline(ply, softness);
  return ply;
}
