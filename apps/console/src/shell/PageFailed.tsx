import { useWindowEvent } from '@mantine/hooks';
import { ApiError } from '@multipush/client/api/api-error';
import { useRouteError } from 'react-router';
import { Awaiting } from '../ui/QueryState.tsx';

const reload = () => location.reload();

/** A page's code may be out of reach, or gone after an upgrade. Browsers fetch it again only on a reload. */
export function PageFailed() {
  useWindowEvent('online', reload);
  const error = useRouteError() ?? new ApiError({ code: 'network', message: 'the page did not load' });
  return <Awaiting query={{ error, refetch: reload }} />;
}
