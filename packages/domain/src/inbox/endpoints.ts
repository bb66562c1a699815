import { z } from 'zod';

import { inboxMessageSchema } from './inbox-message';

import type { Endpoint } from '../api/endpoint';

export const inboxEndpoints = {
  listMessages: {
    method: 'GET',
    url: '/inbox/messages',
    schema: {
      summary: 'List the most recent messages of the collection mailbox',
      response: { 200: z.object({ messages: z.array(inboxMessageSchema) }) },
    },
  },
} as const satisfies Record<string, Endpoint>;
