import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import {
  type GraphProto,
  ModelProtoSchema,
  NodeProtoSchema,
  TensorProto_DataType as DataType,
  TensorProtoSchema,
} from 'onnx-buf';

/** Changes to an ONNX graph. Values are known by name, and what adds one gives its name. */
export interface GraphEditor {
  integers(...values: number[]): string;
  floats(...values: number[]): string;
  add(operator: string, ...inputs: string[]): string;
  /** A node's inputs, which may be changed in place. */
  inputsOf(nodeName: string): string[];
  /** Lets one axis of the graph's input or output take any length. */
  freeAxis(name: string, axis: number): void;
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
    add(opType, ...input) {
      const name = `added_${added++}`;
      graph.node.push(create(NodeProtoSchema, { name, opType, input, output: [name] }));
      return name;
    },
    inputsOf: (nodeName) => graph.node.find(({ name }) => name === nodeName)!.input,
    freeAxis(name, axis) {
      const type = [...graph.input, ...graph.output].find((each) => each.name === name)?.type
        ?.value;
      if (type?.case !== 'tensorType') throw new Error(`The model has no tensor named ${name}.`);
      type.value.shape!.dim[axis].value = { case: undefined };
    },
  };
}

/** Keeps only the nodes that the outputs need, each after those that feed it. */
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
}

export function editGraph(weights: Uint8Array, edit: (editor: GraphEditor) => void): Uint8Array {
  const model = fromBinary(ModelProtoSchema, weights);
  edit(editorOf(model.graph!));
  tidy(model.graph!);
  return toBinary(ModelProtoSchema, model);
}
