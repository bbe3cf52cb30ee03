import { Button, Group } from '@mantine/core';
import { useDevices, useLastSeenText, useRemoveDevice } from '@multipush/client/account/use-devices';
import { useAccountWords } from '@multipush/client/account/words';
import type { Device } from '@multipush/contract/devices';
import { BellOff, BellRing, Globe, Smartphone } from 'lucide-react';
import { confirm } from '../../ui/confirm.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { useOutcome } from '../../ui/toast.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';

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
  const { id, name, platform, pushProvider, enabled, isCurrent } = device;
  const t = useAccountWords();
  const lastSeen = useLastSeenText(device);
  const tell = useOutcome();
  const removal = useRemoveDevice();

  async function remove() {
    const question = {
      title: t('removeTitle', { name }),
      message: t('removeHint'),
      confirmLabel: t('remove'),
      destructive: true,
    };
    if (await confirm(question)) tell(removal.mutateAsync({ params: { id } }), t('deviceRemoved'));
  }

  return (
    <Row
      leading={<IconTile icon={platform === 'web' ? Globe : Smartphone} />}
      title={name}
      subtitle={lastSeen}
      trailing={
        !isCurrent && (
          <Button
            variant="subtle"
            px="xs"
            aria-label={t('removeDevice', { name })}
            loading={removal.isPending}
            onClick={remove}
          >
            {t('remove')}
          </Button>
        )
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
  );
}
