// The messages whose pictures have yet to be fetched. As with deliveries, a claim moves a row's due time on.
import { NIL } from 'uuid';
import type { Message } from '@multipush/contract/inbox';
import { jsonStatement, statement } from '../db/database.ts';
import { FILES_OF_MESSAGE, type FileRow } from './describe.ts';

export const PICTURES_CHANNEL = 'pictures';
export const PICTURES_PER_MESSAGE = 50;

const MESSAGES_PER_ACCOUNT = 8;

/** Must follow the statement that stores these messages, in the same transaction. */
export const addPictureFetches = statement(`
  with added as (
    insert into picture_fetches (message_id, user_id, due_at)
    select *, $1::timestamptz from rows($2) as message (id uuid, "userId" uuid)
  )
  select pg_notify('${PICTURES_CHANNEL}', '')`);

export interface PictureFetch extends Pick<Message, 'content' | 'contentType' | 'params'> {
  messageId: string;
  userId: string;
  attempts: number;
  files: FileRow[] | null;
  /** The hashes of the addresses that earlier attempts have dealt with. */
  settled: string[];
}

/**
 * Takes the time, the account of each claim that is under way, and how many more to make. It hops from one account to
 * the next, and claims the newest message of those that are least busy, which is the one that is about to be read.
 */
export const claimPictureFetches = jsonStatement<PictureFetch>(
  `select id as "messageId", user_id as "userId", attempts, content, content_type as "contentType", params,
    ${FILES_OF_MESSAGE} as files,
    array (select url_hash from message_pictures p where p.message_id = messages.id and not may_retry) as settled
  from claimed join messages on id = message_id`,
  `recursive waiting (account_id) as (
    select '${NIL}'::uuid
    union all
    select (select user_id from picture_fetches where user_id > account_id and due_at <= $1 order by 1 limit 1)
    from waiting where account_id is not null
  ), chosen as (
    select account_id from waiting, cardinality(array_positions($2::uuid[], account_id)) as busy
    where account_id > '${NIL}' and busy < ${MESSAGES_PER_ACCOUNT} order by busy, random() limit $3
  ), claimed as (
    update picture_fetches set attempts = attempts + 1, due_at = $1::timestamptz + interval '1 minute'
    where message_id = any (array (
      select message_id from chosen, lateral (
        select message_id from picture_fetches where user_id = account_id and due_at <= $1
        order by due_at desc limit 1 for no key update skip locked
      ) as newest))
    returning message_id, attempts
  )`,
);

export const postponePictureFetch = statement('update picture_fetches set due_at = $2 where message_id = $1');
export const endPictureFetch = statement('delete from picture_fetches where message_id = $1');
