import type { Body } from '../../body/types.ts';
import type { Garment } from '../../garment/types.ts';
import { clamp } from '../../geometry/scalar.ts';
import { boxAround, type Box } from '../../raster/box.ts';
import type { Piece } from '../types.ts';
import { areaOf, trianglesOf, type Triangle } from './mesh.ts';
import { addSample, shareOfPanel } from './texture-sampler.ts';

/** A piece drawn into its own box of the photo. */
export interface Layer extends Box {
  piece: Piece;
  /** sRGB, three bytes a pixel. */
  colour: Uint8ClampedArray;
  /** From 0 to 1. */
  alpha: Float32Array;
  /** The vertices' slope, x then y. */
  slope: Float32Array;
  fold: Float32Array;
}

/** A pixel averages up to this many samples each way, so that fine stripes do not shimmer. */
const MOST_TAPS = 4;
/** Pieces overlap by this many photo pixels where they are sewn, so that no crack shows. */
const SEAM_OVERLAP = 2.5;
/** Turns the vertices' gradual `solid` into a crisp edge. */
const SOLID_EDGE = 4;
/** In spans: the clear border that a layer keeps for its shadow. */
const SHADOW_ROOM = 0.06;

/** A vertex value as a plane over the photo: `x * plane[0] + y * plane[1] + plane[2]`. */
type Plane = [number, number, number];

function planeOf(triangle: Triangle, va: number, vb: number, vc: number): Plane {
  const a = triangle[0].to;
  const b = triangle[1].to;
  const c = triangle[2].to;
  const area = areaOf(triangle, 'to');
  const dx = ((vb - va) * (c.y - a.y) - (vc - va) * (b.y - a.y)) / area;
  const dy = ((vc - va) * (b.x - a.x) - (vb - va) * (c.x - a.x)) / area;
  return [dx, dy, va - dx * a.x - dy * a.y];
}

const onPlane = (plane: Plane, x: number, y: number) => x * plane[0] + y * plane[1] + plane[2];

const tapsFor = (du: number, dv: number, softness: number) =>
  clamp(Math.round(softness * Math.sqrt(du * du + dv * dv) + 0.1), Math.round(softness), MOST_TAPS);

/** The layer's index of a photo pixel, or -1 outside its box. */
export function indexIn({ left, top, width, height }: Box, x: number, y: number): number {
  const isInside = x >= left && y >= top && x < left + width && y < top + height;
  return isInside ? (y - top) * width + x - left : -1;
}

/** The first and last pixel of the triangle on one row. Neighbours share no pixel. */
function spanOf(triangle: Triangle, y: number): { first: number; last: number } {
  let from = Infinity;
  let to = -Infinity;
  for (let i = 0; i < 3; i++) {
    const a = triangle[i].to;
    const b = triangle[(i + 1) % 3].to;
    if (a.y <= y === b.y <= y) continue;
    const x = (a.x * (b.y - y) - b.x * (a.y - y)) / (b.y - a.y);
    from = Math.min(from, x);
    to = Math.max(to, x);
  }
  return { first: Math.ceil(from), last: Math.ceil(to) - 1 };
}

const sum = new Float32Array(4);

function drawTriangle(layer: Layer, garment: Garment, triangle: Triangle, softness: number): void {
  const [a, b, c] = triangle;
  const us = planeOf(triangle, a.from.x, b.from.x, c.from.x);
  const vs = planeOf(triangle, a.from.y, b.from.y, c.from.y);
  const slopeXs = planeOf(triangle, a.slope.x, b.slope.x, c.slope.x);
  const slopeYs = planeOf(triangle, a.slope.y, b.slope.y, c.slope.y);
  const opacities = planeOf(triangle, a.opacity, b.opacity, c.opacity);
  const folds = planeOf(triangle, a.fold ?? 0, b.fold ?? 0, c.fold ?? 0);
  const solids = planeOf(triangle, a.solid ?? 0, b.solid ?? 0, c.solid ?? 0);
  const tapsX = tapsFor(us[0], vs[0], softness);
  const tapsY = tapsFor(us[1], vs[1], softness);
  const perTap = 1 / (tapsX * tapsY);
  const overlap = SEAM_OVERLAP * Math.sqrt(areaOf(triangle, 'from') / areaOf(triangle, 'to'));
  const { left, top, width, height, colour, slope, fold } = layer;
  const lastRow = Math.min(Math.max(a.to.y, b.to.y, c.to.y), top + height - 1);

  for (let y = Math.max(Math.ceil(Math.min(a.to.y, b.to.y, c.to.y)), top); y <= lastRow; y++) {
    const { first, last } = spanOf(triangle, y);
    for (let x = Math.max(first, left); x <= last && x < left + width; x++) {
      const u = onPlane(us, x, y);
      const v = onPlane(vs, x, y);
      const solid = clamp(SOLID_EDGE * (onPlane(solids, x, y) - 0.5), 0, 1);
      const share = solid === 1 ? 1 : shareOfPanel(garment, layer.piece.panel, u, v, overlap);
      if (share + solid === 0) continue;
      sum[0] = sum[1] = sum[2] = sum[3] = 0;
      for (let j = 0; j < tapsY; j++) {
        for (let i = 0; i < tapsX; i++) {
          const dx = softness * ((i + 0.5) / tapsX - 0.5);
          const dy = softness * ((j + 0.5) / tapsY - 0.5);
          addSample(garment, u + dx * us[0] + dy * us[1], v + dx * vs[0] + dy * vs[1], sum);
        }
      }
      const cloth = Math.max(solid, (sum[3] * perTap * share) / 255);
      const alpha = Math.min(cloth, 1) * clamp(onPlane(opacities, x, y), 0, 1);
      if (alpha < 1e-3) continue;
      const at = (y - top) * width + x - left;
      layer.alpha[at] += alpha * (1 - layer.alpha[at]);
      const fresh = alpha / layer.alpha[at];
      for (let k = 0; k < 3; k++)
        colour[3 * at + k] += (sum[k] * perTap - colour[3 * at + k]) * fresh;
      slope[2 * at] += (onPlane(slopeXs, x, y) - slope[2 * at]) * fresh;
      slope[2 * at + 1] += (onPlane(slopeYs, x, y) - slope[2 * at + 1]) * fresh;
      fold[at] += (onPlane(folds, x, y) - fold[at]) * fresh;
    }
  }
}

/**
 * Draws the piece's panel through its mesh, averaging over `softness` pixels. Cloth that is folded
 * over faces away, and is left out.
 */
export function drawPiece(
  garment: Garment,
  piece: Piece,
  { photo: frame, span }: Body,
  softness = 1,
): Layer {
  const corners = piece.mesh.flat().map((vertex) => vertex.to);
  const box = boxAround(corners, SHADOW_ROOM * span, frame);
  const pixels = box.width * box.height;
  const layer: Layer = {
    ...box,
    piece,
    colour: new Uint8ClampedArray(3 * pixels),
    alpha: new Float32Array(pixels),
    slope: new Float32Array(2 * pixels),
    fold: new Float32Array(pixels),
  };
  for (const triangle of trianglesOf(piece.mesh)) {
    const facesCamera = areaOf(triangle, 'from') * areaOf(triangle, 'to') > 0;
    if (facesCamera) drawTriangle(layer, garment, triangle, softness);
  }
  return layer;
}
