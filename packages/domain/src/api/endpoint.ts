import { z } from 'zod';

import { MAX_BULK_INVOICE_COUNT } from '../limits';

/**
 * The contract of one JSON call. It has the shape of Fastify's route options, so the server
 * registers it as it is, and the app's API client derives its request and response types from it.
 */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  url: string;
  schema: {
    summary: string;
    params?: z.ZodType;
    querystring?: z.ZodType;
    body?: z.ZodType;
    response: { 200: z.ZodType } | { 204: z.ZodType };
  };
}

type RequestPart<E extends Endpoint> = keyof E['schema'] & ('params' | 'querystring' | 'body');

export type EndpointRequest<E extends Endpoint> = {
  [Part in RequestPart<E>]: z.input<E['schema'][Part]>;
};

export type EndpointResponse<E extends Endpoint> = E['schema']['response'] extends {
  200: infer Schema;
}
  ? z.output<Schema>
  : undefined;

export const noContentResponse = { 204: z.undefined() };
export const idParamsSchema = z.object({ id: z.uuid() });
export const invoiceIdsSchema = z.array(z.uuid()).max(MAX_BULK_INVOICE_COUNT);
