import { useCallWords } from '@multipush/client/alerting/call-words';
import type { DurationChart } from '@multipush/client/alerting/use-calls';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Group } from '../../../ui/Group.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { makeStyles } from '../../../ui/theme.ts';

const BAR = { shortest: 3, tallest: 84 };

export function Durations({ chart: { bars, median, longest, from, to } }: { chart: DurationChart }) {
  const t = useCallWords();
  const styles = useStyles();
  const ends = (variant: 'secondary' | 'caption', ...texts: string[]) => (
    <Stack row wrap style={styles.ends}>
      {texts.map((text, side) => (
        <Text key={side} variant={variant} color="muted" tabular>
          {text}
        </Text>
      ))}
    </Stack>
  );
  return (
    <Group padded title={t('durations')}>
      {ends('secondary', median, longest)}
      <Stack gap="xs">
        <View style={styles.plot}>
          {bars.map(({ number, label, hasFailed, share }) => (
            <View key={number} accessible role="img" aria-label={label} style={styles.run}>
              {hasFailed && <Icon icon={X} color="danger" size={12} />}
              <View
                style={[
                  styles.bar,
                  hasFailed && styles.failed,
                  { height: Math.max(BAR.shortest, share * BAR.tallest) },
                ]}
              />
            </View>
          ))}
        </View>
        {ends('caption', from, to)}
      </Stack>
    </Group>
  );
}

const useStyles = makeStyles((colors) => ({
  ends: { justifyContent: 'space-between' },
  plot: { flexDirection: 'row', alignItems: 'flex-end', borderBottomWidth: 1, borderBottomColor: colors.border },
  run: { flex: 1, alignItems: 'center' },
  bar: { width: '72%', maxWidth: 24, borderTopLeftRadius: 2, borderTopRightRadius: 2, backgroundColor: colors.accent },
  failed: { backgroundColor: colors.danger },
}));
