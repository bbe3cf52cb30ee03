import { isUnderway, type Delivery } from '@multipush/contract/deliveries';
import { describeDelivery } from '../../delivery/describe.ts';
import type { SendReply } from '@multipush/contract/send';
import type { Unsent } from '../../http/api.ts';
import { waitFor } from '../../live/wait.ts';
import { SECOND } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { selectDeliveries } from '../deliveries/queries.ts';

const lacksResult = (delivery: Unsent<Delivery>) => isUnderway(delivery) && !delivery.error;

/** The deliveries once each has had its first result, or as they stand when the time is up. */
export async function awaitFirstResults(
  { db, hub, clock, report }: Pick<Parts, 'db' | 'hub' | 'clock' | 'report'>,
  sent: SendReply,
  seconds: number,
) {
  if (!sent.deliveries.some(lacksResult)) return sent.deliveries;
  const end = clock.now() + seconds * SECOND;
  try {
    const message = db.selectFrom('messages').select('userId').where('id', '=', sent.id);
    return await waitFor(
      { hub, clock },
      {
        on: (await message.executeTakeFirstOrThrow()).userId,
        look: async () => (await selectDeliveries(db).where('messageId', '=', sent.id).execute()).map(describeDelivery),
        until: (deliveries) => (deliveries.some(lacksResult) ? end : 0),
      },
    );
  } catch (error) {
    // The send is committed, so it must not be answered with an error.
    report(error, 'waiting for results');
    return sent.deliveries;
  }
}
