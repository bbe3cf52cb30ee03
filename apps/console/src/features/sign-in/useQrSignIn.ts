import { useApi } from '@multipush/client/api/context';
import type { ReplyOf } from '@multipush/contract/route';
import { collectWebLogin, startWebLogin } from '@multipush/contract/web-login';
import { useQuery } from '@tanstack/react-query';
import { changeUser } from '../../state/session.ts';

const POLL_MS = 1000;
const POLL_AFTER_FAILURE_MS = 5000;

type Login = ReplyOf<typeof startWebLogin> & { isScanned: boolean };

/** Follows a QR login until it signs in. The server says when one has expired, as this computer's clock may be wrong. */
export function useQrSignIn() {
  const api = useApi();
  return useQuery({
    queryKey: ['web-login'],
    async queryFn({ client, queryKey }): Promise<Login> {
      const login = client.getQueryData<Login>(queryKey);
      if (login) {
        const { status, user } = await api.call(collectWebLogin, {
          params: { id: login.id },
          body: { secret: login.secret },
        });
        if (user) changeUser(user);
        if (status !== 'expired') return { ...login, isScanned: status !== 'waiting' };
      }
      return { ...(await api.call(startWebLogin)), isScanned: false };
    },
    refetchInterval: ({ state }) => (state.error ? POLL_AFTER_FAILURE_MS : POLL_MS),
    staleTime: 0,
  });
}
