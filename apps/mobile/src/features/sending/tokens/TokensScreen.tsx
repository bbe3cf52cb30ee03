import { useTokenWords } from '@multipush/client/sending/token-words';
import { useTokenSummary } from '@multipush/client/sending/use-token-summary';
import { useLastUseText, useTokens } from '@multipush/client/sending/use-tokens';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useActingWords, useMayChange } from '@multipush/client/teams/acting';
import type { SendToken } from '@multipush/contract/tokens';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { Group } from '../../../ui/Group.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { QueryState } from '../../../ui/QueryState.tsx';
import { Row } from '../../../ui/Row.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { MoveRow } from '../../teams/MoveRow.tsx';
import { Docs } from './Docs.tsx';
import { Refusals } from './Refusals.tsx';
import { TokenCard } from './TokenCard.tsx';

export function TokensScreen({ route, navigation }: ScreenProps<'Tokens'>) {
  const t = useTokenWords();
  const query = useTokens();
  const chosenId = route.params?.tokenId;
  const token = query.data?.find(({ id }) => !chosenId || id === chosenId);
  const showOthers = { label: t('showOthers'), onPress: () => navigation.setParams({ tokenId: undefined }) };
  const mayChange = useMayChange();
  const add = mayChange ? { label: t('newToken'), onPress: () => navigation.navigate('TokenEditor', {}) } : undefined;

  return (
    <Screen title={t('title')} actions={add && <IconButton icon={Plus} {...add} />}>
      <QueryState query={query} empty={{ icon: KeyRound, title: t('empty'), hint: t('emptyHint'), action: add }}>
        {(tokens) =>
          !mayChange ? (
            <TokenList tokens={tokens} />
          ) : token ? (
            <>
              <TokenCard
                key={token.id}
                tokens={tokens}
                token={token}
                onChoose={(tokenId) => navigation.setParams({ tokenId })}
              />
              <Refusals token={token} />
              <Docs token={token} />
              <MoveRow kind="token" source={token} />
            </>
          ) : (
            <EmptyState icon={KeyRound} tone="neutral" title={t('gone')} action={showOthers} />
          )
        }
      </QueryState>
    </Screen>
  );
}

/** All that a member of a team who is no admin sees. */
function TokenList({ tokens }: { tokens: SendToken[] }) {
  return (
    <Group footer={useActingWords()('adminsOnly')}>
      {tokens.map((token) => (
        <TokenRow key={token.id} token={token} />
      ))}
    </Group>
  );
}

function TokenRow({ token }: { token: SendToken }) {
  return (
    <Row icon={KeyRound} title={token.name} subtitle={[...useTokenSummary(token), useLastUseText(token)].join('\n')} />
  );
}
