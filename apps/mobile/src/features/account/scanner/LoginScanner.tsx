import { hasCode } from '@multipush/client/api/api-error';
import { useApi } from '@multipush/client/api/context';
import { useCommonWords } from '@multipush/client/i18n/common';
import { useErrorText } from '@multipush/client/i18n/errors';
import { palettes, radius, space } from '@multipush/client/theme';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Scanner } from '../../../platform/account.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useLoginScan } from './useLoginScan.ts';
import { useScannerWords } from './words.ts';

// A camera's picture is the same in both themes, so what is drawn on it is too.
const { accent, scrim, surface } = palettes.dark;
const AROUND_WINDOW = 'M0 0h100v100H0z M19 15h62a4 4 0 0 1 4 4v62a4 4 0 0 1-4 4H19a4 4 0 0 1-4-4V19a4 4 0 0 1 4-4z';
const CORNERS =
  'M15 27v-8a4 4 0 0 1 4-4h8 M73 15h8a4 4 0 0 1 4 4v8 M85 73v8a4 4 0 0 1-4 4h-8 M27 85h-8a4 4 0 0 1-4-4v-8';

interface Props extends Pick<Scanner, 'Camera'> {
  onFail: () => void;
  onDone: () => void;
}

export function LoginScanner({ Camera, onFail, onDone }: Props) {
  const t = useScannerWords();
  const common = useCommonWords();
  const errorText = useErrorText();
  const host = useApi().serverUrl.replace(/^https?:\/\//, '');
  const { onScan, retry, isBusy, isForeign, error } = useLoginScan(onDone);
  const retryAction = hasCode(error, 'qr_expired') ? undefined : { label: common('retry'), onPress: retry };

  return (
    <Stack gap="lg" style={styles.column}>
      <View role="img" aria-label={t('viewfinder')} aria-busy={isBusy} style={styles.viewfinder}>
        <Camera onScan={onScan} onFail={onFail} />
        <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path d={AROUND_WINDOW} fill={scrim} fillRule={isBusy ? 'nonzero' : 'evenodd'} />
          <Path d={CORNERS} fill="none" stroke={accent} strokeWidth={1.2} strokeLinecap="round" />
        </Svg>
        {isBusy && <ActivityIndicator aria-hidden size="large" color={accent} />}
      </View>
      {error && <Banner text={errorText(error)} action={retryAction} />}
      {isForeign && <Banner text={t('notOurs')} />}
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" centered>
          {t('aim')}
        </Text>
        <Text color="muted" centered>
          {t('aimHint', { host })}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  viewfinder: {
    width: '100%',
    aspectRatio: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.group,
    backgroundColor: surface,
  },
  words: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
