import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Embedding } from '../../packages/tryon/src/models/embed.ts';
import { stackPlanes } from '../../packages/tryon/src/models/head.ts';
import type { OnnxTensors } from '../../packages/tryon/src/models/onnx.ts';
import type { Field, Mask } from '../../packages/tryon/src/raster/types.ts';

/** The label of a pixel that teaches nothing. */
export const UNKNOWN = 255;

/** One example for a head: what it will be given, and what it should answer. */
export interface TrainingView {
  embedding: Embedding;
  hints: Field[];
  /** Each pixel's class, at any size. It is stretched to the size of the head's answer. */
  labels: Mask;
  /** Any further answers, by name. As in the embedding, each has a first axis of length 1. */
  targets?: OnnxTensors;
}

/** As float16, rounded. What is too small for its normal numbers becomes 0. */
function halved(values: Float32Array): Uint8Array {
  const bits = new Uint32Array(values.buffer, values.byteOffset, values.length);
  const halves = new Uint16Array(values.length);
  for (let i = 0; i < bits.length; i++) {
    const size = (((bits[i] & 0x7fffffff) + 0x1000) >>> 13) - (112 << 10);
    halves[i] = ((bits[i] >>> 16) & 0x8000) | (size < 0x400 ? 0 : Math.min(size, 0x7bff));
  }
  return new Uint8Array(halves.buffer);
}

function stretched({ width, height, data }: Mask, rows: number, columns: number): Uint8Array {
  return new Uint8Array(rows * columns).map((_, i) => {
    const y = Math.floor(((Math.floor(i / columns) + 0.5) * height) / rows);
    return data[y * width + Math.floor((((i % columns) + 0.5) * width) / columns)];
  });
}

/** Writes `FOLDER/NAME.safetensors`. The file appears whole, so training may already be running. */
export async function saveView(folder: string, name: string, view: TrainingView): Promise<void> {
  const [, , rows, columns] = view.embedding.colours.dims;
  const planes = Object.entries({
    ...view.embedding,
    ...view.targets,
    hints: stackPlanes(view.hints),
  });
  const tensors = [
    ...planes.map(([key, { data, dims }]) => ({
      key,
      dtype: 'F16',
      shape: dims.slice(1),
      bytes: halved(data),
    })),
    {
      key: 'labels',
      dtype: 'U8',
      shape: [rows, columns],
      bytes: stretched(view.labels, rows, columns),
    },
  ];
  let end = 0;
  const entries = tensors.map(({ key, dtype, shape, bytes }) => [
    key,
    { dtype, shape, data_offsets: [end, (end += bytes.length)] },
  ]);
  const text = JSON.stringify(Object.fromEntries(entries));
  const header = Buffer.from(text.padEnd(8 * Math.ceil(text.length / 8)));
  const length = Buffer.alloc(8);
  length.writeUInt32LE(header.length);

  const file = path.join(folder, `${name}.safetensors`);
  await mkdir(folder, { recursive: true });
  await writeFile(`${file}.part`, [length, header, ...tensors.map(({ bytes }) => bytes)]);
  await rename(`${file}.part`, file);
}
