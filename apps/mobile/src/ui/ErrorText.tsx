import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Icon } from './Icon.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

/** Draws nothing without a message. */
export function ErrorText({ children }: { children: string | null | undefined }) {
  if (!children) return null;
  return (
    <Stack row gap="xs" align="flex-start" role="alert">
      <Icon icon={CircleAlert} color="danger" size={18} />
      <Text variant="secondary" color="danger" style={{ flex: 1 }}>
        {children}
      </Text>
    </Stack>
  );
}
