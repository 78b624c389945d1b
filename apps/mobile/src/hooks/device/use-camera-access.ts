import { Camera } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

type Access = 'asking' | 'granted' | 'denied';

/** Asks for the camera once, and looks again when the user comes back from the settings. */
export function useCameraAccess() {
  const [access, setAccess] = useState<Access>('asking');

  const ask = useCallback(
    () =>
      Camera.requestCameraPermissionsAsync().then(
        ({ granted }) => setAccess(granted ? 'granted' : 'denied'),
        () => setAccess('denied'),
      ),
    [],
  );
  useEffect(() => void ask(), [ask]);

  useEffect(() => {
    if (access !== 'denied') return;
    const listener = AppState.addEventListener('change', async (state) => {
      if (state !== 'active') return;
      // Some browsers cannot say without asking.
      const permission = await Camera.getCameraPermissionsAsync().catch(() => undefined);
      if (permission?.granted) setAccess('granted');
    });
    return () => listener.remove();
  }, [access]);

  return { access, ask };
}
