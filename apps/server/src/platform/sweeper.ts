import pLimit from 'p-limit';
import type { Logger } from 'pino';

const SWEEP_EVERY_MS = 3000;

export interface Sweeper {
  /** Resolves after a whole pass that began after this call. */
  sweep(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

/** Gives the rows that were settled. One that fails is logged, and keeps no other waiting. */
export async function settleEach<Row>(
  log: Logger,
  rows: Row[],
  settle: (row: Row) => Promise<void>,
): Promise<Row[]> {
  const settled: Row[] = [];
  for (const row of rows) {
    try {
      await settle(row);
      settled.push(row);
    } catch (err) {
      log.error({ err }, 'sweep failed');
    }
  }
  return settled;
}

export function createSweeper(sweeps: (() => Promise<void>)[], log: Logger): Sweeper {
  const inTurn = pLimit(1);
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  async function sweep() {
    await inTurn(() => settleEach(log, sweeps, (run) => run()));
  }

  function start() {
    if (!stopped) timer = setTimeout(() => void sweep().then(start), SWEEP_EVERY_MS);
  }

  return {
    sweep,
    start,
    async stop() {
      stopped = true;
      clearTimeout(timer);
      await inTurn(() => undefined);
    },
  };
}
