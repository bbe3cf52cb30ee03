import * as fc from 'fast-check';
import { flavors as syntaxes } from '../src/flavors/index.ts';
import { compose, parseBody } from '../src/index.ts';

export const flavors = Object.keys(syntaxes);
export const fullUrl = 'https://push.example.com/m/abc_123';
export const seeded = { seed: 20_270_107, numRuns: 600 };

export const markdown = (content) => parseBody({ content, contentType: 'markdown' });
export const html = (content) => parseBody({ content, contentType: 'html' });
export const text = (content) => parseBody({ content, contentType: 'text' });

export const write = (flavor, body, { max = 100_000, unit = 'bytes', links, ...message }: any = {}) =>
  compose(
    { body, ...message },
    { flavor, limit: { max, unit }, fullUrl, labels: { full: 'Full message', open: 'Open' }, links },
  );

const tags =
  'a b i s p div span li ul ol dl dd h1 h2 pre code table tr td th caption blockquote ruby rt details summary svg math form select textarea style script noscript template'.split(
    ' ',
  );

const pieces = [
  ...tags.flatMap((tag) => [`<${tag}>`, `</${tag}>`]),
  ...'* ** _ ` ``` ~~ [ ] ( ) ! < > & " \' \\ | @ <!-- --> &lt; &#64; &#60; <br> <hr>'.split(' '),
  ...'db1 磁盘 👩‍💻 🇨🇳 é at everyone here ops !channel qqbot-at-everyone'.split(' '),
  ...'<@all> <!channel> @everyone @someone https://example.com/a_b?c=1&d=2 ](https://example.com/x)'.split(' '),
  ...'\n,\n\n, ,    ,\n# ,\n> ,\n- ,\n1. ,\n```\n,\n| a | b |\n|-|-|\n'.split(','),
  '<at user_id="all">',
  '<a href="https://example.com/?q=<@all>">',
  '<a href=" jav&#x09;ascript:run()">',
  '[x](javascript:run())',
  '<img src="https://example.com/i.png" alt="@ops" onerror="run()">',
  '<p style="position:fixed;color:#777;background:url(https://example.com/t.png)" onclick=run()>',
  '<span style="background:#123" title="</span><img src=x onerror=run()>">',
  '<iframe srcdoc="<script>run()</script>"></iframe>',
];

/** Bodies of jumbled markup, in every content type. */
export const sources = fc.record({
  content: fc.array(fc.constantFrom(...pieces), { maxLength: 60, size: 'max' }).map((chosen) => chosen.join('')),
  contentType: fc.constantFrom('markdown', 'html', 'text'),
});
