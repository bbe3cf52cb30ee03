import { useAlertWords } from '@multipush/client/alerting/alert-words';
import { useAlertLook } from '@multipush/client/alerting/use-alert';
import { ALERTS_ON_TOP, type ListedAlert, useOpenAlerts } from '@multipush/client/alerting/use-open-alerts';
import { size, space } from '@multipush/client/theme';
import { useState } from 'react';
import { Pressable } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Button } from '../../../ui/Button.tsx';
import { Group } from '../../../ui/Group.tsx';
import { Icon, inkOf } from '../../../ui/Icon.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { makeStyles } from '../../../ui/theme.ts';
import { alertIcons } from './AlertBadge.tsx';

/** Heads the inbox. Draws nothing while no alert is open. */
export function OpenAlerts() {
  const t = useAlertWords();
  const styles = useStyles();
  const { items, total, firing } = useOpenAlerts(ALERTS_ON_TOP);
  const [showsAll, setShowsAll] = useState(false);
  if (items.length === 0) return null;
  return (
    <Stack role="region" aria-label={t('open')} style={styles.band}>
      <Group title={t('open')}>
        {items.map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
        {total > items.length && (
          <Button variant="plain" label={t('showAll', { total, firing })} onPress={() => setShowsAll(true)} />
        )}
      </Group>
      {showsAll && <AllOpenAlerts onClose={() => setShowsAll(false)} />}
    </Stack>
  );
}

function AllOpenAlerts({ onClose }: { onClose: () => void }) {
  const t = useAlertWords();
  const { items, total } = useOpenAlerts();
  return (
    <Sheet title={t('open')} onClose={onClose}>
      <Stack style={{ paddingHorizontal: space.xs }}>
        {items.map((alert) => (
          <AlertRow key={alert.id} alert={alert} onOpen={onClose} />
        ))}
      </Stack>
      {total > items.length && (
        <Text variant="secondary" color="muted" centered style={{ padding: space.lg }}>
          {t('more', { count: total - items.length })}
        </Text>
      )}
    </Sheet>
  );
}

function AlertRow({ alert, onOpen }: { alert: ListedAlert; onOpen?: () => void }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { state, tone, label, age, next } = useAlertLook(alert);

  function open() {
    onOpen?.();
    navigation.navigate('MessageDetail', { messageId: alert.messageId });
  }

  return (
    <Pressable role="button" onPress={open} style={({ pressed }) => [styles.row, pressed && styles.pressed]}>
      <Icon icon={alertIcons[state]} color={inkOf(tone)} />
      <Stack grow>
        <Stack row gap="sm" align="baseline">
          <Text strong={state === 'firing'} numberOfLines={1} style={styles.title}>
            {alert.title}
          </Text>
          <Text variant="caption" color="muted">
            {age}
          </Text>
        </Stack>
        <Text variant="secondary" color="muted" tabular numberOfLines={2}>
          {[label, alert.team?.name, next].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  band: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md, backgroundColor: colors.ground },
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  pressed: { backgroundColor: colors.subtle },
  title: { flex: 1 },
}));
