import { ByPageKey, getHostedPage, reportPageShown } from '@multipush/contract/hosted-page';
import type { Core } from '../../core.ts';
import type { Api } from '../../http/api.ts';
import { dateIn, DAY } from '../../outside/clock.ts';
import { readMessage } from '../inbox/changes.ts';
import { deliveryIdIn } from '../../delivery/page-address.ts';
import { gonePage, messagePage } from './page.ts';

const PAGE_LIFETIME = 30 * DAY;

/** Its link goes to the recipient alone. A link in a group chat may be opened by anyone there. */
const CHANNEL_THAT_REPORTS_READS = 'wechat';

export function addHostedPage(api: Api, core: Core) {
  const { db, vault, clock } = core;

  async function findPage(key: string) {
    const deliveryId = deliveryIdIn(vault, key);
    if (!deliveryId) return undefined;
    return db
      .selectFrom('deliveries as delivery')
      .innerJoin('messages', 'messages.id', 'delivery.messageId')
      .innerJoin('users', 'users.id', 'delivery.userId')
      .innerJoin('inboxEntries as entry', (join) =>
        join.onRef('entry.messageId', '=', 'messages.id').onRef('entry.userId', '=', 'users.id'),
      )
      .select(['delivery.userId', 'delivery.messageId', 'language', 'timeZone', 'messages.createdAt'])
      .select(['title', 'content', 'contentType', 'url', 'params', 'priority'])
      .select((eb) => eb('channel', '=', CHANNEL_THAT_REPORTS_READS).$castTo<boolean>().as('reportsRead'))
      .where('delivery.id', '=', deliveryId)
      .where('delivery.updatedAt', '>', dateIn(clock, -PAGE_LIFETIME))
      .where('messages.deletedAt', 'is', null)
      .where('entry.state', '<>', 'deleted')
      .where('users.status', '=', 'active')
      .where('users.disabledAt', 'is', null)
      .executeTakeFirst();
  }

  api.raw(getHostedPage, async ({ request, reply }) => {
    const found = await findPage(ByPageKey.parse(request.params).key);
    const browserLanguage = request.headers['accept-language']?.startsWith('zh') ? 'zh' : 'en';
    const { headers, html } = found ? messagePage(found) : gonePage(browserLanguage);
    return reply
      .code(found ? 200 : 404)
      .headers(headers)
      .send(html);
  });

  api.on(reportPageShown, async ({ params }) => {
    const found = await findPage(params.key);
    if (found?.reportsRead) await readMessage(core, found.userId, found.messageId);
  });
}
