import { Button, Text } from '@mantine/core';
import { useChannelState } from '@multipush/client/channels/channel-state';
import { useChannelWords } from '@multipush/client/channels/words';
import { useLocalized } from '@multipush/client/i18n/words';
import { useSendingWords } from '@multipush/client/sending/words';
import { chooseTeam, useActingTeam, useActingWords, useMayChange } from '@multipush/client/teams/acting';
import type { ChannelInfo } from '@multipush/contract/channels';
import { Send } from 'lucide-react';
import { Link } from 'react-router';
import { Banner } from '../../ui/Banner.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { Detail } from '../../ui/Split.tsx';
import { Binding } from './Binding.tsx';
import { Instances } from './Instances.tsx';

/** Draws any channel from what the server says of it. */
export function ChannelPane({ channel }: { channel: ChannelInfo }) {
  const sending = useSendingWords();
  const localized = useLocalized();
  const { type, name, description, state, setup, notice } = channel;
  const testSend = useMayChange() && (
    <Button component={Link} to={`/send?channel=${type}`} variant="light" leftSection={<Send size={15} />}>
      {sending('testSend')}
    </Button>
  );
  return (
    <Detail title={localized(name)} actions={state === 'ready' && testSend}>
      <Text c="dimmed">{localized(description)}</Text>
      {/* An instance shows its own problem. */}
      {notice && setup !== 'instances' && (
        <Banner tone={notice.needsAction ? 'warning' : 'accent'} text={localized(notice.text)} />
      )}
      <Setup channel={channel} />
    </Detail>
  );
}

function Setup({ channel }: { channel: ChannelInfo }) {
  const t = useChannelWords();
  const { summary } = useChannelState(channel);
  const actingWords = useActingWords();
  const team = useActingTeam();
  if (channel.state === 'unavailable') return <Banner tone="neutral" text={t('unavailableHint')} />;
  if (channel.setup === 'instances') return <Instances channel={channel} />;
  if (team) {
    const setUp = { label: actingWords('setUpMine'), onPress: () => chooseTeam() };
    return <Banner tone="accent" text={actingWords('membersOwn')} action={setUp} />;
  }
  if (channel.setup !== 'devices') return <Binding channel={channel} />;
  return (
    <Section flush>
      <Row
        title={summary}
        trailing={
          <Button component={Link} to="/account" variant="default">
            {t('manageDevices')}
          </Button>
        }
      />
    </Section>
  );
}
