import type { GarmentRemedy, GarmentReview } from '@ar-clothing/contract';
import { messageOf } from '@/utils/errors';

/** Where a try-on image stands, for its retailer. */
export type Verdict = {
  state: 'reading' | 'ready' | 'doubtful' | 'unusable' | 'unanswered';
  message?: string;
  remedy?: GarmentRemedy;
};

const NO_PREVIEW =
  'No preview could be made just now. That is no fault of the image, and you can still save.';

type Answers = { finished?: GarmentReview; error: Error | null; isUpdating: boolean };

export function verdictOn({ finished, error, isUpdating }: Answers, isConfirmed: boolean): Verdict {
  if (error && !isUpdating) return { state: 'unanswered', message: messageOf(error) };
  if (!finished) return { state: 'reading' };
  const { status, problem, remedy, previewKey } = finished;
  const concern = { message: problem ?? undefined, remedy: remedy ?? undefined };
  if (status === 'unusable') return { state: 'unusable', ...concern };
  if (!previewKey)
    return isUpdating ? { state: 'reading' } : { state: 'unanswered', message: NO_PREVIEW };
  return status === 'doubtful' && !isConfirmed
    ? { state: 'doubtful', ...concern }
    : { state: 'ready' };
}
