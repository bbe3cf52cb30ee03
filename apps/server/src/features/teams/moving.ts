import { limits } from '@multipush/contract/limits';
import { moveHeartbeat, moveToken } from '@multipush/contract/teams';
import { statement } from '../../db/database.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { announceChange } from '../../live/announce.ts';
import { findHeartbeat, requireRoom } from '../heartbeats/store.ts';
import { checkTargets } from '../targets/readiness.ts';
import { requireAdmin, withTeam, type TeamNeeds } from './lock.ts';
import { moveAlerts } from './move-alerts.ts';

const outdateAccount = statement('select outdate_account($1)');

/** The team's lock takes in its members, and so the person whose source it is. */
export function addMoving(api: Api, needs: TeamNeeds) {
  api.on(moveToken, ({ userId, params: { id }, body: { teamId } }) =>
    withTeam(needs, teamId, async (tx, account) => {
      requireAdmin(account, userId);
      if (account.tokens.length >= limits.tokensPerUser) throw new ApiError('too_many_tokens');
      const { name, ...defaults } = await tx
        .updateTable('sendTokens')
        .set({ userId: teamId })
        .where((eb) => eb.and({ id, topicId: null }))
        // A repeat finds it moved already.
        .where('userId', 'in', [userId, teamId])
        .returning(['defaultChannels as channels', 'defaultFallback as fallback', 'defaultEscalate as escalate'])
        .returning('name')
        .executeTakeFirstOrThrow(orFail('token_not_found'));
      if (!account.tokens.some((token) => token.id === id)) {
        await outdateAccount(tx, userId);
        await moveAlerts(needs, tx, { userId, teamId, source: { id, name } });
      }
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
        await tx.updateTable('heartbeats').set({ userId: teamId, movedFrom: userId }).where('id', '=', id).execute();
        await moveAlerts(needs, tx, { userId, teamId, source: heartbeat });
        await announceChange(tx, [userId, teamId], 'alerting');
      }
      return { warnings: await checkTargets(needs, tx, teamId, heartbeat) };
    }),
  );
}
