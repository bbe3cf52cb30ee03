import { useHandles, useHandlesForm, useHandlesSummary, useHandleWords } from '@multipush/client/channels/use-handles';
import { toast } from '@multipush/client/forms/toast';
import { useCommonWords } from '@multipush/client/i18n/common';
import type { ChatHandle } from '@multipush/contract/handles';
import { AtSign, ChevronRight } from 'lucide-react';
import { useState } from 'react';
import { Dialog } from '../../ui/Dialog.tsx';
import { TextField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { verbatim } from '../../ui/inputKinds.ts';
import { Awaiting } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';

/** A row of a team's page. */
export function ChatHandles({ teamId }: { teamId: string }) {
  const t = useHandleWords();
  const query = useHandles(teamId);
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Row
        leading={<IconTile icon={AtSign} />}
        title={t('title')}
        subtitle={useHandlesSummary(teamId)}
        trailing={<ChevronRight size={16} />}
        onClick={() => setOpen(true)}
      />
      {isOpen && query.data && <HandlesDialog teamId={teamId} handles={query.data} onClose={close} />}
      {isOpen && !query.data && (
        <Dialog title={t('title')} onClose={close}>
          <Awaiting query={query} />
        </Dialog>
      )}
    </>
  );
}

function HandlesDialog({ teamId, handles, onClose }: { teamId: string; handles: ChatHandle[]; onClose: () => void }) {
  const t = useHandleWords();
  const common = useCommonWords();
  const { form, fields, save } = useHandlesForm(teamId, handles);
  const submit = save(() => {
    toast(common('saved'));
    onClose();
  });
  return (
    <FormDialog title={t('title')} form={form} onSubmit={submit} onClose={onClose}>
      {fields.map(({ hint, ...field }) => (
        <TextField key={field.name} control={form.control} description={hint} {...field} {...verbatim} />
      ))}
    </FormDialog>
  );
}
