import { type GraphEditor, THE_REST } from './edit-graph.ts';

// MobileSAM is exported for a square, of which a standing person fills about half. Its weights do not
// depend on the width, so these edits let it skip the padding. They change shapes and no weight, and
// name the nodes of the pinned files.

/** The encoder's stages that attend within windows: rows of cells, channels, and a window's side. */
const STAGES = [
  { path: '/layers.1', blocks: 2, rows: 128, channels: 128, window: 7 },
  { path: '/layers.2', blocks: 6, rows: 64, channels: 160, window: 14 },
  { path: '/layers.3', blocks: 2, rows: 64, channels: 320, window: 7 },
];
/** A block's nodes that put a shape together, each with the input that depends on the width. */
const WIDTH_IN_SHAPES = {
  Concat: 2,
  Concat_2: 3,
  Concat_3: 0,
  Concat_4: 2,
  Concat_5: 2,
  Concat_7: 3,
};

/** A block pads its cells to whole windows, attends within each, and cuts the padding off again. */
function freeBlock({ add, inputsOf, integers }: GraphEditor, path: string, window: number): void {
  for (const [node, input] of Object.entries(WIDTH_IN_SHAPES)) {
    inputsOf(`${path}/${node}`)[input] = integers(THE_REST);
  }
  const pad = inputsOf(`${path}/Pad`);
  const shape = add('Shape', [pad[0]]);
  const missing = add('Mod', [add('Neg', [shape]), integers(1, window, window, 1)]);
  // Four counts before the axes, which are all the first axis's 0, and four after.
  pad[1] = add('Gather', [missing, integers(0, 0, 0, 0, 0, 1, 2, 3)]);
  inputsOf(`${path}/Slice_2`)[2] = add('Gather', [shape, integers(2)]);
}

export function freeEncoderWidth(graph: GraphEditor): void {
  const { freeAxis, inputsOf, integers } = graph;
  for (const { path, blocks, rows, channels, window } of STAGES) {
    for (let block = 0; block < blocks; block++)
      freeBlock(graph, `${path}/blocks.${block}`, window);
    if (path === STAGES.at(-1)?.path) inputsOf('/Concat')[2] = integers(THE_REST);
    else inputsOf(`${path}/downsample/Reshape`)[1] = integers(1, rows, THE_REST, channels);
  }
  freeAxis('input', 3);
  freeAxis('output', 3);
}

export function freeDecoderWidth({ add, floats, freeAxis, inputsOf, integers }: GraphEditor): void {
  const embedding = 'image_embeddings';
  const columns = add('Gather', [add('Shape', [embedding]), integers(3)]);
  const positions = inputsOf('/Unsqueeze_4')[0];
  const shown = add('Slice', [positions, integers(0), columns, integers(3)]);
  inputsOf('/transformer/Shape_1')[0] = inputsOf('/transformer/Reshape_1')[0] = shown;
  // No prompt brings a mask of its own, so the layers that read one are bypassed.
  inputsOf('/Add_7').splice(0, 2, embedding, inputsOf('/Mul_9')[1]);
  inputsOf('/Resize').splice(2, 2, floats(1, 1, 4, 4));
  freeAxis(embedding, 3);
}
