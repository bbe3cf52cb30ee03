import { sql, type InferResult } from 'kysely';
import { MAX } from 'uuid';
import type { TopicStatus } from '@multipush/contract/topics';
import type { Db } from '../../db/database.ts';
import { takePage } from '../../db/page.ts';
import { containing } from '../inbox/search.ts';
import { hasActiveOwner, mentions, reviewFields, sharedFields, type OnTopics } from '../topics/topics.ts';
import { accountName } from './reviewers.ts';

const reportsOf = (eb: OnTopics) => eb.selectFrom('reports').whereRef('reports.topicId', '=', 'topics.id');

export const openReportsOf = (eb: OnTopics) => reportsOf(eb).where('reports.status', '=', 'open');

/** A topic that has always been private is no business of a reviewer's until one of its members reports it. */
export const concernsReviewers = (eb: OnTopics) =>
  eb('visibility', '=', 'public')
    .or('wasListed', '=', true)
    .or('status', '=', 'suspended')
    .or(eb.exists(reportsOf(eb)));

/** Deleted topics are among them, for their reports. */
export const selectReviewTopics = (db: Db) =>
  db
    .selectFrom('topics')
    .selectAll()
    .select((eb) => [
      openReportsOf(eb).select(eb.fn.countAll<number>().as('count')).$asScalar().$notNull().as('openReports'),
      hasActiveOwner(eb).as('isOwnerActive'),
      accountName('topics.ownerId').as('owner'),
    ]);

export function toReviewTopic(row: InferResult<ReturnType<typeof selectReviewTopics>>[number]) {
  const { owner, awaitsReview, revision, submittedAt, openReports } = row;
  const isDeleted = row.deletedAt !== null;
  return {
    ...sharedFields(row),
    ...reviewFields(row),
    owner,
    isDeleted,
    awaitsReview,
    revision,
    submittedAt,
    openReports,
  };
}

export async function describeQueue(db: Db, limit: number) {
  const waiting = await selectReviewTopics(db)
    .select((eb) => eb.fn.countAll<number>().over().as('pendingCount'))
    .where('awaitsReview', '=', true)
    .where('deletedAt', 'is', null)
    .orderBy('submittedAt')
    .orderBy('id')
    .limit(limit)
    .execute();
  const { openReportCount } = await db
    .selectFrom('reports')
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

const editMentions = (search = '') =>
  sql<boolean>`(edit ->> 'name' ilike ${containing(search)} or edit ->> 'description' ilike ${containing(search)})`;

export function listTopics(db: Db, { status, search, before, limit }: TopicPage) {
  const found = selectReviewTopics(db)
    .where('deletedAt', 'is', null)
    .where(concernsReviewers)
    .where((eb) => eb.and({ status }))
    .where((eb) => mentions(search)(eb).or(editMentions(search)))
    .where('id', '<', before ?? MAX);
  return takePage(found.orderBy('id', 'desc'), limit, toReviewTopic);
}
