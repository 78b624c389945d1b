import type { Body } from '../../body/types.ts';
import { TryOnFailure } from '../../failure.ts';
import type { Garment, LowerShape } from '../../garment/types.ts';
import type { Figure } from '../figure/types.ts';
import type { Fit } from '../types.ts';

type FitLower = (body: Body, figure: Figure, garment: Garment, shape: LowerShape) => Fit;

export const fitLower: FitLower = () => {
  throw new TryOnFailure('garment_unusable', 'Only tops and dresses can be tried on.');
};
