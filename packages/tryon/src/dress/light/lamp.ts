import { mix } from '../../geometry/scalar.ts';
import type { Layer } from '../cloth/draw-piece.ts';
import type { Scene } from './scene.ts';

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

/** The scene's light, as the weights that `shadingAt` needs. */
export type Lamp = ReturnType<typeof lampOf>;

export const lampOf = ({ sideLight, falloff, contrast }: Scene, span: number) => ({
  contrast,
  fade: (FADE * contrast) / span,
  side: FORM_LIGHT.side * sideLight,
  raking: (sideLight < 0 ? -1 : 1) * mix(FOLD_LIGHT.even, FOLD_LIGHT.side, Math.abs(sideLight)),
  roundness: ROUNDNESS.least + ROUNDNESS.more * falloff,
});

/** How much lighter or darker a layer's pixel is for the body's roundness and the cloth's folds. */
export function shadingAt(
  { slope, rise, hollow, top, width }: Layer,
  lamp: Lamp,
  column: number,
  row: number,
  foldGain: number,
): number {
  const i = row * width + column;
  const sideways = slope[2 * i];
  const downwards = slope[2 * i + 1];
  const turned = 1 - Math.sqrt(Math.max(0, 1 - sideways * sideways - downwards * downwards));
  const form =
    lamp.side * sideways -
    FORM_LIGHT.top * downwards -
    lamp.roundness * turned * (1 + SKY * Math.min(downwards, 0));
  // Cloth that runs out of the photo has no neighbours there.
  const rightwards = column > 0 && column < width - 1 ? (rise[i - 1] - rise[i + 1]) / 2 : 0;
  const upwards =
    i >= width && i + width < rise.length ? (rise[i + width] - rise[i - width]) / 2 : 0;
  const fold = lamp.raking * rightwards + FOLD_LIGHT.top * upwards - FOLD_LIGHT.hollow * hollow[i];
  return (
    lamp.contrast * (form + foldGain * (fold > 0 ? MATT * fold : fold) - lamp.fade * (top + row))
  );
}
