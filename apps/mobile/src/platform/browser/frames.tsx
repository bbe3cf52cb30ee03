import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import type { BodyFrameProps, PageFrameProps } from '../platform.ts';
import { answers, fenceAround, probe } from './probe.ts';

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

const STALLED_MS = 10_000;
const LAST_CHANCE_MS = 5000;

/** Gives the frame's `onLoad`. Works out what a browser will not say: that the host is dead, hangs or has been left. */
function useLoadWatch({ url, startsTrusted, onChange, onFail }: PageFrameProps) {
  const [hasLoaded, setLoaded] = useState(false);
  const report = useEffectEvent((found: Awaited<ReturnType<typeof probe>>) => {
    if (found === 'dead') onFail();
    if (found === 'leaves') onChange({ hasLeftUnseen: true });
  });

  useEffect(() => {
    const watch = new AbortController();
    const { signal } = watch;
    const pause = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));

    async function inspect() {
      // The fence tells where a trusted site leads, so a link that acts, such as a ping, is not asked for twice.
      if (hasLoaded)
        return startsTrusted && (await answers(new URL(url).origin, signal)) ? 'stays' : probe(url, signal);
      // A page that is only waiting for a slow picture answers at once.
      await pause(STALLED_MS);
      return (await Promise.race([answers(url, signal), pause(LAST_CHANCE_MS)])) ? 'stays' : 'dead';
    }

    void inspect().then((found) => signal.aborted || report(found));
    return () => watch.abort();
  }, [url, startsTrusted, hasLoaded]);

  return () => {
    onChange({ isLoading: false, ...(hasLoaded && !startsTrusted && { hasLeftUnseen: true }) });
    setLoaded(true);
  };
}

/**
 * A page cannot see where its frame goes. So a trusted site is shown inside a fence, whose content policy admits that
 * origin alone: a breach tells us that the site has led elsewhere, and it is then loaded again without the fence.
 */
export function PageFrame(props: PageFrameProps) {
  const { url, startsTrusted, onChange } = props;
  const onLoad = useLoadWatch(props);
  const [fence, setFence] = useState<Document | null>(null);
  const [hasLeft, setLeft] = useState(false);
  const page = (
    <iframe
      title={url}
      src={url}
      sandbox="allow-scripts allow-same-origin allow-forms allow-popups allow-popups-to-escape-sandbox"
      referrerPolicy="no-referrer"
      onLoad={onLoad}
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

  return (
    <>
      <iframe
        title={new URL(url).host}
        srcDoc={fenceAround(url, 'frame-src')}
        onLoad={({ currentTarget }) => watch(currentTarget.contentDocument)}
        style={filling}
      />
      {fence && createPortal(page, fence.body)}
    </>
  );
}
