import {z} from 'zod';
import type {EndpointTable} from '../endpoint';
import {idSchema} from '../fields';

export const mediaEndpoints = {
  uploadMedia: {
    method: 'POST',
    path: '/media',
    access: 'user',
    summary:
      'Stores a head shot or message photo, re-encoded without metadata.',
    uploadField: 'file',
    response: z.object({key: idSchema}),
  },
  getMedia: {
    method: 'GET',
    path: '/media/:key',
    access: 'user',
    summary: 'Serves an image that the caller may see.',
    request: z.object({
      key: idSchema,
      size: z.enum(['full', 'thumbnail']).default('full'),
    }),
  },
} as const satisfies EndpointTable;
