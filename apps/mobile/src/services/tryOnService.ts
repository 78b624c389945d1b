import type {
  GarmentCheck,
  GarmentCheckInput,
  Page,
  TryOnAllowance,
  TryOnJob,
} from '@ar-clothing/contract';
import type { Attempt } from '@/utils/tryOn/attempt';
import { api, type UploadOptions } from './client';

export const tryOnKeys = {
  all: ['try-on'],
  allowance: ['try-on', 'allowance'],
  jobs: ['try-on', 'jobs'],
};

export const tryOnService = {
  submit(
    { productId, photo, idempotencyKey }: Attempt,
    options: Pick<UploadOptions, 'onProgress' | 'signal'>,
  ) {
    const headers = { 'Idempotency-Key': idempotencyKey };
    if (photo.uri === undefined) {
      return api.post<TryOnJob>('/tryon', { productId, inputPhotoKey: photo.key }, { headers });
    }
    const type = photo.uri.endsWith('.png') ? 'image/png' : 'image/jpeg';
    const file = { uri: photo.uri, type } as const;
    return api.upload<TryOnJob>('/tryon', 'photo', file, {
      ...options,
      headers,
      fields: { productId },
    });
  },
  job: (id: string, signal?: AbortSignal) => api.get<TryOnJob>(`/tryon/${id}`, { signal }),
  jobs: (cursor?: string) => api.get<Page<TryOnJob>>('/tryon', { params: { cursor } }),
  remove: (id: string) => api.delete(`/tryon/${id}`),
  allowance: () => api.get<TryOnAllowance>('/tryon/allowance'),

  checkGarment: (input: GarmentCheckInput) => api.post<GarmentCheck>('/garments', input),
  garmentCheck: (id: string) => api.get<GarmentCheck>(`/garments/${id}`),
};
