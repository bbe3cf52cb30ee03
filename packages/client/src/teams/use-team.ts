import { createInvite } from '@multipush/contract/links';
import * as routes from '@multipush/contract/teams';
import type { Member, Team } from '@multipush/contract/teams';
import { useState } from 'react';
import { useRouteMutation } from '../api/queries.ts';
import { useAtMostOnce } from '../api/use-at-most-once.ts';
import { useDestructive, useOutcome } from '../forms/actions.ts';
import { decimalText } from '../forms/decimal.ts';
import { toast } from '../forms/toast.ts';
import { useTargetsText } from '../sending/use-timeline.ts';
import { useAudienceOptions, useAudienceWords } from './audiences.ts';
import { useTeamWords } from './words.ts';

export function useReplaceInvite({ id }: Team) {
  const t = useTeamWords();
  const { mutateAsync } = useRouteMutation(routes.regenerateTeamInvite, { refreshes: ['teams'] });
  return useDestructive({
    title: t('replaceInviteTitle'),
    message: t('replaceInviteHint'),
    confirmLabel: t('replace'),
    doneText: t('inviteReplaced'),
    act: () => mutateAsync({ params: { id } }),
  });
}

/** For an operator: a link that creates an account in the team. */
export function useNewcomerInvite({ id: teamId }: Team) {
  const tell = useOutcome();
  const once = useAtMostOnce();
  const { mutateAsync, data, isPending } = useRouteMutation(createInvite, { refreshes: ['operator'] });
  const body = { teamId };
  return { url: data?.url, isPending, create: () => tell(once(body, (headers) => mutateAsync({ headers, body }))) };
}

/** The members as this user sees them, and the one whose form is open. */
export function useMembers({ members, role }: Team, userId: string) {
  const t = useTeamWords();
  const [editedId, setEditedId] = useState<string>();
  return {
    rows: members.map((member) => ({
      ...member,
      title: member.userId === userId ? t('you', { name: member.name }) : member.name,
      edit: role === 'admin' || member.userId === userId ? () => setEditedId(member.userId) : undefined,
    })),
    edited: members.find((member) => member.userId === editedId),
    stopEditing: () => setEditedId(undefined),
  };
}

export function useRemoveMember({ id }: Team, { userId, name }: Member, onRemoved: () => unknown) {
  const t = useTeamWords();
  const { mutateAsync } = useRouteMutation(routes.removeMember, { refreshes: ['teams'] });
  return useDestructive({
    title: t('removeTitle', { name }),
    message: t('removeHint'),
    confirmLabel: t('remove'),
    doneText: t('removed', { name }),
    act: () => mutateAsync({ params: { id, userId } }).then(onRemoved),
  });
}

/** The two ways out of a team. Its only member can only delete it. */
export function useExits({ id, name, role, members }: Team, userId: string, onOut: () => unknown) {
  const t = useTeamWords();
  const leaving = useRouteMutation(routes.removeMember, { refreshes: ['teams'] });
  const deleting = useRouteMutation(routes.deleteTeam, { refreshes: ['teams'] });
  const question = (exit: 'leave' | 'delete') => ({
    title: t(`${exit}Title`, { name }),
    message: t(`${exit}Hint`),
    confirmLabel: t(exit),
  });
  const leave = useDestructive({
    ...question('leave'),
    act: () => leaving.mutateAsync({ params: { id, userId } }).then(onOut),
  });
  const remove = useDestructive({
    ...question('delete'),
    act: () => deleting.mutateAsync({ params: { id } }).then(onOut),
  });
  const isOnlyAdmin = !members.some((member) => member.role === 'admin' && member.userId !== userId);
  const tryToLeave = () => (isOnlyAdmin ? toast(t('onlyAdmin'), 'warning') : leave());
  return [
    ...(members.length > 1 ? [{ label: t('leave'), act: tryToLeave, isPending: leaving.isPending }] : []),
    ...(role === 'admin' ? [{ label: t('delete'), act: remove, isPending: deleting.isPending }] : []),
  ];
}

/** The first page and each step, ready to show. */
export function useLadderLines(team: Team) {
  const t = useTeamWords();
  const audienceText = useAudienceWords();
  const targetsText = useTargetsText();
  const audiences = useAudienceOptions(team, 'oncall');
  const steps = team.ladder.map(({ afterSeconds, repeatSeconds = 0, channels, to = 'oncall' }) => ({
    who: audiences.find(({ value }) => value === to)?.label ?? audienceText('former'),
    how: targetsText(channels),
    when: t(repeatSeconds ? 'afterAndEvery' : 'after', {
      minutes: decimalText(afterSeconds / 60),
      repeat: decimalText(repeatSeconds / 60),
    }),
  }));
  return [{ who: audienceText('oncall'), how: t('theSendsChannels'), when: t('atOnce') }, ...steps];
}
