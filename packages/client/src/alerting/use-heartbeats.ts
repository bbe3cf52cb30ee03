import {
  deleteHeartbeat,
  type Heartbeat,
  isDown,
  listHeartbeats,
  updateHeartbeat,
} from '@multipush/contract/heartbeats';
import { stepsOf } from '@multipush/contract/message';
import dayjs from 'dayjs';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useDestructive } from '../forms/actions.ts';
import { useCommonWords } from '../i18n/common.ts';
import { useTimeText } from '../i18n/time.ts';
import { useInboxWords } from '../inbox/words.ts';
import { useTargetsText } from '../sending/use-timeline.ts';
import { useSendingWords } from '../sending/words.ts';
import type { Tone } from '../theme.ts';
import { useHeartbeatWords } from './heartbeat-words.ts';
import { useLadderWords } from './ladder-words.ts';
import { spanOf } from './span.ts';

/** A heartbeat is late from when its call is due until its grace time ends. */
export type HeartbeatState = Heartbeat['state'] | 'late' | 'running';

const tones: Record<HeartbeatState, Tone> = {
  new: 'accent',
  up: 'success',
  running: 'accent',
  late: 'warning',
  silent: 'danger',
  stuck: 'danger',
  failed: 'danger',
  paused: 'neutral',
};

const downFirst = ({ items }: { items: Heartbeat[] }) => [
  ...items.filter(({ state }) => isDown(state)),
  ...items.filter(({ state }) => !isDown(state)),
];

export const useHeartbeats = () => useRouteQuery('alerting', listHeartbeats, {}, { select: downFirst });

export const useUpdateHeartbeat = () => useRouteMutation(updateHeartbeat, { refreshes: ['alerting'] });

export function useDeleteHeartbeat({ id, name }: Heartbeat, onDeleted: () => unknown) {
  const t = useHeartbeatWords();
  const { mutateAsync, isPending } = useRouteMutation(deleteHeartbeat, { refreshes: ['alerting'] });
  const remove = useDestructive({
    title: t('deleteTitle', { name }),
    message: t('deleteHint'),
    confirmLabel: useCommonWords()('delete'),
    doneText: t('deleted'),
    act: () => mutateAsync({ params: { id } }).then(onDeleted),
  });
  return { remove, isPending };
}

/** How a heartbeat stands, ready to show. */
export function useHeartbeatStatus({ state: stored, lastPingAt, runningSince, expectedAt }: Heartbeat) {
  const t = useHeartbeatWords();
  const time = useTimeText();
  const waiting = expectedAt && dayjs().isAfter(expectedAt) ? 'late' : stored;
  const state: HeartbeatState = runningSince && !isDown(stored) ? 'running' : waiting;
  const lastEnd = lastPingAt ? t('calledAt', { time: time.ago(lastPingAt) }) : t('neverCalled');
  return {
    state,
    tone: tones[state],
    label: t(state),
    hint: t(`${state}Hint`),
    lastCall: runningSince ? t('startedAt', { time: time.ago(runningSince) }) : lastEnd,
    nextCall:
      !runningSince && expectedAt && t(state === 'late' ? 'wasDueAt' : 'dueAt', { time: time.relative(expectedAt) }),
  };
}

export function useHeartbeatFacts(heartbeat: Heartbeat) {
  const { slug, schedule, graceSeconds, channels, priority, fallback, escalate, lastPingAt, expectedAt } = heartbeat;
  const t = useHeartbeatWords();
  const sendingWords = useSendingWords();
  const ladderWords = useLadderWords();
  const priorityText = useInboxWords();
  const targetsText = useTargetsText();
  const time = useTimeText();

  function spanText(seconds: number, as: 'Span' | 'Period') {
    const { amount, unit } = spanOf(seconds);
    return t(`${unit}${as}`, { count: Number(amount) });
  }

  return [
    { label: t('lastCall'), value: lastPingAt ? time.full(lastPingAt) : t('never') },
    { label: t('nextCall'), value: expectedAt && time.full(expectedAt) },
    ...('cron' in schedule
      ? [
          { label: t('schedule'), value: schedule.cron, isCode: true },
          { label: t('timeZone'), value: schedule.timeZone },
        ]
      : [{ label: t('schedule'), value: spanText(schedule.periodSeconds, 'Period') }]),
    { label: t('grace'), value: spanText(graceSeconds, 'Span') },
    { label: t('alertsGoTo'), value: targetsText(channels.length > 0 ? channels : ['app']) },
    { label: sendingWords('priority'), value: priorityText(priority) },
    { label: sendingWords('fallback'), value: targetsText(fallback) },
    {
      label: ladderWords('escalation'),
      value: stepsOf(escalate)
        .map((step) => targetsText(step.channels))
        .join(' → '),
    },
    { label: t('slug'), value: slug, isCode: true },
  ].filter(({ value }) => value);
}
