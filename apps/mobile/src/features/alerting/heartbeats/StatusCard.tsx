import { useHeartbeatWords } from '@multipush/client/alerting/heartbeat-words';
import { useHeartbeatFacts, useHeartbeatStatus, useUpdateHeartbeat } from '@multipush/client/alerting/use-heartbeats';
import { useErrorText } from '@multipush/client/i18n/errors';
import { IfMayChange } from '@multipush/client/teams/acting';
import type { Heartbeat } from '@multipush/contract/heartbeats';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { Button } from '../../../ui/Button.tsx';
import { Divider } from '../../../ui/Divider.tsx';
import { ErrorText } from '../../../ui/ErrorText.tsx';
import { Group } from '../../../ui/Group.tsx';
import { inkOf } from '../../../ui/Icon.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { stateIcons } from './stateIcons.ts';

export function StatusCard({ heartbeat }: { heartbeat: Heartbeat }) {
  const t = useHeartbeatWords();
  const errorText = useErrorText();
  const { state, tone, label, hint } = useHeartbeatStatus(heartbeat);
  const facts = useHeartbeatFacts(heartbeat);
  const update = useUpdateHeartbeat();
  const isPaused = state === 'paused';

  return (
    <Group padded>
      <Text role="heading" aria-level={2} variant="heading" selectable>
        {heartbeat.name}
      </Text>
      <Stack role="status" row gap="md" align="flex-start">
        <IconTile icon={stateIcons[state]} tone={tone} />
        <Stack grow style={{ marginTop: -2 }}>
          <Text strong color={inkOf(tone)}>
            {label}
          </Text>
          <Text variant="secondary" color="muted">
            {hint}
          </Text>
        </Stack>
      </Stack>
      <Divider inset="none" />
      <Stack role="list" gap="sm">
        {facts.map((fact) => (
          <Stack key={fact.label} role="listitem" row gap="lg" align="baseline">
            <Text variant="secondary" color="muted">
              {fact.label}
            </Text>
            <Text variant="secondary" tabular mono={fact.isCode} style={{ flex: 1, minWidth: 0, textAlign: 'right' }}>
              {fact.value}
            </Text>
          </Stack>
        ))}
      </Stack>
      <ErrorText>{update.error && errorText(update.error)}</ErrorText>
      <IfMayChange>
        <Button
          variant={isPaused ? 'primary' : 'neutral'}
          icon={isPaused ? Play : Pause}
          label={t(isPaused ? 'resume' : 'pause')}
          busy={update.isPending}
          onPress={() => update.mutate({ params: { id: heartbeat.id }, body: { paused: !isPaused } })}
        />
      </IfMayChange>
    </Group>
  );
}
