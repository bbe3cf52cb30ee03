import {
  approveTopic,
  createReport,
  getReviewPost,
  getReviewQueue,
  listReports,
  listReviewLog,
  listReviewPosts,
  listReviewTopics,
  NewReport,
  rejectTopic,
  type ReportReason,
  type ReportStatus,
  resolveReport,
  restoreTopic,
  suspendTopic,
} from '@multipush/contract/review';
import type { TopicStatus } from '@multipush/contract/topics';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { usePages } from './use-pages.ts';

/** The form holds an optional note. `report` sends it with a reason, in one tap. */
export function useReportForm(subject: Pick<NewReport, 'topicId' | 'messageId'>) {
  const form = useSchemaForm(NewReport.pick({ note: true }), { defaultValues: { note: '' } });
  const { mutateAsync } = useRouteMutation(createReport);

  const report = (reason: ReportReason, onReported: () => void) =>
    form.submit(async ({ note }) => {
      await mutateAsync({ body: { ...subject, reason, note } });
      onReported();
    })();

  return { form, report };
}

export const useReviewQueue = () => useRouteQuery('review', getReviewQueue, {});

export const useReviewTopics = (query: { status?: TopicStatus; search?: string }) =>
  usePages('review', listReviewTopics, { query });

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
