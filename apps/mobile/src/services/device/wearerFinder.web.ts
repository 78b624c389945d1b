import type { NormalizedLandmarkList, Options, Pose } from '@mediapipe/pose';
import { settings } from '@/constants/settings';
import type { Size, Wearer } from '@/utils/live/anchor';
import type { WearerFinder } from './wearerFinder';

const FACE = { nose: 0, leftEye: 2, rightEye: 5, mouthLeft: 9, mouthRight: 10 };
const SHOULDERS = [11, 12];
const HIPS = [23, 24];
const LEAST_VISIBILITY = 0.5;

// On the CPU it is as quick as on a GPU, and many times quicker where WebGL is emulated.
const OPTIONS: Options & { useCpuInference: boolean } = {
  modelComplexity: 0,
  smoothLandmarks: false,
  minDetectionConfidence: 0.7,
  useCpuInference: true,
};

const poseFile = (name: string) => `${settings.apiUrl}/live/pose/${name}`;

function loadScript(src: string) {
  return new Promise((onload, onerror) =>
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror })),
  );
}

function wearerOf(found: NormalizedLandmarkList, { width, height }: Size): Wearer | undefined {
  // The model also guesses at what is outside the picture.
  const isSeen = (index: number) => {
    const { x, y, visibility = 1 } = found[index];
    return Math.min(x, y) >= 0 && Math.max(x, y) <= 1 && visibility >= LEAST_VISIBILITY;
  };
  const at = (index: number) => ({ x: found[index].x * width, y: found[index].y * height });
  const pairAt = (pair: number[]): Wearer['shoulders'] =>
    pair.every(isSeen) ? [at(pair[0]), at(pair[1])] : undefined;
  if (!Object.values(FACE).every(isSeen)) return undefined;
  return {
    face: {
      eyes: [at(FACE.leftEye), at(FACE.rightEye)],
      mouth: [at(FACE.mouthLeft), at(FACE.mouthRight)],
      nose: at(FACE.nose),
    },
    shoulders: pairAt(SHOULDERS),
    hips: pairAt(HIPS),
  };
}

const GLIMPSE_SIDE = 16;
/** The mean change of a glimpse's levels that is more than a camera's noise. */
const NOTICEABLE_CHANGE = 4;

function glimpseOf(image: HTMLImageElement): Uint8ClampedArray {
  const context = new OffscreenCanvas(GLIMPSE_SIDE, GLIMPSE_SIDE).getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, GLIMPSE_SIDE, GLIMPSE_SIDE);
  return context.getImageData(0, 0, GLIMPSE_SIDE, GLIMPSE_SIDE).data;
}

const isAlike = (a: Uint8ClampedArray, b: Uint8ClampedArray) =>
  a.reduce((sum, level, index) => sum + Math.abs(level - b[index]), 0) / a.length <
  NOTICEABLE_CHANGE;

async function startPose(): Promise<WearerFinder> {
  await loadScript(poseFile('pose.js'));
  const pose = new (window as unknown as { Pose: typeof Pose }).Pose({ locateFile: poseFile });
  let landmarks: NormalizedLandmarkList | undefined;
  pose.setOptions(OPTIONS);
  pose.onResults((results) => void (landmarks = results.poseLandmarks));
  await pose.initialize();

  /** The picture in which the person was detected, for as long as they are followed. */
  let detectedIn: Uint8ClampedArray | undefined;

  return async (uri) => {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    // Once it has found a person, the model follows whatever takes their place, be it a cat. A
    // reset makes it look for a person again, which takes three times as long as following.
    const glimpse = glimpseOf(image);
    if (detectedIn && !isAlike(detectedIn, glimpse)) {
      detectedIn = undefined;
      await pose.reset();
    }
    await pose.send({ image });
    detectedIn = landmarks && (detectedIn ?? glimpse);
    return landmarks && wearerOf(landmarks, image);
  };
}

let started: Promise<WearerFinder> | undefined;

/** Fetches the pose model from the shop's own server, the first time that it is needed. */
export function loadWearerFinder(): Promise<WearerFinder> {
  started ??= startPose().catch((error: unknown) => {
    started = undefined;
    throw error;
  });
  return started;
}
