import { chooseTeam, useTeamChoice } from '@multipush/client/teams/acting';
import { useAppNavigation } from '../../navigation/routes.ts';

/** Chooses a team for the screens that this one goes on to open. The earlier choice returns when this screen does. */
export function useVisitTeam() {
  const navigation = useAppNavigation();
  return (teamId: string | undefined) => {
    const earlier = useTeamChoice.getState().teamId;
    const stopListening = navigation.addListener('focus', () => {
      stopListening();
      chooseTeam(earlier);
    });
    chooseTeam(teamId);
  };
}
