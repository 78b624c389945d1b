import type { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { watchFace, type Sighting } from '@/services/faceWatcher';

export type Tracking = Sighting | 'starting' | 'no_face';

/** Follows the face in a camera that is ready. It rests without one, and in the background. */
export function useFaceTracking(camera: CameraView | null, onFailure: () => void): Tracking {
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
    watchFace(camera, (seen) => setTracking(seen ?? 'no_face'), watch.signal).catch(() => {
      if (!watch.signal.aborted) fail();
    });
    return () => watch.abort();
  }, [camera, inFront]);

  return tracking;
}
