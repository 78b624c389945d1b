import type { Body } from '../../body/types.ts';
import { Panel, type Garment } from '../../garment/types.ts';
import { clamp } from '../../geometry/scalar.ts';
import { boxAround, type Box } from '../../raster/box.ts';
import type { Size } from '../../raster/types.ts';
import type { Piece } from '../types.ts';
import { areaOf, trianglesOf, type Triangle } from './mesh.ts';

/** A piece drawn into its own box of the photo. */
export interface Layer extends Box {
  piece: Piece;
  /** sRGB from 0 to 255, three numbers a pixel. */
  colour: Float32Array;
  /** From 0 to 1. */
  alpha: Float32Array;
  /** The vertices' slope, x then y. */
  slope: Float32Array;
}

/** A pixel averages up to this many samples each way, so that fine stripes do not shimmer. */
const MOST_TAPS = 5;
/** Pieces overlap by this many photo pixels where they are sewn, so that no crack shows. */
const SEAM_OVERLAP = 2.5;
/** In spans: the clear border that a layer keeps for its shadow. */
const SHADOW_ROOM = 0.06;

/** A vertex value as a plane over the photo: `x * plane[0] + y * plane[1] + plane[2]`. */
type Plane = [number, number, number];

function planeOf(triangle: Triangle, va: number, vb: number, vc: number): Plane {
  const [{ to: a }, { to: b }, { to: c }] = triangle;
  const area = areaOf(triangle, 'to');
  const dx = ((vb - va) * (c.y - a.y) - (vc - va) * (b.y - a.y)) / area;
  const dy = ((vc - va) * (b.x - a.x) - (vb - va) * (c.x - a.x)) / area;
  return [dx, dy, va - dx * a.x - dy * a.y];
}

const onPlane = (plane: Plane, x: number, y: number) => x * plane[0] + y * plane[1] + plane[2];

const tapsFor = (du: number, dv: number) => clamp(Math.round(Math.hypot(du, dv)), 1, MOST_TAPS);

/** Adds a bilinear sample of the texture to `sum`: red, green, blue and alpha. */
function addSample({ texture }: Garment, u: number, v: number, sum: Float32Array): void {
  const { width, height, data } = texture;
  const x = clamp(u, 0, width - 1.001);
  const y = clamp(v, 0, height - 1.001);
  const fx = x - (x | 0);
  const fy = y - (y | 0);
  const above = 4 * ((y | 0) * width + (x | 0));
  const below = above + 4 * width;
  const channels = Math.abs(u - x) > 1 || Math.abs(v - y) > 1 ? 3 : 4;
  for (let k = 0; k < channels; k++) {
    const upper = data[above + k] + (data[above + 4 + k] - data[above + k]) * fx;
    const lower = data[below + k] + (data[below + 4 + k] - data[below + k]) * fx;
    sum[k] += upper + (lower - upper) * fy;
  }
}

function panelAt({ panels }: Garment, u: number, v: number): number {
  const x = clamp(Math.round(u), 0, panels.width - 1);
  return panels.data[clamp(Math.round(v), 0, panels.height - 1) * panels.width + x];
}

/** How much of a texture point belongs to the panel, or lies within `reach` of it, from 0 to 1. */
function shareOfPanel(garment: Garment, panel: number, u: number, v: number, reach: number) {
  const here = panelAt(garment, u, v);
  if (here === panel) return 1;
  let near = 0;
  for (let step = reach / 3; step < reach * 1.01; step += reach / 3) {
    const touches =
      panelAt(garment, u - step, v) === panel ||
      panelAt(garment, u + step, v) === panel ||
      panelAt(garment, u, v - step) === panel ||
      panelAt(garment, u, v + step) === panel;
    if (touches) near++;
  }
  return here === Panel.None ? Math.min(near, 1) : near / 3;
}

function drawTriangle(layer: Layer, garment: Garment, triangle: Triangle, frame: Size): void {
  const [a, b, c] = triangle;
  const edges = [
    planeOf(triangle, 1, 0, 0),
    planeOf(triangle, 0, 1, 0),
    planeOf(triangle, 0, 0, 1),
  ];
  const us = planeOf(triangle, a.from.x, b.from.x, c.from.x);
  const vs = planeOf(triangle, a.from.y, b.from.y, c.from.y);
  const slopeXs = planeOf(triangle, a.slope.x, b.slope.x, c.slope.x);
  const slopeYs = planeOf(triangle, a.slope.y, b.slope.y, c.slope.y);
  const opacities = planeOf(triangle, a.opacity, b.opacity, c.opacity);
  const tapsX = tapsFor(us[0], vs[0]);
  const tapsY = tapsFor(us[1], vs[1]);
  const overlap = SEAM_OVERLAP * Math.sqrt(areaOf(triangle, 'from') / areaOf(triangle, 'to'));
  const box = boxAround([a.to, b.to, c.to], 0, frame);
  const sum = new Float32Array(4);

  for (let y = box.top; y < box.top + box.height; y++) {
    for (let x = box.left; x < box.left + box.width; x++) {
      if (onPlane(edges[0], x, y) < -1e-6 || onPlane(edges[1], x, y) < -1e-6) continue;
      if (onPlane(edges[2], x, y) < -1e-6) continue;
      const u = onPlane(us, x, y);
      const v = onPlane(vs, x, y);
      const share = shareOfPanel(garment, layer.piece.panel, u, v, overlap);
      if (share === 0) continue;
      sum[0] = sum[1] = sum[2] = sum[3] = 0;
      for (let j = 0; j < tapsY; j++) {
        for (let i = 0; i < tapsX; i++) {
          const dx = (i + 0.5) / tapsX - 0.5;
          const dy = (j + 0.5) / tapsY - 0.5;
          addSample(garment, u + dx * us[0] + dy * us[1], v + dx * vs[0] + dy * vs[1], sum);
        }
      }
      const taps = tapsX * tapsY;
      const alpha = (sum[3] / taps / 255) * share * clamp(onPlane(opacities, x, y), 0, 1);
      if (alpha === 0) continue;
      const at = (y - layer.top) * layer.width + x - layer.left;
      layer.alpha[at] += alpha * (1 - layer.alpha[at]);
      const fresh = alpha / layer.alpha[at];
      for (let k = 0; k < 3; k++) {
        layer.colour[3 * at + k] += (sum[k] / taps - layer.colour[3 * at + k]) * fresh;
      }
      layer.slope[2 * at] += (onPlane(slopeXs, x, y) - layer.slope[2 * at]) * fresh;
      layer.slope[2 * at + 1] += (onPlane(slopeYs, x, y) - layer.slope[2 * at + 1]) * fresh;
    }
  }
}

/** Draws the piece's panel through its mesh. Cloth that is folded over faces away, and is left out. */
export function drawPiece(garment: Garment, piece: Piece, { photo: frame, span }: Body): Layer {
  const corners = piece.mesh.flat().map((vertex) => vertex.to);
  const box = boxAround(corners, SHADOW_ROOM * span, frame);
  const pixels = box.width * box.height;
  const layer: Layer = {
    ...box,
    piece,
    colour: new Float32Array(3 * pixels),
    alpha: new Float32Array(pixels),
    slope: new Float32Array(2 * pixels),
  };
  for (const triangle of trianglesOf(piece.mesh)) {
    const facesCamera = areaOf(triangle, 'from') * areaOf(triangle, 'to') > 0;
    if (facesCamera) drawTriangle(layer, garment, triangle, frame);
  }
  return layer;
}
