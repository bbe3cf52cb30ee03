import { successRateText, useTotals, useUncountedText } from '@multipush/client/sending/use-stats';
import { useSendingWords } from '@multipush/client/sending/words';
import type { Stats } from '@multipush/contract/stats';
import { StyleSheet, View } from 'react-native';
import { Group } from '../../../ui/Group.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useColors } from '../../../ui/theme.ts';
import { SERIES, WeekChart } from './WeekChart.tsx';

export function WeekCard({ stats }: { stats: Stats }) {
  const { days, successRate } = stats;
  const t = useSendingWords();
  const colors = useColors();
  const totals = useTotals(days);
  const uncounted = useUncountedText(stats);
  const swatches = new Map<string, string>(SERIES.map(({ name, color }) => [name, colors[color]]));
  return (
    <Group padded>
      <Stack row wrap gap="md" align="flex-start">
        <Stack grow>
          <Text variant="secondary" color="muted" strong>
            {t('successRate')}
          </Text>
          <Text variant="title" tabular testID="success-rate">
            {successRateText(successRate)}
          </Text>
        </Stack>
        <Stack align="flex-end">
          <Text variant="secondary" color="muted" strong>
            {t('lastWeek')}
          </Text>
          {totals.map(({ name, label, value, unit }) => (
            <Stack key={name} row gap="sm">
              <Text variant="secondary" tabular>
                {label} {value} {unit}
              </Text>
              <View style={[styles.swatch, { backgroundColor: swatches.get(name) }]} />
            </Stack>
          ))}
        </Stack>
      </Stack>
      <WeekChart days={days} />
      {uncounted && (
        <Text variant="caption" color="muted">
          {uncounted}
        </Text>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({ swatch: { width: 8, height: 8, borderRadius: 2 } });
