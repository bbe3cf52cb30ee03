import { useReviewQueue } from '@multipush/client/review/use-review';
import { Count } from '../../ui/Count.tsx';

export default function WaitingCount() {
  const { data } = useReviewQueue();
  return <Count value={data && data.pendingCount + data.openReportCount} />;
}
