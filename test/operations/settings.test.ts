import { globSync, readFileSync } from 'node:fs';
import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { loadEnvironment, slipsInEnvFile } from '@multipush/server/settings/environment';
import { readSettings, settingNames } from '@multipush/server/settings/settings';

const required = {
  DATABASE_URL: 'postgres://multipush@127.0.0.1/multipush',
  SECRET_KEY: 'k'.repeat(32),
  PUBLIC_URL: 'https://push.example.com',
};

async function readEnvFile(text: string) {
  await using folder = await mkdtempDisposable(join(tmpdir(), 'multipush-env-'));
  const file = join(folder.path, '.env');
  await writeFile(file, text);
  return { values: loadEnvironment(file), slips: slipsInEnvFile(settingNames, file) };
}

test('a .env saved on Windows, with quotes, spaces and comments, reads as meant', async () => {
  const lines = ['\ufeffSIGN_UP = open # for now', 'export QQ_BOT_SECRET="a#b"', 'SMS_SIGN_NAME=告警'];
  expect(await readEnvFile(lines.join('\r\n'))).toMatchObject({
    values: { SIGN_UP: 'open', QQ_BOT_SECRET: 'a#b', SMS_SIGN_NAME: '告警' },
    slips: [],
  });
});

test('a line of .env that is ignored or cut short is named, without its value', async () => {
  expect((await readEnvFile('SIGNUP=open\nTRUST_PROXY: on\nQQ_BOT_SECRET=hush#hush\n')).slips).toEqual([
    'SIGNUP in .env is ignored: docs/settings.md lists the settings',
    'TRUST_PROXY in .env is ignored: write it as TRUST_PROXY=value',
    'QQ_BOT_SECRET in .env is cut at its #: put it in quotes',
  ]);
});

test('every line of .env.example is a setting, and every setting is in the docs', async () => {
  const example = readFileSync('.env.example', 'utf8').replace(/^#(?=\w)/gm, '');
  expect((await readEnvFile(example)).slips).toEqual([]);
  const docs = globSync('docs/**/*.md')
    .map((page) => readFileSync(page, 'utf8'))
    .join('');
  expect(settingNames.filter((name) => !docs.includes(`\`${name}\``))).toEqual([]);
});

test.each([
  'postgres://user:p%23ss@db/multipush',
  'postgres://user:p@ss@db/multipush',
  'postgresql://user@/multipush?host=/run/postgresql',
  'postgres:///multipush',
])('DATABASE_URL may be %s', (DATABASE_URL) => {
  expect(readSettings({ ...required, DATABASE_URL })).toMatchObject({ DATABASE_URL });
});

test.each([
  ['DATABASE_URL', 'postgres://user:p#ss@db/multipush', '%23'],
  ['DATABASE_URL', 'postgres://user:p/ss@db/multipush', '%2F'],
  ['PUBLIC_URL', 'https://push.example.com/#/inbox', 'without'],
  ['LOG_LEVEL', 'verbose', 'debug, info'],
])('%s=%s is refused with its cure', (name, value, cure) => {
  expect(() => readSettings({ ...required, [name]: value })).toThrow(new RegExp(`${name}: .*${cure}`));
});
