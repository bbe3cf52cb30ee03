import { useChannel } from '@multipush/client/channels/use-channels';
import { useInstanceForm } from '@multipush/client/channels/use-instance-form';
import { useDeleteInstance, useInstances } from '@multipush/client/channels/use-instances';
import { useChannelWords } from '@multipush/client/channels/words';
import { toast } from '@multipush/client/forms/toast';
import { useCommonWords } from '@multipush/client/i18n/common';
import type { ChannelInfo } from '@multipush/contract/channels';
import type { Instance } from '@multipush/contract/instances';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { Button } from '../../../ui/Button.tsx';
import { ErrorText } from '../../../ui/ErrorText.tsx';
import { Group } from '../../../ui/Group.tsx';
import { QueryState } from '../../../ui/QueryState.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { SwitchRow } from '../../../ui/SwitchRow.tsx';
import { FormField } from '../../../ui/TextField.tsx';
import { useDiscardGuard } from '../../../ui/useDiscardGuard.ts';
import { CustomRequest } from './CustomRequest.tsx';
import { SettingField } from './SettingField.tsx';

export function InstanceEditorScreen({ route }: ScreenProps<'InstanceEditor'>) {
  const { type, instanceId } = route.params;
  const t = useChannelWords();
  const channel = useChannel(type);
  const instances = useInstances(type);
  if (channel.data && instances.data)
    return <Editor channel={channel.data} opened={instances.data.find(({ id }) => id === instanceId)} />;
  return (
    <Screen title={t('title')}>
      <QueryState<unknown> query={channel.data ? instances : channel}>{() => null}</QueryState>
    </Screen>
  );
}

function Editor({ channel, opened }: { channel: ChannelInfo; opened?: Instance }) {
  const t = useChannelWords();
  const common = useCommonWords();
  // Kept as it was opened, so that its deletion does not turn this into the form for a new one.
  const [instance] = useState(opened);
  const editor = useInstanceForm(channel, instance);
  const { testResult, isDefaultFixed } = editor;
  const { control, formState } = editor.form;
  const { value: isDefault, onChange: setDefault } = useController({ control, name: 'isDefault' }).field;
  const leave = useDiscardGuard(formState.isDirty);

  const save = editor.save(() => {
    leave();
    toast(common('saved'));
  });

  const footer = (
    <>
      <ErrorText>{formState.errors.root?.message}</ErrorText>
      {testResult && (
        <Banner
          tone={testResult.ok ? 'success' : 'danger'}
          icon={testResult.ok ? CircleCheck : CircleX}
          text={testResult.text}
        />
      )}
      <Stack row gap="sm" align="stretch">
        <Button grow variant="secondary" label={t('test')} busy={editor.isTesting} onPress={editor.test} />
        <Button grow label={common('save')} busy={formState.isSubmitting} onPress={save} />
      </Stack>
    </>
  );
  return (
    <Screen title={editor.title} footer={footer}>
      {editor.problem ? <Banner text={editor.problem} /> : null}
      <Group padded>
        <FormField control={control} name="name" label={t('name')} onChangeText={editor.onNameChange} />
        <FormField control={control} name="code" label={t('code')} hint={editor.codeHint} mono />
      </Group>
      <Group padded>
        {editor.fields.map((field) => (
          <SettingField key={field.name} field={field} editor={editor} />
        ))}
      </Group>
      <CustomRequest editor={editor} />
      <Group>
        <SwitchRow
          title={t('default')}
          subtitle={editor.defaultHint}
          disabled={isDefaultFixed}
          value={isDefault}
          onChange={setDefault}
        />
      </Group>
      {instance && <DeleteButton instance={instance} onDeleted={() => leave()} />}
    </Screen>
  );
}

function DeleteButton({ instance, onDeleted }: { instance: Instance; onDeleted: () => void }) {
  const common = useCommonWords();
  const { remove, isPending } = useDeleteInstance(instance, onDeleted);
  return <Button variant="danger" label={common('delete')} busy={isPending} onPress={remove} />;
}
