import { Button, Group, Modal, Text } from '@mantine/core';
import { useCommonWords } from '@multipush/client/i18n/common';
import { create } from 'zustand';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useQuestion = create<{ asked?: Question & { resolve: (isConfirmed: boolean) => void } }>(() => ({}));

export const confirm = (question: Question) =>
  new Promise<boolean>((resolve) => useQuestion.setState({ asked: { ...question, resolve } }));

export const useIsConfirming = () => useQuestion(({ asked }) => asked !== undefined);

export function ConfirmHost() {
  const common = useCommonWords();
  const { asked } = useQuestion();

  function answer(isConfirmed: boolean) {
    useQuestion.setState({ asked: undefined });
    asked?.resolve(isConfirmed);
  }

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
      <Text c="dimmed">{asked?.message}</Text>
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
