import { useTeams } from '@multipush/client/teams/acting';
import { useRotaWords } from '@multipush/client/teams/rota-words';
import { useRotaForm } from '@multipush/client/teams/use-rota-forms';
import { space } from '@multipush/client/theme';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Chip } from '../../ui/Chip.tsx';
import { Submit } from '../../ui/FormSheet.tsx';
import { Group } from '../../ui/Group.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';
import { FormField } from '../../ui/TextField.tsx';
import { useDiscardGuard } from '../../ui/useDiscardGuard.ts';
import { TimeZoneField } from '../alerting/TimeZoneField.tsx';
import { WallTimeField } from './WallTimeField.tsx';

export function RotaEditorScreen({ route: { params } }: ScreenProps<'RotaEditor'>) {
  const t = useRotaWords();
  const team = useTeams().data?.find(({ id }) => id === params.team.id) ?? params.team;
  const { form, order, others, save } = useRotaForm(team);
  const leave = useDiscardGuard(form.formState.isDirty);
  const { control } = form;
  return (
    <Screen
      title={t(params.team.rota ? 'editRota' : 'setUpRota')}
      footer={<Submit form={form} onSubmit={save(leave)} />}
    >
      <Group title={t('order')} footer={t('orderHint')}>
        {order.map(({ name, moveUp, takeOff }, index) => (
          <Stack key={index} row style={{ padding: space.xs, paddingStart: space.lg }}>
            <Stack row grow gap="xs" align="baseline" style={{ paddingVertical: space.xs }}>
              <Text tabular>{index + 1}.</Text>
              <Text style={{ flex: 1 }}>{name}</Text>
            </Stack>
            {index > 0 && <IconButton icon={ArrowUp} label={t('moveUp', { name })} onPress={moveUp} />}
            <IconButton icon={X} color="muted" label={t('takeOff', { name })} onPress={takeOff} />
          </Stack>
        ))}
        {others.length > 0 && (
          <Stack row wrap gap="sm" style={{ padding: space.md }}>
            {others.map(({ userId, name, putOn }) => (
              <Chip key={userId} icon={Plus} label={name} onPress={putOn} />
            ))}
          </Stack>
        )}
      </Group>
      <Group padded>
        <WallTimeField control={control} name="startsAt" label={t('firstShift')} hint={t('firstShiftHint')} />
        <FormField control={control} name="shiftDays" inputMode="numeric" label={t('shiftDays')} />
        <TimeZoneField control={control} name="timeZone" label={t('timeZone')} />
      </Group>
    </Screen>
  );
}
