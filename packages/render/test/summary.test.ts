import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { measure, preview, titleOf } from '../src/index.ts';
import { seeded, sources } from './support.ts';

test.each([
  ['Disk full\nsecond line', 'markdown', 'Disk full'],
  ['[FIRING:2] disk_usage\r\nx', 'markdown', '[FIRING:2] disk_usage'],
  ['\n\n## **Disk** `full`\nx', 'markdown', 'Disk full'],
  ['---\n- [db1](https://example.com) down', 'markdown', 'db1 down'],
  ['```sh\ndf -h\n```', 'markdown', 'df -h'],
  ['load<5 in <module>', 'markdown', 'load<5 in <module>'],
  [`<style>${'p{}'.repeat(900)}</style><h1>磁盘 &amp; 内存</h1><p>x</p>`, 'html', '磁盘 & 内存'],
  ['# **as typed**', 'text', '# **as typed**'],
  ['![](https://example.com/c.png)', 'markdown', ''],
  [' \n ', 'text', ''],
  ['👩‍💻'.repeat(500), 'markdown', `${'👩‍💻'.repeat(9)}…`],
])('title %#', (content, contentType, title) => {
  expect(titleOf({ content, contentType }, 30)).toBe(title);
});

test('a preview is one line with no markers or addresses', () => {
  const content = '# Disk\n> **91%** on [db1](https://example.com)\n\n![](https://example.com/c.png)\n\n---\nact now';
  expect(preview({ content, contentType: 'markdown' })).toBe('Disk 91% on db1 act now');
});

const long = 'x'.repeat(700);

test.each([
  [`See [the log](https://example.com/${long})`, 'See the log'],
  [`See ![](data:image/png;base64,${long})`, 'See'],
  [`See <a href="https://example.com/${long}">log</a>`, 'See'],
  [`<section><p>See</p><style>${long}</style></section>`, 'See'],
  [`<table><tr><td>See <!-- ${long} --></td></tr></table>`, 'See'],
  [`See **${long}**`, `See **${'x'.repeat(13)}…`],
  [`A <script> tag ${long}`, 'A <script> tag xxxx…'],
])('a preview of a body cut inside its markup %#', (content, expected) => {
  expect(preview({ content: content.slice(0, 600), contentType: 'markdown' }, 20)).toBe(expected);
});

test.each([
  ['html', `<!doctype html><html><head><style>${'p{color:red}'.repeat(3000)}</style></head><body><p>db down</p>`],
  ['markdown', `<style>\n${'p { color: red }\n'.repeat(2000)}</style>\n\n**db** down`],
  ['markdown', `![](data:image/png;base64,${'A'.repeat(30_000)})\ndb down`],
])('a preview passes over a long style sheet or image %#', (contentType, content) => {
  expect(preview({ content, contentType })).toBe('db down');
});

test('any preview or title is one line within its length', async () => {
  await fc.assert(
    fc.property(sources, fc.integer({ min: 1, max: 140 }), (source, max) => {
      for (const line of [preview(source, max), titleOf(source, max)]) {
        expect(line).not.toMatch(/\n|^ | $/);
        expect(measure(line, 'characters')).toBeLessThanOrEqual(max);
      }
    }),
    seeded,
  );
});
