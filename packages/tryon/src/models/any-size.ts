import { type GraphEditor, THE_REST } from './edit-graph.ts';

// MobileSAM is exported for a square of 1024 pixels, which takes five times as long as the heads
// need. Its weights do not depend on the size, so this edit frees it. It changes shapes and no
// weight, and names the nodes of the pinned file.

/** The encoder's stages that attend within windows: their blocks, channels, and a window's side. */
const STAGES = [
  { blocks: 2, channels: 128, window: 7 },
  { blocks: 6, channels: 160, window: 14 },
  { blocks: 2, channels: 320, window: 7 },
];

/** The second and first stages' results, as planes. They follow the embedding among the outputs. */
const EARLIER_LAYERS = [2, 1].map((stage) => `/layers.${stage}/downsample/Transpose_output_0`);

export function freeEncoderSize({ add, endAt, freeAxis, inputsOf, integers }: GraphEditor): void {
  const shape = (...parts: (number | string)[]) =>
    add(
      'Concat',
      parts.map((part) => (typeof part === 'number' ? integers(part) : part)),
      { axis: 0n },
    );

  STAGES.forEach(({ blocks, channels, window }, before) => {
    const entering = add('Shape', [`/layers.${before}/downsample/conv3/c/Conv_output_0`]);
    const [down, across] = [2, 3].map((axis) => {
      const cells = add('Gather', [entering, integers(axis)]);
      const windows = add('Div', [add('Add', [cells, integers(window - 1)]), integers(window)]);
      const padded = add('Mul', [windows, integers(window)]);
      return { cells, windows, padded, missing: add('Sub', [padded, cells]) };
    });
    const grid = shape(1, down.cells, across.cells, channels);
    // A block pads its cells to whole windows, attends within each, and cuts the padding off again.
    const secondInputs = {
      Reshape: grid,
      Pad: shape(0, 0, 0, 0, 0, down.missing, across.missing, 0),
      Reshape_3: shape(1, down.windows, window, across.windows, window, channels),
      Reshape_4: integers(THE_REST, window * window, channels),
      Reshape_5: shape(1, down.windows, across.windows, window, window, channels),
      Reshape_6: shape(1, down.padded, across.padded, channels),
      Reshape_8: shape(1, channels, down.cells, across.cells),
    };
    const stage = `/layers.${before + 1}`;
    for (let block = 0; block < blocks; block++) {
      const path = `${stage}/blocks.${block}`;
      for (const [node, input] of Object.entries(secondInputs)) {
        inputsOf(`${path}/${node}`)[1] = input;
      }
      inputsOf(`${path}/Slice_1`)[2] = down.cells;
      inputsOf(`${path}/Slice_2`)[2] = across.cells;
    }
    inputsOf(before + 1 < STAGES.length ? `${stage}/downsample/Reshape` : '/Reshape')[1] = grid;
  });
  freeAxis('input', 2);
  freeAxis('input', 3);
  endAt(['output', ...EARLIER_LAYERS]);
}
