import { setTimeout as pause } from 'node:timers/promises';
import { TryOnFailure } from '@ar-clothing/tryon';
import { eq } from 'drizzle-orm';
import type { Platform } from '../../platform/platform.ts';
import { worker, type Worker } from '../../platform/queue.ts';
import { storeBriefly } from '../media/store.ts';
import type { Workshop } from './workshop.ts';
import { CHECK_GARMENT, endChecks } from './check.ts';
import { saveOutcome } from './outcome.ts';
import { renderOnFigure } from './preview.ts';
import { garments } from './tables.ts';

const LOOK_EVERY_MS = 250;
/** So that a shop that is never idle still gets its garments checked. */
const MAX_YIELD_MS = 20_000;

export function checkGarmentWorker(
  platform: Platform,
  { host, readGarment, standIn }: Workshop,
  shoppersAreWaiting: () => Promise<boolean>,
): Worker {
  const { db, queue } = platform;

  async function yieldToShoppers() {
    for (let waited = 0; waited < MAX_YIELD_MS; waited += LOOK_EVERY_MS) {
      if (!(await shoppersAreWaiting())) return;
      await pause(LOOK_EVERY_MS, undefined, { signal: host.stopping });
    }
  }

  async function drawPreview(readingKey: string, ownerId: string) {
    await yieldToShoppers();
    try {
      const bytes = await renderOnFigure(platform, host, readingKey);
      const preview = { bytes, extension: 'jpg' } as const;
      return { previewKey: await storeBriefly(platform, preview, ownerId, 'garment_preview') };
    } catch (error) {
      if (!(error instanceof TryOnFailure && error.code === 'garment_unusable')) throw error;
      return { problem: error.message };
    }
  }

  async function check(garmentId: string) {
    await yieldToShoppers();
    const garment = await readGarment(garmentId);
    if (!garment?.readingKey || garment.previewKey || garment.problem) return;
    await saveOutcome(platform, garment, await drawPreview(garment.readingKey, garment.ownerId));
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
