import { type ShownBody, useDocument } from '@multipush/client/inbox/use-document';
import { useInboxWords } from '@multipush/client/inbox/words';
import { typeScale } from '@multipush/client/theme';
import type { Picture } from '@multipush/render';
import { ImageOff } from 'lucide-react';
import { lazy, Suspense, useState } from 'react';
import { useScheme } from '../../state/settings.ts';
import { Banner } from '../../ui/Banner.tsx';
import { PictureViewer } from '../../ui/PictureViewer.tsx';
import { Loading } from '../../ui/QueryState.tsx';
import { SealedFrame } from '../../ui/SealedFrame.tsx';
import { openLink } from './openLink.ts';

const Attachments = lazy(() => import('../files/Attachments.tsx'));

/** A frame that has the focus gets every key, and the page's shortcuts would hear none. */
const pressOnPage = (key: string) =>
  document.activeElement?.dispatchEvent(new KeyboardEvent('keydown', { key, bubbles: true }));

/** A sender's Markdown or HTML, and its files. */
export default function MessageBody({ message }: { message: ShownBody }) {
  const t = useInboxWords();
  const { html, offer, noteFailure, attachments } = useDocument(message, useScheme());
  const [height, setHeight] = useState<number>(typeScale.body.lineHeight);
  const [picture, setPicture] = useState<Picture>();

  return (
    <>
      {offer && <Banner tone="accent" icon={ImageOff} {...offer} />}
      {message.content.trim() && (
        <SealedFrame
          html={html}
          label={t('body')}
          height={height}
          onMessage={(told) => {
            if (told.type === 'height') setHeight(told.height);
            if (told.type === 'link') openLink(told.url);
            if (told.type === 'picture') setPicture(told);
            if (told.type === 'failed') noteFailure(told.url);
            if (told.type === 'key') pressOnPage(told.key);
          }}
        />
      )}
      {attachments.files.length > 0 && (
        <Suspense fallback={<Loading />}>
          <Attachments {...attachments} teamId={message.team?.id} />
        </Suspense>
      )}
      {picture && <PictureViewer url={picture.url} alt={picture.alt} onClose={() => setPicture(undefined)} />}
    </>
  );
}
