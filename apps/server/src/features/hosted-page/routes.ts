import type { FastifyReply, FastifyRequest } from 'fastify';
import { stateOfQuestion } from '@multipush/contract/actions';
import { acknowledgeOnPage, ByPageKey, getHostedPage, reportPageShown } from '@multipush/contract/hosted-page';
import { alertWithId } from '../../alerts/store.ts';
import { needsSignIn } from '../../channels/letter.ts';
import type { Core } from '../../core.ts';
import { withUserLock } from '../../db/database.ts';
import { deliveryIdIn, pageUrlOf, signInUrlOf } from '../../delivery/page-address.ts';
import { describeFiles, filesOfMessage } from '../../files/describe.ts';
import { pictureAddressOf } from '../../files/picture-address.ts';
import type { Api } from '../../http/api.ts';
import { currentDate, dateIn, DAY } from '../../outside/clock.ts';
import { acknowledgeMessage, findLaterFiring } from '../alerting/handle.ts';
import { readOccurrences } from '../inbox/changes.ts';
import { actingFor } from '../teams/acting.ts';
import type { AlertPanel } from './alert-panel.ts';
import { gonePage, messagePage } from './page.ts';
import type { QuestionPanel } from './question-panel.ts';

const PAGE_LIFETIME = 30 * DAY;

/** Its link goes to the recipient alone. A link in a group chat may be opened by anyone there. */
const CHANNEL_THAT_REPORTS_READS = 'wechat';

/** These reach the account's owner alone. QQ may be bound to a group. */
const CHANNELS_THAT_ACKNOWLEDGE = new Set(['email', 'sms', 'wechat', 'clawbot']);

function sendGonePage(request: FastifyRequest, reply: FastifyReply) {
  const { headers, html } = gonePage(request.headers['accept-language']?.startsWith('zh') ? 'zh' : 'en');
  return reply.code(404).headers(headers).send(html);
}

export function addHostedPage(api: Api, core: Pick<Core, 'db' | 'vault' | 'clock' | 'settings'>) {
  const { db, vault, clock } = core;

  async function findPage(key: string) {
    const deliveryId = deliveryIdIn(vault, key);
    if (!deliveryId) return undefined;
    return db
      .selectFrom('deliveries as delivery')
      .innerJoin('messages', 'messages.id', 'delivery.messageId')
      .innerJoin('users', (join) =>
        join.on((eb) => eb('users.id', '=', eb.fn.coalesce('recipientId', 'delivery.userId'))),
      )
      .innerJoin('inboxEntries as entry', (join) =>
        join.onRef('entry.messageId', '=', 'messages.id').onRef('entry.userId', '=', 'users.id'),
      )
      .select(['users.id as userId', 'delivery.messageId', 'language', 'timeZone', 'messages.createdAt'])
      .select([
        'recipientId',
        'title',
        'content',
        'contentType',
        'url',
        'params',
        'priority',
        filesOfMessage.as('files'),
      ])
      .select(['actions', 'question'])
      .select(['delivery.id', 'channel', 'messages.count', alertWithId('messages.alertId').as('alert')])
      .select((eb) => eb('channel', '=', CHANNEL_THAT_REPORTS_READS).$castTo<boolean>().as('reportsRead'))
      .where('delivery.id', '=', deliveryId)
      .where('delivery.updatedAt', '>', dateIn(clock, -PAGE_LIFETIME))
      .where('messages.deletedAt', 'is', null)
      .where('entry.state', '<>', 'deleted')
      .where('users.status', '=', 'active')
      .where('users.disabledAt', 'is', null)
      .executeTakeFirst();
  }

  type Found = NonNullable<Awaited<ReturnType<typeof findPage>>>;

  async function panelOf({ id, channel, count, alert }: Found): Promise<AlertPanel | undefined> {
    if (!alert?.isTracked) return undefined;
    if (alert.state !== 'firing') return { state: alert.snoozedUntil ? 'snoozed' : alert.state };
    const signInUrl = signInUrlOf(core, alert.messageId);
    if (await findLaterFiring(db, alert.id, count)) return { state: 'firedAgain', signInUrl };
    return CHANNELS_THAT_ACKNOWLEDGE.has(channel)
      ? { state: 'firing', acknowledgeUrl: `${pageUrlOf(core, id)}/acknowledge` }
      : { state: 'firing', signInUrl };
  }

  function questionOf({ question, actions, messageId }: Found): QuestionPanel | undefined {
    if (!needsSignIn({ question, actions })) return undefined;
    const ofRequests = actions?.some(({ result }) => result?.ok) ? 'answered' : 'open';
    return {
      state: question ? stateOfQuestion(question, clock.now()) : ofRequests,
      signInUrl: signInUrlOf(core, messageId),
    };
  }

  api.raw(getHostedPage, async ({ request, reply }) => {
    const found = await findPage(ByPageKey.parse(request.params).key);
    if (!found) return sendGonePage(request, reply);
    const files = describeFiles(core, found.files, { memberId: found.recipientId });
    const addressOf = (url: string) => pictureAddressOf(core, found, url);
    const { headers, html } = messagePage({ ...found, files, addressOf }, await panelOf(found), questionOf(found));
    return reply.headers(headers).send(html);
  });

  api.raw(acknowledgeOnPage, async ({ request, reply }) => {
    const found = await findPage(ByPageKey.parse(request.params).key);
    if (!found) return sendGonePage(request, reply);
    if ((await panelOf(found))?.acknowledgeUrl) {
      const acting = await actingFor(db, found.userId, 'message', found.messageId);
      await acknowledgeMessage(core, { userId: found.userId, ...acting, via: found.channel }, found.messageId);
    }
    return reply.redirect(pageUrlOf(core, found.id), 303);
  });

  // A scanner that runs scripts can pass for a person, so this read leaves an alert firing.
  api.on(reportPageShown, async ({ params }) => {
    const found = await findPage(params.key);
    if (!found?.reportsRead) return;
    const { userId, messageId: id, count, alert } = found;
    const message = { id, count, alertId: alert?.id ?? null };
    await withUserLock(db, userId, (tx) => readOccurrences(tx, userId, message, currentDate(clock)));
  });
}
