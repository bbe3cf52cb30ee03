import { useKeyRow, useKeys } from '@multipush/client/api-keys/use-keys';
import { useKeyWords } from '@multipush/client/api-keys/words';
import { space } from '@multipush/client/theme';
import type { ApiKey } from '@multipush/contract/api-keys';
import KeySquare from 'lucide-react-native/icons/key-square';
import Plus from 'lucide-react-native/icons/plus';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Group } from '../../ui/Group.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Stack } from '../../ui/Stack.tsx';

export function ApiKeysScreen({ navigation }: ScreenProps<'ApiKeys'>) {
  const t = useKeyWords();
  const keys = useKeys();
  const footer = <Button icon={Plus} label={t('newKey')} onPress={() => navigation.navigate('NewApiKey')} />;
  return (
    <Screen title={t('title')} onRefresh={keys.refetch} footer={footer}>
      <QueryState query={keys} empty={{ icon: KeySquare, title: t('empty'), hint: t('hint') }}>
        {(items) => (
          <Group footer={t('hint')}>
            {items.map((each) => (
              <KeyRow key={each.id} {...each} />
            ))}
          </Group>
        )}
      </QueryState>
    </Screen>
  );
}

function KeyRow(apiKey: ApiKey) {
  const { name } = apiKey;
  const t = useKeyWords();
  const { facts, lastUse, revoke, isRevoking } = useKeyRow(apiKey);
  const revoker = (
    <Stack style={{ marginStart: -space.md, marginEnd: -space.lg }}>
      <Button
        variant="plain"
        label={t('revoke')}
        aria-label={t('revokeKey', { name })}
        busy={isRevoking}
        onPress={revoke}
      />
    </Stack>
  );
  return <Row icon={KeySquare} title={name} subtitle={`${facts}\n${lastUse}`} trailing={revoker} />;
}
