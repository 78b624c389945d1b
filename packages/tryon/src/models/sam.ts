import type { Point } from '../geometry/point.ts';
import { fromPicture, toPicture } from '../picture/open.ts';
import type { Box } from '../raster/box.ts';
import type { Field, Picture, Size } from '../raster/types.ts';
import type { OnnxModel, OnnxTensor, OnnxTensors } from './onnx.ts';

const INPUT_SIDE = 1024;
/** The embedding has one cell for each square of this many pixels. */
const CELL_SIDE = 16;
const MEAN = [123.675, 116.28, 103.53];
const SPREAD = [58.395, 57.12, 57.375];
const NO_MASK = { data: new Float32Array(256 * 256), dims: [1, 1, 256, 256] };
const Label = { Padding: -1, Outside: 0, Inside: 1, BoxStart: 2, BoxEnd: 3 } as const;

/** In the pixels of the embedded picture. */
export interface Prompt {
  inside: Point[];
  outside?: Point[];
  box?: Box;
}

/**
 * Logits over the whole picture, positive inside the prompted thing. `size` must have the picture's
 * proportions. The model itself resolves 256 cells along the long side.
 */
export interface Segment {
  (prompt: Prompt, size?: Size): Promise<Field>;
  features: Features;
}

/** The embedding: 256 planes of 64 rows of cells, with the picture at the top left. */
export interface Features {
  data: Float32Array;
  columns: number;
}

/** MobileSAM. Embedding takes about a second; each prompt after it takes a small part of that. */
export interface Sam {
  /** A tall picture is padded to a square, as in training, unless `isPadded` is off to save time. */
  embed(picture: Picture, options?: { isPadded: boolean }): Promise<Segment>;
}

/** For each channel, what the model takes for each of its levels. */
const [REDS, GREENS, BLUES] = MEAN.map((mean, channel) =>
  Float32Array.from({ length: 256 }, (_, level) => (level - mean) * (1 / SPREAD[channel])),
);

/** Colour planes, with the picture at the top left. Alpha is ignored. */
function encoderInput({ width, height, data }: Picture, side: number): OnnxTensor {
  const plane = INPUT_SIDE * side;
  const input = new Float32Array(3 * plane);
  for (let y = 0, from = 0; y < height; y++) {
    for (let to = y * side, end = to + width; to < end; to++, from += 4) {
      input[to] = REDS[data[from]];
      input[to + plane] = GREENS[data[from + 1]];
      input[to + 2 * plane] = BLUES[data[from + 2]];
    }
  }
  return { data: input, dims: [1, 3, INPUT_SIDE, side] };
}

async function zoomed(picture: Picture, zoom: number): Promise<Picture> {
  if (zoom === 1) return picture;
  const [width, height] = [picture.width, picture.height].map((side) =>
    Math.max(1, Math.round(side * zoom)),
  );
  return toPicture(fromPicture(picture).resize(width, height, { fit: 'fill' }));
}

function labelledPoints({ inside, outside = [], box }: Prompt) {
  return [
    ...inside.map(({ x, y }) => ({ x, y, label: Label.Inside })),
    ...outside.map(({ x, y }) => ({ x, y, label: Label.Outside })),
    ...(box
      ? [
          { x: box.left, y: box.top, label: Label.BoxStart },
          { x: box.left + box.width, y: box.top + box.height, label: Label.BoxEnd },
        ]
      : [{ x: 0, y: 0, label: Label.Padding }]),
  ];
}

export interface SamGraphs {
  encoder: OnnxModel;
  /** The part of the decoder that no prompt affects, if it has been split off. */
  prepare?: OnnxModel;
  decoder: OnnxModel;
  takesAnyWidth: boolean;
}

const firstOf = (outputs: OnnxTensors) => Object.values(outputs)[0];

export const createSam = ({ encoder, prepare, decoder, takesAnyWidth }: SamGraphs): Sam => ({
  async embed(picture, { isPadded } = { isPadded: true }) {
    const zoom = INPUT_SIDE / Math.max(picture.width, picture.height);
    const filled = isPadded || !takesAnyWidth ? INPUT_SIDE : Math.round(picture.width * zoom);
    const columns = Math.ceil(filled / CELL_SIDE);
    const input = encoderInput(await zoomed(picture, zoom), columns * CELL_SIDE);
    const embedding = firstOf(await encoder({ input }));
    const embedded = { image_embeddings: embedding };
    const prepared = (await prepare?.(embedded)) ?? embedded;
    const segment = async (prompt: Prompt, { width, height }: Size = picture) => {
      const points = labelledPoints(prompt);
      const outputs = await decoder({
        ...prepared,
        point_coords: {
          data: Float32Array.from(points.flatMap(({ x, y }) => [x * zoom, y * zoom])),
          dims: [1, points.length, 2],
        },
        point_labels: {
          data: Float32Array.from(points, ({ label }) => label),
          dims: [1, points.length],
        },
        mask_input: NO_MASK,
        has_mask_input: { data: Float32Array.of(0), dims: [1] },
        orig_im_size: { data: Float32Array.of(height, width), dims: [2] },
      });
      return { width, height, data: firstOf(outputs).data };
    };
    return Object.assign(segment, { features: { data: embedding.data, columns } });
  },
});
