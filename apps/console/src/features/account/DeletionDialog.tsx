import { Button, Group, Paper, SegmentedControl, Stack, Text } from '@mantine/core';
import { useDeletion, usePasswordProof, useProofChoice } from '@multipush/client/account/use-deletion';
import { useMethodNames } from '@multipush/client/account/use-methods';
import { useUser } from '@multipush/client/account/user';
import { useAccountWords } from '@multipush/client/account/words';
import { useCommonWords } from '@multipush/client/i18n/common';
import type { OwnerProof } from '@multipush/contract/account';
import type { ReactNode } from 'react';
import { changeUser } from '../../state/session.ts';
import { Dialog } from '../../ui/Dialog.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { PasswordField } from '../../ui/PasswordField.tsx';
import { Row } from '../../ui/Row.tsx';
import classes from '../../ui/layout.module.css';
import { OidcButton } from '../sign-in/OidcButton.tsx';
import { ProofDialog } from './ProofDialog.tsx';

const STAGES = ['atOnce', 'forAWeek', 'afterAWeek'] as const;

export function DeletionDialog({ onClose }: { onClose: () => void }) {
  const t = useAccountWords();
  const common = useCommonWords();
  const nameOf = useMethodNames();
  const user = useUser();
  const { kind, options, choose } = useProofChoice(user, ['oidc']);
  const { deleteNow } = useDeletion(() => changeUser(null));

  const preamble = (
    <>
      <Paper withBorder>
        {STAGES.map((stage) => (
          <Row key={stage} title={t(stage)} subtitle={t(`${stage}Hint`)} />
        ))}
      </Paper>
      {options.length > 1 && (
        <SegmentedControl
          aria-label={t('proveIt')}
          data={options}
          value={kind}
          onChange={choose}
          // A provider's name may be of any length.
          style={{ flexWrap: 'wrap' }}
        />
      )}
    </>
  );
  const dialog = { title: t('deleteTitle'), submitLabel: t('deleteAccount'), onProof: deleteNow, onClose };

  if (kind === 'password') return <ByPassword {...dialog}>{preamble}</ByPassword>;
  if (kind === 'email' || kind === 'phone') {
    return (
      <ProofDialog key={kind} {...dialog} purpose="delete_account" kind={kind} address={user[kind] ?? ''}>
        {preamble}
      </ProofDialog>
    );
  }
  return (
    <Dialog title={dialog.title} size={520} onClose={onClose}>
      {kind ? (
        <Stack gap="lg">
          {preamble}
          <Text c="dimmed">{t('proveByProvider', { method: nameOf(kind) })}</Text>
          <Group className={classes.footer} justify="end">
            <Button variant="default" onClick={onClose}>
              {common('cancel')}
            </Button>
            <OidcButton intent="delete" color="danger">
              {t('deleteAccount')}
            </OidcButton>
          </Group>
        </Stack>
      ) : (
        <Text>{t('cannotProve')}</Text>
      )}
    </Dialog>
  );
}

interface ByPasswordProps {
  title: string;
  submitLabel: string;
  onProof: (proof: OwnerProof) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

function ByPassword({ onProof, children, ...dialog }: ByPasswordProps) {
  const { form, submit } = usePasswordProof(onProof);
  return (
    <FormDialog {...dialog} destructive form={form} onSubmit={submit}>
      {children}
      <PasswordField control={form.control} name="password" data-autofocus />
    </FormDialog>
  );
}
