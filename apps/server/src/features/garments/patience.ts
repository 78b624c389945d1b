import { TRYON } from '@ar-clothing/contract';

/** The least that a call is given before the engine is taken to have hung. */
export const LEAST_PATIENCE_MS = 20_000;
const TIMES_SLOWEST = 4;
/** What is left of a slow call's weight after each later one. */
const FADE = 0.9;

export type CallKind = 'read' | 'render';

/**
 * How long to wait for the engine, going by its recent calls, so that a slow machine is not taken
 * for a hung one. The first call of a kind gets a job's whole time: it may have models to load.
 */
export function createPatience(leastMs = LEAST_PATIENCE_MS) {
  const slowestMs = new Map<CallKind, number>();
  return {
    limitMs(kind: CallKind): number {
      const usual = TIMES_SLOWEST * (slowestMs.get(kind) ?? Infinity);
      return Math.min(TRYON.timeoutMs, Math.max(leastMs, usual));
    },
    record(kind: CallKind, tookMs: number): void {
      slowestMs.set(kind, Math.max(tookMs, FADE * (slowestMs.get(kind) ?? 0)));
    },
    /** For when the engine starts afresh. */
    reset: () => slowestMs.clear(),
  };
}
