import { jsonStatement, type Connection } from '../db/database.ts';
import type { Account, Accounts } from '../delivery/accounts.ts';
import type { TokenRate } from './rate.ts';

interface Inbox {
  userId: string;
  seq: number;
  unread: number;
  version: number;
  rates: { id: string; rate: TokenRate }[];
}

/** A user whose inbox is locked, so that nothing about them changes until the commit. */
export type Sender = Inbox & {
  account: Account;
  /** Of a team: its members, who are locked with it. */
  readers?: Sender[];
};

const locking = (ifHeld: string) =>
  jsonStatement<Inbox>(`
    select user_id as "userId", seq, unread, send_version as version, send_rates::json as rates
    from inboxes where user_id = any ($1) order by user_id for no key update ${ifHeld}`);

const lockInboxes = { wait: locking(''), skip: locking('skip locked') };

async function lockEach(accounts: Accounts, tx: Connection, userIds: string[], ifHeld: 'wait' | 'skip') {
  const inboxes = await lockInboxes[ifHeld](tx, userIds);
  const found = await accounts(tx, inboxes);
  const senders = new Map<string, Sender>();
  for (const inbox of inboxes) {
    const account = found.get(inbox.userId);
    if (account) senders.set(inbox.userId, Object.assign(inbox, { account }));
  }
  return senders;
}

/** `ifHeld` says what to do about a user whom another transaction has locked. A team is skipped if any member is. */
export async function lockSenders(accounts: Accounts, tx: Connection, userIds: string[], ifHeld: 'wait' | 'skip') {
  const senders = await lockEach(accounts, tx, userIds, ifHeld);
  let memberIds: string[] | undefined;
  for (const { account } of senders.values())
    if (account.team) (memberIds ??= []).push(...account.team.members.map(({ userId }) => userId));
  if (!memberIds) return senders;

  const others = await lockEach(
    accounts,
    tx,
    memberIds.filter((id) => !senders.has(id)),
    ifHeld,
  );
  for (const [id, sender] of senders) {
    const members = sender.account.team?.members.map(({ userId }) => senders.get(userId) ?? others.get(userId));
    if (members?.every((member) => member !== undefined)) {
      sender.readers = members.filter(({ account }) => account.isActive);
      const people = sender.readers.map(({ account }) => account);
      sender.account = { ...sender.account, people, isActive: sender.account.isActive && people.length > 0 };
    } else if (members) senders.delete(id);
  }
  return senders;
}

/** Gives nothing for an account that is disabled or being deleted. */
export async function lockActiveSender(accounts: Accounts, tx: Connection, userId: string) {
  const sender = (await lockSenders(accounts, tx, [userId], 'wait')).get(userId);
  return sender?.account.isActive ? sender : undefined;
}
