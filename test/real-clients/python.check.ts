import { expect } from 'vitest';
import { samplesFor } from '@multipush/contract/samples';
import { test } from '../dialects/reader.ts';
import { program } from './programs.ts';

test('the Python sample sends', async ({ world, user }) => {
  const { code } = samplesFor({ url: world.url, token: user.token }).find(({ id }) => id === 'python');
  await program('python3')('-c', code);
  expect((await user.latest()).title).toBe('Backup finished');
});
