import { Button, Center, Loader } from '@mantine/core';
import { useOnline } from '@multipush/client/api/use-online';
import { useCommonWords } from '@multipush/client/i18n/common';
import { useErrorText } from '@multipush/client/i18n/errors';
import { CloudAlert, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { Banner } from './Banner.tsx';
import { EmptyState, type EmptyStateProps } from './EmptyState.tsx';

interface Loadable<Data = unknown> {
  data?: Data;
  error: unknown;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Loadable<Data>;
  /** Stands in for an empty list. */
  empty?: EmptyStateProps;
  children: (data: Data) => ReactNode;
}

/** Draws a query's loading, offline, error and empty states. A failed refresh leaves the data in sight. */
export function QueryState<Data>({ query, empty, children }: Props<Data>) {
  const common = useCommonWords();
  const errorText = useErrorText();
  const isOnline = useOnline();
  const { data, error } = query;
  if (data === undefined) return <Awaiting query={query} />;

  const retry = (
    <Button variant="subtle" color="warning" size="compact-sm" onClick={() => query.refetch()}>
      {common('retry')}
    </Button>
  );
  return (
    <>
      {isOnline && Boolean(error) && <Banner flush icon={CloudAlert} text={errorText(error)} action={retry} />}
      {empty && Array.isArray(data) && data.length === 0 ? <EmptyState {...empty} /> : children(data)}
    </>
  );
}

export function Awaiting({ query }: { query: Loadable }) {
  const common = useCommonWords();
  const errorText = useErrorText();
  if (!useOnline()) return <EmptyState icon={WifiOff} title={common('offline')} hint={common('offlineHint')} />;
  if (!query.error) return <Loading />;
  const retry = (
    <Button variant="light" onClick={() => query.refetch()}>
      {common('retry')}
    </Button>
  );
  return (
    <EmptyState
      icon={CloudAlert}
      tone="warning"
      title={common('loadFailed')}
      hint={errorText(query.error)}
      action={retry}
    />
  );
}

export function Loading() {
  return (
    <Center p="xxl">
      <Loader size="sm" role="progressbar" aria-label={useCommonWords()('loading')} />
    </Center>
  );
}
