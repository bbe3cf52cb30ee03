import { sha256 } from '@noble/hashes/sha2.js';
import { escapeHtml } from '../escape-html.ts';
import type { Scheme } from '../palette.ts';
import { isImageUrl, isLinkUrl } from '../parse/urls.ts';
import type { Body } from '../tree.ts';
import { pictureStyles } from './picture.ts';
import { frameScript } from './scripts.ts';
import { layoutStyles, paletteStyles } from './styles.ts';
import { type BodyColors, FONTS } from './theme.ts';
import { toHtmlOn } from './write-html.ts';

type DocumentOptions = {
  scheme: Scheme;
  colors: BodyColors;
  fontScale?: number;
  imageFailedLabel: string;
};

export type Picture = { url: string; alt: string };

type FrameMessage =
  | { type: 'height'; height: number }
  | { type: 'link'; url: string }
  | { type: 'failed'; url: string }
  | ({ type: 'picture' } & Picture)
  | { type: 'key'; key: string }
  | { type: 'close' };

/** A `srcdoc` frame also obeys its parent's content policy, which must therefore list this in `script-src`. */
export const frameScriptHash = `'sha256-${btoa(String.fromCharCode(...sha256(new TextEncoder().encode(frameScript))))}'`;

const POLICY = `default-src 'none'; img-src https: http: data:; style-src 'unsafe-inline'; script-src ${frameScriptHash}; base-uri 'none'; form-action 'none'`;

function page(html: string, { scheme, colors, fontScale = 1, imageFailedLabel }: DocumentOptions): string {
  return `<!doctype html>
<html><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta http-equiv="X-DNS-Prefetch-Control" content="off">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="referrer" content="no-referrer">
<style>
html{color-scheme:${scheme};background:${colors.background};-webkit-text-size-adjust:100%}
body{margin:0;font:${16 * fontScale}px ${FONTS}}
${layoutStyles}
${paletteStyles(colors)}
${pictureStyles}
.mp-stage.mp-body{background:${colors.subtle}}
.mp-stage.mp-body>*{margin:auto;max-width:none;border-radius:0}
</style>
</head><body data-image-failed="${escapeHtml(imageFailedLabel)}">${html}<script>${frameScript}</script></body></html>`;
}

/** A whole page for a WebView or a sandboxed frame. */
export const toDocument = (body: Body, options: DocumentOptions) => page(toHtmlOn(body, options.colors), options);

/** A page like that of `toDocument`, which shows one picture and lets the reader zoom in. */
export const toPictureDocument = ({ url, alt }: Picture, options: DocumentOptions) =>
  page(
    `<div class="mp-body mp-stage" tabindex="0"><img src="${escapeHtml(url)}" alt="${escapeHtml(alt)}"></div>`,
    options,
  );

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Reads what one of these pages posted; null for anything else that reaches the same listener. */
export function readFrameMessage(data: unknown): FrameMessage | null {
  const message = typeof data === 'string' ? parseJson(data) : null;
  if (typeof message !== 'object') return null;
  const { type, height, url, alt, key }: Record<string, unknown> = { ...message };
  if (type === 'height' && typeof height === 'number' && Number.isFinite(height) && height >= 0)
    return { type, height };
  if (type === 'link' && typeof url === 'string' && isLinkUrl(url)) return { type, url };
  if (type === 'picture' && typeof url === 'string' && isImageUrl(url) && typeof alt === 'string')
    return { type, url, alt };
  if (type === 'failed' && typeof url === 'string') return { type, url };
  if (type === 'key' && typeof key === 'string') return { type, key };
  return type === 'close' ? { type } : null;
}
