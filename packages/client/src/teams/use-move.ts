import { moveHeartbeat, moveToken, type Team } from '@multipush/contract/teams';
import { useRouteMutation } from '../api/queries.ts';
import { useOutcome } from '../forms/actions.ts';
import { confirm } from '../forms/confirm.ts';
import { toast } from '../forms/toast.ts';
import { chooseTeam, useActingTeam, useTeams } from './acting.ts';
import { useTeamWords } from './words.ts';

const routes = { token: moveToken, heartbeat: moveHeartbeat };

export interface Movable {
  kind: keyof typeof routes;
  source: { id: string; name: string };
}

/** The teams that a personal token or heartbeat can move to. The screen follows it there. */
export function useMoves({ kind, source: { id, name } }: Movable) {
  const t = useTeamWords();
  const tell = useOutcome();
  const teams = useTeams().data ?? [];
  const isPersonal = !useActingTeam();
  const { mutateAsync } = useRouteMutation(routes[kind], { refreshes: ['tokens', 'alerting'] });

  async function move({ id: teamId, name: team }: Team) {
    const question = { title: t('moveTitle', { name, team }), message: t('moveHint'), confirmLabel: t('moveVerb') };
    if (!(await confirm(question))) return;
    const { warnings } = await mutateAsync({ params: { id }, body: { teamId } });
    chooseTeam(teamId);
    if (warnings?.length) toast(t('movedUnready', { team }), 'warning');
    else toast(t('moved', { team }));
  }

  return teams
    .filter(({ role }) => isPersonal && role === 'admin')
    .map((team) => ({ id: team.id, name: team.name, move: () => tell(move(team)) }));
}
