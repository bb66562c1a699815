import { EMPTY_INVOICE_FIELDS } from '@shipiao/domain';
import fastify from 'fastify';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createGatewaySource } from './gateway-source';

const lookupInputs = {
  type: 'vat_ordinary',
  invoiceCode: '033002500104',
  invoiceNumber: '20250001',
  issueDate: '2025-03-01',
  checkCodeLast6: '123456',
};
const invoice = {
  ...EMPTY_INVOICE_FIELDS,
  ...lookupInputs,
  totalAmount: 10600,
  buyerName: '示例公司',
};

async function startGateway(handler, sourceOptions = {}) {
  const gateway = fastify({ forceCloseConnections: true }).post('/verify', handler);
  onTestFinished(() => gateway.close());
  const origin = await gateway.listen({ host: '127.0.0.1', port: 0 });
  return createGatewaySource({ url: `${origin}/verify`, ...sourceOptions });
}

describe('gateway source', () => {
  it('sends the lookup inputs and no other invoice content', async () => {
    const handler = vi.fn(async () => ({ status: 'not_found' }));
    const source = await startGateway(handler);
    await source.verifyInvoice(invoice);
    expect(handler.mock.calls[0][0].body).toEqual(lookupInputs);
  });

  it('authenticates with the bearer token', async () => {
    const handler = vi.fn(async () => ({ status: 'not_found' }));
    const source = await startGateway(handler, { token: 'secret' });
    await source.verifyInvoice(invoice);
    expect(handler.mock.calls[0][0].headers.authorization).toBe('Bearer secret');
  });

  it('fills in the summary fields that the gateway omits', async () => {
    const source = await startGateway(async () => ({
      status: 'genuine',
      summary: { totalAmount: 10600 },
    }));
    expect(await source.verifyInvoice(invoice)).toMatchObject({
      status: 'genuine',
      summary: { totalAmount: 10600, sellerName: null, lineItems: [] },
    });
  });

  it('rejects a genuine status without a summary', async () => {
    const source = await startGateway(async () => ({ status: 'genuine' }));
    await expect(source.verifyInvoice(invoice)).rejects.toThrow('summary is required');
  });

  it('does not retry an error status, since a retry would spend an official check', async () => {
    const handler = vi.fn((_request, reply) => reply.code(503).send());
    const source = await startGateway(handler);
    await expect(source.verifyInvoice(invoice)).rejects.toThrow('503');
    expect(handler).toHaveBeenCalledOnce();
  });

  it('rejects after timeoutMs without a response', async () => {
    const source = await startGateway(() => new Promise(() => undefined), { timeoutMs: 50 });
    await expect(source.verifyInvoice(invoice)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });
});
