import type { ImageManipulatorContext } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { Size } from '@/utils/tryOn/crop';

/** Shrinking by less than this, one bilinear look misses next to nothing. */
const PLAIN_UP_TO = 1.5;
/** From twice the wanted size, each trip to three times and back blurs a little, and evenly. */
const BLURRING = [2, 3, 2, 3, 2, 3, 2];

/** How many times the wanted size each step leaves. Exact halvings average every pixel. */
const shrinkingSteps = (times: number) =>
  times < PLAIN_UP_TO ? [] : [...[8, 4].filter((step) => step < times), ...BLURRING];

/**
 * Android resizes with one bilinear look at the pixels, which turns fine stripes into false bands,
 * so there they are blurred away first. Both sides are given, or iOS leaves a pale part-pixel at an edge.
 */
export function resizePicture(picture: ImageManipulatorContext, from: Size, to: Size) {
  if (from.width === to.width && from.height === to.height) return;
  const steps = Platform.OS === 'android' ? shrinkingSteps(from.width / to.width) : [];
  for (const times of [...steps, 1]) {
    picture.resize({ width: Math.round(to.width * times), height: Math.round(to.height * times) });
  }
}
