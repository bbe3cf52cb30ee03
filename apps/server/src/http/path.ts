import { decodeUrlPart } from './forms.ts';

function withValidEscapes(path: string) {
  try {
    decodeURIComponent(path);
    return path;
  } catch {
    return path.replace(/(?:%(?:[\da-f]{2})?)+/gi, (run) => encodeURIComponent(decodeUrlPart(run, { isLossy: true })));
  }
}

/**
 * Gives a URL that the router takes. Tools add "/message" to an address that already ends in a slash, and Bark's
 * senders put text in the path, with a bare % or cut inside a character.
 */
export const mendPath = (url: string) =>
  /\/\/|%/.test(url) ? url.replace(/^\/[^?]*/, (path) => withValidEscapes(path.replace(/\/{2,}/g, '/'))) : url;
