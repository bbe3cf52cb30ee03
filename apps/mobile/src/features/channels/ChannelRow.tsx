import { type ShownState, useChannelState } from '@multipush/client/channels/channel-state';
import { useLocalized } from '@multipush/client/i18n/words';
import type { ChannelInfo } from '@multipush/contract/channels';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleOff from 'lucide-react-native/icons/circle-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Badge } from '../../ui/Badge.tsx';
import { ChannelIcon } from '../../ui/ChannelIcon.tsx';
import { Row } from '../../ui/Row.tsx';

const icons: Record<ShownState, LucideIcon> = {
  ready: CircleCheck,
  needsAction: TriangleAlert,
  not_set: CircleDashed,
  unavailable: CircleOff,
};

export function ChannelRow({ channel, onPress }: { channel: ChannelInfo; onPress?: () => void }) {
  const localized = useLocalized();
  const { state, label, tone, summary } = useChannelState(channel);
  return (
    <Row
      leading={<ChannelIcon name={channel.icon} tone={state === 'unavailable' ? 'neutral' : 'accent'} />}
      title={localized(channel.name)}
      subtitle={summary}
      trailing={<Badge label={label} tone={tone} icon={icons[state]} />}
      onPress={onPress}
    />
  );
}
