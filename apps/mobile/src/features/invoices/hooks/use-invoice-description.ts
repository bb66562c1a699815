import { formatMoney, isRedInvoice, type Invoice } from '@shipiao/domain';

import { useDateFormatter, useTranslations, type Translate } from '@/i18n';

import { MARK_APPEARANCE, RISK_APPEARANCE, STATUS_APPEARANCE } from '../appearance';
import { invoiceTranslations } from '../translations';

import type { BadgeProps } from '@/components/badge';

const UNKNOWN_AMOUNT = '—';

type TranslateInvoice = Translate<typeof invoiceTranslations>;

interface InvoiceDescription {
  title: string;
  amount: string;
  detail: string;
  status: BadgeProps;
  marks: BadgeProps[];
  /** All of the above as one sentence. */
  accessibilityLabel: string;
}

function getTitle({ sellerName, origin, destination, type }: Invoice, t: TranslateInvoice): string {
  if (sellerName) return sellerName;
  if (origin && destination) return `${origin} → ${destination}`;
  return type === 'other' ? t('untitled') : t(`types.${type}`);
}

function createMark(mark: keyof typeof MARK_APPEARANCE, t: TranslateInvoice): BadgeProps {
  return { ...MARK_APPEARANCE[mark], label: t(`marks.${mark}`) };
}

function getStatus(invoice: Invoice, t: TranslateInvoice): BadgeProps {
  if (isRedInvoice(invoice)) return createMark('red', t);
  if (invoice.status === 'draft') return createMark('draft', t);
  const { verifyStatus } = invoice;
  return { ...STATUS_APPEARANCE[verifyStatus], label: t(`statuses.${verifyStatus}`) };
}

function getMarks(invoice: Invoice, t: TranslateInvoice): BadgeProps[] {
  const marks: BadgeProps[] = [];
  if (invoice.isNew) marks.push(createMark('new', t));
  if (invoice.duplicateOfId !== null) marks.push(createMark('duplicate', t));
  for (const flag of invoice.riskFlags) {
    marks.push({ ...RISK_APPEARANCE, label: t(`riskFlags.${flag}`) });
  }
  if (invoice.reimbursementId !== null) marks.push(createMark('claimed', t));
  return marks;
}

export function useInvoiceDescription(invoice: Invoice): InvoiceDescription {
  const t = useTranslations(invoiceTranslations);
  const { formatDay } = useDateFormatter();

  const title = getTitle(invoice, t);
  const amount = invoice.totalAmount === null ? UNKNOWN_AMOUNT : formatMoney(invoice.totalAmount);
  const day = invoice.issueDate === null ? t('noDate') : formatDay(invoice.issueDate);
  const status = getStatus(invoice, t);
  const marks = getMarks(invoice, t);
  const badgeLabels = [status, ...marks].map((badge) => badge.label);

  return {
    title,
    amount,
    detail: `${day} · ${t(`shortTypes.${invoice.type}`)}`,
    status,
    marks,
    accessibilityLabel: [title, amount, day, t(`types.${invoice.type}`), ...badgeLabels].join(', '),
  };
}
