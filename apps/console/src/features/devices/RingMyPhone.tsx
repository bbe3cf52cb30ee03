import { Button } from '@mantine/core';
import { useDevices } from '@multipush/client/account/use-devices';
import { canRing, useRing } from '@multipush/client/push/use-ring';
import { usePushWords } from '@multipush/client/push/words';
import { usePublicUrl } from '@multipush/client/server/use-server-info';
import type { Device } from '@multipush/contract/devices';
import { BellRing, Smartphone } from 'lucide-react';
import { useEffect, useEffectEvent, useState } from 'react';
import { IconTile } from '../../ui/IconTile.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { DeviceGroup } from './DeviceGroup.tsx';
import { useWords } from './words.ts';

/** Rings each phone on request, or says why it cannot. One that becomes able to ring in sight is rung at once. */
export function RingMyPhone() {
  return (
    <Section flush>
      <QueryState query={useDevices()}>{(devices) => <Phones devices={devices} />}</QueryState>
    </Section>
  );
}

/** The app always tells the server one or the other. A script or another console has told it neither. */
export const runsApp = ({ isCurrent, pushProvider, pushObstacle }: Device) =>
  !isCurrent && (pushProvider ?? pushObstacle);

function Phones({ devices }: { devices: Device[] }) {
  const t = useWords();
  const hasHttps = usePublicUrl().startsWith('https:');
  const [readyAtFirst] = useState(() => new Set(devices.filter(canRing).map(({ id }) => id)));
  const phones = devices.filter(runsApp);
  if (phones.length > 0) {
    return phones.map((phone) => <Phone key={phone.id} phone={phone} isNew={!readyAtFirst.has(phone.id)} />);
  }
  return (
    <DeviceGroup status={hasHttps ? undefined : { tone: 'warning', text: t('noHttps') }}>
      <Row leading={<IconTile icon={Smartphone} tone="neutral" />} title={t('noPhone')} subtitle={t('noPhoneHint')} />
    </DeviceGroup>
  );
}

function Phone({ phone, isNew }: { phone: Device; isNew: boolean }) {
  const t = useWords();
  const pushText = usePushWords();
  const { ring, isRinging, status } = useRing(phone);
  const isReady = canRing(phone);
  const hasRung = isReady && phone.shownTestId && status?.tone !== 'warning';

  const greet = useEffectEvent(ring);
  useEffect(() => {
    if (isNew && isReady) greet();
  }, [isNew, isReady]);

  return (
    <DeviceGroup name={phone.name} status={status}>
      <Row
        leading={<IconTile icon={Smartphone} tone={hasRung ? 'success' : 'accent'} />}
        title={phone.name}
        subtitle={hasRung && t('hasRung')}
        trailing={
          <Button leftSection={<BellRing size={15} />} disabled={!isReady} loading={isRinging} onClick={ring}>
            {pushText('ringMyPhone')}
          </Button>
        }
      />
    </DeviceGroup>
  );
}
