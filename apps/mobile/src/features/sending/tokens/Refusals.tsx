import { useRefusals, useRefusalWords } from '@multipush/client/sending/use-refusals';
import type { SendToken } from '@multipush/contract/tokens';
import CircleX from 'lucide-react-native/icons/circle-x';
import { Group } from '../../../ui/Group.tsx';
import { Row } from '../../../ui/Row.tsx';
import { Text } from '../../../ui/Text.tsx';

export function Refusals({ token }: { token: SendToken }) {
  const t = useRefusalWords();
  const refusals = useRefusals(token);
  if (refusals.length === 0) return null;
  return (
    <Group title={t('title')} footer={t('hint')}>
      {refusals.map(({ key, cause, wayIn, when }) => (
        <Row key={key} icon={CircleX} tone="danger" title={cause} subtitle={when}>
          <Text variant="secondary" color="muted" mono>
            {wayIn}
          </Text>
        </Row>
      ))}
    </Group>
  );
}
