import type { Engine } from '@ar-clothing/tryon';

/** Answers jobs in the engine's place. While there is one, no garment is read. */
export interface StandIn {
  /** Treats every shopper as having used up the day's tries. */
  isAtLimit?: boolean;
  /** Resolves to a JPEG, or to null to leave the job to its timeout. */
  render(createdAt: Date, signal: AbortSignal): Promise<Uint8Array | null>;
}

export interface TryOnService {
  /** Called at most once, and only in a process that works. */
  startEngine(): Engine;
  /** In place of `LEAST_PATIENCE_MS`. */
  leastPatienceMs?: number;
  /** A sandbox's stand-in, while it is switched on. */
  standIn?(): StandIn | undefined;
}
