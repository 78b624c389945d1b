import type { GarmentLength } from '@ar-clothing/contract';
import { clamp } from '../../geometry/scalar.ts';

const SHORTEST = { from: 0.64, to: 0.76, toCover: 1 };
/** The positions on the leg between which each declared hem may fall, and how far it may drop to hide an old one. */
const HEMS: Record<GarmentLength, typeof SHORTEST> = {
  waist: SHORTEST,
  hip: SHORTEST,
  thigh: SHORTEST,
  knee: { from: 0.88, to: 1.1, toCover: 1.25 },
  calf: { from: 1.35, to: 1.6, toCover: 1.72 },
  ankle: { from: 1.95, to: 2.04, toCover: 2.2 },
};
const OVERLAP = 0.05;

/** Where the hem falls, given where the garment's own length would put it, and the worn hem. */
export function hemPosition(length: GarmentLength, natural: number, worn: number): number {
  const { from, to, toCover } = HEMS[length];
  const declared = clamp(natural, from, to);
  return worn + OVERLAP <= toCover ? Math.max(declared, worn + OVERLAP) : declared;
}
