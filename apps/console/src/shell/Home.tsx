import { useInboxList } from '@multipush/client/inbox/use-inbox-list';
import { Navigate } from 'react-router';
import { Awaiting } from '../ui/QueryState.tsx';

export function Home() {
  const inbox = useInboxList({ filter: 'all' });
  if (!inbox.data) return <Awaiting query={inbox} />;
  return <Navigate to={inbox.data.length > 0 ? '/inbox' : '/start'} replace />;
}
