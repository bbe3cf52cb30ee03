import { useCommonWords } from '@multipush/client/i18n/common';
import { useTokenWords } from '@multipush/client/sending/token-words';
import { useTokenSummary } from '@multipush/client/sending/use-token-summary';
import { maskedToken, useLastUseText, useRegenerateToken, useTokenSecret } from '@multipush/client/sending/use-tokens';
import { space } from '@multipush/client/theme';
import type { SendToken } from '@multipush/contract/tokens';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Button } from '../../../ui/Button.tsx';
import { CodeBlock } from '../../../ui/CodeBlock.tsx';
import { Group } from '../../../ui/Group.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { StaleBanner } from '../../../ui/QueryState.tsx';
import { Row } from '../../../ui/Row.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useCopy } from '../../../ui/useCopy.ts';
import { TokenPicker } from '../TokenPicker.tsx';

interface Props {
  tokens: SendToken[];
  token: SendToken;
  onChoose: (tokenId: string) => void;
}

export function TokenCard({ tokens, token, onChoose }: Props) {
  const t = useTokenWords();
  const common = useCommonWords();
  const navigation = useAppNavigation();
  const copy = useCopy();
  const summary = useTokenSummary(token);
  const lastUse = useLastUseText(token);
  const reveal = useTokenSecret(token);
  const secret = reveal.data;
  const [isShown, setShown] = useState(false);
  const { regenerate, isPending } = useRegenerateToken(token);

  const peek = (
    <IconButton
      icon={isShown ? EyeOff : Eye}
      label={t(isShown ? 'hide' : 'show')}
      disabled={!secret}
      onPress={() => setShown(!isShown)}
    />
  );
  return (
    <Group footer={t('tokenHint')}>
      <TokenPicker tokens={tokens} value={token.id} onChange={onChoose} />
      <Stack gap="md" style={{ padding: space.lg }}>
        <CodeBlock wrap trailing={peek}>
          {(isShown && secret) || maskedToken(token)}
        </CodeBlock>
        <Text variant="secondary" color="muted">
          {lastUse}
        </Text>
        {reveal.isError && <StaleBanner query={reveal} />}
        <Stack row gap="sm" align="stretch">
          <Button grow icon={Copy} label={common('copy')} disabled={!secret} onPress={() => secret && copy(secret)} />
          <Button grow variant="neutral" label={t('regenerate')} disabled={isPending} onPress={regenerate} />
        </Stack>
      </Stack>
      <Row
        title={t('settings')}
        subtitle={summary.join('\n')}
        onPress={() => navigation.navigate('TokenEditor', { token })}
      />
    </Group>
  );
}
