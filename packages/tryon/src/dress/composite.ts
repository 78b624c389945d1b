import { Region, type Body } from '../body/types.ts';
import { point } from '../geometry/point.ts';
import { nearestOn } from '../geometry/polyline.ts';
import { mix, smoothstep } from '../geometry/scalar.ts';
import { boxAround, type Box } from '../raster/box.ts';
import { lumaAt } from '../raster/lab.ts';
import type { Mask, Picture } from '../raster/types.ts';
import { clothInRow, type Layer } from './cloth/draw-piece.ts';
import type { Scene } from './light/scene.ts';
import {
  FAINTEST,
  readShadow,
  shade,
  SHADOWS,
  shadowOf,
  shadowOfMask,
  type Shadow,
  type ShadowKind,
} from './light/shadow.ts';
import type { Underlay } from './types.ts';

/** In spans: a sleeve casts no shadow near the seam that joins it to the body. */
const SEAM_REACH = { none: 0.02, full: 0.14 };

/** What a shadow would fall on. The background is too far away to take any. */
const Surface = { None: 0, Person: 1, Cloth: 2 };
/** Dark cloth bounces little light, so one piece shades another this much more. It sets a sleeve apart from the trunk. */
const ON_DARK_CLOTH = 0.9;

interface Canvas {
  body: Body;
  scene: Scene;
  pixels: Uint8ClampedArray;
  /** The `Surface` of each pixel. */
  surface: Uint8Array;
}

/** What lies in front of a layer, and the shadows that it casts. */
interface Front {
  cover: Mask;
  shadows: Shadow[];
}

/** Darkens whatever lies just outside a layer's edge. */
function castShadow(
  { body, scene, pixels, surface }: Canvas,
  layer: Layer,
  front: Front,
  kind: ShadowKind,
): void {
  const { width, height, left, top, alpha, piece } = layer;
  const shadow = shadowOf({ width, height, data: alpha }, layer, kind, body.span, scene);
  const [root] = piece.mesh;
  const seam = [root[1].to, root[root.length - 3].to];
  const { data: hidden, width: stride } = front.cover;
  const row = new Float32Array(width);
  for (let y = 0, i = 0; y < height; y++) {
    readShadow(shadow, layer, { y, from: 0, to: width }, row);
    for (let x = 0, at = (top + y) * stride + left; x < width; x++, i++, at++) {
      if (row[x] < FAINTEST || alpha[i] > 0.99 || !surface[at]) continue;
      let dark = row[x] * (1 - hidden[at] / 255);
      if (piece.isSleeve && dark > 0) {
        const { distance } = nearestOn(seam, point(left + x, top + y));
        dark *= smoothstep(SEAM_REACH.none, SEAM_REACH.full, distance / body.span);
      }
      if (surface[at] === Surface.Cloth) dark *= 1 + ON_DARK_CLOTH * (1 - lumaAt(pixels, at) / 255);
      shade(pixels, 4 * at, dark);
    }
  }
}

/** Lays the cloth beneath whatever is in front of it, and in that thing's shadow. */
function lay({ pixels, surface }: Canvas, layer: Layer, { cover, shadows }: Front): void {
  const { width, height, left, top, alpha, colour } = layer;
  const { data: hidden, width: stride } = cover;
  const [near, far] = shadows.map(() => new Float32Array(width));
  for (let y = 0; y < height; y++) {
    const run = clothInRow(layer, y);
    readShadow(shadows[0], layer, run, near);
    readShadow(shadows[1], layer, run, far);
    for (let x = run.from; x < run.to; x++) {
      const i = y * width + x;
      const at = (top + y) * stride + left + x;
      if (alpha[i] === 0 || hidden[at] === 255) continue;
      const dark = near[x] + far[x] - near[x] * far[x];
      if (dark > FAINTEST) shade(colour, 3 * i, dark);
      const shown = (alpha[i] * (255 - hidden[at]) + 0.5) | 0;
      if (shown === 255) {
        pixels[4 * at] = colour[3 * i];
        pixels[4 * at + 1] = colour[3 * i + 1];
        pixels[4 * at + 2] = colour[3 * i + 2];
      } else {
        for (let k = 0; k < 3; k++)
          pixels[4 * at + k] = mix(pixels[4 * at + k], colour[3 * i + k], shown / 255);
      }
      if (shown > 127) surface[at] = Surface.Cloth;
    }
  }
}

const cornersOf = ({ left, top, width, height }: Box) => [
  point(left, top),
  point(left + width, top + height),
];

/** Within the box that the cloth can touch: the `Surface` of each pixel, and all that is in front of the trunk. */
function survey(body: Body, underlay: Underlay, head: Mask, { left, top, width, height }: Box) {
  const [regions, backdrop, arms] = [
    body.regions.data,
    underlay.backdrop.data,
    underlay.inFront.data,
  ];
  const surface = new Uint8Array(head.data.length);
  const both = new Uint8Array(head.data);
  for (let y = top; y < top + height; y++) {
    for (let i = y * head.width + left, end = i + width; i < end; i++) {
      if (arms[i]) both[i] = Math.min(255, arms[i] + both[i]);
      if (regions[i] !== Region.Background && !backdrop[i]) surface[i] = Surface.Person;
    }
  }
  return { surface, headAndArms: { ...head, data: both } };
}

/** Lays the cloth on the underlay from back to front, with contact shadows at each overlap. */
export function composite(
  body: Body,
  underlay: Underlay,
  layers: Layer[],
  bareHead: Mask,
  scene: Scene,
): Picture {
  const { hood } = underlay;
  const head = hood
    ? { ...hood, data: hood.data.map((cover, i) => Math.max(cover, bareHead.data[i])) }
    : bareHead;
  const pixels = new Uint8ClampedArray(underlay.picture.data);
  const { surface, headAndArms } = survey(
    body,
    underlay,
    head,
    boxAround(layers.flatMap(cornersOf), 0, head),
  );
  const underChin = shadowOfMask(head, SHADOWS.head, body.span, scene);
  const [overSleeves, overTrunk] = [head, headAndArms].map((cover) => ({
    cover,
    shadows: [shadowOfMask(cover, SHADOWS.body, body.span, scene), underChin],
  }));
  const canvas = { body, scene, pixels, surface };
  for (const layer of layers) {
    const front = layer.piece.isSleeve ? overSleeves : overTrunk;
    if (!layer.piece.isFlush) castShadow(canvas, layer, front, SHADOWS.cloth);
    if (layer.piece.hangsFree) castShadow(canvas, layer, front, SHADOWS.skirt);
    lay(canvas, layer, front);
  }
  return { ...underlay.picture, data: new Uint8Array(pixels.buffer) };
}
