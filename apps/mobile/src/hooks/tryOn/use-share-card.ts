import { useMutation } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { sharePicture } from '@/services/device/shareSheet';
import { onUserDataCleared } from '@/stores/userData';

/** Another app may read one after the sheet has closed, so they stay until sign-out or the app's end. */
const captures: string[] = [];
onUserDataCleared(() => captures.splice(0).forEach((uri) => releaseCapture(uri)));

/** Shares a view as a picture. */
export const useShareCard = (card: RefObject<View | null>) =>
  useMutation({
    async mutationFn(words: string) {
      const uri = await captureRef(card, { format: 'jpg', quality: 0.92 });
      captures.push(uri);
      await sharePicture(uri, words);
    },
  });
