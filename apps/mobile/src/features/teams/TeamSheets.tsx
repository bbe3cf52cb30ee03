import { useJoinTeamForm, useTeamForm } from '@multipush/client/teams/use-team-forms';
import { useTeamWords } from '@multipush/client/teams/words';
import type { Team } from '@multipush/contract/teams';
import { FormSheet } from '../../ui/FormSheet.tsx';
import { FormField } from '../../ui/TextField.tsx';

interface Props {
  onDone: (team: Team) => void;
  onClose: () => void;
}

/** Renames a team, or makes a new one. */
export function TeamSheet({ team, onDone, onClose }: Props & { team?: Team }) {
  const t = useTeamWords();
  const { form, save } = useTeamForm(team, onDone);
  const words = team ? { title: t('rename') } : { title: t('newTeam'), submitLabel: t('create') };
  return (
    <FormSheet {...words} form={form} onSubmit={save} onClose={onClose}>
      <FormField control={form.control} name="name" label={t('teamName')} autoFocus />
      {!team && <FormField control={form.control} name="memberName" label={t('yourName')} hint={t('yourNameHint')} />}
    </FormSheet>
  );
}

export function JoinSheet({ onDone, onClose }: Props) {
  const t = useTeamWords();
  const { form, join } = useJoinTeamForm('', onDone);
  return (
    <FormSheet title={t('joinTeam')} form={form} submitLabel={t('join')} onSubmit={join} onClose={onClose}>
      <FormField mono control={form.control} name="inviteCode" label={t('invite')} autoFocus />
      <FormField control={form.control} name="memberName" label={t('yourName')} hint={t('yourNameHint')} />
    </FormSheet>
  );
}
