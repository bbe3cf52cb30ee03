import { getCallOutput, type HeartbeatCall, listCalls } from '@multipush/contract/heartbeats';
import { limits } from '@multipush/contract/limits';
import { useState } from 'react';
import { useRouteQuery } from '../api/queries.ts';
import { useTimeText } from '../i18n/time.ts';
import type { Tone } from '../theme.ts';
import { useCallWords } from './call-words.ts';

const FIRST_SHOWN = 5;
const CHARTED_RUNS = 30;
/** Enough of a UUID to pair two rows by eye. */
const RUN_ID_SHOWN = 8;

const tones: Record<HeartbeatCall['kind'], Tone> = {
  success: 'success',
  failure: 'danger',
  start: 'accent',
  log: 'neutral',
};

function useDurationText() {
  const t = useCallWords();
  return (ms: number) => {
    const seconds = Math.round(ms / 1000);
    const minutes = Math.floor(seconds / 60);
    if (ms < 1000) return t('milliseconds', { ms });
    if (minutes < 1) return t('seconds', { seconds: ms < 10_000 ? Math.round(ms / 100) / 10 : seconds });
    if (minutes < 60) return t('minutes', { minutes, seconds: seconds % 60 });
    return t('hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
  };
}

type CallHistory = ReturnType<typeof useCallHistory>;
export type ShownCall = CallHistory['rows'][number];
export type DurationChart = NonNullable<CallHistory['chart']>;

/** A heartbeat's calls and the chart of its runs, ready to show. `showAll` is there while some are hidden. */
export function useCallHistory(heartbeatId: string) {
  const t = useCallWords();
  const time = useTimeText();
  const durationText = useDurationText();
  const [showsAll, setShowsAll] = useState(false);
  const query = useRouteQuery('alerting', listCalls, { params: { id: heartbeatId } }, { select: ({ items }) => items });

  const calls = (query.data ?? []).map((call) => {
    const { kind, exitStatus, createdAt, durationMs, runId } = call;
    const outcome = exitStatus ? t('exited', { status: exitStatus }) : t(kind);
    const when = `${time.date(createdAt)} ${time.clock(createdAt)}`;
    return {
      ...call,
      heartbeatId,
      tone: tones[kind],
      title: durationMs === null ? outcome : `${outcome} · ${durationText(durationMs)}`,
      details: runId ? `${when} · #${runId.slice(-RUN_ID_SHOWN)}` : when,
    };
  });

  function chartOf(runs: typeof calls) {
    const [first, last] = [runs[0], runs.at(-1)];
    if (!first || !last || first === last) return undefined;
    const durations = runs.map(({ durationMs }) => durationMs ?? 0).sort((a, b) => a - b);
    const at = (index: number) => durations[Math.floor(index)] ?? 0;
    const [median, longest] = [(at((runs.length - 1) / 2) + at(runs.length / 2)) / 2, at(runs.length - 1)];
    return {
      median: t('median', { duration: durationText(Math.round(median)) }),
      longest: t('longest', { duration: durationText(longest) }),
      from: time.short(first.createdAt),
      to: time.short(last.createdAt),
      bars: runs.map(({ number, kind, title, details, durationMs }) => ({
        number,
        label: `${title} · ${details}`,
        hasFailed: kind === 'failure',
        share: (durationMs ?? 0) / (longest || 1),
      })),
    };
  }

  const rows = showsAll ? calls : calls.slice(0, FIRST_SHOWN);
  const timed = calls.filter(({ durationMs }) => durationMs !== null);
  return {
    query,
    rows,
    hint: t('historyHint', { most: limits.callsPerHeartbeat }),
    chart: chartOf(timed.slice(0, CHARTED_RUNS).reverse()),
    showAll: rows.length < calls.length && {
      label: t('showAll', { total: calls.length }),
      onPress: () => setShowsAll(true),
    },
  };
}

export const useCallOutput = ({ heartbeatId: id, number: call }: ShownCall) =>
  useRouteQuery(
    'alerting',
    getCallOutput,
    { params: { id }, query: { call } },
    { select: ({ output }) => output, staleTime: 'static' },
  );
