import { useInboxWords } from '@multipush/client/inbox/words';
import { typeScale } from '@multipush/client/theme';
import { parseBody, readFrameMessage, type Source, toDocument } from '@multipush/render';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePlatform } from '../../platform/platform.ts';
import { useColors, useScheme } from '../../ui/theme.ts';
import { useOpenLink } from '../browser/useOpenLink.ts';

const DOCUMENT_FONT_SIZE = 16;

/** A sender's Markdown or HTML, sealed in a frame of its own. It belongs on the `surface` colour. */
export function MessageBody({ title, content, contentType }: Source) {
  const t = useInboxWords();
  const { BodyFrame } = usePlatform();
  const scheme = useScheme();
  const colors = useColors();
  const openLink = useOpenLink();
  const fontScale = (useWindowDimensions().fontScale * typeScale.body.fontSize) / DOCUMENT_FONT_SIZE;
  const [height, setHeight] = useState<number>(typeScale.body.lineHeight);

  const html = useMemo(() => {
    const look = {
      scheme,
      fontScale,
      colors: { ...colors, background: colors.surface },
      imageFailedLabel: t('imageFailed'),
    };
    return toDocument(parseBody({ title, content, contentType }), look);
  }, [title, content, contentType, scheme, colors, fontScale, t]);

  function receive(data: unknown) {
    const message = readFrameMessage(data);
    if (message?.type === 'height') setHeight(message.height);
    if (message?.type === 'link') void openLink(message.url);
  }

  return <BodyFrame html={html} label={t('body')} height={height} onMessage={receive} />;
}
