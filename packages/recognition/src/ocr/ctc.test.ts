import { expect, test } from 'vitest';

import { createVocabulary, decodeGreedy, decodeWithAlphabet } from './ctc';

const vocabulary = createVocabulary(['0', '8']);

/** Each character of `path` is the most probable class of one step; "-" is the blank. */
function decodePath(path: string, stepProbabilities: number[] = []) {
  const steps = [...path].flatMap((symbol, index) => {
    const probability = stepProbabilities[index] ?? 1;
    return [...'-08 '].map((each) => (each === symbol ? probability : (1 - probability) / 3));
  });
  return decodeGreedy({ probabilities: Float32Array.from(steps), vocabulary });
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
  const probabilities = Float32Array.from([0.125, 0.25, 0.625, 0, 1, 0, 0, 0]);
  expect(decodeWithAlphabet({ probabilities, vocabulary }, '0')).toMatchObject([
    { text: '0', confidence: 0.25 },
  ]);
});
