import { randomBytes } from 'node:crypto';
import { getFeed } from '@multipush/contract/rota';
import { shiftsBetween } from '../../delivery/rota.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { currentDate, DAY } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { fingerprint, type Vault } from '../../vault.ts';
import { readAccounts } from './describe.ts';
import { SHIFT_HISTORY } from './shifts.ts';

const AHEAD = 180 * DAY;
const REFRESH_SECONDS = 3600;

export function newFeed(vault: Vault) {
  const key = randomBytes(20).toString('hex');
  return { feedHash: fingerprint(key), sealedFeed: vault.seal(key) };
}

export function addFeed(api: Api, needs: Pick<Parts, 'db' | 'clock' | 'accounts'>) {
  const { db, clock } = needs;

  api.raw(getFeed, async ({ request, reply }) => {
    const key = getFeed.params.parse(request.params).key.replace(/\.ics$/, '');
    const { teamId, userId } = await db
      .selectFrom('teamMembers')
      .select(['teamId', 'userId'])
      .where('feedHash', '=', fingerprint(key))
      .executeTakeFirstOrThrow(orFail('feed_not_found'));
    const accounts = await readAccounts(needs, [teamId, userId]);
    const [team, person] = [accounts.get(teamId)?.team, accounts.get(userId)];
    if (!team || !person?.isActive) throw new ApiError('feed_not_found');

    const name = { en: `On call: ${team.name}`, zh: `值班：${team.name}` }[person.language];
    const events = shiftsBetween(team, clock.now() - SHIFT_HISTORY, clock.now() + AHEAD)
      .filter((shift) => shift.userId === userId)
      .map(({ startsAt, endsAt }) => ({
        id: `${startsAt}-${userId}@${teamId}`,
        start: new Date(startsAt),
        end: new Date(endsAt),
        stamp: currentDate(clock),
        summary: name,
      }));
    const { ICalCalendar } = await import('ical-generator');
    const calendar = new ICalCalendar({ name, prodId: '//Multipush//On call//EN', ttl: REFRESH_SECONDS, events });
    return reply.type('text/calendar; charset=utf-8').send(calendar.toString());
  });
}
