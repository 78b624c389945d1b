import type { NormalizedLandmarkList, Options, Pose } from '@mediapipe/pose';
import { settings } from '@/constants/settings';
import type { FaceFinder } from './faceFinder';

const LANDMARK = { nose: 0, leftEye: 2, rightEye: 5, mouthLeft: 9, mouthRight: 10 };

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

async function startPose(): Promise<FaceFinder> {
  await loadScript(poseFile('pose.js'));
  const pose = new (window as unknown as { Pose: typeof Pose }).Pose({ locateFile: poseFile });
  let landmarks: NormalizedLandmarkList | undefined;
  pose.setOptions(OPTIONS);
  pose.onResults((results) => void (landmarks = results.poseLandmarks));
  await pose.initialize();

  return async (uri) => {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    await pose.send({ image });
    const found = landmarks;
    // The model also guesses at a face that is outside the picture.
    const inPicture = (index: number) =>
      found && [found[index].x, found[index].y].every((share) => share >= 0 && share <= 1);
    if (!found || !Object.values(LANDMARK).every(inPicture)) return undefined;
    const at = (index: number) => ({
      x: found[index].x * image.width,
      y: found[index].y * image.height,
    });
    return {
      eyes: [at(LANDMARK.leftEye), at(LANDMARK.rightEye)],
      mouth: [at(LANDMARK.mouthLeft), at(LANDMARK.mouthRight)],
      nose: at(LANDMARK.nose),
    };
  };
}

let started: Promise<FaceFinder> | undefined;

/** Fetches the pose model from the shop's own server, the first time that it is needed. */
export function loadFaceFinder(): Promise<FaceFinder> {
  started ??= startPose().catch((error: unknown) => {
    started = undefined;
    throw error;
  });
  return started;
}
