import { Modal, type ModalProps } from '@mantine/core';
import { useConfirmation } from '@multipush/client/forms/confirm';
import { useCommonWords } from '@multipush/client/i18n/common';
import { useEffect, useState } from 'react';

/** Open for as long as it is mounted, so that each opening starts afresh. */
export function Dialog(props: Omit<ModalProps, 'opened'>) {
  const common = useCommonWords();
  const [opener] = useState(document.activeElement);
  useEffect(() => () => (opener instanceof HTMLElement ? opener.focus() : undefined), [opener]);
  return (
    <Modal
      opened
      closeOnEscape={!useConfirmation()}
      closeButtonProps={{ 'aria-label': common('close') }}
      size={520}
      {...props}
    />
  );
}
