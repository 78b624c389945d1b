import type { Field, Size } from '../raster/types.ts';
import type { Embedding } from './embed.ts';
import type { OnnxModel, OnnxTensor, OnnxTensors } from './onnx.ts';

/** Hints are planes of what else is known of a picture, such as a pose, at this share of its size. */
const HINT_SHARE = 1 / 8;

export const hintSize = ({ width, height }: Size): Size => ({
  width: width * HINT_SHARE,
  height: height * HINT_SHARE,
});

/** A small trained model on the embedding. Its `probabilities` have a plane a class, at half the size. */
export type Head = (embedding: Embedding, hints: Field[]) => Promise<OnnxTensors>;

export function stackPlanes(planes: Field[]): OnnxTensor {
  const [{ width, height }] = planes;
  const data = new Float32Array(planes.length * width * height);
  planes.forEach((plane, k) => data.set(plane.data, k * width * height));
  return { data, dims: [1, planes.length, height, width] };
}

export const planesOf = ({ data, dims: [, count, height, width] }: OnnxTensor): Field[] =>
  Array.from({ length: count }, (_, k) => ({
    width,
    height,
    data: data.subarray(k * width * height, (k + 1) * width * height),
  }));

export const headOf =
  (model: OnnxModel): Head =>
  (embedding, hints) =>
    model({ ...embedding, hints: stackPlanes(hints) });
