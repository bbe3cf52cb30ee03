import { MAX } from 'uuid';
import type { NewReport, ReportStatus } from '@multipush/contract/review';
import { topicLimits } from '@multipush/contract/topics';
import type { Core } from '../../core.ts';
import { spend } from '../../db/allowances.ts';
import type { Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { takePage } from '../../db/page.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import { currentDate, DAY } from '../../outside/clock.ts';
import { toItem } from '../inbox/items.ts';
import { isReadableBy, selectSummaries } from '../topics/posts.ts';
import { existingTopics, isVisibleTo, textOf } from '../topics/topics.ts';
import { logReview } from './log.ts';
import { tellReviewers } from './reviewers.ts';
import { selectReviewTopics, toReviewTopic } from './topics.ts';

const REPORT_COLUMNS = ['id', 'reporterId', 'topicId', 'messageId', 'reason', 'note', 'status', 'createdAt'] as const;

/** People can report only what they can see, which includes a post that they received from a topic they have left. */
function findReported(tx: Db, userId: string, { topicId, messageId }: NewReport) {
  const topic = existingTopics(tx).selectAll('topics').where('topics.id', '=', topicId);
  if (!messageId) return topic.where(isVisibleTo(userId)).executeTakeFirstOrThrow(orFail('topic_not_found'));

  const received = tx.selectFrom('inboxEntries').where((eb) => eb.and({ messageId, userId }));
  return topic
    .innerJoin('posts', 'topicId', 'topics.id')
    .where('posts.id', '=', messageId)
    .where((eb) => isReadableBy(userId)(eb).or(eb.exists(received)))
    .executeTakeFirstOrThrow(orFail('post_not_found'));
}

export const addReport = ({ db, clock }: Pick<Core, 'db' | 'clock'>, reporterId: string, report: NewReport) =>
  db.transaction().execute(async (tx) => {
    const reportedText = textOf(await findReported(tx, reporterId, report));
    const note = report.note || null;
    const added = await tx
      .insertInto('reports')
      .values({ id: newId(), reporterId, ...report, note, reportedText, createdAt: currentDate(clock) })
      .onConflict((conflict) => conflict.doNothing())
      .returning(REPORT_COLUMNS)
      .executeTakeFirstOrThrow(orFail('already_reported'));

    const allowance = { key: `reports:${reporterId}`, max: topicLimits.reportsPerDay, periodMs: DAY };
    const waitMs = await spend({ db: tx, clock }, allowance);
    if (waitMs) throw new ApiError('too_many_reports', { waitMs });
    await tellReviewers(tx);
    return added;
  });

export async function listReports(db: Db, page: { status: ReportStatus; before?: string; limit: number }) {
  const found = db
    .selectFrom('reports')
    .select([...REPORT_COLUMNS, 'reportedText'])
    .where('status', '=', page.status)
    .where('id', '<', page.before ?? MAX);
  const { items, hasMore } = await takePage(found.orderBy('id', 'desc'), page.limit, (report) => report);
  if (items.length === 0) return { items: [], hasMore };

  const topicIds = items.map(({ topicId }) => topicId);
  const postIds = items.map(({ messageId }) => messageId);
  const topics = (await selectReviewTopics(db).where('id', 'in', topicIds).execute()).map(toReviewTopic);
  const posts = (await selectSummaries(db).where('posts.id', 'in', postIds).execute()).map(toItem);
  return {
    items: items.flatMap((report) => {
      const topic = topics.find(({ id }) => id === report.topicId);
      return topic ? { ...report, topic, post: posts.find(({ id }) => id === report.messageId) ?? null } : [];
    }),
    hasMore,
  };
}

export const resolveReport = (
  { db, clock }: Pick<Core, 'db' | 'clock'>,
  reviewerId: string,
  id: string,
  note?: string,
) =>
  db.transaction().execute(async (tx) => {
    const { reportedText, ...topic } = await tx
      .updateTable('reports')
      .set({ status: 'resolved' })
      .where((eb) => eb.and({ 'reports.id': id, 'reports.status': 'open' }))
      .from('topics')
      .whereRef('topics.id', '=', 'topicId')
      .returning(['topicId', 'ownerId', 'reportedText'])
      .executeTakeFirstOrThrow(orFail('report_not_found'));
    await logReview(tx, clock, { reviewerId, ...topic, topicName: reportedText.name, action: 'resolve', note });
  });
