import type { InstanceEditor } from '@multipush/client/channels/use-instance-form';
import { useChannelWords } from '@multipush/client/channels/words';
import Copy from 'lucide-react-native/icons/copy';
import Dices from 'lucide-react-native/icons/dices';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { Button } from '../../../ui/Button.tsx';
import { Choice } from '../../../ui/ChoiceField.tsx';
import { Fieldset } from '../../../ui/Fieldset.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Segmented } from '../../../ui/Segmented.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { FormField } from '../../../ui/TextField.tsx';
import { useCopy } from '../../../ui/useCopy.ts';

const MOST_SEGMENTS = 4;

interface Props {
  field: InstanceEditor['fields'][number];
  editor: InstanceEditor;
}

/** One of the fields that the server declares for a channel type. */
export const SettingField = (props: Props) =>
  props.field.kind === 'choice' ? <ChoiceSetting {...props} /> : <TypedSetting {...props} />;

function ChoiceSetting({ field: { path, label, hint, choices = [] }, editor }: Props) {
  const { field, fieldState } = useController({ control: editor.form.control, name: path });
  const choice = { label, options: choices, value: field.value, onChange: field.onChange };
  const error = fieldState.error?.message;
  if (choices.length > MOST_SEGMENTS) return <Choice {...choice} hint={hint} error={error} />;
  return (
    <Fieldset label={label} hint={hint} error={error}>
      <Segmented {...choice} />
    </Fieldset>
  );
}

function TypedSetting({ field, editor: { form, generateSecret, removeSecret } }: Props) {
  const { path, kind, label, hint, placeholder, required, canGenerate, isKept, isGenerated } = field;
  const t = useChannelWords();
  const copy = useCopy();
  const trailing = isGenerated ? (
    <IconButton icon={Copy} label={t('copySecret')} onPress={() => copy(form.getValues(path))} />
  ) : (
    isKept && !required && <IconButton icon={X} color="muted" label={t('removeSecret')} onPress={removeSecret} />
  );
  return (
    <Stack gap="sm">
      <FormField
        control={form.control}
        name={path}
        label={label}
        hint={hint}
        placeholder={placeholder}
        inputMode={kind === 'url' ? 'url' : 'text'}
        autoComplete="off"
        verbatim
        mono={kind === 'secret' || kind === 'lines'}
        multiline={kind === 'lines'}
        trailing={trailing}
      />
      {canGenerate && <Button variant="secondary" icon={Dices} label={t('generateSecret')} onPress={generateSecret} />}
    </Stack>
  );
}
