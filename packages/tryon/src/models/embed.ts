import { fromPicture } from '../picture/open.ts';
import type { Picture, Size } from '../raster/types.ts';
import type { OnnxModel, OnnxTensor } from './onnx.ts';

const MEAN = [123.675, 116.28, 103.53];
const SPREAD = [58.395, 57.12, 57.375];

/** What MobileSAM's encoder makes of a picture. Each is a stack of planes: 1, planes, rows, columns. */
export type Embedding = {
  /** The encoder's own output: 256 planes, at a sixteenth of the size. */
  deep: OnnxTensor;
  /** Its second stage, which knows more of materials: 160 planes, at a sixteenth. */
  middle: OnnxTensor;
  /** Its first stage, which knows more of edges: 128 planes, at an eighth. */
  shallow: OnnxTensor;
  /** Red, green and blue, as the encoder takes them, at a half. */
  colours: OnnxTensor;
};

/** Stretches the picture to `size`, whose sides are multiples of 32. The time grows with its area. */
export type Embed = (picture: Picture, size: Size) => Promise<Embedding>;

async function colourPlanes(picture: Picture, { width, height }: Size): Promise<OnnxTensor> {
  const pixels = await fromPicture(picture)
    .removeAlpha()
    .resize(width, height, { fit: 'fill' })
    .raw()
    .toBuffer();
  const count = width * height;
  const data = new Float32Array(3 * count);
  for (let plane = 0; plane < 3; plane++) {
    const [mean, gain] = [MEAN[plane], 1 / SPREAD[plane]];
    for (let i = 0; i < count; i++) data[plane * count + i] = (pixels[3 * i + plane] - mean) * gain;
  }
  return { data, dims: [1, 3, height, width] };
}

export const embedWith =
  (encoder: OnnxModel): Embed =>
  async (picture, size) => {
    const [input, colours] = await Promise.all([
      colourPlanes(picture, size),
      colourPlanes(picture, { width: size.width / 2, height: size.height / 2 }),
    ]);
    const [deep, middle, shallow] = Object.values(await encoder({ input }));
    return { deep, middle, shallow, colours };
  };
