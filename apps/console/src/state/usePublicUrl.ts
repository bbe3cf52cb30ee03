import { useServerInfo } from '@multipush/client/server/use-server-info';
import { serverUrl } from './session.ts';

/** The address at which scripts and phones reach the server. */
export const usePublicUrl = () => useServerInfo().data?.publicUrl ?? serverUrl;
