import { useCallWords } from '@multipush/client/alerting/call-words';
import { type ShownCall, useCallHistory, useCallOutput } from '@multipush/client/alerting/use-calls';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { Button } from '../../../ui/Button.tsx';
import { CodeBlock } from '../../../ui/CodeBlock.tsx';
import { Group } from '../../../ui/Group.tsx';
import { QueryState } from '../../../ui/QueryState.tsx';
import { Row } from '../../../ui/Row.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useCopy } from '../../../ui/useCopy.ts';
import { Durations } from './Durations.tsx';
import { callIcons } from './stateIcons.ts';

export function History({ heartbeatId }: { heartbeatId: string }) {
  const t = useCallWords();
  const { query, rows, hint, chart, showAll } = useCallHistory(heartbeatId);
  const [opened, open] = useState<ShownCall>();
  // Once there is something to show, the screen's own banner says if it is out of date.
  if (!query.data) return <QueryState query={query}>{() => null}</QueryState>;
  if (rows.length === 0) return null;
  return (
    <>
      {chart && <Durations chart={chart} />}
      <Group title={t('history')} footer={hint}>
        {rows.map((call) => (
          <Row
            key={call.number}
            icon={callIcons[call.kind]}
            tone={call.tone}
            title={call.title}
            subtitle={call.details}
            onPress={call.lastLine ? () => open(call) : undefined}
          >
            {call.lastLine ? (
              <Text variant="secondary" mono numberOfLines={1}>
                {call.lastLine}
              </Text>
            ) : null}
          </Row>
        ))}
        {showAll && (
          <Row icon={ChevronDown} tone="neutral" chevron={false} title={showAll.label} onPress={showAll.onPress} />
        )}
      </Group>
      {opened && <OutputSheet call={opened} onClose={() => open(undefined)} />}
    </>
  );
}

function OutputSheet({ call, onClose }: { call: ShownCall; onClose: () => void }) {
  const t = useCallWords();
  const copy = useCopy();
  const query = useCallOutput(call);
  return (
    <Sheet padded title={call.title} onClose={onClose}>
      <Text variant="secondary" color="muted">
        {call.details}
      </Text>
      <QueryState query={query}>
        {(output) => (
          <>
            <CodeBlock wrap>{output}</CodeBlock>
            <Button variant="neutral" icon={Copy} label={t('copyOutput')} onPress={() => copy(output)} />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
