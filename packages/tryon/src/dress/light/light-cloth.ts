import { scatter } from '../../geometry/noise.ts';
import { mix } from '../../geometry/scalar.ts';
import { median } from '../../geometry/series.ts';
import { readRow, type Coarse } from '../../raster/coarse.ts';
import type { Layer } from '../cloth/draw-piece.ts';
import type { Scene } from './scene.ts';

/** How much darker cloth is where it turns away at the outline, at the least and for each unit of falloff. */
const ROUNDNESS = { least: 0.3, more: 0.09 };
/** How much glare from behind lights the outline. */
const RIM_LIGHT = 0.85;
/** How much side light and light from above change cloth that faces them. */
const SIDE_LIGHT = 0.18;
const TOP_LIGHT = 0.19;
/** The same for the flanks of a fold, which even light still shows from one side, and its valley's shade. */
const FOLD_LIGHT = { side: [0.13, 0.2], top: 0.15, hollow: 0.19 };
/** Cloth is matt: a ridge gains this share of the light that a valley loses. More looks like satin. */
const MATT = 0.65;
/** Shading is centred on its median, taken from every this-many-th pixel, so that colour stays true. */
const STRIDE = 53;
/** Even black cloth shows its folds, by this many levels for each unit of shading. */
const SHEEN = { lit: 85, shaded: 30 };
/** Light bounces about in pale cloth, so white shows this much less shading; more looks like metal. */
const PALE_SOFTENING = 0.42;
/** Light that has bounced in a fold is of the cloth's colour, so the weaker channels darken this much more. */
const RICH_SHADE = 0.7;
/** Whites above this level are eased down, which leaves room for folds to show on them. */
const HIGHLIGHT = { from: 205, slope: 0.64 };

/** How much lighter or darker each pixel is for the body's roundness and the cloth's folds. */
function shadingOf(layer: Layer, scene: Scene, worn: Coarse | undefined): Float32Array {
  const { alpha, slope, rise, hollow, left, top, width, height } = layer;
  const sideLight = SIDE_LIGHT * scene.sideLight;
  const roundness = ROUNDNESS.least + ROUNDNESS.more * scene.falloff;
  const rimLight = RIM_LIGHT * scene.glare;
  const raking =
    (scene.sideLight < 0 ? -1 : 1) *
    mix(FOLD_LIGHT.side[0], FOLD_LIGHT.side[1], Math.abs(scene.sideLight));
  const borrowed = new Float32Array(width);
  const shading = new Float32Array(alpha.length);
  for (let y = 0, i = 0; y < height; y++) {
    if (worn) readRow(worn, left, top + y, borrowed);
    const [up, down] = [y > 0 ? width : 0, y < height - 1 ? width : 0];
    for (let x = 0; x < width; x++, i++) {
      if (alpha[i] === 0) continue;
      const sideways = slope[2 * i];
      const downwards = slope[2 * i + 1];
      const turned = 1 - Math.sqrt(Math.max(0, 1 - sideways * sideways - downwards * downwards));
      const form =
        sideLight * sideways - TOP_LIGHT * downwards + (rimLight * turned - roundness) * turned;
      const rightwards = (rise[x > 0 ? i - 1 : i] - rise[x < width - 1 ? i + 1 : i]) / 2;
      const upwards = (rise[i + down] - rise[i - up]) / 2;
      const fold = raking * rightwards + FOLD_LIGHT.top * upwards - FOLD_LIGHT.hollow * hollow[i];
      shading[i] = scene.contrast * (form + (fold > 0 ? MATT * fold : fold)) + borrowed[x];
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
    const palest = Math.max(colour[3 * i], colour[3 * i + 1], colour[3 * i + 2], 1);
    const paleness = Math.min(colour[3 * i], colour[3 * i + 1], colour[3 * i + 2]) / 255;
    const change = (shading[i] - usual) * (1 - PALE_SOFTENING * paleness * paleness);
    const sheen = change > 0 ? SHEEN.lit : SHEEN.shaded;
    const richness = change > 0 ? 0 : RICH_SHADE;
    const offset = black + grain * scatter(i, width);
    for (let k = 0; k < 3; k++) {
      const flat = colour[3 * i + k];
      const eased = Math.min(flat, HIGHLIGHT.from + (flat - HIGHLIGHT.from) * HIGHLIGHT.slope);
      const response = eased * (1 + richness * (1 - flat / palest)) + sheen * (1 - flat / 255);
      colour[3 * i + k] = (eased + change * response) * gains[k] + offset;
    }
  }
}

/** Shades the layers in place: roundness, folds, and the photo's own light and grain. */
export function lightCloth(layers: Layer[], scene: Scene, worn: Coarse | undefined): void {
  const shadings = layers.map((layer) => shadingOf(layer, scene, worn));
  const samples: number[] = [];
  layers.forEach(({ alpha }, n) => {
    for (let i = 0; i < alpha.length; i += STRIDE) if (alpha[i] > 0.5) samples.push(shadings[n][i]);
  });
  const usual = median(samples);
  layers.forEach((layer, n) => lightLayer(layer, shadings[n], usual, scene));
}
