import { space } from '@multipush/client/theme';
import { Logo } from './Logo.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

/** Heads the screens that come before the tabs. */
export function Masthead({ title, text }: { title: string; text: string }) {
  return (
    <Stack gap="lg" style={{ paddingTop: space.xxl, paddingBottom: space.sm, paddingHorizontal: space.xs }}>
      <Logo />
      <Stack gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="muted">{text}</Text>
      </Stack>
    </Stack>
  );
}
