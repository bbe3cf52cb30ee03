import { useInbox } from '@multipush/client/inbox/context';
import { Navigate, useNavigation } from 'react-router';
import { useStore } from 'zustand';
import { Awaiting } from '../ui/QueryState.tsx';

export function Home() {
  const { store, sync } = useInbox();
  const { items, error } = useStore(store);
  const isLeaving = useNavigation().state !== 'idle';
  if (!items) return <Awaiting query={{ error, refetch: sync }} />;
  // A page that the user has chosen meanwhile is still loading.
  if (isLeaving) return null;
  return <Navigate to={items.length > 0 ? '/inbox' : '/start'} replace />;
}
