import { z } from 'zod';
import type { Localized } from '@multipush/contract/text';
import type { BoundChannel } from './channel.ts';

/** An id that is safe to store and to put in a path. */
export const ProviderId = z.string().regex(/^[\w-]{1,128}$/);

/** What a provider's callback says of one address. */
export interface Contact {
  kind: 'contact';
  address: string;
  /** Why it can no longer be reached, or null if it can. */
  problem: string | null;
  /** Text that may hold a binding code. */
  text?: string;
}

/** Shows a binding's problem, which is stored in English, in both languages. */
export const noticeFrom =
  (known: Localized[]): NonNullable<BoundChannel['notice']> =>
  async (_target, problem) => {
    const text = known.find(({ en }) => problem?.startsWith(en));
    return text ? { text, needsAction: true } : null;
  };
