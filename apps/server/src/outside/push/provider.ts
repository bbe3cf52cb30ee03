import { clip, measure } from '@multipush/render';
import { DAY, SECOND } from '../clock.ts';
import type { PushPayload, PushSender } from './push-sender.ts';

export type ProviderSender = Omit<PushSender, 'providers'>;
type Alert = Pick<PushPayload, 'title' | 'body'>;

/** How long a provider keeps a push for a phone that is offline: a weekend, and the most that JPush's free plan takes. */
export const TTL_SECONDS = (3 * DAY) / SECOND;

/** Builds a provider's payload with as much of the title, then of the body, as keeps its JSON within `maxBytes`. */
export function fitPayload<Payload>(alert: Alert, maxBytes: number, build: (alert: Alert) => Payload) {
  const room = maxBytes - measure(JSON.stringify(build({ title: '', body: '' })), 'bytes');
  const title = clip(alert.title, { max: Math.floor(room / 2), unit: 'jsonBytes' });
  const body = clip(alert.body, { max: room - measure(title, 'jsonBytes'), unit: 'jsonBytes' });
  return build({ title, body });
}
