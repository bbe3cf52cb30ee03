import { cancelPost, getPost, listBroadcasts, listPosts } from '@multipush/contract/posts';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useDestructive } from '../forms/actions.ts';
import { POLLED } from './polling.ts';
import { usePostWords } from './post-words.ts';
import { usePages } from './use-pages.ts';

const query = { limit: 20 };

export const usePosts = (id: string) => usePages('topics', listPosts, { params: { id }, query }, POLLED);

export const usePost = (id: string) => useRouteQuery('topics', getPost, { params: { id } });

/** Every post of one's own topic, with its counts. */
export const useBroadcasts = (id: string) => usePages('topics', listBroadcasts, { params: { id }, query }, POLLED);

export function useCancelPost(id: string) {
  const t = usePostWords();
  const { mutateAsync, isPending } = useRouteMutation(cancelPost, { refreshes: ['topics'] });
  const cancel = useDestructive({
    title: t('cancelTitle'),
    message: t('cancelHint'),
    confirmLabel: t('cancelPost'),
    cancelLabel: t('keep'),
    act: () => mutateAsync({ params: { id } }),
  });
  return { cancel, isPending };
}
