import { useCallback, useSyncExternalStore } from 'react';

const TICK_MS = 250;

/** Whole seconds until `endsAt`; zero once it has passed, or without one. */
export function useCountdown(endsAt: number | undefined) {
  const subscribe = useCallback(
    (tick: () => void) => {
      const timer = endsAt === undefined ? undefined : setInterval(tick, TICK_MS);
      return () => clearInterval(timer);
    },
    [endsAt],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil(((endsAt ?? 0) - Date.now()) / 1000)),
  );
}
