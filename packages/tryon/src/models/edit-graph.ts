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

/** A node's settings, which are whole numbers. */
type Attributes = Record<string, bigint>;

/** Changes to an ONNX graph. Values are known by name, and what adds one gives its name. */
export interface GraphEditor {
  integers(...values: number[]): string;
  add(operator: string, inputs: string[], attributes?: Attributes): string;
  /** A node's inputs, which may be changed in place. */
  inputsOf(nodeName: string): string[];
  /** Lets one axis of the graph's input or output take any length. */
  freeAxis(name: string, axis: number): void;
  /** Makes these values, which are floats, the graph's only outputs. */
  endAt(values: string[]): void;
}

const floatTensor = (name: string) =>
  create(ValueInfoProtoSchema, {
    name,
    type: { value: { case: 'tensorType', value: { elemType: DataType.FLOAT } } },
  });

function editorOf(graph: GraphProto): GraphEditor {
  let added = 0;
  return {
    integers(...values) {
      const name = `added_${added++}`;
      const rawData = new Uint8Array(BigInt64Array.from(values, BigInt).buffer);
      const dims = [BigInt(values.length)];
      graph.initializer.push(
        create(TensorProtoSchema, { name, dataType: DataType.INT64, dims, rawData }),
      );
      return name;
    },
    add(opType, input, attributes = {}) {
      const name = `added_${added++}`;
      const attribute = Object.entries(attributes).map(([key, i]) => ({
        name: key,
        type: AttributeType.INT,
        i,
      }));
      graph.node.push(create(NodeProtoSchema, { name, opType, input, attribute, output: [name] }));
      return name;
    },
    inputsOf(nodeName) {
      const node = graph.node.find(({ name }) => name === nodeName);
      if (!node)
        throw new Error(`The model has no node named ${nodeName}, as the packaged one has.`);
      return node.input;
    },
    freeAxis(name, axis) {
      const type = [...graph.input, ...graph.output].find((each) => each.name === name)?.type
        ?.value;
      if (type?.case !== 'tensorType') throw new Error(`The model has no tensor named ${name}.`);
      type.value.shape!.dim[axis].value = { case: undefined };
    },
    endAt(values) {
      graph.output = values.map(floatTensor);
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

export function editGraph(weights: Uint8Array, edit: (editor: GraphEditor) => void): Uint8Array {
  const model = fromBinary(ModelProtoSchema, weights);
  edit(editorOf(model.graph!));
  tidy(model.graph!);
  return toBinary(ModelProtoSchema, model);
}
