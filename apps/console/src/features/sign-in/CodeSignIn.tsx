import { Button, Stack } from '@mantine/core';
import { useApi } from '@multipush/client/api/context';
import { useLanguage } from '@multipush/client/i18n/words';
import { useCodeSignIn } from '@multipush/client/sign-in/use-code-sign-in';
import { useSignInWords } from '@multipush/client/sign-in/words';
import { signInToConsole } from '@multipush/contract/sign-in';
import type { SyntheticEvent } from 'react';
import { changeUser } from '../../state/session.ts';
import { Banner } from '../../ui/Banner.tsx';
import { TextField } from '../../ui/fields.tsx';
import { inputKinds } from '../../ui/inputKinds.ts';

export function CodeSignIn({ consentAt }: { consentAt: string }) {
  const t = useSignInWords();
  const api = useApi();
  const arrival = { consentAt, language: useLanguage(), timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };
  const flow = useCodeSignIn(async (entry) =>
    changeUser((await api.call(signInToConsole, { body: { ...arrival, ...entry } })).user),
  );
  const { form, canSendCodes, hasCodeField, resendIn, lockText } = flow;
  const sending = { loading: flow.isSending, disabled: Boolean(lockText) || resendIn > 0 };

  function sendCode(event: SyntheticEvent) {
    event.preventDefault();
    void flow.sendCode();
  }

  const asksForCode = hasCodeField || !canSendCodes;
  return (
    <form noValidate onSubmit={asksForCode ? flow.signIn : sendCode}>
      <Stack>
        {!canSendCodes && <Banner tone="accent" text={t('noCodes')} />}
        <TextField
          control={form.control}
          name="address"
          label={t(flow.addressKind)}
          {...inputKinds[flow.addressKind]}
          autoFocus
          onValue={flow.onAddressChange}
        />
        {asksForCode && (
          <TextField
            control={form.control}
            name="code"
            label={t('code')}
            description={canSendCodes && flow.codeHint}
            {...inputKinds.code}
            autoFocus={canSendCodes && form.getValues('address') !== ''}
          />
        )}
        <Banner tone="danger" text={lockText ?? form.formState.errors.root?.message} />
        {asksForCode ? (
          <Stack gap="xs">
            <Button type="submit" loading={form.formState.isSubmitting} disabled={Boolean(lockText)}>
              {t('signIn')}
            </Button>
            {canSendCodes && (
              <Button variant="subtle" {...sending} onClick={sendCode}>
                {resendIn > 0 ? t('resendIn', { seconds: resendIn }) : t('resend')}
              </Button>
            )}
          </Stack>
        ) : (
          <Stack gap="xs">
            <Button type="submit" {...sending}>
              {t('sendCode')}
            </Button>
            <Button variant="subtle" onClick={flow.showCodeField}>
              {t('haveCode')}
            </Button>
          </Stack>
        )}
      </Stack>
    </form>
  );
}
