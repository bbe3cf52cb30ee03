import { Button, Stack, Text } from '@mantine/core';
import { useHeartbeatWords } from '@multipush/client/alerting/heartbeat-words';
import { usePingKey } from '@multipush/client/alerting/use-ping-key';
import { useCommonWords } from '@multipush/client/i18n/common';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { Dialog } from '../../ui/Dialog.tsx';
import { QueryState } from '../../ui/QueryState.tsx';

export function PingKeyDialog({ onClose }: { onClose: () => void }) {
  const t = useHeartbeatWords();
  const common = useCommonWords();
  const { command, regenerate, isPending } = usePingKey();
  return (
    <Dialog title={t('fromScript')} onClose={onClose}>
      <Stack>
        <Text c="dimmed">{t('fromScriptHint')}</Text>
        <QueryState query={command}>
          {(code) => (
            <CodeBlock wraps code={code}>
              <CopyButton label={common('copy')} text={code} />
            </CodeBlock>
          )}
        </QueryState>
        <Button variant="default" me="auto" loading={isPending} onClick={regenerate}>
          {t('regenerateKey')}
        </Button>
      </Stack>
    </Dialog>
  );
}
