import type { TestSend } from '@multipush/client/sending/use-test-send';
import { useSendingWords } from '@multipush/client/sending/words';
import { space, typeScale } from '@multipush/client/theme';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Button } from '../../../ui/Button.tsx';
import { Fieldset } from '../../../ui/Fieldset.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { FormField } from '../../../ui/TextField.tsx';

const besideInput = { marginTop: typeScale.secondary.lineHeight + space.xs, marginHorizontal: -space.sm };

export function ParamFields({ testSend }: { testSend: TestSend }) {
  const t = useSendingWords();
  const { form, paramRows, canAddParam, addParam, removeParam } = testSend;
  return (
    <Fieldset label={t('params')}>
      {paramRows.map(({ id }, index) => {
        const nth = { number: index + 1 };
        return (
          <Stack key={id} row gap="sm" align="flex-start">
            <Stack grow>
              <FormField control={form.control} name={`params.${index}.name`} label={t('paramName', nth)} verbatim />
            </Stack>
            <Stack grow>
              <FormField control={form.control} name={`params.${index}.value`} label={t('paramValue', nth)} verbatim />
            </Stack>
            <Stack style={besideInput}>
              <IconButton icon={X} color="muted" label={t('removeParam', nth)} onPress={() => removeParam(index)} />
            </Stack>
          </Stack>
        );
      })}
      {canAddParam && <Button variant="secondary" icon={Plus} label={t('addParam')} onPress={addParam} />}
    </Fieldset>
  );
}
