import { setTimeout as sleep } from 'node:timers/promises';

import { verificationSummarySchema, type InvoiceFields } from '@shipiao/domain';

import type { SourceResponse, VerificationSource } from '@shipiao/server';

const MISMATCH_OFFSET_FEN = 1000;

function createResponse(invoice: InvoiceFields): SourceResponse {
  const { amountExclTax, taxAmount } = invoice;
  const summary = verificationSummarySchema.parse({
    ...invoice,
    lineItems: [{ name: '*示例*商品或服务', amountExclTax, taxAmount }],
  });

  switch (invoice.invoiceNumber?.slice(-4)) {
    case '9001':
      return {
        status: 'mismatch',
        summary: { ...summary, totalAmount: summary.totalAmount + MISMATCH_OFFSET_FEN },
      };
    case '9002':
      return { status: 'not_found', summary: null };
    case '9003':
      return { status: 'voided', summary };
    case '9004':
      return { status: 'red_reversed', summary };
    case '9005':
      throw new Error('Simulated service error for an invoiceNumber ending in 9005');
    default:
      return { status: 'genuine', summary };
  }
}

/** Creates a source whose response depends on the last four digits of the invoice number. */
export function createFakeVerificationSource({ latencyMs = 0 } = {}): VerificationSource {
  return {
    name: '模拟查验（仅供开发测试）',
    async verifyInvoice(invoice): Promise<SourceResponse> {
      await sleep(latencyMs);
      return createResponse(invoice);
    },
  };
}
