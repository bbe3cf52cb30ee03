import { getAlerting, mute, muteTag, unmute, unmuteTag } from '@multipush/contract/alerting';
import { tagKey } from '@multipush/contract/tags';
import dayjs from 'dayjs';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useTimeText } from '../i18n/time.ts';
import { useTags } from '../inbox/use-tags.ts';
import { useTokens } from '../sending/use-tokens.ts';
import { useSubscribedTopics } from '../topics/use-topics.ts';
import { useAlertingWords } from './words.ts';

/** A token, a topic or a tag. */
export interface MuteSource {
  id: string;
  name: string;
}

export const tagSource = (tag: string): MuteSource => ({ id: `#${tagKey(tag)}`, name: `#${tag}` });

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
    {
      refetchInterval: ({ state }) =>
        state.data && [...state.data.mutes, ...state.data.tagMutes].some(({ until }) => until) && 60_000,
    },
  );

/** The quiet hours, and all that can be muted, as one query. */
export function useAlertSettings() {
  const alerting = useAlerting();
  const tokens = useTokens();
  const topics = useSubscribedTopics();
  const tags = useTags(alerting.data?.tagMutes.map(({ tag }) => tag) ?? []).map(tagSource);
  return {
    data: alerting.data &&
      tokens.data &&
      topics.data && { quietHours: alerting.data.quietHours, tokens: tokens.data, topics: topics.data, tags },
    error: alerting.error ?? tokens.error ?? topics.error,
    refetch: () => Promise.all([alerting.refetch(), tokens.refetch(), topics.refetch()]),
  };
}

/** Whether a source is muted, in words too, and the spans that it can be muted for. */
export function useMute(id: string) {
  const t = useAlertingWords();
  const time = useTimeText();
  const { mutes, tagMutes } = useAlerting().data ?? {};
  const tag = id.startsWith('#') && id.slice(1);
  const current = tag ? tagMutes?.find((each) => each.tag === tag) : mutes?.find(({ sourceId }) => sourceId === id);
  const muting = useRouteMutation(mute, { refreshes: ['alerting'] });
  const unmuting = useRouteMutation(unmute, { refreshes: ['alerting'] });
  const mutingTag = useRouteMutation(muteTag, { refreshes: ['alerting'] });
  const unmutingTag = useRouteMutation(unmuteTag, { refreshes: ['alerting'] });
  const params = { id };
  const muteUntil = (until: string | null) =>
    tag ? mutingTag.mutateAsync({ body: { tag, until } }) : muting.mutateAsync({ params, body: { until } });

  return {
    isMuted: current !== undefined,
    status: current?.until
      ? t('mutedUntil', { time: time.full(current.until) })
      : t(current ? 'mutedForGood' : 'rings'),
    spans: SPANS.map(([name, hours]) => ({
      label: t(name),
      mute: () => muteUntil(hours ? dayjs().add(hours, 'hour').toISOString() : null),
    })),
    unmute: () => (tag ? unmutingTag.mutateAsync({ query: { tag } }) : unmuting.mutateAsync({ params })),
  };
}
