import { useHandles, useHandlesForm, useHandlesSummary, useHandleWords } from '@multipush/client/channels/use-handles';
import { toast } from '@multipush/client/forms/toast';
import { useCommonWords } from '@multipush/client/i18n/common';
import type { ChatHandle } from '@multipush/contract/handles';
import AtSign from 'lucide-react-native/icons/at-sign';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes.ts';
import { Submit } from '../../ui/FormSheet.tsx';
import { Group } from '../../ui/Group.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { FormField } from '../../ui/TextField.tsx';
import { useDiscardGuard } from '../../ui/useDiscardGuard.ts';

/** A row of a team's screen. */
export function ChatHandles({ teamId }: { teamId: string }) {
  const t = useHandleWords();
  const navigation = useAppNavigation();
  const open = () => navigation.navigate('ChatHandles', { teamId });
  return <Row icon={AtSign} title={t('title')} subtitle={useHandlesSummary(teamId)} onPress={open} />;
}

export function ChatHandlesScreen({ route: { params } }: ScreenProps<'ChatHandles'>) {
  const t = useHandleWords();
  const query = useHandles(params.teamId);
  if (query.data) return <Editor {...params} handles={query.data} />;
  return (
    <Screen title={t('title')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function Editor({ teamId, handles }: { teamId: string; handles: ChatHandle[] }) {
  const t = useHandleWords();
  const common = useCommonWords();
  const { form, fields, save } = useHandlesForm(teamId, handles);
  const { isDirty } = form.formState;
  const leave = useDiscardGuard(isDirty);
  const submit = save(() => {
    leave();
    toast(common('saved'));
  });

  return (
    <Screen title={t('title')} footer={<Submit form={form} onSubmit={submit} />}>
      <Group padded footer={t('about')}>
        {fields.map((field) => (
          <FormField key={field.name} control={form.control} {...field} verbatim />
        ))}
      </Group>
    </Screen>
  );
}
