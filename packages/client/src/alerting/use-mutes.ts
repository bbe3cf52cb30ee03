import { getAlerting, mute, unmute } from '@multipush/contract/alerting';
import dayjs from 'dayjs';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useTimeText } from '../i18n/time.ts';
import { useTokens } from '../sending/use-tokens.ts';
import { useSubscribedTopics } from '../topics/use-topics.ts';
import { useAlertingWords } from './words.ts';

/** A token or a topic. */
export interface MuteSource {
  id: string;
  name: string;
}

const SPANS = [
  ['hour', 1],
  ['eightHours', 8],
  ['day', 24],
  ['week', 7 * 24],
  ['forGood', null],
] as const;

export const useAlerting = () =>
  useRouteQuery(
    'alerting',
    getAlerting,
    {},
    // No event tells that a mute has run out.
    { refetchInterval: ({ state }) => state.data?.mutes.some(({ until }) => until) && 60_000 },
  );

/** The quiet hours, and all that can be muted, as one query. */
export function useAlertSettings() {
  const alerting = useAlerting();
  const tokens = useTokens();
  const topics = useSubscribedTopics();
  return {
    data: alerting.data &&
      tokens.data &&
      topics.data && { quietHours: alerting.data.quietHours, tokens: tokens.data, topics: topics.data },
    error: alerting.error ?? tokens.error ?? topics.error,
    refetch: () => Promise.all([alerting.refetch(), tokens.refetch(), topics.refetch()]),
  };
}

/** Whether a token or a topic is muted, in words too, and the spans that it can be muted for. */
export function useMute(id: string) {
  const t = useAlertingWords();
  const time = useTimeText();
  const current = useAlerting().data?.mutes.find(({ sourceId }) => sourceId === id);
  const muting = useRouteMutation(mute, { refreshes: ['alerting'] });
  const unmuting = useRouteMutation(unmute, { refreshes: ['alerting'] });
  const params = { id };

  return {
    isMuted: current !== undefined,
    status: current?.until
      ? t('mutedUntil', { time: time.full(current.until) })
      : t(current ? 'mutedForGood' : 'rings'),
    spans: SPANS.map(([name, hours]) => ({
      label: t(name),
      mute: () =>
        muting.mutateAsync({ params, body: { until: hours ? dayjs().add(hours, 'hour').toISOString() : null } }),
    })),
    unmute: () => unmuting.mutateAsync({ params }),
  };
}
