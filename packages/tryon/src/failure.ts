import type { RefusalReason } from '@ar-clothing/contract';

export type FailureCode = 'no_person' | 'body_not_visible' | 'garment_unusable';

/** A picture that the engine refuses. The message tells its owner why, and how to retake it. */
export class TryOnFailure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly reason?: RefusalReason,
  ) {
    super(message);
    this.name = 'TryOnFailure';
  }
}
