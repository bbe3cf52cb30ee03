import { escapeHtml } from '@multipush/render';

/** A page whose content policy admits this address's origin alone, for frames or for requests. */
export const fenceAround = (url: string, directive: 'frame-src' | 'connect-src') =>
  `<meta http-equiv="Content-Security-Policy" content="${directive} ${escapeHtml(new URL(url).origin)}">`;

/** We may not read the answer, but do learn whether there was one. */
export const answers = (url: string, signal: AbortSignal, from: Window = window) =>
  from.fetch(url, { method: 'HEAD', mode: 'no-cors', credentials: 'omit', referrerPolicy: 'no-referrer', signal }).then(
    () => true,
    () => false,
  );

/** A frame loads alike for a page, a redirect and the browser's own error. A fenced request fails at a redirect too. */
export async function probe(url: string, signal: AbortSignal) {
  const fence = Object.assign(document.createElement('iframe'), {
    hidden: true,
    srcdoc: fenceAround(url, 'connect-src'),
  });
  try {
    await new Promise((resolve) => document.body.appendChild(fence).addEventListener('load', resolve));
    if (await answers(url, signal, fence.contentWindow ?? window)) return 'stays';
    return (await answers(url, signal)) ? 'leaves' : 'dead';
  } finally {
    fence.remove();
  }
}
