import { gelu, type GraphEditor, THE_REST } from './edit-graph.ts';

// A photo is prompted about ten times. These edits give the same masks for less work on each prompt.
// They change no weight, and name the nodes of the pinned file.

/** The last values that no prompt affects: cells, their positions, and the first layer's view of both. */
const SAME_FOR_EVERY_PROMPT = [
  'Transpose',
  'Transpose_1',
  'layers.0/cross_attn_token_to_image/k_proj/Add',
  'layers.0/cross_attn_token_to_image/v_proj/Add',
  'layers.0/cross_attn_image_to_token/q_proj/Add',
].map((node) => `/transformer/${node}_output_0`);
const MASKS = 4;
const CELL_ROWS = 64;

/**
 * The cells are doubled twice, each time to fewer channels. With channels last, and the sixteen parts
 * of a cell kept together until the end, that is plain matrix work.
 */
function upscaleCellByCell(graph: GraphEditor): void {
  const { add, inputsOf, integers } = graph;
  const step = (n: number, node: string) => `/output_upscaling/output_upscaling.${n}/${node}`;
  const reshape = (value: string, ...shape: number[]) =>
    add('Reshape', [value, integers(...shape)]);
  const double = (cells: string, n: number, channels: number) => {
    const [, kernel, bias] = inputsOf(step(n, 'ConvTranspose'));
    const matrix = reshape(
      add('Transpose', [kernel], { perm: [0, 2, 3, 1] }),
      THE_REST,
      4 * channels,
    );
    const biases = add('Tile', [bias, integers(4)]);
    return reshape(add('Gemm', [cells, matrix, biases]), THE_REST, channels);
  };

  const cells = reshape(inputsOf('/Transpose')[0], THE_REST, 256);
  const scale = reshape(inputsOf(step(1, 'Mul'))[0], THE_REST);
  const shift = reshape(inputsOf(step(1, 'Add_1'))[1], THE_REST);
  const halves = add('LayerNormalization', [double(cells, 0, 64), scale, shift], { epsilon: 1e-6 });
  const quarters = gelu(graph, double(gelu(graph, halves), 3, 32));
  const logits = add('MatMul', [inputsOf('/MatMul_1')[0], add('Transpose', [quarters])]);
  // Mask, row and column, then down and across within the cell, for each doubling.
  const parts = reshape(logits, MASKS, CELL_ROWS, THE_REST, 2, 2, 2, 2);
  inputsOf('/Reshape_9').splice(
    0,
    2,
    add('Transpose', [parts], { perm: [0, 1, 3, 5, 2, 4, 6] }),
    integers(1, MASKS, 4 * CELL_ROWS, THE_REST),
  );
}

/** The part of the decoder that runs once for a picture. Its outputs are inputs of the other. */
export const keepPicturePart = ({ endAt }: GraphEditor): void => endAt(SAME_FOR_EVERY_PROMPT);

export function keepPromptPart(graph: GraphEditor): void {
  graph.startAt(SAME_FOR_EVERY_PROMPT);
  graph.endAt(['masks']);
  upscaleCellByCell(graph);
}
