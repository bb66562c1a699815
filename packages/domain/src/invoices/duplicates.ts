import { isDigitalInvoiceNumber, type InvoiceFields } from './fields';

type InvoiceIdentifiers = Pick<InvoiceFields, 'invoiceCode' | 'invoiceNumber' | 'issueDate'>;

/** Invoices with equal keys are duplicates. Returns null if the fields identify no invoice. */
export function getDuplicateKey({
  invoiceCode,
  invoiceNumber,
  issueDate,
}: InvoiceIdentifiers): string | null {
  if (invoiceNumber === null) return null;
  if (isDigitalInvoiceNumber(invoiceNumber)) return invoiceNumber;
  if (invoiceCode !== null) return `${invoiceNumber} code ${invoiceCode}`;
  // Serial numbers of tickets without a code are reused, so the date is part of their identity.
  return issueDate === null ? null : `${invoiceNumber} date ${issueDate}`;
}

interface DuplicateCandidate {
  id: string;
  reimbursementId: string | null;
  /** True if the invoice is in a paid reimbursement. */
  isPaid: boolean;
  savedAt: Date | null;
  createdAt: Date;
}

function compareCandidates(left: DuplicateCandidate, right: DuplicateCandidate): number {
  return (
    Number(right.isPaid) - Number(left.isPaid) ||
    Number(left.reimbursementId === null) - Number(right.reimbursementId === null) ||
    Number(left.savedAt === null) - Number(right.savedAt === null) ||
    (left.savedAt ?? left.createdAt).getTime() - (right.savedAt ?? right.createdAt).getTime() ||
    left.id.localeCompare(right.id)
  );
}

/** Selects the copy in a reimbursement, else the earliest saved, else the earliest created. */
export function selectOriginal<Candidate extends DuplicateCandidate>(
  copies: Candidate[],
): Candidate | undefined {
  return [...copies].sort(compareCandidates)[0];
}
