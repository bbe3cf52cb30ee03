import type { Db } from '../../db/database.ts';
import { existingTopics, isVisibleTo } from '../topics/topics.ts';
import { findEntry } from './occurrences.ts';

/** A post stays in the inbox when its reader has left the topic, and can then do less with it. */
export async function topicAccessOf(db: Db, userId: string, messageId: string) {
  await findEntry(db, userId, messageId);
  const subscribed = db.selectFrom('subscriptions').select('topicId').where('userId', '=', userId);
  const openReport = db.selectFrom('reports').where((eb) => eb.and({ reporterId: userId, messageId, status: 'open' }));
  const access = await existingTopics(db)
    .select((eb) => [
      isVisibleTo(userId)(eb).$castTo<boolean>().as('canView'),
      eb('id', 'in', subscribed).$castTo<boolean>().as('canMute'),
      eb('ownerId', '<>', userId)
        .and(eb.not(eb.exists(openReport)))
        .$castTo<boolean>()
        .as('canReport'),
    ])
    .where('id', '=', db.selectFrom('messages').select('topicId').where('id', '=', messageId))
    .executeTakeFirst();
  return access ?? { canView: false, canMute: false, canReport: false };
}
