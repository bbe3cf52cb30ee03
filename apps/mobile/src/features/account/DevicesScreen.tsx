import { useDevices, useLastSeenText, useRemoveDevice } from '@multipush/client/account/use-devices';
import { useAccountWords } from '@multipush/client/account/words';
import { space } from '@multipush/client/theme';
import type { Device } from '@multipush/contract/devices';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Group } from '../../ui/Group.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { DoNotDisturb } from '../notifications/DoNotDisturb.tsx';
import { RingControls } from '../notifications/RingControls.tsx';

export function DevicesScreen() {
  const t = useAccountWords();
  const devices = useDevices();
  return (
    <Screen title={t('devices')} onRefresh={devices.refetch}>
      <QueryState query={devices}>
        {(items) => (
          <Group footer={t('devicesHint')}>
            {items.map((device) => (
              <Stack key={device.id}>
                <DeviceRow device={device} />
                <RingControls device={device} />
              </Stack>
            ))}
          </Group>
        )}
      </QueryState>
      <DoNotDisturb />
    </Screen>
  );
}

function DeviceRow({ device }: { device: Device }) {
  const { name, platform, pushProvider, enabled, isCurrent } = device;
  const t = useAccountWords();
  const lastSeen = useLastSeenText(device);
  const { remove, isRemoving } = useRemoveDevice(device);

  return (
    <Row
      icon={platform === 'web' ? Globe : Smartphone}
      title={name}
      subtitle={lastSeen}
      trailing={
        !isCurrent && (
          <Stack style={{ marginStart: -space.md, marginEnd: -space.lg }}>
            <Button
              variant="plain"
              label={t('remove')}
              aria-label={t('removeDevice', { name })}
              busy={isRemoving}
              onPress={remove}
            />
          </Stack>
        )
      }
    >
      {(isCurrent || pushProvider) && (
        <Stack row wrap gap="xs" style={{ marginTop: space.xs }}>
          {isCurrent && <Badge tone="accent" label={t('thisDevice')} />}
          {pushProvider && enabled && <Badge tone="success" icon={Bell} label={t('pushOn')} />}
          {pushProvider && !enabled && <Badge tone="warning" icon={BellOff} label={t('pushLost')} />}
        </Stack>
      )}
    </Row>
  );
}
