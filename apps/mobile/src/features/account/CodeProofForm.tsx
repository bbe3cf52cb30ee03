import { type CodeProofOptions, useCodeProof } from '@multipush/client/account/use-code-proof';
import { addressInputs } from '@multipush/client/sign-in/code-entry';
import { useSignInWords } from '@multipush/client/sign-in/words';
import { Button } from '../../ui/Button.tsx';
import { CodeField } from '../../ui/CodeField.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { FormField } from '../../ui/TextField.tsx';

export function CodeProofForm({ submitLabel, ...options }: CodeProofOptions & { submitLabel: string }) {
  const t = useSignInWords();
  const { kind, address, purpose } = options;
  const flow = useCodeProof(options);
  const { control, formState, getValues, setFocus } = flow.form;

  return (
    <>
      {address === undefined && (
        <FormField
          control={control}
          name="address"
          label={t(kind)}
          verbatim
          autoFocus
          {...addressInputs[kind]}
          enterKeyHint="next"
          onChangeText={flow.onAddressChange}
          onSubmitEditing={flow.hasCodeField ? () => setFocus('code') : flow.sendCode}
        />
      )}
      {flow.hasCodeField && (
        <CodeField
          control={control}
          name="code"
          label={t('code')}
          hint={flow.codeHint}
          autoFocus={flow.canSendCodes && getValues('address') !== ''}
          enterKeyHint="done"
          onSubmitEditing={flow.submit}
        />
      )}
      <ErrorText>{formState.errors.root?.message}</ErrorText>
      <Stack gap="xs">
        {flow.hasCodeField && (
          <Button
            variant={purpose === 'delete_account' ? 'danger' : 'primary'}
            label={submitLabel}
            busy={formState.isSubmitting}
            onPress={flow.submit}
          />
        )}
        {flow.canSendCodes && (
          <Button
            variant={flow.hasCodeField ? 'plain' : 'primary'}
            label={flow.sendLabel}
            busy={flow.isSending}
            disabled={flow.mustWait}
            onPress={flow.sendCode}
          />
        )}
        {!flow.hasCodeField && <Button variant="plain" label={t('haveCode')} onPress={flow.showCodeField} />}
      </Stack>
    </>
  );
}
