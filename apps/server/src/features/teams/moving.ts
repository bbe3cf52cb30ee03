import { limits } from '@multipush/contract/limits';
import { moveHeartbeat, moveToken } from '@multipush/contract/teams';
import { statement, type Db } from '../../db/database.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { announceChange } from '../../live/announce.ts';
import { currentDate } from '../../outside/clock.ts';
import { findHeartbeat, requireRoom } from '../heartbeats/store.ts';
import { checkTargets } from '../targets/readiness.ts';
import { requireAdmin, withTeam, type TeamNeeds } from './lock.ts';

// Its alerts so far stay the person's, as its messages do. Nothing will resolve them now but that person.
const detachAlerts = statement('update alerts set source_id = gen_random_uuid(), members = null where source_id = $1');
const outdateAccount = statement('select outdate_account($1)');

async function leaveOwner(tx: Db, userId: string, sourceId: string) {
  await detachAlerts(tx, sourceId);
  await outdateAccount(tx, userId);
}

/** The team's lock takes in its members, and so the person whose source it is. */
export function addMoving(api: Api, needs: TeamNeeds) {
  api.on(moveToken, ({ userId, params: { id }, body: { teamId } }) =>
    withTeam(needs, teamId, async (tx, account) => {
      requireAdmin(account, userId);
      if (account.tokens.length >= limits.tokensPerUser) throw new ApiError('too_many_tokens');
      const defaults = await tx
        .updateTable('sendTokens')
        .set({ userId: teamId })
        .where((eb) => eb.and({ id, topicId: null }))
        // A repeat finds it moved already.
        .where('userId', 'in', [userId, teamId])
        .returning(['defaultChannels as channels', 'defaultFallback as fallback', 'defaultEscalate as escalate'])
        .executeTakeFirstOrThrow(orFail('token_not_found'));
      if (!account.tokens.some((token) => token.id === id)) await leaveOwner(tx, userId, id);
      await tx.updateTable('scheduledSends').set({ userId: teamId }).where('tokenId', '=', id).execute();
      for (const subject of ['tokens', 'scheduled'] as const) await announceChange(tx, [userId, teamId], subject);
      return { warnings: await checkTargets(needs, tx, teamId, defaults) };
    }),
  );

  api.on(moveHeartbeat, ({ userId, params: { id }, body: { teamId } }) =>
    withTeam(needs, teamId, async (tx, account) => {
      requireAdmin(account, userId);
      const moved = tx.selectFrom('heartbeats').where((eb) => eb.and({ id, userId: teamId }));
      const heartbeat = (await moved.selectAll().executeTakeFirst()) ?? (await findHeartbeat(tx, userId, id));
      if (heartbeat.userId === userId) {
        await requireRoom(tx, teamId, heartbeat.slug);
        // If it is down, the check that this brings on tells the team.
        const changes = { userId: teamId, movedFrom: userId, isAlerted: false, dueAt: currentDate(needs.clock) };
        await tx.updateTable('heartbeats').set(changes).where('id', '=', id).execute();
        await leaveOwner(tx, userId, id);
        await announceChange(tx, [userId, teamId], 'alerting');
      }
      return { warnings: await checkTargets(needs, tx, teamId, heartbeat) };
    }),
  );
}
