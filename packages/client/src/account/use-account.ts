import * as routes from '@multipush/contract/account';
import { useRouteMutation } from '../api/queries.ts';

/** For a call that waits on a sign-in provider. */
export const PROVIDER_TIMEOUT_MS = 20_000;

export const useUpdateAccount = () => useRouteMutation(routes.updateAccount, { refreshes: ['account'] });

export const useCancelDeletion = () => useRouteMutation(routes.cancelDeletion, { refreshes: ['account'] });
