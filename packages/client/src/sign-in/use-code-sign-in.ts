import { requestSignInCode } from '@multipush/contract/sign-in';
import { useState } from 'react';
import { ApiError, hasCode, isUnreachable } from '../api/api-error.ts';
import { useRouteMutation } from '../api/queries.ts';
import { useCountdown } from '../forms/use-countdown.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { errorText } from '../i18n/errors.ts';
import { useLanguage } from '../i18n/words.ts';
import { useServerInfo } from '../server/use-server-info.ts';
import { CodeEntry } from './code-entry.ts';
import { useSignInWords } from './words.ts';

const ADDRESS_FAULTS = ['invalid_address', 'country_not_allowed', 'method_unavailable'] as const;

/** The server being out of reach reads the same as Apple or WeChat being so. */
export const asSignInError = (error: unknown) =>
  isUnreachable(error) ? new ApiError({ code: 'provider_unreachable', message: 'no answer' }) : error;

/** Signing in with a code, apart from how it looks and from what `verify` does with the answer. */
export function useCodeSignIn(verify: (entry: CodeEntry) => Promise<unknown>) {
  const t = useSignInWords();
  const language = useLanguage();
  const form = useSchemaForm(CodeEntry, { defaultValues: { address: '', code: '' } });
  const resend = useCountdown();
  const lock = useCountdown();
  const [hasCodeField, setCodeField] = useState(false);
  const methods = useServerInfo().data?.signInMethods;
  const kinds = (['email', 'phone'] as const).filter((kind) => methods?.includes(kind) ?? true);

  function show(error: unknown) {
    const seconds = error instanceof ApiError ? error.retryAfter : undefined;
    if (hasCode(error, 'sign_in_locked') && seconds) return lock.start(seconds);
    if (hasCode(error, 'code_too_soon') && seconds) return awaitCode(seconds);
    const field = hasCode(error, 'wrong_code') ? 'code' : hasCode(error, ...ADDRESS_FAULTS) ? 'address' : 'root';
    form.setError(field, { message: errorText(asSignInError(error), language) });
  }

  function awaitCode(resendIn: number) {
    resend.start(resendIn);
    setCodeField(true);
  }

  const request = useRouteMutation(requestSignInCode, {
    onSuccess: ({ resendIn }) => awaitCode(resendIn),
    onError: show,
  });

  return {
    form,
    /** Names the address field. */
    addressKind: (kinds.length === 1 && kinds[0]) || ('emailOrPhone' as const),
    canSendCodes: kinds.length > 0,
    hasCodeField: hasCodeField || methods?.length === 0,
    codeHint: request.isSuccess ? t('codeSent', { address: request.variables.body.address }) : t('operatorCode'),
    isSending: request.isPending,
    resendIn: resend.secondsLeft,
    lockText: lock.secondsLeft > 0 ? t('locked', { count: Math.ceil(lock.secondsLeft / 60) }) : undefined,
    showCodeField: () => setCodeField(true),
    sendCode: async () => {
      form.clearErrors();
      if (await form.trigger('address'))
        request.mutate({ body: { address: form.getValues('address').trim(), language } });
    },
    /** The wait and the lock belong to an address. */
    onAddressChange: () => {
      request.reset();
      resend.start(0);
      lock.start(0);
      form.clearErrors();
    },
    signIn: form.submit((entry) => verify(entry).catch(show)),
  };
}
