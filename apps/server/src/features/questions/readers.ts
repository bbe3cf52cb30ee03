import { statement, type Db } from '../../db/database.ts';

/** Having a message in one's inbox is what lets one answer it and press its buttons, whoever owns it. */
export const messageInInbox = (db: Db, userId: string, id: string) =>
  db
    .selectFrom('messages')
    .where('id', '=', id)
    .where((message) =>
      message.exists(
        message
          .selectFrom('inboxEntries as entry')
          .where((eb) => eb.and({ messageId: id, 'entry.userId': userId }))
          .where('state', '<>', 'deleted'),
      ),
    );

const lock = statement<{ userId: string }>(`
  select user_id from inboxes where user_id = any (array (
    select user_id from inbox_entries where message_id = $1 union select user_id from messages where id = $1))
  order by (select is_team from users where id = user_id) desc, user_id for no key update`);

/** Locks the inboxes of a message's owner and readers, a team's first, and gives their ids. */
export const lockReaders = async (tx: Db, messageId: string) => (await lock(tx, messageId)).map(({ userId }) => userId);
