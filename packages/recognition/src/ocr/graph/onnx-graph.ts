import onnxProto, { type onnx } from 'onnx-proto';

const { AttributeProto, ModelProto, NodeProto, TensorProto } = onnxProto.onnx;

export type GraphNode = onnx.NodeProto;

export interface FloatTensor {
  dims: number[];
  values: Float32Array;
}

/** An editable ONNX graph. Nodes stay in topological order. */
export interface OnnxGraph {
  opsetVersion: number;
  findNodes(opType: string): GraphNode[];
  getProducer(tensorName: string | undefined): GraphNode | undefined;
  /** Returns the only node that reads the output of `node`, if it has type `opType`. */
  getSoleConsumer(node: GraphNode | undefined, opType: string): GraphNode | undefined;
  /** Returns copies of the constant float inputs of `node`, in input order. */
  getConstants(node: GraphNode): FloatTensor[];
  /** Returns the name of the first input of `node` that is not a constant. */
  getVariableInput(node: GraphNode): string;
  /** Adds `weights` and `bias` as constants and returns the input list of a Conv node. */
  addConvInputs(input: string, weights: FloatTensor, bias: Float32Array): string[];
  /** Inserts `replacements` at the last of `nodes`, and gives the last one that node's output. */
  replaceNodes(nodes: GraphNode[], replacements: onnx.INodeProto[]): void;
  /** Makes every dimension of the model's input and output dynamic. */
  clearShapes(): void;
  encode(): Uint8Array;
}

export function createIntAttribute(name: string, value: number): onnx.IAttributeProto {
  return { name, type: AttributeProto.AttributeType.INT, i: value };
}

export function createFloatAttribute(name: string, value: number): onnx.IAttributeProto {
  return { name, type: AttributeProto.AttributeType.FLOAT, f: value };
}

export function createIntsAttribute(name: string, values: number[]): onnx.IAttributeProto {
  return { name, type: AttributeProto.AttributeType.INTS, ints: values };
}

function decodeTensor({ dims, rawData, floatData }: onnx.ITensorProto): FloatTensor {
  const values = rawData?.length
    ? new Float32Array(new Uint8Array(rawData).buffer)
    : Float32Array.from(floatData ?? []);
  return { dims: (dims ?? []).map(Number), values };
}

export function decodeGraph(modelBytes: Uint8Array): OnnxGraph {
  const model = ModelProto.decode(modelBytes);
  const { graph } = model;
  if (!graph) throw new Error('modelBytes contains no ONNX graph');

  const constants = new Map(graph.initializer?.map((tensor) => [tensor.name, tensor]));
  let nodes: GraphNode[] = [];
  for (const node of graph.node ?? []) {
    const tensor = node.opType === 'Constant' ? node.attribute?.[0]?.t : null;
    if (tensor) constants.set(node.output?.[0], tensor);
    else nodes.push(NodeProto.create(node));
  }

  function addConstant({ dims, values }: FloatTensor): string {
    const name = `constant_${constants.size}`;
    const rawData = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
    constants.set(name, { dims, rawData, dataType: TensorProto.DataType.FLOAT });
    return name;
  }

  return {
    opsetVersion: Number(model.opsetImport.find(({ domain }) => !domain)?.version),
    findNodes: (opType) => nodes.filter((node) => node.opType === opType),
    getProducer: (tensorName) => nodes.find(({ output }) => output[0] === tensorName),
    getSoleConsumer(node, opType) {
      const consumers = nodes.filter(({ input }) => input.some((name) => name === node?.output[0]));
      return consumers.length === 1 && consumers[0]?.opType === opType ? consumers[0] : undefined;
    },
    getConstants: ({ input }) =>
      input.flatMap((name) => {
        const tensor = constants.get(name);
        return tensor?.dataType === TensorProto.DataType.FLOAT ? decodeTensor(tensor) : [];
      }),
    getVariableInput: ({ input }) => input.find((name) => !constants.has(name)) ?? '',
    addConvInputs: (input, weights, bias) => [
      input,
      addConstant(weights),
      addConstant({ dims: [bias.length], values: bias }),
    ],
    replaceNodes(replacedNodes, replacements) {
      nodes = nodes.flatMap((node) => {
        if (node !== replacedNodes.at(-1)) return replacedNodes.includes(node) ? [] : node;
        return replacements.map((replacement) => {
          const output = replacement === replacements.at(-1) ? node.output : replacement.output;
          return NodeProto.create({ ...replacement, name: output?.[0], output });
        });
      });
    },
    clearShapes() {
      for (const value of [...(graph.input ?? []), ...(graph.output ?? [])]) {
        delete value.type?.tensorType?.shape;
      }
    },
    encode() {
      const usedNames = new Set<unknown>(nodes.flatMap(({ input }) => input));
      graph.node = nodes;
      graph.valueInfo = [];
      graph.initializer = [...constants]
        .filter(([name]) => usedNames.has(name))
        .map(([name, tensor]) => ({ ...tensor, name }));
      return ModelProto.encode(model).finish();
    },
  };
}
