import { Paper, SegmentedControl, Text } from '@mantine/core';
import { useDeleteAccount } from '@multipush/client/account/use-account';
import type { AddressKind } from '@multipush/client/account/use-code-proof';
import { useAccountWords } from '@multipush/client/account/words';
import { useTimeText } from '@multipush/client/i18n/time';
import { useState } from 'react';
import { changeUser, useUser } from '../../state/session.ts';
import { Dialog } from '../../ui/Dialog.tsx';
import { Row } from '../../ui/Row.tsx';
import { toast } from '../../ui/toast.tsx';
import { ProofDialog } from './ProofDialog.tsx';

const STAGES = ['atOnce', 'forAWeek', 'afterAWeek'] as const;
const KINDS: AddressKind[] = ['email', 'phone'];

export function DeletionDialog({ onClose }: { onClose: () => void }) {
  const t = useAccountWords();
  const time = useTimeText();
  const user = useUser();
  const [kind, setKind] = useState<AddressKind>(user.email ? 'email' : 'phone');
  const address = user[kind];
  const deletion = useDeleteAccount((purgeAt) => {
    changeUser(null);
    toast(t('deletionStarted', { date: time.date(purgeAt) }));
  });

  if (!address)
    return (
      <Dialog title={t('deleteAccount')} onClose={onClose}>
        <Text>{t('cannotProve')}</Text>
      </Dialog>
    );
  return (
    <ProofDialog
      key={kind}
      title={t('deleteTitle')}
      submitLabel={t('deleteAccount')}
      purpose="delete_account"
      kind={kind}
      address={address}
      onProof={(proof) => deletion.mutateAsync({ body: { proof } })}
      onClose={onClose}
    >
      <Paper withBorder>
        {STAGES.map((stage) => (
          <Row key={stage} title={t(stage)} subtitle={t(`${stage}Hint`)} />
        ))}
      </Paper>
      {user.email && user.phone && (
        <SegmentedControl
          aria-label={t('proveIt')}
          data={KINDS.map((value) => ({ value, label: t(value) }))}
          value={kind}
          onChange={setKind}
        />
      )}
    </ProofDialog>
  );
}
