import {
  getVerificationInputNames,
  SOURCE_STATUSES,
  verificationSummarySchema,
} from '@shipiao/domain';
import got from 'got';
import { z } from 'zod';

import type { SourceResponse, VerificationSource } from './verification-source';

const GATEWAY_TIMEOUT_MS = 15_000;

const gatewayResponseSchema = z
  .object({
    status: z.enum(SOURCE_STATUSES),
    summary: verificationSummarySchema.nullable().default(null),
  })
  // An ordinary invoice is looked up without an amount, so only the summary exposes a forged one.
  .refine(({ status, summary }) => status !== 'genuine' || summary !== null, {
    error: 'summary is required when status is "genuine"',
  });

interface GatewayOptions {
  url: string;
  /** Sent as a bearer token. */
  token?: string;
  /** Defaults to the host name of `url`. */
  name?: string;
  timeoutMs?: number;
}

/** Creates the client of the operator's gateway. The contract is in docs/verification.md. */
export function createGatewaySource({
  url,
  token,
  name = new URL(url).hostname,
  timeoutMs = GATEWAY_TIMEOUT_MS,
}: GatewayOptions): VerificationSource {
  return {
    name,
    async verifyInvoice(invoice): Promise<SourceResponse> {
      const inputs = getVerificationInputNames(invoice).map((field) => [field, invoice[field]]);
      const responseBody = await got
        .post(url, {
          json: { type: invoice.type, ...Object.fromEntries(inputs) },
          headers: token === undefined ? {} : { authorization: `Bearer ${token}` },
          timeout: { request: timeoutMs },
          followRedirect: false,
        })
        .json();
      return gatewayResponseSchema.parse(responseBody);
    },
  };
}
