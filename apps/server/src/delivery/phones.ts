/**
 * An API key that is marked as a phone is a device while it has a subscription open. That may be on any process, so
 * the worker announces a ring to it, and counts the phone as rung only once that process has answered.
 */
import type { LiveEvent } from '@multipush/contract/live';
import { hasTag } from '@multipush/contract/tags';
import type { Core } from '../core.ts';
import { statement, withUserLock, type Db } from '../db/database.ts';
import { announce } from '../live/announce.ts';
import type { Hub } from '../live/hub.ts';
import { SECOND } from '../outside/clock.ts';

export interface Phone {
  /** Of its connection. */
  id: string;
  userId: string;
  keyId: string;
  /** Null for the whole inbox. */
  tags: string[] | null;
}

export interface PhoneRing {
  deliveryId: string;
  messageId: string;
}

export type PhoneEvent = LiveEvent | ({ type: 'ring' } & PhoneRing) | { type: 'rang'; phoneId: string };
export type PhoneNeeds = Pick<Core, 'db' | 'clock'> & { hub: Hub };

const ANSWER_TIMEOUT = 10 * SECOND;

/** SQL for the phones of the row of `users` called `u`. */
export const PHONES_OF_ACCOUNT =
  'select id, user_id as "userId", key_id as "keyId", tags from phone_connections where user_id = u.id';

const insert = statement(
  'insert into phone_connections (id, user_id, key_id, tags) select $1, user_id, id, $3 from api_keys where id = $2',
);
const select = statement('select from phone_connections where id = $1');
const remove = statement('delete from phone_connections where id = $1');

export const addPhone = (db: Db, { id, userId, keyId, tags }: Phone) =>
  withUserLock(db, userId, (tx) => insert(tx, id, keyId, tags));
export const hasPhone = async (db: Db, { id }: Phone) => (await select(db, id)).length > 0;
export const removePhone = (db: Db, { id, userId }: Phone) => withUserLock(db, userId, (tx) => remove(tx, id));

export const getsMessage = (phone: Phone, tags: string[] | null | undefined) =>
  phone.tags?.some((tag) => hasTag(tags, tag)) ?? true;

export const answerRing = (db: Db, phone: Phone, { deliveryId }: PhoneRing) =>
  announce(db, [deliveryId], { type: 'rang', phoneId: phone.id });

/** Tells whether it rang. One that did not is no longer a device, and its connection is closed if it still has one. */
export async function ringPhone({ db, clock, hub }: PhoneNeeds, phone: Phone, ring: PhoneRing) {
  const answer = Promise.withResolvers<boolean>();
  const timer = clock.setTimeout(() => answer.resolve(false), ANSWER_TIMEOUT);
  const stopWatching = hub.watch(ring.deliveryId, (event: PhoneEvent) => {
    if (event.type === 'rang' && event.phoneId === phone.id) answer.resolve(true);
  });
  try {
    await announce(db, [phone.id], { type: 'ring', ...ring });
    if (await answer.promise) return true;
    await removePhone(db, phone);
    return false;
  } finally {
    clock.clearTimeout(timer);
    stopWatching();
  }
}
