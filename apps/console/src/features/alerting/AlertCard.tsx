import { Button, Group, Menu, Paper, Stack, Text } from '@mantine/core';
import { useAlertWords } from '@multipush/client/alerting/alert-words';
import { useAlertActions, useAlertLook, useAlertOf, useTeamToHandIn } from '@multipush/client/alerting/use-alert';
import { useOpenAlerts } from '@multipush/client/alerting/use-open-alerts';
import type { InboxItem } from '@multipush/contract/inbox';
import type { AlertStatus } from '@multipush/contract/message';
import { ChevronDown } from 'lucide-react';
import { lazy, Suspense, useState } from 'react';
import { IconTile } from '../../ui/IconTile.tsx';
import { alertIcons } from './AlertBadge.tsx';

const HandOverDialog = lazy(() => import('../teams/HandOverDialog.tsx'));
const TimelineDialog = lazy(() => import('./TimelineDialog.tsx'));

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
  return (
    <Paper component="section" aria-label={t('alert')} withBorder p="md">
      <Group gap="md">
        <IconTile icon={alertIcons[state]} tone={tone} />
        <Stack gap={0} flex="1 1 180px">
          <Text fw={600} c={tone} aria-live="polite">
            {label}
          </Text>
          <Text size="sm" c="dimmed">
            {[started, next].filter(Boolean).join(' · ')}
          </Text>
          {note && <Text size="sm">{note}</Text>}
        </Stack>
        <Group gap={6}>
          {state !== 'resolved' && <Actions alert={alert} messageId={messageId} team={team} />}
          <Button size="xs" variant="subtle" onClick={() => setShowsTimeline(true)}>
            {t('timeline')}
          </Button>
        </Group>
      </Group>
      <Suspense>
        {showsTimeline && <TimelineDialog messageId={messageId} onClose={() => setShowsTimeline(false)} />}
      </Suspense>
    </Paper>
  );
}

function Actions({ alert, messageId, team: badge }: Props) {
  const t = useAlertWords();
  const team = useTeamToHandIn(badge);
  const [isHanding, setHanding] = useState(false);
  const { isOffline, acknowledge, snoozes, resolve, ...progress } = useAlertActions(messageId);
  const each = { size: 'xs', disabled: isOffline, title: isOffline ? t('offline') : undefined };
  return (
    <>
      {alert.state === 'firing' && (
        <Button {...each} loading={progress.isAcknowledging} onClick={acknowledge}>
          {t('acknowledge')}
        </Button>
      )}
      <Menu>
        <Menu.Target>
          <Button {...each} variant="default" loading={progress.isSnoozing} rightSection={<ChevronDown size={14} />}>
            {t('snooze')}
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Label>{t('snoozeTitle')}</Menu.Label>
          {snoozes.map(({ label, snooze }) => (
            <Menu.Item key={label} onClick={snooze}>
              {label}
            </Menu.Item>
          ))}
        </Menu.Dropdown>
      </Menu>
      {team && (
        <Button {...each} variant="default" onClick={() => setHanding(true)}>
          {t('handOver')}
        </Button>
      )}
      <Suspense>
        {team && isHanding && (
          <HandOverDialog team={team} messageId={messageId} title={t('handOver')} onClose={() => setHanding(false)} />
        )}
      </Suspense>
      <Button {...each} variant="default" loading={progress.isResolving} onClick={resolve}>
        {t('resolve')}
      </Button>
    </>
  );
}
