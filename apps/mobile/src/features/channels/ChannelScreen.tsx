import { useChannel } from '@multipush/client/channels/use-channels';
import { useChannelWords } from '@multipush/client/channels/words';
import { useLocalized } from '@multipush/client/i18n/words';
import { useSendingWords } from '@multipush/client/sending/words';
import { chooseTeam, useActingTeam, useActingWords, useMayChange } from '@multipush/client/teams/acting';
import type { ChannelInfo } from '@multipush/contract/channels';
import Send from 'lucide-react-native/icons/send';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes.ts';
import { Group } from '../../ui/Group.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { BindingFlow } from './binding/BindingFlow.tsx';
import { ChannelCard } from './ChannelCard.tsx';
import { InstanceList } from './instances/InstanceList.tsx';

export function ChannelScreen({ route, navigation }: ScreenProps<'Channel'>) {
  const { type } = route.params;
  const t = useChannelWords();
  const sendingWords = useSendingWords();
  const localized = useLocalized();
  const query = useChannel(type);

  const testSend = useMayChange() && query.data?.state === 'ready' && (
    <IconButton
      icon={Send}
      label={sendingWords('testSend')}
      onPress={() => navigation.navigate('TestSend', { channels: [type] })}
    />
  );
  return (
    <Screen title={query.data ? localized(query.data.name) : t('title')} actions={testSend}>
      <QueryState query={query}>{(channel) => <Setup channel={channel} />}</QueryState>
    </Screen>
  );
}

function Setup({ channel }: { channel: ChannelInfo }) {
  const t = useChannelWords();
  const navigation = useAppNavigation();
  const actingWords = useActingWords();
  if (useActingTeam() && channel.setup !== 'instances') {
    return (
      <>
        <ChannelCard channel={channel} />
        <Group footer={actingWords('membersOwn')}>
          <Row title={actingWords('setUpMine')} onPress={() => chooseTeam()} />
        </Group>
      </>
    );
  }
  if (channel.setup !== 'instances' && channel.setup !== 'devices') return <BindingFlow channel={channel} />;
  return (
    <>
      <ChannelCard channel={channel} />
      {channel.setup === 'instances' ? (
        <InstanceList channel={channel} />
      ) : (
        <Group>
          <Row title={t('manageDevices')} onPress={() => navigation.navigate('Devices')} />
        </Group>
      )}
    </>
  );
}
