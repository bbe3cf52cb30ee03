import { isUnderway, type Delivery } from '@multipush/contract/deliveries';
import { describeDelivery } from '../../delivery/describe.ts';
import type { SendReply } from '@multipush/contract/send';
import type { Unsent } from '../../http/api.ts';
import { SECOND, withDeadline } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { selectDeliveries } from '../deliveries/queries.ts';

const lacksResult = (delivery: Unsent<Delivery>) => isUnderway(delivery) && !delivery.error;

/** The deliveries once each has had its first result, or as they stand when the time is up. */
export async function awaitFirstResults(
  { db, hub, clock, report }: Pick<Parts, 'db' | 'hub' | 'clock' | 'report'>,
  sent: SendReply,
  seconds: number,
) {
  let deliveries: Unsent<Delivery>[] = sent.deliveries;
  if (!deliveries.some(lacksResult)) return deliveries;

  async function follow(deadline: AbortSignal) {
    const { userId } = await db
      .selectFrom('messages')
      .select('userId')
      .where('id', '=', sent.id)
      .executeTakeFirstOrThrow();
    let news = Promise.withResolvers<void>();
    deadline.addEventListener('abort', () => news.resolve());
    const stopWatching = hub.watch(userId, ({ type }) => type !== 'inbox' && news.resolve());
    try {
      do {
        news = Promise.withResolvers();
        deliveries = (await selectDeliveries(db).where('messageId', '=', sent.id).execute()).map(describeDelivery);
        if (!deliveries.some(lacksResult) || deadline.aborted) return;
        await news.promise;
      } while (!deadline.aborted);
    } finally {
      stopWatching();
    }
  }

  // The send is committed, so it must not be answered with an error.
  await withDeadline(clock, follow, seconds * SECOND).catch((error) => report(error, 'waiting for results'));
  return deliveries;
}
