import { useMutation } from '@tanstack/react-query';
import type { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState } from 'react';
import { useCountdown } from '@/hooks/ui/use-countdown';
import { takeStill } from '@/services/device/cameraStill';
import type { PickedPicture } from '@/services/device/imagePicker';
import { toast } from '@/utils/toast';

/** Takes one photo after a countdown. Leaving the screen ends the countdown. */
export function useSelfTimer(camera: CameraView | null, onTaken: (photo: PickedPicture) => void) {
  const [endsAt, setEndsAt] = useState<number>();
  const shot = useMutation({ mutationFn: (ready: CameraView) => takeStill(ready) });
  // Nobody touches a phone that is propped up across the room.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const shoot = useEffectEvent(() => {
    setEndsAt(undefined);
    if (!camera) return;
    shot.mutate(camera, {
      onSuccess: (photo) => onTaken(photo),
      onError: () => toast.error("The camera didn't take the photo. Try again."),
    });
  });
  useEffect(() => {
    if (endsAt === undefined) return;
    const timer = setTimeout(() => shoot(), endsAt - Date.now());
    return () => clearTimeout(timer);
  }, [endsAt]);

  return {
    secondsLeft: useCountdown(endsAt),
    isShooting: shot.isPending,
    start: (seconds: number) => setEndsAt(Date.now() + 1000 * seconds),
    stop: () => setEndsAt(undefined),
  };
}
