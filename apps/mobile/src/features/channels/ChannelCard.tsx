import { useLocalized } from '@multipush/client/i18n/words';
import type { ChannelInfo } from '@multipush/contract/channels';
import Info from 'lucide-react-native/icons/info';
import { Banner } from '../../ui/Banner.tsx';
import { Group } from '../../ui/Group.tsx';
import { ChannelRow } from './ChannelRow.tsx';

const forInformation = { tone: 'accent', icon: Info } as const;

/** What a channel is, its state, and whatever the server wants its owner to know. */
export function ChannelCard({ channel }: { channel: ChannelInfo }) {
  const localized = useLocalized();
  const { description, notice, setup } = channel;
  return (
    <>
      <Group footer={localized(description)}>
        <ChannelRow channel={channel} />
      </Group>
      {/* An instance shows its own problem. */}
      {notice && setup !== 'instances' && (
        <Banner text={localized(notice.text)} {...(!notice.needsAction && forInformation)} />
      )}
    </>
  );
}
