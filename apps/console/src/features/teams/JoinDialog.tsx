import { useRouteQuery } from '@multipush/client/api/queries';
import { toast } from '@multipush/client/forms/toast';
import { useJoinTeamForm } from '@multipush/client/teams/use-team-forms';
import { useTeamWords } from '@multipush/client/teams/words';
import { checkTeamInvite } from '@multipush/contract/teams';
import { useNavigate } from 'react-router';
import { TextField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { verbatim } from '../../ui/inputKinds.ts';

/** A link fills in the code and names the team, but joins nobody by being opened. */
export function JoinDialog({ inviteCode = '', onClose }: { inviteCode?: string; onClose: () => void }) {
  const t = useTeamWords();
  const navigate = useNavigate();
  const linked = useRouteQuery(
    'server',
    checkTeamInvite,
    { body: { inviteCode } },
    { enabled: inviteCode !== '' },
  ).data;
  const { form, join } = useJoinTeamForm(inviteCode, ({ id, name }) => {
    toast(t('joined', { name }));
    onClose();
    void navigate(`/teams/${id}`, { replace: true });
  });
  const title = linked ? t('joinNamed', { name: linked.name }) : t('joinTeam');
  return (
    <FormDialog title={title} form={form} submitLabel={t('join')} onSubmit={join} onClose={onClose}>
      <TextField
        {...verbatim}
        control={form.control}
        name="inviteCode"
        label={t('invite')}
        data-autofocus={!inviteCode || undefined}
      />
      <TextField
        control={form.control}
        name="memberName"
        label={t('yourName')}
        description={t('yourNameHint')}
        data-autofocus
      />
    </FormDialog>
  );
}
