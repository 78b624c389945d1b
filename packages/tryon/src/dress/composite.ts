import { Region, type Body } from '../body/types.ts';
import { point } from '../geometry/point.ts';
import { nearestOn } from '../geometry/polyline.ts';
import { smoothstep } from '../geometry/scalar.ts';
import { crop } from '../raster/box.ts';
import { coarseBlur, readRow } from '../raster/coarse.ts';
import { newMask } from '../raster/create.ts';
import type { Mask, Picture } from '../raster/types.ts';
import type { Layer } from './cloth/draw-piece.ts';
import type { Underlay } from './types.ts';

/** A contact shadow: its darkest, and in spans, its softness and how far below its caster it falls. */
const CLOTH_SHADOW = { depth: 0.4, softness: 0.022, drop: 0.014 };
const BODY_SHADOW = { depth: 0.36, softness: 0.035, drop: 0.025 };
/** In spans: a sleeve casts no shadow near the seam that joins it to the body. */
const SEAM_REACH = { none: 0.05, full: 0.16 };

interface Canvas {
  body: Body;
  pixels: Uint8ClampedArray;
  /** 1 where a shadow can fall: on the person, and on cloth already laid. */
  surface: Uint8Array;
}

/** Darkens whatever lies just outside a layer's edge. */
function castShadow({ body, pixels, surface }: Canvas, layer: Layer, front: Mask): void {
  const { width, height, left, top, alpha, piece } = layer;
  const shadow = coarseBlur({ width, height, data: alpha }, CLOTH_SHADOW.softness * body.span);
  const [root] = piece.mesh;
  const seam = [root[1].to, root[root.length - 3].to];
  const { data: hidden, width: stride } = front;
  const row = new Float32Array(width);
  for (let y = 0, i = 0; y < height; y++) {
    readRow(shadow, 0, y - CLOTH_SHADOW.drop * body.span, row);
    for (let x = 0, at = (top + y) * stride + left; x < width; x++, i++, at++) {
      if (row[x] < 0.01 || alpha[i] > 0.99 || !surface[at]) continue;
      let dark = CLOTH_SHADOW.depth * row[x] * (1 - hidden[at] / 255);
      if (piece.isSleeve) {
        const { distance } = nearestOn(seam, point(left + x, top + y));
        dark *= smoothstep(SEAM_REACH.none, SEAM_REACH.full, distance / body.span);
      }
      for (let k = 4 * at; k < 4 * at + 3; k++) pixels[k] *= 1 - dark;
    }
  }
}

/** Lays the cloth beneath whatever is in front of it, and in that thing's shadow. */
function lay({ body, pixels, surface }: Canvas, layer: Layer, front: Mask): void {
  const { width, height, left, top, alpha, colour } = layer;
  const shadow = coarseBlur(crop(front, layer), BODY_SHADOW.softness * body.span);
  const { data: hidden, width: stride } = front;
  const row = new Float32Array(width);
  for (let y = 0, i = 0; y < height; y++) {
    readRow(shadow, 0, y - BODY_SHADOW.drop * body.span, row);
    for (let x = 0, at = (top + y) * stride + left; x < width; x++, i++, at++) {
      if (alpha[i] === 0) continue;
      const shown = alpha[i] * (1 - hidden[at] / 255);
      const light = 1 - (BODY_SHADOW.depth / 255) * row[x];
      for (let k = 0; k < 3; k++) {
        pixels[4 * at + k] += (colour[3 * i + k] * light - pixels[4 * at + k]) * shown;
      }
      if (shown > 0.5) surface[at] = 1;
    }
  }
}

/** Lays the cloth on the underlay from back to front, with contact shadows at each overlap. */
export function composite(
  body: Body,
  underlay: Underlay,
  layers: Layer[],
  bareHead: Mask,
): Picture {
  const { hood } = underlay;
  const head = hood
    ? { ...hood, data: hood.data.map((cover, i) => Math.max(cover, bareHead.data[i])) }
    : bareHead;
  const pixels = new Uint8ClampedArray(underlay.picture.data);
  const surface = new Uint8Array(head.data.length);
  const headAndArms = newMask(head);
  const [regions, backdrop] = [body.regions.data, underlay.backdrop.data];
  const [both, heads, arms] = [headAndArms.data, head.data, underlay.inFront.data];
  for (let i = 0; i < surface.length; i++) {
    both[i] = Math.min(255, arms[i] + heads[i]);
    if (regions[i] !== Region.Background && !backdrop[i]) surface[i] = 1;
  }
  for (const layer of layers) {
    const front = layer.piece.isSleeve ? head : headAndArms;
    if (!layer.piece.isFlush) castShadow({ body, pixels, surface }, layer, front);
    lay({ body, pixels, surface }, layer, front);
  }
  return { ...underlay.picture, data: new Uint8Array(pixels.buffer) };
}
