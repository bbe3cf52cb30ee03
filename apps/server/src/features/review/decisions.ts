import type { Updateable } from 'kysely';
import { isRejected } from '@multipush/contract/review';
import type { Core } from '../../core.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import { announceChange } from '../../live/announce.ts';
import { stopPosts } from '../topics/stop.ts';
import type { TopicRow, TopicTables } from '../topics/tables.ts';
import { lockTopic, textOf } from '../topics/topics.ts';
import { logReview } from './log.ts';
import { concernsReviewers, selectReviewTopics, toReviewTopic } from './topics.ts';

type Decision =
  | { action: 'approve'; revision: number; reason?: never }
  | { action: 'reject'; revision: number; reason: string }
  | { action: 'reopen'; revision: number; reason?: never }
  | { action: 'suspend'; reason: string }
  | { action: 'restore'; reason?: never };

/** Whether the topic is still as the reviewer saw it. */
function stillApplies(topic: TopicRow, decision: Decision) {
  if (!('revision' in decision)) return (topic.status === 'suspended') === (decision.action === 'restore');
  return (
    topic.revision === decision.revision && (decision.action === 'reopen' ? isRejected(topic) : topic.awaitsReview)
  );
}

function effectOf(topic: TopicRow, { action, reason }: Decision): Updateable<TopicTables['topics']> {
  switch (action) {
    case 'approve':
      return { ...textOf(topic.edit ?? topic), edit: null, review: 'approved', wasListed: true };
    case 'reject':
      // Where only an edit is rejected, the topic carries on under its approved text.
      return {
        review: topic.review === 'pending' ? 'rejected' : topic.review,
        edit: topic.edit && { ...topic.edit, status: 'rejected' },
        rejection: reason,
      };
    case 'reopen':
      return {
        review: topic.review === 'rejected' ? 'pending' : topic.review,
        edit: topic.edit && { ...topic.edit, status: 'pending' },
        rejection: null,
      };
    case 'suspend':
      return { suspension: reason };
    case 'restore':
      return { suspension: null };
  }
}

export const decide = (
  { db, clock }: Pick<Core, 'db' | 'clock'>,
  reviewerId: string,
  topicId: string,
  decision: Decision,
) =>
  db.transaction().execute(async (tx) => {
    const { action, reason: note } = decision;
    const topic = await lockTopic(tx)
      .where('id', '=', topicId)
      .where(concernsReviewers)
      .executeTakeFirstOrThrow(orFail('topic_not_found'));
    if (!stillApplies(topic, decision)) throw new ApiError('topic_changed');

    await tx.updateTable('topics').set(effectOf(topic, decision)).where('id', '=', topicId).execute();
    if (action === 'suspend') await stopPosts(tx, clock, topicId);
    const judged = ('revision' in decision && topic.edit) || topic;
    await logReview(tx, clock, { reviewerId, topicId, topicName: judged.name, ownerId: topic.ownerId, action, note });
    await announceChange(tx, [topic.ownerId], 'topics');
    return toReviewTopic(await selectReviewTopics(tx).where('id', '=', topicId).executeTakeFirstOrThrow());
  });
