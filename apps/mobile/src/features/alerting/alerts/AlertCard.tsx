import { useAlertWords } from '@multipush/client/alerting/alert-words';
import { useAlertActions, useAlertLook, useAlertOf, useTeamToHandIn } from '@multipush/client/alerting/use-alert';
import { useOpenAlerts } from '@multipush/client/alerting/use-open-alerts';
import { useAlertStory } from '@multipush/client/sending/use-timeline';
import { radius, space } from '@multipush/client/theme';
import type { InboxItem } from '@multipush/contract/inbox';
import type { AlertStatus } from '@multipush/contract/message';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { Button } from '../../../ui/Button.tsx';
import { inkOf } from '../../../ui/Icon.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { QueryState } from '../../../ui/QueryState.tsx';
import { Menu, Sheet } from '../../../ui/Sheet.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { makeStyles } from '../../../ui/theme.ts';
import { Timeline } from '../../sending/deliveries/Timeline.tsx';
import { HandOverSheet } from '../../teams/HandOverSheet.tsx';
import { alertIcons } from './AlertBadge.tsx';

export function MessageAlert({ message }: { message: InboxItem }) {
  const alert = useAlertOf(message);
  return alert && <AlertCard alert={alert} messageId={message.id} team={message.team} />;
}

/** An alert that must be acknowledged outlives the deletion of its message. */
export function DeletedMessageAlert({ messageId }: { messageId: string }) {
  const alert = useOpenAlerts().items.find((open) => open.messageId === messageId);
  return alert && <AlertCard alert={alert} messageId={messageId} team={alert.team} />;
}

interface Props {
  alert: AlertStatus;
  messageId: string;
  team: InboxItem['team'];
}

function AlertCard({ alert, messageId, team }: Props) {
  const t = useAlertWords();
  const { state, tone, label, note, started, next } = useAlertLook(alert);
  const [showsTimeline, setShowsTimeline] = useState(false);
  const styles = useStyles();
  return (
    <Stack role="region" aria-label={t('alert')} gap="md" style={styles.card}>
      <Stack row gap="md">
        <IconTile icon={alertIcons[state]} tone={tone} />
        <Stack grow>
          <Text strong color={inkOf(tone)} aria-live="polite">
            {label}
          </Text>
          {[started, next].filter(Boolean).map((line) => (
            <Text key={line} variant="secondary" color="muted" tabular>
              {line}
            </Text>
          ))}
        </Stack>
        <IconButton icon={ScrollText} label={t('timeline')} onPress={() => setShowsTimeline(true)} />
      </Stack>
      {note ? <Text selectable>{note}</Text> : null}
      {state !== 'resolved' && <Actions alert={alert} messageId={messageId} team={team} />}
      {showsTimeline && <TimelineSheet messageId={messageId} onClose={() => setShowsTimeline(false)} />}
    </Stack>
  );
}

function Actions({ alert, messageId, team: badge }: Props) {
  const t = useAlertWords();
  const team = useTeamToHandIn(badge);
  const [isHanding, setHanding] = useState(false);
  const { isOffline, acknowledge, snoozes, resolve, ...progress } = useAlertActions(messageId);
  const [isChoosing, setChoosing] = useState(false);
  const lesser = { grow: true, variant: 'secondary', disabled: isOffline } as const;
  return (
    <Stack gap="sm">
      {alert.state === 'firing' && (
        <Button label={t('acknowledge')} disabled={isOffline} busy={progress.isAcknowledging} onPress={acknowledge} />
      )}
      <Stack row gap="sm" align="stretch">
        <Button {...lesser} label={t('snooze')} busy={progress.isSnoozing} onPress={() => setChoosing(true)} />
        <Button {...lesser} label={t('resolve')} busy={progress.isResolving} onPress={resolve} />
      </Stack>
      {team && (
        <Button variant="secondary" label={t('handOver')} disabled={isOffline} onPress={() => setHanding(true)} />
      )}
      {team && isHanding && <HandOverSheet team={team} messageId={messageId} onClose={() => setHanding(false)} />}
      {isOffline && (
        <Text variant="secondary" color="warning">
          {t('offline')}
        </Text>
      )}
      {isChoosing && (
        <Menu
          title={t('snoozeTitle')}
          items={snoozes.map(({ label, snooze }) => ({ title: label, onPress: snooze }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Stack>
  );
}

function TimelineSheet({ messageId, onClose }: { messageId: string; onClose: () => void }) {
  return (
    <Sheet padded title={useAlertWords()('timeline')} onClose={onClose}>
      <QueryState query={useAlertStory(messageId)}>{(story) => <Timeline story={story} />}</QueryState>
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { padding: space.md, borderRadius: radius.group, borderWidth: 1, borderColor: colors.border },
}));
