import {z} from 'zod';
import {emptySchema, type Endpoint} from './endpoint';

export const SERVER_ENDPOINTS = {
  /** Succeeds once the server can generate. */
  getHealth: {
    method: 'get',
    path: '/health',
    access: 'public',
    request: emptySchema,
    response: emptySchema,
  },
  /** `voiceCredit` is null for the bundled voice, which the app always credits. */
  getCredits: {
    method: 'get',
    path: '/credits',
    access: 'public',
    request: emptySchema,
    response: z.object({voiceCredit: z.string().nullable()}),
  },
} as const satisfies Record<string, Endpoint>;
