import type { Letter } from './letter.ts';

const MOST_LINK_BYTES = 500;

/** What a tap opens. A link that would crowd out the text gives way to the hosted page, which offers it. */
export const tapLinkOf = (letter: Letter) =>
  letter.url && Buffer.byteLength(letter.url) > MOST_LINK_BYTES ? letter.pageUrl() : (letter.url ?? undefined);

/** Bark and ntfy put words of their own in an empty body, so a title that stands alone goes there. */
export const titleAndBody = (title: string, body: string) =>
  body && body !== title ? { title, body } : { body: title };
