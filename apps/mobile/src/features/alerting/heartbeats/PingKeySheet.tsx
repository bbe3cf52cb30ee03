import { useHeartbeatWords } from '@multipush/client/alerting/heartbeat-words';
import { usePingKey } from '@multipush/client/alerting/use-ping-key';
import { useCommonWords } from '@multipush/client/i18n/common';
import Copy from 'lucide-react-native/icons/copy';
import { Button } from '../../../ui/Button.tsx';
import { CodeBlock } from '../../../ui/CodeBlock.tsx';
import { QueryState } from '../../../ui/QueryState.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useCopy } from '../../../ui/useCopy.ts';

export function PingKeySheet({ onClose }: { onClose: () => void }) {
  const t = useHeartbeatWords();
  const common = useCommonWords();
  const copy = useCopy();
  const { command, regenerate, isPending } = usePingKey();
  return (
    <Sheet padded title={t('fromScript')} onClose={onClose}>
      <Text color="muted">{t('fromScriptHint')}</Text>
      <QueryState query={command}>
        {(code) => (
          <>
            <CodeBlock wrap>{code}</CodeBlock>
            <Stack gap="sm">
              <Button icon={Copy} label={common('copy')} onPress={() => copy(code)} />
              <Button variant="neutral" label={t('regenerateKey')} busy={isPending} onPress={regenerate} />
            </Stack>
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
