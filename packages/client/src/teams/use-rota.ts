import { listShifts, type Override, removeOverride, type Shift } from '@multipush/contract/rota';
import { regenerateFeed, type Team } from '@multipush/contract/teams';
import dayjs, { type Dayjs } from 'dayjs';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useDestructive } from '../forms/actions.ts';
import { useTimeText } from '../i18n/time.ts';
import { useRotaWords } from './rota-words.ts';
import { useTeamWords } from './words.ts';

export const nameIn = ({ members }: Team, id: string | null) => members.find(({ userId }) => userId === id)?.name ?? '';

/** Who is on call, ready to show to this member. */
export function useOnCall(team: Team, userId: string) {
  const { onCall, rota, overrides, members } = team;
  const t = useRotaWords();
  const time = useTimeText();
  const scheduled = new Set([...(rota?.userIds ?? []), ...overrides.map((override) => override.userId)]);
  const silent = members.filter((member) => !member.canRing && scheduled.has(member.userId));
  const warning =
    silent.length > 0 ? t('unreachable', { names: silent.map(({ name }) => name).join(t('comma')) }) : undefined;
  if (!onCall)
    return {
      title: t('nobody'),
      detail: rota ? t('notStarted', { time: time.full(rota.startsAt) }) : t('noRota'),
      warning,
    };

  const { until, nextUserId } = onCall;
  const details = [
    until && t('until', { time: time.minute(until) }),
    nextUserId && t('thenNext', { name: nameIn(team, nextUserId) }),
  ];
  return {
    title: onCall.userId === userId ? t('youAreOnCall') : t('isOnCall', { name: nameIn(team, onCall.userId) }),
    detail: details.filter(Boolean).join(' · '),
    warning,
  };
}

const WEEKS = 5;

const upTo = (length: number) => Array.from({ length }, (_, index) => index);

function dayOf(date: Dayjs, shifts: (Shift & { name: string })[], userId: string) {
  const [start, end] = [date.valueOf(), date.add(1, 'day').valueOf()];
  const covering = shifts
    .map(({ name, startsAt, endsAt, ...shift }) => ({
      name,
      startsAt,
      isMine: shift.userId === userId,
      /** Set if it starts on this day. */
      time: Date.parse(startsAt) >= start ? dayjs(startsAt).format('HH:mm') : undefined,
      share: Math.min(end, Date.parse(endsAt)) - Math.max(start, Date.parse(startsAt)),
    }))
    .filter(({ share }) => share > 0);
  const starting = covering.filter(({ time }) => time);
  return {
    date: start,
    label: date.format(date.date() === 1 ? 'M/D' : 'D'),
    isToday: date.isSame(dayjs(), 'day'),
    shifts: starting.length > 0 ? starting : covering,
    longest: [...covering].sort((a, b) => b.share - a.share)[0],
  };
}

export type CalendarDay = ReturnType<typeof dayOf>;

/** The days of five weeks from this Monday, in the device's zone, and the shifts as a list. */
export function useCalendar({ id }: Team, userId: string) {
  const query = useRouteQuery('teams', listShifts, { params: { id }, query: { days: WEEKS * 7 } });
  const today = dayjs().startOf('day');
  const monday = today.subtract((today.day() + 6) % 7, 'day');
  const shifts = query.data?.items;
  const data = shifts && {
    shifts,
    weeks: upTo(WEEKS).map((week) => upTo(7).map((day) => dayOf(monday.add(week * 7 + day, 'day'), shifts, userId))),
  };
  return { data, error: query.error, refetch: query.refetch };
}

export function useSpanText() {
  const { minute } = useTimeText();
  return ({ startsAt, endsAt }: Pick<Shift, 'startsAt' | 'endsAt'>) => `${minute(startsAt)} – ${minute(endsAt)}`;
}

export function useOverride(team: Team, override: Override) {
  const t = useRotaWords();
  const name = nameIn(team, override.userId);
  const removeLabel = t('removeOverride', { name });
  const { mutateAsync } = useRouteMutation(removeOverride, { refreshes: ['teams'] });
  const remove = useDestructive({
    title: t('removeOverrideTitle', { name }),
    message: t('removeOverrideHint'),
    confirmLabel: t('remove'),
    act: () => mutateAsync({ params: { id: team.id, overrideId: override.id } }),
  });
  return { name, span: useSpanText()(override), removeLabel, remove };
}

export function useReplaceFeed({ id }: Team) {
  const t = useRotaWords();
  const { mutateAsync } = useRouteMutation(regenerateFeed, { refreshes: ['teams'] });
  return useDestructive({
    title: t('replaceFeedTitle'),
    message: t('replaceFeedHint'),
    confirmLabel: useTeamWords()('replace'),
    act: () => mutateAsync({ params: { id } }),
  });
}
