import { readFile } from 'node:fs/promises';

import { decodeImage } from '@shipiao/documents';
import { createRecognizer } from '@shipiao/recognition';
import { expect, test } from 'vitest';

import { decodeGraph } from '../../packages/recognition/src/ocr/graph/onnx-graph';
import { optimizeModel } from '../../packages/recognition/src/ocr/graph/optimize-model';
import { keepTopClasses } from '../../packages/recognition/src/ocr/graph/top-classes';
import { sampleBox } from '../../packages/recognition/src/ocr/image-sampler';
import { createModel } from '../../packages/recognition/src/ocr/inference';
import { getModelPaths } from '../../packages/recognition/src/ocr/models';
import { toImageBox, getImageBox } from '../../packages/recognition/src/ocr/oriented-box';
import { createSampleInvoice, renderPhoto } from '../fixtures';

const ticket = await decodeImage(
  await renderPhoto(createSampleInvoice('train_paper'), { paperSize: 480 }),
);

async function runModel(modelBytes: Uint8Array, size: { width: number; height: number }) {
  const box = toImageBox(getImageBox(ticket), { x: 0, y: 32, ...size });
  const model = await createModel(modelBytes);
  const output = await model.runInference(sampleBox(ticket, box, size));
  await model.dispose();
  return output;
}

test.each([
  ['detector', { width: 480, height: 256 }],
  ['orientationClassifier', { width: 192, height: 48 }],
  ['recognizer', { width: 480, height: 48 }],
])('The optimized %s has the outputs of the original', async (name, size) => {
  const modelBytes = await readFile(getModelPaths()[name]);
  const expected = await runModel(modelBytes, size);
  const actual = await runModel(optimizeModel(modelBytes), size);
  expect(expected.some((probability) => probability > 0.5)).toBe(true);
  expect(actual).toHaveLength(expected.length);
  expect(actual.every((value, index) => Math.abs(value - expected[index]) < 1e-3)).toBe(true);
});

test('The optimized detector has none of the slow operators', async () => {
  const graph = decodeGraph(optimizeModel(await readFile(getModelPaths().detector)));
  expect(['Clip', 'Div', 'ConvTranspose'].flatMap(graph.findNodes)).toEqual([]);
});

test('keepTopClasses returns the most probable class of each step of the original', async () => {
  const modelBytes = await readFile(getModelPaths().recognizer);
  const size = { width: 480, height: 48 };
  const distributions = await runModel(modelBytes, size);
  const actual = await runModel(keepTopClasses(modelBytes, 1), size);

  const stepCount = actual.length / 2;
  const classCount = distributions.length / stepCount;
  const expected = Array.from({ length: stepCount }, (_, index) => {
    const step = distributions.subarray(index * classCount, (index + 1) * classCount);
    const maximum = Math.max(...step);
    return [expect.closeTo(maximum, 4), step.indexOf(maximum)];
  });
  expect([...actual]).toEqual(expected.flat());
});

test('The result does not depend on threadCount', async () => {
  const photo = await renderPhoto(createSampleInvoice('vat_ordinary'));
  const results = [];
  for (const threadCount of [1, 2]) {
    const recognizer = await createRecognizer({ threadCount });
    results.push(await recognizer.recognize(photo));
    await recognizer.dispose();
  }
  expect(results[1]).toEqual(results[0]);
});
