import { SimpleGrid, Stack } from '@mantine/core';
import { usePostWords } from '@multipush/client/topics/post-words';
import { useComposer } from '@multipush/client/topics/use-composer';
import { PostPriority } from '@multipush/contract/posts';
import type { Topic } from '@multipush/contract/topics';
import { useController, useWatch } from 'react-hook-form';
import { TextAreaField, TextField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { verbatim } from '../../ui/inputKinds.ts';
import { PriorityField } from '../../ui/PriorityField.tsx';
import { Preview } from '../inbox/Preview.tsx';
import { SendTimeInput } from './SendTimeInput.tsx';

export function ComposerDialog({
  topic: { id, name, subscriberCount },
  onClose,
}: {
  topic: Topic;
  onClose: () => void;
}) {
  const t = usePostWords();
  const { form, publish } = useComposer(id);
  const { control } = form;
  const draft = useWatch({ control });
  const sendAt = useController({ control, name: 'sendAt' });
  const submit = publish(onClose);

  return (
    <FormDialog
      wide
      title={t('broadcastTo', { name })}
      form={form}
      submitLabel={draft.sendAt ? t('schedule') : t('send', { count: subscriberCount })}
      onSubmit={submit}
      onClose={onClose}
    >
      {/* A disabled first button keeps Enter in a field from sending what cannot be taken back. */}
      <button type="submit" disabled hidden />
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="xl">
        <Stack gap="lg">
          <TextField control={control} name="title" label={t('title')} data-autofocus />
          <TextAreaField control={control} name="content" label={t('body')} description={t('bodyHint')} rows={6} />
          <TextField
            control={control}
            name="url"
            label={t('link')}
            description={t('linkHint')}
            inputMode="url"
            {...verbatim}
          />
          <PriorityField
            control={control}
            name="priority"
            description={t(`${draft.priority ?? 'normal'}Hint`)}
            priorities={PostPriority.options}
          />
          <SendTimeInput
            value={sendAt.field.value}
            onChange={sendAt.field.onChange}
            error={sendAt.fieldState.error?.message}
          />
        </Stack>
        <Preview draft={{ ...draft, topicId: id, source: name }} />
      </SimpleGrid>
    </FormDialog>
  );
}
