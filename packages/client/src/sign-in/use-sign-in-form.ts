import { Password } from '@multipush/contract/account';
import { requestSignInCode } from '@multipush/contract/sign-in';
import { useState } from 'react';
import { z } from 'zod';
import { ApiError, hasCode, isLockedOut, isUnreachable } from '../api/api-error.ts';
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

type Secret = 'code' | 'password';

const entries = {
  code: CodeEntry.extend({ password: z.string() }),
  password: CodeEntry.extend({ code: z.string(), password: Password }),
};

interface Ways {
  byCode: (entry: CodeEntry) => Promise<unknown>;
  byPassword: (entry: { address: string; password: string }) => Promise<unknown>;
}

function fieldAtFault(error: unknown) {
  if (hasCode(error, 'wrong_code')) return 'code';
  if (hasCode(error, 'wrong_password')) return 'password';
  return hasCode(error, ...ADDRESS_FAULTS) ? 'address' : 'root';
}

/** Signing in with a code or a password, apart from how it looks and from what is done with the answer. */
export function useSignInForm({ byCode, byPassword }: Ways) {
  const t = useSignInWords();
  const language = useLanguage();
  const methods = useServerInfo().data?.signInMethods;
  const kinds = (['email', 'phone'] as const).filter((kind) => methods?.includes(kind) ?? true);
  const canSendCodes = kinds.length > 0;
  const [chosen, choose] = useState<Secret>();
  const secret = chosen ?? (canSendCodes ? 'code' : 'password');
  const form = useSchemaForm(entries[secret], { defaultValues: { address: '', code: '', password: '' } });
  const resend = useCountdown();
  const lock = useCountdown();
  const [hasCodeField, setCodeField] = useState(false);

  function show(error: unknown) {
    const seconds = error instanceof ApiError ? error.retryAfter : undefined;
    if (isLockedOut(error) && seconds) return lock.start(seconds);
    if (hasCode(error, 'code_too_soon') && seconds) return awaitCode(seconds);
    form.setError(fieldAtFault(error), { message: errorText(asSignInError(error), language) });
  }

  function awaitCode(resendIn: number) {
    resend.start(resendIn);
    setCodeField(true);
  }

  const request = useRouteMutation(requestSignInCode, {
    onSuccess: ({ resendIn }) => awaitCode(resendIn),
    onError: show,
  });

  const isLocked = lock.secondsLeft > 0;
  const codeHint = request.isSuccess
    ? t('codeRequested', { address: request.variables.body.address })
    : t(canSendCodes ? 'operatorCode' : 'noCodes');

  return {
    form,
    /** Names the address field. */
    addressKind: (secret === 'code' && kinds.length === 1 && kinds[0]) || ('emailOrPhone' as const),
    /** What the form asks for besides the address. Nothing, while a code has yet to be requested. */
    asksFor: secret === 'password' || hasCodeField || !canSendCodes ? secret : undefined,
    offersCode: secret === 'code' && canSendCodes,
    codeHint: isLocked ? undefined : codeHint,
    sendLabel:
      resend.secondsLeft > 0 && !isLocked
        ? t('resendIn', { seconds: resend.secondsLeft })
        : t(hasCodeField ? 'resend' : 'sendCode'),
    isSending: request.isPending,
    mustWait: resend.secondsLeft > 0 || isLocked,
    lockText: isLocked ? t(`${secret}Locked`, { count: Math.ceil(lock.secondsLeft / 60) }) : undefined,
    switchLabel: t(secret === 'code' ? 'usePassword' : 'useCode'),
    switchSecret: () => {
      choose(secret === 'code' ? 'password' : 'code');
      lock.start(0);
      form.clearErrors();
    },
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
    signIn: form.submit(({ address, code, password }) =>
      (secret === 'code' ? byCode({ address, code }) : byPassword({ address, password })).catch(show),
    ),
  };
}
