import {
  approveTopic,
  getReviewPost,
  getReviewQueue,
  listReports,
  listReviewLog,
  listReviewPosts,
  listReviewTopics,
  rejectTopic,
  reopenTopic,
  type ReportStatus,
  resolveReport,
  restoreTopic,
  type ReviewAction,
  type ReviewTopic,
  suspendTopic,
} from '@multipush/contract/review';
import type { TopicStatus } from '@multipush/contract/topics';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { usePages } from '../topics/use-pages.ts';

export const useReviewQueue = () => useRouteQuery('review', getReviewQueue, {});

/** These lists are held still once shown, so they must not start from an earlier visit's. */
const UNCACHED = { gcTime: 0 };

export const useReviewTopics = (query: { status?: TopicStatus; search?: string }) =>
  usePages('review', listReviewTopics, { query }, { ...UNCACHED, placeholderData: keepPreviousData });

export const useReviewPosts = (id: string) => usePages('review', listReviewPosts, { params: { id } });

export const useReviewPost = (id: string) => useRouteQuery('review', getReviewPost, { params: { id } });

export const useReports = (status: ReportStatus) => usePages('review', listReports, { query: { status } }, UNCACHED);

export const useReviewLog = () => usePages('review', listReviewLog, {});

export const useResolveReport = () => useRouteMutation(resolveReport, { refreshes: ['review'] });

/** Differs whenever a topic's text, or what can be decided about it, does. */
export const versionOf = ({ revision, status, awaitsReview }: ReviewTopic) => `${revision} ${status} ${awaitsReview}`;

export type Decision = Exclude<ReviewAction, 'resolve'>;

/** Decides on a topic as it is shown. `made` lasts until another version of it is. */
export function useDecisions(topic: ReviewTopic) {
  const mutations = {
    approve: useRouteMutation(approveTopic, { refreshes: ['review', 'topics'] }),
    reject: useRouteMutation(rejectTopic, { refreshes: ['review'] }),
    reopen: useRouteMutation(reopenTopic, { refreshes: ['review'] }),
    suspend: useRouteMutation(suspendTopic, { refreshes: ['review', 'topics'] }),
    restore: useRouteMutation(restoreTopic, { refreshes: ['review', 'topics'] }),
  };
  const [last, setLast] = useState<{ decision: Decision; topic: ReviewTopic }>();

  async function decide(decision: Decision, reason = '') {
    const request = { params: { id: topic.id }, body: { revision: topic.revision, reason } };
    await mutations[decision].mutateAsync(request);
    setLast({ decision, topic });
  }

  return {
    decide,
    made: last?.topic === topic ? last.decision : undefined,
    isDeciding: Object.values(mutations).some(({ isPending }) => isPending),
  };
}
