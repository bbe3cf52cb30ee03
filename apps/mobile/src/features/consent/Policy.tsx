import { usePolicySections } from '@multipush/client/consent/use-policy';
import { Group } from '../../ui/Group.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';

export function Policy({ title }: { title?: string }) {
  const sections = usePolicySections();
  return (
    <Group padded title={title}>
      {sections.map(({ heading, paragraphs }) => (
        <Stack key={heading} gap="xs">
          <Text role="heading" aria-level={title ? 3 : 2} strong>
            {heading}
          </Text>
          <Stack gap="sm">
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} color="muted">
                {paragraph}
              </Text>
            ))}
          </Stack>
        </Stack>
      ))}
    </Group>
  );
}
