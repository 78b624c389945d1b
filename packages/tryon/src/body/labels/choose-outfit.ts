import { smoothstep } from '../../geometry/scalar.ts';
import type { Field } from '../../raster/types.ts';
import type { Parse } from '../parser/parse-person.ts';
import { Part } from '../parser/parts.ts';
import { spineAxes } from '../skeleton.ts';

/** Down the spine: a dress rivals a top above the waist, and a skirt from the seat to the knee. */
const DOWN = { waist: 0.7, seat: 1.15, knee: 1.7 };

/**
 * An outfit has a top or a dress, never both. This settles which, and returns the parser's chances
 * with those of the other shared out among the garments that are worn.
 */
export function chooseOutfit({ chances, pose }: Parse): Field[] {
  const chosen = chances.map((plane) => ({ ...plane, data: plane.data.slice() }));
  const [top, coat, dress, lower] = [Part.Top, Part.Coat, Part.Dress, Part.Lower].map(
    (part) => chosen[part].data,
  );
  const [{ width }, spine] = [chances[0], spineAxes(pose)];
  const downs = top.map((_, i) => spine.down(i % width, i / width));
  let [onBodice, onThighs, below] = [0, 0, 0];
  for (let i = 0; i < top.length; i++) {
    if (downs[i] < DOWN.waist) onBodice += dress[i] - top[i];
    else if (downs[i] > DOWN.seat && downs[i] < DOWN.knee) {
      onThighs += dress[i] - lower[i];
      below += dress[i];
    }
  }
  const isDress = below > 1 && onBodice + onThighs > 0;
  for (let i = 0; i < top.length; i++) {
    if (isDress) {
      dress[i] += top[i];
      top[i] = 0;
      continue;
    }
    const low = smoothstep(0.5 * DOWN.waist, DOWN.seat, downs[i]);
    const [asTop, asSkirt] = [top[i] + 0.1 * (1 - low), (lower[i] + 0.01) * low];
    const gain = dress[i] / (asTop + coat[i] + asSkirt);
    top[i] += gain * asTop;
    coat[i] += gain * coat[i];
    lower[i] += gain * asSkirt;
    dress[i] = 0;
  }
  return chosen;
}
