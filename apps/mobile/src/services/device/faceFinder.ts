import FaceDetection from '@react-native-ml-kit/face-detection';
import type { Face } from '@/utils/live/anchor';

/** Finds the most prominent face in a picture on this device. */
export type FaceFinder = (uri: string) => Promise<Face | undefined>;

const findFace: FaceFinder = async (uri) => {
  const faces = await FaceDetection.detect(uri, { performanceMode: 'fast', landmarkMode: 'all' });
  const largest = faces.sort((a, b) => b.frame.width - a.frame.width).at(0);
  // Whatever its types say, ML Kit leaves out the landmarks that a turned head hides.
  const { leftEye, rightEye, mouthLeft, mouthRight, noseBase } = largest?.landmarks ?? {};
  if (!leftEye || !rightEye || !mouthLeft || !mouthRight || !noseBase) return undefined;
  return {
    eyes: [leftEye.position, rightEye.position],
    mouth: [mouthLeft.position, mouthRight.position],
    nose: noseBase.position,
  };
};

export const loadFaceFinder = async (): Promise<FaceFinder> => findFace;
