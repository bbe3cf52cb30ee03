import { Button, Group, Stack, Text } from '@mantine/core';
import { useCommonWords } from '@multipush/client/i18n/common';
import type { ReactNode } from 'react';
import { CopyButton } from './CopyButton.tsx';
import { Dialog } from './Dialog.tsx';

interface Props {
  title: string;
  hint: string;
  secret: string;
  copyLabel: string;
  onClose: () => void;
  children?: ReactNode;
}

/** For what cannot be shown again, so a stray click does not close it. */
export function SecretDialog({ title, hint, secret, copyLabel, onClose, children }: Props) {
  const common = useCommonWords();
  return (
    <Dialog title={title} onClose={onClose} closeOnClickOutside={false}>
      <Stack gap="lg">
        <Text>{hint}</Text>
        <Group gap={0} p="xs" wrap="nowrap" bg="var(--subtle)" bdrs="md">
          <Text flex={1} p="sm" size="sm" ff="monospace" style={{ wordBreak: 'break-all', userSelect: 'all' }}>
            {secret}
          </Text>
          <CopyButton label={copyLabel} text={secret} />
        </Group>
        {children}
        <Button ms="auto" onClick={onClose}>
          {common('done')}
        </Button>
      </Stack>
    </Dialog>
  );
}
