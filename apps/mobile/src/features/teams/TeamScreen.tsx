import { useExport } from '@multipush/client/account/use-export';
import { useUser } from '@multipush/client/account/user';
import { useRuleWords } from '@multipush/client/rules/words';
import { useTokenWords } from '@multipush/client/sending/token-words';
import { ActingFor, chooseTeam, useActingWords, useTeams } from '@multipush/client/teams/acting';
import { useSources } from '@multipush/client/teams/use-sources';
import { useExits, useLadderLines } from '@multipush/client/teams/use-team';
import { useTeamWords } from '@multipush/client/teams/words';
import type { Team } from '@multipush/contract/teams';
import Download from 'lucide-react-native/icons/download';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Split from 'lucide-react-native/icons/split';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Linking } from 'react-native';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Group } from '../../ui/Group.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SourceRow } from '../alerting/silence/AlertingScreen.tsx';
import { ChatHandles } from '../channels/ChatHandles.tsx';
import { FilesRow } from '../files/FilesScreen.tsx';
import { Invite } from './Invite.tsx';
import { Members } from './Members.tsx';
import { Feed, OnCall } from './OnCall.tsx';
import { TeamSheet } from './TeamSheets.tsx';

export function TeamScreen({ route }: ScreenProps<'Team'>) {
  const t = useTeamWords();
  const actingWords = useActingWords();
  const query = useTeams();
  const team = query.data?.find(({ id }) => id === route.params.teamId);
  const [isRenaming, setRenaming] = useState(false);
  const close = () => setRenaming(false);
  const rename = team?.role === 'admin' && (
    <IconButton icon={Pencil} label={t('rename')} onPress={() => setRenaming(true)} />
  );
  return (
    <Screen title={team?.name ?? actingWords('teams')} actions={rename} onRefresh={query.refetch}>
      <QueryState query={query}>
        {() =>
          team ? (
            <ActingFor team={team}>
              <Sections team={team} />
            </ActingFor>
          ) : (
            <EmptyState icon={Users} tone="neutral" title={t('gone')} />
          )
        }
      </QueryState>
      {isRenaming && team && <TeamSheet team={team} onDone={close} onClose={close} />}
    </Screen>
  );
}

function Sections({ team }: { team: Team }) {
  const t = useTeamWords();
  const ruleWords = useRuleWords();
  const tokenWords = useTokenWords();
  const navigation = useAppNavigation();
  const exits = useExits(team, useUser().id, () => navigation.goBack());
  const exporting = useExport((url) => Linking.openURL(url));

  function open(screen: 'Tokens' | 'Rules') {
    chooseTeam(team.id);
    navigation.navigate(screen);
  }

  return (
    <>
      <OnCall team={team} />
      <Group>
        <Row icon={KeyRound} title={tokenWords('title')} onPress={() => open('Tokens')} />
        <Row icon={Split} title={ruleWords('title')} onPress={() => open('Rules')} />
        <ChatHandles teamId={team.id} />
        {team.role === 'admin' && <FilesRow />}
        {team.role === 'admin' && <Row icon={Download} title={exporting.label} onPress={exporting.start} />}
      </Group>
      <Members team={team} />
      <Invite team={team} />
      <Group title={t('ladder')} footer={t('ladderHint')}>
        {useLadderLines(team).map(({ who, how, when }, index) => (
          <Row key={index} title={who} subtitle={`${when} · ${how}`} />
        ))}
        {team.role === 'admin' && (
          <Button
            variant="plain"
            label={t('editLadder')}
            onPress={() => navigation.navigate('LadderEditor', { team })}
          />
        )}
      </Group>
      <QueryState query={useSources()}>
        {(sources) =>
          sources.length > 0 && (
            <Group title={t('maintenance')} footer={t('maintenanceHint')}>
              {sources.map((source) => (
                <SourceRow key={source.id} source={source} icon={'last4' in source ? KeyRound : HeartPulse} />
              ))}
            </Group>
          )
        }
      </QueryState>
      {team.rota && <Feed team={team} />}
      {exits.map(({ label, act, isPending }) => (
        <Button key={label} variant="danger" label={label} busy={isPending} onPress={act} />
      ))}
    </>
  );
}
