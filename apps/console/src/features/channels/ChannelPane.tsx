import { Button, Text } from '@mantine/core';
import { useUser } from '@multipush/client/account/user';
import { useChannelState } from '@multipush/client/channels/channel-state';
import { useChannelWords } from '@multipush/client/channels/words';
import { useLocalized } from '@multipush/client/i18n/words';
import { useDeliveryWords } from '@multipush/client/sending/delivery-words';
import { useSendingWords } from '@multipush/client/sending/words';
import { chooseTeam, useActingTeam, useActingWords, useMayChange } from '@multipush/client/teams/acting';
import type { ChannelInfo } from '@multipush/contract/channels';
import { Send } from 'lucide-react';
import { Link, useNavigate } from 'react-router';
import { Banner } from '../../ui/Banner.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { Detail } from '../../ui/Split.tsx';
import { Binding } from './Binding.tsx';
import { Instances } from './Instances.tsx';
import { useWords } from './words.ts';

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
  const own = useWords();
  const { summary } = useChannelState(channel);
  const actingWords = useActingWords();
  const team = useActingTeam();
  if (channel.state === 'unavailable') return <Unavailable />;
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
          <>
            <Button component={Link} to="/account#devices" variant="default">
              {t('manageDevices')}
            </Button>
            {channel.state === 'not_set' && (
              <Button component={Link} to="/start">
                {own('pairPhone')}
              </Button>
            )}
          </>
        }
      />
    </Section>
  );
}

function Unavailable() {
  const t = useWords();
  const deliveryWords = useDeliveryWords();
  const navigate = useNavigate();
  const { isOperator } = useUser();
  const showNeeds = { label: t('showNeeds'), onPress: () => navigate('/operator/providers') };
  return <Banner tone="accent" text={deliveryWords('unavailableHint')} action={isOperator ? showNeeds : undefined} />;
}
