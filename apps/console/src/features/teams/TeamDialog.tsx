import { useTeamForm } from '@multipush/client/teams/use-team-forms';
import { useTeamWords } from '@multipush/client/teams/words';
import type { Team } from '@multipush/contract/teams';
import { useNavigate } from 'react-router';
import { TextField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';

export function TeamDialog({ team, onClose }: { team?: Team; onClose: () => void }) {
  const t = useTeamWords();
  const navigate = useNavigate();
  const { form, save } = useTeamForm(team, ({ id }) => {
    onClose();
    void navigate(`/teams/${id}`);
  });
  const words = team ? { title: t('rename') } : { title: t('newTeam'), submitLabel: t('create') };
  return (
    <FormDialog {...words} form={form} onSubmit={save} onClose={onClose}>
      <TextField control={form.control} name="name" label={t('teamName')} data-autofocus />
      {!team && (
        <TextField control={form.control} name="memberName" label={t('yourName')} description={t('yourNameHint')} />
      )}
    </FormDialog>
  );
}
