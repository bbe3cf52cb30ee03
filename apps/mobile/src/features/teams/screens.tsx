import type { Team } from '@multipush/contract/teams';
import type { Screens } from '../../navigation/routes.ts';
import { LadderEditorScreen } from './LadderEditorScreen.tsx';
import { RotaEditorScreen } from './RotaEditorScreen.tsx';
import { TeamScreen } from './TeamScreen.tsx';
import { TeamsScreen } from './TeamsScreen.tsx';

export type TeamsParams = {
  Teams: undefined;
  Team: { teamId: string };
  RotaEditor: { team: Team };
  LadderEditor: { team: Team };
};

export const teamsScreens: Screens<TeamsParams> = {
  Teams: TeamsScreen,
  Team: TeamScreen,
  RotaEditor: RotaEditorScreen,
  LadderEditor: LadderEditorScreen,
};
