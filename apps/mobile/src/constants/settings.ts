import { Platform } from 'react-native';
import { readApiAddress, type ApiAddress } from '@/utils/apiAddress';

// Expo writes each value into the bundle, and only where it is spelled out in full like this.
const api: ApiAddress =
  Platform.OS === 'web'
    ? { url: window.location.origin }
    : readApiAddress(process.env.EXPO_PUBLIC_API_URL, !__DEV__);

export const settings = {
  apiUrl: api.url,
  /** Why this build cannot talk to a server, if it cannot. */
  apiProblem: api.problem,
  /** This platform's OAuth client id, if it has one. */
  googleClientId:
    Platform.select({
      ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
      web: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    }) || undefined,
  /** Mounting a map without a key crashes an Android app. */
  canShowMap: Platform.OS !== 'android' || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY),
};
