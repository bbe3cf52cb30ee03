import { useTokenWords } from '@multipush/client/sending/token-words';
import { useTokens } from '@multipush/client/sending/use-tokens';
import { type ShownTool, useFirstMessage, useTools } from '@multipush/client/tools/use-tools';
import { useToolWords } from '@multipush/client/tools/words';
import type { SendToken } from '@multipush/contract/tokens';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { type ScreenProps, useAppNavigation } from '../../../navigation/routes.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { CodeBlock } from '../../../ui/CodeBlock.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { Fieldset } from '../../../ui/Fieldset.tsx';
import { Group } from '../../../ui/Group.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { QueryState } from '../../../ui/QueryState.tsx';
import { Row } from '../../../ui/Row.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { SearchField } from '../../../ui/SearchField.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useCopy } from '../../../ui/useCopy.ts';

const progressIcons = { waiting: Clock, arrived: CircleCheck, stuck: TriangleAlert };

export function ConnectToolScreen({ route: { params } }: ScreenProps<'ConnectTool'>) {
  const t = useToolWords();
  const gone = useTokenWords()('gone');
  const query = useTokens();
  const token = query.data?.find(({ id }) => id === params.tokenId);
  if (token) return params.toolId ? <Setup token={token} toolId={params.toolId} /> : <Choice token={token} />;
  return (
    <Screen title={t('title')}>
      <QueryState query={query}>{() => <EmptyState icon={KeyRound} tone="neutral" title={gone} />}</QueryState>
    </Screen>
  );
}

function Choice({ token }: { token: SendToken }) {
  const t = useToolWords();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const query = useTools(token, search);
  const open = (toolId: string) => navigation.push('ConnectTool', { tokenId: token.id, toolId });
  return (
    <Screen title={t('title')}>
      <SearchField label={t('search')} value={search} onChange={setSearch} />
      <QueryState query={query} empty={{ icon: SearchX, tone: 'neutral', title: t('noMatch'), hint: t('noMatchHint') }}>
        {(groups) =>
          groups.map((group) => (
            <Group key={group.name} title={group.name}>
              {group.tools.map(({ id, name, also }) => (
                <Row key={id} title={name} subtitle={also} onPress={() => open(id)} />
              ))}
            </Group>
          ))
        }
      </QueryState>
    </Screen>
  );
}

function Setup({ token, toolId }: { token: SendToken; toolId: string }) {
  const t = useToolWords();
  const navigation = useAppNavigation();
  const query = useTools(token);
  const tool = query.data?.flatMap(({ tools }) => tools).find(({ id }) => id === toolId);
  const { state, messageId, ...progress } = useFirstMessage(token);
  const view = messageId
    ? { label: t('view'), onPress: () => navigation.navigate('DeliveryDetail', { messageId }) }
    : undefined;
  return (
    <Screen
      title={tool?.name ?? t('title')}
      footer={<Banner {...progress} icon={progressIcons[state]} action={view} />}
    >
      <QueryState query={{ ...query, data: tool }}>
        {({ steps, settings }) => (
          <Group padded footer={t('copyHint', { name: token.name })}>
            <Text>{steps}</Text>
            {settings.map((setting) => (
              <Setting key={setting.label} {...setting} />
            ))}
          </Group>
        )}
      </QueryState>
    </Screen>
  );
}

function Setting({ label, shown, toCopy }: ShownTool['settings'][number]) {
  const t = useToolWords();
  const copy = useCopy();
  const button = (
    <IconButton icon={Copy} label={t('copy', { label })} disabled={!toCopy} onPress={() => toCopy && copy(toCopy)} />
  );
  return (
    <Fieldset label={label}>
      <CodeBlock wrap={!shown.includes('\n')} trailing={button}>
        {shown}
      </CodeBlock>
    </Fieldset>
  );
}
