import { Button, Group, Stack } from '@mantine/core';
import { useApi } from '@multipush/client/api/context';
import { useSignInForm } from '@multipush/client/sign-in/use-sign-in-form';
import { useSignInWords } from '@multipush/client/sign-in/words';
import { signInToConsole, signInToConsoleWithPassword } from '@multipush/contract/sign-in';
import type { SyntheticEvent } from 'react';
import { enter } from '../../state/session.ts';
import { Banner } from '../../ui/Banner.tsx';
import { TextField } from '../../ui/fields.tsx';
import { inputKinds } from '../../ui/inputKinds.ts';
import { PasswordField } from '../../ui/PasswordField.tsx';
import { useSignInDetails } from './useSignInDetails.ts';

export function SignInForm({ consentAt }: { consentAt: string }) {
  const t = useSignInWords();
  const api = useApi();
  const details = { ...useSignInDetails(), consentAt };
  const flow = useSignInForm({
    byCode: (entry) => api.call(signInToConsole, { body: { ...details, ...entry } }).then(enter),
    byPassword: (entry) => api.call(signInToConsoleWithPassword, { body: { ...details, ...entry } }).then(enter),
  });
  const { form, asksFor, lockText } = flow;
  const sending = { loading: flow.isSending, disabled: flow.mustWait, children: flow.sendLabel };

  function sendCode(event: SyntheticEvent) {
    event.preventDefault();
    void flow.sendCode();
  }

  return (
    <form noValidate onSubmit={asksFor ? flow.signIn : sendCode}>
      <Stack>
        <TextField
          control={form.control}
          name="address"
          label={t(flow.addressKind)}
          {...inputKinds[flow.addressKind]}
          autoFocus
          onValue={flow.onAddressChange}
        />
        {asksFor === 'password' && <PasswordField control={form.control} name="password" />}
        {asksFor === 'code' && (
          <TextField
            control={form.control}
            name="code"
            label={t('code')}
            description={flow.codeHint}
            {...inputKinds.code}
            autoFocus={form.getValues('address') !== ''}
          />
        )}
        <Banner tone="danger" text={lockText ?? form.formState.errors.root?.message} />
        <Stack gap="xs">
          {asksFor ? (
            <Button type="submit" loading={form.formState.isSubmitting} disabled={Boolean(lockText)}>
              {t('signIn')}
            </Button>
          ) : (
            <Button type="submit" {...sending} />
          )}
          <Group justify="center" gap={0}>
            {!asksFor && (
              <Button variant="subtle" onClick={flow.showCodeField}>
                {t('haveCode')}
              </Button>
            )}
            {asksFor && flow.offersCode && <Button variant="subtle" {...sending} onClick={sendCode} />}
            <Button variant="subtle" onClick={flow.switchSecret}>
              {flow.switchLabel}
            </Button>
          </Group>
        </Stack>
      </Stack>
    </form>
  );
}
