import { useWindowEvent } from '@mantine/hooks';
import { useInboxWords } from '@multipush/client/inbox/words';
import { palettes, typeScale } from '@multipush/client/theme';
import { parseBody, readFrameMessage, type Source, toDocument } from '@multipush/render';
import { useMemo, useRef, useState } from 'react';
import { useScheme } from '../../state/settings.ts';
import { openLink } from './openLink.ts';

const FONT_SCALE = typeScale.body.fontSize / 16;

/** A sender's Markdown or HTML, in a frame that can reach neither this page nor its cookie. */
export default function MessageBody({ title, content, contentType }: Source) {
  const t = useInboxWords();
  const scheme = useScheme();
  const frame = useRef<HTMLIFrameElement>(null);
  const [height, setHeight] = useState<number>(typeScale.body.lineHeight);

  const html = useMemo(() => {
    const colors = { ...palettes[scheme], background: palettes[scheme].surface };
    return toDocument(parseBody({ title, content, contentType }), {
      scheme,
      colors,
      fontScale: FONT_SCALE,
      imageFailedLabel: t('imageFailed'),
    });
  }, [title, content, contentType, scheme, t]);

  useWindowEvent('message', ({ source, data }) => {
    const told = source === frame.current?.contentWindow ? readFrameMessage(data) : null;
    if (told?.type === 'height') setHeight(told.height);
    if (told?.type === 'link') openLink(told.url);
  });

  // Without the key, each new body would add an entry to the browser's history.
  return (
    <iframe
      key={html}
      ref={frame}
      title={t('body')}
      srcDoc={html}
      sandbox="allow-scripts"
      width="100%"
      height={height}
      style={{ border: 0 }}
    />
  );
}
