import type { GarmentConcern, RefusalReason } from '@ar-clothing/contract';
import type { FailureCode } from '../failure.ts';
import type { GarmentRequest, GarmentTracing } from '../garment/tracing.ts';
import type { EngineUsage, GarmentReading, Rendering, RenderRequest } from './engine.ts';

/** What the child can be asked, and what each call gives back. */
export interface Calls {
  readGarment: { input: { image: Uint8Array; request: GarmentRequest }; output: GarmentReading };
  render: { input: RenderRequest; output: Rendering };
  forgetPhoto: { input: string; output: void };
  usage: { input: null; output: EngineUsage };
}

export type CallName = keyof Calls;

export interface Call<Name extends CallName = CallName> {
  name: Name;
  input: Calls[Name]['input'];
}

/** An error with a code is a refusal; one without is a fault. */
export type Reply<Name extends CallName = CallName> =
  | { output: Calls[Name]['output'] }
  | { error: { message: string; code?: FailureCode; reason?: RefusalReason } }
  | { refusal: { concern: GarmentConcern; tracing?: GarmentTracing } };
