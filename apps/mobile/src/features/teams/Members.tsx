import { useUser } from '@multipush/client/account/user';
import { useMembers, useRemoveMember } from '@multipush/client/teams/use-team';
import { useMemberForm } from '@multipush/client/teams/use-team-forms';
import { useTeamWords } from '@multipush/client/teams/words';
import { space } from '@multipush/client/theme';
import { TEAM_ROLES } from '@multipush/contract/route';
import type { Member, Team } from '@multipush/contract/teams';
import BellOff from 'lucide-react-native/icons/bell-off';
import UserRound from 'lucide-react-native/icons/user-round';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { ChoiceField } from '../../ui/ChoiceField.tsx';
import { FormSheet } from '../../ui/FormSheet.tsx';
import { Group } from '../../ui/Group.tsx';
import { Row } from '../../ui/Row.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { FormField } from '../../ui/TextField.tsx';

export function Members({ team }: { team: Team }) {
  const t = useTeamWords();
  const { rows, edited, stopEditing } = useMembers(team, useUser().id);
  return (
    <>
      <Group title={t('members')}>
        {rows.map(({ userId, title, address, role, canRing, edit }) => (
          <Row
            key={userId}
            icon={UserRound}
            title={title}
            subtitle={[role === 'admin' && t('admin'), address].filter(Boolean).join(' · ')}
            onPress={edit}
          >
            {!canRing && (
              <Stack row style={{ marginTop: space.xs }}>
                <Badge tone="warning" icon={BellOff} label={t('cannotRing')} />
              </Stack>
            )}
          </Row>
        ))}
      </Group>
      {edited && <MemberSheet team={team} member={edited} onClose={stopEditing} />}
    </>
  );
}

function MemberSheet({ team, member, onClose }: { team: Team; member: Member; onClose: () => void }) {
  const t = useTeamWords();
  const { form, save } = useMemberForm(team, member, onClose);
  const remove = useRemoveMember(team, member, onClose);
  const removal = member.userId !== useUser().id && <Button variant="danger" label={t('remove')} onPress={remove} />;
  return (
    <FormSheet
      title={t('editMember', { name: member.name })}
      form={form}
      otherActions={removal}
      onSubmit={save}
      onClose={onClose}
    >
      <FormField control={form.control} name="name" label={t('memberName')} />
      {team.role === 'admin' && (
        <ChoiceField
          control={form.control}
          name="role"
          label={t('role')}
          hint={t('roleHint')}
          options={TEAM_ROLES.map((value) => ({ value, label: t(value) }))}
        />
      )}
    </FormSheet>
  );
}
