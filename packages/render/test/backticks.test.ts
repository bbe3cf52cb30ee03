import { expect, test } from 'vitest';
import { markdown, write } from './support.ts';

test.for(['googleChat', 'clawbot'])('a command with backticks can be copied from %s', (flavor) => {
  const command = 'DAY=`date +%F`; rm /var/log/*/*_old_$DAY.log';
  expect(write(flavor, markdown(command))).toBe(['```', command, '```'].join('\n'));
});
