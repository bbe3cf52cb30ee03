import { Stack, Text, Title } from '@mantine/core';
import { privacyPolicy } from '@multipush/client/consent/policy';
import { usePolicySections } from '@multipush/client/consent/use-policy';
import { useLocalized } from '@multipush/client/i18n/words';
import { Dialog } from '../../ui/Dialog.tsx';

export function PolicyDialog({ onClose }: { onClose: () => void }) {
  const localized = useLocalized();
  const sections = usePolicySections();
  return (
    <Dialog title={localized(privacyPolicy.title)} size={640} onClose={onClose}>
      <Stack gap="xl">
        {sections.map(({ heading, paragraphs }) => (
          <div key={heading}>
            <Title order={3} mb="xs">
              {heading}
            </Title>
            <Stack gap="sm">
              {paragraphs.map((paragraph) => (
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
