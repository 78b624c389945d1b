import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { requestGoogleIdToken } from '../googleSignIn';

const REDIRECT = 'com.example.shop:/oauthredirect';

jest.mock('@/constants/settings', () => ({ settings: { apiUrl: '', googleClientId: 'ios-id' } }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: { ios: { bundleIdentifier: 'com.example.shop' } },
  },
}));
jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession: jest.fn(),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'nonce',
  getRandomValues: (bytes) => bytes,
  digestStringAsync: async () => 'challenge',
}));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'id-token' })),
}));

const answerWith = (query) =>
  openAuthSessionAsync.mockImplementationOnce(async (url) => {
    const state = new URL(url).searchParams.get('state');
    return { type: 'success', url: `${REDIRECT}?${new URLSearchParams({ state, ...query })}` };
  });

test('a phone asks for a code with PKCE and exchanges it for the ID token', async () => {
  answerWith({ code: 'code-1' });
  expect(await requestGoogleIdToken(null)).toBe('id-token');
  const asked = new URL(openAuthSessionAsync.mock.lastCall[0]);
  expect(asked.host).toBe('accounts.google.com');
  expect(Object.fromEntries(asked.searchParams)).toMatchObject({
    client_id: 'ios-id',
    redirect_uri: REDIRECT,
    response_type: 'code',
    code_challenge_method: 'S256',
  });
  expect(exchangeCodeAsync.mock.lastCall[0]).toMatchObject({
    code: 'code-1',
    extraParams: { code_verifier: expect.stringMatching(/^.{43,}$/) },
  });
});

test('declining is no error, but an answer to another request is', async () => {
  answerWith({ error: 'access_denied' });
  expect(await requestGoogleIdToken(null)).toBeNull();
  answerWith({ code: 'code-1', state: 'another' });
  await expect(requestGoogleIdToken(null)).rejects.toThrow("didn't finish");
});
