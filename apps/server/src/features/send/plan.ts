import { deliveryTexts } from '@multipush/contract/deliveries';
import type { ContentType, Priority } from '@multipush/contract/message';
import type { SendReply } from '@multipush/contract/send';
import type { Channels } from '../../channels/registry.ts';
import { newId } from '../../db/ids.ts';
import { resolveTargets, type Routed } from '../targets/resolve.ts';
import type { Draft } from './draft.ts';
import type { Sender, SenderToken } from './senders.ts';

/** A message with its deliveries, ready to be stored. */
export interface PlannedMessage {
  id: string;
  userId: string;
  tokenId: string | null;
  source: string;
  title: string;
  content: string;
  contentType: ContentType;
  priority: Priority;
  requestedChannels: string[];
  url: string | undefined;
  params: string | undefined;
  deliveries: (Routed & { id: string })[];
}

export function planMessage(channels: Channels, sender: Sender, token: SenderToken, draft: Draft): PlannedMessage {
  const named = draft.channels ?? token.defaultChannels;
  const priority = draft.priority ?? 'normal';
  const routes = resolveTargets(channels, sender, named.length > 0 ? named : ['app'], {
    instanceCode: draft.instanceCode,
    silence: priority === 'low' ? deliveryTexts.lowPriority : undefined,
  });
  return {
    id: newId(),
    userId: sender.userId,
    tokenId: token.id,
    source: token.name,
    title: draft.title,
    content: draft.content,
    contentType: draft.contentType,
    priority,
    requestedChannels: [...new Set(routes.map(({ channel }) => channel))],
    url: draft.url,
    // As text, since jsonb would reorder the keys.
    params: draft.params && JSON.stringify(draft.params),
    deliveries: routes.map((routed) => ({ id: newId(), ...routed })),
  };
}

export const replyTo = ({ id, deliveries }: PlannedMessage, updatedAt: string): SendReply => ({
  id,
  deliveries: deliveries.map((delivery) => {
    const { channel, instanceCode, status, error, note } = delivery;
    return { id: delivery.id, channel, instanceCode, status, error, note, attempts: 0, updatedAt };
  }),
});
