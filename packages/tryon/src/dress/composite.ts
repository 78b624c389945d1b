import { Region, type Body } from '../body/types.ts';
import { point } from '../geometry/point.ts';
import { nearestOn } from '../geometry/polyline.ts';
import { smoothstep } from '../geometry/scalar.ts';
import { crop } from '../raster/box.ts';
import { coarseAt, coarseBlur } from '../raster/coarse.ts';
import type { Mask, Picture } from '../raster/types.ts';
import type { Layer } from './cloth/draw-piece.ts';
import type { Underlay } from './types.ts';

/** A contact shadow: its darkest, and in spans, its softness and how far below its caster it falls. */
const CLOTH_SHADOW = { depth: 0.4, softness: 0.022, drop: 0.012 };
const BODY_SHADOW = { depth: 0.36, softness: 0.035, drop: 0.025 };
/** In spans: a sleeve casts no shadow near the seam that joins it to the body. */
const SEAM_REACH = { none: 0.05, full: 0.16 };

/** Darkens the person, and cloth already laid, just outside a layer's edge. */
function castShadow(picture: Picture, layer: Layer, body: Body, front: Mask, laid: Uint8Array) {
  const { width, height, left, top, alpha } = layer;
  const shadow = coarseBlur({ width, height, data: alpha }, CLOTH_SHADOW.softness * body.span);
  const [root] = layer.piece.mesh;
  const seam = [root[1].to, root[root.length - 3].to];
  const drop = CLOTH_SHADOW.drop * body.span;
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0, at = (top + y) * picture.width + left; x < width; x++, i++, at++) {
      if (alpha[i] > 0.99 || (body.regions.data[at] === Region.Background && !laid[at])) continue;
      const isErased = body.regions.data[at] === Region.UpperCloth && !laid[at];
      const exposed = isErased ? 0.5 : 1 - front.data[at] / 255;
      let dark = CLOTH_SHADOW.depth * exposed * coarseAt(shadow, x, y - drop);
      if (dark < 0.004) continue;
      if (layer.piece.isSleeve)
        dark *= smoothstep(
          SEAM_REACH.none,
          SEAM_REACH.full,
          nearestOn(seam, point(left + x, top + y)).distance / body.span,
        );
      for (let k = 4 * at; k < 4 * at + 3; k++)
        picture.data[k] = picture.data[k] * (1 - dark) + 0.5;
    }
  }
}

function lay(picture: Picture, layer: Layer, body: Body, front: Mask, laid: Uint8Array): void {
  const { width, height, left, top, alpha, colour } = layer;
  const pixels = new Uint8ClampedArray(picture.data.buffer);
  const hidden = crop(front, layer);
  const shadow = coarseBlur(hidden, BODY_SHADOW.softness * body.span);
  const drop = BODY_SHADOW.drop * body.span;
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0, at = (top + y) * picture.width + left; x < width; x++, i++, at++) {
      const shown = alpha[i] * (1 - hidden.data[i] / 255);
      if (shown === 0) continue;
      const light = 1 - (BODY_SHADOW.depth / 255) * coarseAt(shadow, x, y - drop);
      for (let k = 0; k < 3; k++) {
        pixels[4 * at + k] += (colour[3 * i + k] * light - pixels[4 * at + k]) * shown;
      }
      if (shown > 0.5) laid[at] = 1;
    }
  }
}

/** Lays the cloth on the underlay from back to front, with contact shadows at each overlap. */
export function composite(body: Body, underlay: Underlay, layers: Layer[], head: Mask): Picture {
  const picture = { ...underlay.picture, data: new Uint8Array(underlay.picture.data) };
  const headAndArms = { ...head, data: new Uint8Array(head.data) };
  underlay.inFront.data.forEach((arm, i) => {
    if (arm) headAndArms.data[i] = Math.min(255, arm + head.data[i]);
  });
  const laid = new Uint8Array(head.data.length);
  for (const layer of layers) {
    const front = layer.piece.isSleeve ? head : headAndArms;
    castShadow(picture, layer, body, front, laid);
    lay(picture, layer, body, front, laid);
  }
  return picture;
}
