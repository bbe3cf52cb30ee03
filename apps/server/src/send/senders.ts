import type { Escalation, Priority } from '@multipush/contract/message';
import type { Language } from '@multipush/contract/text';
import { statement, type Db } from '../db/database.ts';
import type { Reach } from './resolve.ts';
import type { TokenRate } from './rate.ts';

export interface SenderToken {
  id: string;
  hash: string;
  name: string;
  defaultChannels: string[];
  defaultPriority: Priority;
  defaultFallback: string[];
  defaultEscalate: Escalation | null;
  rate: TokenRate;
}

/** All that one user's sends are planned from, as of `version`. */
export interface Sender extends Reach {
  userId: string;
  language: Language;
  version: number;
  tokens: SenderToken[];
}

export interface Holder {
  sender: Sender;
  token: SenderToken;
}

export const holdersAmong = (senders: Sender[]) =>
  new Map<string, Holder>(senders.flatMap((sender) => sender.tokens.map((token) => [token.hash, { sender, token }])));

type SenderRow = Omit<Sender, 'tokens'> & {
  tokens: Omit<SenderToken, 'rate'>[];
  rates: Pick<SenderToken, 'id' | 'rate'>[];
};

const selectSenders = (userIds: string) =>
  statement<SenderRow>(`
  select i.user_id, i.send_version as version, i.send_rates::json as rates, u.language,
    (select coalesce(json_agg(token), '[]') from (
      select id, token_hash as hash, name, default_channels as "defaultChannels", default_priority as "defaultPriority",
        default_fallback as "defaultFallback", default_escalate as "defaultEscalate"
      from send_tokens where user_id = i.user_id and topic_id is null
    ) as token) as tokens,
    (select coalesce(json_agg(target), '[]') from (
      select id, type, code, is_default as "isDefault", problem from channel_instances where user_id = i.user_id
      union all
      select id, type, null, true, problem from channel_bindings where user_id = i.user_id
    ) as target) as targets,
    (select bool_or(enabled) from devices where user_id = i.user_id and push_hash is not null) as can_ring
  from unnest(${userIds}) as wanted (id)
  join users u using (id)
  join inboxes i on i.user_id = wanted.id
  where u.disabled_at is null and u.status = 'active'`);

const selectByIds = selectSenders('$1::uuid[]');
const selectByTokens = selectSenders('array (select distinct user_id from send_tokens where token_hash = any ($1))');

const toSender = ({ rates, tokens, ...sender }: SenderRow): Sender => ({
  ...sender,
  tokens: tokens.map((token) => ({ ...token, rate: rates.find(({ id }) => id === token.id)?.rate ?? { sends: [] } })),
});

export const loadSenders = async (db: Db, userIds: string[]) => (await selectByIds(db, userIds)).map(toSender);
export const findSenders = async (db: Db, tokenHashes: string[]) =>
  (await selectByTokens(db, tokenHashes)).map(toSender);

const lockInboxes = statement('select from inboxes where user_id = any ($1) order by user_id for no key update');

/** Two statements, because one would see the tokens and targets as they were before it waited for the locks. */
export async function lockSenders(tx: Db, userIds: string[]) {
  await lockInboxes(tx, userIds);
  return loadSenders(tx, userIds);
}
