import { setTimeout as pause } from 'node:timers/promises';
import { TryOnFailure } from '@ar-clothing/tryon';
import { eq } from 'drizzle-orm';
import type { Platform } from '../../platform/platform.ts';
import { worker, type Worker } from '../../platform/queue.ts';
import { storeBriefly } from '../media/store.ts';
import { CHECK_GARMENT, endChecks } from './check.ts';
import { findGarment, saveOutcome, type Outcome, type OwnedGarment } from './outcome.ts';
import { renderOnFigure } from './preview.ts';
import { garments } from './tables.ts';
import type { Workshop } from './workshop.ts';

const LOOK_EVERY_MS = 250;
/** So that a shop that is never idle still gets its garments checked. */
const MAX_YIELD_MS = 20_000;

/** The engine's own words for a failed render are meant for a shopper, about their photo. */
const FITS_NOBODY = {
  status: 'unusable',
  remedy: 'cutout',
  problem:
    'This cut-out could not be fitted on the figure. Check that the whole garment is kept, and that each point is in its place.',
} as const;

export function checkGarmentWorker(
  platform: Platform,
  { host, readAnyGarment, onWithdrawn, standIn }: Workshop,
  shoppersAreWaiting: () => Promise<boolean>,
): Worker {
  const { db, queue } = platform;

  async function yieldToShoppers() {
    for (let waited = 0; waited < MAX_YIELD_MS; waited += LOOK_EVERY_MS) {
      if (!(await shoppersAreWaiting())) return;
      await pause(LOOK_EVERY_MS, undefined, { signal: host.stopping });
    }
  }

  async function drawPreview(readingKey: string, garment: OwnedGarment): Promise<Outcome> {
    try {
      const bytes = await renderOnFigure(platform, host, readingKey, garment);
      const preview = { bytes, extension: 'jpg' } as const;
      return {
        previewKey: await storeBriefly(platform, preview, garment.ownerId, 'garment_preview'),
      };
    } catch (error) {
      if (error instanceof TryOnFailure) return FITS_NOBODY;
      throw error;
    }
  }

  async function check(garmentId: string) {
    const asked = await findGarment(platform, garmentId);
    // A retailer is watching a correction, which is quick, so it takes turns with shoppers.
    const isWatched = asked?.draftUntil && Object.keys(asked.corrections).length > 0;
    if (!isWatched) await yieldToShoppers();
    const garment = await readAnyGarment(garmentId);
    if (!garment?.readingKey || garment.previewKey || garment.status === 'unusable') return;
    if (!isWatched) await yieldToShoppers();
    const outcome = await drawPreview(garment.readingKey, garment);
    await saveOutcome(platform, onWithdrawn, garment, outcome);
  }

  return worker(CHECK_GARMENT, async ({ garmentId }) => {
    const thisGarment = eq(garments.id, garmentId);
    try {
      if (!standIn()) await check(garmentId);
    } catch (error) {
      if (host.stopping.aborted) return queue.send(db, CHECK_GARMENT, { garmentId });
      await endChecks(db, thisGarment);
      throw error;
    }
    await endChecks(db, thisGarment);
  });
}
