import type { InboxItem, KeptMessage } from '@multipush/contract/inbox';
import type { Replica } from './replica.ts';
import type { Write } from './writes.ts';

/** All that is kept besides the rows. */
export interface InboxHead {
  userId: string;
  position?: Omit<Replica, 'items'>;
  pending: Write[];
}

export interface InboxCache {
  /** Only a cache that outlives the page is worth filling ahead for offline reading. */
  isDurable: boolean;
  /** The items come newest first. */
  load(): Promise<{ head: InboxHead | undefined; items: InboxItem[] }>;
  /**
   * Stores all of it or none, so that the cursor never runs ahead of the rows.
   * A changed row keeps its body, unless it is also among the removed.
   */
  commit(change: { head: InboxHead; changed: InboxItem[]; removedIds: string[] }): Promise<void>;
  /** Newest first. */
  idsWithoutBody(): Promise<string[]>;
  /** Newest first: those whose bodies, as JSON with its ASCII in lower case, hold this text. */
  idsWithText(text: string): Promise<string[]>;
  /** Skips any message whose row has gone. */
  saveBodies(messages: KeptMessage[]): Promise<void>;
  readBody(id: string): Promise<KeptMessage | undefined>;
  wipe(): Promise<void>;
}
