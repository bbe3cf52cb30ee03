import { privacyPolicy } from '@multipush/client/consent/policy';
import { useLocalized } from '@multipush/client/i18n/words';
import { Group } from '../../ui/Group.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';

export function Policy({ title }: { title?: string }) {
  const localized = useLocalized();
  return (
    <Group padded title={title}>
      {privacyPolicy.sections.map(({ heading, text }) => (
        <Stack key={heading.en} gap="xs">
          <Text role="heading" aria-level={title ? 3 : 2} strong>
            {localized(heading)}
          </Text>
          <Stack gap="sm">
            {localized(text)
              .split('\n')
              .map((paragraph) => (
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
