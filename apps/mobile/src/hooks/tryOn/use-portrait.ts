import { useMutation } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PickedPicture } from '@/services/device/imagePicker';
import { discardPickedCopy, measurePhoto } from '@/services/device/photoFiles';
import { encodePortrait, type Portrait } from '@/services/device/portraitEncoder';
import { UserError } from '@/utils/errors';
import { toast } from '@/utils/toast';
import { type Crop, FILLED, frameWithin, wholeCrop } from '@/utils/tryOn/crop';

export type { Portrait };

/** A photo that was picked or taken, and how it is framed. */
export type Draft = { portrait: Portrait; crop: Crop; isTaken: boolean };

type Opening = { picture: PickedPicture; isTaken: boolean };

const MIN_FRAME_HEIGHT = 160;
const SETTLED_MS = 500;

/** One encoding at a time, because each holds the whole decoded photo in memory. */
const inTurn = pLimit(1);

async function openDraft({ picture, isTaken }: Opening): Promise<Draft> {
  const size = await measurePhoto(picture).catch(() => {
    throw new UserError("That file can't be read as a photo. Choose another one.");
  });
  if (frameWithin(size).height < MIN_FRAME_HEIGHT) {
    throw new UserError('That photo is too small to try anything on. Choose a larger one.');
  }
  return {
    portrait: { uri: picture.uri, mimeType: picture.mimeType, ...size },
    // The camera's preview filled the frame.
    crop: isTaken ? FILLED : wholeCrop(size),
    isTaken,
  };
}

/** The photo being cropped. `recovered` is one that was picked before the app restarted. */
export function useDraft(recovered: PickedPicture | undefined) {
  const [draft, setDraft] = useState<Draft>();
  const opening = useMutation({ mutationFn: openDraft, onSuccess: (opened) => setDraft(opened) });
  const { mutate: open } = opening;
  useEffect(() => recovered && open({ picture: recovered, isTaken: false }), [recovered, open]);
  const uri = draft?.portrait.uri;
  useEffect(() => (uri ? () => discardPickedCopy(uri) : undefined), [uri]);

  return {
    draft,
    openPicked: (picture: PickedPicture) => open({ picture, isTaken: false }),
    openTaken: (picture: PickedPicture) => open({ picture, isTaken: true }),
    isOpening: opening.isPending,
    problem: opening.error?.message,
    setCrop: (crop: Crop) => setDraft((current) => current && { ...current, crop }),
    discard: () => setDraft(undefined),
  };
}

/** Encodes the framed photo whenever the shopper pauses, so that Submit seldom has to wait. */
export function useCroppedPhoto({ portrait, crop }: Draft, onCropped: (uri: string) => void) {
  const latest = useRef<{ crop: Crop; uri: Promise<string> }>(undefined);

  function encode(wanted: Crop) {
    if (latest.current?.crop === wanted) return latest.current.uri;
    const uri = inTurn(async () => {
      try {
        return await encodePortrait(portrait, wanted);
      } catch (error) {
        latest.current = undefined;
        throw error;
      }
    });
    latest.current = { crop: wanted, uri };
    return uri;
  }

  const encodeAhead = useEffectEvent(() => {
    // A failure here is met again, and shown, at Submit.
    if (inTurn.activeCount === 0) encode(crop).catch(() => undefined);
  });
  useEffect(() => {
    const timer = setTimeout(() => encodeAhead(), SETTLED_MS);
    return () => clearTimeout(timer);
  }, [crop]);

  const submission = useMutation({ mutationFn: encode });
  return {
    isBusy: submission.isPending,
    submit: (framed: Crop) =>
      submission.mutate(framed, {
        onSuccess: (uri) => onCropped(uri),
        onError: () => toast.error("Couldn't prepare this photo. Try again, or choose another."),
      }),
  };
}
