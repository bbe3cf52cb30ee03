import { canRing, useRing } from '@multipush/client/push/use-ring';
import { usePushWords } from '@multipush/client/push/words';
import { space } from '@multipush/client/theme';
import type { Device } from '@multipush/contract/devices';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { OtherChannels } from './OtherChannels.tsx';
import { useThisDevice } from './useThisDevice.ts';

const icons = { neutral: Hourglass, accent: BellOff, success: CircleCheck, warning: BellOff, danger: TriangleAlert };

/** Under a device's row: rings it, or says why it cannot ring and what to do about that. */
export function RingControls({ device }: { device: Device }) {
  const t = usePushWords();
  const { ring, isRinging, status } = useRing(device);
  if (!status && !canRing(device)) return null;
  return (
    <Stack gap="sm" style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
      {canRing(device) && (
        <Button
          variant="secondary"
          icon={BellRing}
          label={t(device.isCurrent ? 'ringMyPhone' : 'ring')}
          aria-label={device.isCurrent ? undefined : t('ringDevice', { name: device.name })}
          busy={isRinging}
          onPress={ring}
        />
      )}
      {status && <Banner {...status} icon={icons[status.tone]} />}
      {device.isCurrent && !canRing(device) && <Remedy />}
      {status?.tone === 'warning' && (device.isCurrent || canRing(device)) && <OtherChannels />}
    </Stack>
  );
}

function Remedy() {
  const { remedy } = useThisDevice();
  return remedy ? <Button {...remedy} /> : null;
}
