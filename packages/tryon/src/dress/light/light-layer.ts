import { scatter } from '../../geometry/noise.ts';
import { coarseAt } from '../../raster/coarse.ts';
import type { Layer } from '../cloth/draw-piece.ts';
import type { WornShading } from './folds.ts';
import type { Scene } from './scene.ts';

/** How much darker cloth is where it turns away at the outline. */
const ROUNDNESS = 0.3;
/** How much side light and light from above change cloth that faces them. */
const SIDE_LIGHT = 0.14;
const TOP_LIGHT = 0.07;
/** How much lighter the ridges of modelled folds are, and their valleys darker. */
const FOLD_DEPTH = 0.075;
/** Offsets the shading's average darkening, so that the cloth's usual colour stays true. */
const LIFT = 1.02;
/** Even black cloth shows its folds, by this many levels for each unit of shading. */
const SHEEN = 26;
/** Whites above this level are eased down, which leaves room for folds to show on them. */
const HIGHLIGHT = { from: 215, slope: 0.68 };

/** Shades a layer in place: the body's roundness, the worn cloth's folds, the photo's light and grain. */
export function lightLayer(layer: Layer, scene: Scene, worn: WornShading | undefined): void {
  const { colour, alpha, slope, fold, left, top, width, height } = layer;
  const modelled = 1 - 0.35 * (worn?.trust ?? 0);
  const foldDepth = FOLD_DEPTH * (1 - 0.6 * (worn?.trust ?? 0));
  const gains = scene.white.map((white) => (white - scene.black) / 255);
  for (let y = top, i = 0; y < top + height; y++) {
    for (let x = left; x < left + width; x++, i++) {
      if (alpha[i] === 0) continue;
      const sideways = slope[2 * i];
      const downwards = slope[2 * i + 1];
      const facing = Math.sqrt(Math.max(0, 1 - sideways * sideways - downwards * downwards));
      const form =
        SIDE_LIGHT * scene.sideLight * sideways - TOP_LIGHT * downwards - ROUNDNESS * (1 - facing);
      const shade =
        LIFT + modelled * form + foldDepth * fold[i] + (worn ? coarseAt(worn.shade, x, y) : 0);
      const offset = scene.black + scene.grain * scatter(x, y);
      for (let k = 0; k < 3; k++) {
        const flat = colour[3 * i + k];
        const eased = Math.min(flat, HIGHLIGHT.from + (flat - HIGHLIGHT.from) * HIGHLIGHT.slope);
        const lit = eased * shade + SHEEN * (shade - 1) * (1 - flat / 255);
        colour[3 * i + k] = lit * gains[k] + offset;
      }
    }
  }
}
