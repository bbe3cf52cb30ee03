import { Stack, Tabs } from '@mantine/core';
import { useReviewWords } from '@multipush/client/review/words';
import { useReviewQueue } from '@multipush/client/review/use-review';
import { Navigate, useNavigate, useParams } from 'react-router';
import { useUser } from '../../state/session.ts';
import { Count } from '../../ui/Count.tsx';
import { Page } from '../../ui/Page.tsx';
import { AllTopics } from './AllTopics.tsx';
import { DecisionLog } from './DecisionLog.tsx';
import { Queue } from './Queue.tsx';
import { Reports } from './Reports.tsx';

export const ReviewPage = () => (useUser().isReviewer ? <BackOffice /> : <Navigate to="/" replace />);

function BackOffice() {
  const t = useReviewWords();
  const navigate = useNavigate();
  const { tab } = useParams();
  const waiting = useReviewQueue().data;
  const tabs = [
    { name: 'queue', Panel: Queue, count: waiting?.pendingCount },
    { name: 'reports', Panel: Reports, count: waiting?.openReportCount },
    { name: 'topics', Panel: AllTopics, count: 0 },
    { name: 'log', Panel: DecisionLog, count: 0 },
  ] as const;
  const current = tabs.find(({ name }) => name === tab) ?? tabs[0];

  return (
    <Page title={t('title')}>
      <Tabs value={current.name} onChange={(name) => navigate(`/review/${name}`)}>
        <Tabs.List mb="lg">
          {tabs.map(({ name, count }) => (
            <Tabs.Tab
              key={name}
              value={name}
              px={{ base: 'sm', xs: 'md' }}
              rightSection={count ? <Count value={count} /> : null}
            >
              {t(name)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={current.name}>
          <Stack gap="lg">
            <current.Panel />
          </Stack>
        </Tabs.Panel>
      </Tabs>
    </Page>
  );
}
