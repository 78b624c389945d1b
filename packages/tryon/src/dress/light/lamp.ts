import { mix } from '../../geometry/scalar.ts';
import type { Run } from '../../raster/runs.ts';
import type { Ply } from '../cloth/draw-piece.ts';
import type { Ambience } from './ambience.ts';

/** How much darker cloth is where it turns away at the outline, at the least and for each unit of falloff. */
const ROUNDNESS = { least: 0.3, more: 0.09 };
/** An outline that faces up is open to the sky or ceiling, and is spared this share of that. */
const SKY = 0.6;
/** How much side light and light from above change cloth that faces them. */
const FORM_LIGHT = { side: 0.18, top: 0.21 };
/** The same for the flanks of a fold, which even light still shows from one side, and its valley's shade. */
const FOLD_LIGHT = { even: 0.13, side: 0.2, top: 0.15, hollow: 0.19 };
/** Light comes from above, and weakens by this much for each span towards the floor. */
const FADE = 0.03;
/** Cloth is matt: a ridge gains this share of the light that a valley loses. More looks like satin. */
const MATT = 0.65;

/** The ambience's light, as the weights that `shadeRun` needs. */
export type Lamp = ReturnType<typeof lampOf>;

export const lampOf = ({ sideLight, falloff, contrast }: Ambience, span: number) => ({
  contrast,
  fade: (FADE * contrast) / span,
  side: FORM_LIGHT.side * sideLight,
  raking: (sideLight < 0 ? -1 : 1) * mix(FOLD_LIGHT.even, FOLD_LIGHT.side, Math.abs(sideLight)),
  roundness: ROUNDNESS.least + ROUNDNESS.more * falloff,
});

/** How much lighter or darker each pixel of a row is, for the body's roundness and for the cloth's folds. */
export interface Shading {
  form: Float32Array;
  folds: Float32Array;
}

export const newShading = ({ width }: Ply): Shading => ({
  form: new Float32Array(width),
  folds: new Float32Array(width),
});

/** Writes the shading of a part of a ply's row. */
export function shadeRun(
  { slope, rise, hollow, top, width, height }: Ply,
  { contrast, fade, side, raking, roundness }: Lamp,
  { y, from, to }: Run,
  { form, folds }: Shading,
): void {
  const faded = fade * (top + y);
  // Cloth that runs out of the photo has no neighbours there.
  const down = y > 0 && y < height - 1 ? width : 0;
  for (let x = from, i = y * width + from; x < to; x++, i++) {
    const sideways = slope[2 * i];
    const downwards = slope[2 * i + 1];
    const facing = 1 - sideways * sideways - downwards * downwards;
    const turned = facing > 0 ? 1 - Math.sqrt(facing) : 1;
    const shut = downwards < 0 ? 1 + SKY * downwards : 1;
    form[x] =
      contrast * (side * sideways - FORM_LIGHT.top * downwards - roundness * turned * shut - faded);
    const rightwards = x > 0 && x < width - 1 ? (rise[i - 1] - rise[i + 1]) / 2 : 0;
    const upwards = (rise[i + down] - rise[i - down]) / 2;
    const fold = raking * rightwards + FOLD_LIGHT.top * upwards - FOLD_LIGHT.hollow * hollow[i];
    folds[x] = contrast * (fold > 0 ? MATT * fold : fold);
  }
}
