import { scatter } from '../../geometry/noise.ts';
import { median } from '../../geometry/series.ts';
import { readRow } from '../../raster/coarse.ts';
import type { Layer } from '../cloth/draw-piece.ts';
import type { WornShading } from './folds.ts';
import type { Scene } from './scene.ts';

/** How much darker cloth is where it turns away at the outline. */
const ROUNDNESS = 0.34;
/** How much side light and light from above change cloth that faces them. */
const SIDE_LIGHT = 0.14;
const TOP_LIGHT = 0.13;
/** How much lighter the ridges of modelled folds are, and their valleys darker. */
const FOLD_DEPTH = 0.095;
/** Shading is centred on its median, taken from every this-many-th pixel, so that colour stays true. */
const STRIDE = 53;
/** Even black cloth shows its folds, by this many levels for each unit of shading. */
const SHEEN = { lit: 56, shaded: 22 };
/** Light bounces about in pale cloth, so white shows this much less shading; more looks like metal. */
const PALE_SOFTENING = 0.42;
/** Whites above this level are eased down, which leaves room for folds to show on them. */
const HIGHLIGHT = { from: 215, slope: 0.68 };

/** How much lighter or darker each pixel is for the body's roundness and the cloth's folds. */
function shadingOf(layer: Layer, scene: Scene, worn: WornShading | undefined): Float32Array {
  const { alpha, slope, fold, left, top, width, height } = layer;
  const trust = worn?.trust ?? 0;
  const [modelled, foldDepth] = [1 - 0.3 * trust, FOLD_DEPTH * (1 - 0.5 * trust)];
  const sideLight = SIDE_LIGHT * scene.sideLight;
  const borrowed = new Float32Array(width);
  const shading = new Float32Array(alpha.length);
  for (let y = top, i = 0; y < top + height; y++) {
    if (worn) readRow(worn.shade, left, y, borrowed);
    for (let x = 0; x < width; x++, i++) {
      if (alpha[i] === 0) continue;
      const sideways = slope[2 * i];
      const downwards = slope[2 * i + 1];
      const facing = Math.sqrt(Math.max(0, 1 - sideways * sideways - downwards * downwards));
      const form = sideLight * sideways - TOP_LIGHT * downwards - ROUNDNESS * (1 - facing);
      shading[i] = modelled * form + foldDepth * fold[i] + borrowed[x];
    }
  }
  return shading;
}

function lightLayer(layer: Layer, shading: Float32Array, usual: number, scene: Scene): void {
  const { colour, alpha, width } = layer;
  const gains = Float64Array.from(scene.white, (white) => (white - scene.black) / 255);
  const { black, grain } = scene;
  for (let i = 0; i < alpha.length; i++) {
    if (alpha[i] === 0) continue;
    const paleness = Math.min(colour[3 * i], colour[3 * i + 1], colour[3 * i + 2]) / 255;
    const change = (shading[i] - usual) * (1 - PALE_SOFTENING * paleness * paleness);
    const sheen = change > 0 ? SHEEN.lit : SHEEN.shaded;
    const offset = black + grain * scatter(i, width);
    for (let k = 0; k < 3; k++) {
      const flat = colour[3 * i + k];
      const eased = Math.min(flat, HIGHLIGHT.from + (flat - HIGHLIGHT.from) * HIGHLIGHT.slope);
      colour[3 * i + k] = (eased + change * (eased + sheen * (1 - flat / 255))) * gains[k] + offset;
    }
  }
}

/** Shades the layers in place: roundness, folds, and the photo's own light and grain. */
export function lightCloth(layers: Layer[], scene: Scene, worn: WornShading | undefined): void {
  const shadings = layers.map((layer) => shadingOf(layer, scene, worn));
  const samples: number[] = [];
  layers.forEach(({ alpha }, n) => {
    for (let i = 0; i < alpha.length; i += STRIDE) if (alpha[i] > 0.5) samples.push(shadings[n][i]);
  });
  const usual = median(samples);
  layers.forEach((layer, n) => lightLayer(layer, shadings[n], usual, scene));
}
