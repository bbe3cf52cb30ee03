import { getTopicToken, issueTopicToken, revokeTopicToken } from '@multipush/contract/topics';
import type { Core } from '../../core.ts';
import { withUserLock, type Db } from '../../db/database.ts';
import { orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { addToken } from '../tokens/tokens.ts';
import type { TopicRow } from './tables.ts';
import { existingTopics, withOwnTopic } from './topics.ts';

export async function revokeTokenOf(tx: Db, { id, ownerId }: TopicRow) {
  await withUserLock(tx, ownerId, () => tx.deleteFrom('sendTokens').where('topicId', '=', id).execute());
}

export function addTopicToken(api: Api, { db, clock, vault }: Pick<Core, 'db' | 'clock' | 'vault'>) {
  api.on(getTopicToken, async ({ userId, params }) => {
    const { sealedToken } = await existingTopics(db)
      .leftJoin('sendTokens', 'topicId', 'topics.id')
      .select('sealedToken')
      .where((eb) => eb.and({ 'topics.id': params.id, ownerId: userId }))
      .executeTakeFirstOrThrow(orFail('topic_not_found'));
    return { token: sealedToken && vault.open(sealedToken) };
  });

  api.on(issueTopicToken, ({ userId, params }) =>
    withOwnTopic(db, userId, params.id, async (tx, topic) => {
      await revokeTokenOf(tx, topic);
      const { token } = await addToken({ db: tx, clock, vault }, userId, { name: topic.name, topicId: topic.id });
      return { token };
    }),
  );

  api.on(revokeTopicToken, ({ userId, params }) => withOwnTopic(db, userId, params.id, revokeTokenOf));
}
