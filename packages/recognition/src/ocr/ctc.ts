/** How many classes the recognizer returns per time step. The others count as impossible. */
export const TOP_CLASS_COUNT = 16;

/** The most probable classes, in descending order. */
interface TimeStep {
  probabilities: Float32Array;
  classes: Float32Array;
}

/** The recognizer's output for one line. */
interface CtcOutput {
  /** The probabilities and then the classes of each time step. */
  steps: Float32Array;
  vocabulary: Vocabulary;
}

export interface Vocabulary {
  /** The text of each output class. */
  symbols: string[];
  /** The classes of each NFKC-normalized symbol, so that "¥" also finds "￥". */
  classesBySymbol: Map<string, number[]>;
}

export interface DecodedSymbol {
  text: string;
  /** The middle of the time steps that emitted the symbol, as a fraction of the line's width. */
  position: number;
  confidence: number;
}

interface Prediction {
  text: string;
  probability: number;
}

const BLANK = '';
const SPACE = ' ';

/** PP-OCR's classes are the CTC blank, the dictionary's entries and a space. */
export function createVocabulary(dictionaryEntries: readonly string[]): Vocabulary {
  const symbols = [BLANK, ...dictionaryEntries, SPACE];
  const classesBySymbol = new Map<string, number[]>();
  symbols.forEach((symbol, classIndex) => {
    const key = symbol.normalize('NFKC');
    classesBySymbol.set(key, [...(classesBySymbol.get(key) ?? []), classIndex]);
  });
  return { symbols, classesBySymbol };
}

function splitSteps({ steps }: CtcOutput): TimeStep[] {
  const stepLength = 2 * TOP_CLASS_COUNT;
  return Array.from({ length: steps.length / stepLength }, (_, stepIndex) => {
    const step = steps.subarray(stepIndex * stepLength, (stepIndex + 1) * stepLength);
    return {
      probabilities: step.subarray(0, TOP_CLASS_COUNT),
      classes: step.subarray(TOP_CLASS_COUNT),
    };
  });
}

function getClasses(vocabulary: Vocabulary, symbol: string): number[] {
  return vocabulary.classesBySymbol.get(symbol.normalize('NFKC')) ?? [];
}

function getSeparatorClasses(vocabulary: Vocabulary): number[] {
  return [...getClasses(vocabulary, BLANK), ...getClasses(vocabulary, SPACE)];
}

function sumProbabilities(step: TimeStep, classes: readonly number[]): number {
  return classes.reduce(
    (sum, classIndex) => sum + (step.probabilities[step.classes.indexOf(classIndex)] ?? 0),
    0,
  );
}

function getBestClass({ classes }: TimeStep): number {
  return classes[0] ?? 0;
}

/** Merges repeated predictions and removes blanks. */
function collapsePredictions(predictions: readonly Prediction[]): DecodedSymbol[] {
  const symbols: DecodedSymbol[] = [];
  predictions.forEach(({ text, probability }, stepIndex) => {
    if (text === BLANK) return;
    const lastSymbol = symbols.at(-1);
    if (lastSymbol && predictions[stepIndex - 1]?.text === text) {
      lastSymbol.position += 0.5 / predictions.length;
      lastSymbol.confidence = Math.max(lastSymbol.confidence, probability);
    } else {
      const position = (stepIndex + 0.5) / predictions.length;
      symbols.push({ text, position, confidence: probability });
    }
  });
  return symbols;
}

export function decodeGreedy(output: CtcOutput): DecodedSymbol[] {
  const predictions = splitSteps(output).map((step) => ({
    text: output.vocabulary.symbols[getBestClass(step)] ?? BLANK,
    probability: step.probabilities[0] ?? 0,
  }));
  return collapsePredictions(predictions);
}

/**
 * Replaces each predicted symbol with the most probable one in `alphabet`. Confidences are not
 * renormalized, so a replacement that the model finds unlikely has a low confidence.
 */
export function decodeWithAlphabet(output: CtcOutput, alphabet: string): DecodedSymbol[] {
  const { vocabulary } = output;
  const separatorClasses = getSeparatorClasses(vocabulary);
  const candidates = [...alphabet].map((text) => ({ text, classes: getClasses(vocabulary, text) }));
  const predictions = splitSteps(output).map((step) => {
    let best = { text: BLANK, probability: 0 };
    if (separatorClasses.includes(getBestClass(step))) return best;
    for (const { text, classes } of candidates) {
      const probability = Math.min(sumProbabilities(step, classes), 1);
      if (best.text === BLANK || probability > best.probability) best = { text, probability };
    }
    return best;
  });
  return collapsePredictions(predictions);
}
