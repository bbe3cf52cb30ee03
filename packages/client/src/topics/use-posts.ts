import { cancelPost, getPost, listBroadcasts, listPosts } from '@multipush/contract/posts';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { POLLED } from './polling.ts';
import { usePages } from './use-pages.ts';

const query = { limit: 20 };

export const usePosts = (id: string) => usePages('topics', listPosts, { params: { id }, query }, POLLED);

export const usePost = (id: string) => useRouteQuery('topics', getPost, { params: { id } });

/** Every post of one's own topic, with its counts. */
export const useBroadcasts = (id: string) => usePages('topics', listBroadcasts, { params: { id }, query }, POLLED);

export const useCancelPost = () => useRouteMutation(cancelPost, { refreshes: ['topics'] });
