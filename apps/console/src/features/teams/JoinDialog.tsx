import { hasCode } from '@multipush/client/api/api-error';
import { useRouteQuery } from '@multipush/client/api/queries';
import { toast } from '@multipush/client/forms/toast';
import { useErrorText } from '@multipush/client/i18n/errors';
import { useJoinTeamForm } from '@multipush/client/teams/use-team-forms';
import { useTeamWords } from '@multipush/client/teams/words';
import { checkTeamInvite } from '@multipush/contract/teams';
import { useNavigate } from 'react-router';
import { Banner } from '../../ui/Banner.tsx';
import { TextField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { verbatim } from '../../ui/inputKinds.ts';

/** A link fills in the code and names the team, but joins nobody by being opened. */
export function JoinDialog({ inviteCode = '', onClose }: { inviteCode?: string; onClose: () => void }) {
  const t = useTeamWords();
  const navigate = useNavigate();
  const errorText = useErrorText();
  const { data: linked, error } = useRouteQuery(
    'server',
    checkTeamInvite,
    { body: { inviteCode } },
    { enabled: inviteCode !== '' },
  );
  const { form, join } = useJoinTeamForm(inviteCode, ({ id, name }) => {
    toast(t('joined', { name }));
    onClose();
    void navigate(`/teams/${id}`, { replace: true });
  });
  const isDeadLink = hasCode(error, 'team_invite_not_found') && !form.formState.isSubmitted;
  const title = linked ? t('joinNamed', { name: linked.name }) : t('joinTeam');
  return (
    <FormDialog title={title} form={form} submitLabel={t('join')} onSubmit={join} onClose={onClose}>
      {isDeadLink && <Banner text={errorText(error)} />}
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
