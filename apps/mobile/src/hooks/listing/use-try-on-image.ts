import {
  statedBy,
  type GarmentCorrections,
  type GarmentCut,
  type GarmentInput,
} from '@ar-clothing/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { listingService } from '@/services/listingService';
import { messageOf } from '@/utils/errors';
import { withOneLess } from '@/utils/listing/corrections';
import { cutOnShow, withChoice } from '@/utils/listing/cut';
import { verdictOn } from '@/utils/listing/verdict';
import { toast } from '@/utils/toast';
import { useGarmentReview } from './use-garment-review';

const toQuery = ({ confirmed: _, ...query }: GarmentInput) => query;

/** The editor's try-on image: its choices and corrections, their undoing, and what the engine says. */
export function useTryOnImage(
  value: GarmentInput | null,
  setValue: (value: GarmentInput | null) => void,
  categoryCut: GarmentCut | undefined,
) {
  const [isChecking, setChecking] = useState(false);
  const [visits, setVisits] = useState(0);
  const [earlier, setEarlier] = useState<GarmentInput[]>([]);
  const kind = value?.kind ?? categoryCut?.kind;
  const stated = categoryCut && kind === categoryCut.kind && statedBy(categoryCut);
  const review = useGarmentReview(value ? toQuery({ ...stated, ...value, kind }) : undefined);
  const cut = cutOnShow({ ...stated, ...value, kind }, review.traced);

  const corrections = value && withOneLess(value.corrections ?? {});
  const undone =
    earlier.at(-1) ?? (corrections ? { ...value, corrections, confirmed: false } : undefined);

  function replace(imageKey: string | undefined) {
    setValue(imageKey ? { imageKey, corrections: {} } : null);
    setEarlier([]);
    setChecking(imageKey !== undefined);
  }

  function change(next: (value: GarmentInput) => GarmentInput) {
    if (!value) return;
    setEarlier([...earlier, value]);
    setValue({ ...next(value), confirmed: false });
  }

  const copy = useMutation({
    mutationFn: listingService.copyForTryOn,
    onSuccess: (imageKey) => replace(imageKey),
    onError: (error) => toast.error(messageOf(error)),
  });

  return {
    ...review,
    imageKey: value?.imageKey,
    corrections: value?.corrections ?? {},
    cut,
    verdict: verdictOn(review, value?.confirmed === true),
    isChecking,
    visits,
    isCopying: copy.isPending,
    canUndo: undone !== undefined,
    begin: (imageKey: string) => replace(imageKey),
    beginFromPhoto: (photoKey: string) => copy.mutate(photoKey),
    remove: () => replace(undefined),
    check() {
      setVisits(visits + 1);
      setChecking(true);
    },
    leave: () => setChecking(false),
    choose: (choice: Partial<GarmentCut>) => change((before) => withChoice(before, cut, choice)),
    correct: (corrections: GarmentCorrections) => change((before) => ({ ...before, corrections })),
    undo() {
      setValue(undone ?? value);
      setEarlier(earlier.slice(0, -1));
    },
    /** Fixes the choices as they were seen, so that a later change of category leaves them alone. */
    confirm() {
      if (value) setValue({ ...value, ...cut, confirmed: true });
      setChecking(false);
    },
  };
}

export type TryOnImage = ReturnType<typeof useTryOnImage>;
