import * as routes from '@multipush/contract/rota';
import type { Db } from '../../db/database.ts';
import { shiftsBetween } from '../../delivery/rota.ts';
import { findMember } from '../../delivery/teams.ts';
import { orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { DAY } from '../../outside/clock.ts';
import { readTeam } from './describe.ts';
import { withTeam, type TeamAccount, type TeamNeeds } from './lock.ts';
import { describeShift, noteShift, saveOverride, saveRota } from './shifts.ts';

export function addRotaRoutes(api: Api, needs: TeamNeeds) {
  const reschedule = <T>(db: Db, teamId: string, work: (tx: Db, account: TeamAccount) => Promise<T>) =>
    withTeam({ ...needs, db }, teamId, async (tx, account) => {
      const result = await work(tx, account);
      await noteShift(needs, tx, teamId);
      return result;
    });

  api.on(routes.setRota, ({ userId, body }) =>
    reschedule(needs.db, userId, (tx, account) => saveRota(tx, account, body)),
  );

  api.on(routes.clearRota, async ({ userId: teamId }) => {
    await reschedule(needs.db, teamId, (tx) =>
      tx.updateTable('teams').set({ rota: null }).where('id', '=', teamId).execute(),
    );
  });

  api.on(routes.addOverride, ({ userId, body, tx }) =>
    reschedule(tx, userId, (_, account) => saveOverride(needs, tx, account, body)),
  );

  api.on(routes.removeOverride, async ({ userId: teamId, params }) => {
    await reschedule(needs.db, teamId, (tx) =>
      tx
        .deleteFrom('overrides')
        .where((eb) => eb.and({ teamId, id: params.overrideId }))
        .returning('id')
        .executeTakeFirstOrThrow(orFail('override_not_found')),
    );
  });

  api.on(routes.listShifts, async ({ userId, query }) => {
    const { team, timeZone } = await readTeam(needs, userId);
    const now = needs.clock.now();
    const items = shiftsBetween(team, now, now + query.days * DAY).map((shift) => ({
      ...describeShift(timeZone, shift),
      name: findMember(team, shift.userId)?.name ?? '',
      overrideId: shift.overrideId ?? null,
    }));
    return { items };
  });
}
