import { cancelPost, getPost, listBroadcasts, listPosts } from '@multipush/contract/posts';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { usePages } from './use-pages.ts';

const query = { limit: 20 };

/** A read tells the owner nothing, as a large topic would then never stop refreshing. */
const COUNTS_REFRESH_MS = 10_000;

export const usePosts = (id: string) => usePages('topics', listPosts, { params: { id }, query });

export const usePost = (id: string) => useRouteQuery('topics', getPost, { params: { id } });

/** Every post of one's own topic, with its counts. */
export const useBroadcasts = (id: string) =>
  usePages('topics', listBroadcasts, { params: { id }, query }, { refetchInterval: COUNTS_REFRESH_MS });

export const useCancelPost = () => useRouteMutation(cancelPost, { refreshes: ['topics'] });
