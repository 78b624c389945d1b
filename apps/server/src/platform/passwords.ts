import { hash, verify } from '@node-rs/argon2';
import { ApiError } from './errors.ts';
import type { Platform } from './platform.ts';
import { clearRateLimit, enforceRateLimit, type RateLimit } from './rate-limit.ts';

const GUESS_LIMIT: RateLimit = {
  name: 'password',
  windowMs: 15 * 60_000,
  perAccount: 10,
  perAddress: 300,
};

// Keyboards differ in how they compose accented letters.
const normalised = (password: string) => password.normalize('NFKC');

/** Argon2id, which is the library's default. */
export const hashPassword = (password: string): Promise<string> => hash(normalised(password));

export const wrongPassword = (message = 'The e-mail or password is not right') =>
  new ApiError('invalid_credentials', message);

/** The refusal for a form that asks for no e-mail address. */
export const PASSWORD_ALONE = 'That password is not right';

interface Attempt {
  /** Names the account for the limit on guesses, whether or not it exists. */
  account: string;
  address: string;
  password: string;
}

/** Gives `holder` back if the password is theirs. An unknown account takes as long to refuse. */
export async function checkPassword<Holder extends { passwordHash: string | null }>(
  platform: Platform,
  holder: Holder | undefined,
  attempt: Attempt,
  refusal?: string,
): Promise<Holder> {
  await enforceRateLimit(platform, GUESS_LIMIT, attempt);
  if (!holder?.passwordHash) {
    await hashPassword(attempt.password);
    throw wrongPassword(refusal);
  }
  if (!(await verify(holder.passwordHash, normalised(attempt.password))))
    throw wrongPassword(refusal);
  await forgetGuesses(platform, attempt.account);
  return holder;
}

export const forgetGuesses = (platform: Platform, account: string) =>
  clearRateLimit(platform, GUESS_LIMIT, account);
