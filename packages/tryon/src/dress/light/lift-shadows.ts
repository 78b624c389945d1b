import { smoothstep } from '../../geometry/scalar.ts';
import { median } from '../../geometry/series.ts';
import type { Layer } from '../cloth/draw-piece.ts';

/** Every this-many-th pixel is looked at; a prime, so that no column is favoured. */
const STRIDE = 53;
/** Only cloth whose strongest channel is below this level has shadows that reach black. */
const DARK = 135;
/** A panel has a dark print when more than this share of its middle is this much darker than usual. */
const PRINT = { share: 0.01, darker: 0.6 };
/** No shadow of the flat-lay's stays darker than this share of the cloth's colour. */
const FLOOR = 0.8;
/** The slopes between which the middle of a panel gives way to its flanks. */
const FLANK = { from: 0.1, to: 0.4 };

const levelAt = ({ colour }: Layer, i: number) =>
  Math.max(colour[3 * i], colour[3 * i + 1], colour[3 * i + 2]);

function sampleOf({ alpha }: Layer): number[] {
  const pixels = [];
  for (let i = 0; i < alpha.length; i += STRIDE) if (alpha[i] > 0.9) pixels.push(i);
  return pixels;
}

function hasDarkPrint(layer: Layer): boolean {
  const middle = sampleOf(layer)
    .filter((i) => Math.abs(layer.slope[2 * i]) < FLANK.to)
    .map((i) => levelAt(layer, i));
  const darkest = PRINT.darker * median(middle);
  return middle.filter((level) => level < darkest).length > PRINT.share * middle.length;
}

function lift(layer: Layer): void {
  const { colour, alpha, slope } = layer;
  const sample = sampleOf(layer);
  const floors = [0, 1, 2].map((k) => FLOOR * median(sample.map((i) => colour[3 * i + k])));
  const floor = Math.max(...floors);
  if (!(floor < FLOOR * DARK)) return;
  for (let i = 0; i < alpha.length; i++) {
    if (alpha[i] === 0 || levelAt(layer, i) >= floor) continue;
    const onFlank = smoothstep(
      FLANK.from,
      FLANK.to,
      Math.abs(slope[2 * i]) + Math.abs(slope[2 * i + 1]),
    );
    const share = onFlank * (1 - levelAt(layer, i) / floor);
    for (let k = 0; k < 3; k++) colour[3 * i + k] += share * floors[k];
  }
}

/**
 * Lifts, in place, the black bands that a plain dark top has where its sleeves shaded its sides when
 * it was photographed. On a lifted or crossed arm they would be in the wrong place.
 */
export function liftShadows([trunk, ...sleeves]: Layer[]): void {
  if (sleeves.some(({ piece }) => piece.isSleeve) && !hasDarkPrint(trunk))
    [trunk, ...sleeves].forEach(lift);
}
