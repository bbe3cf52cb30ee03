import type { ChannelInfo } from '@multipush/contract/channels';
import type { Team } from '@multipush/contract/teams';
import { matchesSearch } from '../forms/search.ts';
import { useActingTeam, useActingWords } from '../teams/acting.ts';
import type { Tone } from '../theme.ts';
import { useChannelWords } from './words.ts';

const GROUPS = ['inUse', 'personal', 'toMembers', 'withInstances', 'unavailableGroup'] as const;

function groupOf({ state, setup }: ChannelInfo, team?: Team): (typeof GROUPS)[number] {
  if (state === 'unavailable') return 'unavailableGroup';
  if (state === 'ready') return 'inUse';
  if (setup === 'instances') return 'withInstances';
  return team ? 'toMembers' : 'personal';
}

/** Each group's `name` is a key of the channel words. */
export function groupChannels(channels: ChannelInfo[], search: string, team?: Team) {
  const found = channels.filter(({ type, name }) => matchesSearch(search, [type, name.en, name.zh]));
  return GROUPS.map((name) => ({ name, channels: found.filter((channel) => groupOf(channel, team) === name) })).filter(
    (group) => group.channels.length > 0,
  );
}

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
