import { useDisclosure } from '@mantine/hooks';
import { useTokenWords } from '@multipush/client/sending/token-words';
import { maskedToken, useTokenSecret } from '@multipush/client/sending/use-tokens';
import type { SendToken } from '@multipush/contract/tokens';
import { Eye, EyeOff } from 'lucide-react';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { QueryState } from '../../ui/QueryState.tsx';

export function TokenSecret({ token }: { token: SendToken }) {
  const t = useTokenWords();
  const [isShown, { toggle }] = useDisclosure();
  const { data: secret, error, refetch } = useTokenSecret(token);
  return (
    <QueryState query={{ data: (isShown && secret) || maskedToken(token), error, refetch }}>
      {(code) => (
        <CodeBlock code={code}>
          <IconButton
            icon={isShown ? EyeOff : Eye}
            label={t(isShown ? 'hide' : 'show')}
            disabled={!secret}
            onClick={toggle}
          />
          <CopyButton text={secret} />
        </CodeBlock>
      )}
    </QueryState>
  );
}
