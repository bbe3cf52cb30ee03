import { type ShownBody, useDocument } from '@multipush/client/inbox/use-document';
import { useInboxWords } from '@multipush/client/inbox/words';
import { typeScale } from '@multipush/client/theme';
import { type Picture, readFrameMessage } from '@multipush/render';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePlatform } from '../../platform/platform.ts';
import { Banner } from '../../ui/Banner.tsx';
import { PictureViewer } from '../../ui/PictureViewer.tsx';
import { useScheme } from '../../ui/theme.ts';
import { useOpenLink } from '../browser/useOpenLink.ts';
import { Attachments } from '../files/Attachments.tsx';

/** A sender's Markdown or HTML, sealed in a frame of its own, and its files. It belongs on the `surface` colour. */
export function MessageBody({ message }: { message: ShownBody }) {
  const t = useInboxWords();
  const { BodyFrame } = usePlatform();
  const { fontScale } = useWindowDimensions();
  const { html, offer, noteFailure, attachments } = useDocument(message, useScheme(), fontScale);
  const openLink = useOpenLink();
  const [height, setHeight] = useState<number>(typeScale.body.lineHeight);
  const [picture, setPicture] = useState<Picture>();

  function receive(data: unknown) {
    const message = readFrameMessage(data);
    if (message?.type === 'height') setHeight(message.height);
    if (message?.type === 'link') void openLink(message.url);
    if (message?.type === 'picture') setPicture(message);
    if (message?.type === 'failed') noteFailure(message.url);
  }

  return (
    <>
      {offer && <Banner tone="accent" icon={ImageOff} {...offer} />}
      {message.content.trim() !== '' && <BodyFrame html={html} label={t('body')} height={height} onMessage={receive} />}
      <Attachments {...attachments} teamId={message.team?.id} />
      {picture && <PictureViewer url={picture.url} alt={picture.alt} onClose={() => setPicture(undefined)} />}
    </>
  );
}
