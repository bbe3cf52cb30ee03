import {
  approveTopic,
  getReviewPost,
  getReviewQueue,
  listReports,
  listReviewLog,
  listReviewPosts,
  listReviewTopics,
  rejectTopic,
  type ReportStatus,
  resolveReport,
  restoreTopic,
  suspendTopic,
} from '@multipush/contract/review';
import type { TopicStatus } from '@multipush/contract/topics';
import { keepPreviousData } from '@tanstack/react-query';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { usePages } from '../topics/use-pages.ts';

export const useReviewQueue = () => useRouteQuery('review', getReviewQueue, {});

export const useReviewTopics = (query: { status?: TopicStatus; search?: string }) =>
  usePages('review', listReviewTopics, { query }, { placeholderData: keepPreviousData });

export const useReviewPosts = (id: string) => usePages('review', listReviewPosts, { params: { id } });

export const useReviewPost = (id: string) => useRouteQuery('review', getReviewPost, { params: { id } });

export const useReports = (status: ReportStatus) => usePages('review', listReports, { query: { status } });

export const useReviewLog = () => usePages('review', listReviewLog, {});

export const useReviewActions = () => ({
  approve: useRouteMutation(approveTopic, { refreshes: ['review', 'topics'] }),
  reject: useRouteMutation(rejectTopic, { refreshes: ['review'] }),
  suspend: useRouteMutation(suspendTopic, { refreshes: ['review', 'topics'] }),
  restore: useRouteMutation(restoreTopic, { refreshes: ['review', 'topics'] }),
  resolve: useRouteMutation(resolveReport, { refreshes: ['review'] }),
});
