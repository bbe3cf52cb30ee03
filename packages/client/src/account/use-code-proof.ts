import { type Proof, requestAccountCode } from '@multipush/contract/account';
import type { RequestOf } from '@multipush/contract/route';
import { useState } from 'react';
import { ApiError } from '../api/api-error.ts';
import { useRouteMutation } from '../api/queries.ts';
import { useCountdown } from '../forms/use-countdown.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { useErrorText } from '../i18n/errors.ts';
import { useServerInfo } from '../server/use-server-info.ts';
import { CodeEntry } from '../sign-in/code-entry.ts';
import { useSignInWords } from '../sign-in/words.ts';

type AddressKind = 'email' | 'phone';

export interface CodeProofOptions {
  purpose: RequestOf<typeof requestAccountCode>['body']['purpose'];
  kind: AddressKind;
  /** Without one, the form's `address` field asks for it. */
  address?: string;
  /** What that field starts with. */
  suggested?: string;
  /** Its failure is shown on the form. */
  onProof: (proof: Proof) => Promise<unknown>;
}

// The server takes either kind, and would replace the account's other address.
const looksLikeEmail = (typed: string) => typed.normalize('NFKC').includes('@');
const entries = {
  email: CodeEntry.extend({ address: CodeEntry.shape.address.refine(looksLikeEmail, 'must be an email address') }),
  phone: CodeEntry.extend({
    address: CodeEntry.shape.address.refine((typed) => !looksLikeEmail(typed), 'must be a phone number'),
  }),
};

/** Has a signed-in user show, by a code, that an address is theirs. */
export function useCodeProof({ purpose, kind, address, suggested = '', onProof }: CodeProofOptions) {
  const t = useSignInWords();
  const errorText = useErrorText();
  const form = useSchemaForm(entries[kind], { defaultValues: { address: address ?? suggested, code: '' } });
  const { secondsLeft, start: holdResend } = useCountdown();
  const [isAwaitingCode, setAwaitingCode] = useState(false);
  const canSendCodes = useServerInfo().data?.signInMethods.includes(kind) ?? true;

  function awaitCode(seconds = 0) {
    holdResend(seconds);
    setAwaitingCode(true);
  }

  const request = useRouteMutation(requestAccountCode, {
    onSuccess: ({ resendIn }) => awaitCode(resendIn),
    onError(error) {
      const refusal = error instanceof ApiError ? error : undefined;
      if (refusal?.code === 'code_too_soon') awaitCode(refusal.retryAfter);
      else form.setError(refusal?.field && !address ? 'address' : 'root', { message: errorText(error) });
    },
  });
  const sentTo = request.isSuccess && request.variables.body.address;

  return {
    form,
    canSendCodes,
    hasCodeField: isAwaitingCode || !canSendCodes,
    codeHint: sentTo ? t('codeSent', { address: sentTo }) : t(canSendCodes ? 'operatorCode' : 'noCodes'),
    sendLabel: secondsLeft > 0 ? t('resendIn', { seconds: secondsLeft }) : t(isAwaitingCode ? 'resend' : 'sendCode'),
    isSending: request.isPending,
    mustWait: secondsLeft > 0,
    showCodeField: () => awaitCode(),
    sendCode: async () => {
      form.clearErrors();
      if (!(await form.trigger('address'))) return;
      request.mutate({ body: { purpose, address: form.getValues('address').trim() } });
    },
    onAddressChange: () => {
      holdResend(0);
      request.reset();
      form.clearErrors();
    },
    submit: form.submit((entry) => onProof({ method: 'code', ...entry }), { method_taken: 'address' }),
  };
}
