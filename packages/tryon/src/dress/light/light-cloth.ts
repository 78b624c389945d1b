import { scatter } from '../../geometry/noise.ts';
import { mix } from '../../geometry/scalar.ts';
import { median } from '../../geometry/series.ts';
import { coarseAt, readRow, type Coarse } from '../../raster/coarse.ts';
import { pointOf } from '../../raster/resample.ts';
import type { Mask } from '../../raster/types.ts';
import type { Layer } from '../cloth/draw-piece.ts';
import { bloomOver } from './bloom.ts';
import { lampOf, shadingAt, type Lamp } from './lamp.ts';
import { liftShadows } from './lift-shadows.ts';
import type { Scene } from './scene.ts';

/** Shading is centred on its median, taken from every this-many-th pixel, so that colour stays true. */
const STRIDE = 149;
/** Even black cloth shows its folds, by this many levels for each unit of shading. */
const SHEEN = { lit: 60, shaded: 16 };
/** Dark cloth bounces no light into its folds, so on black they are this much deeper. */
const DARK_FOLDS = 1;
/** Light bounces about in pale cloth, so white shows this much less shading; more looks like metal. */
const PALE_SOFTENING = 0.42;
/** Light that has bounced in a fold is of the cloth's colour, so in bright cloth the weaker channels darken this much more. */
const RICH_SHADE = 1;
/** Where shade of several kinds meets, it goes no deeper than this, or it would look like a hole. */
const DEEPEST = -0.55;
/**
 * Highlights level off before they clip: at `least`, plus any room beyond `pale` above the strongest
 * channel. All pale levels share one limit, or a white collar's faint edge would be lit away.
 */
const HEADROOM = { least: 0.05, pale: 0.2 };
/** Above this contrast, bright cloth is true where it is lit, and this much darker overall for each further unit. */
const HARD_LIGHT = { from: 1.2, darker: 0.2 };
/** Whites above this level are eased down, which leaves room for folds to show on them. */
const HIGHLIGHT = { from: 190, slope: 0.85 };

/** The level of the light that spills from a bright background, before the photo's exposure dims it. */
const DAZZLING = 300;

/** What is left of a colour, by its strongest channel. All channels ease alike, so that cream stays cream. */
const EASING = Float32Array.from({ length: 256 }, (_, level) =>
  Math.min(1, (HIGHLIGHT.from + (level - HIGHLIGHT.from) * HIGHLIGHT.slope) / level),
);

/** All the light on one picture's cloth. */
interface Lighting {
  scene: Scene;
  lamp: Lamp;
  /** The broad light on the worn cloth. */
  worn?: Coarse;
  bloom?: Coarse;
}

function usualShading(layers: Layer[], { lamp, worn }: Lighting): number {
  const samples: number[] = [];
  for (const layer of layers) {
    const { alpha, left, top } = layer;
    for (let i = 0; i < alpha.length; i += STRIDE) {
      if (alpha[i] < 0.5) continue;
      const { x, y } = pointOf(layer, i);
      const borrowed = worn ? coarseAt(worn, left + x, top + y) : 0;
      samples.push(shadingAt(layer, lamp, x, y, 1) + borrowed);
    }
  }
  return median(samples) || 0;
}

function lightLayer(layer: Layer, { scene, lamp, worn, bloom }: Lighting, usual: number): void {
  const { colour, alpha, left, top, width, height } = layer;
  const { black, grain } = scene;
  const sunken = HARD_LIGHT.darker * Math.max(0, scene.contrast - HARD_LIGHT.from);
  const gains = Float64Array.from(scene.white, (white) => (white - black) / 255);
  const borrowed = new Float32Array(width);
  const veil = new Float32Array(width);
  for (let y = 0, i = 0; y < height; y++) {
    if (worn) readRow(worn, left, top + y, borrowed);
    if (bloom) readRow(bloom, left, top + y, veil);
    for (let x = 0; x < width; x++, i++) {
      if (alpha[i] === 0) continue;
      const strongest = Math.max(colour[3 * i], colour[3 * i + 1], colour[3 * i + 2], 1);
      const paleness = Math.min(colour[3 * i], colour[3 * i + 1], colour[3 * i + 2]) * (1 / 255);
      const room = 1 - strongest * (1 / 255);
      const shading =
        shadingAt(layer, lamp, x, y, 1 + DARK_FOLDS * room * room) +
        borrowed[x] -
        usual -
        sunken * (1 - room);
      const brightest = HEADROOM.least + Math.max(0, room - HEADROOM.pale);
      const change =
        shading > 0
          ? (shading * brightest) / (brightest + shading)
          : Math.max(shading, DEEPEST) * (1 - PALE_SOFTENING * paleness * paleness);
      const sheen = change * (change > 0 ? SHEEN.lit : SHEEN.shaded) * room;
      const richness = change > 0 ? 0 : (change * RICH_SHADE * (1 - room)) / strongest;
      const kept = EASING[strongest] * (1 - veil[x]);
      const added = mix(sheen, DAZZLING, veil[x]);
      const offset = black + grain * scatter(x, y) + 0.5;
      for (let k = 0; k < 3; k++) {
        const flat = colour[3 * i + k];
        const lit = kept * flat * (1 + change + richness * (strongest - flat)) + added;
        colour[3 * i + k] = (lit * gains[k] + offset) | 0;
      }
    }
  }
}

/** Shades the layers in place: roundness, folds, the light on the worn cloth, and the photo's cast and grain. */
export function lightCloth(
  layers: Layer[],
  cover: Mask,
  scene: Scene,
  span: number,
  worn: Coarse | undefined,
): void {
  const bloom = scene.dazzle && bloomOver(cover, scene.dazzle);
  const lighting = { scene, lamp: lampOf(scene, span), worn, bloom };
  liftShadows(layers);
  const usual = usualShading(layers, lighting);
  for (const layer of layers) lightLayer(layer, lighting, usual);
}
