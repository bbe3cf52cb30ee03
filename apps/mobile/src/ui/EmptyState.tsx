import { space, type Tone } from '@multipush/client/theme';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { Action } from './Banner.tsx';
import { Button } from './Button.tsx';
import { IconTile } from './IconTile.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, hint, tone, action }: EmptyStateProps) {
  return (
    <View style={styles.stage}>
      <IconTile large icon={icon} tone={tone} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" centered balanced>
          {title}
        </Text>
        {hint ? (
          <Text color="muted" centered balanced>
            {hint}
          </Text>
        ) : null}
      </Stack>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  words: { width: '100%', maxWidth: 360 },
});
