import { limits } from '@multipush/contract/limits';
import type { SendToken } from '@multipush/contract/tokens';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { escalationOf, Routing, routingOf } from '../src/sending/routing.ts';
import { countText, successRateText } from '../src/sending/use-stats.ts';

const withStep = (typed) => ({
  ...routingOf(),
  steps: [{ channels: ['sms'], afterMinutes: '5', repeatMinutes: '', ...typed }],
});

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

test('steps set in seconds through the API survive a form that shows minutes', async () => {
  const secondsFrom = (min: number) => fc.integer({ min, max: limits.escalationSeconds });
  const step = fc.record({
    channels: fc.constant(['sms']),
    afterSeconds: secondsFrom(1),
    repeatSeconds: fc.option(secondsFrom(limits.shortestRepeatSeconds), { nil: undefined }),
  });
  const ladder = fc.array(step, { minLength: 1, maxLength: limits.escalationSteps });
  const survives = (steps) => {
    const saved = escalationOf(Routing.parse(routingOf({ defaultEscalate: steps } as SendToken)));
    expect(saved).toEqual(steps.toSorted((a, b) => a.afterSeconds - b.afterSeconds));
  };
  await fc.assert(fc.property(ladder, survives), { seed: 1 });
});

test.for([' 1.5 ', '1,5 ', '１．５', '1。5'])('a wait typed as %j is 90 seconds', (typed) => {
  const steps = escalationOf(Routing.parse(withStep({ afterMinutes: typed, repeatMinutes: typed })));
  expect(steps).toMatchObject([{ afterSeconds: 90, repeatSeconds: 90 }]);
});

test.for([
  ...['', '0', '-5', 'soon', '1,000', '1441'].map((afterMinutes) => ({ afterMinutes })),
  ...['0', '0.4', 'often', '1441'].map((repeatMinutes) => ({ repeatMinutes })),
  { channels: [] },
])('a step with %j is refused', (typed) => {
  expect(Routing.safeParse(withStep(typed)).error.issues).toMatchObject([
    { path: ['steps', 0, ...Object.keys(typed)] },
  ]);
});
