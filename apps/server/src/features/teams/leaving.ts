import { reopen } from '../../alerts/alert.ts';
import { findOpenAlerts, updateAlerts } from '../../alerts/store.ts';
import { statement, withUserLock, type Db } from '../../db/database.ts';
import { BATCH_SIZE, inBatches } from '../../db/in-batches.ts';
import { ungather } from '../../delivery/queue.ts';
import { rotaWithout, whoIsOnCall } from '../../delivery/rota.ts';
import { findMember, type Member } from '../../delivery/teams.ts';
import { ApiError } from '../../http/api-error.ts';
import { announceChange } from '../../live/announce.ts';
import { changeEntries } from '../../live/entries.ts';
import { currentDate, currentTime } from '../../outside/clock.ts';
import { sendFromServer } from '../../send/batch.ts';
import { NOTICE } from '../../send/notices.ts';
import { newInvite } from '../topics/invite-code.ts';
import { lockTeam, type TeamAccount, type TeamNeeds } from './lock.ts';
import { deletionNotice, departureNotice, tellMembers } from './notices.ts';
import { noteShift } from './shifts.ts';

const isAdmin = ({ role }: Member) => role === 'admin';

export function requireAnotherAdmin({ team }: TeamAccount, userId: string) {
  if (!team.members.some((each) => isAdmin(each) && each.userId !== userId)) throw new ApiError('last_admin');
}

const endMemberships = statement(`
  with ended as (delete from team_members where team_id = $1 and user_id = any ($2) returning team_id, user_id)
  insert into team_departures table ended on conflict do nothing`);

const selectDeparture = statement<{ clearedTo: number | null }>(`
  select cleared_to from team_departures where team_id = $1 and user_id = $2
    and not exists (select from team_members where team_id = $1 and user_id = $2)`);
const noteCleared = statement('update team_departures set cleared_to = $3 where team_id = $1 and user_id = $2');
const finishDeparture = statement('delete from team_departures where team_id = $1 and user_id = $2 returning user_id');

const selectEntries = statement<{ messageId: string; seq: number }>(`
  select message_id, seq from inbox_entries
  where user_id = $2 and seq < $3 and team_id = $1 and state <> 'deleted' order by seq desc limit ${BATCH_SIZE}`);

/** What they had taken, been handed or been paged for while on call pages afresh. */
async function passOnAlerts({ clock }: TeamNeeds, tx: Db, { id, team }: TeamAccount, userId: string) {
  const now = clock.now();
  const { current } = whoIsOnCall(team, now);
  const theirs = (await findOpenAlerts(tx, id, currentTime(clock))).filter(
    (alert) => (alert.state === 'firing' ? (alert.handedTo ?? current) : alert.acknowledgedBy) === userId,
  );
  for (const alert of theirs) {
    if (alert.state !== 'firing') reopen(alert, now);
    Object.assign(alert, { heldUntil: now, handedTo: null, handoverNote: null });
  }
  await updateAlerts(tx, currentTime(clock), theirs);
}

/** The team must have another member. `clearInbox` finishes the job once `tx` has committed. */
export async function takeOut(needs: TeamNeeds, tx: Db, account: TeamAccount, leaver: Member) {
  const { id: teamId, team } = account;
  const others = team.members.filter((each) => each !== leaver);
  const newAdmin = others.some(isAdmin) ? undefined : others[0];
  const rota = team.rota && rotaWithout(team.rota, leaver.userId, needs.clock.now());

  await endMemberships(tx, teamId, [leaver.userId]);
  await tx
    .updateTable('teams')
    .set({ rota, ...newInvite(needs.vault) })
    .where('id', '=', teamId)
    .execute();
  if (newAdmin) {
    await tx
      .updateTable('teamMembers')
      .set({ role: 'admin' })
      .where((eb) => eb.and({ teamId, userId: newAdmin.userId }))
      .execute();
  }
  await ungather(tx, teamId, leaver.userId);
  await passOnAlerts(needs, tx, account, leaver.userId);

  const facts = { team: team.name, name: leaver.name, wasAdmin: isAdmin(leaver), newAdmin: newAdmin?.name };
  const adminIds = others.filter((each) => isAdmin(each) || each === newAdmin).map(({ userId }) => userId);
  await tellMembers(needs, tx, account, adminIds, ({ language }) => departureNotice(language, facts));
  await noteShift(needs, tx, teamId);
}

/** A team's only member stays in it, so that it is there if their account reopens. Meanwhile it sends nothing. */
export async function takeOutClosed(needs: TeamNeeds, tx: Db, teamId: string, userId: string) {
  const account = await lockTeam(needs, tx, teamId);
  const member = findMember(account.team, userId);
  const isDeparting = member && (await finishDeparture(tx, teamId, userId)).length > 0;
  if (isDeparting && account.team.members.length > 1) await takeOut(needs, tx, account, member);
}

/** Takes the newest of the team's messages out of a former member's locked inbox. Gives how many. */
export async function clearSomeOfInbox(tx: Db, teamId: string, userId: string) {
  const [departure] = await selectDeparture(tx, teamId, userId);
  if (!departure) return 0;

  const entries = await selectEntries(tx, teamId, userId, departure.clearedTo ?? Number.MAX_SAFE_INTEGER);
  await changeEntries(tx, { userId, messageIds: entries.map(({ messageId }) => messageId) }, { state: 'deleted' });
  if (entries.length === BATCH_SIZE) {
    await noteCleared(tx, teamId, userId, entries.at(-1)?.seq);
  } else {
    await finishDeparture(tx, teamId, userId);
    await announceChange(tx, [userId], 'alerts');
  }
  return entries.length;
}

export async function clearInbox(db: Db, teamId: string, userId: string) {
  if ((await selectDeparture(db, teamId, userId)).length > 0)
    await inBatches(() => withUserLock(db, userId, (tx) => clearSomeOfInbox(tx, teamId, userId)));
}

/** The purge of accounts then erases it. */
const markForPurge = (db: Db, now: Date) => db.updateTable('users').set({ status: 'deleting', purgeAt: now });

export async function closeTeam(needs: TeamNeeds, tx: Db, { id, team, people }: TeamAccount, closedBy: string) {
  await endMemberships(
    tx,
    id,
    team.members.map(({ userId }) => userId),
  );
  await tx.deleteFrom('sendTokens').where('userId', '=', id).execute();
  await tx.updateTable('teams').set({ rota: null, dueAt: null }).where('id', '=', id).execute();
  await markForPurge(tx, currentDate(needs.clock)).where('id', '=', id).execute();
  for (const person of people.filter((each) => each.id !== closedBy)) {
    const notice = { ...deletionNotice(person.language, team.name), contentType: 'text' } as const;
    await sendFromServer(needs, tx, person.id, notice, NOTICE);
  }
}

/** For an account that is being purged: the teams that have nobody else go with it. */
export function closeTeamsOf(db: Db, userId: string, now: Date) {
  const alone = db
    .selectFrom('teamMembers as own')
    .innerJoin('teamMembers as each', 'each.teamId', 'own.teamId')
    .select('own.teamId')
    .where('own.userId', '=', userId)
    .groupBy('own.teamId')
    .having(({ fn }) => fn.countAll(), '=', 1);
  return markForPurge(db, now).where('id', 'in', alone).execute();
}
