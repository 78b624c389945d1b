import type { CameraView } from 'expo-camera';
import pLimit from 'p-limit';
import { anchorOf, smoothed, type Anchor, type Size } from '@/utils/live/anchor';
import { discardStill, takeStill, type Still } from './device/cameraStill';
import { loadWearerFinder } from './device/wearerFinder';

export type Sighting = {
  anchor: Anchor;
  /** The size of the camera picture that the anchor is measured in. */
  picture: Size;
  /** The time since the sample before, and so about the time until the next. */
  tookMs: number;
};
export type Snapshot = Sighting & { uri: string };

const SAMPLE_WIDTH = 480;
const REST_MS = 30;
const RETRY_MS = 250;
/** A camera refuses pictures for a moment after it starts or resumes. */
const REFUSALS_ALLOWED = 40;
/** A blink or a blurred picture must not take the garment off. */
const MISSES_ALLOWED = 2;
/** A longer wait was a stall, and says nothing of the next one. */
const SLOWEST_SAMPLE_MS = 1000;

const rest = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** The camera and the detector each take one picture at a time. */
const inTurn = pLimit(1);

async function sightingIn({ uri, width, height }: Still): Promise<Sighting | undefined> {
  const wearer = await (await loadWearerFinder())(uri);
  return wearer && { anchor: anchorOf(wearer), picture: { width, height }, tookMs: 0 };
}

/** Reports where the wearer is, or that nobody is, until `signal` aborts. Keeps no picture. */
export async function watchWearer(
  camera: CameraView,
  report: (sighting: Sighting | undefined) => void,
  signal: AbortSignal,
) {
  let anchor: Anchor | undefined;
  let refusals = 0;
  let misses = 0;
  let sampledAt = performance.now();

  async function sample() {
    const still = await takeStill(camera, SAMPLE_WIDTH).catch((error: unknown) => {
      if (++refusals > REFUSALS_ALLOWED) throw error;
    });
    if (!still) return;
    refusals = 0;
    const seen = await sightingIn(still).finally(() => discardStill(still.uri));
    const now = performance.now();
    const tookMs = Math.min(now - sampledAt, SLOWEST_SAMPLE_MS);
    sampledAt = now;
    misses = seen ? 0 : misses + 1;
    if (signal.aborted || (!seen && misses <= MISSES_ALLOWED)) return;
    anchor = seen && smoothed(anchor, seen.anchor, tookMs);
    report(seen && anchor && { ...seen, anchor, tookMs });
  }

  while (!signal.aborted) {
    await inTurn(sample);
    await rest(refusals ? RETRY_MS : REST_MS);
  }
}

/** A full-size picture with the wearer found in it. The caller discards it. */
export const takeSnapshot = (camera: CameraView): Promise<Snapshot | undefined> =>
  inTurn(async () => {
    const still = await takeStill(camera);
    let seen: Sighting | undefined;
    try {
      seen = await sightingIn(still);
      return seen && { ...seen, uri: still.uri };
    } finally {
      if (!seen) discardStill(still.uri);
    }
  });
