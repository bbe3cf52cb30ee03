import { useInboxWords } from '@multipush/client/inbox/words';
import { usePostWords } from '@multipush/client/topics/post-words';
import { sendTimeRange, type useComposer } from '@multipush/client/topics/use-composer';
import { PostPriority } from '@multipush/contract/posts';
import { useController } from 'react-hook-form';
import { Fieldset } from '../../../ui/Fieldset.tsx';
import { Group } from '../../../ui/Group.tsx';
import { Segmented } from '../../../ui/Segmented.tsx';
import { Text } from '../../../ui/Text.tsx';
import { FormField } from '../../../ui/TextField.tsx';
import { MomentPicker } from '../../../ui/TimePickers';

export interface DraftProps {
  control: ReturnType<typeof useComposer>['form']['control'];
}

export function DraftFields({ control }: DraftProps) {
  const t = usePostWords();
  return (
    <>
      <Group padded>
        <FormField control={control} name="title" label={t('title')} />
        <FormField
          control={control}
          name="content"
          label={t('body')}
          hint={t('bodyHint')}
          multiline
          style={{ minHeight: 200 }}
        />
        <FormField control={control} name="url" label={t('link')} hint={t('linkHint')} inputMode="url" verbatim />
      </Group>
      <Group padded>
        <SendTime control={control} />
        <Priority control={control} />
      </Group>
    </>
  );
}

function SendTime({ control }: DraftProps) {
  const t = usePostWords();
  const { field, fieldState } = useController({ control, name: 'sendAt' });
  const { suggested, ...range } = sendTimeRange();
  const choose = (time?: Date) => field.onChange(time?.toISOString() ?? '');
  return (
    <Fieldset label={t('when')} error={fieldState.error?.message}>
      <Segmented
        label={t('when')}
        options={(['now', 'later'] as const).map((value) => ({ value, label: t(value) }))}
        value={field.value ? 'later' : 'now'}
        onChange={(when) => choose(when === 'later' ? new Date(field.value || suggested) : undefined)}
      />
      {field.value !== '' && (
        <MomentPicker {...range} label={t('sendTime')} value={new Date(field.value)} onChange={choose} />
      )}
    </Fieldset>
  );
}

function Priority({ control }: DraftProps) {
  const t = usePostWords();
  const priorityText = useInboxWords();
  const { value = 'normal', onChange } = useController({ control, name: 'priority' }).field;
  return (
    <Fieldset label={t('priority')}>
      <Segmented
        label={t('priority')}
        options={PostPriority.options.map((option) => ({ value: option, label: priorityText(option) }))}
        value={value}
        onChange={onChange}
      />
      <Text variant="secondary" color="muted">
        {t(`${value}Hint`)}
      </Text>
    </Fieldset>
  );
}
