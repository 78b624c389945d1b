import type {
  GarmentConcern,
  GarmentCorrections,
  GarmentCut,
  GarmentPoints,
} from '@ar-clothing/contract';
import { TryOnFailure } from '../failure.ts';

/** What the retailer says about an image. A choice that is left out is suggested. */
export interface GarmentRequest extends Partial<GarmentCut> {
  corrections?: GarmentCorrections;
}

/** A reading as it lies on the uploaded image, for the retailer to check and mend. */
export interface GarmentTracing {
  /** The retailer's choices, with suggestions for those left out. */
  cut: GarmentCut;
  /** What the engine would have chosen by itself. */
  suggested: GarmentCut;
  /** Of the mask, which has the image's proportions. */
  width: number;
  height: number;
  /** A white PNG over the whole image, uncropped and unturned: opaque where cloth is kept. */
  mask: Uint8Array;
  /** Every point that the cut has, moved or not. */
  points: GarmentPoints;
}

/** A try-on image that cannot be used. It has no tracing when only a new picture would help. */
export class GarmentRefusal extends TryOnFailure {
  constructor(
    readonly concern: GarmentConcern,
    readonly tracing?: GarmentTracing,
  ) {
    super('garment_unusable', concern.message);
  }
}
