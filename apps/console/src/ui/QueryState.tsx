import { Button, Center, Loader } from '@mantine/core';
import { type QueryStatus, useQueryFailure } from '@multipush/client/api/use-query-failure';
import { useCommonWords } from '@multipush/client/i18n/common';
import { CloudAlert, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { Banner } from './Banner.tsx';
import { EmptyState, type EmptyStateProps } from './EmptyState.tsx';

const icons = { offline: WifiOff, failed: CloudAlert };

interface Props<Data> {
  query: QueryStatus & { data?: Data };
  /** Stands in for an empty list. */
  empty?: EmptyStateProps;
  children: (data: Data) => ReactNode;
}

/** Draws a query's loading, offline, error and empty states. A failed refresh leaves the data in sight. */
export function QueryState<Data>({ query, empty, children }: Props<Data>) {
  const { data } = query;
  if (data === undefined) return <Awaiting query={query} />;
  return (
    <>
      <FailureBanner query={query} />
      {empty && Array.isArray(data) && data.length === 0 ? <EmptyState {...empty} /> : children(data)}
    </>
  );
}

/** Being offline is said once, by the shell. */
export function FailureBanner({ query }: { query: QueryStatus }) {
  const { summary, retry } = useQueryFailure(query) ?? {};
  return retry && <Banner flush icon={icons.failed} text={summary} action={retry} />;
}

export function Awaiting({ query }: { query: QueryStatus }) {
  const failure = useQueryFailure(query);
  if (!failure) return <Loading />;
  const { kind, tone, title, hint, retry } = failure;
  const action = retry && (
    <Button variant="light" onClick={retry.onPress}>
      {retry.label}
    </Button>
  );
  return <EmptyState icon={icons[kind]} tone={tone} title={title} hint={hint} action={action} />;
}

export function Loading() {
  return (
    <Center p="xxl">
      <Loader size="sm" role="progressbar" aria-label={useCommonWords()('loading')} />
    </Center>
  );
}
