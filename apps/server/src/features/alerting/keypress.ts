// Pressing 1 during a call from Twilio acknowledges the alert that it is about.
import { takeTwilioKeypress } from '@multipush/contract/callbacks';
import { alertWithId } from '../../alerts/store.ts';
import { keypressUrlOf } from '../../channels/voice.ts';
import type { Core } from '../../core.ts';
import { ApiError, parseInput } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { readText } from '../../http/body.ts';
import { dateIn, HOUR } from '../../outside/clock.ts';
import { delivered } from '../../outside/outcome.ts';
import { isSignedByTwilio } from '../../outside/voice/twilio.ts';
import { askAgainScript, endingScript, type CallEnding } from '../../outside/voice/twiml.ts';
import { refusedCallback } from '../bindings/callbacks.ts';
import { actingFor } from '../teams/acting.ts';
import { endCall } from './calls.ts';
import { acknowledgeMessage, findLaterFiring } from './handle.ts';

type Needs = Pick<Core, 'db' | 'clock' | 'settings' | 'metrics'>;

/** The signature covers no time, so a callback counts only for as long as its call could be queued or under way. */
const CALL_LIFETIME = HOUR;

const findCall = ({ db, clock }: Needs, deliveryId: string) =>
  db
    .selectFrom('deliveries as delivery')
    .innerJoin('messages', 'messages.id', 'delivery.messageId')
    .innerJoin('users', (join) =>
      join.on((eb) => eb('users.id', '=', eb.fn.coalesce('recipientId', 'delivery.userId'))),
    )
    .select(['users.id as userId', 'language', 'recipientId', 'messageId', 'count'])
    .select(alertWithId('messages.alertId').as('alert'))
    .where((eb) => eb.and({ 'delivery.id': deliveryId, channel: 'voice', 'users.status': 'active', disabledAt: null }))
    .where('delivery.updatedAt', '>', dateIn(clock, -CALL_LIFETIME))
    .executeTakeFirst();

async function acknowledgeByKey(needs: Needs, call: Awaited<ReturnType<typeof findCall>>): Promise<CallEnding> {
  if (!call?.alert) return 'outdated';
  const { userId, recipientId, messageId, count, alert } = call;
  if (alert.state === 'resolved') return 'resolved';
  const acting = recipientId ? await actingFor(needs.db, userId, 'message', messageId) : { userId };
  if (!acting || (await findLaterFiring(needs.db, alert.id, count))) return 'outdated';
  await acknowledgeMessage(needs, { ...acting, via: 'voice' }, messageId);
  return 'acknowledged';
}

export function addKeypresses(api: Api, needs: Needs) {
  const { PUBLIC_URL: publicUrl, sms } = needs.settings;

  api.raw(takeTwilioKeypress, async ({ request, reply }) => {
    if (!sms.TWILIO_AUTH_TOKEN) throw new ApiError('channel_unavailable');
    const { delivery } = parseInput(takeTwilioKeypress.query, request.query);
    const signature = parseInput(takeTwilioKeypress.headers, request.headers)['x-twilio-signature'] ?? '';
    const [url, form] = [keypressUrlOf(publicUrl, delivery), new URLSearchParams(readText(request))];
    if (!isSignedByTwilio(sms.TWILIO_AUTH_TOKEN, url, form, signature)) throw refusedCallback('its signature is wrong');

    // Only a person presses a key, whoever Twilio took them for.
    await endCall(needs, form.get('CallSid') ?? '', delivered);
    const call = await findCall(needs, delivery);
    const language = call?.language ?? 'en';
    const script =
      form.get('Digits') === '1'
        ? endingScript(await acknowledgeByKey(needs, call), language)
        : askAgainScript(url, language);
    return reply.type('text/xml; charset=utf-8').send(script);
  });
}
