import { useFrameLook, usePictureWords } from '@multipush/client/inbox/frame-look';
import { type Picture, readFrameMessage, toPictureDocument } from '@multipush/render';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePlatform } from '../platform/platform.ts';
import { FullScreen } from './FullScreen.tsx';
import { Stack } from './Stack.tsx';
import { useScheme } from './theme.ts';

/** One picture over the whole screen, to tap or pinch larger. It is open for as long as it is rendered. */
export function PictureViewer({ onClose, ...picture }: Picture & { onClose: () => void }) {
  const t = usePictureWords();
  const { BodyFrame } = usePlatform();
  const look = useFrameLook(useScheme(), useWindowDimensions().fontScale);
  const [height, setHeight] = useState(0);

  return (
    <FullScreen title={picture.alt || t('picture')} onClose={onClose}>
      <Stack grow onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        <BodyFrame
          html={toPictureDocument(picture, look)}
          label={t('enlarged')}
          height={height}
          onMessage={(data) => readFrameMessage(data)?.type === 'close' && onClose()}
        />
      </Stack>
    </FullScreen>
  );
}
