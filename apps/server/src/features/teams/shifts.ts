import { DateTime } from 'luxon';
import { teamLimits, type NewOverride, type NewRota } from '@multipush/contract/rota';
import { onCallOf } from '../../alerts/on-call.ts';
import { findOpenAlerts } from '../../alerts/store.ts';
import type { Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { stretchAt, whoIsOnCall, type Rota, type Schedule, type Shift } from '../../delivery/rota.ts';
import { ApiError, invalidField } from '../../http/api-error.ts';
import { announceChange } from '../../live/announce.ts';
import { currentTime, dateIn, DAY } from '../../outside/clock.ts';
import { lockTeam, requireMember, type TeamAccount, type TeamNeeds } from './lock.ts';
import { shiftNotice, tellMembers } from './notices.ts';

/** A calendar feed looks this far back, so overrides are kept as long. */
export const SHIFT_HISTORY = 35 * DAY;

const HAS_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

const timeIn = (zone: string, typed: string) => DateTime.fromISO(typed, { zone }).toMillis();

/** With the zone's offset, so that a client can read the team's wall clock off it. */
export const zonedTime = (zone: string, time: number) =>
  DateTime.fromMillis(time, { zone }).toISO({ suppressMilliseconds: true }) ?? '';

export const describeRota = (rota: Rota) => ({
  ...rota,
  startsAt: zonedTime(rota.timeZone, timeIn(rota.timeZone, rota.startsAt)),
});

export const describeShift = (zone: string, { userId, startsAt, endsAt }: Shift) => ({
  userId,
  startsAt: zonedTime(zone, startsAt),
  endsAt: zonedTime(zone, endsAt),
});

/** When someone else takes over from whoever is on call. With a rota of one, that may be never. */
export function endOfDuty(schedule: Schedule, now: number) {
  const { current } = whoIsOnCall(schedule, now);
  const horizon = now + 2 * teamLimits.shiftDays * DAY;
  let time = now;
  while (time < horizon && whoIsOnCall(schedule, time).current === current) time = stretchAt(schedule, time).endsAt;
  return time < horizon ? time : undefined;
}

/** Tells whoever has come on call, and notes when to look again. It must follow every change to the schedule. */
export async function noteShift(needs: TeamNeeds, tx: Db, teamId: string) {
  const account = await lockTeam(needs, tx, teamId);
  const { team } = account;
  const now = needs.clock.now();
  const onCallId = onCallOf(account, now)?.current ?? null;
  const { endsAt } = stretchAt(team, now);

  const before = await tx.selectFrom('teams').select('onCallId').where('id', '=', teamId).executeTakeFirstOrThrow();
  const dueAt = endsAt < Infinity ? new Date(endsAt) : null;
  await tx.updateTable('teams').set({ onCallId, dueAt }).where('id', '=', teamId).execute();
  await announceChange(tx, [teamId], 'teams');
  if (!onCallId || onCallId === before.onCallId) return;

  const open = await findOpenAlerts(tx, teamId, currentTime(needs.clock));
  await tellMembers(needs, tx, account, [onCallId], (person) =>
    shiftNotice(person, team.name, endOfDuty(team, now), open),
  );
}

/** The team's time zone follows its rota's. */
export async function saveRota(tx: Db, account: TeamAccount, typed: NewRota) {
  const { userIds, startsAt, timeZone } = typed;
  for (const userId of userIds) requireMember(account, userId, 'userIds');
  const wallTime = HAS_OFFSET.test(startsAt) ? zonedTime(timeZone, Date.parse(startsAt)) : startsAt;
  const rota = { ...typed, startsAt: wallTime.replace(HAS_OFFSET, '') };
  await tx
    .updateTable('teams')
    .set({ rota: userIds.length > 0 ? rota : null })
    .where('id', '=', account.id)
    .execute();
  await tx.updateTable('users').set({ timeZone }).where('id', '=', account.id).execute();
  return describeRota(rota);
}

export async function saveOverride({ clock }: TeamNeeds, tx: Db, account: TeamAccount, typed: NewOverride) {
  const { id: teamId, timeZone, team } = account;
  const { userId } = requireMember(account, typed.userId, 'userId');
  const [startsAt, endsAt] = [timeIn(timeZone, typed.startsAt), timeIn(timeZone, typed.endsAt)];
  if (endsAt <= startsAt) throw invalidField('endsAt', 'must be after the start');
  if (endsAt <= clock.now()) throw invalidField('endsAt', 'must not have passed');
  if (team.overrides.filter((each) => each.endsAt > clock.now()).length >= teamLimits.overrides)
    throw new ApiError('too_many_overrides');

  const id = newId();
  await tx
    .deleteFrom('overrides')
    .where('teamId', '=', teamId)
    .where('endsAt', '<', dateIn(clock, -SHIFT_HISTORY))
    .execute();
  await tx
    .insertInto('overrides')
    .values({ id, teamId, userId, startsAt: new Date(startsAt), endsAt: new Date(endsAt) })
    .execute();
  return { id, ...describeShift(timeZone, { userId, startsAt, endsAt }) };
}
