import { useUser } from '@multipush/client/account/user';
import { useReviewWords } from '@multipush/client/review/words';
import { useReviewQueue } from '@multipush/client/review/use-review';
import { Navigate } from 'react-router';
import { TabbedPage } from '../../ui/TabbedPage.tsx';
import { AllTopics } from './AllTopics.tsx';
import { DecisionLog } from './DecisionLog.tsx';
import { Queue } from './Queue.tsx';
import { Reports } from './Reports.tsx';

export const ReviewPage = () => (useUser().isReviewer ? <BackOffice /> : <Navigate to="/" replace />);

function BackOffice() {
  const t = useReviewWords();
  const waiting = useReviewQueue().data;
  const tabs = [
    { name: 'queue', Panel: Queue, count: waiting?.pendingCount },
    { name: 'reports', Panel: Reports, count: waiting?.openReportCount },
    { name: 'topics', Panel: AllTopics },
    { name: 'log', Panel: DecisionLog },
  ] as const;
  return <TabbedPage title={t('title')} path="/review" tabs={tabs} labelOf={t} />;
}
