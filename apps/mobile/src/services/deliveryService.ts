import type {
  Delivery,
  Page,
  PartnerStatus,
  PartnerStatusInput,
  Position,
} from '@ar-clothing/contract';
import { limitFunction } from 'p-limit';
import { onUserDataCleared } from '@/stores/userData';
import { api } from './client';

/** One at a time, so that a slow position report cannot undo a switch-off that came after it. */
const setStatus = limitFunction(
  (status: PartnerStatusInput) => api.put<PartnerStatus>('/partner/status', status),
  { concurrency: 1 },
);

// A call that is still waiting would go out with the next user's token.
onUserDataCleared(setStatus.clearQueue);

export const deliveryService = {
  status: () => api.get<PartnerStatus>('/partner/status'),
  setStatus,
  current: async () => (await api.get<Page<Delivery>>('/deliveries')).items,
  history: (cursor: string | undefined) =>
    api.get<Page<Delivery>>('/deliveries/history', { params: { cursor } }),
  one: (id: string) => api.get<Delivery>(`/deliveries/${id}`),
  accept: (id: string) => api.post<Delivery>(`/deliveries/${id}/accept`),
  decline: (id: string) => api.post(`/deliveries/${id}/decline`),
  pickUp: (id: string) => api.post<Delivery>(`/deliveries/${id}/pickup`),
  deliver: (id: string, code: string) => api.post<Delivery>(`/deliveries/${id}/deliver`, { code }),
  giveUp: (id: string, reason: string) => api.post<Delivery>(`/deliveries/${id}/fail`, { reason }),
  reportLocation: (id: string, position: Position) =>
    api.post(`/deliveries/${id}/location`, position),
};
