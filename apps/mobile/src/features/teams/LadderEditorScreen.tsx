import { ActingFor } from '@multipush/client/teams/acting';
import { useTeamLadderForm } from '@multipush/client/teams/use-team-forms';
import { useTeamWords } from '@multipush/client/teams/words';
import type { Team } from '@multipush/contract/teams';
import { FormProvider } from 'react-hook-form';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Submit } from '../../ui/FormSheet.tsx';
import { Group } from '../../ui/Group.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useDiscardGuard } from '../../ui/useDiscardGuard.ts';
import { LadderField } from '../sending/RoutingFields.tsx';

export const LadderEditorScreen = ({ route: { params } }: ScreenProps<'LadderEditor'>) => (
  <ActingFor team={params.team}>
    <LadderEditor team={params.team} />
  </ActingFor>
);

function LadderEditor({ team }: { team: Team }) {
  const t = useTeamWords();
  const { form, save } = useTeamLadderForm(team);
  const leave = useDiscardGuard(form.formState.isDirty);
  return (
    <Screen title={t('editLadder')} footer={<Submit form={form} onSubmit={save(leave)} />}>
      <Group padded>
        <FormProvider {...form}>
          <LadderField emptyHint={t('ladderHint')} />
        </FormProvider>
      </Group>
    </Screen>
  );
}
