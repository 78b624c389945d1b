import { decodeJwt } from 'jose';
import { describe, expect, test } from 'vitest';
import { trustGoogle, verifyIdToken } from '../../features/accounts/google.ts';
import { systemClock } from '../../platform/clock.ts';
import { createGoogleIssuer } from '../../sandbox/google-issuer.tsx';

const standIn = createGoogleIssuer(systemClock);
const [clientId] = standIn.trust.clientIds;
const { CONTRACT_GOOGLE_CLIENT_ID, CONTRACT_GOOGLE_ID_TOKEN } = process.env;

const ISSUERS = {
  'the stand-in': {
    trust: standIn.trust,
    idToken: await standIn.issue({
      email: 'customer@example.com',
      aud: clientId,
      emailVerified: true,
    }),
  },
  'the real service': {
    trust: trustGoogle([CONTRACT_GOOGLE_CLIENT_ID]),
    idToken: CONTRACT_GOOGLE_ID_TOKEN,
  },
};

for (const [name, { trust, idToken }] of Object.entries(ISSUERS)) {
  describe.runIf(idToken)(`Google: ${name}`, () => {
    const REFUSED = { code: 'invalid_google_token' };

    function verify({ token = idToken, afterMinutes = 0, maxAgeMs, ...distrust } = {}) {
      const now = () => new Date(decodeJwt(idToken).iat * 1000 + afterMinutes * 60_000);
      return verifyIdToken({ clock: { now } }, { ...trust, ...distrust }, token, maxAgeMs);
    }

    test('its token verifies against its keys, and gives a subject and a confirmed address', async () => {
      expect(await verify()).toMatchObject({
        sub: expect.stringMatching(/^\S{1,255}$/),
        email: expect.stringContaining('@'),
      });
    });

    test('the token is for our client alone', async () => {
      await expect(verify({ clientIds: ['another-app'] })).rejects.toMatchObject(REFUSED);
    });

    test('its signature covers the claims', async () => {
      const claims = JSON.stringify({ ...decodeJwt(idToken), sub: '1' });
      const token = idToken.split('.').with(1, Buffer.from(claims).toString('base64url')).join('.');
      await expect(verify({ token })).rejects.toMatchObject(REFUSED);
    });

    test('it lasts an hour, and says when it was issued', async () => {
      await verify({ afterMinutes: 59 });
      await expect(verify({ afterMinutes: 61 })).rejects.toMatchObject(REFUSED);
      await expect(verify({ afterMinutes: 6, maxAgeMs: 5 * 60_000 })).rejects.toMatchObject(
        REFUSED,
      );
    });
  });
}
