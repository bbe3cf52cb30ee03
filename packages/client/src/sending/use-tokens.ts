import { listTokens, regenerateToken, revealToken, revokeToken, type SendToken } from '@multipush/contract/tokens';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useDestructive } from '../forms/actions.ts';
import { useTimeText } from '../i18n/time.ts';
import { useMayChange } from '../teams/acting.ts';
import { useTokenWords } from './token-words.ts';
import { useHintWithScheduled } from './use-scheduled.ts';

/** No live event tells of a token's use, which is recorded to the minute. */
const REFRESH_MS = 60_000;

export const useTokens = () =>
  useRouteQuery('tokens', listTokens, {}, { select: ({ items }) => items, refetchInterval: REFRESH_MS });

export function useLastUseText({ lastUsedAt }: SendToken) {
  const t = useTokenWords();
  const time = useTimeText();
  return lastUsedAt ? t('lastUsed', { time: time.full(lastUsedAt) }) : t('neverUsed');
}

export const maskedToken = ({ last4 }: Pick<SendToken, 'last4'>) => `••••••••••••${last4}`;

/** Fetched ahead of Copy, as Safari writes to the clipboard only in direct answer to a tap. */
export const useTokenSecret = ({ id }: SendToken) =>
  useRouteQuery(
    'tokens',
    revealToken,
    { params: { id } },
    { select: ({ token }) => token, gcTime: 0, enabled: useMayChange() },
  );

export function useRegenerateToken({ id, name }: SendToken) {
  const t = useTokenWords();
  const { mutateAsync, isPending } = useRouteMutation(regenerateToken, { refreshes: ['tokens'] });
  const regenerate = useDestructive({
    title: t('regenerateTitle', { name }),
    message: useHintWithScheduled(t('regenerateHint'), ({ tokenId }) => tokenId === id),
    confirmLabel: t('regenerate'),
    doneText: t('regenerated'),
    act: () => mutateAsync({ params: { id } }),
  });
  return { regenerate, isPending };
}

export function useRevokeToken({ id, name }: SendToken, onRevoked: () => unknown) {
  const t = useTokenWords();
  const { mutateAsync, isPending } = useRouteMutation(revokeToken, { refreshes: ['tokens'] });
  const revoke = useDestructive({
    title: t('revokeTitle', { name }),
    message: useHintWithScheduled(t('revokeHint'), ({ tokenId }) => tokenId === id),
    confirmLabel: t('revoke'),
    doneText: t('revoked'),
    act: () => mutateAsync({ params: { id } }).then(onRevoked),
  });
  return { revoke, isPending };
}
