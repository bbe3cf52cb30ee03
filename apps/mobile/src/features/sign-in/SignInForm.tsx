import { useApi } from '@multipush/client/api/context';
import { addressInputs } from '@multipush/client/sign-in/code-entry';
import { useSignInForm } from '@multipush/client/sign-in/use-sign-in-form';
import { useSignInWords } from '@multipush/client/sign-in/words';
import { type Session, signInWithCode, signInWithPassword } from '@multipush/contract/sign-in';
import Lock from 'lucide-react-native/icons/lock';
import { startSession } from '../../state/session.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { CodeField } from '../../ui/CodeField.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { PasswordField } from '../../ui/PasswordField.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { FormField } from '../../ui/TextField.tsx';
import { useSignInDetails } from './useSignInDetails.ts';

export function SignInForm() {
  const t = useSignInWords();
  const api = useApi();
  const details = useSignInDetails();
  const enter = (session: Session) => startSession(session, api.serverUrl);
  const flow = useSignInForm({
    byCode: (entry) => api.call(signInWithCode, { body: { ...details, ...entry } }).then(enter),
    byPassword: (entry) => api.call(signInWithPassword, { body: { ...details, ...entry } }).then(enter),
  });
  const { form, addressKind, asksFor, lockText } = flow;
  const isLocked = lockText !== undefined;

  return (
    <>
      <FormField
        control={form.control}
        name="address"
        label={t(addressKind)}
        verbatim
        {...addressInputs[addressKind]}
        enterKeyHint="next"
        onChangeText={flow.onAddressChange}
        onSubmitEditing={asksFor ? () => form.setFocus(asksFor) : flow.sendCode}
      />
      {asksFor === 'password' && (
        <PasswordField control={form.control} name="password" label={t('password')} onSubmitEditing={flow.signIn} />
      )}
      {asksFor === 'code' && (
        <CodeField
          control={form.control}
          name="code"
          label={t('code')}
          hint={flow.codeHint}
          autoFocus={form.getValues('address') !== ''}
          enterKeyHint="go"
          onSubmitEditing={flow.signIn}
        />
      )}
      {isLocked && <Banner tone="danger" icon={Lock} text={lockText} />}
      <ErrorText>{form.formState.errors.root?.message}</ErrorText>
      <Stack gap="xs">
        {asksFor && (
          <Button label={t('signIn')} busy={form.formState.isSubmitting} disabled={isLocked} onPress={flow.signIn} />
        )}
        {flow.offersCode && (
          <Button
            variant={asksFor ? 'plain' : 'primary'}
            label={flow.sendLabel}
            busy={flow.isSending}
            disabled={flow.mustWait}
            onPress={flow.sendCode}
          />
        )}
        {!asksFor && <Button variant="plain" label={t('haveCode')} onPress={flow.showCodeField} />}
        <Button variant="plain" label={flow.switchLabel} onPress={flow.switchSecret} />
      </Stack>
    </>
  );
}
