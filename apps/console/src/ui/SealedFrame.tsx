import { useWindowEvent } from '@mantine/hooks';
import { readFrameMessage } from '@multipush/render';
import { useRef } from 'react';

interface Props {
  /** A whole page from `toDocument` or `toPictureDocument`. */
  html: string;
  label: string;
  height: number | string;
  onMessage: (told: NonNullable<ReturnType<typeof readFrameMessage>>) => unknown;
}

/** A frame that can reach neither this page nor its cookie. */
export function SealedFrame({ html, label, height, onMessage }: Props) {
  const frame = useRef<HTMLIFrameElement>(null);

  useWindowEvent('message', ({ source, data }) => {
    const told = source === frame.current?.contentWindow && readFrameMessage(data);
    if (told) onMessage(told);
  });

  // Without the key, each new page would add an entry to the browser's history.
  return (
    <iframe
      key={html}
      ref={frame}
      title={label}
      srcDoc={html}
      sandbox="allow-scripts"
      width="100%"
      height={height}
      style={{ display: 'block', border: 0 }}
    />
  );
}
