import { sendMessage } from '@multipush/contract/send';
import type { SendToken } from '@multipush/contract/tokens';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../api/context.ts';
import { newIdempotencyKey } from '../api/use-at-most-once.ts';
import { useOutcome } from '../forms/actions.ts';
import { useTokenSecret } from './use-tokens.ts';

/** Sends a greeting with a token, once for as long as the screen is open, however often `send` is called. */
export function useFirstSend(token: SendToken, greeting: { title: string; content: string }) {
  const api = useApi();
  const tell = useOutcome();
  const bearer = useTokenSecret(token).data;
  const [request] = useState(() => ({ headers: { 'idempotency-key': newIdempotencyKey() }, body: greeting }));
  const { mutateAsync, isPending } = useMutation({ mutationFn: () => api.call(sendMessage, request, { bearer }) });
  return { isReady: bearer !== undefined, isPending, send: () => tell(mutateAsync()) };
}
