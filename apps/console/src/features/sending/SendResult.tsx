import { Anchor, Text } from '@mantine/core';
import { useSendStory } from '@multipush/client/sending/use-sends';
import { useSendingWords } from '@multipush/client/sending/words';
import { Link } from 'react-router';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { DeliveryRows } from './DeliveryRows.tsx';

const reveal = (element: HTMLElement | null) => element?.scrollIntoView({ block: 'nearest' });

export function SendResult({ id }: { id: string }) {
  const t = useSendingWords();
  return (
    <div ref={reveal}>
      <Section
        flush
        title={t('sent')}
        actions={
          <Anchor component={Link} to={`/log/${id}`} size="sm">
            {t('viewDeliveries')}
          </Anchor>
        }
      >
        <Row
          title={t('messageId')}
          subtitle={
            <Text inherit ff="monospace">
              {id}
            </Text>
          }
          trailing={<CopyButton label={t('copyId')} text={id} />}
        />
        <QueryState query={useSendStory(id)}>{(story) => <DeliveryRows story={story} />}</QueryState>
      </Section>
    </div>
  );
}
