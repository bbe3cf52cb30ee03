import { z } from 'zod';
import type { Reason } from '@multipush/contract/reasons';

/** An id that is safe to store and to put in a path. */
export const ProviderId = z.string().regex(/^[\w-]{1,128}$/);

/** What a provider's callback says of one address. */
export interface Contact {
  kind: 'contact';
  address: string;
  /** Why it can no longer be reached, or null if it can. */
  problem: Reason | null;
  /** Text that may hold a binding code. */
  text?: string;
}
