import { commandsOf } from '@multipush/client/alerting/commands';
import { useHeartbeatWords } from '@multipush/client/alerting/heartbeat-words';
import type { Heartbeat } from '@multipush/contract/heartbeats';
import Copy from 'lucide-react-native/icons/copy';
import { CodeBlock } from '../../../ui/CodeBlock.tsx';
import { Fieldset } from '../../../ui/Fieldset.tsx';
import { Group } from '../../../ui/Group.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { useCopy } from '../../../ui/useCopy.ts';

export function Commands({ heartbeat }: { heartbeat: Heartbeat }) {
  const t = useHeartbeatWords();
  const copy = useCopy();
  return (
    <Group padded title={t('howToCall')}>
      {commandsOf(heartbeat).map(({ name, code }) => (
        <Fieldset key={name} label={t(name)} hint={t(`${name}Hint`)}>
          <CodeBlock
            wrap
            trailing={<IconButton icon={Copy} label={t('copyOf', { name: t(name) })} onPress={() => copy(code)} />}
          >
            {code}
          </CodeBlock>
        </Fieldset>
      ))}
    </Group>
  );
}
