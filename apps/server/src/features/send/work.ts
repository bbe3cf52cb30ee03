import type { Db } from '../../db/database.ts';
import type { DeliveryQueue, DueDelivery } from '../../delivery/queue.ts';
import type { PlannedMessage } from './plan.ts';

/** What a message leaves to be done after its commit. */
export interface Work {
  message: PlannedMessage;
  due: DueDelivery[];
  unseenFailures: string[];
}

/** A caller that names its channels is told of those that fail at once. Of a default, nobody would be. */
export function workOf(message: PlannedMessage, wentByDefault: boolean): Work | undefined {
  const { userId, deliveries, escalateAt } = message;
  const due = [];
  const unseenFailures = [];
  for (const { id, status, targetId } of deliveries) {
    if (status === 'queued') due.push({ id, userId, targetId });
    else if (status === 'failed' && wentByDefault) unseenFailures.push(id);
  }
  return escalateAt || due.length > 0 || unseenFailures.length > 0 ? { message, due, unseenFailures } : undefined;
}

export async function enqueueFollowUps(tx: Db, queue: DeliveryQueue, work: Work[]) {
  const escalations = work.flatMap(({ message: { id: messageId, userId, escalateAt } }) =>
    escalateAt ? { data: { kind: 'escalation', userId, messageId } as const, startAfter: escalateAt } : [],
  );
  await queue.followUps.add(tx, escalations);
  await queue.followUpFailures(
    tx,
    work.flatMap(({ unseenFailures }) => unseenFailures),
  );
}
