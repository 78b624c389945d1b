import type { GarmentLength } from '@ar-clothing/contract';
import { clamp, mix } from '../../../geometry/scalar.ts';

const SHORTEST = { from: 0.64, to: 0.76, toCover: 1 };
/** The positions on the leg between which each declared hem may fall, and how far it may drop to hide an old one. */
const HEMS: Record<GarmentLength, typeof SHORTEST> = {
  waist: SHORTEST,
  hip: SHORTEST,
  thigh: SHORTEST,
  knee: { from: 0.88, to: 1.1, toCover: 1.25 },
  calf: { from: 1.35, to: 1.6, toCover: 1.72 },
  ankle: { from: 1.95, to: 2.04, toCover: 2.3 },
};
const OVERLAP = 0.05;
/** A lap is seen end on, and the knee hides much of it, so a short hem shows this far down the leg. */
const ON_LAP = 0.98;

/** Where the hem falls, given where the garment's own length would put it, and the worn hem. */
export function hemPosition(
  length: GarmentLength,
  natural: number,
  worn: number,
  seated: number,
): number {
  const { from, to, toCover } = HEMS[length];
  const declared = Math.max(clamp(natural, from, to), mix(from, ON_LAP, seated));
  return worn + OVERLAP <= toCover ? Math.max(declared, worn + OVERLAP) : declared;
}
