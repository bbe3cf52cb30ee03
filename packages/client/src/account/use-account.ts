import * as routes from '@multipush/contract/account';
import { useRouteMutation } from '../api/queries.ts';

/** For a call that waits on Apple or WeChat. */
export const PROVIDER_TIMEOUT_MS = 20_000;

export const useUpdateAccount = () => useRouteMutation(routes.updateAccount, { refreshes: ['account'] });

export const useAddMethod = () =>
  useRouteMutation(routes.addSignInMethod, { refreshes: ['account'], timeoutMs: PROVIDER_TIMEOUT_MS });

export const useRemoveMethod = () => useRouteMutation(routes.removeSignInMethod, { refreshes: ['account'] });

/** The sign-in ends with it, so `onDeleted` may be called after its screen has gone. */
export const useDeleteAccount = (onDeleted: (purgeAt: string) => void) =>
  useRouteMutation(routes.requestDeletion, {
    timeoutMs: PROVIDER_TIMEOUT_MS,
    onSuccess: ({ purgeAt }) => onDeleted(purgeAt),
  });

export const useCancelDeletion = () => useRouteMutation(routes.cancelDeletion, { refreshes: ['account'] });
