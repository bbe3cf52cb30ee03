import { Button, Group } from '@mantine/core';
import { useUser } from '@multipush/client/account/user';
import { ActingFor, useActingWords, useTeams } from '@multipush/client/teams/acting';
import { useOnCall } from '@multipush/client/teams/use-rota';
import { useTeamWords } from '@multipush/client/teams/words';
import type { Team } from '@multipush/contract/teams';
import { Plus, Ticket, TriangleAlert, Users } from 'lucide-react';
import { useState } from 'react';
import { useNavigate, useParams } from 'react-router';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Page } from '../../ui/Page.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Detail, Split } from '../../ui/Split.tsx';
import { useCurrent } from '../../ui/useCurrent.ts';
import { JoinDialog } from './JoinDialog.tsx';
import { TeamDialog } from './TeamDialog.tsx';
import { TeamPane } from './TeamPane.tsx';

export function TeamsPage() {
  const t = useTeamWords();
  const title = useActingWords()('teams');
  const navigate = useNavigate();
  const { inviteCode } = useParams();
  const query = useTeams();
  const { current, isGone } = useCurrent(query.data);
  const [dialog, setDialog] = useState<'new' | 'join'>();
  const close = () => setDialog(undefined);

  const add = (
    <Button variant="light" px="md" leftSection={<Plus size={16} />} onClick={() => setDialog('new')}>
      {t('newTeam')}
    </Button>
  );
  const join = (
    <Button variant="subtle" px="md" leftSection={<Ticket size={16} />} onClick={() => setDialog('join')}>
      {t('joinTeam')}
    </Button>
  );
  const list = (
    <QueryState query={query}>
      {(teams) => teams.map((team) => <TeamRow key={team.id} team={team} isCurrent={team === current} />)}
    </QueryState>
  );
  return (
    <>
      {query.data?.length === 0 ? (
        <Page title={title}>
          <EmptyState
            icon={Users}
            tone="accent"
            title={t('empty')}
            hint={t('emptyHint')}
            action={
              <Group justify="center">
                {add}
                {join}
              </Group>
            }
          />
        </Page>
      ) : (
        <Split title={title} actions={add} list={list} footer={<Group p="sm">{join}</Group>}>
          {current && (
            <ActingFor team={current}>
              <TeamPane team={current} />
            </ActingFor>
          )}
          {isGone && (
            <Detail>
              <EmptyState icon={Users} title={t('gone')} />
            </Detail>
          )}
        </Split>
      )}
      {dialog === 'new' && <TeamDialog onClose={close} />}
      {dialog === 'join' && <JoinDialog onClose={close} />}
      {inviteCode && <JoinDialog inviteCode={inviteCode} onClose={() => void navigate('/teams', { replace: true })} />}
    </>
  );
}

function TeamRow({ team, isCurrent }: { team: Team; isCurrent: boolean }) {
  const { title, warning } = useOnCall(team, useUser().id);
  return (
    <Row
      to={`/teams/${team.id}`}
      isCurrent={isCurrent}
      leading={warning ? <IconTile icon={TriangleAlert} tone="warning" /> : <IconTile icon={Users} />}
      title={team.name}
      subtitle={title}
    />
  );
}
