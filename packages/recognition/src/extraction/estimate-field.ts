import { containsCenter } from './rects';

import type { Candidate, Estimate, FieldValue, Finding } from './layout';

/** The confidence of a single recognition never exceeds this. */
export const MAX_OCR_CONFIDENCE = 0.995;
const MAX_OCCURRENCE_CONFIDENCE = 0.999;
const EXACT_TEXT_CONFIDENCE = 1 - 1e-7;
const MAX_DERIVATION_CONFIDENCE = 0.995;
const MAX_UNPRINTED_CONFIDENCE = 0.8;
// Recognitions of the same pixels tend to repeat an error, so each further one counts for less.
const REPEAT_DISCOUNT = 0.4;
// Independent sources that are both wrong rarely give the same wrong value.
const AGREEMENT_ODDS_FACTOR = 10;

// Text that another recognition read differently is unclear, whatever that recognition's score.
const DISSENT_ODDS = 0.5;

/** Everything that is known about one field. */
interface FieldEvidence {
  isExact: boolean;
  candidates: readonly Candidate[];
  /** Values from QR payloads. */
  recordEstimates: readonly Estimate[];
  findings: readonly Finding[];
}

function convertToOdds(probability: number): number {
  return probability / (1 - probability);
}

function isSameOccurrence(first: Candidate, second: Candidate): boolean {
  return (
    first.pageIndex === second.pageIndex &&
    (containsCenter(first.box, second.box) || containsCenter(second.box, first.box))
  );
}

/** Groups the candidates that were recognized from the same printed text. */
export function groupByOccurrence(candidates: readonly Candidate[]): Candidate[][] {
  const occurrences: Candidate[][] = [];
  for (const candidate of candidates) {
    const occurrence = occurrences.find(([first]) => first && isSameOccurrence(first, candidate));
    if (occurrence) occurrence.push(candidate);
    else occurrences.push([candidate]);
  }
  return occurrences;
}

/** Combines the recognitions of one occurrence that agree on a value. */
function getOccurrenceConfidence(recognitions: readonly Candidate[], isExact: boolean): number {
  if (isExact) return EXACT_TEXT_CONFIDENCE;
  // Several locators may return the same recognition, which counts once.
  const confidences = [...new Set(recognitions.map(({ confidence }) => confidence))];
  const errorProbability = confidences
    .sort((first, second) => second - first)
    .map((confidence) => 1 - Math.min(confidence, MAX_OCR_CONFIDENCE))
    .reduce((product, error, index) => product * error ** (REPEAT_DISCOUNT ** index), 1);
  return Math.min(1 - errorProbability, MAX_OCCURRENCE_CONFIDENCE);
}

interface Support {
  value: FieldValue;
  /** The odds that the value was recognized correctly. */
  odds: number;
  /** The probability that at least one source of the value belongs to this field. */
  weight: number;
}

/** Returns one entry for each independent source of `value`. */
function collectSources(value: FieldValue, evidence: FieldEvidence): Support[] {
  const occurrences = groupByOccurrence(evidence.candidates.filter((item) => item.value === value));
  const sources = occurrences.map((recognitions) => ({
    confidence: getOccurrenceConfidence(recognitions, evidence.isExact),
    weight: Math.max(...recognitions.map(({ weight }) => weight)),
  }));

  const record = evidence.recordEstimates.find((item) => item.value === value);
  if (record) sources.push({ confidence: record.confidence, weight: 1 });

  const derivationConfidences = evidence.findings.flatMap((finding) =>
    finding.value === value && 'confidence' in finding ? [finding.confidence] : [],
  );
  if (derivationConfidences.length > 0) {
    const confidence = Math.min(Math.max(...derivationConfidences), MAX_DERIVATION_CONFIDENCE);
    sources.push({ confidence, weight: sources.length > 0 ? 1 : MAX_UNPRINTED_CONFIDENCE });
  }
  return sources.map(({ confidence, weight }) => ({
    value,
    weight,
    odds: convertToOdds(confidence),
  }));
}

function computeSupport(value: FieldValue, evidence: FieldEvidence): Support {
  const sources = collectSources(value, evidence);
  const oddsFactor = evidence.findings.reduce(
    (product, finding) =>
      finding.value === value && 'oddsFactor' in finding ? product * finding.oddsFactor : product,
    AGREEMENT_ODDS_FACTOR ** (sources.length - 1),
  );
  const odds = sources.reduce((product, source) => product * (1 + source.odds), 1) - 1;
  const weightError = sources.reduce((product, source) => product * (1 - source.weight), 1);
  const isConfirmed = evidence.findings.some(
    (finding) => finding.value === value && 'oddsFactor' in finding && finding.oddsFactor > 1,
  );
  return { value, odds: odds * oddsFactor, weight: isConfirmed ? 1 : 1 - weightError };
}

/**
 * Returns the odds with which `rival` competes against `support`. Text that is probably another
 * field is weak evidence against a better located value, however clearly it is printed.
 */
function getCompetingOdds(rival: Support, support: Support, evidence: FieldEvidence): number {
  const isPrinted = evidence.candidates.some(({ value }) => value === rival.value);
  return isPrinted && rival.weight < support.weight
    ? Math.min(rival.odds, convertToOdds(rival.weight))
    : rival.odds;
}

function countDissentingRecognitions(value: FieldValue, { candidates }: FieldEvidence): number {
  const agreeing = candidates.filter((candidate) => candidate.value === value);
  return candidates.filter(
    (candidate) =>
      candidate.value !== value &&
      candidate.text !== '' &&
      agreeing.some((other) => isSameOccurrence(candidate, other)),
  ).length;
}

/** Returns each value that the evidence supports with its probability, the most probable first. */
export function estimateField(evidence: FieldEvidence): Estimate[] {
  const values = [
    ...evidence.recordEstimates,
    ...evidence.candidates,
    ...evidence.findings.filter((finding) => 'confidence' in finding),
  ].flatMap(({ value }) => (value === null ? [] : [value]));
  const supports = [...new Set(values)].map((value) => computeSupport(value, evidence));

  return supports
    .map((support) => {
      const totalOdds = supports.reduce(
        (sum, rival) => sum + getCompetingOdds(rival, support, evidence),
        1 + DISSENT_ODDS * countDissentingRecognitions(support.value, evidence),
      );
      return { value: support.value, confidence: (support.weight * support.odds) / totalOdds };
    })
    .sort((first, second) => second.confidence - first.confidence);
}
