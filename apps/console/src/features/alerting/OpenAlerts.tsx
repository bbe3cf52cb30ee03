import { Button, Group, Paper, Stack, Text } from '@mantine/core';
import { useAlertWords } from '@multipush/client/alerting/alert-words';
import { useAlertLook } from '@multipush/client/alerting/use-alert';
import { ALERTS_ON_TOP, type ListedAlert, useOpenAlerts } from '@multipush/client/alerting/use-open-alerts';
import { useLocation, useNavigate } from 'react-router';
import { Dialog } from '../../ui/Dialog.tsx';
import { Row } from '../../ui/Row.tsx';
import { alertIcons } from './AlertBadge.tsx';

/** Heads the inbox. Draws nothing while no alert is open. */
export function OpenAlerts({ onShowAll }: { onShowAll: () => void }) {
  const t = useAlertWords();
  const { items, total, firing } = useOpenAlerts(ALERTS_ON_TOP);
  if (items.length === 0) return null;
  return (
    <Stack component="section" aria-label={t('open')} gap="xs" mt="xs">
      <Group justify="space-between" gap="xs">
        <Text size="xs" c="dimmed" fw={600}>
          {t('open')}
        </Text>
        {total > items.length && (
          <Button variant="subtle" size="compact-xs" onClick={onShowAll}>
            {t('showAll', { total, firing })}
          </Button>
        )}
      </Group>
      <AlertRows alerts={items} />
    </Stack>
  );
}

export function AllOpenAlerts({ onClose }: { onClose: () => void }) {
  const t = useAlertWords();
  const { items, total } = useOpenAlerts();
  return (
    <Dialog title={t('open')} onClose={onClose}>
      <AlertRows alerts={items} onOpen={onClose} />
      {total > items.length && (
        <Text size="sm" c="dimmed" ta="center" pt="lg">
          {t('more', { count: total - items.length })}
        </Text>
      )}
    </Dialog>
  );
}

const AlertRows = ({ alerts, onOpen }: { alerts: ListedAlert[]; onOpen?: () => void }) => (
  <Paper withBorder radius="md" style={{ overflow: 'hidden' }}>
    {alerts.map((alert) => (
      <AlertRow key={alert.id} alert={alert} onOpen={onOpen} />
    ))}
  </Paper>
);

function AlertRow({ alert, onOpen }: { alert: ListedAlert; onOpen?: () => void }) {
  const navigate = useNavigate();
  const { search } = useLocation();
  const { state, tone, label, age, next } = useAlertLook(alert);
  const Icon = alertIcons[state];

  function open() {
    onOpen?.();
    void navigate({ pathname: `/inbox/${alert.messageId}`, search });
  }

  return (
    <Row
      onClick={open}
      leading={<Icon size={18} color={`var(--${tone})`} />}
      title={
        <Group wrap="nowrap" align="baseline">
          <Text inherit fw={state === 'firing' ? 600 : 400} flex={1} truncate>
            {alert.title}
          </Text>
          <Text size="xs" c="dimmed">
            {age}
          </Text>
        </Group>
      }
      subtitle={
        <Text span inherit lineClamp={2}>
          {[label, alert.team?.name, next].filter(Boolean).join(' · ')}
        </Text>
      }
    />
  );
}
