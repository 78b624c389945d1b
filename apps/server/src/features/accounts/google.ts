import { ACCOUNT, emailSchema, requiredText, type GoogleSignIn } from '@ar-clothing/contract';
import { eq } from 'drizzle-orm';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { checkPassword, PASSWORD_ALONE } from '../../platform/passwords.ts';
import { users, type UserRow } from './tables.ts';
import { createUser, findUserByEmail } from './users.ts';

/** Whose ID tokens the shop believes. */
export interface GoogleTrust {
  keys: JWTVerifyGetKey;
  issuers: string[];
  clientIds: string[];
}

export const trustGoogle = (clientIds: string[]): GoogleTrust => ({
  keys: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  clientIds,
});

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: emailSchema,
  email_verified: z.literal(true),
  name: requiredText(ACCOUNT.maxName).optional().catch(undefined),
});

const notAccepted = (message = 'Google could not confirm who you are. Try again.') =>
  new ApiError('invalid_google_token', message);

const isOutage = (error: unknown) =>
  !(error instanceof errors.JOSEError) ||
  [errors.JOSEError.code, errors.JWKSTimeout.code].includes(error.code);

export async function verifyIdToken(
  { clock }: Platform,
  { keys, issuers, clientIds }: GoogleTrust,
  idToken: string,
  maxAgeMs?: number,
) {
  if (clientIds.length === 0) throw notAccepted('Google sign-in is not set up here');
  const { payload } = await jwtVerify(idToken, keys, {
    algorithms: ['RS256'],
    issuer: issuers,
    audience: clientIds,
    requiredClaims: ['exp'],
    currentDate: clock.now(),
    // Google's clock may be a moment ahead of ours.
    clockTolerance: 5,
    maxTokenAge: maxAgeMs && maxAgeMs / 1000,
  }).catch((error: unknown) => {
    if (!isOutage(error)) throw notAccepted();
    throw new ApiError('unavailable', 'Google cannot be reached. Try again in a moment.');
  });
  const claims = claimsSchema.safeParse(payload);
  if (!claims.success) throw notAccepted('Your Google account has no confirmed e-mail address');
  return claims.data;
}

/** Finds, links or creates the account behind a Google ID token. */
export async function googleAccount(
  platform: Platform,
  trust: GoogleTrust,
  { idToken, role, password }: GoogleSignIn,
  address: string,
): Promise<UserRow> {
  const { db } = platform;
  const { sub: googleSub, email, name } = await verifyIdToken(platform, trust, idToken);
  const [known] = await db.select().from(users).where(eq(users.googleSub, googleSub));
  if (known) return known;

  const namesake = await findUserByEmail(db, email);
  if (!namesake) {
    if (!role) throw new ApiError('role_required', 'Choose how you will use the app');
    const fromEmail = email.split('@')[0].slice(0, ACCOUNT.maxName);
    return createUser(platform, { email, name: name ?? fromEmail, role, googleSub });
  }
  if (namesake.googleSub) {
    throw new ApiError('email_taken', 'This e-mail address belongs to another Google account here');
  }
  // Sign-up never proves an address, so a matching one alone must not join two people's accounts.
  if (password === undefined) {
    throw new ApiError('password_required', 'Enter your password once to link Google');
  }
  await checkPassword(platform, namesake, { account: email, address, password }, PASSWORD_ALONE);
  await db.update(users).set({ googleSub }).where(eq(users.id, namesake.id));
  return namesake;
}
