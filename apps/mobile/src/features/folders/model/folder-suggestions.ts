import { groupBy, type Invoice } from '@shipiao/domain';
import { millisecondsInDay } from 'date-fns/constants';

import { getIds } from '@/features/invoices/model/collections';

import { getDateSpan, type FolderSummary } from './folder-summary';

const MAX_SUGGESTION_COUNT = 3;
const MIN_SCORE = 0.25;
// The taxi to the airport or the hotel bill can fall just outside a trip's other dates.
const DATE_MARGIN_DAYS = 2;
// A date inside a folder that spans less than a week scores above 1, the maximum seller score, so
// the current trip outranks an earlier trip with the same taxi company. A month scores about 0.5.
const MAX_DATE_SCORE = 1.5;
const HALF_SCORE_SPAN_DAYS = 14;

export type SuggestionInput = Pick<Invoice, 'id' | 'sellerName' | 'issueDate' | 'travelDate'>;

interface FolderSuggestion {
  summary: FolderSummary;
  /** The stronger of the two signals. */
  reason: 'seller' | 'date';
}

function getSpendingDate(invoice: SuggestionInput): string | null {
  return invoice.travelDate ?? invoice.issueDate;
}

function toEpochDay(date: string): number {
  return Date.parse(date) / millisecondsInDay;
}

function countValues(values: readonly (string | null)[]): Map<string, number> {
  const groups = groupBy(
    values.filter((value) => value !== null),
    (value) => value,
  );
  return new Map(Array.from(groups, ([value, group]) => [value, group.length]));
}

type Scorer = (folderInvoices: readonly Invoice[]) => number;

/** Each input scores the share of its seller's filed invoices that the folder holds. */
function createSellerScorer(
  inputs: readonly SuggestionInput[],
  filedInvoices: readonly Invoice[],
): Scorer {
  const inputCounts = countValues(inputs.map((input) => input.sellerName));
  const filedCounts = countValues(filedInvoices.map((invoice) => invoice.sellerName));
  const getWeight = (sellerName: string | null): number =>
    sellerName ? (inputCounts.get(sellerName) ?? 0) / (filedCounts.get(sellerName) ?? 1) : 0;

  return (folderInvoices) =>
    folderInvoices.reduce((score, invoice) => score + getWeight(invoice.sellerName), 0);
}

/** Each input whose date is in the folder's span scores more the shorter that span is. */
function createDateScorer(inputs: readonly SuggestionInput[]): Scorer {
  const inputDays = Array.from(countValues(inputs.map(getSpendingDate)), ([date, count]) => ({
    day: toEpochDay(date),
    count,
  }));

  return (folderInvoices) => {
    const span = getDateSpan(folderInvoices.map(getSpendingDate));
    if (!span) return 0;
    const firstDay = toEpochDay(span.from);
    const lastDay = toEpochDay(span.to);
    const matchCount = inputDays
      .filter(({ day }) => day >= firstDay - DATE_MARGIN_DAYS && day <= lastDay + DATE_MARGIN_DAYS)
      .reduce((sum, { count }) => sum + count, 0);
    return (matchCount * MAX_DATE_SCORE) / (1 + (lastDay - firstDay) / HALF_SCORE_SPAN_DAYS);
  };
}

/** Ranks the folders that `inputs` probably belong in, by their sellers and dates. */
export function suggestFolders(
  inputs: readonly SuggestionInput[],
  summaries: readonly FolderSummary[],
): FolderSuggestion[] {
  if (inputs.length === 0) return [];

  // An invoice is not evidence for the folder that it is being moved out of.
  const inputIds = new Set(getIds(inputs));
  const candidates = summaries.map((summary) => ({
    summary,
    invoices: summary.invoices.filter((invoice) => !inputIds.has(invoice.id)),
  }));
  const filedInvoices = candidates.flatMap((candidate) => candidate.invoices);
  const getSellerScore = createSellerScorer(inputs, filedInvoices);
  const getDateScore = createDateScorer(inputs);

  return candidates
    .map(({ summary, invoices }) => {
      const sellerScore = getSellerScore(invoices);
      const dateScore = getDateScore(invoices);
      const reason: FolderSuggestion['reason'] = sellerScore >= dateScore ? 'seller' : 'date';
      return { summary, reason, score: (sellerScore + dateScore) / inputs.length };
    })
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_SUGGESTION_COUNT);
}
