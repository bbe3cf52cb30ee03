import { v7 as uuid } from 'uuid';
import { scheduleLimits } from '@multipush/contract/scheduled';
import type { SendReply, SendRequest } from '@multipush/contract/send';
import type { Channels } from '../channels/registry.ts';
import { jsonStatement, statement, type Connection } from '../db/database.ts';
import type { Token } from '../delivery/accounts.ts';
import { holdFiles } from '../files/handles.ts';
import { ApiError } from '../http/api-error.ts';
import { DAY, MINUTE, SECOND } from '../outside/clock.ts';
import type { Vault } from '../vault.ts';
import type { Draft } from './draft.ts';

/** A script that names the present minute, or whose clock is a little behind, means now. */
const GRACE = 5 * MINUTE;

/** Gives the time that a send or post waits for, nothing if it goes out now, or the error that refuses it. */
export function sendTimeOf({ sendAt, delaySeconds }: Pick<SendRequest, 'sendAt' | 'delaySeconds'>, now: number) {
  const time = sendAt ? Date.parse(sendAt) : now + (delaySeconds ?? 0) * SECOND;
  const field = sendAt ? 'sendAt' : 'delaySeconds';
  if (sendAt && delaySeconds)
    return new ApiError('invalid_request', { field, message: 'sendAt: cannot be given along with delaySeconds' });
  if (time < now - GRACE) return new ApiError('send_time_passed', { field });
  if (time > now + scheduleLimits.days * DAY) return new ApiError('send_time_too_far', { field });
  return time > now ? new Date(time) : undefined;
}

/** What these users have waiting, each under a name that a send which replaces it shares. */
export const selectWaiting = jsonStatement<{ userId: string; name: string }>(`
  select user_id as "userId", coalesce(token_id || key, id::text) as name from scheduled_sends where user_id = any ($1)
  union all
  select owner_id, p.id::text from topics t join posts p on p.topic_id = t.id
  where owner_id = any ($1) and p.status = 'scheduled'`);

const deleteReplaced = statement(`
  delete from scheduled_sends s using rows($1) as newer ("tokenId" uuid, key text)
  where token_id = "tokenId" and s.key = newer.key`);

const insert = statement(`
  insert into scheduled_sends (
    id, user_id, token_id, send_at, key, title, file_ids, targets, sealed_actions, draft, created_at)
  select *, $2 from rows($1) as send (
    id uuid, "userId" uuid, "tokenId" uuid, "sendAt" timestamptz, key text, title text,
    "fileIds" uuid[], targets json, "sealedActions" text, draft json)`);

interface Scheduled {
  userId: string;
  token: Token;
  draft: Draft;
  sendAt: Date;
}

export type Schedule = ReturnType<typeof startSchedule>;

/** One batch's changes to the sends that wait. Their owners must be locked. */
export function startSchedule({ vault, channels }: { vault: Vault; channels: Channels }, tx: Connection, now: number) {
  const waiting = new Map<string, Set<string>>();
  const added = new Map<string, Scheduled & { id: string }>();
  const replaced: { tokenId: string; key: string }[] = [];

  const count = (userId: string, name: string) => waiting.set(userId, (waiting.get(userId) ?? new Set()).add(name));

  /** `instanceCode` is written into the names, which is where a renamed instance is looked for. */
  const namesOf = ({ channels: names, instanceCode: code }: Draft, token: Token) =>
    code
      ? (names ?? token.defaultChannels).map((name) =>
          !name.includes(':') && channels.get(name).setup === 'instances' ? `${name}:${code}` : name,
        )
      : names;

  function toRow({ token, draft, ...send }: Scheduled) {
    const { key, title, files, fallback, escalate, answerTo, actions } = draft;
    const targets = { channels: namesOf(draft, token), fallback, escalate, answerTo };
    const rest = Object.entries(draft).filter(([field]) => !(field in targets) && field !== 'actions');
    return {
      ...send,
      tokenId: token.id,
      key,
      title,
      fileIds: files?.flatMap(({ id }) => id ?? []),
      targets,
      sealedActions: actions && vault.seal(actions),
      draft: Object.fromEntries(rest),
    };
  }

  return {
    /** Must come before `hasRoom`. */
    async load(userIds: string[]) {
      for (const { userId, name } of await selectWaiting(tx, userIds)) count(userId, name);
    },

    hasRoom(userId: string, token: Token, { key }: Draft) {
      const names = waiting.get(userId);
      return !names || names.size < scheduleLimits.perAccount || (key !== undefined && names.has(token.id + key));
    },

    /** Any newer send under a key replaces the one that waits, whether or not it waits itself. */
    replace(tokenId: string, key: string) {
      replaced.push({ tokenId, key });
      added.delete(tokenId + key);
    },

    add(send: Scheduled): SendReply {
      // Ids follow the time of sending, which retention and the order of a key's messages rely on.
      const id = uuid({ msecs: Date.now() + send.sendAt.getTime() - now });
      const name = send.draft.key ? send.token.id + send.draft.key : id;
      count(send.userId, name);
      added.set(name, { ...send, id });
      return { id, deliveries: [], sendAt: send.sendAt.toISOString() };
    },

    store: () =>
      Promise.all([
        replaced.length > 0 && deleteReplaced(tx, replaced),
        added.size > 0 && insert(tx, [...added.values()].map(toRow), new Date(now)),
        ...added.values().flatMap(({ draft, sendAt }) => (draft.files ? [holdFiles(tx, draft.files, sendAt)] : [])),
      ]),
  };
}
