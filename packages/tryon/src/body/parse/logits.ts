import { clamp } from '../../geometry/scalar.ts';
import { newField } from '../../raster/create.ts';
import type { Field, Size } from '../../raster/types.ts';

/** Logits beyond this say no more. */
export const LIMIT = 4;
/** The claim of a material that cannot be there, which no colour outweighs. */
export const RULED_OUT = -3 * LIMIT;

export const limit = (logit: number): number => clamp(logit, -LIMIT, LIMIT);

/** The logits of something that is not there. */
export function absent(size: Size, logit = -10): Field {
  const field = newField(size);
  field.data.fill(logit);
  return field;
}

/** The logits of being any of the parts. */
export function anyOf(first: Field, ...others: Field[]): Field {
  const data = first.data.slice();
  for (const other of others) {
    for (let i = 0; i < data.length; i++) if (other.data[i] > data[i]) data[i] = other.data[i];
  }
  return { ...first, data };
}
