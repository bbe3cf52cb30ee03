import type { ChannelInfo } from '@multipush/contract/channels';
import { useActingTeam, useActingWords } from '../teams/acting.ts';
import type { Tone } from '../theme.ts';
import { useChannelWords } from './words.ts';

const GROUPS = ['personal', 'withInstances', 'unavailableGroup'] as const;

function groupOf({ state, setup }: ChannelInfo): (typeof GROUPS)[number] {
  if (state === 'unavailable') return 'unavailableGroup';
  return setup === 'instances' ? 'withInstances' : 'personal';
}

/** Each group's `name` is a key of the channel words. */
export const groupChannels = (channels: ChannelInfo[]) =>
  GROUPS.map((name) => ({ name, channels: channels.filter((channel) => groupOf(channel) === name) })).filter(
    (group) => group.channels.length > 0,
  );

export type ShownState = ChannelInfo['state'] | 'needsAction';

const tones: Record<ShownState, Tone> = {
  ready: 'success',
  needsAction: 'warning',
  not_set: 'neutral',
  unavailable: 'neutral',
};

/** A channel's badge, and a few words on what it reaches. */
export function useChannelState({ state, notice, setup, count, boundTo }: ChannelInfo) {
  const t = useChannelWords();
  const actingWords = useActingWords();
  const team = useActingTeam();
  const shown: ShownState = notice?.needsAction ? 'needsAction' : state;

  function summary() {
    if (setup === 'devices') return count > 0 ? t('devices', { count }) : t('inboxOnly');
    if (team && setup !== 'instances' && count > 0) return actingWords('members', { count });
    return setup === 'instances' && count > 0 ? t('instances', { count }) : (boundTo ?? undefined);
  }

  return { state: shown, label: t(shown), tone: tones[shown], summary: summary() };
}
