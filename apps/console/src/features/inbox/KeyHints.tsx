import { Group, Kbd, Stack, Text, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Dialog } from '../../ui/Dialog.tsx';
import classes from './inbox.module.css';
import { shortcuts, useShortcuts } from './shortcuts.ts';
import { useWords } from './words.ts';

export function KeyList() {
  const t = useWords();
  return (
    <Stack gap="sm" miw={240}>
      {shortcuts.map(({ action, caps }) => (
        <Group key={action} gap="xs">
          <Text size="sm" c="dimmed" me="auto">
            {t(action)}
          </Text>
          {caps.map((cap) => (
            <Kbd key={cap}>{cap}</Kbd>
          ))}
        </Group>
      ))}
    </Stack>
  );
}

export function KeyHints() {
  const t = useWords();
  const [isOpen, dialog] = useDisclosure();
  useShortcuts({ help: dialog.open });
  return (
    <>
      <UnstyledButton className={classes.hints} onClick={dialog.open}>
        <span>
          <Kbd size="xs">J</Kbd> <Kbd size="xs">K</Kbd> {t('move')}
        </span>
        <span>
          <Kbd size="xs">/</Kbd> {t('find')}
        </span>
        <span>
          <Kbd size="xs">?</Kbd> {t('allKeys')}
        </span>
      </UnstyledButton>
      {isOpen && (
        <Dialog title={t('keys')} size={360} centered onClose={dialog.close}>
          <KeyList />
        </Dialog>
      )}
    </>
  );
}
