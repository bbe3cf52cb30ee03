import type { InferResult } from 'kysely';
import type { RuleMatch } from '@multipush/contract/rules';
import type { Db } from '../../db/database.ts';
import { createMatcher } from '../../send/match.ts';
import { inboxOf } from '../inbox/feed.ts';
import { scanInbox } from '../inbox/scan.ts';
import { rulesOf } from './store.ts';

const MOST_MESSAGES = 200;
/** A body may take 200 KB. */
const PAGE_SIZE = 20;

/** Those that rules apply to, newest first. */
async function* recentMessages(db: Db, userId: string, needsContent: boolean) {
  const sends = db
    .selectFrom('inboxEntries as entry')
    .innerJoin('messages as m', 'm.id', 'entry.messageId')
    .leftJoin('alerts', 'alerts.id', 'm.alertId')
    .select([
      'seq',
      'm.id',
      'm.title',
      'contentType',
      'params',
      'm.tags',
      'm.priority',
      'm.rule',
      'source',
      'm.createdAt',
    ])
    .select((eb) => eb.fn.coalesce('tokenId', 'alerts.sourceId').as('sourceId'))
    .$if(needsContent, (query) => query.select('content'))
    .where((eb) =>
      eb.and({
        'entry.userId': userId,
        'm.userId': userId,
        isNotice: false,
        resolved: false,
        topicId: null,
        deletedAt: null,
      }),
    );

  let below: number | undefined = (await inboxOf(db, userId)).seq + 1;
  for (let read = 0; below && read < MOST_MESSAGES; read += PAGE_SIZE) {
    const page: InferResult<typeof sends> = await scanInbox(db, sends, { userId, below, limit: PAGE_SIZE });
    yield* page;
    below = page[PAGE_SIZE - 1]?.seq;
  }
}

/** Judges each message as it was sent, and at the time when it was. */
export async function previewMatch(db: Db, userId: string, { match, id: ruleId }: { match: RuleMatch; id?: string }) {
  const { items: rules, timeZone } = await rulesOf(db, userId);
  const place = rules.findIndex(({ id }) => id === ruleId);
  const earlier = (place < 0 ? rules : rules.slice(0, place)).map((rule) => rule.match);
  const [findOwn, findEarlier] = [createMatcher([match]), createMatcher(earlier)];
  const names = rules.map(({ id, name }, index) => ({ id, name, position: index + 1 }));
  const needsContent = [match, ...earlier].some(({ words }) => words);

  const items = [];
  let checked = 0;
  for await (const { rule, priority, content = '', ...message } of recentMessages(db, userId, needsContent)) {
    const { id, title, source, sourceId, createdAt } = message;
    const sent = { ...message, content };
    const circumstances = { sourceId, priority: rule?.sentPriority ?? priority, time: createdAt.getTime(), timeZone };
    checked++;
    if (findOwn(sent, circumstances) === 0)
      items.push({ id, title, source, createdAt, takenBy: names[findEarlier(sent, circumstances)] ?? null });
  }
  return { items, checked };
}
