import type { ListPage, TryOnAllowance, TryOnJob, TryOnListQuery } from '@ar-clothing/contract';
import { hasCode } from '@/utils/errors';
import type { Attempt } from '@/utils/tryOn/attempt';
import { api, type UploadOptions } from './client';

export const tryOnKeys = {
  all: ['try-on'],
  allowance: ['try-on', 'allowance'],
  jobs: ['try-on', 'jobs'],
  onPhoto: (key: string | undefined) => ['try-on', 'photo', key],
};

const sentAs = (idempotencyKey: string) => ({ 'Idempotency-Key': idempotencyKey });

export const tryOnService = {
  submit(
    { productId, withProductId, bare, photo, idempotencyKey }: Attempt,
    { onProgress, signal }: Pick<UploadOptions, 'onProgress' | 'signal'>,
  ) {
    const options = { headers: sentAs(idempotencyKey), signal };
    const outfit = { productId, ...(withProductId && { withProductId }) };
    if (photo.uri === undefined) {
      return api.post<TryOnJob>('/tryon', { ...outfit, bare, inputPhotoKey: photo.key }, options);
    }
    const type = photo.uri.endsWith('.png') ? 'image/png' : 'image/jpeg';
    const file = { uri: photo.uri, type } as const;
    const fields = { ...outfit, ...(bare && { bare: 'true' }) };
    return api.upload<TryOnJob>('/tryon', 'photo', file, { ...options, onProgress, fields });
  },
  /** The answer is held for up to `wait` seconds, until the job ends. */
  job: (id: string, wait: number, signal?: AbortSignal) =>
    api.get<TryOnJob>(`/tryon/${id}`, { params: { wait }, signal }),
  jobs: (params: TryOnListQuery, signal?: AbortSignal) =>
    api.get<ListPage<TryOnJob>>('/tryon', { params, signal }),
  async jobsOnPhoto(inputPhotoKey: string, cursor?: string): Promise<TryOnJob[]> {
    const { items, nextCursor } = await tryOnService.jobs({ inputPhotoKey, cursor });
    return items.concat(
      nextCursor ? await tryOnService.jobsOnPhoto(inputPhotoKey, nextCursor) : [],
    );
  },
  /** Also cancels a job that is under way. One that is already gone is no error. */
  remove: (id: string) =>
    api.delete(`/tryon/${id}`).catch((error) => {
      if (!hasCode(error, 'not_found')) throw error;
    }),
  cancelSending: (idempotencyKey: string) =>
    api.delete('/tryon/sending', { headers: sentAs(idempotencyKey) }),
  allowance: () => api.get<TryOnAllowance>('/tryon/allowance'),
};
