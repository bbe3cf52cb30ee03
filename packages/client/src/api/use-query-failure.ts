import { useCommonWords } from '../i18n/common.ts';
import { useErrorText } from '../i18n/errors.ts';
import { useOnline } from './use-online.ts';

export interface QueryStatus {
  error: unknown;
  refetch: () => unknown;
}

interface QueryFailure {
  kind: 'offline' | 'failed';
  tone: 'neutral' | 'warning';
  title: string;
  hint: string;
  /** For a banner above data that is already shown. */
  summary: string;
  retry?: { label: string; onPress: () => unknown };
}

/** Says why a query has no data, or none that is fresh, unless all is well. */
export function useQueryFailure(query: QueryStatus): QueryFailure | undefined {
  const common = useCommonWords();
  const errorText = useErrorText();
  if (!useOnline()) {
    const title = common('offline');
    return { kind: 'offline', tone: 'neutral', title, hint: common('offlineHint'), summary: title };
  }
  if (!query.error) return undefined;
  const hint = errorText(query.error);
  const retry = { label: common('retry'), onPress: () => query.refetch() };
  return { kind: 'failed', tone: 'warning', title: common('loadFailed'), hint, summary: hint, retry };
}
