import { Text } from '@mantine/core';
import { useRefusals, useRefusalWords } from '@multipush/client/sending/use-refusals';
import type { SendToken } from '@multipush/contract/tokens';
import { CircleX } from 'lucide-react';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';

export function Refusals({ token }: { token: SendToken }) {
  const t = useRefusalWords();
  const refusals = useRefusals(token);
  if (refusals.length === 0) return null;
  return (
    <Section flush title={t('title')} hint={t('hint')}>
      {refusals.map(({ key, cause, wayIn, when }) => (
        <Row key={key} leading={<IconTile icon={CircleX} tone="danger" />} title={cause} subtitle={when}>
          <Text size="sm" c="dimmed" ff="monospace">
            {wayIn}
          </Text>
        </Row>
      ))}
    </Section>
  );
}
