import { z } from 'zod';

import { folderNameSchema, folderSchema } from './folder';
import { idParamsSchema, noContentResponse, type Endpoint } from '../api/endpoint';

export const folderEndpoints = {
  list: {
    method: 'GET',
    url: '/folders',
    schema: {
      summary: 'List folders',
      response: { 200: z.object({ folders: z.array(folderSchema) }) },
    },
  },
  create: {
    method: 'POST',
    url: '/folders',
    schema: {
      summary: 'Create a folder',
      body: z.object({ name: folderNameSchema }),
      response: { 200: folderSchema },
    },
  },
  update: {
    method: 'PATCH',
    url: '/folders/:id',
    schema: {
      summary: 'Rename, pin or unpin a folder',
      params: idParamsSchema,
      body: z.object({ name: folderNameSchema, isPinned: z.boolean() }).partial(),
      response: { 200: folderSchema },
    },
  },
  delete: {
    method: 'DELETE',
    url: '/folders/:id',
    schema: {
      summary: 'Delete a folder and move its invoices to Unfiled',
      params: idParamsSchema,
      response: noContentResponse,
    },
  },
  restore: {
    method: 'POST',
    url: '/folders/:id/restore',
    schema: {
      summary: 'Restore a deleted folder with those of its invoices that are still in Unfiled',
      params: idParamsSchema,
      response: { 200: folderSchema },
    },
  },
} as const satisfies Record<string, Endpoint>;
