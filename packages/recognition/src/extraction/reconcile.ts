import { INVOICE_FIELD_NAMES, type InvoiceFieldName } from '@shipiao/domain';

import { COMMON_CROSS_CHECKS } from './cross-checks';
import { estimateField, groupByOccurrence } from './estimate-field';

import type { Candidate, CrossCheckContext, Estimate, Finding, Layout, ValueOf } from './layout';
import type { FieldRecord } from './qr-payload';
import type { TextPage } from './text/text-page';

/** Everything that is known about one invoice. Map keys are fields and auxiliary amounts. */
export interface InvoiceEvidence {
  layout: Layout;
  pages: readonly TextPage[];
  qrRecords: readonly FieldRecord[];
  candidates: Map<string, Candidate[]>;
}

/** Leaves out the QR codes of other invoices in the photo. */
function selectOwnRecords(
  qrRecords: readonly FieldRecord[],
  layout: Layout,
  numberCandidates: readonly Candidate[],
): FieldRecord[] {
  const records = qrRecords.filter(({ fields }) => (fields.type ?? layout.type) === layout.type);
  const numbers = groupByOccurrence(numberCandidates).flatMap(([first]) => first?.value ?? []);
  const matchingRecords = records.filter(({ fields }) =>
    numbers.includes(fields.invoiceNumber ?? ''),
  );
  const isNumberPrintedTwice = new Set(numbers).size < numbers.length;
  return matchingRecords.length > 0 || isNumberPrintedTwice ? matchingRecords : records;
}

export function collectEvidence(
  layout: Layout,
  pages: readonly TextPage[],
  qrRecords: readonly FieldRecord[],
): InvoiceEvidence {
  const candidates = new Map<string, Candidate[]>();
  for (const [name, locators] of Object.entries({ ...layout.fields, ...layout.auxiliaryAmounts })) {
    candidates.set(
      name,
      pages.flatMap((page) => locators.flatMap((locate): Candidate[] => locate(page))),
    );
  }
  const ownRecords = selectOwnRecords(qrRecords, layout, candidates.get('invoiceNumber') ?? []);
  return { layout, pages, qrRecords: ownRecords, candidates };
}

function getRecordEstimates(records: readonly FieldRecord[], name: string): Estimate[] {
  const fieldName = INVOICE_FIELD_NAMES.find((candidateName) => candidateName === name);
  return records.flatMap(({ fields, confidence }) => {
    const value = fieldName ? (fields[fieldName] ?? null) : null;
    return value === null ? [] : [{ value, confidence }];
  });
}

function estimateFields(evidence: InvoiceEvidence, findings: Finding[]): Map<string, Estimate[]> {
  const isExact = evidence.pages.every((page) => page.isExact);
  return new Map(
    [...evidence.candidates].map(([name, candidates]) => [
      name,
      estimateField({
        isExact,
        candidates,
        recordEstimates: getRecordEstimates(evidence.qrRecords, name),
        findings: findings.filter(({ field }) => field === name),
      }),
    ]),
  );
}

/**
 * Returns the estimates of each field of the layout. Cross-checks see only the estimates made
 * without cross-checks, so a value never confirms itself through another field.
 */
export function reconcileFields(evidence: InvoiceEvidence): Map<string, Estimate[]> {
  const directEstimates = estimateFields(evidence, []);
  // `Layout` ties the value type of each locator to its field name, which a Map cannot express.
  const context: CrossCheckContext = {
    pages: evidence.pages,
    getEstimates: <Name extends InvoiceFieldName>(name: Name) =>
      (directEstimates.get(name) ?? []) as Estimate<ValueOf<Name>>[],
    getAmountEstimates: (name) => (directEstimates.get(name) ?? []) as Estimate<number>[],
  };
  const crossChecks = [...COMMON_CROSS_CHECKS, ...(evidence.layout.crossChecks ?? [])];
  return estimateFields(
    evidence,
    crossChecks.flatMap((crossCheck) => crossCheck(context)),
  );
}
