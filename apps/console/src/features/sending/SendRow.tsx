import { Group, Text } from '@mantine/core';
import { useOutcomes } from '@multipush/client/sending/use-outcomes';
import { useSendingWords } from '@multipush/client/sending/words';
import type { SendSummary } from '@multipush/contract/deliveries';
import { Megaphone } from 'lucide-react';
import { useLocation } from 'react-router';
import { Row } from '../../ui/Row.tsx';
import { Time } from '../../ui/Time.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';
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
      <Group gap={6} mt="xs">
        {useOutcomes(send.deliveries).map(({ status, tone, text }) => (
          <ToneBadge key={status} tone={tone} icon={statusIcons[status]}>
            {text}
          </ToneBadge>
        ))}
        {send.topicId && (
          <ToneBadge tone="accent" icon={Megaphone}>
            {t('broadcast')}
          </ToneBadge>
        )}
        <Text size="xs" c="dimmed" truncate>
          {send.tokenName}
        </Text>
      </Group>
    </Row>
  );
}
