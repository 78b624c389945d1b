import { useMutation } from '@tanstack/react-query';
import type { CameraView } from 'expo-camera';
import { type RefObject, useEffect, useState } from 'react';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { discardStill } from '@/services/device/cameraStill';
import { saveToGallery } from '@/services/device/gallery';
import { takeSnapshot, type Snapshot } from '@/services/wearerWatcher';
import { UserError } from '@/utils/errors';
import { toast } from '@/utils/toast';

/** Freezes a camera picture on the stage, and saves the stage with the garment on it. */
export function useLiveSnapshot(stage: RefObject<View | null>) {
  const [snapshot, setSnapshot] = useState<Snapshot>();
  useEffect(() => snapshot && (() => discardStill(snapshot.uri)), [snapshot]);

  const take = useMutation({
    async mutationFn(camera: CameraView) {
      const taken = await takeSnapshot(camera);
      if (!taken) throw new UserError('No face in that picture. Hold still and try again.');
      // The user may have left meanwhile, and then nothing else would delete it.
      if (stage.current) setSnapshot(taken);
      else discardStill(taken.uri);
    },
    onError: toast.error,
  });

  const save = useMutation({
    async mutationFn() {
      const uri = await captureRef(stage, { format: 'jpg', quality: 0.92 });
      await saveToGallery(uri).finally(() => releaseCapture(uri));
    },
    onSuccess: () => toast.success('Snapshot saved'),
    onError: toast.error,
  });

  return { snapshot, take, save, retake: () => setSnapshot(undefined) };
}
