import type { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { watchWearer, type Sighting } from '@/services/wearerWatcher';

export type Tracking = Sighting | 'starting' | 'no_face';

/** Follows the wearer in a camera that is ready. It rests without one, and in the background. */
export function useTracking(camera: CameraView | null, onFailure: () => void): Tracking {
  const [tracking, setTracking] = useState<Tracking>('starting');
  const [inFront, setInFront] = useState(true);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => setInFront(state === 'active'));
    return () => listener.remove();
  }, []);

  useEffect(() => {
    if (!camera || !inFront) return;
    const watch = new AbortController();
    watchWearer(camera, (seen) => setTracking(seen ?? 'no_face'), watch.signal).catch(() => {
      if (!watch.signal.aborted) fail();
    });
    return () => watch.abort();
  }, [camera, inFront]);

  return tracking;
}
