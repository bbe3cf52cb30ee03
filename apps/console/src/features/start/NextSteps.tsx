import { Anchor, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Bot, Cable, Smartphone } from 'lucide-react';
import { usePublicUrl } from '../../state/usePublicUrl.ts';
import { Dialog } from '../../ui/Dialog.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { QrCode } from '../../ui/QrCode.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { useWords } from './words.ts';

export function NextSteps() {
  const t = useWords();
  const appUrl = `${usePublicUrl()}/app/`;
  const [showsApp, app] = useDisclosure();
  return (
    <Section flush title={t('next')}>
      <Row onClick={app.open} leading={<IconTile icon={Smartphone} />} title={t('app')} subtitle={appUrl} />
      <Row to="/channels" leading={<IconTile icon={Cable} />} title={t('channels')} subtitle={t('channelsHint')} />
      <Row to="/tokens" leading={<IconTile icon={Bot} />} title={t('assistants')} subtitle={t('assistantsHint')} />
      {showsApp && (
        <Dialog title={t('app')} size={360} centered onClose={app.close}>
          <Stack align="center" ta="center" pt="xs">
            <QrCode value={appUrl} label={t('appQr')} />
            <Text size="sm" c="dimmed">
              {t('appHint')}
            </Text>
            <Anchor href={appUrl} target="_blank" size="sm">
              {appUrl}
            </Anchor>
          </Stack>
        </Dialog>
      )}
    </Section>
  );
}
