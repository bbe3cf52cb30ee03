import { existsSync, globSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { codeSpansOf, inBothLanguages, proseOf } from './pages.ts';

const docs = globSync('docs/**/*.md');

const linksOf = (page: string) =>
  Array.from(
    proseOf(page)
      .replace(/`[^`]+`/g, '')
      .matchAll(/(?:\]\(|src=")(?!https?:)([^#)"]*)(?:#([^)]+))?/g),
    ([, path, anchor]) => ({ file: path ? join(dirname(page), path) : page, anchor }),
  );

/** As GitHub makes them. */
const anchorsOf = (page: string) =>
  Array.from(proseOf(page).matchAll(/^#+ (.+)/gm), ([, heading]) =>
    heading
      .toLowerCase()
      .replace(/[^\p{L}\p{N} _-]/gu, '')
      .replaceAll(' ', '-'),
  );

const isDead = ({ file, anchor }) => !existsSync(file) || (anchor && !anchorsOf(file).includes(anchor));
const inEnglish = (page: string) => page.replace('zh-CN/', '');

test('every link leads to a file, and to a heading that it has', () => {
  for (const page of [...globSync('*.md'), ...docs]) expect.soft(linksOf(page).filter(isDead), page).toEqual([]);
});

test.for(['README.md', 'README.zh-CN.md'])('%s links every page', (readme) => {
  const linked = new Set(linksOf(readme).map(({ file }) => inEnglish(file)));
  expect(docs.filter((page) => !linked.has(inEnglish(page)))).toEqual([]);
});

test.for(globSync('docs/zh-CN/*.md'))('%s has the sections, fields and settings of the English page', (translation) => {
  const [english, chinese] = inBothLanguages(basename(translation, '.md')).map((page) => ({
    sections: anchorsOf(page).length,
    names: [...new Set(codeSpansOf(proseOf(page)))].toSorted(),
  }));
  expect(chinese).toEqual(english);
});
