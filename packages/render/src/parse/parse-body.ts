import { type Body, element, type Source } from '../tree.ts';
import { linkify, markdownToHtml } from './markdown.ts';
import { sanitise } from './sanitise.ts';

// oxlint-disable-next-line no-control-regex -- terminal colour codes and other control characters
const UNPRINTABLE = /\x1b\[[\d;?]*[a-z]|[\0-\x08\x0b\x0c\x0e-\x1f\x7f]/gi;

// Not a line that the next one makes a heading or a table's head.
const FIRST_LINE = /^(?:#{1,6} )?(.{1,400})(?:\r?\n(?![ |:=-]{2,}\r?(?:\n|$))|$)/;

export function belowTitle({ content, title }: Source) {
  const [line, words] = (title && FIRST_LINE.exec(content)) || [];
  // A title cannot be tapped, so a line with an address stays.
  return line && words?.trim() === title && !line.includes('://') ? content.slice(line.length) : content;
}

export function parseBody(source: Source): Body {
  const { contentType } = source;
  const text = belowTitle(source)
    .replace(UNPRINTABLE, '')
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n');
  if (!text.trim()) return { nodes: [] };
  if (contentType === 'text') {
    return { nodes: [{ ...element('p', linkify(text.trimEnd())), style: { 'white-space': 'pre-wrap' } }] };
  }
  return { nodes: sanitise(contentType === 'html' ? text : markdownToHtml(text)) };
}
