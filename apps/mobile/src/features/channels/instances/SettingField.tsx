import type { InstanceEditor } from '@multipush/client/channels/use-instance-form';
import { useChannelWords } from '@multipush/client/channels/words';
import Copy from 'lucide-react-native/icons/copy';
import Dices from 'lucide-react-native/icons/dices';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { Button } from '../../../ui/Button.tsx';
import { Chip } from '../../../ui/Chip.tsx';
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
  const { value, onChange } = field;
  return (
    <Fieldset label={label} hint={hint} error={fieldState.error?.message}>
      {choices.length <= MOST_SEGMENTS ? (
        <Segmented label={label} options={choices} value={value} onChange={onChange} />
      ) : (
        <Stack row wrap gap="sm" role="radiogroup" aria-label={label}>
          {choices.map((choice) => (
            <Chip
              key={choice.value}
              role="radio"
              label={choice.label}
              selected={choice.value === value}
              onPress={() => onChange(choice.value)}
            />
          ))}
        </Stack>
      )}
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
