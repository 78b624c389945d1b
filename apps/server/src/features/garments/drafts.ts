import { USUAL_CUT, type GarmentQuery } from '@ar-clothing/contract';
import { addDays } from 'date-fns';
import { lte } from 'drizzle-orm';
import type { Platform } from '../../platform/platform.ts';
import { lockUser } from '../accounts/users.ts';
import { discardKeys, holdMedia } from '../media/store.ts';
import { queueCheck } from './check.ts';
import { filesMadeFor } from './outcome.ts';
import { findOrAdd } from './request.ts';
import { garments, type GarmentRow } from './tables.ts';

/** Every correction makes a draft with files of its own, so they are not kept for long. */
const DRAFT_DAYS = 1;

/** The garment for an upload that no product may use yet. */
export const draftGarment = (
  platform: Platform,
  retailerId: string,
  query: GarmentQuery,
): Promise<GarmentRow> =>
  platform.db.transaction(async (tx) => {
    const now = platform.clock.now();
    await lockUser(tx, retailerId);
    const claim = { keys: [query.imageKey], ownerId: retailerId, field: 'imageKey' };
    await holdMedia(tx, now, { ...claim, purpose: 'garment' });
    const garment = await findOrAdd(tx, query, USUAL_CUT.top, addDays(now, DRAFT_DAYS));
    return queueCheck(platform, tx, garment, retailerId);
  });

export const dropOldDrafts = ({ db, clock }: Platform) =>
  db.transaction(async (tx) => {
    const dropped = await tx
      .delete(garments)
      .where(lte(garments.draftUntil, clock.now()))
      .returning();
    await discardKeys(tx, dropped.flatMap(filesMadeFor));
  });
