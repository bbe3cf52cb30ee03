import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { holdPictures, mayNamePictures, parseBody } from '../src/index.ts';

const URL = 'https://example.com/a.png';
const PICTURES = [`![a](${URL})`, `![a][1]\n\n[1]: ${URL}`, `<IMG src="${URL}">`, `<p><image src="${URL}"></p>`];
const INSERTS = ['', '\x1b[0m', '\x01', '\r', '\n', ' ', '\\', '\ufeff', '<!---->'];

test('the quick look misses no picture that parsing finds', async () => {
  const sources = fc.record({
    content: fc
      .tuple(fc.constantFrom(...PICTURES), fc.nat(6), fc.constantFrom(...INSERTS))
      .map(([picture, at, insert]) => picture.slice(0, at) + insert + picture.slice(at)),
    contentType: fc.constantFrom('markdown', 'html', 'text'),
  });
  const property = fc.property(sources, (source) => {
    fc.pre(holdPictures(parseBody(source), () => undefined).held.length > 0);
    expect(mayNamePictures(source)).toBe(true);
  });
  await fc.assert(property, { seed: 1 });
});
