import { getServerInfo } from '@multipush/contract/server';
import { useApi } from '../api/context.ts';
import { useRouteQuery } from '../api/queries.ts';

export const useServerInfo = () =>
  useRouteQuery('server', getServerInfo, {}, { staleTime: 60_000, enabled: useApi().serverUrl !== '' });

/** The address at which scripts and phones reach the server. */
export function usePublicUrl() {
  const { serverUrl } = useApi();
  return useServerInfo().data?.publicUrl ?? serverUrl;
}
