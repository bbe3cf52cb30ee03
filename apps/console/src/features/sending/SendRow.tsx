import { Group, Text } from '@mantine/core';
import { useOutcomes } from '@multipush/client/sending/use-outcomes';
import { useSendingWords } from '@multipush/client/sending/words';
import type { SendSummary } from '@multipush/contract/deliveries';
import { KeyRound, Megaphone, Rss } from 'lucide-react';
import { useLocation } from 'react-router';
import { Fact } from '../../ui/Fact.tsx';
import { Row } from '../../ui/Row.tsx';
import { Time } from '../../ui/Time.tsx';
import { statusIcons } from './statusIcons.ts';

export function SendRow({ send, isCurrent }: { send: SendSummary; isCurrent?: boolean }) {
  const t = useSendingWords();
  return (
    <Row
      to={{ pathname: `/log/${send.id}`, search: useLocation().search }}
      isCurrent={isCurrent}
      title={
        <Group wrap="nowrap" align="baseline">
          <Text inherit flex={1} truncate>
            {send.title}
          </Text>
          <Time at={send.createdAt} />
        </Group>
      }
    >
      <Group gap="2px 12px">
        {useOutcomes(send.deliveries).map(({ status, tone, text }) => (
          <Fact key={text} icon={statusIcons[status]} tone={tone} text={text} />
        ))}
        {send.topicId && <Fact icon={Megaphone} text={t('broadcast')} />}
        {send.tokenName && <Fact icon={send.topicId ? Rss : KeyRound} text={send.tokenName} />}
      </Group>
    </Row>
  );
}
