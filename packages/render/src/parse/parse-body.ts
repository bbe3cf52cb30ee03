import { type Body, element, type Source } from '../tree.ts';
import { linkify, markdownToHtml } from './markdown.ts';
import { sanitise } from './sanitise.ts';

// oxlint-disable-next-line no-control-regex -- terminal colour codes and other control characters
const UNPRINTABLE = /\x1b\[[\d;?]*[a-z]|[\0-\x08\x0b\x0c\x0e-\x1f\x7f]/gi;

export function parseBody({ content, contentType }: Source): Body {
  const text = content
    .replace(UNPRINTABLE, '')
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n');
  if (!text.trim()) return { nodes: [] };
  if (contentType === 'text') {
    return { nodes: [{ ...element('p', linkify(text.trimEnd())), style: { 'white-space': 'pre-wrap' } }] };
  }
  return { nodes: sanitise(contentType === 'html' ? text : markdownToHtml(text)) };
}
