import { useAlertStats } from '@multipush/client/teams/use-alert-stats';
import { useTeamWords } from '@multipush/client/teams/words';
import { space } from '@multipush/client/theme';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Group } from '../../ui/Group.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme.ts';

const BAR_HEIGHT = 56;

export function AlertStats() {
  const t = useTeamWords();
  const colors = useColors();
  const navigation = useAppNavigation();
  const barOf = (share: number) => ({
    width: '55%' as const,
    height: Math.max(2, share * BAR_HEIGHT),
    borderRadius: space.xs,
    backgroundColor: share > 0 ? colors.accent : colors.border,
  });
  return (
    <QueryState query={useAlertStats()}>
      {({ figures, weeks, noisiest }) => (
        <>
          <Group padded title={t('alertStats')} footer={t('mediansHint')}>
            <Stack row wrap gap="md" style={{ justifyContent: 'space-between' }}>
              {figures.map(({ label, value }) => (
                <Stack key={label} role="group" aria-label={label}>
                  <Text variant="caption" color="muted">
                    {label}
                  </Text>
                  <Text variant="heading" tabular>
                    {value}
                  </Text>
                </Stack>
              ))}
            </Stack>
            <Stack row align="flex-end" style={{ marginHorizontal: -space.md }}>
              {weeks.map(({ date, label, alerts, share, description }) => (
                <Stack key={date} grow role="img" accessible aria-label={description} align="center" gap="xs">
                  <Text variant="caption" strong tabular>
                    {alerts}
                  </Text>
                  <View style={barOf(share)} />
                  <Text variant="caption" color="muted" numberOfLines={1}>
                    {label}
                  </Text>
                </Stack>
              ))}
            </Stack>
          </Group>
          {noisiest.length > 0 && (
            <Group title={t('noisiest')}>
              {noisiest.map(({ title, messageId, alerts }) => (
                <Row
                  key={messageId}
                  title={title}
                  value={`×${alerts}`}
                  onPress={() => navigation.navigate('DeliveryDetail', { messageId })}
                />
              ))}
            </Group>
          )}
        </>
      )}
    </QueryState>
  );
}
