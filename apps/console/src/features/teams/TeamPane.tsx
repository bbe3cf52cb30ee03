import { Button, Group } from '@mantine/core';
import { useExport } from '@multipush/client/account/use-export';
import { useUser } from '@multipush/client/account/user';
import { useRuleWords } from '@multipush/client/rules/words';
import { useTokenWords } from '@multipush/client/sending/token-words';
import { chooseTeam, IfMayChange } from '@multipush/client/teams/acting';
import { useSources } from '@multipush/client/teams/use-sources';
import { useExits } from '@multipush/client/teams/use-team';
import { useTeamWords } from '@multipush/client/teams/words';
import type { Team } from '@multipush/contract/teams';
import { ChevronRight, HeartPulse, KeyRound, Pencil, Split } from 'lucide-react';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { LinkTarget } from '../../ui/LinkTarget.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { Detail } from '../../ui/Split.tsx';
import { SourceRow } from '../alerting/MuteSection.tsx';
import { ChatHandles } from '../channels/ChatHandles.tsx';
import { download } from '../files/download.ts';
import { FilesSection } from '../files/FilesSection.tsx';
import { Invite } from './Invite.tsx';
import { Ladder } from './Ladder.tsx';
import { Members } from './Members.tsx';
import { Feed, OnCall } from './OnCall.tsx';
import { TeamDialog } from './TeamDialog.tsx';

export function TeamPane({ team }: { team: Team }) {
  const t = useTeamWords();
  const ruleWords = useRuleWords();
  const navigate = useNavigate();
  const exits = useExits(team, useUser().id, () => navigate('/teams', { replace: true }));
  const [isRenaming, setRenaming] = useState(false);
  const exporting = useExport(download);

  function open(page: string) {
    chooseTeam(team.id);
    void navigate(page);
  }

  const actions = (
    <IfMayChange>
      <IconButton icon={Pencil} label={t('rename')} onClick={() => setRenaming(true)} />
    </IfMayChange>
  );
  return (
    <Detail title={team.name} actions={actions}>
      <OnCall team={team} />
      <Section flush>
        <Row
          leading={<IconTile icon={KeyRound} />}
          title={useTokenWords()('title')}
          subtitle={t('tokensHint')}
          trailing={<ChevronRight size={16} />}
          onClick={() => open('/tokens')}
        />
        <Row
          leading={<IconTile icon={Split} />}
          title={ruleWords('title')}
          subtitle={ruleWords('about')}
          trailing={<ChevronRight size={16} />}
          onClick={() => open('/rules')}
        />
        <ChatHandles teamId={team.id} />
      </Section>
      <Members team={team} />
      <Invite team={team} />
      <Ladder team={team} />
      <Maintenance />
      <IfMayChange>
        <LinkTarget name="files">
          <FilesSection />
        </LinkTarget>
      </IfMayChange>
      {team.rota && <Feed team={team} />}
      <Group>
        <IfMayChange>
          <Button variant="default" me="auto" onClick={exporting.start}>
            {exporting.label}
          </Button>
        </IfMayChange>
        <Group>
          {exits.map(({ label, act, isPending }) => (
            <Button key={label} variant="light" color="danger" loading={isPending} onClick={act}>
              {label}
            </Button>
          ))}
        </Group>
      </Group>
      {isRenaming && <TeamDialog team={team} onClose={() => setRenaming(false)} />}
    </Detail>
  );
}

function Maintenance() {
  const t = useTeamWords();
  return (
    <Section flush title={t('maintenance')} hint={t('maintenanceHint')}>
      <QueryState query={useSources()} empty={{ icon: KeyRound, title: useTokenWords()('empty') }}>
        {(sources) =>
          sources.map((source) => (
            <SourceRow key={source.id} source={source} icon={'last4' in source ? KeyRound : HeartPulse} />
          ))
        }
      </QueryState>
    </Section>
  );
}
