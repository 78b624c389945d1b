import type { Fit } from '@/utils/live/fit';
import { createUserStore } from './userData';

/** Null until the shopper has fitted a garment by hand. It describes them, so it suits every garment. */
export const useLiveFitStore = createUserStore<{ fit: Fit | null }>('live-fit', { fit: null });
