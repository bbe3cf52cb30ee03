import { useUser } from '@multipush/client/account/user';
import { useHandOverForm } from '@multipush/client/teams/use-team-forms';
import { useTeamWords } from '@multipush/client/teams/words';
import type { Team } from '@multipush/contract/teams';
import { SelectField, TextField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';

interface Props {
  team: Team;
  messageId: string;
  title: string;
  onClose: () => void;
}

export default function HandOverDialog({ team, messageId, title, onClose }: Props) {
  const t = useTeamWords();
  const { form, options, handOver } = useHandOverForm(team, useUser().id, messageId, onClose);
  return (
    <FormDialog title={title} form={form} submitLabel={title} onSubmit={handOver} onClose={onClose}>
      <SelectField
        control={form.control}
        name="userId"
        label={t('handTo')}
        description={t('handHint')}
        data={options}
        data-autofocus
      />
      <TextField control={form.control} name="note" label={t('note')} />
    </FormDialog>
  );
}
