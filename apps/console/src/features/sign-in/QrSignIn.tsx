import { Stack, Text } from '@mantine/core';
import { useOnline } from '@multipush/client/api/use-online';
import { webLoginQr } from '@multipush/contract/web-login';
import { Smartphone } from 'lucide-react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { QrCode } from '../../ui/QrCode.tsx';
import { Awaiting } from '../../ui/QueryState.tsx';
import { useQrSignIn } from './useQrSignIn.ts';
import { useWords } from './words.ts';

export function QrSignIn() {
  const t = useWords();
  const query = useQrSignIn();
  // A code that cannot be followed is not worth scanning.
  const login = useOnline() && !query.error && query.data;
  return (
    <Stack align="center" justify="center" mih={268} aria-live="polite">
      {!login && <Awaiting query={query} />}
      {login && login.isScanned && (
        <EmptyState icon={Smartphone} tone="success" title={t('scanned')} hint={t('scannedHint')} />
      )}
      {login && !login.isScanned && (
        <>
          <QrCode value={webLoginQr(login.id)} label={t('qr')} />
          <Text size="sm" c="dimmed" ta="center">
            {t('qrHint')}
          </Text>
        </>
      )}
    </Stack>
  );
}
