import { Button, Group, Modal, Text } from '@mantine/core';
import { answer, useConfirmation } from '@multipush/client/forms/confirm';
import { useCommonWords } from '@multipush/client/i18n/common';

export function ConfirmHost() {
  const common = useCommonWords();
  const asked = useConfirmation();
  return (
    <Modal
      opened={asked !== undefined}
      onClose={() => answer(false)}
      title={asked?.title}
      withCloseButton={false}
      size={420}
      zIndex={400}
      centered
    >
      <Text c="dimmed" style={{ whiteSpace: 'pre-line' }}>
        {asked?.message}
      </Text>
      <Group justify="end" mt="xl">
        <Button variant="default" onClick={() => answer(false)}>
          {asked?.cancelLabel ?? common('cancel')}
        </Button>
        <Button data-autofocus color={asked?.destructive ? 'danger' : 'accent'} onClick={() => answer(true)}>
          {asked?.confirmLabel}
        </Button>
      </Group>
    </Modal>
  );
}
