import { hasLabel, type Locator } from '../../extraction/toolkit';

/** Phrases that invoicing systems print only on red invoices. */
const RED_INVOICE_LABEL = /销项负数|\(负数\)|被红冲蓝字|对应正数发票/;

function makeNegative(amount: number | null): number | null {
  return amount !== null && amount > 0 ? -amount : amount;
}

/** OCR easily loses a minus sign, which would turn a reversal into an expense. */
export function restoreMinusSign(locate: Locator<number>): Locator<number> {
  return (page) => {
    if (page.isExact || !hasLabel(page, RED_INVOICE_LABEL)) return locate(page);
    return locate(page).map(({ value, format, ...candidate }) => ({
      ...candidate,
      value: makeNegative(value),
      format: { ...format, parse: (match) => makeNegative(format.parse(match)) },
    }));
  };
}
