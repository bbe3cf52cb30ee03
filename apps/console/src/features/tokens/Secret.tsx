import { useDisclosure } from '@mantine/hooks';
import { useTokenWords } from '@multipush/client/sending/token-words';
import { Eye, EyeOff } from 'lucide-react';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { IconButton } from '../../ui/IconButton.tsx';

export function Secret({ masked, secret }: { masked: string; secret: string | undefined }) {
  const t = useTokenWords();
  const [isShown, { toggle }] = useDisclosure();
  return (
    <CodeBlock code={(isShown && secret) || masked}>
      <IconButton
        icon={isShown ? EyeOff : Eye}
        label={t(isShown ? 'hide' : 'show')}
        disabled={!secret}
        onClick={toggle}
      />
      <CopyButton text={secret} />
    </CodeBlock>
  );
}
