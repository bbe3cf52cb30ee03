import { createReport, NewReport, type ReportReason } from '@multipush/contract/review';
import { useRouteMutation } from '../api/queries.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';

/** The form holds an optional note. `report` sends it with a reason, in one tap. */
export function useReportForm(subject: Pick<NewReport, 'topicId' | 'messageId'>) {
  const form = useSchemaForm(NewReport.pick({ note: true }), { defaultValues: { note: '' } });
  const { mutateAsync } = useRouteMutation(createReport, { refreshes: ['topics'] });

  const report = (reason: ReportReason, onReported: () => void) =>
    form.submit(async ({ note }) => {
      await mutateAsync({ body: { ...subject, reason, note } });
      onReported();
    })();

  return { form, report };
}
