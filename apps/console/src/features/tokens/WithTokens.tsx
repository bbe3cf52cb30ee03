import { Button } from '@mantine/core';
import { useTokenWords } from '@multipush/client/sending/token-words';
import { useTokens } from '@multipush/client/sending/use-tokens';
import { useSendingWords } from '@multipush/client/sending/words';
import { useActingWords, useMayChange } from '@multipush/client/teams/acting';
import type { SendToken } from '@multipush/contract/tokens';
import { KeyRound, Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { QueryState } from '../../ui/QueryState.tsx';

/** For a page that sends, which it cannot do once every token is revoked. */
export function WithTokens({ children }: { children: (tokens: SendToken[]) => ReactNode }) {
  const t = useSendingWords();
  const action = (
    <Button component={Link} to="/tokens">
      {useTokenWords()('title')}
    </Button>
  );
  const query = useTokens();
  const actingWords = useActingWords();
  if (!useMayChange()) return <EmptyState icon={Lock} title={actingWords('adminsSend')} />;
  return (
    <QueryState query={query} empty={{ icon: KeyRound, title: t('noToken'), hint: t('noTokenHint'), action }}>
      {children}
    </QueryState>
  );
}
