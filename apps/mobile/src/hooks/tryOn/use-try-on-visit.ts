import { TRYON } from '@ar-clothing/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useOnline } from '@/hooks/device/use-online';
import { type PickedPicture, recoverPicture } from '@/services/device/imagePicker';
import { clearPhotoFiles } from '@/services/device/photoFiles';
import { sendCancellations } from '@/services/tryOnAttempts';
import { attemptFor, keepAttempts, useTryOnStore, useUploadStore } from '@/stores/tryOn';
import { onUserDataCleared } from '@/stores/userData';
import { toast } from '@/utils/toast';
import { isUnsettled } from '@/utils/tryOn/attempt';

/** After this long, a shopper expects a fresh start; a result is then in My try-ons. */
const RESUME_WITHIN_MS = 30 * 60 * 1000;

const isRecent = (time: number) => Date.now() - time < RESUME_WITHIN_MS;

onUserDataCleared(clearPhotoFiles);

const noteVisit = (productId: string, isPicking: boolean) =>
  useTryOnStore.setState({ visit: { productId, isPicking, at: Date.now() } });

function forgetVisit() {
  useTryOnStore.setState({ visit: null });
  keepAttempts((attempt) => isUnsettled(attempt) && isRecent(attempt.since));
}

function endVisit() {
  forgetVisit();
  useUploadStore.setState({ uploaded: undefined });
  const { attempts } = useTryOnStore.getState();
  if (!Object.values(attempts).some((attempt) => attempt?.photo.uri)) clearPhotoFiles();
}

/** One can be opened above another, by way of a product or My try-ons. */
let openScreens = 0;

/** Notes that the try-on screen is open, and tidies up after it. Wrap the system picker in the result. */
export function useTryOnVisit(productId: string) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) noteVisit(productId, false);
  }, [productId, isFocused]);
  useEffect(() => {
    openScreens++;
    return () => {
      if (--openScreens === 0) endVisit();
    };
  }, []);

  return async function whilePicking(pick: () => Promise<void>) {
    noteVisit(productId, true);
    await pick();
    noteVisit(productId, false);
  };
}

/**
 * At a start, reopens the try-on that the app was closed on: behind the picker, or while waiting.
 * Also sends the cancellations that were made with no connection.
 */
export function useResumeTryOn(open: (productId: string, picture?: PickedPicture) => void) {
  const resume = useEffectEvent(async () => {
    const { visit } = useTryOnStore.getState();
    // The picker's files are still needed if it has a photo for us.
    if (visit?.isPicking) forgetVisit();
    else endVisit();
    const picture = await (visit?.isPicking ? recoverPicture() : undefined);
    if (!visit) return;
    if (visit.isPicking && isRecent(visit.at)) {
      if (!picture) toast.info('The app was closed before your photo arrived. Please try again.');
      open(visit.productId, picture);
    } else if (attemptFor(visit.productId)) {
      open(visit.productId);
    }
  });
  useEffect(() => void resume(), []);

  const isOnline = useOnline();
  const isOwed = useTryOnStore(({ cancellations }) => cancellations.length > 0);
  useEffect(() => {
    if (!isOnline || !isOwed) return;
    const timer = setInterval(() => void sendCancellations().catch(() => undefined), TRYON.pollMs);
    return () => clearInterval(timer);
  }, [isOnline, isOwed]);
}
