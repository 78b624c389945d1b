import { report } from './output.ts';

const GRACE_MS = 25_000;

/** Finishes the work in hand on Ctrl-C or SIGTERM. */
export function closeOnSignal(running: { close(): Promise<void> }): void {
  let closing: Promise<void> | undefined;
  function stop() {
    // One Ctrl-C arrives twice under npm: from the terminal, and passed on by npm.
    closing ??= running.close().then(() => process.exit(0));
    setTimeout(() => {
      report('Stopped before all work had finished; it is taken up again at the next start.');
      process.exit(1);
    }, GRACE_MS);
  }
  process.on('SIGINT', stop).on('SIGTERM', stop);
}
