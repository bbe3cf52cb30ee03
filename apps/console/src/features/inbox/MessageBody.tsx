import { useFrameLook } from '@multipush/client/inbox/frame-look';
import { useInboxWords } from '@multipush/client/inbox/words';
import { typeScale } from '@multipush/client/theme';
import { parseBody, type Picture, type Source, toDocument } from '@multipush/render';
import { useMemo, useState } from 'react';
import { useScheme } from '../../state/settings.ts';
import { PictureViewer } from '../../ui/PictureViewer.tsx';
import { SealedFrame } from '../../ui/SealedFrame.tsx';
import { openLink } from './openLink.ts';

/** A frame that has the focus gets every key, and the page's shortcuts would hear none. */
const pressOnPage = (key: string) =>
  document.activeElement?.dispatchEvent(new KeyboardEvent('keydown', { key, bubbles: true }));

/** A sender's Markdown or HTML. */
export default function MessageBody({ title, content, contentType }: Source) {
  const t = useInboxWords();
  const look = useFrameLook(useScheme());
  const [height, setHeight] = useState<number>(typeScale.body.lineHeight);
  const [picture, setPicture] = useState<Picture>();
  const html = useMemo(
    () => toDocument(parseBody({ title, content, contentType }), look),
    [title, content, contentType, look],
  );

  return (
    <>
      <SealedFrame
        html={html}
        label={t('body')}
        height={height}
        onMessage={(told) => {
          if (told.type === 'height') setHeight(told.height);
          if (told.type === 'link') openLink(told.url);
          if (told.type === 'picture') setPicture(told);
          if (told.type === 'key') pressOnPage(told.key);
        }}
      />
      {picture && <PictureViewer url={picture.url} alt={picture.alt} onClose={() => setPicture(undefined)} />}
    </>
  );
}
