import { useCommonWords } from '@multipush/client/i18n/common';
import { useFrameLook, usePictureWords } from '@multipush/client/inbox/frame-look';
import { space } from '@multipush/client/theme';
import { type Picture, readFrameMessage, toPictureDocument } from '@multipush/render';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlatform } from '../platform/platform.ts';
import { IconButton } from './IconButton.tsx';
import { Overlay } from './Overlay.tsx';
import { Text } from './Text.tsx';
import { makeStyles, useScheme } from './theme.ts';

/** One picture over the whole screen, to tap or pinch larger. It is open for as long as it is rendered. */
export function PictureViewer({ onClose, ...picture }: Picture & { onClose: () => void }) {
  const styles = useStyles();
  const t = usePictureWords();
  const common = useCommonWords();
  const { BodyFrame } = usePlatform();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const look = useFrameLook(useScheme(), useWindowDimensions().fontScale);
  const [height, setHeight] = useState(0);
  const title = picture.alt || t('picture');

  return (
    <Overlay label={title} position="center" onClose={onClose}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.viewer,
          { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" aria-level={2} variant="heading" numberOfLines={1} style={styles.filling}>
            {title}
          </Text>
          <IconButton icon={X} color="muted" label={common('close')} onPress={onClose} />
        </View>
        <View style={styles.filling} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
          <BodyFrame
            html={toPictureDocument(picture, look)}
            label={t('enlarged')}
            height={height}
            onMessage={(data) => readFrameMessage(data)?.type === 'close' && onClose()}
          />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  viewer: { backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingStart: space.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  filling: { flex: 1 },
}));
