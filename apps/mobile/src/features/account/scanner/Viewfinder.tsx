import { palettes, radius } from '@multipush/client/theme';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { CameraProps, Scanner } from '../../../platform/account.ts';
import { Stack } from '../../../ui/Stack.tsx';
import { useScannerWords } from './words.ts';

// A camera's picture is the same in both themes, so what is drawn on it is too.
const { accent, scrim, surface } = palettes.dark;
const AROUND_WINDOW = 'M0 0h100v100H0z M19 15h62a4 4 0 0 1 4 4v62a4 4 0 0 1-4 4H19a4 4 0 0 1-4-4V19a4 4 0 0 1 4-4z';
const CORNERS =
  'M15 27v-8a4 4 0 0 1 4-4h8 M73 15h8a4 4 0 0 1 4 4v8 M85 73v8a4 4 0 0 1-4 4h-8 M27 85h-8a4 4 0 0 1-4-4v-8';

export interface ViewfinderProps extends Pick<CameraProps, 'onScan'> {
  isBusy: boolean;
  /** Below the picture. */
  children?: ReactNode;
}

type Props = ViewfinderProps & CameraProps & Pick<Scanner, 'Camera'>;

export function Viewfinder({ Camera, onScan, onFail, isBusy, children }: Props) {
  const t = useScannerWords();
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
      {children}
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
});
