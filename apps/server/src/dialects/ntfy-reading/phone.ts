import { Silence } from '@multipush/contract/reasons';
import { compose, escapeText, mayNamePictures, parseBody } from '@multipush/render';
import { reasonForSilence } from '../../alerts/silence.ts';
import { linkLabels, needsSignIn, withCopies } from '../../channels/letter.ts';
import { NTFY_PRIORITIES } from '../../channels/ntfy.ts';
import type { Account } from '../../delivery/accounts.ts';
import { signInUrlOf } from '../../delivery/page-address.ts';
import type { AddressNeeds } from '../../files/describe.ts';
import { eventOf, LONGEST_TEXT, pictureAddressesOf, viewAction, type MessageEvent } from './events.ts';
import type { Arrival } from './feed.ts';

const MAX_ACTIONS = 3;

/** Whether a message should ring a phone that is being given it, now or after a time away. */
export function ringsOnArrival(arrival: Arrival, reader: Account, now: number) {
  const { delivery, alert, priority, tags, topicId, resolved } = arrival;
  if (arrival.readAt || !(delivery ?? topicId) || Silence.safeParse(delivery?.note?.code).success) return false;
  // With no device to keep quiet, the policy was not asked about its reader.
  const hadDevice = delivery !== null && delivery.status !== 'failed' && delivery.note?.code !== 'no_push_device';
  const ring = {
    channel: 'app',
    priority,
    tags,
    sourceId: topicId ?? alert?.sourceId ?? arrival.tokenId,
    isEscalation: delivery?.cause === 'escalation',
    isAllClear: hadDevice && resolved,
    isOnDuty: Boolean(delivery?.recipientId) && !resolved,
    alertState: alert?.isTracked && !resolved ? alert.state : undefined,
  };
  return !reasonForSilence(ring, hadDevice ? undefined : reader, now);
}

/** A key cannot acknowledge or answer, so those buttons lead to the console. */
export function eventForPhone(
  needs: AddressNeeds,
  arrival: Arrival,
  { language }: Account,
  rings: boolean,
): MessageEvent {
  const { priority = 0, actions = [], ...event } = eventOf(needs, arrival);
  const url = signInUrlOf(needs, arrival.id);
  const isPage = arrival.alert?.isTracked && arrival.alert.state === 'firing';
  const label = isPage ? 'acknowledge' : needsSignIn(arrival) && 'answer';
  if (arrival.contentType === 'markdown' && mayNamePictures(arrival)) {
    const body = withCopies(parseBody({ ...arrival, title: undefined }), arrival, pictureAddressesOf(needs, arrival));
    const format = { flavor: 'markdown', limit: LONGEST_TEXT, fullUrl: url, labels: linkLabels[language] } as const;
    event.message = compose({ body }, format) || escapeText(arrival.title, 'markdown');
    event.content_type = 'text/markdown';
  }
  return {
    ...event,
    priority: rings ? Math.max(priority, NTFY_PRIORITIES.normal) : NTFY_PRIORITIES.low,
    click: event.click ?? url,
    actions: label ? [viewAction(label, linkLabels[language][label], url), ...actions].slice(0, MAX_ACTIONS) : actions,
  };
}
