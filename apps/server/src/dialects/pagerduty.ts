import { PagerDutyEvent, pagerDutyRoutes } from '@multipush/contract/dialects/pagerduty';
import { newId } from '../db/ids.ts';
import { invalidField } from '../http/api-error.ts';
import { bearerToken } from '../http/body.ts';
import { isRecord } from '../http/decode.ts';
import { listFields } from './hooks/json.ts';
import type { Dialect } from './shared/dialect.ts';
import { picturesAt } from './shared/files.ts';
import { inRow, linkOrText, paragraph } from './shared/html.ts';
import { handleByKey, readFiring, withoutCount, type PagingNeeds } from './shared/paging.ts';
import { readObject } from './shared/read.ts';
import { worstOf } from './shared/severity.ts';

function describe({ payload = {}, client_url: url, links = [], images = [] }: PagerDutyEvent) {
  const { summary, custom_details: details, ...facts } = payload;
  const { members, labels } = readFiring(isRecord(details) && details.firing);
  // Unless it is told otherwise, Alertmanager says `error` whatever the alerts' own label.
  const severity = (facts.severity === 'error' && labels.severity) || facts.severity;
  return {
    title: withoutCount(summary),
    content: listFields(details) + paragraph(inRow(links.map(({ text, href }) => linkOrText(text, href)))),
    contentType: 'html' as const,
    url: url ?? links[0]?.href,
    params: { ...facts, ...labels, severity },
    attachments: picturesAt(...images.map(({ src }) => src)),
    priority: worstOf([severity])?.priority,
    members,
  };
}

export const pagerDuty = (needs: PagingNeeds): Dialect => ({
  routes: pagerDutyRoutes,

  async answer(request, send) {
    const event = PagerDutyEvent.parse(await readObject(request));
    const { routing_key: token = bearerToken(request), dedup_key: dedupKey = newId() } = event;
    const action = event.event_action?.toLowerCase() ?? 'trigger';
    const key = `pagerduty:${dedupKey}`;

    if (action === 'trigger') {
      await send({ ...describe(event), token, key });
    } else if (action === 'acknowledge' || action === 'resolve') {
      if (!event.dedup_key) throw invalidField('dedup_key', `is needed to ${action}`);
      await handleByKey(needs, action, token, key);
    } else {
      throw invalidField('event_action', 'must be trigger, acknowledge or resolve');
    }
    return { status: 'success', message: 'Event processed', dedup_key: dedupKey };
  },

  refusal: ({ status, message }) => ({
    body: { status: status === 429 ? 'throttle exceeded' : 'invalid event', message, errors: [message] },
  }),
});
