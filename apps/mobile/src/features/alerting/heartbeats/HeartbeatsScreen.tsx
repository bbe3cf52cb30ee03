import { useHeartbeatWords } from '@multipush/client/alerting/heartbeat-words';
import { useHeartbeats, useHeartbeatStatus } from '@multipush/client/alerting/use-heartbeats';
import { useMayChange } from '@multipush/client/teams/acting';
import type { Heartbeat } from '@multipush/contract/heartbeats';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import Terminal from 'lucide-react-native/icons/terminal';
import { useState } from 'react';
import { type ScreenProps, useAppNavigation } from '../../../navigation/routes.ts';
import { Group } from '../../../ui/Group.tsx';
import { inkOf } from '../../../ui/Icon.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { QueryState } from '../../../ui/QueryState.tsx';
import { Row } from '../../../ui/Row.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { Text } from '../../../ui/Text.tsx';
import { PingKeySheet } from './PingKeySheet.tsx';
import { stateIcons } from './stateIcons.ts';

export function HeartbeatsScreen({ navigation }: ScreenProps<'Heartbeats'>) {
  const t = useHeartbeatWords();
  const query = useHeartbeats();
  const [showsKey, setShowsKey] = useState(false);
  const add = useMayChange()
    ? { label: t('newHeartbeat'), onPress: () => navigation.navigate('HeartbeatEditor', {}) }
    : undefined;
  return (
    <Screen title={t('title')} actions={add && <IconButton icon={Plus} {...add} />} onRefresh={query.refetch}>
      <QueryState query={query} empty={{ icon: HeartPulse, title: t('empty'), hint: t('emptyHint'), action: add }}>
        {(heartbeats) => (
          <Group footer={t('listHint')}>
            {heartbeats.map((heartbeat) => (
              <HeartbeatRow key={heartbeat.id} heartbeat={heartbeat} />
            ))}
          </Group>
        )}
      </QueryState>
      {query.data && add && (
        <Group>
          <Row icon={Terminal} title={t('fromScript')} onPress={() => setShowsKey(true)} />
        </Group>
      )}
      {showsKey && <PingKeySheet onClose={() => setShowsKey(false)} />}
    </Screen>
  );
}

function HeartbeatRow({ heartbeat }: { heartbeat: Heartbeat }) {
  const navigation = useAppNavigation();
  const { state, tone, label, lastCall, nextCall } = useHeartbeatStatus(heartbeat);
  const open = () => navigation.navigate('Heartbeat', { heartbeatId: heartbeat.id });
  return (
    <Row icon={stateIcons[state]} tone={tone} title={heartbeat.name} onPress={open}>
      <Text variant="secondary" color="muted">
        <Text variant="secondary" color={inkOf(tone)} strong>
          {label}
        </Text>
        {` · ${lastCall}`}
      </Text>
      {nextCall && (
        <Text variant="secondary" color="muted">
          {nextCall}
        </Text>
      )}
    </Row>
  );
}
