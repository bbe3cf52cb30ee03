import { handOverAlert } from '@multipush/contract/alerts';
import { limits } from '@multipush/contract/limits';
import * as routes from '@multipush/contract/teams';
import type { Member, Team } from '@multipush/contract/teams';
import { line } from '@multipush/contract/text';
import { useState } from 'react';
import { stepOfRow, stepRowsOf } from '../alerting/ladder.ts';
import { useRouteMutation } from '../api/queries.ts';
import { useWarnOfUnready } from '../channels/use-targets.ts';
import { changedFields, useEditor } from '../forms/use-editor.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { useInbox } from '../inbox/context.ts';
import { Routing } from '../sending/routing.ts';
import { useTeamWords } from './words.ts';

const memberName = line(limits.name).transform((typed) => typed || undefined);
const TeamValues = routes.NewTeam.extend({ memberName });
const JoinValues = routes.TeamInvite.extend({ memberName });
const MemberValues = routes.updateMember.body.required();
const LadderValues = Routing.pick({ steps: true });

/** Renames a team, or makes a new one. */
export function useTeamForm(team: Team | undefined, onSaved: (saved: Team) => void) {
  const [name] = useState(team?.name ?? '');
  const form = useSchemaForm(TeamValues, { defaultValues: { name, memberName: '' } });
  const store = useEditor({ create: routes.createTeam, update: routes.updateTeam, refreshes: ['teams'] });
  return { form, save: form.submit((body) => store(body, team && { id: team.id, body: { name } }).then(onSaved)) };
}

export function useJoinTeamForm(inviteCode: string, onJoined: (team: Team) => void) {
  const form = useSchemaForm(JoinValues, { defaultValues: { inviteCode, memberName: '' } });
  const { mutateAsync } = useRouteMutation(routes.joinTeam, { refreshes: ['teams'] });
  const join = form.submit((body) => mutateAsync({ body }).then(onJoined), { team_invite_not_found: 'inviteCode' });
  return { form, join };
}

export function useMemberForm({ id }: Team, { userId, name, role }: Member, onSaved: () => void) {
  const [opened] = useState({ name, role });
  const form = useSchemaForm(MemberValues, { defaultValues: opened });
  const { mutateAsync } = useRouteMutation(routes.updateMember, { refreshes: ['teams'] });
  const params = { id, userId };
  return {
    form,
    save: form.submit((values) => mutateAsync({ params, body: changedFields(opened, values) }).then(onSaved)),
  };
}

export function useTeamLadderForm({ id, ladder }: Team) {
  const form = useSchemaForm(LadderValues, { defaultValues: { steps: stepRowsOf(ladder) } });
  const { mutateAsync } = useRouteMutation(routes.updateTeam, { refreshes: ['teams'] });
  const warnOfUnready = useWarnOfUnready();
  const { isDirty } = form.formState;
  const save = (onSaved: () => void) =>
    form.submit(async ({ steps }) => {
      if (isDirty) await mutateAsync({ params: { id }, body: { ladder: steps.map(stepOfRow) } });
      onSaved();
      warnOfUnready({ channels: [], fallback: [], steps });
    });
  return { form, save };
}

export function useHandOverForm(team: Team, userId: string, messageId: string, onDone: () => void) {
  const inbox = useInbox();
  const t = useTeamWords();
  const others = team.members.filter((member) => member.userId !== userId);
  const options = others.map(({ userId: value, name, canRing }) => ({
    value,
    label: canRing ? name : t('unreachable', { name }),
  }));
  const likeliest = [team.onCall?.userId, team.onCall?.nextUserId].find((id) => id && id !== userId);
  const form = useSchemaForm(handOverAlert.body, {
    defaultValues: { userId: likeliest ?? others[0]?.userId, note: '' },
  });
  const { mutateAsync } = useRouteMutation(handOverAlert, {
    refreshes: ['alerts', 'inbox'],
    onSuccess: () => inbox.sync(),
  });
  return {
    form,
    options,
    handOver: form.submit((body) => mutateAsync({ params: { id: messageId }, body }).then(onDone)),
  };
}
