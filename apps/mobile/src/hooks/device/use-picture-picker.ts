import { useState } from 'react';
import {
  isPickerBroken,
  type PickedPicture,
  pickPictures,
  type PictureSource,
} from '@/services/device/imagePicker';
import { toast } from '@/utils/toast';

export type { PickedPicture, PictureSource };

export function usePicturePicker(onPicked: (pictures: PickedPicture[]) => void, limit = 1) {
  const [cameraDenied, setCameraDenied] = useState(false);

  async function pick(source: PictureSource) {
    try {
      const outcome = await pickPictures(source, limit);
      setCameraDenied(outcome.status === 'denied');
      if (outcome.status === 'picked') onPicked(outcome.pictures);
    } catch (error) {
      toast.error(
        isPickerBroken(error)
          ? "Your phone didn't open its photo picker. Close this app fully, then open it again."
          : "Couldn't open that picture. Try another one.",
      );
    }
  }

  return { pick, cameraDenied, dismissDenial: () => setCameraDenied(false) };
}
