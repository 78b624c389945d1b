import { type ErrorBody, REQUEST_TIMEOUT_MS } from '@ar-clothing/contract';
import axios, { AxiosError, type AxiosRequestConfig } from 'axios';
import { settings } from '@/constants/settings';
import { expireSession, refreshStoredUser, useSessionStore } from '@/stores/session';
import { ApiError } from '@/utils/errors';
import { toast } from '@/utils/toast';
import { reportReachable, reportUnreachable } from './device/connectivity';
import { appendPicture } from './device/formFile';
import type { EncodedPicture } from './device/imageEncoder';

export const http = axios.create({ baseURL: settings.apiUrl, timeout: REQUEST_TIMEOUT_MS });

export const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });

const aborted = () => new ApiError('aborted', 'Cancelled.');
const timedOut = () => new ApiError('timed_out', 'The server took too long to answer. Try again.');

function toApiError({ code, response }: AxiosError<ErrorBody | undefined>) {
  if (response?.data?.code && response.data.message) {
    return new ApiError(response.data.code, response.data.message, response.status, response.data);
  }
  // An answer that is not ours comes from a proxy in front of the shop.
  if (response) {
    return new ApiError('unavailable', 'The service is not available right now.', response.status);
  }
  if (code === AxiosError.ERR_CANCELED) return aborted();
  if (code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT) return timedOut();
  return new ApiError('network', "Can't reach the server. Check your connection and try again.");
}

function applyToSession(error: ApiError, sentToken: string | null) {
  const { token, user } = useSessionStore.getState();
  // A late answer to an earlier session says nothing about this one.
  if (!token || token !== sentToken) return;
  if (error.status === 401) {
    void expireSession();
    toast.info('Your session has ended. Please sign in again.');
  } else if (error.code === 'approval_required' && user?.approval === 'approved') {
    refreshStoredUser({ ...user, approval: 'pending' });
  }
}

async function send<T>(config: AxiosRequestConfig): Promise<T> {
  const { token } = useSessionStore.getState();
  try {
    const headers = { ...(token ? bearer(token) : {}), ...config.headers };
    const { data } = await http.request<T>({ ...config, headers });
    reportReachable();
    return data;
  } catch (thrown) {
    if (!axios.isAxiosError<ErrorBody>(thrown)) throw thrown;
    const error = toApiError(thrown);
    if (error.code === 'network' || error.code === 'timed_out') reportUnreachable();
    applyToSession(error, token);
    throw error;
  }
}

/** However it ended, a call whose user has left is aborted, so that the next one gets none of it. */
function request<T>(config: AxiosRequestConfig): Promise<T> {
  const userId = () => useSessionStore.getState().user?.id;
  const askedBy = userId();
  return send<T>(config).finally(() => {
    if (askedBy && askedBy !== userId()) throw aborted();
  });
}

type Options = Pick<AxiosRequestConfig, 'params' | 'headers' | 'signal'>;

export type UploadOptions = {
  fields?: Record<string, string>;
  headers?: Record<string, string>;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
};

/** Posts a picture as multipart. It may take any time, so long as it keeps moving. */
async function upload<T>(
  url: string,
  field: string,
  picture: EncodedPicture,
  { fields = {}, headers, onProgress, signal }: UploadOptions = {},
): Promise<T> {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) data.append(name, value);
  await appendPicture(data, field, picture);

  const controller = new AbortController();
  const abort = () => controller.abort();
  let stallTimer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    return await request<T>({
      method: 'post',
      url,
      data,
      headers: { 'Content-Type': 'multipart/form-data', ...headers },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress }) => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abort, REQUEST_TIMEOUT_MS);
        onProgress?.(progress ?? 0);
      },
    });
  } catch (error) {
    throw controller.signal.aborted && !signal?.aborted ? timedOut() : error;
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abort);
  }
}

const withBody =
  (method: string) =>
  <T = void>(url: string, data: object = {}, options?: Options) =>
    request<T>({ ...options, method, url, data });

/** Every call resolves to the answer's body, or throws an ApiError. */
export const api = {
  get: <T>(url: string, options?: Options) => request<T>({ ...options, url }),
  delete: <T = void>(url: string, options?: Options) =>
    request<T>({ ...options, method: 'delete', url }),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
  upload,
};
