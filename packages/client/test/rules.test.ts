import { expect, test } from 'vitest';
import { bodyOf, compatible, faultsInMatch, matchOf, valuesOf } from '../src/rules/values.ts';

const withParams = (params: string) => ({ conditions: ['params' as const], match: { ...valuesOf().match, params } });

test('params are read as people write labels', () => {
  const typed = withParams('severity="info"\r\n\n severity = none \n环境：测试\nurl=http://x/?a=b');
  expect(matchOf(typed)).toEqual({ params: { severity: ['info', 'none'], 环境: ['测试'], url: ['http://x/?a=b'] } });
  expect(faultsInMatch(typed)).toEqual([]);
});

test.for(['', 'severity', 'severity=', 'severity!=info', 'job=~"db.*"'])('the params %j are refused', (typed) => {
  expect(faultsInMatch(withParams(typed))[0]?.message).toBe('must look like severity=critical');
});

test('a rule comes through its editor unchanged, and an empty list stays apart from none', () => {
  const rule = { name: 'Quiet', match: { words: ['a, b', 'c'], params: { env: ['dev'] } }, set: { escalate: [] } };
  expect(bodyOf(valuesOf(rule))).toEqual(rule);
});

test('inbox only and a channel put each other out', () => {
  expect(compatible(['channels', 'priority', 'inboxOnly'])).toEqual(['priority', 'inboxOnly']);
  expect(compatible(['inboxOnly', 'priority', 'fallback'])).toEqual(['priority', 'fallback']);
});
