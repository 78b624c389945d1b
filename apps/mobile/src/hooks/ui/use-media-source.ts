import { Image } from 'expo-image';
import { useMemo } from 'react';
import { bearer } from '@/services/client';
import { mediaUrl } from '@/services/mediaService';
import { useSessionStore } from '@/stores/session';
import { onUserDataCleared } from '@/stores/userData';

// The caches go by address alone, and would show a private picture without its token.
onUserDataCleared(() => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]));

export type MediaOptions = {
  thumbnail?: boolean;
  /** An avatar or a try-on picture: never cached on disk. */
  personal?: boolean;
};

/** Carries the token, since a product's pictures are public only while it is on sale. */
export function useMediaSource(key: string | null | undefined, options: MediaOptions = {}) {
  const { thumbnail } = options;
  const token = useSessionStore((session) => session.token);
  // In a browser, each new source object with headers is downloaded again.
  return useMemo(() => {
    if (!key) return undefined;
    const uri = mediaUrl(key, thumbnail ? 'thumb' : undefined);
    return token ? { uri, headers: bearer(token) } : { uri };
  }, [key, thumbnail, token]);
}
