import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

const { PATH = '' } = process.env;

/** Gives a way to run the first of these on PATH, with no proxy or settings from the environment. */
export function program(...names: string[]) {
  const path = names.flatMap((name) => PATH.split(delimiter).map((folder) => join(folder, name))).find(existsSync);
  if (!path) throw new Error(`These checks need ${names.join(' or ')} on PATH`);
  return (...words: string[]) => promisify(execFile)(path, words, { env: { PATH, LANG: 'C.UTF-8' } });
}

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'multipush-client-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}
