import type { Delivery } from '@multipush/contract/deliveries';
import type { SendReply } from '@multipush/contract/send';
import type { Channels } from '../channels/registry.ts';
import { newId } from '../db/ids.ts';
import { describeDelivery } from '../delivery/describe.ts';
import { SECOND } from '../outside/clock.ts';
import { resolveTargets, type Routed } from './resolve.ts';
import type { Draft } from './draft.ts';
import type { Folds } from './folds.ts';
import type { Sender, SenderToken } from './senders.ts';

export interface Origin {
  sender: Sender;
  /** Absent from what the server sends by itself. */
  token?: SenderToken;
  source: string;
  isNotice?: boolean;
  isPastRate?: boolean;
}

/** A message with its deliveries, ready to be stored. */
export type PlannedMessage = ReturnType<typeof planMessage>;

const unlessEmpty = (names?: string[]) => (names?.length ? names : undefined);
const reachesNobody = ({ status, note }: Routed) => status === 'failed' || note?.code === 'no_push_device';
const asDeliveries = (routes: Routed[], cause: Delivery['cause']) =>
  routes.map((routed) => Object.assign(routed, { id: newId(), cause, isExpress: false }));

/** What the send asks for, or else its token's defaults. Past the rate, it goes no further than the inbox. */
function wishesOf(draft: Draft, { token, isPastRate }: Origin) {
  if (isPastRate) return { names: ['app'] };
  return {
    names: unlessEmpty(draft.channels ?? token?.defaultChannels) ?? ['app'],
    fallback: unlessEmpty(draft.fallback ?? token?.defaultFallback),
    escalation: draft.escalate ?? token?.defaultEscalate,
  };
}

export function planMessage(
  draft: Draft,
  origin: Origin,
  { channels, folds, now }: { channels: Channels; folds: Folds; now: Date },
) {
  const { sender, token, source, isNotice = false, isPastRate } = origin;
  const { title, content, contentType, url, key, members, instanceCode } = draft;
  const { userId } = sender;
  const id = newId();
  const priority = draft.priority ?? token?.defaultPriority ?? 'normal';
  const { names, fallback, escalation } = wishesOf(draft, origin);
  const escalateTo = unlessEmpty(escalation?.channels);
  const fold =
    key && token
      ? folds.add(
          {
            id,
            userId,
            tokenId: token.id,
            key,
            title,
            priority,
            members: members ?? null,
            escalates: Boolean(escalateTo),
          },
          !isPastRate,
        )
      : undefined;

  const silence =
    (isPastRate && 'over_rate') || (priority === 'low' && 'low_priority') || (fold?.isRepeat && 'repeat') || undefined;
  const requested = resolveTargets(channels, sender, names, { instanceCode, silence });
  const fallsBackNow = fallback !== undefined && requested.some(reachesNobody);
  const deliveries = asDeliveries(requested, 'requested');
  if (fallsBackNow) {
    const routes = resolveTargets(channels, sender, fallback, { silence, except: requested });
    deliveries.push(...asDeliveries(routes, 'fallback'));
  }

  const escalates = escalation && escalateTo && !fold?.willEscalateAnyway;

  return {
    id,
    userId,
    tokenId: token?.id ?? null,
    isNotice,
    source,
    title,
    content,
    contentType,
    priority,
    requestedChannels: [...new Set(requested.map(({ channel }) => channel))],
    url,
    // As text, since jsonb would reorder the keys.
    params: draft.params && JSON.stringify(draft.params),
    key: fold && key,
    count: fold?.count ?? 1,
    members,
    rangAt: fold?.rangAt,
    fallback,
    fellBackAt: fallsBackNow ? now : undefined,
    escalateTo,
    escalateAt: escalates ? new Date(now.getTime() + escalation.afterSeconds * SECOND) : undefined,
    deliveries,
  };
}

export const replyTo = ({ id, deliveries }: PlannedMessage, updatedAt: string): SendReply => ({
  id,
  deliveries: deliveries.map((delivery) => {
    const { channel, instanceCode, cause, status, error, note } = delivery;
    return describeDelivery({
      id: delivery.id,
      channel,
      instanceCode,
      cause,
      status,
      error,
      note,
      attempts: 0,
      updatedAt,
    });
  }),
});
