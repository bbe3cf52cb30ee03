import { groupChannels } from '@multipush/client/channels/channel-state';
import { useChannels } from '@multipush/client/channels/use-channels';
import { useChannelWords } from '@multipush/client/channels/words';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Group } from '../../ui/Group.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ChannelRow } from './ChannelRow.tsx';

export function ChannelsScreen({ navigation }: ScreenProps<'Channels'>) {
  const t = useChannelWords();
  const query = useChannels();
  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(all) =>
          groupChannels(all).map(({ name, channels }) => {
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
