import { escapeHtml } from '@multipush/render';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import type { BodyFrameProps, PageFrameProps } from '../platform.ts';

export function BodyFrame({ html, label, height, onMessage }: BodyFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const receive = useEffectEvent(({ source, data }: MessageEvent) => {
    if (source === frame.current?.contentWindow) onMessage(data);
  });

  useEffect(() => {
    const watch = new AbortController();
    addEventListener('message', (event) => receive(event), watch);
    return () => watch.abort();
  }, []);

  // A new page gets a new frame, since a change of srcdoc would add an entry to the browser's history.
  return (
    <iframe
      key={html}
      ref={frame}
      title={label}
      srcDoc={html}
      sandbox="allow-scripts"
      style={{ border: 0, width: '100%', height }}
    />
  );
}

const filling = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  border: 0,
  background: 'white',
} as const;

/**
 * A page cannot see where its frame goes. So a trusted site is shown inside a fence, whose content policy admits that
 * origin alone: a breach tells us that the site has led elsewhere, and it is then loaded again without the fence.
 */
export function PageFrame({ url, startsTrusted, onChange }: PageFrameProps) {
  const [fence, setFence] = useState<Document | null>(null);
  const [hasLeft, setLeft] = useState(false);
  const page = (
    <iframe
      title={url}
      src={url}
      sandbox="allow-scripts allow-same-origin allow-forms allow-popups allow-popups-to-escape-sandbox"
      referrerPolicy="no-referrer"
      onLoad={() => onChange({ isLoading: false })}
      style={filling}
    />
  );
  if (!startsTrusted || hasLeft) return page;

  function watch(inside: Document | null) {
    inside?.addEventListener('securitypolicyviolation', () => {
      setLeft(true);
      onChange({ hasLeftUnseen: true });
    });
    setFence(inside);
  }

  const policy = `<meta http-equiv="Content-Security-Policy" content="frame-src ${escapeHtml(new URL(url).origin)}">`;
  return (
    <>
      <iframe
        title={new URL(url).host}
        srcDoc={policy}
        onLoad={({ currentTarget }) => watch(currentTarget.contentDocument)}
        style={filling}
      />
      {fence && createPortal(page, fence.body)}
    </>
  );
}
