import { useSendingWords } from '@multipush/client/sending/words';
import Copy from 'lucide-react-native/icons/copy';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { Fieldset } from '../../ui/Fieldset.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { useCopy } from '../../ui/useCopy.ts';

export function MessageId({ id }: { id: string }) {
  const t = useSendingWords();
  const copy = useCopy();
  return (
    <Fieldset label={t('messageId')}>
      <CodeBlock wrap trailing={<IconButton icon={Copy} label={t('copyId')} onPress={() => copy(id)} />}>
        {id}
      </CodeBlock>
    </Fieldset>
  );
}
