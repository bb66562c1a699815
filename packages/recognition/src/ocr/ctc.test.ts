import { expect, test } from 'vitest';

import { createVocabulary, decodeGreedy, decodeWithAlphabet, TOP_CLASS_COUNT } from './ctc';

const vocabulary = createVocabulary(['0', '8']);

function createStep(probabilities, classes) {
  return [probabilities, classes].flatMap((values) =>
    Array.from({ length: TOP_CLASS_COUNT }, (_, index) => values[index] ?? 0),
  );
}

/** Each character of `path` is the most probable class of one step; "-" is the blank. */
function decodePath(path: string, stepProbabilities: number[] = []) {
  const steps = [...path].flatMap((symbol, index) =>
    createStep([stepProbabilities[index] ?? 1], ['-08'.indexOf(symbol)]),
  );
  return decodeGreedy({ steps: Float32Array.from(steps), vocabulary });
}

test('repeated steps are one symbol unless a blank separates them', () => {
  expect(decodePath('00-0-88').map(({ text }) => text)).toEqual(['0', '0', '8']);
});

test('a symbol is positioned at the middle of its steps', () => {
  expect(decodePath('-88-')).toMatchObject([{ position: 0.5 }]);
});

test('a symbol has the highest probability of its steps', () => {
  expect(decodePath('88', [0.375, 0.75])).toMatchObject([{ confidence: 0.75 }]);
});

test('an alphabet replaces a symbol with its most probable member, at that probability', () => {
  const steps = Float32Array.from(createStep([0.625, 0.25], [2, 1]));
  expect(decodeWithAlphabet({ steps, vocabulary }, '0')).toMatchObject([
    { text: '0', confidence: 0.25 },
  ]);
});

test('a symbol that resembles no member of the alphabet is kept with confidence 0', () => {
  const steps = Float32Array.from(createStep([1], [2]));
  expect(decodeWithAlphabet({ steps, vocabulary }, '0')).toMatchObject([{ confidence: 0 }]);
});
