import {
  createFloatAttribute,
  createIntAttribute,
  createIntsAttribute,
  decodeGraph,
  type GraphNode,
  type OnnxGraph,
} from './onnx-graph';
import { fuseUpsamplingHead } from './upsampling-head';

/** `scale * x + offset` with scalar constants, which follows each layer of the backbone. */
interface AffineBlock {
  nodes: [multiply: GraphNode, add: GraphNode];
  input: string;
  scale: number;
  offset: number;
}

const HARD_SIGMOID_ATTRIBUTES = [
  createFloatAttribute('alpha', 1 / 6),
  createFloatAttribute('beta', 0.5),
];

function getScalar(graph: OnnxGraph, node: GraphNode | undefined): number | undefined {
  const values = node && graph.getConstants(node)[0]?.values;
  return values?.length === 1 ? values[0] : undefined;
}

/** Rewrites `x * clip(x + 3, 0, 6) / 6` as `x * HardSigmoid(x)`. */
function fuseHardSwish(graph: OnnxGraph): void {
  for (const clip of graph.findNodes('Clip')) {
    const add = graph.getProducer(clip.input[0]);
    const multiply = graph.getSoleConsumer(clip, 'Mul');
    const divide = graph.getSoleConsumer(multiply, 'Div');
    if (!add || !multiply || !divide) continue;
    if (getScalar(graph, add) !== 3 || getScalar(graph, divide) !== 6) continue;
    const input = [graph.getVariableInput(add)];
    graph.replaceNodes(
      [add, clip],
      [{ opType: 'HardSigmoid', input, attribute: HARD_SIGMOID_ATTRIBUTES }],
    );
    graph.replaceNodes([multiply, divide], [multiply]);
  }
}

function matchAffineBlock(graph: OnnxGraph, multiply: GraphNode): AffineBlock | null {
  const add = graph.getSoleConsumer(multiply, 'Add');
  const scale = getScalar(graph, multiply);
  const offset = getScalar(graph, add);
  if (!add || scale === undefined || offset === undefined) return null;
  return { nodes: [multiply, add], input: graph.getVariableInput(multiply), scale, offset };
}

function foldIntoPreviousConv(graph: OnnxGraph, block: AffineBlock): boolean {
  const conv = graph.getProducer(block.input);
  if (conv?.opType !== 'Conv' || !graph.getSoleConsumer(conv, 'Mul')) return false;
  const [weights, bias] = graph.getConstants(conv);
  if (!weights || !bias) return false;
  const input = graph.addConvInputs(
    graph.getVariableInput(conv),
    { ...weights, values: weights.values.map((weight) => weight * block.scale) },
    bias.values.map((value) => value * block.scale + block.offset),
  );
  graph.replaceNodes([conv, ...block.nodes], [{ ...conv, input }]);
  return true;
}

/** Exact for 1 x 1 kernels only: a larger kernel would add the offset to its zero padding too. */
function foldIntoNextConv(graph: OnnxGraph, block: AffineBlock): boolean {
  const conv = graph.getSoleConsumer(block.nodes[1], 'Conv');
  const [weights, bias] = conv ? graph.getConstants(conv) : [];
  if (!conv || !weights || !bias) return false;
  const [, inputCount = 0, kernelHeight, kernelWidth] = weights.dims;
  if (kernelHeight !== 1 || kernelWidth !== 1) return false;
  const input = graph.addConvInputs(
    block.input,
    { ...weights, values: weights.values.map((weight) => weight * block.scale) },
    bias.values.map((value, channel) =>
      weights.values
        .subarray(channel * inputCount, (channel + 1) * inputCount)
        .reduce((sum, weight) => sum + weight * block.offset, value),
    ),
  );
  graph.replaceNodes([...block.nodes, conv], [{ ...conv, input }]);
  return true;
}

function findChannelCount(graph: OnnxGraph, tensorName: string): number | undefined {
  const node = graph.getProducer(tensorName);
  if (node?.opType === 'Mul') return findChannelCount(graph, graph.getVariableInput(node));
  return node?.opType === 'Conv' ? graph.getConstants(node)[0]?.dims[0] : undefined;
}

function convertToDepthwiseConv(graph: OnnxGraph, block: AffineBlock): void {
  const channelCount = findChannelCount(graph, block.input);
  if (channelCount === undefined) return;
  const input = graph.addConvInputs(
    block.input,
    { dims: [channelCount, 1, 1, 1], values: new Float32Array(channelCount).fill(block.scale) },
    new Float32Array(channelCount).fill(block.offset),
  );
  const attribute = [createIntAttribute('group', channelCount)];
  graph.replaceNodes(block.nodes, [{ opType: 'Conv', input, attribute }]);
}

function foldAffineBlocks(graph: OnnxGraph): void {
  for (const multiply of graph.findNodes('Mul')) {
    const block = matchAffineBlock(graph, multiply);
    if (!block) continue;
    const isFolded = foldIntoPreviousConv(graph, block) || foldIntoNextConv(graph, block);
    if (!isFolded) convertToDepthwiseConv(graph, block);
  }
}

/**
 * The recognizer averages its last 3 feature rows, which requires an input 48 pixels high. With
 * one row of padding, which the average ignores, it also accepts the 2 rows of a 32-pixel input.
 */
function allowLowerInputHeight(graph: OnnxGraph): void {
  for (const pool of graph.findNodes('AveragePool')) {
    const attribute = [
      ...pool.attribute.filter(({ name }) => name === 'kernel_shape' || name === 'strides'),
      createIntsAttribute('pads', [0, 0, 1, 0]),
    ];
    graph.replaceNodes([pool], [{ ...pool, attribute }]);
    graph.clearShapes();
  }
}

/**
 * Returns a model with the same outputs that runs faster. onnxruntime keeps tensors in a blocked
 * layout between convolutions, and each scalar operator of the exported graphs forces a conversion
 * out of that layout and back. A pattern that the model does not contain is skipped.
 */
export function optimizeModel(modelBytes: Uint8Array): Uint8Array {
  const graph = decodeGraph(modelBytes);
  fuseHardSwish(graph);
  foldAffineBlocks(graph);
  fuseUpsamplingHead(graph);
  allowLowerInputHeight(graph);
  return graph.encode();
}
