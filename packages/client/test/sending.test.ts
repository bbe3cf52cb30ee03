import { limits } from '@multipush/contract/limits';
import type { SendToken } from '@multipush/contract/tokens';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { escalationOf, Routing, routingOf } from '../src/sending/routing.ts';
import { countText, successRateText } from '../src/sending/use-stats.ts';

const escalatingAfter = (escalateMinutes: string) => ({ ...routingOf(), escalateTo: ['sms'], escalateMinutes });

test('the success rate never rounds a lone failure or success away', () => {
  const rates = [null, 0, 0.00001, 2 / 3, 0.99999, 1];
  expect(rates.map(successRateText)).toEqual(['—', '0%', '0.1%', '66.7%', '99.9%', '100%']);
});

test.for([
  [9999, '9999', '9999'],
  [10_000, '10k', '1万'],
  [12_345, '12k', '1.2万'],
  [99_960, '100k', '10万'],
  [999_499, '999k', '100万'],
  [1_234_567, '1.2M', '123万'],
] as const)('a count of %i stands above a bar as %s or %s', ([count, en, zh]) => {
  expect([countText(count, 'en'), countText(count, 'zh')]).toEqual([en, zh]);
});

test('a wait set in seconds through the API survives a form that shows minutes', async () => {
  const survives = (afterSeconds: number) => {
    const token = { defaultEscalate: { channels: ['sms'], afterSeconds } } as SendToken;
    return escalationOf(Routing.parse(routingOf(token))).afterSeconds === afterSeconds;
  };
  await fc.assert(fc.property(fc.integer({ min: 1, max: limits.escalationSeconds }), survives), { seed: 1 });
});

test.for([' 1.5 ', '1,5 ', '１．５', '1。5'])('a wait typed as %j is 90 seconds', (typed) => {
  expect(escalationOf(Routing.parse(escalatingAfter(typed))).afterSeconds).toBe(90);
});

test.for(['', '0', '-5', 'soon', '1,000', '1441'])('a wait typed as %j is refused', (typed) => {
  expect(Routing.safeParse(escalatingAfter(typed)).error.issues).toMatchObject([{ path: ['escalateMinutes'] }]);
});
