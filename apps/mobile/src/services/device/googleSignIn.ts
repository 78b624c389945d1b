import type { ShopConfig } from '@ar-clothing/contract';
import {
  AuthRequest,
  exchangeCodeAsync,
  makeRedirectUri,
  Prompt,
  ResponseType,
} from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { settings } from '@/constants/settings';
import { UserError } from '@/utils/errors';

// In a browser, Google's pop-up lands on this app, which hands the answer to its opener.
maybeCompleteAuthSession();

type StandIn = ShopConfig['googleStandIn'];

const FAILED = "Google sign-in didn't finish. Please try again.";

export const offersGoogle = (standIn: StandIn) => Boolean(standIn ?? settings.googleClientId);

function redirectAddress() {
  const { ios, android } = Constants.expoConfig ?? {};
  const appId = Platform.OS === 'ios' ? ios?.bundleIdentifier : android?.package;
  return makeRedirectUri({ native: `${appId}:/oauthredirect` });
}

/** Lets the user choose a Google account. Null when they back out. */
export async function requestGoogleIdToken(standIn: StandIn): Promise<string | null> {
  const clientId = standIn?.clientId ?? settings.googleClientId;
  if (!clientId) throw new UserError('Google sign-in is not set up for this app.');
  // Google gives installed apps a code to exchange, and browsers the token itself.
  const exchangesCode = !standIn && Platform.OS !== 'web';
  const redirectUri = redirectAddress();
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'profile', 'email'],
    responseType: exchangesCode ? ResponseType.Code : ResponseType.IdToken,
    usePKCE: exchangesCode,
    prompt: Prompt.SelectAccount,
    extraParams: { nonce: randomUUID() },
  });
  const result = await request.promptAsync(
    standIn ? { authorizationEndpoint: settings.apiUrl + standIn.authorizationPath } : discovery,
  );
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new UserError(FAILED);
  }
  if (result.type !== 'success') return null;

  const { code = '', id_token: givenToken } = result.params;
  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const idToken = exchangesCode
    ? (await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, discovery)).idToken
    : givenToken;
  if (!idToken) throw new UserError(FAILED);
  return idToken;
}
