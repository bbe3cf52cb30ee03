import { useStore } from 'zustand';
import { useTokens } from '../sending/use-tokens.ts';
import { useInbox } from './context.ts';
import { useInboxWords } from './words.ts';

/** The tokens to filter by. The messages name theirs, which serves offline and for a token that has been revoked. */
export function useTokenChoices(chosenId: string | undefined) {
  const t = useInboxWords();
  const items = useStore(useInbox().store, (state) => state.items) ?? [];
  const names = new Map(useTokens().data?.map(({ id, name }) => [id, name]));
  for (const { tokenId, source } of items) if (tokenId && source && !names.has(tokenId)) names.set(tokenId, source);
  if (chosenId && !names.has(chosenId)) names.set(chosenId, t('unknownToken'));
  return Array.from(names, ([id, name]) => ({ id, name }));
}
