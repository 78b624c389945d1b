import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Long enough to see that a row has moved, and to stop a finger that was on its way. */
export const SETTLE_MS = 700;

/**
 * Tells from which index on a list's rows have just moved: because one was added, removed or
 * replaced, or because one changed height, which `watchHeight` hears of.
 */
export function useMovedRows(rows: readonly { id: string }[] | undefined) {
  const [shown, setShown] = useState(rows);
  const [moved, setMoved] = useState<{ from: number }>();
  const heights = useRef(new Map<string, number>());
  const moveFrom = (index: number) =>
    setMoved((earlier) => ({ from: Math.min(index, earlier?.from ?? index) }));

  if (rows !== shown) {
    setShown(rows);
    const changed = rows?.findIndex(({ id }, index) => id !== (shown?.[index]?.id ?? id)) ?? -1;
    if (changed >= 0) moveFrom(changed);
  }

  useEffect(() => {
    if (!moved) return;
    const timer = setTimeout(() => setMoved(undefined), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [moved]);

  const watchHeight = (id: string, index: number) => (event: LayoutChangeEvent) => {
    const { height } = event.nativeEvent.layout;
    // A screen behind another has no height in the browser.
    if (height === 0) return;
    if (Math.abs(height - (heights.current.get(id) ?? height)) > 1) moveFrom(index);
    heights.current.set(id, height);
  };

  return { movedFrom: moved?.from ?? Infinity, watchHeight };
}
