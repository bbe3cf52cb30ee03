import { listTokens, regenerateToken, revealToken, revokeToken, type SendToken } from '@multipush/contract/tokens';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';

export const useTokens = () => useRouteQuery('tokens', listTokens, {}, { select: ({ items }) => items });

export const maskedToken = ({ last4 }: Pick<SendToken, 'last4'>) => `••••••••••••${last4}`;

/** Fetched ahead of Copy, as Safari writes to the clipboard only in direct answer to a tap. */
export const useTokenSecret = ({ id }: SendToken) =>
  useRouteQuery('tokens', revealToken, { params: { id } }, { select: ({ token }) => token, gcTime: 0 });

export const useRegenerateToken = () => useRouteMutation(regenerateToken, { refreshes: ['tokens'] });

export const useRevokeToken = () => useRouteMutation(revokeToken, { refreshes: ['tokens'] });
