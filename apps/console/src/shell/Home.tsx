import { useInboxList } from '@multipush/client/inbox/use-inbox-list';
import { Navigate, useNavigation } from 'react-router';
import { Awaiting } from '../ui/QueryState.tsx';

export function Home() {
  const inbox = useInboxList({ filter: 'all' });
  const isLeaving = useNavigation().state !== 'idle';
  if (!inbox.data) return <Awaiting query={inbox} />;
  // A page that the user has chosen meanwhile is still loading.
  if (isLeaving) return null;
  return <Navigate to={inbox.data.length > 0 ? '/inbox' : '/start'} replace />;
}
