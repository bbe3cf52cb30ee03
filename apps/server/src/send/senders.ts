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
export type Sender = Inbox & { account: Account };

const locking = (ifHeld: string) =>
  jsonStatement<Inbox>(`
    select user_id as "userId", seq, unread, send_version as version, send_rates::json as rates
    from inboxes where user_id = any ($1) order by user_id for no key update ${ifHeld}`);

const lockInboxes = { wait: locking(''), skip: locking('skip locked') };

/** `ifHeld` says what to do about a user whom another transaction has locked. */
export async function lockSenders(accounts: Accounts, tx: Connection, userIds: string[], ifHeld: 'wait' | 'skip') {
  const inboxes = await lockInboxes[ifHeld](tx, userIds);
  const found = await accounts(tx, inboxes);
  const senders = new Map<string, Sender>();
  for (const inbox of inboxes) {
    const account = found.get(inbox.userId);
    if (account) senders.set(inbox.userId, Object.assign(inbox, { account }));
  }
  return senders;
}

/** Gives nothing for an account that is disabled or being deleted. */
export async function lockActiveSender(accounts: Accounts, tx: Connection, userId: string) {
  const sender = (await lockSenders(accounts, tx, [userId], 'wait')).get(userId);
  return sender?.account.isActive ? sender : undefined;
}
