import { distinctTags } from '@multipush/contract/tags';
import { statement, type Db } from '../../db/database.ts';

const RECENT_MESSAGES = 5000;
const MOST_TAGS = 100;

const selectTags = statement<{ tag: string }>(`
  select tag from (
    select tags from messages where user_id = $1 and tags is not null and deleted_at is null
    order by id desc limit ${RECENT_MESSAGES}
  ) as recent, unnest(tags) as tag
  group by tag order by count(*) desc, tag limit ${MOST_TAGS}`);

export const recentTags = async (db: Db, userId: string) =>
  distinctTags((await selectTags(db, userId)).map(({ tag }) => tag));
