import { useUser } from '@multipush/client/account/user';
import { useActingWords, useTeams } from '@multipush/client/teams/acting';
import { useOnCall } from '@multipush/client/teams/use-rota';
import { useTeamWords } from '@multipush/client/teams/words';
import type { Team } from '@multipush/contract/teams';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Group } from '../../ui/Group.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';
import { JoinSheet, TeamSheet } from './TeamSheets.tsx';

export function TeamsScreen({ navigation }: ScreenProps<'Teams'>) {
  const t = useTeamWords();
  const query = useTeams();
  const [sheet, setSheet] = useState<'new' | 'join'>();
  const close = () => setSheet(undefined);

  function open({ id }: Team) {
    close();
    navigation.navigate('Team', { teamId: id });
  }

  const footer = (
    <Stack row gap="sm" align="stretch">
      <Button grow variant="secondary" label={t('joinTeam')} onPress={() => setSheet('join')} />
      <Button grow label={t('newTeam')} onPress={() => setSheet('new')} />
    </Stack>
  );
  return (
    <Screen title={useActingWords()('teams')} footer={footer} onRefresh={query.refetch}>
      <QueryState query={query} empty={{ icon: Users, title: t('empty'), hint: t('emptyHint') }}>
        {(teams) => (
          <Group>
            {teams.map((team) => (
              <TeamRow key={team.id} team={team} onPress={() => open(team)} />
            ))}
          </Group>
        )}
      </QueryState>
      {sheet === 'new' && <TeamSheet onDone={open} onClose={close} />}
      {sheet === 'join' && <JoinSheet onDone={open} onClose={close} />}
    </Screen>
  );
}

function TeamRow({ team, onPress }: { team: Team; onPress: () => void }) {
  const t = useTeamWords();
  const { title, warning } = useOnCall(team, useUser().id);
  const look = warning ? ({ icon: TriangleAlert, tone: 'warning' } as const) : { icon: Users };
  return (
    <Row {...look} title={team.name} subtitle={title} onPress={onPress}>
      {warning && (
        <Text variant="secondary" color="warning">
          {t('rotaCannotRing')}
        </Text>
      )}
    </Row>
  );
}
