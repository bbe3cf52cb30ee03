import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMatcher } from '@multipush/server/send/match';
import { createPhraseFinder } from '@multipush/server/send/phrases';

const matches = (match, sent = {}, circumstances = {}) =>
  createMatcher([match])(
    { title: 'Alert', content: '', contentType: 'markdown', ...sent },
    { priority: 'normal', time: 0, timeZone: 'UTC', ...circumstances },
  ) === 0;

const html = (content) => ({ content, contentType: 'html' });

test.for([
  [{}, {}, true],
  [{ priority: ['high', 'urgent'] }, {}, false],
  [{ tag: ['web', 'DB'] }, { tags: ['prod', 'db'] }, true],
  [{ tag: 'db' }, { tags: ['db1'] }, false],
  [{ params: { Severity: ['info', 'none'], env: 'dev' } }, { params: { severity: 'INFO', env: 'dev' } }, true],
  [{ params: { severity: 'info', env: 'dev' } }, { params: { severity: 'info' } }, false],
  [{ params: { constructor: 'x' } }, {}, false],
  [{ tag: 'db', words: 'disk' }, { tags: ['db'] }, false],
  [{ words: 'disk full' }, { content: `${'x'.repeat(49_000)} DISK\r\n full` }, true],
  [{ words: 'ｃｐｕ过高' }, { title: '主库CPU过高！' }, true],
  [{ words: 'a.c' }, { content: 'abc' }, false],
  [{ words: 'alert over' }, { content: 'over' }, false],
  [{ words: 'load: a > b' }, html('<p><b>Load</b>: a &gt; b</p>'), true],
  [{ words: ['href', 'br'] }, html('<a href="x">y</a><br>'), false],
] as const)('%j on %#', ([match, sent, expected]) => {
  expect(matches(match, sent)).toBe(expected);
});

const NIGHT = { start: '22:00', end: '07:00' };

// New York's clocks go forward on Sunday, 14 March 2027.
test.for([
  [{ days: 'sat', hours: NIGHT }, '2027-03-13T21:59-05:00', false],
  [{ days: 'sat', hours: NIGHT }, '2027-03-13T22:00-05:00', true],
  [{ days: 'sat', hours: NIGHT }, '2027-03-14T00:00-05:00', true],
  [{ days: 'sat', hours: NIGHT }, '2027-03-14T06:59-04:00', true],
  [{ days: 'sat', hours: NIGHT }, '2027-03-14T07:00-04:00', false],
  [{ days: 'sat', hours: NIGHT }, '2027-03-13T03:00-05:00', false],
  [{ days: 'sun', hours: NIGHT }, '2027-03-15T03:00-04:00', true],
  [{ days: ['sat', 'sun'] }, '2027-03-14T23:59-04:00', true],
  [{ days: ['sat', 'sun'] }, '2027-03-15T00:00-04:00', false],
  [{ hours: { start: '09:00', end: '18:00' } }, '2027-03-15T09:00-04:00', true],
  [{ hours: { start: '09:00', end: '18:00' } }, '2027-03-15T18:00-04:00', false],
] as const)('%j at %s', ([match, time, expected]) => {
  expect(matches(match, {}, { time: Date.parse(time), timeZone: 'America/New_York' })).toBe(expected);
});

test('one pass finds just the phrases that a search for each would, however they overlap', () => {
  const unit = fc.constantFrom('a', 'a', 'a', 'b', 'b', '.', '|', '\\', '(', '😀');
  const phrases = fc.array(fc.string({ unit, minLength: 1, maxLength: 4 }), { minLength: 1 });
  return fc.assert(
    fc.property(phrases, fc.string({ unit, maxLength: 40, size: 'max' }), (wanted, text) => {
      expect(wanted.filter(createPhraseFinder(wanted)(text))).toEqual(wanted.filter((each) => text.includes(each)));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
