import { useChannelState } from '@multipush/client/channels/channel-state';
import type { ChannelInfo } from '@multipush/contract/channels';
import { CircleCheck, CircleDashed, CircleOff, TriangleAlert } from 'lucide-react';
import { ToneBadge } from '../../ui/ToneBadge.tsx';

const icons = { ready: CircleCheck, needsAction: TriangleAlert, not_set: CircleDashed, unavailable: CircleOff };

export function ChannelBadge({ channel }: { channel: ChannelInfo }) {
  const { state, tone, label } = useChannelState(channel);
  return (
    <ToneBadge tone={tone} icon={icons[state]}>
      {label}
    </ToneBadge>
  );
}
