import { Button } from '@mantine/core';
import { useTokenWords } from '@multipush/client/sending/token-words';
import { useTokenSummary } from '@multipush/client/sending/use-token-summary';
import { useLastUseText, useTokens } from '@multipush/client/sending/use-tokens';
import { useMayChange } from '@multipush/client/teams/acting';
import type { SendToken } from '@multipush/contract/tokens';
import { KeyRound, Plus } from 'lucide-react';
import { useState } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Detail, Split } from '../../ui/Split.tsx';
import { useCurrent } from '../../ui/useCurrent.ts';
import { TokenDialog } from './TokenDialog.tsx';
import { TokenPane } from './TokenPane.tsx';

export function TokensPage() {
  const t = useTokenWords();
  const query = useTokens();
  const [editing, edit] = useState<{ token?: SendToken }>();
  const { current, isGone } = useCurrent(query.data);
  return (
    <>
      <Split
        title={t('title')}
        actions={
          useMayChange() && (
            <Button variant="light" px="md" leftSection={<Plus size={16} />} onClick={() => edit({})}>
              {t('newToken')}
            </Button>
          )
        }
        list={
          <QueryState query={query} empty={{ icon: KeyRound, title: t('empty'), hint: t('emptyHint') }}>
            {(tokens) => tokens.map((token) => <TokenRow key={token.id} token={token} isCurrent={token === current} />)}
          </QueryState>
        }
      >
        {current && <TokenPane key={current.id} token={current} onEdit={() => edit({ token: current })} />}
        {isGone && (
          <Detail>
            <EmptyState icon={KeyRound} title={t('gone')} />
          </Detail>
        )}
      </Split>
      {editing && <TokenDialog {...editing} onClose={() => edit(undefined)} />}
    </>
  );
}

function TokenRow({ token, isCurrent }: { token: SendToken; isCurrent: boolean }) {
  return (
    <Row
      to={`/tokens/${token.id}`}
      isCurrent={isCurrent}
      leading={<IconTile icon={KeyRound} />}
      title={token.name}
      subtitle={
        <>
          <div>{useTokenSummary(token).join(' · ')}</div>
          {useLastUseText(token)}
        </>
      }
    />
  );
}
