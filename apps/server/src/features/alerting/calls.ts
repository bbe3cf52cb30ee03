// A call's attempt ends when its provider says how the call did. We ask, so that no provider has to reach this server.
import type { Reason } from '@multipush/contract/reasons';
import type { Core } from '../../core.ts';
import { jsonStatement, statement, type Db } from '../../db/database.ts';
import type { Delivery, NewDelivery } from '../../delivery/delivery.ts';
import { recordResults } from '../../delivery/queue.ts';
import { resultOf } from '../../delivery/result.ts';
import { currentTime, MINUTE, SECOND, withDeadline } from '../../outside/clock.ts';
import { rejected, type Outcome } from '../../outside/outcome.ts';
import type { CallReport, PlacedCall } from '../../outside/voice/voice-sender.ts';
import type { Parts } from '../../parts.ts';
import { refundQuota } from '../quotas/quotas.ts';

const CHECK_INTERVAL = 5 * SECOND;
/** Longer than a call can ring and last, and its record take to appear. */
const REPORT_TIMEOUT = 5 * MINUTE;
/** Providers charge nothing for these. */
const UNCONNECTED = new Set<Reason['code']>(['call_unanswered', 'call_busy', 'call_failed']);

type Ringing = Delivery & { note: Reason | null; placedAt: string };

const selectPlaced = statement<{ id: string; placedAt: Date }>(
  "select provider_message_id as id, min(updated_at) as placed_at from deliveries where waits_for = 'report' group by 1",
);

const selectOngoing = statement<Pick<Delivery, 'alertId' | 'targetId'>>(
  "select alert_id, target_id from deliveries where waits_for = 'report' and updated_at > $1",
);

// A digest is one call for several.
const lockDeliveries = jsonStatement<Ringing>(`
  select id, message_id as "messageId", user_id as "userId", recipient_id as "recipientId", target_id as "targetId",
    alert_id as "alertId", channel, cause, status, error, note, loudness, attempts, claim, is_outdated as "isOutdated",
    failing_since as "failingSince", updated_at as "placedAt"
  from deliveries where provider_message_id = $1 and waits_for = 'report' order by alert_id, id for no key update`);

/** A step may repeat sooner than a call ends, and its calls must not pile up behind one about the same alert. */
export async function exceptOngoingCalls(tx: Db, time: string, pages: NewDelivery[]) {
  if (!pages.some(({ channel }) => channel === 'voice')) return pages;
  const ongoing = await selectOngoing(tx, new Date(Date.parse(time) - REPORT_TIMEOUT));
  return pages.filter(
    (page) => !ongoing.some((call) => call.alertId === page.alertId && call.targetId === page.targetId),
  );
}

function resultOfCall({ note, placedAt, ...delivery }: Ringing, ending: Outcome, now: number) {
  const after = (outcome: Outcome) => resultOf(delivery, { outcome, startedAt: Date.parse(placedAt) }, now);
  if (ending.kind === 'delivered') return after({ ...ending, note: note ?? undefined });
  const result = after(ending);
  // Someone who does not pick up is not an outage to be waited out, or their phone would ring for days.
  return result.waitsFor === 'summary'
    ? { ...result, waitsFor: undefined, dueAt: undefined, failingSince: null }
    : result;
}

/** Of two reports of one call, the first stands. */
export const endCall = ({ db, clock, metrics }: Pick<Core, 'db' | 'clock' | 'metrics'>, id: string, ending: Outcome) =>
  db.transaction().execute(async (tx) => {
    const results = (await lockDeliveries(tx, id)).map((delivery) => resultOfCall(delivery, ending, clock.now()));
    const [first] = results;
    if (!first) return;
    await recordResults(tx, currentTime(clock), results);
    if (ending.kind !== 'delivered' && UNCONNECTED.has(ending.reason.code))
      await refundQuota(tx, 'VOICE', first.recipientId ?? first.userId);
    for (const result of results) metrics.countAttempt(result);
  });

function endingOf(report: CallReport, { placedAt }: PlacedCall, now: number) {
  if (report.kind === 'ended') return report.outcome;
  const mayCome = report.kind === 'under_way' || report.kind === 'retry';
  if (mayCome && now - placedAt < REPORT_TIMEOUT) return undefined;
  return rejected({ code: 'call_unreported', cause: 'reason' in report ? report.reason : undefined });
}

export function createCallChecks(
  needs: Pick<Parts, 'db' | 'clock' | 'metrics' | 'voice' | 'background' | 'worker' | 'report'>,
) {
  const { db, clock, voice, background, worker, report } = needs;

  async function check(call: PlacedCall) {
    const said = voice
      ? await withDeadline(clock, (signal) => voice.check(call, signal))
      : rejected({ code: 'channel_unavailable' });
    const ending = endingOf(said, call, clock.now());
    if (!ending) return;
    await endCall(needs, call.id, ending);
    worker.wake();
  }

  return background.poll('checking calls', CHECK_INTERVAL, async () => {
    const calls = (await selectPlaced(db)).map(({ id, placedAt }) => ({ id, placedAt: placedAt.getTime() }));
    await Promise.all(calls.map((call) => check(call).catch((error) => report(error, 'checking a call'))));
    return false;
  });
}
