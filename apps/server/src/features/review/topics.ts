import type { InferResult } from 'kysely';
import { MAX } from 'uuid';
import type { TopicStatus } from '@multipush/contract/topics';
import type { Db } from '../../db/database.ts';
import { takePage } from '../../db/page.ts';
import { existingTopics, mentions, reviewFields, sharedFields, type OnTopics } from '../topics/topics.ts';

const reportsOf = (eb: OnTopics) => eb.selectFrom('reports').whereRef('reports.topicId', '=', 'topics.id');

/** A topic that has always been private is no business of a reviewer's until one of its members reports it. */
export const concernsReviewers = (eb: OnTopics) =>
  eb('visibility', '=', 'public')
    .or('wasListed', '=', true)
    .or('status', '=', 'suspended')
    .or(eb.exists(reportsOf(eb)));

export const selectReviewTopics = (db: Db) =>
  existingTopics(db)
    .selectAll()
    .select((eb) =>
      reportsOf(eb)
        .where('reports.status', '=', 'open')
        .select(eb.fn.countAll<number>().as('count'))
        .$asScalar()
        .$notNull()
        .as('openReports'),
    );

export function toReviewTopic(row: InferResult<ReturnType<typeof selectReviewTopics>>[number]) {
  const { awaitsReview, revision, submittedAt, openReports } = row;
  return { ...sharedFields(row), ...reviewFields(row), awaitsReview, revision, submittedAt, openReports };
}

export async function describeQueue(db: Db, limit: number) {
  const waiting = await selectReviewTopics(db)
    .select((eb) => eb.fn.countAll<number>().over().as('pendingCount'))
    .where('awaitsReview', '=', true)
    .orderBy('submittedAt')
    .orderBy('id')
    .limit(limit)
    .execute();
  const { openReportCount } = await existingTopics(db)
    .innerJoin('reports', 'topicId', 'topics.id')
    .select((eb) => eb.fn.countAll<number>().as('openReportCount'))
    .where('reports.status', '=', 'open')
    .executeTakeFirstOrThrow();
  return { items: waiting.map(toReviewTopic), pendingCount: waiting[0]?.pendingCount ?? 0, openReportCount };
}

interface TopicPage {
  status?: TopicStatus;
  search?: string;
  before?: string;
  limit: number;
}

export function listTopics(db: Db, { status, search, before, limit }: TopicPage) {
  const found = selectReviewTopics(db)
    .where(concernsReviewers)
    .where((eb) => eb.and({ status }))
    .where(mentions(search))
    .where('id', '<', before ?? MAX);
  return takePage(found.orderBy('id', 'desc'), limit, toReviewTopic);
}
