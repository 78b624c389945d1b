import { NO_TRY_ON_STATUSES } from '@ar-clothing/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { discardKeys, isReadable, keepMedia } from '../media/store.ts';
import { media } from '../media/tables.ts';
import { garments, type GarmentRow } from './tables.ts';

export type Outcome = Partial<GarmentRow>;

/** Tells those who sell a garment that shoppers can no longer try it on. Commits with `tx`. */
export type OnWithdrawn = (tx: Db, garment: GarmentRow) => Promise<void>;

export const isOffered = ({ status }: Pick<GarmentRow, 'status'>) =>
  !NO_TRY_ON_STATUSES.includes(status);

export const WITHOUT_DOUBT = { status: 'ready', problem: null, remedy: null } as const;

export const filesMadeFor = ({ readingKey, cutoutKey, maskKey, previewKey }: Outcome): string[] =>
  [readingKey, cutoutKey, maskKey, previewKey].filter((key) => typeof key === 'string');

export async function findGarment({ db }: Platform, id: string) {
  const [found] = await db
    .select({ garment: garments, ownerId: media.ownerId })
    .from(garments)
    .innerJoin(media, eq(media.key, garments.imageKey))
    .where(eq(garments.id, id));
  return found && { ...found.garment, ownerId: found.ownerId };
}
export type OwnedGarment = Awaited<ReturnType<typeof findGarment>>;

/**
 * Records what the engine made of a garment, unless another worker has read it since `seen`.
 * The new files then last as long as the try-on image does, and those that they replace go.
 */
export const saveOutcome = (
  { db, clock }: Platform,
  onWithdrawn: OnWithdrawn,
  seen: GarmentRow,
  outcome: Outcome,
) =>
  db.transaction(async (tx) => {
    // Waits for a save of the product, which changes how long the image lasts.
    const [image] = await tx.select().from(media).where(eq(media.key, seen.imageKey)).for('share');
    const [before] = await tx
      .select()
      .from(garments)
      .where(eq(garments.id, seen.id))
      .for('no key update');
    const made = filesMadeFor(outcome);
    const stored = await tx.$count(media, and(inArray(media.key, made), isReadable(clock.now())));
    if (!before || before.engineVersion !== seen.engineVersion || stored < made.length) {
      return discardKeys(tx, made);
    }
    // A new engine's doubt does not take away what shoppers have been trying on.
    const isTrusted = before.confirmed || before.status === 'ready';
    const [after] = await tx
      .update(garments)
      .set({ ...outcome, ...(outcome.status === 'doubtful' && isTrusted && WITHOUT_DOUBT) })
      .where(eq(garments.id, seen.id))
      .returning();
    if (isOffered(before) && !isOffered(after)) await onWithdrawn(tx, after);
    const kept = filesMadeFor(after);
    await keepMedia(tx, kept, image.expiresAt);
    await discardKeys(
      tx,
      filesMadeFor(before).filter((key) => !kept.includes(key)),
    );
  });
