import { Button, Group } from '@mantine/core';
import { type CodeProofOptions, useCodeProof } from '@multipush/client/account/use-code-proof';
import { useSignInWords } from '@multipush/client/sign-in/words';
import type { KeyboardEvent, ReactNode } from 'react';
import { TextField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { inputKinds } from '../../ui/inputKinds.ts';

interface Props extends CodeProofOptions {
  title: string;
  submitLabel: string;
  onClose: () => void;
  children?: ReactNode;
}

export function ProofDialog({ title, submitLabel, onClose, children, ...options }: Props) {
  const t = useSignInWords();
  const proof = useCodeProof(options);
  const { form } = proof;
  const { kind, address, purpose } = options;

  function sendOnEnter(event: KeyboardEvent) {
    if (event.key !== 'Enter' || proof.hasCodeField || form.getValues('code')) return;
    event.preventDefault();
    void proof.sendCode();
  }

  return (
    <FormDialog
      title={title}
      form={form}
      submitLabel={submitLabel}
      destructive={purpose === 'delete_account'}
      onSubmit={proof.submit}
      onClose={onClose}
    >
      {children}
      <TextField
        control={form.control}
        name="address"
        label={t(kind)}
        readOnly={Boolean(address)}
        data-autofocus={!address || undefined}
        onKeyDown={sendOnEnter}
        onValue={proof.onAddressChange}
        {...inputKinds[kind]}
      />
      <TextField
        control={form.control}
        name="code"
        label={t('code')}
        data-autofocus={Boolean(address) || undefined}
        description={proof.codeHint}
        inputContainer={(input) => (
          <Group grow wrap="nowrap" preventGrowOverflow={false}>
            {input}
            {proof.canSendCodes && (
              <Button
                variant="light"
                flex="none"
                loading={proof.isSending}
                disabled={proof.mustWait}
                onClick={proof.sendCode}
              >
                {proof.sendLabel}
              </Button>
            )}
          </Group>
        )}
        {...inputKinds.code}
      />
    </FormDialog>
  );
}
