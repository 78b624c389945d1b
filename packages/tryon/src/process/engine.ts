import type { Advice, CollarPoints, GarmentConcern, GarmentKind } from '@ar-clothing/contract';
import type { GarmentRequest, GarmentTracing } from '../garment/tracing.ts';

export interface GarmentReading {
  /** What `render` needs. Opaque, and valid for one `ENGINE_VERSION`. */
  stored: Uint8Array;
  /** The garment's front alone, as a transparent PNG. */
  cutout: Uint8Array;
  /** In the cut-out's pixels; null for trousers and skirts. */
  collar: CollarPoints | null;
  tracing: GarmentTracing;
  /** Null when the reading is confident. */
  doubt: GarmentConcern | null;
}

export interface RenderRequest {
  /** Names the photo in the engine's memory, so that the next garment on it is quick. */
  photoId: string;
  photo: Uint8Array;
  /** A `GarmentReading`'s `stored` bytes. */
  garment: Uint8Array;
  /** The other half of an outfit: trousers or a skirt for a top, or the reverse. */
  withGarment?: Uint8Array;
  /** The shopper asks to see arms and legs that the photo covers and the garment would not. */
  bare?: boolean;
}

export interface Rendering {
  /** A JPEG of the whole photo. */
  picture: Uint8Array;
  /** Empty when all is well. */
  advice: Advice[];
  /** The kinds of garment that this photo shows too little to wear. */
  unfitKinds: GarmentKind[];
}

/** What the running child has used since it started. */
export interface EngineUsage {
  /** Wall time inside model runs. */
  modelMs: number;
  memoryBytes: number;
  peakMemoryBytes: number;
}

/**
 * The engine, in a child process that takes one call at a time. A refusal rejects with a
 * `TryOnFailure`. Aborting a running call kills the child; the next call starts a new one.
 */
export interface Engine {
  /** Rejects with a `GarmentRefusal`. Reading a recent image again, with the same crop and turn, is quick. */
  readGarment(
    image: Uint8Array,
    request: GarmentRequest,
    signal?: AbortSignal,
  ): Promise<GarmentReading>;
  render(request: RenderRequest, signal?: AbortSignal): Promise<Rendering>;
  forgetPhoto(photoId: string): void;
  usage(): Promise<EngineUsage>;
  close(): Promise<void>;
}

export interface EngineOptions {
  /** A folder whose weight files replace the packaged ones of the same name. */
  weightsDir?: string;
}
