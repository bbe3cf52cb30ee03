import { hasCode } from '@multipush/client/api/api-error';
import { useApi } from '@multipush/client/api/context';
import { useCommonWords } from '@multipush/client/i18n/common';
import { useErrorText } from '@multipush/client/i18n/errors';
import { space } from '@multipush/client/theme';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { QrScanner } from './QrScanner.tsx';
import { useLoginScan } from './useLoginScan.ts';
import { useScannerWords } from './words.ts';

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>) {
  const t = useScannerWords();
  const common = useCommonWords();
  const errorText = useErrorText();
  const host = useApi().serverUrl.replace(/^https?:\/\//, '');
  const { onScan, retry, isBusy, mismatch, error } = useLoginScan(() => navigation.isFocused() && navigation.goBack());
  const retryAction = hasCode(error, 'qr_expired') ? undefined : { label: common('retry'), onPress: retry };

  return (
    <Screen title={t('title')}>
      <QrScanner onScan={onScan} isBusy={isBusy}>
        {error && <Banner text={errorText(error)} action={retryAction} />}
        {mismatch && <Banner text={t(mismatch)} />}
        <Stack gap="xs" style={{ paddingHorizontal: space.lg, paddingTop: space.sm }}>
          <Text variant="heading" centered>
            {t('aim')}
          </Text>
          <Text color="muted" centered>
            {t('aimHint', { host })}
          </Text>
        </Stack>
      </QrScanner>
    </Screen>
  );
}
