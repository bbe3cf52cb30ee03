import { limits } from '@multipush/contract/limits';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { escalationOf, minutesText, Routing, routingOf } from '../src/sending/routing.ts';
import { countText, successRateText } from '../src/sending/use-stats.ts';

const escalatingAfter = (escalateMinutes: string) => ({ ...routingOf(), escalateTo: ['sms'], escalateMinutes });

test('the success rate never rounds a lone failure or success away', () => {
  const rates = [null, 0, 0.00001, 2 / 3, 0.99999, 1];
  expect(rates.map(successRateText)).toEqual(['—', '0%', '0.1%', '66.7%', '99.9%', '100%']);
});

test('counts stay short enough for a bar', () => {
  expect([9999, 12_345, 999_499, 999_500].map(countText)).toEqual(['9999', '12k', '999k', '1.0M']);
});

test('a wait set in seconds through the API survives a form that shows minutes', async () => {
  const survives = (seconds: number) =>
    escalationOf(Routing.parse(escalatingAfter(minutesText(seconds)))).afterSeconds === seconds;
  await fc.assert(fc.property(fc.integer({ min: 1, max: limits.escalationSeconds }), survives), { seed: 1 });
});

test.for([' 1.5 ', '1,5 ', '１．５', '1。5'])('a wait typed as %j is 90 seconds', (typed) => {
  expect(escalationOf(Routing.parse(escalatingAfter(typed))).afterSeconds).toBe(90);
});

test.for(['', '0', '-5', 'soon', '1,000', '1441'])('a wait typed as %j is refused', (typed) => {
  expect(Routing.safeParse(escalatingAfter(typed)).error.issues).toMatchObject([{ path: ['escalateMinutes'] }]);
});
