import type { Logger } from 'pino';

const SWEEP_EVERY_MS = 3000;

export interface Sweeper {
  /** Resolves after a whole pass that began after this call. */
  sweep(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

export function createSweeper(sweeps: (() => Promise<void>)[], log: Logger): Sweeper {
  let latest = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  async function pass() {
    // One failing sweep must not keep the others from their deadlines.
    for (const run of sweeps)
      await run().catch((err: unknown) => log.error({ err }, 'sweep failed'));
  }
  const sweep = () => (latest = latest.then(pass));

  function start() {
    if (!stopped) timer = setTimeout(() => void sweep().then(start), SWEEP_EVERY_MS);
  }

  return {
    sweep,
    start,
    stop() {
      stopped = true;
      clearTimeout(timer);
      return latest;
    },
  };
}
