import type { Updateable } from 'kysely';
import { stepsOf } from '@multipush/contract/message';
import * as routes from '@multipush/contract/teams';
import type { Db } from '../../db/database.ts';
import type { Acting, Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import { checkTargets } from '../targets/readiness.ts';
import { newInvite } from '../topics/invite-code.ts';
import { personIdOf, teamIdsOf } from './acting.ts';
import { describeTeam } from './describe.ts';
import { newFeed } from './feed.ts';
import { createTeam, findByInvite, joinTeam } from './joining.ts';
import { clearInbox, closeTeam, requireAnotherAdmin, takeOut } from './leaving.ts';
import { requireAdmin, requireMember, withTeam, type TeamAccount, type TeamNeeds } from './lock.ts';
import type { TeamTables } from './tables.ts';

const setTeam = (tx: Db, id: string, changes: Updateable<TeamTables['teams']>) =>
  tx.updateTable('teams').set(changes).where('id', '=', id).execute();

const setMember = (tx: Db, teamId: string, userId: string, changes: Updateable<TeamTables['teamMembers']>) =>
  tx
    .updateTable('teamMembers')
    .set(changes)
    .where((eb) => eb.and({ teamId, userId }))
    .execute();

export function addTeamRoutes(api: Api, needs: TeamNeeds & Pick<Parts, 'worker'>) {
  const { db, vault, worker } = needs;

  async function change(caller: Acting, work: (tx: Db, account: TeamAccount) => Promise<unknown>) {
    await withTeam(needs, caller.userId, work);
    return describeTeam(needs, caller.userId, personIdOf(caller));
  }

  api.on(routes.listTeams, async ({ userId }) => {
    const items = [];
    for (const { teamId } of await teamIdsOf(db, userId).orderBy('teamId').execute())
      items.push(await describeTeam(needs, teamId, userId));
    return { items };
  });

  api.on(routes.createTeam, async ({ userId, body, tx }) =>
    describeTeam({ ...needs, db: tx }, await createTeam(needs, tx, userId, body.name, body.memberName), userId),
  );

  api.on(routes.checkTeamInvite, ({ body }) => findByInvite(db, body.inviteCode));

  api.on(routes.joinTeam, async ({ userId, body }) => {
    const { id: teamId } = await findByInvite(db, body.inviteCode);
    await joinTeam(needs, teamId, userId, body);
    return describeTeam(needs, teamId, userId);
  });

  api.on(routes.getTeam, (caller) => describeTeam(needs, caller.userId, personIdOf(caller)));

  api.on(routes.updateTeam, async ({ body, ...caller }) => {
    const warnings = await withTeam(needs, caller.userId, async (tx, { id, team }) => {
      const { name = team.name, ladder = team.ladder } = body;
      await setTeam(tx, id, { name, ladder: JSON.stringify(stepsOf(ladder)) });
      return checkTargets(needs, tx, id, { escalate: body.ladder });
    });
    return { ...(await describeTeam(needs, caller.userId, personIdOf(caller))), warnings };
  });

  api.on(routes.deleteTeam, async (caller) => {
    const { members } = await withTeam(needs, caller.userId, async (tx, account) => {
      await closeTeam(needs, tx, account, personIdOf(caller));
      return account.team;
    });
    worker.wake();
    for (const { userId } of members) await clearInbox(db, caller.userId, userId);
  });

  api.on(routes.regenerateTeamInvite, (caller) => change(caller, (tx, { id }) => setTeam(tx, id, newInvite(vault))));

  api.on(routes.regenerateFeed, (caller) =>
    change(caller, (tx, { id }) => setMember(tx, id, personIdOf(caller), newFeed(vault))),
  );

  api.on(routes.updateMember, ({ params: { userId }, body, ...caller }) =>
    change(caller, (tx, account) => {
      const { role: formerRole } = requireMember(account, userId);
      const { role = formerRole } = body;
      if (role !== formerRole || userId !== personIdOf(caller)) requireAdmin(account, personIdOf(caller));
      if (role !== 'admin') requireAnotherAdmin(account, userId);
      return setMember(tx, account.id, userId, { ...body, role });
    }),
  );

  api.on(routes.removeMember, async ({ params: { userId }, ...caller }) => {
    await withTeam(needs, caller.userId, (tx, account) => {
      if (userId !== personIdOf(caller)) requireAdmin(account, personIdOf(caller));
      const leaver = requireMember(account, userId);
      requireAnotherAdmin(account, userId);
      return takeOut(needs, tx, account, leaver);
    });
    worker.wake();
    await clearInbox(db, caller.userId, userId);
  });
}
