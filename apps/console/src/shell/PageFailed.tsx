import { useWindowEvent } from '@mantine/hooks';
import { useRouteError } from 'react-router';
import { Awaiting } from '../ui/QueryState.tsx';

const reload = () => location.reload();

/** A page's code may be out of reach, or gone after an upgrade. Browsers fetch it again only on a reload. */
export function PageFailed() {
  useWindowEvent('online', reload);
  return <Awaiting query={{ error: useRouteError(), refetch: reload }} />;
}
