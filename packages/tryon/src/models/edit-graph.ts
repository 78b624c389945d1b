import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  type GraphProto,
  ModelProtoSchema,
  NodeProtoSchema,
  TensorProto_DataType as DataType,
  TensorProtoSchema,
  ValueInfoProtoSchema,
} from 'onnx-buf';

/** In a shape: the length that the other axes leave. */
export const THE_REST = -1;

/** A node's settings: a list of whole numbers, a whole number, or a fraction. */
type Attributes = Record<string, number[] | bigint | number>;

/** Changes to an ONNX graph. Values are known by name, and what adds one gives its name. */
export interface GraphEditor {
  integers(...values: number[]): string;
  floats(...values: number[]): string;
  add(operator: string, inputs: string[], attributes?: Attributes): string;
  /** A node's inputs, which may be changed in place. */
  inputsOf(nodeName: string): string[];
  /** Lets one axis of the graph's input or output take any length. */
  freeAxis(name: string, axis: number): void;
  /** Makes these values, which are floats, the graph's only outputs. */
  endAt(values: string[]): void;
  /** Makes these values, which are floats, inputs of the graph. */
  startAt(values: string[]): void;
}

const floatTensor = (name: string) =>
  create(ValueInfoProtoSchema, {
    name,
    type: { value: { case: 'tensorType', value: { elemType: DataType.FLOAT } } },
  });

function attributeOf([name, value]: [string, Attributes[string]]) {
  if (typeof value === 'number') return { name, type: AttributeType.FLOAT, f: value };
  if (typeof value === 'bigint') return { name, type: AttributeType.INT, i: value };
  return { name, type: AttributeType.INTS, ints: value.map(BigInt) };
}

/** The GELU activation, spelt as the runtime recognises and fuses it. */
export function gelu({ add, floats }: GraphEditor, value: string): string {
  const gate = add('Add', [add('Erf', [add('Div', [value, floats(Math.SQRT2)])]), floats(1)]);
  return add('Mul', [add('Mul', [value, gate]), floats(0.5)]);
}

function editorOf(graph: GraphProto): GraphEditor {
  let added = 0;
  const constant = (
    dataType: DataType,
    values: ArrayBufferView<ArrayBuffer> & ArrayLike<unknown>,
  ) => {
    const name = `added_${added++}`;
    const [dims, rawData] = [[BigInt(values.length)], new Uint8Array(values.buffer)];
    graph.initializer.push(create(TensorProtoSchema, { name, dataType, dims, rawData }));
    return name;
  };
  return {
    integers: (...values) => constant(DataType.INT64, BigInt64Array.from(values, BigInt)),
    floats: (...values) => constant(DataType.FLOAT, Float32Array.from(values)),
    add(opType, input, attributes = {}) {
      const name = `added_${added++}`;
      const attribute = Object.entries(attributes).map(attributeOf);
      graph.node.push(create(NodeProtoSchema, { name, opType, input, attribute, output: [name] }));
      return name;
    },
    inputsOf: (nodeName) => graph.node.find(({ name }) => name === nodeName)!.input,
    freeAxis(name, axis) {
      const type = [...graph.input, ...graph.output].find((each) => each.name === name)?.type
        ?.value;
      if (type?.case !== 'tensorType') throw new Error(`The model has no tensor named ${name}.`);
      type.value.shape!.dim[axis].value = { case: undefined };
    },
    endAt(values) {
      graph.output = values.map(floatTensor);
    },
    startAt(values) {
      graph.node = graph.node.filter(({ output }) => !values.includes(output[0]));
      graph.input.push(...values.map(floatTensor));
    },
  };
}

/** Keeps only what the outputs need, with each node after those that feed it. */
function tidy(graph: GraphProto): void {
  const makers = new Map(graph.node.flatMap((node) => node.output.map((name) => [name, node])));
  const ordered = new Set<GraphProto['node'][number]>();
  const visit = (value: string) => {
    const node = makers.get(value);
    if (!node || ordered.has(node)) return;
    node.input.forEach(visit);
    ordered.add(node);
  };
  graph.output.forEach(({ name }) => visit(name));
  graph.node = [...ordered];
  const used = new Set(graph.node.flatMap(({ input }) => input));
  graph.input = graph.input.filter(({ name }) => used.has(name));
  graph.initializer = graph.initializer.filter(({ name }) => used.has(name));
}

export function editGraph(
  weights: Uint8Array,
  ...edits: ((editor: GraphEditor) => void)[]
): Uint8Array {
  const model = fromBinary(ModelProtoSchema, weights);
  const editor = editorOf(model.graph!);
  for (const edit of edits) edit(editor);
  tidy(model.graph!);
  return toBinary(ModelProtoSchema, model);
}
