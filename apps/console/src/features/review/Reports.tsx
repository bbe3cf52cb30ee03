import { Button, Group, SegmentedControl, Text } from '@mantine/core';
import { useSchemaForm } from '@multipush/client/forms/use-schema-form';
import { useReviewWords } from '@multipush/client/review/words';
import { useReportWords } from '@multipush/client/topics/report-words';
import { useReports, useReviewActions } from '@multipush/client/review/use-review';
import { ReportStatus, resolveReport, type ReviewReport } from '@multipush/contract/review';
import { Flag } from 'lucide-react';
import { useState } from 'react';
import { TextAreaField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { LoadMore } from '../../ui/LoadMore.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Section } from '../../ui/Section.tsx';
import { Time } from '../../ui/Time.tsx';
import { toast } from '../../ui/toast.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';
import { ReviewPostDialog } from '../topics/PostDialog.tsx';
import { PostRow } from '../topics/PostRow.tsx';
import { TopicBadge } from '../topics/TopicBadge.tsx';
import { TopicSummary } from '../topics/TopicSummary.tsx';
import { RefuseButton } from './RefuseButton.tsx';

export function Reports() {
  const t = useReviewWords();
  const [status, setStatus] = useState<ReportStatus>('open');
  const query = useReports(status);
  return (
    <>
      <SegmentedControl
        w={220}
        aria-label={t('status')}
        data={ReportStatus.options.map((value) => ({ value, label: t(value) }))}
        value={status}
        onChange={setStatus}
      />
      <QueryState query={query} empty={{ icon: Flag, title: t('noReports'), hint: t('noReportsHint') }}>
        {(reports) => reports.map((report) => <ReportCard key={report.id} {...report} />)}
      </QueryState>
      <LoadMore query={query} />
    </>
  );
}

function ReportCard({ id, reason, note, status, createdAt, topic, reportedText, post }: ReviewReport) {
  const t = useReviewWords();
  const reasonText = useReportWords()(reason);
  const [dialog, show] = useState<'post' | 'resolve'>();
  const close = () => show(undefined);
  return (
    <article aria-label={`${reasonText}: ${reportedText.name}`}>
      <Section>
        <div>
          <Group justify="space-between">
            <ToneBadge tone={status === 'open' ? 'warning' : 'neutral'} icon={Flag}>
              {reasonText}
            </ToneBadge>
            <Time at={createdAt} as="full" />
          </Group>
          {note && (
            <Text component="q" display="block" fz={14} mt="sm" style={{ whiteSpace: 'pre-line' }}>
              {note}
            </Text>
          )}
        </div>
        <TopicSummary topic={reportedText} badges={<TopicBadge topic={topic} />} />
        {post && (
          <Section flush>
            <PostRow post={post} onOpen={() => show('post')} />
          </Section>
        )}
        {status === 'open' && (
          <Group justify="end">
            {topic.status !== 'suspended' && <RefuseButton action="suspend" topic={topic} />}
            <Button onClick={() => show('resolve')}>{t('resolve')}</Button>
          </Group>
        )}
      </Section>
      {dialog === 'post' && post && <ReviewPostDialog id={post.id} onClose={close} />}
      {dialog === 'resolve' && <ResolveDialog id={id} onClose={close} />}
    </article>
  );
}

function ResolveDialog({ id, onClose }: { id: string; onClose: () => void }) {
  const t = useReviewWords();
  const { resolve } = useReviewActions();
  const form = useSchemaForm(resolveReport.body, { defaultValues: { note: '' } });
  const submit = form.submit(async (body) => {
    await resolve.mutateAsync({ params: { id }, body });
    toast(t('resolveDone'));
    onClose();
  });
  return (
    <FormDialog title={t('resolveTitle')} form={form} submitLabel={t('resolve')} onSubmit={submit} onClose={onClose}>
      <TextAreaField control={form.control} name="note" label={t('note')} description={t('noteHint')} data-autofocus />
    </FormDialog>
  );
}
