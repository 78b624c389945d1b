import { randomUUID } from 'node:crypto';
import { addDays, addMinutes } from 'date-fns';
import { and, eq, gt, inArray, isNull, lte, or, type SQL } from 'drizzle-orm';
import sharp from 'sharp';
import type { Db } from '../../platform/database.ts';
import { invalidField } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { settleEach } from '../../platform/sweeper.ts';
import type { EncodedPicture } from './clean-picture.ts';
import { media, type MediaPurpose } from './tables.ts';

/** How long an upload waits to be used, such as in a product editor left open. */
const UNCLAIMED_DAYS = 7;
const BRIEF_MINUTES = 5;
const THUMBNAIL_SIDE = 512;
const PURGE_BATCH = 200;
const LONG_AGO = new Date(0);

export const thumbnailName = (key: string) => `${key}.thumb`;

export const isReadable = (now: Date) => or(isNull(media.expiresAt), gt(media.expiresAt, now));

export const drawThumbnail = (picture: Uint8Array): Promise<Buffer> =>
  sharp(picture)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .webp({ effort: 2 })
    .toBuffer();

type NewFile =
  (EncodedPicture & { thumbnail?: Uint8Array }) | { bytes: Uint8Array; extension: 'bin' };

export interface NewMedia {
  ownerId: string;
  purpose: MediaPurpose;
  expiresAt?: Date;
}

/** Stores a file that expires unless it is claimed. Never call it inside a transaction. */
export async function storeMedia(
  { db, files, clock }: Platform,
  file: NewFile,
  { expiresAt = addDays(clock.now(), UNCLAIMED_DAYS), ...row }: NewMedia,
): Promise<string> {
  const key = `${randomUUID()}.${file.extension}`;
  await db.insert(media).values({ key, expiresAt, ...row });
  await files.write(key, file.bytes);
  if (file.extension !== 'bin') {
    await files.write(thumbnailName(key), file.thumbnail ?? (await drawThumbnail(file.bytes)));
  }
  return key;
}

/** Stores a file that is about to be kept, and soon goes if the process dies before that. */
export const storeBriefly = (
  platform: Platform,
  file: NewFile,
  ownerId: string,
  purpose: MediaPurpose,
) =>
  storeMedia(platform, file, {
    ownerId,
    purpose,
    expiresAt: addMinutes(platform.clock.now(), BRIEF_MINUTES),
  });

interface Claim {
  keys: string[];
  ownerId: string;
  purpose: MediaPurpose;
  /** The request field that the keys came in. */
  field: string;
}

const isOwnUpload = (now: Date, { keys, ownerId, purpose }: Claim) =>
  and(
    inArray(media.key, keys),
    eq(media.ownerId, ownerId),
    eq(media.purpose, purpose),
    isReadable(now),
  );

function checkAllFound(found: unknown[], { keys, field }: Claim): void {
  if (found.length === new Set(keys).size) return;
  throw invalidField(field, 'That picture is not one of your uploads. Add it again.');
}

/** Keeps uploads for good, refusing any key that is not this user's own upload for this purpose. */
export async function claimMedia(tx: Db, now: Date, claim: Claim) {
  if (claim.keys.length === 0) return;
  const claimed = await tx
    .update(media)
    .set({ expiresAt: null })
    .where(isOwnUpload(now, claim))
    .returning({ key: media.key });
  checkAllFound(claimed, claim);
}

/** Refuses the same keys as `claimMedia`, but only keeps the uploads until `tx` ends. */
export async function holdMedia(tx: Db, now: Date, claim: Claim) {
  checkAllFound(await tx.select().from(media).where(isOwnUpload(now, claim)).for('share'), claim);
}

/** Keeps files until then or, with null, for good. */
export async function keepMedia(tx: Db, keys: string[], expiresAt: Date | null): Promise<void> {
  if (keys.length > 0) await tx.update(media).set({ expiresAt }).where(inArray(media.key, keys));
}

/** Makes files unreadable as `tx` commits; `purgeMedia` then removes them. */
export async function discardMedia(tx: Db, which: SQL): Promise<void> {
  await tx.update(media).set({ expiresAt: LONG_AGO }).where(which);
}

export const discardKeys = (tx: Db, keys: string[]) => keepMedia(tx, keys, LONG_AGO);

export async function purgeMedia({ db, files, clock, log }: Platform): Promise<void> {
  for (;;) {
    const due = await db
      .select({ key: media.key })
      .from(media)
      .where(lte(media.expiresAt, clock.now()))
      .limit(PURGE_BATCH);
    const removed = await settleEach(log, due, async ({ key }) => {
      await Promise.all([files.remove(key), files.remove(thumbnailName(key))]);
    });
    if (removed.length === 0) return;
    const keys = removed.map(({ key }) => key);
    await db.delete(media).where(inArray(media.key, keys));
    if (due.length < PURGE_BATCH) return;
  }
}
