import { space } from '@multipush/client/theme';
import type { PostSummary } from '@multipush/contract/posts';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { makeStyles } from '../../../ui/theme.ts';

interface Props {
  post: PostSummary;
  time?: string;
  onPress: () => void;
  /** A line of details below the preview. */
  children?: ReactNode;
}

export function PostRow({ post: { title, preview }, time, onPress, children }: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      testID="post"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Stack row gap="sm" align="baseline">
        <Text strong numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="muted" tabular>
          {time}
        </Text>
      </Stack>
      {preview && preview !== title ? (
        <Text variant="secondary" color="muted" numberOfLines={2}>
          {preview}
        </Text>
      ) : null}
      {children && (
        <Stack row wrap gap="sm" style={styles.details}>
          {children}
        </Stack>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  pressed: { backgroundColor: colors.subtle },
  title: { flex: 1 },
  details: { marginTop: 6 },
}));
