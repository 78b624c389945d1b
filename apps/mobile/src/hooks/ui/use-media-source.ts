import { Image } from 'expo-image';
import { useMemo } from 'react';
import { bearer } from '@/services/client';
import { mediaUrl } from '@/services/mediaService';
import { useSessionStore } from '@/stores/session';
import { onUserDataCleared } from '@/stores/userData';

// The memory cache goes by address alone, and would show a personal picture without its token.
onUserDataCleared(() => Image.clearMemoryCache());

export type MediaOptions = {
  thumbnail?: boolean;
  /** An avatar or a try-on picture: sent with the owner's token and never cached on disk. */
  personal?: boolean;
};

export function useMediaSource(key: string | null | undefined, options: MediaOptions = {}) {
  const { thumbnail, personal } = options;
  const token = useSessionStore((session) => (personal ? session.token : null));
  // In a browser, each new source object with headers is downloaded again.
  return useMemo(() => {
    if (!key) return undefined;
    const uri = mediaUrl(key, thumbnail ? 'thumb' : undefined);
    return token ? { uri, headers: bearer(token) } : { uri };
  }, [key, thumbnail, token]);
}
