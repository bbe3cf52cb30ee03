import { Button, Group, Modal, Text } from '@mantine/core';
import { answer, useConfirmation } from '@multipush/client/forms/confirm';
import { useCommonWords } from '@multipush/client/i18n/common';
import classes from './layout.module.css';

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
      <Text c="dimmed" mb="lg" style={{ whiteSpace: 'pre-line' }}>
        {asked?.message}
      </Text>
      <Group className={`${classes.footer} ${classes.choices}`} justify="end" wrap="wrap-reverse">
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
