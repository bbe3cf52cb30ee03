import { useUser } from '@multipush/client/account/user';
import { useHeartbeatWords } from '@multipush/client/alerting/heartbeat-words';
import { useHeartbeatForm } from '@multipush/client/alerting/use-heartbeat-form';
import { FormProvider } from 'react-hook-form';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { Submit } from '../../../ui/FormSheet.tsx';
import { Group } from '../../../ui/Group.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { FormField } from '../../../ui/TextField.tsx';
import { useDiscardGuard } from '../../../ui/useDiscardGuard.ts';
import { PriorityField, FallbackAndEscalationFields, TargetsField } from '../../sending/RoutingFields.tsx';
import { ScheduleFields } from './ScheduleFields.tsx';

export function HeartbeatEditorScreen({ route, navigation }: ScreenProps<'HeartbeatEditor'>) {
  const { heartbeat } = route.params;
  const t = useHeartbeatWords();
  const { form, save } = useHeartbeatForm(heartbeat, useUser().timeZone);
  const { isDirty } = form.formState;
  const leave = useDiscardGuard(isDirty);

  // For a new heartbeat, its screen takes the editor's place.
  const submit = save(({ id }) => leave(() => navigation.popTo('Heartbeat', { heartbeatId: id })));

  return (
    <Screen title={t(heartbeat ? 'editHeartbeat' : 'newHeartbeat')} footer={<Submit form={form} onSubmit={submit} />}>
      <FormProvider {...form}>
        <Group padded>
          <FormField
            control={form.control}
            name="name"
            label={t('name')}
            placeholder={t('nameExample')}
            autoFocus={!heartbeat}
          />
        </Group>
        <ScheduleFields />
        <Group padded title={t('alert')}>
          <TargetsField name="channels" label={t('alertsGoTo')} />
          <PriorityField />
          <FallbackAndEscalationFields />
        </Group>
      </FormProvider>
    </Screen>
  );
}
