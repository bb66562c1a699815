import onnxProto, { type onnx } from 'onnx-proto';

import { createIntAttribute, decodeGraph } from './onnx-graph';

const { AttributeProto, TensorProto } = onnxProto.onnx;

/** From this operator set on, TopK takes its count as an input instead of an attribute. */
const TOP_K_INPUT_OPSET_VERSION = 10;

function createTopKNodes(count: number, opsetVersion: number): onnx.INodeProto[] {
  const topK = { opType: 'TopK', output: ['top_values', 'top_indexes'] };
  if (opsetVersion < TOP_K_INPUT_OPSET_VERSION) {
    return [{ ...topK, input: ['probabilities'], attribute: [createIntAttribute('k', count)] }];
  }
  const countTensor = { dims: [1], dataType: TensorProto.DataType.INT64, int64Data: [count] };
  const value = { name: 'value', type: AttributeProto.AttributeType.TENSOR, t: countTensor };
  return [
    { opType: 'Constant', output: ['top_count'], attribute: [value] },
    { ...topK, input: ['probabilities', 'top_count'] },
  ];
}

/**
 * Makes the recognizer output, for each time step, its `classCount` highest probabilities in
 * descending order followed by their class indexes. The full distribution takes 1 MB per line,
 * which forces major garbage collections during every photo.
 */
export function keepTopClasses(modelBytes: Uint8Array, classCount: number): Uint8Array {
  const graph = decodeGraph(modelBytes);
  const softmax = graph.findNodes('Softmax').at(-1);
  if (!softmax) throw new Error('modelBytes contains no Softmax node');

  const castAttribute = createIntAttribute('to', TensorProto.DataType.FLOAT);
  graph.replaceNodes(
    [softmax],
    [
      { ...softmax, output: ['probabilities'] },
      ...createTopKNodes(classCount, graph.opsetVersion),
      {
        opType: 'Cast',
        input: ['top_indexes'],
        output: ['top_classes'],
        attribute: [castAttribute],
      },
      {
        opType: 'Concat',
        input: ['top_values', 'top_classes'],
        attribute: [createIntAttribute('axis', 2)],
      },
    ],
  );
  graph.clearShapes();
  return graph.encode();
}
