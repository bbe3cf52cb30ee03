import { ActingFor } from '@multipush/client/teams/acting';
import { useTeamLadderForm } from '@multipush/client/teams/use-team-forms';
import { useTeamWords } from '@multipush/client/teams/words';
import { FormProvider } from 'react-hook-form';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Submit } from '../../ui/FormSheet.tsx';
import { Group } from '../../ui/Group.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useDiscardGuard } from '../../ui/useDiscardGuard.ts';
import { LadderField } from '../sending/RoutingFields.tsx';

export function LadderEditorScreen({ route }: ScreenProps<'LadderEditor'>) {
  const { team } = route.params;
  const t = useTeamWords();
  const { form, save } = useTeamLadderForm(team);
  const leave = useDiscardGuard(form.formState.isDirty);
  return (
    <ActingFor team={team}>
      <Screen title={t('editLadder')} footer={<Submit form={form} onSubmit={save(leave)} />}>
        <Group padded>
          <FormProvider {...form}>
            <LadderField emptyHint={t('ladderHint')} />
          </FormProvider>
        </Group>
      </Screen>
    </ActingFor>
  );
}
