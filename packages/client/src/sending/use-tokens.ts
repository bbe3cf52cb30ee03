import { listTokens } from '@multipush/contract/tokens';
import { useRouteQuery } from '../api/queries.ts';

export const useTokens = () => useRouteQuery('tokens', listTokens, {}, { select: ({ items }) => items });
