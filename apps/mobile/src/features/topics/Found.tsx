import { hasCode } from '@multipush/client/api/api-error';
import { useErrorText } from '@multipush/client/i18n/errors';
import { useTopicWords } from '@multipush/client/topics/words';
import type { UseQueryResult } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Screen } from '../../ui/Screen.tsx';

interface Props<Data> {
  title: string;
  query: UseQueryResult<Data>;
  /** The whole screen. */
  children: (data: Data) => ReactNode;
}

/** Stands in for the screen of a topic or a post until that has loaded, and once it is deleted or hidden. */
export function Found<Data>({ title, query, children }: Props<Data>) {
  const t = useTopicWords();
  const errorText = useErrorText();
  const isGone = hasCode(query.error, 'topic_not_found', 'post_not_found');
  if (query.data && !isGone) return children(query.data);
  return (
    <Screen title={title}>
      {isGone ? (
        <EmptyState icon={EyeOff} tone="neutral" title={t('gone')} hint={errorText(query.error)} />
      ) : (
        <QueryState query={query}>{children}</QueryState>
      )}
    </Screen>
  );
}
