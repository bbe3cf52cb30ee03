import * as routes from '@multipush/contract/account';
import {
  isProvider,
  mayRemove,
  type Proof,
  type ProviderProof,
  SignInMethod,
  type User,
} from '@multipush/contract/account';
import { useRouteMutation } from '../api/queries.ts';
import { useDestructive } from '../forms/actions.ts';
import { toast } from '../forms/toast.ts';
import { useServerInfo } from '../server/use-server-info.ts';
import { PROVIDER_TIMEOUT_MS } from './use-account.ts';
import { useAccountWords } from './words.ts';

export type Provider = ProviderProof['method'];

export function useMethodNames() {
  const t = useAccountWords();
  const oidcName = useServerInfo().data?.oidcName;
  return (method: SignInMethod | 'password') => (method === 'oidc' && oidcName) || t(method);
}

/** What an account is called, and its role if it has one. */
export function useIdentity({ email, phone, methods, isOperator, isReviewer }: User) {
  const t = useAccountWords();
  const nameOf = useMethodNames();
  return {
    name: email ?? phone ?? t('signedInWith', { method: methods.map(nameOf).join(' · ') }),
    role: isReviewer ? t(isOperator ? 'operator' : 'reviewer') : undefined,
  };
}

/** The account's methods, and those of the server that `isUsable` on this device. */
export function useShownMethods(user: User, isUsable: (provider: Provider) => boolean = () => true) {
  const offered = useServerInfo().data?.signInMethods.filter((method) => !isProvider(method) || isUsable(method));
  // An operator's code links an email address even on a server without mail.
  const shown = ['email', ...user.methods, ...(offered ?? [])];
  return SignInMethod.options.filter((method) => shown.includes(method));
}

export function useLinkMethod(method: SignInMethod) {
  const t = useAccountWords();
  const nameOf = useMethodNames();
  const { mutateAsync } = useRouteMutation(routes.addSignInMethod, {
    refreshes: ['account'],
    timeoutMs: PROVIDER_TIMEOUT_MS,
    onSuccess: () => toast(t('methodLinked', { method: nameOf(method) })),
  });
  return (proof: Proof) => mutateAsync({ body: { proof } });
}

// An account that version 0.3.0 stored on the phone has no such list.
const unconfirmedOf = ({ unconfirmedMethods = [] }: Partial<User>) => unconfirmedMethods;

export function useMayRemove(removed: SignInMethod | 'password', user: User) {
  const offered = useServerInfo().data?.signInMethods;
  return offered !== undefined && mayRemove(removed, { ...user, unconfirmedMethods: unconfirmedOf(user) }, offered);
}

/** One row of the sign-in methods: its words, and what can be done with it. */
export function useMethod(user: User, method: SignInMethod) {
  const t = useAccountWords();
  const named = { method: useMethodNames()(method) };
  const removal = useRouteMutation(routes.removeSignInMethod, { refreshes: ['account'] });
  const isRemovable = useMayRemove(method, user);
  const isLinked = user.methods.includes(method);
  const address = isProvider(method) ? null : user[method];
  const unconfirmed = unconfirmedOf(user).includes(method) && address ? address : undefined;
  const verb = unconfirmed ? 'confirm' : isLinked ? 'change' : 'link';

  return {
    name: named.method,
    status: unconfirmed
      ? t('notConfirmed', { address: unconfirmed })
      : (address ?? t(isLinked ? 'linked' : 'notLinked')),
    isLinked,
    unconfirmed,
    linkLabel: t(verb),
    linkTitle: t(`${verb}Method`, named),
    link: useLinkMethod(method),
    mayUnlink: isLinked && isRemovable && !removal.isPending,
    unlinkTitle: t('unlinkMethod', named),
    unlink: useDestructive({
      title: t('unlinkTitle', named),
      message: t('unlinkHint'),
      confirmLabel: t('unlink'),
      doneText: t('methodUnlinked', named),
      act: () => removal.mutateAsync({ params: { method } }),
    }),
  };
}
