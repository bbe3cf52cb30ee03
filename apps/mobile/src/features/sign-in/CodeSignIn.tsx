import { useApi } from '@multipush/client/api/context';
import { addressInputs } from '@multipush/client/sign-in/code-entry';
import { useCodeSignIn } from '@multipush/client/sign-in/use-code-sign-in';
import { useSignInWords } from '@multipush/client/sign-in/words';
import { signInWithCode } from '@multipush/contract/sign-in';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { startSession } from '../../state/session.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { CodeField } from '../../ui/CodeField.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { FormField } from '../../ui/TextField.tsx';
import { useArrival } from './useArrival.ts';

export function CodeSignIn() {
  const t = useSignInWords();
  const api = useApi();
  const arrival = useArrival();
  const flow = useCodeSignIn((entry) =>
    api
      .call(signInWithCode, { body: { ...arrival, ...entry } })
      .then((session) => startSession(session, api.serverUrl)),
  );
  const { form, addressKind, canSendCodes, hasCodeField, resendIn, lockText } = flow;
  const isLocked = lockText !== undefined;
  const resendLabel = resendIn > 0 ? t('resendIn', { seconds: resendIn }) : t('resend');

  return (
    <>
      {!canSendCodes && <Banner tone="accent" icon={Info} text={t('noCodes')} />}
      <FormField
        control={form.control}
        name="address"
        label={t(addressKind)}
        verbatim
        {...addressInputs[addressKind]}
        enterKeyHint="next"
        onChangeText={flow.onAddressChange}
        onSubmitEditing={hasCodeField ? () => form.setFocus('code') : canSendCodes ? flow.sendCode : flow.showCodeField}
      />
      {hasCodeField && (
        <CodeField
          control={form.control}
          name="code"
          label={t('code')}
          hint={canSendCodes ? flow.codeHint : undefined}
          autoFocus={form.getValues('address') !== ''}
          enterKeyHint="go"
          onSubmitEditing={flow.signIn}
        />
      )}
      {isLocked && <Banner tone="danger" icon={Lock} text={lockText} />}
      <ErrorText>{form.formState.errors.root?.message}</ErrorText>
      <Stack gap="xs">
        {hasCodeField && (
          <Button label={t('signIn')} busy={form.formState.isSubmitting} disabled={isLocked} onPress={flow.signIn} />
        )}
        {canSendCodes && (
          <Button
            variant={hasCodeField ? 'plain' : 'primary'}
            label={hasCodeField ? resendLabel : t('sendCode')}
            busy={flow.isSending}
            disabled={isLocked || resendIn > 0}
            onPress={flow.sendCode}
          />
        )}
        {!hasCodeField && <Button variant="plain" label={t('haveCode')} onPress={flow.showCodeField} />}
      </Stack>
    </>
  );
}
