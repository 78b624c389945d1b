import { create } from 'zustand';
import type { Attempt } from '@/utils/tryOn/attempt';
import type { BareChoice } from '@/utils/tryOn/looks';
import { createUserStore, onUserDataCleared } from './userData';

/** The open try-on screen. It is still here at a start only if the app was closed on it. */
export type Visit = { productId: string; at: number; isPicking: boolean };

type Kept = {
  /** The latest attempt for each product, by the product's id. */
  attempts: Partial<Record<string, Attempt>>;
  visit: Visit | null;
  /** Those that the server has not confirmed yet. */
  cancellations: { idempotencyKey: string; jobId?: string }[];
  bareChoice: BareChoice;
};

export const useTryOnStore = createUserStore<Kept>('try-on', {
  attempts: {},
  visit: null,
  cancellations: [],
  bareChoice: {},
});

type Passing = {
  /** How much of each photo on its way has been sent, by idempotency key. */
  sent: Partial<Record<string, number>>;
  /** The last photo uploaded, so that showing it needs no download. */
  uploaded?: { key: string; uri: string };
};

export const useUploadStore = create<Passing>(() => ({ sent: {} }));

onUserDataCleared(() => useUploadStore.setState({ sent: {} }, true));

export const attemptFor = (productId: string) => useTryOnStore.getState().attempts[productId];

export const putAttempt = (attempt: Attempt) =>
  useTryOnStore.setState(({ attempts }) => ({
    attempts: { ...attempts, [attempt.productId]: attempt },
  }));

/** False once the attempt has been dropped or replaced. */
export const isCurrent = ({ productId, idempotencyKey }: Attempt) =>
  attemptFor(productId)?.idempotencyKey === idempotencyKey;

export function changeAttempt(attempt: Attempt, change: Partial<Attempt>) {
  if (isCurrent(attempt)) putAttempt({ ...attemptFor(attempt.productId)!, ...change });
}

export const keepAttempts = (isKept: (attempt: Attempt) => boolean) =>
  useTryOnStore.setState(({ attempts }) => ({
    attempts: Object.fromEntries(
      Object.entries(attempts).filter(([, attempt]) => attempt && isKept(attempt)),
    ),
  }));

export const dropAttempt = (productId: string) =>
  keepAttempts((attempt) => attempt.productId !== productId);
