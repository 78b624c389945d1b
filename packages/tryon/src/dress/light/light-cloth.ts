import { scatter } from '../../geometry/noise.ts';
import { mix } from '../../geometry/scalar.ts';
import { median } from '../../geometry/series.ts';
import { type Coarse, coarseAt, readRow } from '../../raster/coarse.ts';
import { pointOf } from '../../raster/resample.ts';
import type { Run } from '../../raster/runs.ts';
import type { Mask } from '../../raster/types.ts';
import { clothInRow, type Ply } from '../cloth/draw-piece.ts';
import type { Ambience } from './ambience.ts';
import { bloomOver } from './bloom.ts';
import { type Lamp, lampOf, newShading, shadeRun, type Shading } from './lamp.ts';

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
  ambience: Ambience;
  lamp: Lamp;
  /** The broad light on the worn cloth. */
  worn?: Coarse;
  bloom?: Coarse;
}

function usualShading(plies: Ply[], { lamp, worn }: Lighting): number {
  const samples: number[] = [];
  for (const ply of plies) {
    const { alpha, left, top } = ply;
    const shading = newShading(ply);
    for (let i = 0; i < alpha.length; i += STRIDE) {
      if (alpha[i] < 0.5) continue;
      const { x, y } = pointOf(ply, i);
      const borrowed = worn ? coarseAt(worn, left + x, top + y) : 0;
      shadeRun(ply, lamp, { y, from: x, to: x + 1 }, shading);
      samples.push(shading.form[x] + shading.folds[x] + borrowed);
    }
  }
  return median(samples) || 0;
}

/** The light on one row of a ply. */
interface RowLight extends Shading {
  borrowed: Float32Array;
  veil: Float32Array;
}

function lightRun(
  { colour, alpha, width }: Ply,
  { black, grain, white, contrast }: Ambience,
  { y, from, to }: Run,
  { form, folds, borrowed, veil }: RowLight,
  usual: number,
): void {
  const sunken = HARD_LIGHT.darker * Math.max(0, contrast - HARD_LIGHT.from);
  const redGain = (white[0] - black) / 255;
  const greenGain = (white[1] - black) / 255;
  const blueGain = (white[2] - black) / 255;
  for (let x = from, i = y * width + from; x < to; x++, i++) {
    if (alpha[i] === 0) continue;
    const red = colour[3 * i];
    const green = colour[3 * i + 1];
    const blue = colour[3 * i + 2];
    const strongest = Math.max(red, green, blue, 1);
    const room = 1 - strongest * (1 / 255);
    const shading =
      form[x] +
      folds[x] * (1 + DARK_FOLDS * room * room) +
      borrowed[x] -
      usual -
      sunken * (1 - room);
    let change: number;
    let richness = 0;
    if (shading > 0) {
      const brightest = HEADROOM.least + (room > HEADROOM.pale ? room - HEADROOM.pale : 0);
      change = (shading * brightest) / (brightest + shading);
    } else {
      const paleness = Math.min(red, green, blue) * (1 / 255);
      change = (shading > DEEPEST ? shading : DEEPEST) * (1 - PALE_SOFTENING * paleness * paleness);
      richness = change * (RICH_SHADE / 255);
    }
    const sheen = change * (change > 0 ? SHEEN.lit : SHEEN.shaded) * room;
    const kept = EASING[strongest] * (1 - veil[x]);
    const added = mix(sheen, DAZZLING, veil[x]);
    const offset = black + grain * scatter(x, y) + 0.5;
    // What is kept of a channel, less its own level's share of the richness.
    const gain = kept * (1 + change + richness * strongest);
    const loss = kept * richness;
    colour[3 * i] = ((red * (gain - loss * red) + added) * redGain + offset) | 0;
    colour[3 * i + 1] = ((green * (gain - loss * green) + added) * greenGain + offset) | 0;
    colour[3 * i + 2] = ((blue * (gain - loss * blue) + added) * blueGain + offset) | 0;
  }
}

function lightPly(ply: Ply, { ambience, lamp, worn, bloom }: Lighting, usual: number): void {
  const { left, top, width, height } = ply;
  const { form, folds } = newShading(ply);
  const row = {
    form,
    folds,
    borrowed: new Float32Array(width),
    veil: new Float32Array(width),
  };
  for (let y = 0; y < height; y++) {
    const run = clothInRow(ply, y);
    if (worn) readRow(worn, left, top + y, row.borrowed, run.from, run.to);
    if (bloom) readRow(bloom, left, top + y, row.veil, run.from, run.to);
    shadeRun(ply, lamp, run, row);
    lightRun(ply, ambience, run, row, usual);
  }
}

/** Shades the plies in place: roundness, folds, the light on the worn cloth, and the photo's cast and grain. */
export function lightCloth(
  plies: Ply[],
  cover: Mask,
  ambience: Ambience,
  span: number,
  worn: Coarse | undefined,
): void {
  const bloom = ambience.dazzle && bloomOver(cover, ambience.dazzle);
  const lighting = { ambience, lamp: lampOf(ambience, span), worn, bloom };

  const usual = usualShading(plies, lighting);
  for (const ply of plies) lightPly(ply, lighting, usual);
}
