import { Text } from '@mantine/core';
import { useSendingWords } from '@multipush/client/sending/words';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { Row } from '../../ui/Row.tsx';

export function MessageIdRow({ id }: { id: string }) {
  const t = useSendingWords();
  return (
    <Row
      title={t('messageId')}
      subtitle={
        <Text inherit ff="monospace">
          {id}
        </Text>
      }
      trailing={<CopyButton label={t('copyId')} text={id} />}
    />
  );
}
