// What PagerDuty's and Opsgenie's dialects have in common.
import { memberOf } from '../../alerts/members.ts';
import { findAlertsByKey } from '../../alerts/store.ts';
import type { Db } from '../../db/database.ts';
import { acknowledgeMessage, resolveMessage } from '../../features/alerting/handle.ts';
import type { Send } from './dialect.ts';
import { fitKey, type Incoming } from './fit.ts';
import { worstOf } from './severity.ts';
import { checkToken } from './token.ts';

export type PagingNeeds = Parameters<typeof resolveMessage>[0];

const ACTS = { acknowledge: acknowledgeMessage, resolve: resolveMessage };
const MAX_MEMBERS = 1000;

export async function findOwnAlert(db: Db, token: string | undefined, key: string) {
  const caller = await checkToken(db, token);
  const [alert] = await findAlertsByKey(db, [{ sourceId: caller.tokenId, key: fitKey(key) }]);
  return { caller, alert };
}

/** Does nothing if the key has no open alert, since many checks resolve on every run that passes. */
export async function handleByKey(needs: PagingNeeds, act: keyof typeof ACTS, token: string | undefined, key: string) {
  const { caller, alert } = await findOwnAlert(needs.db, token, key);
  if (alert && alert.state !== 'resolved') await ACTS[act](needs, caller, alert.messageId);
}

/** What is to change in an alert's latest message, if anything. */
export type Revision = (latest: Incoming) => Partial<Parameters<Send>[0]> | undefined;

/** Repeats an open alert's latest message with a change. */
export async function reviseByKey(db: Db, send: Send, token: string | undefined, key: string, revise: Revision) {
  const { alert } = await findOwnAlert(db, token, key);
  if (!alert || alert.state === 'resolved') return;
  const message = await db
    .selectFrom('messages')
    .select(['content', 'contentType', 'url', 'params', 'tags'])
    .where('id', '=', alert.messageId)
    .executeTakeFirst();
  const latest = {
    title: alert.title,
    priority: alert.rule?.sentPriority ?? alert.priority,
    content: message?.content,
    contentType: message?.contentType ?? 'text',
    url: message?.url ?? undefined,
    params: message?.params ?? undefined,
    tags: message?.tags ?? undefined,
  };
  const change = revise(latest);
  if (change) await send({ ...latest, members: alert.members ?? undefined, key, ...change });
}

function labelsIn(block: string): Partial<Record<string, string>> {
  const [labels = ''] = block.split(/^Annotations:/m, 1);
  return Object.fromEntries(labels.matchAll(/^ - (\w+) = (.*)$/gm).map(([, name, value]) => [name, value]));
}

/**
 * Alertmanager's default templates list a group's firing alerts only as text. Reading it back lets a host that joins
 * an acknowledged group page again, and rules match labels. Any other text is one member.
 */
export function readFiring(text: unknown) {
  const [firing = ''] = typeof text === 'string' ? text.split(/^Alerts Resolved:/m, 1) : [];
  const alerts = firing
    .split(/^Labels:$/m, MAX_MEMBERS)
    .slice(1)
    .map(labelsIn);
  const shared = Object.entries(alerts[0] ?? {}).filter(([name, value]) =>
    alerts.every((each) => each[name] === value),
  );
  const severity = worstOf(alerts.map((labels) => labels.severity))?.severity ?? alerts[0]?.severity;
  return {
    members: (alerts.length > 0 ? alerts : [{}]).map((labels) => memberOf(JSON.stringify(labels))),
    labels: { ...Object.fromEntries(shared), severity },
  };
}

/** Another title would ring when one alert of many resolves. */
export const withoutCount = (title = '') => title.replace(/^\[FIRING:\d+\]\s+(?=\S)/, '');
