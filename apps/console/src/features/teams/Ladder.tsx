import { Button } from '@mantine/core';
import { useLadderLines } from '@multipush/client/teams/use-team';
import { useTeamLadderForm } from '@multipush/client/teams/use-team-forms';
import { useTeamWords } from '@multipush/client/teams/words';
import type { Team } from '@multipush/contract/teams';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { LadderField } from '../sending/RoutingFields.tsx';

export function Ladder({ team }: { team: Team }) {
  const t = useTeamWords();
  const [isEditing, setEditing] = useState(false);
  const edit = team.role === 'admin' && (
    <Button size="xs" variant="default" onClick={() => setEditing(true)}>
      {t('editLadder')}
    </Button>
  );
  return (
    <Section flush title={t('ladder')} hint={t('ladderHint')} actions={edit}>
      {useLadderLines(team).map(({ who, how, when }, index) => (
        <Row key={index} title={who} subtitle={`${when} · ${how}`} />
      ))}
      {isEditing && <LadderDialog team={team} onClose={() => setEditing(false)} />}
    </Section>
  );
}

function LadderDialog({ team, onClose }: { team: Team; onClose: () => void }) {
  const t = useTeamWords();
  const { form, save } = useTeamLadderForm(team);
  return (
    <FormDialog title={t('editLadder')} form={form} onSubmit={save(onClose)} onClose={onClose}>
      <FormProvider {...form}>
        <LadderField emptyHint={t('ladderHint')} />
      </FormProvider>
    </FormDialog>
  );
}
