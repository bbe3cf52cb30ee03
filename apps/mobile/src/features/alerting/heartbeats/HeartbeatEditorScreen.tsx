import { useUser } from '@multipush/client/account/user';
import { useHeartbeatWords } from '@multipush/client/alerting/heartbeat-words';
import { useHeartbeatForm } from '@multipush/client/alerting/use-heartbeat-form';
import { useCommonWords } from '@multipush/client/i18n/common';
import { FormProvider } from 'react-hook-form';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { Button } from '../../../ui/Button.tsx';
import { ErrorText } from '../../../ui/ErrorText.tsx';
import { Group } from '../../../ui/Group.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { FormField } from '../../../ui/TextField.tsx';
import { useDiscardGuard } from '../../../ui/useDiscardGuard.ts';
import { PriorityField, SafetyNetFields, TargetsField } from '../../sending/RoutingFields.tsx';
import { ScheduleFields } from './ScheduleFields.tsx';

export function HeartbeatEditorScreen({ route, navigation }: ScreenProps<'HeartbeatEditor'>) {
  const { heartbeat } = route.params;
  const t = useHeartbeatWords();
  const common = useCommonWords();
  const { form, save } = useHeartbeatForm(heartbeat, useUser().timeZone);
  const { isDirty, isSubmitting, errors } = form.formState;
  const leave = useDiscardGuard(isDirty);

  // For a new heartbeat, its screen takes the editor's place.
  const submit = save(({ id }) => leave(() => navigation.popTo('Heartbeat', { heartbeatId: id })));

  const footer = (
    <>
      <ErrorText>{errors.root?.message}</ErrorText>
      <Button label={common('save')} busy={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Screen title={t(heartbeat ? 'editHeartbeat' : 'newHeartbeat')} footer={footer}>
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
          <SafetyNetFields />
        </Group>
      </FormProvider>
    </Screen>
  );
}
