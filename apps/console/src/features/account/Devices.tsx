import { Button, Group } from '@mantine/core';
import { useDevices, useLastSeenText, useRemoveDevice } from '@multipush/client/account/use-devices';
import { useAccountWords } from '@multipush/client/account/words';
import { canRing, useRing } from '@multipush/client/push/use-ring';
import { usePushWords } from '@multipush/client/push/words';
import type { Device } from '@multipush/contract/devices';
import { BellOff, BellRing, Globe, Smartphone } from 'lucide-react';
import { IconTile } from '../../ui/IconTile.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';
import { DeviceGroup } from '../devices/DeviceGroup.tsx';

export function Devices() {
  const t = useAccountWords();
  return (
    <Section flush title={t('devices')} hint={t('devicesHint')}>
      <QueryState query={useDevices()}>
        {(devices) => devices.map((device) => <DeviceRow key={device.id} device={device} />)}
      </QueryState>
    </Section>
  );
}

function DeviceRow({ device }: { device: Device }) {
  const { name, platform, pushProvider, enabled, isCurrent } = device;
  const t = useAccountWords();
  const lastSeen = useLastSeenText(device);
  const { remove, isRemoving } = useRemoveDevice(device);
  const pushText = usePushWords();
  const { ring, isRinging, status } = useRing(device);

  return (
    // What stops this browser is told under Desktop notifications.
    <DeviceGroup name={name} status={isCurrent && !canRing(device) ? undefined : status}>
      <Row
        leading={<IconTile icon={platform === 'web' ? Globe : Smartphone} />}
        title={name}
        subtitle={lastSeen}
        trailing={
          <>
            {canRing(device) && (
              <Button variant="light" aria-label={pushText('ringDevice', { name })} loading={isRinging} onClick={ring}>
                {pushText('ring')}
              </Button>
            )}
            {!isCurrent && (
              <Button
                variant="subtle"
                px="xs"
                aria-label={t('removeDevice', { name })}
                loading={isRemoving}
                onClick={remove}
              >
                {t('remove')}
              </Button>
            )}
          </>
        }
      >
        {(isCurrent || pushProvider) && (
          <Group gap="xs" mt={2}>
            {isCurrent && <ToneBadge tone="accent">{t('thisDevice')}</ToneBadge>}
            {pushProvider && (
              <ToneBadge tone={enabled ? 'success' : 'warning'} icon={enabled ? BellRing : BellOff}>
                {t(enabled ? 'pushOn' : 'pushLost')}
              </ToneBadge>
            )}
          </Group>
        )}
      </Row>
    </DeviceGroup>
  );
}
