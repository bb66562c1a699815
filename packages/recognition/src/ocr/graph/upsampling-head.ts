import { createIntAttribute, type FloatTensor, type GraphNode, type OnnxGraph } from './onnx-graph';

/** A ConvTranspose with a 2 x 2 kernel and stride. `weights` is [input, output, row, column]. */
interface UpsamplingLayer {
  weights: FloatTensor;
  bias: Float32Array;
}

const HEAD_OPERATORS = ['Add', 'BatchNormalization', 'Relu', 'ConvTranspose', 'Add', 'Sigmoid'];
const TAP_COUNT = 4;
const BLOCK_SIZE = 4;
const DEFAULT_EPSILON = 1e-5;

function matchHead(graph: OnnxGraph): GraphNode[] {
  const nodes = graph.findNodes('ConvTranspose').slice(0, 1);
  for (const opType of HEAD_OPERATORS) {
    const next = graph.getSoleConsumer(nodes.at(-1), opType);
    if (!next) return [];
    nodes.push(next);
  }
  return nodes;
}

function readLayer(graph: OnnxGraph, nodes: GraphNode[]): UpsamplingLayer | null {
  const [weights, bias] = nodes.flatMap((node) => graph.getConstants(node));
  return weights?.dims[2] === 2 && bias ? { weights, bias: bias.values } : null;
}

function foldBatchNormalization(
  graph: OnnxGraph,
  { weights, bias }: UpsamplingLayer,
  node: GraphNode,
): UpsamplingLayer {
  const [gamma, beta, mean, variance] = graph.getConstants(node).map(({ values }) => values);
  const epsilon = node.attribute.find(({ name }) => name === 'epsilon')?.f ?? DEFAULT_EPSILON;
  const getScale = (channel: number): number =>
    (gamma?.[channel] ?? 1) / Math.sqrt((variance?.[channel] ?? 1) + epsilon);
  const values = weights.values.map(
    (weight, index) => weight * getScale(Math.floor(index / TAP_COUNT) % bias.length),
  );
  return {
    weights: { ...weights, values },
    bias: bias.map(
      (value, channel) =>
        (value - (mean?.[channel] ?? 0)) * getScale(channel) + (beta?.[channel] ?? 0),
    ),
  };
}

/** Returns the inputs of a 1 x 1 Conv whose output channels are [tap, channel] of `layer`. */
function addHiddenConvInputs(graph: OnnxGraph, input: string, layer: UpsamplingLayer): string[] {
  const [inputCount = 0, channelCount = 0] = layer.weights.dims;
  const values = layer.weights.values.map((_, index, source) => {
    const channel = Math.floor(index / inputCount) % channelCount;
    const tap = Math.floor(index / inputCount / channelCount);
    return source[((index % inputCount) * channelCount + channel) * TAP_COUNT + tap] ?? 0;
  });
  const bias = new Float32Array(TAP_COUNT * channelCount).map(
    (_, index) => layer.bias[index % channelCount] ?? 0,
  );
  return graph.addConvInputs(input, { dims: [bias.length, inputCount, 1, 1], values }, bias);
}

/** Returns the inputs of a 1 x 1 Conv with one output channel per pixel of a 4 x 4 block. */
function addOutputConvInputs(graph: OnnxGraph, input: string, layer: UpsamplingLayer): string[] {
  const [channelCount = 0] = layer.weights.dims;
  const inputCount = TAP_COUNT * channelCount;
  const bias = new Float32Array(BLOCK_SIZE ** 2).fill(layer.bias[0] ?? 0);
  const values = new Float32Array(bias.length * inputCount);
  for (let pixel = 0; pixel < bias.length; pixel++) {
    const row = Math.floor(pixel / BLOCK_SIZE);
    const column = pixel % BLOCK_SIZE;
    const firstTap = 2 * Math.floor(row / 2) + Math.floor(column / 2);
    const secondTap = 2 * (row % 2) + (column % 2);
    for (let channel = 0; channel < channelCount; channel++) {
      values[pixel * inputCount + firstTap * channelCount + channel] =
        layer.weights.values[channel * TAP_COUNT + secondTap] ?? 0;
    }
  }
  return graph.addConvInputs(input, { dims: [bias.length, inputCount, 1, 1], values }, bias);
}

/**
 * The detector ends with two ConvTranspose layers that each double the resolution. Their kernels
 * do not overlap, so both can run as 1 x 1 convolutions before a single DepthToSpace.
 */
export function fuseUpsamplingHead(graph: OnnxGraph): void {
  const nodes = matchHead(graph);
  const [firstConv, , normalization] = nodes;
  const firstLayer = readLayer(graph, nodes.slice(0, 2));
  const secondLayer = readLayer(graph, nodes.slice(-3));
  if (!firstConv || !normalization || !firstLayer || secondLayer?.bias.length !== 1) return;
  const hiddenLayer = foldBatchNormalization(graph, firstLayer, normalization);
  const input = addHiddenConvInputs(graph, graph.getVariableInput(firstConv), hiddenLayer);
  const attribute = [createIntAttribute('blocksize', BLOCK_SIZE)];
  graph.replaceNodes(nodes, [
    { opType: 'Conv', input, output: ['head_hidden'] },
    { opType: 'Relu', input: ['head_hidden'], output: ['head_relu'] },
    {
      opType: 'Conv',
      input: addOutputConvInputs(graph, 'head_relu', secondLayer),
      output: ['head_logits'],
    },
    { opType: 'Sigmoid', input: ['head_logits'], output: ['head_scores'] },
    { opType: 'DepthToSpace', input: ['head_scores'], attribute },
  ]);
}
