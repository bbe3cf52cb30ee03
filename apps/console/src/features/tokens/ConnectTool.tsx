import { Button, Group, Input, Stack, Text } from '@mantine/core';
import { type ShownTool, useFirstMessage, useTools } from '@multipush/client/tools/use-tools';
import { useToolWords } from '@multipush/client/tools/words';
import type { SendToken } from '@multipush/contract/tokens';
import { ArrowLeft, ChevronRight, Clock, Plug, SearchX } from 'lucide-react';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { Banner } from '../../ui/Banner.tsx';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { Dialog } from '../../ui/Dialog.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { SearchInput } from '../../ui/SearchInput.tsx';
import { Section } from '../../ui/Section.tsx';

export function ConnectTool({ token }: { token: SendToken }) {
  const t = useToolWords();
  const [isOpen, setOpen] = useState(false);
  return (
    <Section flush>
      <Row
        leading={<IconTile icon={Plug} />}
        title={t('title')}
        subtitle={t('examples')}
        trailing={<ChevronRight size={16} />}
        onClick={() => setOpen(true)}
      />
      {isOpen && <ToolDialog token={token} onClose={() => setOpen(false)} />}
    </Section>
  );
}

function ToolDialog({ token, onClose }: { token: SendToken; onClose: () => void }) {
  const t = useToolWords();
  const [search, setSearch] = useState('');
  const [toolId, choose] = useState<string>();
  const query = useTools(token, search);
  const tool = query.data?.flatMap(({ tools }) => tools).find(({ id }) => id === toolId);
  return (
    <Dialog title={tool?.name ?? t('title')} size={680} onClose={onClose}>
      <Stack gap="lg">
        <Group>
          {tool ? (
            <Button
              autoFocus
              size="xs"
              variant="default"
              leftSection={<ArrowLeft size={14} />}
              onClick={() => choose(undefined)}
            >
              {t('allTools')}
            </Button>
          ) : (
            <SearchInput label={t('search')} value={search} onChange={setSearch} />
          )}
        </Group>
        <QueryState query={query} empty={{ icon: SearchX, title: t('noMatch'), hint: t('noMatchHint') }}>
          {(groups) =>
            tool ? (
              <Setup token={token} tool={tool} />
            ) : (
              groups.map((group) => <Choices key={group.name} {...group} onChoose={choose} />)
            )
          }
        </QueryState>
      </Stack>
    </Dialog>
  );
}

function Choices({ name, tools, onChoose }: { name: string; tools: ShownTool[]; onChoose: (id: string) => void }) {
  return (
    <Input.Wrapper role="group" aria-label={name} labelElement="div" label={name}>
      <Group gap="sm">
        {tools.map((tool) => (
          <Button key={tool.id} variant="default" px="md" title={tool.also} onClick={() => onChoose(tool.id)}>
            {tool.name}
          </Button>
        ))}
      </Group>
    </Input.Wrapper>
  );
}

function Setup({ token, tool }: { token: SendToken; tool: ShownTool }) {
  const t = useToolWords();
  const { state, messageId, ...progress } = useFirstMessage(token);
  const navigate = useNavigate();
  const view = messageId ? { label: t('view'), onPress: () => navigate(`/log/${messageId}`) } : undefined;
  return (
    <>
      <Text>{tool.steps}</Text>
      {tool.settings.map(({ label, shown, toCopy }) => (
        <Input.Wrapper key={label} labelElement="div" label={label}>
          <CodeBlock code={shown}>
            <CopyButton label={t('copy', { label })} text={toCopy} />
          </CodeBlock>
        </Input.Wrapper>
      ))}
      <Text size="sm" c="dimmed">
        {t('copyHint', { name: token.name })}
      </Text>
      <Banner {...progress} icon={state === 'waiting' ? Clock : undefined} action={view} />
    </>
  );
}
