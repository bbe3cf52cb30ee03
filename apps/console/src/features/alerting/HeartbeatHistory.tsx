import { Button, Group, Stack, Text } from '@mantine/core';
import { useCallWords } from '@multipush/client/alerting/call-words';
import {
  type DurationChart,
  type ShownCall,
  useCallHistory,
  useCallOutput,
} from '@multipush/client/alerting/use-calls';
import { X } from 'lucide-react';
import { useState } from 'react';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { Dialog } from '../../ui/Dialog.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import classes from './HeartbeatHistory.module.css';
import { callIcons } from './stateIcons.ts';

export function HeartbeatHistory({ heartbeatId }: { heartbeatId: string }) {
  const t = useCallWords();
  const { query, rows, hint, chart, showAll } = useCallHistory(heartbeatId);
  const [opened, open] = useState<ShownCall>();
  const more = showAll && (
    <Button variant="subtle" size="compact-sm" onClick={showAll.onPress}>
      {showAll.label}
    </Button>
  );
  const calls = rows.length > 0 && (
    <Section flush title={t('history')} hint={hint} actions={more}>
      {rows.map((call) => (
        <Row
          key={call.number}
          leading={<IconTile icon={callIcons[call.kind]} tone={call.tone} />}
          title={call.title}
          subtitle={call.details}
          onClick={call.lastLine ? () => open(call) : undefined}
        >
          <Text size="sm" ff="monospace" truncate>
            {call.lastLine}
          </Text>
        </Row>
      ))}
    </Section>
  );
  return (
    <>
      {chart && <Durations chart={chart} />}
      <QueryState query={query}>{() => calls}</QueryState>
      {opened && <OutputDialog call={opened} onClose={() => open(undefined)} />}
    </>
  );
}

function Durations({ chart: { bars, median, longest, from, to } }: { chart: DurationChart }) {
  const summary = (
    <Text size="sm" c="dimmed">
      {median} · {longest}
    </Text>
  );
  return (
    <Section title={useCallWords()('durations')} actions={summary}>
      <div>
        <div className={classes.plot}>
          {bars.map(({ number, label, hasFailed, share }) => (
            <div key={number} role="img" aria-label={label} title={label} data-failed={hasFailed}>
              {hasFailed && <X size={12} />}
              <div className={classes.bar} style={{ height: Math.max(3, share * 100) }} />
            </div>
          ))}
        </div>
        <Group justify="space-between" mt="xs" fz="xs" c="dimmed">
          <span>{from}</span>
          <span>{to}</span>
        </Group>
      </div>
    </Section>
  );
}

function OutputDialog({ call, onClose }: { call: ShownCall; onClose: () => void }) {
  const t = useCallWords();
  const query = useCallOutput(call);
  return (
    <Dialog title={call.title} size={760} onClose={onClose}>
      <Stack gap="sm">
        <Text size="sm" c="dimmed">
          {call.details}
        </Text>
        <QueryState query={query}>
          {(output) => (
            <CodeBlock wraps code={output}>
              <CopyButton label={t('copyOutput')} text={output} />
            </CodeBlock>
          )}
        </QueryState>
      </Stack>
    </Dialog>
  );
}
