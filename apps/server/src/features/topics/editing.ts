import { isDeepStrictEqual } from 'node:util';
import { topicLimits, type TopicForm, type TopicText, type Visibility } from '@multipush/contract/topics';
import type { Core } from '../../core.ts';
import { withUserLock } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { ApiError } from '../../http/api-error.ts';
import { announceChange } from '../../live/announce.ts';
import { currentDate } from '../../outside/clock.ts';
import type { Vault } from '../../vault.ts';
import { tellReviewers } from '../review/reviewers.ts';
import { newInvite, NO_INVITE } from './invite-code.ts';
import type { TopicRow } from './tables.ts';
import { existingTopics, textOf, withOwnTopic } from './topics.ts';

type Needs = Pick<Core, 'db' | 'clock' | 'vault'>;

const becoming = (vault: Vault, visibility: Visibility) =>
  visibility === 'public'
    ? ({ visibility, review: 'pending', ...NO_INVITE } as const)
    : ({ visibility, review: 'approved', ...newInvite(vault) } as const);

/** Those who subscribed to approved text stay when a topic goes private, so its text stays under review too. */
function rewording(topic: TopicRow, text: TopicText) {
  if (!topic.wasListed) return text;
  return { edit: isDeepStrictEqual(text, textOf(topic)) ? null : ({ ...text, status: 'pending' } as const) };
}

/** Gives the new topic's id. */
export const addTopic = ({ db, clock, vault }: Needs, ownerId: string, form: TopicForm) =>
  withUserLock(db, ownerId, async (tx) => {
    const owned = await existingTopics(tx).select('id').where('ownerId', '=', ownerId).execute();
    if (owned.length >= topicLimits.topicsPerUser) throw new ApiError('too_many_topics');

    const id = newId();
    const now = currentDate(clock);
    await tx
      .insertInto('topics')
      .values({ id, ownerId, ...form, ...becoming(vault, form.visibility), submittedAt: now, createdAt: now })
      .execute();
    await announceChange(tx, [ownerId], 'topics');
    await tellReviewers(tx);
    return id;
  });

export const changeTopic = ({ db, clock, vault }: Needs, ownerId: string, id: string, changes: Partial<TopicForm>) =>
  withOwnTopic(db, ownerId, id, async (tx, topic) => {
    if (topic.status === 'suspended') throw new ApiError('topic_suspended');
    const saved = { ...textOf(topic.edit ?? topic), visibility: topic.visibility };
    const wanted = { ...saved, ...changes };
    if (isDeepStrictEqual(wanted, saved)) return;

    await tx
      .updateTable('topics')
      .set({
        ...rewording(topic, textOf(wanted)),
        ...(wanted.visibility !== saved.visibility && becoming(vault, wanted.visibility)),
        // A rejected topic goes back into the queue.
        ...(wanted.visibility === 'public' && topic.review === 'rejected' && { review: 'pending' }),
        rejection: null,
        revision: topic.revision + 1,
        submittedAt: currentDate(clock),
      })
      .where('id', '=', id)
      .execute();
    await tellReviewers(tx);
  });

/** A public topic has no code to replace. */
export const replaceInvite = ({ db, vault }: Needs, ownerId: string, id: string) =>
  withOwnTopic(db, ownerId, id, (tx) =>
    tx.updateTable('topics').set(newInvite(vault)).where('id', '=', id).where('visibility', '=', 'private').execute(),
  );

/** The code is replaced in the same commit, so that nobody comes back by the old one. */
export const removeMembers = ({ db, vault }: Needs, ownerId: string, id: string) =>
  withOwnTopic(db, ownerId, id, async (tx, { visibility }) => {
    if (visibility !== 'private')
      throw new ApiError('invalid_request', { message: 'only a private topic has members' });
    await tx.updateTable('topics').set(newInvite(vault)).where('id', '=', id).execute();
    const removed = await tx
      .deleteFrom('subscriptions')
      .where('topicId', '=', id)
      .where('userId', '<>', ownerId)
      .returning('userId')
      .execute();
    await announceChange(
      tx,
      removed.map(({ userId }) => userId),
      'topics',
    );
  });
