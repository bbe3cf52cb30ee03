import { Group, NativeSelect, Text } from '@mantine/core';
import { ActingFor, chooseTeam, useActingWords, useSwitcher, useTeamChoice } from '@multipush/client/teams/acting';
import { UserRound, Users } from 'lucide-react';
import { useEffect } from 'react';
import { Outlet, useLocation, useNavigate } from 'react-router';
import { Awaiting } from '../../ui/QueryState.tsx';

// Each tab keeps its own choice across a reload.
const STORAGE_KEY = 'multipush.console.team';
if (!('teamId' in useTeamChoice.getState())) chooseTeam(sessionStorage.getItem(STORAGE_KEY) ?? '');

/** Wraps the pages that show either the person's own things or a team's. Someone with no team sees no switcher. */
export function InChosenTeam() {
  const t = useActingWords();
  const navigate = useNavigate();
  const page = useLocation().pathname.split('/')[1];
  const { teamId = '' } = useTeamChoice();
  const { query, isUnknown, team, hasTeams, options } = useSwitcher();
  const Icon = team ? Users : UserRound;
  useEffect(() => sessionStorage.setItem(STORAGE_KEY, teamId), [teamId]);

  // The address may name something of the other's.
  async function switchTo(id: string) {
    await navigate(`/${page}`);
    chooseTeam(id);
  }

  if (isUnknown) return <Awaiting query={query} />;
  return (
    <>
      {hasTeams && (
        <Group px="lg" py={6} bg={team && 'var(--accentTint)'} style={{ borderBottom: 'var(--hairline)', rowGap: 2 }}>
          <NativeSelect
            size="xs"
            maw={260}
            aria-label={t('switcher')}
            leftSection={<Icon size={14} />}
            data={options}
            value={team?.id ?? ''}
            onChange={({ target }) => void switchTo(target.value)}
          />
          {team?.role === 'member' && <Text size="xs">{t('adminsOnly')}</Text>}
        </Group>
      )}
      <ActingFor team={team}>
        <Outlet />
      </ActingFor>
    </>
  );
}
