import { acknowledgeAlert } from '@multipush/contract/alerts';
import { addOverride, setRota } from '@multipush/contract/rota';
import { TEAM_HEADER } from '@multipush/contract/route';
import { sendMessage } from '@multipush/contract/send';
import { createTeam, joinTeam } from '@multipush/contract/teams';
import { createToken } from '@multipush/contract/tokens';
import { DAY } from '@multipush/server/outside/clock';
import { bearer } from '../../test/world/client.ts';
import type { Person } from '../../test/world/person.ts';

const nineOClock = (inDays: number) => new Date(new Date(Date.now() + inDays * DAY).setHours(9, 0, 0, 0)).toISOString();

/** A team with the demo account on call, an override to come, and an alert that another member has taken. */
export async function seedTeam({ demo, editor, reviewer }: Record<'demo' | 'editor' | 'reviewer', Person>) {
  const team = await demo.call(createTeam, { body: { name: 'Platform' } });
  for (const member of [editor, reviewer]) await member.call(joinTeam, { body: { inviteCode: team.inviteCode ?? '' } });
  const userIds = [demo, editor, reviewer].map(({ id }) => id);
  await demo.call(setRota, {
    params: team,
    body: { userIds, shiftDays: 7, startsAt: nineOClock(-1), timeZone: team.timeZone },
  });
  await demo.call(addOverride, {
    params: team,
    body: { userId: reviewer.id, startsAt: nineOClock(2), endsAt: nineOClock(4) },
  });

  const forTeam = { headers: { [TEAM_HEADER]: team.id }, body: { name: 'Prometheus' } };
  const headers = bearer((await demo.request(createToken, forTeam)).body.token);
  const alert = { title: 'Replica db-2 is 4 minutes behind', key: 'replica-lag', priority: 'urgent' };
  await editor.call(acknowledgeAlert, { params: (await demo.request(sendMessage, { headers, body: alert })).body });
}
