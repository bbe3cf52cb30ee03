import { randomBytes } from 'node:crypto';
import type { LinkPurpose } from '@multipush/contract/links';
import type { Core } from '../../core.ts';
import { statement } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { ApiError } from '../../http/api-error.ts';
import { currentDate, dateIn, DAY } from '../../outside/clock.ts';
import { fingerprint } from '../../vault.ts';
import type { SignInTables } from './tables.ts';

type Needs = Pick<Core, 'db' | 'clock' | 'settings'>;

const LIFETIMES: Record<LinkPurpose, number> = { first_account: DAY, invite: 7 * DAY, recovery: DAY };

async function createLink(
  { db, clock, settings }: Needs,
  purpose: LinkPurpose,
  { userId = null, createdBy = null, teamId }: Partial<Record<'userId' | 'createdBy' | 'teamId', string | null>> = {},
) {
  const secret = randomBytes(24).toString('hex');
  const link = { id: newId(), expiresAt: dateIn(clock, LIFETIMES[purpose]) };
  const row = {
    ...link,
    secretHash: fingerprint(secret),
    purpose,
    userId,
    createdBy,
    teamId,
    createdAt: currentDate(clock),
  };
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

export const createInviteLink = (needs: Needs, createdBy: string, teamId?: string) =>
  createLink(needs, 'invite', { createdBy, teamId });

/** Opens the account with a new password. It replaces the account's earlier recovery link. */
export const createRecoveryLink = (needs: Needs, userId: string, createdBy?: string) =>
  createLink(needs, 'recovery', { userId, createdBy });

// An operator who is dismissed or disabled must not keep a way in through the links that they made,
// nor a team's former admin a way into that team.
const selectGoodLink = statement<Pick<SignInTables['signInLinks'], 'id' | 'purpose' | 'userId' | 'teamId'>>(`
  select id, purpose, user_id,
    (select team_id from team_members where team_id = link.team_id and user_id = created_by and role = 'admin')
  from sign_in_links link
  where secret_hash = $1 and expires_at > $2
    and (purpose <> 'first_account' or not exists (select from users))
    and (created_by is null or created_by in (
      select id from users where is_operator and disabled_at is null and status = 'active'))`);

export async function findLink({ db, clock }: Pick<Needs, 'db' | 'clock'>, secret: string) {
  const [link] = await selectGoodLink(db, fingerprint(secret), currentDate(clock));
  if (!link) throw new ApiError('link_expired');
  return link;
}

// Each start prints another first-account link, and only one of them may win.
const lockLinks = statement("select pg_advisory_xact_lock(hashtextextended('sign-in links', 0))");

/** `db` is a transaction, so the link stays good if what it was for fails. */
export async function spendLink(needs: Pick<Needs, 'db' | 'clock'>, secret: string) {
  await lockLinks(needs.db);
  const link = await findLink(needs, secret);
  await needs.db.deleteFrom('signInLinks').where('id', '=', link.id).execute();
  return link;
}
