import {
  isProvider,
  type OwnerProof,
  Password,
  requestDeletion,
  SignInMethod,
  type User,
} from '@multipush/contract/account';
import { useState } from 'react';
import { z } from 'zod';
import { useRouteMutation } from '../api/queries.ts';
import { useOutcome } from '../forms/actions.ts';
import { confirm } from '../forms/confirm.ts';
import { toast } from '../forms/toast.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { useTimeText } from '../i18n/time.ts';
import { useOidcReturn } from '../sign-in/oidc-redirect.ts';
import { PROVIDER_TIMEOUT_MS } from './use-account.ts';
import { type Provider, useLinkMethod, useMethodNames } from './use-methods.ts';
import { useAccountWords } from './words.ts';

export type ProofKind = SignInMethod | 'password';

/** The ways in which the user can show, with this device's providers, that the account is theirs. */
export function useProofChoice({ methods, hasPassword }: User, providers: Provider[]) {
  const nameOf = useMethodNames();
  const [chosen, choose] = useState<ProofKind>();
  const isUsable = (method: SignInMethod) => !isProvider(method) || providers.includes(method);
  const kinds: ProofKind[] = SignInMethod.options.filter((method) => methods.includes(method) && isUsable(method));
  if (hasPassword) kinds.unshift('password');
  return {
    options: kinds.map((value) => ({ value, label: nameOf(value) })),
    kind: kinds.find((kind) => kind === chosen) ?? kinds[0],
    choose,
  };
}

export function usePasswordProof(onProof: (proof: OwnerProof) => Promise<unknown>) {
  const form = useSchemaForm(z.object({ password: Password }), { defaultValues: { password: '' } });
  return { form, submit: form.submit(({ password }) => onProof({ method: 'password', password })) };
}

/** The sign-in ends with it, so `onDeleted` may be called after its screen has gone. */
export function useDeletion(onDeleted: () => void) {
  const t = useAccountWords();
  const time = useTimeText();
  const { mutateAsync } = useRouteMutation(requestDeletion, {
    timeoutMs: PROVIDER_TIMEOUT_MS,
    onSuccess({ purgeAt }) {
      onDeleted();
      toast(t('deletionStarted', { date: time.date(purgeAt) }));
    },
  });
  const deleteNow = (proof: OwnerProof) => mutateAsync({ body: { proof } });
  const question = { title: t('deleteTitle'), message: t('deleteHint'), confirmLabel: t('delete'), destructive: true };
  return { deleteNow, askAndDelete: async (proof: OwnerProof) => (await confirm(question)) && deleteNow(proof) };
}

/** Finishes the linking or the deletion for which this browser went to the OpenID provider. */
export function useAccountOidcReturn(onDeleted: () => void) {
  const tell = useOutcome();
  const link = useLinkMethod('oidc');
  const { askAndDelete } = useDeletion(onDeleted);
  useOidcReturn('link', (proof) => tell(link(proof)));
  useOidcReturn('delete', (proof) => tell(askAndDelete(proof)));
}
