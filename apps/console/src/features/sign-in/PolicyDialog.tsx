import { Stack, Text, Title } from '@mantine/core';
import { privacyPolicy } from '@multipush/client/consent/policy';
import { useLocalized } from '@multipush/client/i18n/words';
import { Dialog } from '../../ui/Dialog.tsx';

export function PolicyDialog({ onClose }: { onClose: () => void }) {
  const localized = useLocalized();
  return (
    <Dialog title={localized(privacyPolicy.title)} size={640} onClose={onClose}>
      <Stack gap="lg">
        {privacyPolicy.sections.map(({ heading, text }) => (
          <div key={heading.en}>
            <Title order={3}>{localized(heading)}</Title>
            <Stack gap="sm">
              {localized(text)
                .split('\n')
                .map((paragraph) => (
                  <Text key={paragraph} c="dimmed">
                    {paragraph}
                  </Text>
                ))}
            </Stack>
          </div>
        ))}
      </Stack>
    </Dialog>
  );
}
