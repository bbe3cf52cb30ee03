import { readFileSync } from 'node:fs';

const FENCED = /^```(\w*)\n(.*?)^```$/gms;

const read = (page: string) => readFileSync(page, 'utf8');

export const proseOf = (page: string) => read(page).replace(FENCED, '');

export const codeSpansOf = (text: string) => Array.from(text.matchAll(/`([^`]+)`/g), ([, code]) => code);

/** Its fenced blocks, or only those in this language. */
export const samplesOf = (page: string, wanted?: string) =>
  [...read(page).matchAll(FENCED)].filter(([, language]) => !wanted || language === wanted).map((found) => found[2]);

export const inBothLanguages = (name: string) => [`docs/${name}.md`, `docs/zh-CN/${name}.md`];
