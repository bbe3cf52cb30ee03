import { groupChannels } from '@multipush/client/channels/channel-state';
import { useChannels } from '@multipush/client/channels/use-channels';
import { useChannelWords } from '@multipush/client/channels/words';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useActingTeam } from '@multipush/client/teams/acting';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Group } from '../../ui/Group.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { ChannelRow } from './ChannelRow.tsx';

export function ChannelsScreen({ navigation }: ScreenProps<'Channels'>) {
  const t = useChannelWords();
  const query = useChannels();
  const team = useActingTeam();
  const [search, setSearch] = useState('');
  const found = { ...query, data: query.data && groupChannels(query.data, search, team) };
  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <SearchField label={t('search')} value={search} onChange={setSearch} />
      <QueryState query={found} empty={{ icon: SearchX, tone: 'neutral', title: t('noMatch'), hint: t('noMatchHint') }}>
        {(groups) =>
          groups.map(({ name, channels }) => {
            const isUnavailable = name === 'unavailableGroup';
            return (
              <Group key={name} title={t(name)} footer={isUnavailable ? t('unavailableHint') : undefined}>
                {channels.map((channel) => (
                  <ChannelRow
                    key={channel.type}
                    channel={channel}
                    onPress={isUnavailable ? undefined : () => navigation.navigate('Channel', { type: channel.type })}
                  />
                ))}
              </Group>
            );
          })
        }
      </QueryState>
    </Screen>
  );
}
