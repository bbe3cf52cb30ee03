import { Button, Divider, SimpleGrid, Stack, Text } from '@mantine/core';
import { commandsOf } from '@multipush/client/alerting/commands';
import { useHeartbeatWords } from '@multipush/client/alerting/heartbeat-words';
import {
  useDeleteHeartbeat,
  useHeartbeatFacts,
  useHeartbeatStatus,
  useUpdateHeartbeat,
} from '@multipush/client/alerting/use-heartbeats';
import { useOutcome } from '@multipush/client/forms/actions';
import { useCommonWords } from '@multipush/client/i18n/common';
import { IfMayChange, useMayChange } from '@multipush/client/teams/acting';
import type { Heartbeat } from '@multipush/contract/heartbeats';
import { Pause, Pencil, Play, Trash } from 'lucide-react';
import { useNavigate } from 'react-router';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { Detail } from '../../ui/Split.tsx';
import { MoveMenu } from '../teams/MoveMenu.tsx';
import { HeartbeatHistory } from './HeartbeatHistory.tsx';
import { stateIcons } from './stateIcons.ts';

export function HeartbeatPane({ heartbeat, onEdit }: { heartbeat: Heartbeat; onEdit: () => void }) {
  const t = useHeartbeatWords();
  const common = useCommonWords();
  const navigate = useNavigate();
  const { remove, isPending } = useDeleteHeartbeat(heartbeat, () => navigate('/heartbeats', { replace: true }));

  const actions = useMayChange() && (
    <>
      <MoveMenu kind="heartbeat" source={heartbeat} />
      <IconButton icon={Pencil} label={t('editHeartbeat')} onClick={onEdit} />
      <IconButton icon={Trash} label={common('delete')} loading={isPending} onClick={remove} />
    </>
  );
  return (
    <Detail title={heartbeat.name} actions={actions}>
      <Status heartbeat={heartbeat} />
      <HeartbeatHistory heartbeatId={heartbeat.id} />
      <IfMayChange>
        <Section title={t('howToCall')} hint={t('listHint')}>
          {commandsOf(heartbeat).map((command) => (
            <Stack key={command.name} gap="xs">
              <Text size="sm" fw={600}>
                {t(command.name)}
              </Text>
              <CodeBlock code={command.code}>
                <CopyButton label={t('copyOf', { name: t(command.name) })} text={command.code} />
              </CodeBlock>
              <Text size="sm" c="dimmed">
                {t(`${command.name}Hint`)}
              </Text>
            </Stack>
          ))}
        </Section>
      </IfMayChange>
    </Detail>
  );
}

function Status({ heartbeat }: { heartbeat: Heartbeat }) {
  const t = useHeartbeatWords();
  const tell = useOutcome();
  const update = useUpdateHeartbeat();
  const { state, tone, label, hint } = useHeartbeatStatus(heartbeat);
  const facts = useHeartbeatFacts(heartbeat);
  const isPaused = state === 'paused';

  const toggle = useMayChange() && (
    <Button
      variant={isPaused ? 'filled' : 'default'}
      leftSection={isPaused ? <Play size={15} /> : <Pause size={15} />}
      loading={update.isPending}
      onClick={() => tell(update.mutateAsync({ params: { id: heartbeat.id }, body: { paused: !isPaused } }))}
    >
      {t(isPaused ? 'resume' : 'pause')}
    </Button>
  );
  const title = (
    <Text role="status" inherit c={tone} fw={600}>
      {label}
    </Text>
  );
  return (
    <Section flush>
      <Row
        leading={<IconTile icon={stateIcons[state]} tone={tone} />}
        title={title}
        subtitle={hint}
        trailing={toggle}
      />
      <Divider />
      <SimpleGrid component="dl" cols={{ base: 2, lg: 3 }} m={0} p="lg">
        {facts.map((fact) => (
          <div key={fact.label}>
            <Text component="dt" size="xs" c="dimmed">
              {fact.label}
            </Text>
            {/* A Chinese date would otherwise break before its last character. */}
            <Text component="dd" size="sm" ff={fact.isCode ? 'monospace' : undefined} style={{ wordBreak: 'keep-all' }}>
              {fact.value}
            </Text>
          </div>
        ))}
      </SimpleGrid>
    </Section>
  );
}
