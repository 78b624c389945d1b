import { createHash, randomBytes } from 'node:crypto';

export const newToken = (bytes = 32): string => randomBytes(bytes).toString('base64url');

/** What is stored in a token's place, so that a copy of the database opens no account. */
export const digest = (token: string): string => createHash('sha256').update(token).digest('hex');
