import { useTokenWords } from '@multipush/client/sending/token-words';
import { useTokens } from '@multipush/client/sending/use-tokens';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { QueryState } from '../../../ui/QueryState.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { Docs } from './Docs.tsx';
import { TokenCard } from './TokenCard.tsx';

export function TokensScreen({ route, navigation }: ScreenProps<'Tokens'>) {
  const t = useTokenWords();
  const query = useTokens();
  const chosenId = route.params?.tokenId;
  const token = query.data?.find(({ id }) => !chosenId || id === chosenId);
  const showOthers = { label: t('showOthers'), onPress: () => navigation.setParams({ tokenId: undefined }) };
  const add = { label: t('newToken'), onPress: () => navigation.navigate('TokenEditor', {}) };

  return (
    <Screen title={t('title')} actions={<IconButton icon={Plus} {...add} />}>
      <QueryState query={query} empty={{ icon: KeyRound, title: t('empty'), hint: t('emptyHint'), action: add }}>
        {(tokens) =>
          token ? (
            <>
              <TokenCard
                key={token.id}
                tokens={tokens}
                token={token}
                onChoose={(tokenId) => navigation.setParams({ tokenId })}
              />
              <Docs token={token} />
            </>
          ) : (
            <EmptyState icon={KeyRound} tone="neutral" title={t('gone')} action={showOthers} />
          )
        }
      </QueryState>
    </Screen>
  );
}
