import { gelu, type GraphEditor } from './edit-graph.ts';

// The runtime keeps as much memory as its largest step ever needed. The encoder's first blocks spread
// the picture over 256 channels, at 67 MB a copy, and then gather them again. This edit takes those
// channels a few at a time. It changes no weight, and names the nodes of the pinned file.

const BLOCKS = ['/layers.0/blocks.0', '/layers.0/blocks.1'];
const CHANNELS = 256;
const AT_A_TIME = 64;

function splitBlock(graph: GraphEditor, path: string): void {
  const { add, inputsOf, integers } = graph;
  const [input, ...spreading] = inputsOf(`${path}/conv1/c/Conv`);
  const [, ...filtering] = inputsOf(`${path}/conv2/c/Conv`);
  const [, gathering, bias] = inputsOf(`${path}/conv3/c/Conv`);
  let sum = input;
  for (let first = 0; first < CHANNELS; first += AT_A_TIME) {
    const slice = (weights: string, axis: number) =>
      add('Slice', [weights, integers(first), integers(first + AT_A_TIME), integers(axis)]);
    const spread = add('Conv', [input, ...spreading.map((each) => slice(each, 0))]);
    const filtered = add(
      'Conv',
      [gelu(graph, spread), ...filtering.map((each) => slice(each, 0))],
      {
        group: BigInt(AT_A_TIME),
        pads: [1, 1, 1, 1],
      },
    );
    const once = first === 0 ? [bias] : [];
    sum = add('Add', [add('Conv', [gelu(graph, filtered), slice(gathering, 1), ...once]), sum]);
  }
  inputsOf(`${path}/act3/Div`)[0] = inputsOf(`${path}/act3/Mul`)[0] = sum;
}

export const splitWideBlocks = (graph: GraphEditor): void =>
  BLOCKS.forEach((path) => splitBlock(graph, path));
