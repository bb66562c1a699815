import { z } from 'zod';

import { buyerProfileInputSchema, buyerProfileSchema } from './buyer-profile';
import { idParamsSchema, noContentResponse, type Endpoint } from '../api/endpoint';

export const buyerProfileEndpoints = {
  list: {
    method: 'GET',
    url: '/buyer-profiles',
    schema: {
      summary: 'List buyer profiles',
      response: { 200: z.object({ buyerProfiles: z.array(buyerProfileSchema) }) },
    },
  },
  create: {
    method: 'POST',
    url: '/buyer-profiles',
    schema: {
      summary: 'Create a buyer profile',
      body: buyerProfileInputSchema,
      response: { 200: buyerProfileSchema },
    },
  },
  update: {
    method: 'PATCH',
    url: '/buyer-profiles/:id',
    schema: {
      summary: 'Edit a buyer profile or make it the default',
      params: idParamsSchema,
      body: buyerProfileInputSchema.partial(),
      response: { 200: buyerProfileSchema },
    },
  },
  delete: {
    method: 'DELETE',
    url: '/buyer-profiles/:id',
    schema: {
      summary: 'Delete a buyer profile',
      params: idParamsSchema,
      response: noContentResponse,
    },
  },
} as const satisfies Record<string, Endpoint>;
