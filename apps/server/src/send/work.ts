import type { Db } from '../db/database.ts';
import type { Trip } from '../delivery/express.ts';
import type { DeliveryQueue, DueDelivery } from '../delivery/queue.ts';
import type { PlannedMessage } from './plan.ts';

/** What of a message needs jobs. */
export interface Work {
  message: PlannedMessage;
  due: DueDelivery[];
  unseenFailures: string[];
}

/** Deliveries that find room on the trip need no job. */
export function workOf(message: PlannedMessage, wentByDefault: boolean, trip?: Trip): Work | undefined {
  const { userId, deliveries, escalateAt } = message;
  const due = [];
  const unseenFailures = [];
  for (const delivery of deliveries) {
    const { id, status, targetId } = delivery;
    // A caller that names its channels is told of those that fail at once. Of a default, nobody would be.
    if (status === 'failed' && wentByDefault) unseenFailures.push(id);
    if (status !== 'queued') continue;
    if (trip?.board({ id, userId, targetId })) delivery.isExpress = true;
    else due.push({ id, userId, targetId });
  }
  return escalateAt || due.length > 0 || unseenFailures.length > 0 ? { message, due, unseenFailures } : undefined;
}

export async function enqueueWork(tx: Db, queue: DeliveryQueue, work: Work[]) {
  const escalations = work.flatMap(({ message: { id: messageId, userId, escalateAt } }) =>
    escalateAt ? { data: { kind: 'escalation', userId, messageId } as const, startAfter: escalateAt } : [],
  );
  await queue.add(
    tx,
    work.flatMap(({ due }) => due),
  );
  await queue.followUps.add(tx, escalations);
  await queue.followUpFailures(
    tx,
    work.flatMap(({ unseenFailures }) => unseenFailures),
  );
}
