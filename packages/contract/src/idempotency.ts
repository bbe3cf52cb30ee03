import { z } from 'zod';
import { IdempotencyKey } from './send.ts';

/** Spread into a signed-in route that creates something. */
export const idempotent = {
  idempotent: true,
  headers: z.object({
    'idempotency-key': IdempotencyKey.optional().describe(
      'For 24 hours, a repeat gets the first answer and creates nothing.',
    ),
  }),
} as const;
