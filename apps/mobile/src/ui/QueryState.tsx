import { type QueryStatus, useQueryFailure } from '@multipush/client/api/use-query-failure';
import { useCommonWords } from '@multipush/client/i18n/common';
import { space } from '@multipush/client/theme';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Banner } from './Banner.tsx';
import { EmptyState, type EmptyStateProps } from './EmptyState.tsx';
import { useColors } from './theme.ts';

const icons = { offline: WifiOff, failed: CloudAlert };

interface Props<Data> {
  query: QueryStatus & { data: Data | undefined };
  /** Shown in place of the children when the data is an empty list. */
  empty?: EmptyStateProps;
  /** The children run from edge to edge, and so does the banner above them. */
  flush?: boolean;
  children: (data: Data) => ReactNode;
}

const isEmptyList = (data: unknown) => Array.isArray(data) && data.length === 0;

/** Draws a query's loading, offline, error and empty states. A failed refresh never blanks what is being read. */
export function QueryState<Data>({ query, empty, flush, children }: Props<Data>) {
  if (query.data === undefined) return <Awaiting query={query} />;
  return (
    <>
      <StaleBanner query={query} flush={flush} />
      {empty && isEmptyList(query.data) ? <EmptyState {...empty} /> : children(query.data)}
    </>
  );
}

export function Awaiting({ query }: { query: QueryStatus }) {
  const failure = useQueryFailure(query);
  if (!failure) return <Loading />;
  const { kind, tone, title, hint, retry } = failure;
  return <EmptyState icon={icons[kind]} tone={tone} title={title} hint={hint} action={retry} />;
}

/** Says why what is shown may be out of date, if it may be. */
export function StaleBanner({ query, flush }: { query: QueryStatus; flush?: boolean }) {
  const failure = useQueryFailure(query);
  return failure && <Banner flush={flush} icon={icons[failure.kind]} text={failure.summary} action={failure.retry} />;
}

export function Loading() {
  const colors = useColors();
  const common = useCommonWords();
  return (
    <ActivityIndicator
      aria-label={common('loading')}
      color={colors.accent}
      style={{ flexGrow: 1, padding: space.xl }}
    />
  );
}
