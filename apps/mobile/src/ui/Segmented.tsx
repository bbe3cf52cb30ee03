import { radius, size, space } from '@multipush/client/theme';
import { Pressable, View } from 'react-native';
import { Text } from './Text.tsx';
import { makeStyles } from './theme.ts';

interface Props<Value> {
  /** Names the choice for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string | number>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            {({ pressed }) => (
              <View style={[styles.segment, pressed && styles.pressed, isChosen && styles.chosen]}>
                <Text variant="secondary" strong centered color={isChosen ? 'accent' : 'muted'}>
                  {option.label}
                </Text>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors, scheme) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.subtle },
  target: { flex: 1, minHeight: size.target, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xs, borderRadius: radius.control - 2 },
  pressed: { backgroundColor: colors.border },
  chosen: { backgroundColor: scheme === 'dark' ? colors.border : colors.surface },
}));
