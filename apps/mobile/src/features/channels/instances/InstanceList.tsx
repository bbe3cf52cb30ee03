import { useInstances, usePausedText } from '@multipush/client/channels/use-instances';
import { useChannelWords } from '@multipush/client/channels/words';
import { useMayChange } from '@multipush/client/teams/acting';
import type { ChannelInfo } from '@multipush/contract/channels';
import Plus from 'lucide-react-native/icons/plus';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Badge } from '../../../ui/Badge.tsx';
import { Button } from '../../../ui/Button.tsx';
import { channelIcons } from '../../../ui/ChannelIcon.tsx';
import { ErrorText } from '../../../ui/ErrorText.tsx';
import { Group } from '../../../ui/Group.tsx';
import { QueryState } from '../../../ui/QueryState.tsx';
import { Row } from '../../../ui/Row.tsx';
import { Text } from '../../../ui/Text.tsx';

export function InstanceList({ channel: { type, icon } }: { channel: ChannelInfo }) {
  const t = useChannelWords();
  const pausedText = usePausedText();
  const navigation = useAppNavigation();
  const query = useInstances(type);
  const edit = (instanceId?: string) => navigation.navigate('InstanceEditor', { type, instanceId });
  const mayChange = useMayChange();
  const add = mayChange ? { label: t('addInstance'), onPress: () => edit() } : undefined;
  const empty = { icon: channelIcons[icon] ?? Plus, title: t('noInstances'), hint: t('instancesHint'), action: add };

  return (
    <QueryState query={query} empty={empty}>
      {(instances) => (
        <>
          <Group title={t('instanceList')} footer={t('instancesHint')}>
            {instances.map(({ id, name, code, isDefault, reason, problem }) => (
              <Row
                key={id}
                title={name}
                trailing={isDefault && <Badge tone="accent" label={t('default')} />}
                onPress={mayChange ? () => edit(id) : undefined}
              >
                <Text variant="secondary" color="muted" mono>
                  {code}
                </Text>
                <ErrorText>{pausedText({ reason, problem })}</ErrorText>
              </Row>
            ))}
          </Group>
          {add && <Button variant="secondary" icon={Plus} {...add} />}
        </>
      )}
    </QueryState>
  );
}
