import { Button, Group } from '@mantine/core';
import { useUser } from '@multipush/client/account/user';
import { useMembers, useRemoveMember } from '@multipush/client/teams/use-team';
import { useMemberForm } from '@multipush/client/teams/use-team-forms';
import { useTeamWords } from '@multipush/client/teams/words';
import { TEAM_ROLES } from '@multipush/contract/route';
import type { Member, Team } from '@multipush/contract/teams';
import { BellOff, Pencil, UserRound } from 'lucide-react';
import { SegmentedField, TextField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';

export function Members({ team }: { team: Team }) {
  const t = useTeamWords();
  const { rows, edited, stopEditing } = useMembers(team, useUser().id);
  return (
    <Section flush title={t('members')}>
      {rows.map(({ userId, name, title, address, role, canRing, edit }) => (
        <Row
          key={userId}
          leading={<IconTile icon={UserRound} />}
          title={
            <Group gap="2px 8px">
              {title}
              {role === 'admin' && <ToneBadge tone="accent">{t('admin')}</ToneBadge>}
              {!canRing && (
                <ToneBadge tone="warning" icon={BellOff}>
                  {t('cannotRing')}
                </ToneBadge>
              )}
            </Group>
          }
          subtitle={address}
          trailing={edit && <IconButton icon={Pencil} label={t('editMember', { name })} onClick={edit} />}
        />
      ))}
      {edited && <MemberDialog team={team} member={edited} onClose={stopEditing} />}
    </Section>
  );
}

function MemberDialog({ team, member, onClose }: { team: Team; member: Member; onClose: () => void }) {
  const t = useTeamWords();
  const { form, save } = useMemberForm(team, member, onClose);
  const remove = useRemoveMember(team, member, onClose);
  const removal = member.userId !== useUser().id && (
    <Button variant="subtle" color="danger" onClick={remove}>
      {t('remove')}
    </Button>
  );
  return (
    <FormDialog
      title={t('editMember', { name: member.name })}
      form={form}
      otherActions={removal}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('memberName')} data-autofocus />
      {team.role === 'admin' && (
        <SegmentedField
          control={form.control}
          name="role"
          label={t('role')}
          description={t('roleHint')}
          data={TEAM_ROLES.map((value) => ({ value, label: t(value) }))}
        />
      )}
    </FormDialog>
  );
}
