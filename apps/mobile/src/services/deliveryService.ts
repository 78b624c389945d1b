import type {
  Delivery,
  DeliveryStatus,
  ListPage,
  PartnerStatus,
  PartnerStatusInput,
  Position,
} from '@ar-clothing/contract';
import { limitFunction } from 'p-limit';
import { onUserDataCleared } from '@/stores/userData';
import { hasCode, isUnanswered, UserError } from '@/utils/errors';
import { api } from './client';

const NOT_KNOWN = 'No answer came, so this may have gone through. Check your connection.';

/**
 * An answer can be lost after the server has acted, and a repeat is then refused. So a call that
 * fails in either way has still succeeded if `lookUp` finds what it asked for.
 */
async function confirmed<Result>(
  call: Promise<Result>,
  lookUp: () => Promise<Result>,
  isDone: (found: Result) => boolean,
): Promise<Result> {
  try {
    return await call;
  } catch (error) {
    if (!isUnanswered(error) && !hasCode(error, 'conflict', 'not_found')) throw error;
    const found = await lookUp().catch(() => {
      throw isUnanswered(error) ? new UserError(NOT_KNOWN) : error;
    });
    if (isDone(found)) return found;
    throw error;
  }
}

const status = () => api.get<PartnerStatus>('/partner/status');
const current = async () => (await api.get<ListPage<Delivery>>('/deliveries')).items;
const one = (id: string) => api.get<Delivery>(`/deliveries/${id}`);

const step = (id: string, name: string, leadsTo: DeliveryStatus, body?: object) =>
  confirmed(
    api.post<Delivery>(`/deliveries/${id}/${name}`, body),
    () => one(id),
    (found) => found.status === leadsTo,
  );

/** One at a time, so that a slow position report cannot undo a switch-off that came after it. */
const setStatus = limitFunction(
  (wanted: PartnerStatusInput) =>
    confirmed(
      api.put<PartnerStatus>('/partner/status', wanted),
      status,
      (found) => found.available === wanted.available,
    ),
  { concurrency: 1 },
);

// A call that is still waiting would go out with the next user's token.
onUserDataCleared(setStatus.clearQueue);

export const deliveryService = {
  status,
  setStatus,
  current,
  history: (cursor: string | undefined) =>
    api.get<ListPage<Delivery>>('/deliveries/history', { params: { cursor } }),
  one,
  accept: (id: string) => step(id, 'accept', 'assigned'),
  decline: (id: string) =>
    confirmed(
      api.post(`/deliveries/${id}/decline`).then(() => true),
      async () => (await current()).every((offer) => offer.id !== id),
      (isGone) => isGone,
    ),
  pickUp: (id: string) => step(id, 'pickup', 'picked_up'),
  deliver: (id: string, code: string) => step(id, 'deliver', 'delivered', { code }),
  giveUp: (id: string, reason: string) => step(id, 'fail', 'failed', { reason }),
  reportLocation: (id: string, position: Position) =>
    api.post(`/deliveries/${id}/location`, position),
};
