import { Button, Group, SegmentedControl, Text } from '@mantine/core';
import { useSchemaForm } from '@multipush/client/forms/use-schema-form';
import { useReviewWords } from '@multipush/client/review/words';
import { useReportWords } from '@multipush/client/topics/report-words';
import type { Held } from '@multipush/client/review/use-held-list';
import { useDecisions, useReports, useResolveReport } from '@multipush/client/review/use-review';
import { ReportStatus, resolveReport, type ReviewReport } from '@multipush/contract/review';
import { Flag, Trash } from 'lucide-react';
import { useState } from 'react';
import { z } from 'zod';
import { TextAreaField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { LoadMore } from '../../ui/LoadMore.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Section } from '../../ui/Section.tsx';
import { Time } from '../../ui/Time.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';
import { useAddressFilter } from '../../ui/useAddressFilter.ts';
import { ReviewPostDialog } from '../topics/PostDialog.tsx';
import { PostRow } from '../topics/PostRow.tsx';
import { TopicBadge } from '../topics/TopicBadge.tsx';
import { TopicSummary } from '../topics/TopicSummary.tsx';
import { HeldList } from './HeldList.tsx';
import { Outcome } from './Outcome.tsx';
import { ReasonDialog } from './ReasonDialog.tsx';

const Filter = z.object({ status: ReportStatus }).partial();

export function Reports() {
  const t = useReviewWords();
  const [{ status = 'open' }, narrow] = useAddressFilter(Filter);
  const query = useReports(status);
  const empty = { icon: Flag, title: t('noReports'), hint: t('noReportsHint') };
  return (
    <>
      <SegmentedControl
        w={220}
        aria-label={t('status')}
        data={ReportStatus.options.map((value) => ({ value, label: t(value) }))}
        value={status}
        onChange={(chosen) => narrow({ status: chosen })}
      />
      <QueryState query={query}>
        {(items) => (
          <HeldList key={status} items={items} versionOf={(report) => report.status} card={ReportCard} empty={empty} />
        )}
      </QueryState>
      <LoadMore query={query} />
    </>
  );
}

function ReportCard({ item, ...held }: Held<ReviewReport>) {
  const { id, reason, note, status, createdAt, reportedText, post } = item;
  const t = useReviewWords();
  const reasonText = useReportWords()(reason);
  const { decide, made } = useDecisions(item.topic);
  const resolution = useResolveReport();
  const topic = made ? ({ ...item.topic, status: 'suspended' } as const) : item.topic;
  const badge = topic.isDeleted ? <ToneBadge icon={Trash}>{t('deleted')}</ToneBadge> : <TopicBadge topic={topic} />;
  const [dialog, show] = useState<'post' | 'suspend' | 'resolve'>();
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
        <TopicSummary topic={reportedText} badges={badge} />
        <Text size="xs" c="dimmed">
          {t('owner', { owner: topic.owner })}
        </Text>
        {post && (
          <Section flush>
            <PostRow post={post} onOpen={() => show('post')} />
          </Section>
        )}
        {status === 'open' && (
          <Group justify="end">
            {resolution.isSuccess || (held.change && !resolution.isPending) ? (
              <Outcome {...held} made={resolution.isSuccess && !dialog ? 'resolve' : undefined} />
            ) : (
              <>
                {topic.status !== 'suspended' && !topic.isDeleted && (
                  <Button variant="subtle" color="danger" onClick={() => show('suspend')}>
                    {t('suspend')}
                  </Button>
                )}
                {/* Takes the focus from Suspend, once that has gone. */}
                <Button key={made} autoFocus={Boolean(made)} onClick={() => show('resolve')}>
                  {t('resolve')}
                </Button>
              </>
            )}
          </Group>
        )}
      </Section>
      {dialog === 'post' && post && <ReviewPostDialog id={post.id} onClose={close} />}
      {dialog === 'suspend' && <ReasonDialog action="suspend" name={topic.name} decide={decide} onClose={close} />}
      {dialog === 'resolve' && (
        <ResolveDialog resolve={(body) => resolution.mutateAsync({ params: { id }, body })} onClose={close} />
      )}
    </article>
  );
}

interface ResolveProps {
  resolve: (body: { note?: string }) => Promise<void>;
  onClose: () => void;
}

function ResolveDialog({ resolve, onClose }: ResolveProps) {
  const t = useReviewWords();
  const form = useSchemaForm(resolveReport.body, { defaultValues: { note: '' } });
  const submit = form.submit((body) => resolve(body).then(onClose));
  return (
    <FormDialog title={t('resolveTitle')} form={form} submitLabel={t('resolve')} onSubmit={submit} onClose={onClose}>
      <TextAreaField control={form.control} name="note" label={t('note')} description={t('noteHint')} data-autofocus />
    </FormDialog>
  );
}
