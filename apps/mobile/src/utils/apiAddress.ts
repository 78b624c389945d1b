export interface ApiAddress {
  /** Without a closing slash. Empty when there is a problem, so that no request can leave. */
  url: string;
  problem?: string;
}

/** Judges the server address that a phone build was given. */
export function readApiAddress(setting: string | undefined, isRelease: boolean): ApiAddress {
  const url = (setting ?? '').trim().replace(/\/+$/, '');
  if (!/^https?:\/\/[^\s/]+\S*$/i.test(url)) {
    return { url: '', problem: 'Set EXPO_PUBLIC_API_URL to the address of the server.' };
  }
  if (isRelease && !/^https:/i.test(url)) {
    return { url: '', problem: 'A release build needs an https address in EXPO_PUBLIC_API_URL.' };
  }
  return { url };
}
