import { LRUCache } from 'lru-cache';
import { hasTag } from '@multipush/contract/tags';
import { newId } from '../../db/ids.ts';
import { addPhone, answerRing, hasPhone, removePhone } from '../../delivery/phones.ts';
import type { Phone, PhoneEvent, PhoneRing } from '../../delivery/phones.ts';
import { isKeyAlive } from '../../features/api-keys/keys.ts';
import { readAccounts } from '../../features/teams/describe.ts';
import type { AddressNeeds } from '../../files/describe.ts';
import { SECOND } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { unixTime } from '../shared/dialect.ts';
import { eventOf, type MessageEvent } from './events.ts';
import { readMessages, readPage } from './feed.ts';
import { eventForPhone, ringsOnArrival } from './phone.ts';
import type { EventStream } from './streams.ts';
import { isWholeInbox, type Subscription } from './subscription.ts';

export type FollowNeeds = AddressNeeds & Pick<Parts, 'db' | 'hub' | 'accounts' | 'background' | 'stopping'>;

/** ntfy's Android app gives up after 77 silent seconds. */
const KEEPALIVE = 45 * SECOND;

/**
 * Gives a subscriber what follows `place`, until the stream closes or a poll is done. A page is read only once the last
 * has been taken, so a slow subscriber holds no more than that.
 */
export async function follow(needs: FollowNeeds, subscription: Subscription, place: number, stream: EventStream) {
  const { db, clock, hub, background, stopping } = needs;
  const { userId, keyId, topics, tags, isPhone, isPoll, isFiltered } = subscription;
  const { closed } = stream;
  const phone: Phone | undefined = isPhone && !isPoll && !isFiltered ? { id: newId(), userId, keyId, tags } : undefined;
  /** A delivery's ring must not sound again what its message's arrival already has. */
  const sounded = new LRUCache<string, true>({ max: 500 });
  const rings: PhoneRing[] = [];
  let news = Promise.withResolvers<void>();
  let checking: Promise<void> | undefined;
  let isOpen = false;

  const signal = (event: 'open' | 'keepalive') =>
    stream.write({ id: newId(), time: unixTime(clock), event, topic: topics.join() });
  const readAccount = async () => (await readAccounts(needs, [userId])).get(userId);

  async function give(message: MessageEvent) {
    for (const topic of topics.filter((each) => isWholeInbox(each) || hasTag(message.tags, each)))
      if (subscription.passes({ ...message, topic })) await stream.write({ ...message, topic });
  }

  async function givePage() {
    const page = await readPage(db, subscription, place);
    const reader = isPhone && page.arrivals.length > 0 ? await readAccount() : undefined;
    for (const arrival of page.arrivals) {
      const isLoud = reader ? ringsOnArrival(arrival, reader, clock.now()) : false;
      if (isLoud && arrival.delivery) sounded.set(arrival.delivery.id, true);
      await give(reader ? eventForPhone(needs, arrival, reader, isLoud) : eventOf(needs, arrival));
    }
    place = page.place;
    return page.hasMore;
  }

  /** The apps drop an id that they have seen, so a message that is to ring again gets another. */
  async function sound(rung: Phone, ring: PhoneRing) {
    if (!sounded.delete(ring.deliveryId)) {
      const [[arrival], reader] = [await readMessages(db, userId, [ring.messageId]), await readAccount()];
      if (arrival && reader) {
        const event = eventForPhone(needs, arrival, reader, true);
        await give({ ...event, id: `${event.id}_${newId()}`, time: unixTime(clock) });
      }
    }
    await signal('keepalive');
    if (!closed.aborted) await answerRing(db, rung, ring);
  }

  async function closeIfRevoked() {
    if (!(await isKeyAlive(db, keyId)) || (phone && isOpen && !(await hasPhone(db, phone)))) stream.destroy();
  }

  function hear(event: PhoneEvent) {
    if (event.type === 'ring') rings.push(event);
    if (event.type !== 'changed') news.resolve();
    if (event.type === 'ready' || (event.type === 'changed' && event.subject === 'keys'))
      background.run('checking a subscriber', (checking = closeIfRevoked()));
  }

  // One that has not taken a keepalive by the time of the next is stuck, or gone.
  let isStuck = false;
  function keepAlive() {
    if (isStuck) return stream.destroy();
    isStuck = true;
    if (!isPoll) void signal('keepalive').then(() => (isStuck = false));
  }

  const timer = clock.setInterval(keepAlive, KEEPALIVE);
  const watches = [hub.watch(userId, hear), phone && hub.watch(phone.id, hear)];
  closed.addEventListener('abort', () => news.resolve());
  stopping.signal.addEventListener('abort', () => stream.destroy(), { signal: closed });
  try {
    if (stopping.signal.aborted) return;
    if (phone) await addPhone(db, phone);
    isOpen = true;
    // The key may have been revoked just before we began to watch.
    await closeIfRevoked();
    if (!isPoll) await signal('open');
    while (!closed.aborted) {
      news = Promise.withResolvers();
      // A later ring's message may come after this page.
      const ringsDue = rings.length;
      await checking;
      if (await givePage()) continue;
      if (isPoll) return stream.end();
      if (phone) for (const ring of rings.splice(0, ringsDue)) await sound(phone, ring);
      if (!closed.aborted) await news.promise;
    }
  } finally {
    if (!closed.aborted) stream.destroy();
    clock.clearInterval(timer);
    for (const stopWatching of watches) stopWatching?.();
    if (phone) background.run('forgetting a phone', removePhone(db, phone));
  }
}
