import FaceDetection from '@react-native-ml-kit/face-detection';
import type { Wearer } from '@/utils/live/anchor';

/** Finds the most prominent person in a picture, on this device. */
export type WearerFinder = (uri: string) => Promise<Wearer | undefined>;

/** ML Kit's detector knows faces only. */
const findFace: WearerFinder = async (uri) => {
  const faces = await FaceDetection.detect(uri, { performanceMode: 'fast', landmarkMode: 'all' });
  const largest = faces.sort((a, b) => b.frame.width - a.frame.width).at(0);
  // Whatever its types say, ML Kit leaves out the landmarks that a turned head hides.
  const { leftEye, rightEye, mouthLeft, mouthRight, noseBase } = largest?.landmarks ?? {};
  if (!leftEye || !rightEye || !mouthLeft || !mouthRight || !noseBase) return undefined;
  return {
    face: {
      eyes: [leftEye.position, rightEye.position],
      mouth: [mouthLeft.position, mouthRight.position],
      nose: noseBase.position,
    },
  };
};

export const loadWearerFinder = async (): Promise<WearerFinder> => findFace;
