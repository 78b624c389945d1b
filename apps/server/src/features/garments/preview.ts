import type { GarmentCut } from '@ar-clothing/contract';
import { ENGINE_VERSION } from '@ar-clothing/tryon';
import { drawFigure, type DrawnFigure } from '@ar-clothing/tryon/drawn';
import { and, eq } from 'drizzle-orm';
import type { Platform } from '../../platform/platform.ts';
import type { EngineHost } from './engine-host.ts';
import { garments } from './tables.ts';

const figures: Partial<Record<'half' | 'full', DrawnFigure>> = {};

export async function renderOnFigure(
  { files }: Platform,
  host: EngineHost,
  readingKey: string,
  { length }: GarmentCut,
) {
  // From as close as the garment allows, so that a fault shows.
  const framing = length === 'waist' || length === 'hip' ? 'half' : 'full';
  const { image } = (figures[framing] ??= await drawFigure({ framing }));
  const garment = await files.read(readingKey);
  return host.renderPreview({ photoId: `figure-${framing}`, photo: image, garment, bare: true });
}

/**
 * Starts one render in the background, so that no shopper pays for the engine's slow first one.
 * Where there is no garment to render yet, the first one's check does the same.
 */
export async function warmUp(platform: Platform, host: EngineHost): Promise<void> {
  const [garment] = await platform.db
    .select()
    .from(garments)
    .where(and(eq(garments.status, 'ready'), eq(garments.engineVersion, ENGINE_VERSION)))
    .limit(1);
  if (!garment?.readingKey) return;
  renderOnFigure(platform, host, garment.readingKey, garment).catch((err: unknown) => {
    if (!host.stopping.aborted) platform.log.warn({ err }, 'the try-on engine did not warm up');
  });
}
