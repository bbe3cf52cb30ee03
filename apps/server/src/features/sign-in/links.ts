import { randomBytes } from 'node:crypto';
import type { LinkPurpose } from '@multipush/contract/links';
import type { Core } from '../../core.ts';
import { newId } from '../../db/ids.ts';
import { currentDate, dateIn, DAY } from '../../outside/clock.ts';
import { fingerprint } from '../../vault.ts';

type Needs = Pick<Core, 'db' | 'clock' | 'settings'>;

const LIFETIMES: Record<LinkPurpose, number> = { first_account: DAY, invite: 7 * DAY, recovery: DAY };

async function createLink(
  { db, clock, settings }: Needs,
  purpose: LinkPurpose,
  { userId = null, createdBy = null }: { userId?: string | null; createdBy?: string | null } = {},
) {
  const secret = randomBytes(24).toString('hex');
  const link = { id: newId(), expiresAt: dateIn(clock, LIFETIMES[purpose]) };
  const row = { ...link, secretHash: fingerprint(secret), purpose, userId, createdBy, createdAt: currentDate(clock) };
  await db
    .insertInto('signInLinks')
    .values(row)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();
  // After the #, the secret reaches no proxy's log.
  return { ...link, url: `${settings.PUBLIC_URL}/#/link/${secret}` };
}

/** Creates the server's operator, and is good only while there is no account. */
export const createFirstAccountLink = (needs: Needs) => createLink(needs, 'first_account');

export const createInviteLink = (needs: Needs, createdBy: string) => createLink(needs, 'invite', { createdBy });

/** Opens the account with a new password. It replaces the account's earlier recovery link. */
export const createRecoveryLink = (needs: Needs, userId: string, createdBy?: string) =>
  createLink(needs, 'recovery', { userId, createdBy });
