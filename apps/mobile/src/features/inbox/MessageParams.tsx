import { useInboxWords } from '@multipush/client/inbox/words';
import { radius, size, space } from '@multipush/client/theme';
import Copy from 'lucide-react-native/icons/copy';
import { Fragment } from 'react';
import { Pressable, View } from 'react-native';
import { Divider } from '../../ui/Divider.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';
import { makeStyles } from '../../ui/theme.ts';
import { useCopy } from '../../ui/useCopy.ts';

export function MessageParams({ params }: { params: Record<string, string> }) {
  const t = useInboxWords();
  const styles = useStyles();
  const copy = useCopy();
  const entries = Object.entries(params);
  if (entries.length === 0) return null;
  return (
    <Stack gap="sm">
      <Text role="heading" aria-level={3} variant="secondary" color="muted" strong>
        {t('params')}
      </Text>
      <View style={styles.table}>
        {entries.map(([name, value], index) => (
          <Fragment key={name}>
            {index > 0 && <Divider inset="none" />}
            <Pressable
              role="button"
              aria-label={t('copyParam', { name, value })}
              onPress={() => copy(value)}
              style={({ pressed }) => [styles.row, pressed && styles.pressed]}
            >
              <Stack row wrap grow style={styles.pair}>
                <Text variant="secondary" color="muted" style={styles.name}>
                  {name}
                </Text>
                <Text variant="secondary" mono style={styles.value}>
                  {value}
                </Text>
              </Stack>
              <Icon icon={Copy} size={14} />
            </Pressable>
          </Fragment>
        ))}
      </View>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  table: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.control, overflow: 'hidden' },
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  pressed: { backgroundColor: colors.subtle },
  // A long name takes a line of its own.
  pair: { columnGap: space.md },
  name: { minWidth: '30%', maxWidth: '100%' },
  value: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
}));
