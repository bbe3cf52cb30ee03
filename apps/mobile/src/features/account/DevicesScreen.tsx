import { useDevices, useRemoveDevice } from '@multipush/client/account/use-devices';
import { useAccountWords } from '@multipush/client/account/words';
import { useErrorText } from '@multipush/client/i18n/errors';
import { useTimeText } from '@multipush/client/i18n/time';
import { space } from '@multipush/client/theme';
import type { Device } from '@multipush/contract/devices';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { confirm } from '../../ui/confirm.tsx';
import { Group } from '../../ui/Group.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { toast } from '../../ui/toast.tsx';

export function DevicesScreen() {
  const t = useAccountWords();
  const devices = useDevices();
  return (
    <Screen title={t('devices')} onRefresh={devices.refetch}>
      <QueryState query={devices}>
        {(items) => (
          <Group footer={t('devicesHint')}>
            {items.map((device) => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </Group>
        )}
      </QueryState>
    </Screen>
  );
}

/** The server notes a device's use once a minute, and its clock may be a little ahead of ours. */
const isActive = ({ isCurrent, lastSeenAt }: Device) => isCurrent || Date.now() - Date.parse(lastSeenAt) < 120_000;

function DeviceRow({ device }: { device: Device }) {
  const { id, name, platform, pushProvider, enabled, isCurrent, lastSeenAt } = device;
  const t = useAccountWords();
  const time = useTimeText();
  const errorText = useErrorText();
  const removal = useRemoveDevice();

  async function remove() {
    const question = { title: t('removeTitle', { name }), message: t('removeHint'), confirmLabel: t('remove') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await removal.mutateAsync({ params: { id } }).then(
      () => toast(t('deviceRemoved')),
      (error) => toast(errorText(error), 'danger'),
    );
  }

  return (
    <Row
      icon={platform === 'web' ? Globe : Smartphone}
      title={name}
      subtitle={isActive(device) ? t('activeNow') : t('lastSeen', { when: time.relative(lastSeenAt) })}
      trailing={
        isCurrent ? (
          <Badge tone="accent" label={t('thisDevice')} />
        ) : (
          <Stack style={{ marginEnd: -space.lg }}>
            <Button
              variant="plain"
              label={t('remove')}
              aria-label={t('removeDevice', { name })}
              busy={removal.isPending}
              onPress={remove}
            />
          </Stack>
        )
      }
    >
      {pushProvider && (
        <Stack row style={{ marginTop: space.xs }}>
          {enabled ? (
            <Badge tone="success" icon={Bell} label={t('pushOn')} />
          ) : (
            <Badge tone="warning" icon={BellOff} label={t('pushLost')} />
          )}
        </Stack>
      )}
    </Row>
  );
}
