import { useFrameLook } from '@multipush/client/inbox/frame-look';
import { useInboxWords } from '@multipush/client/inbox/words';
import { typeScale } from '@multipush/client/theme';
import { parseBody, type Picture, readFrameMessage, type Source, toDocument } from '@multipush/render';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePlatform } from '../../platform/platform.ts';
import { PictureViewer } from '../../ui/PictureViewer.tsx';
import { useScheme } from '../../ui/theme.ts';
import { useOpenLink } from '../browser/useOpenLink.ts';

/** A sender's Markdown or HTML, sealed in a frame of its own. It belongs on the `surface` colour. */
export function MessageBody({ title, content, contentType }: Source) {
  const t = useInboxWords();
  const { BodyFrame } = usePlatform();
  const look = useFrameLook(useScheme(), useWindowDimensions().fontScale);
  const openLink = useOpenLink();
  const [height, setHeight] = useState<number>(typeScale.body.lineHeight);
  const [picture, setPicture] = useState<Picture>();
  const html = useMemo(
    () => toDocument(parseBody({ title, content, contentType }), look),
    [title, content, contentType, look],
  );

  function receive(data: unknown) {
    const message = readFrameMessage(data);
    if (message?.type === 'height') setHeight(message.height);
    if (message?.type === 'link') void openLink(message.url);
    if (message?.type === 'picture') setPicture(message);
  }

  return (
    <>
      <BodyFrame html={html} label={t('body')} height={height} onMessage={receive} />
      {picture && <PictureViewer url={picture.url} alt={picture.alt} onClose={() => setPicture(undefined)} />}
    </>
  );
}
