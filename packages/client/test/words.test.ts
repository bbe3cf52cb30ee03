import { errors } from '@multipush/contract/errors';
import { Name } from '@multipush/contract/text';
import { expect, onTestFinished, test, vi } from 'vitest';
import { errorWords } from '../src/i18n/error-words.ts';
import { ruleText } from '../src/i18n/rules.ts';
import { timeText } from '../src/i18n/time.ts';
import { languageOf } from '../src/i18n/words.ts';

test('every error of the API has words of its own', () => {
  expect(Object.keys(errors).filter((code) => !(code in errorWords))).toEqual([]);
});

test("an input's rule is shown in the reader's language", () => {
  const { message } = Name.safeParse('x'.repeat(51)).error.issues[0];
  expect([ruleText(message, 'en'), ruleText(message, 'zh')]).toEqual([
    'Must be at most 50 characters',
    '最多 50 个字符',
  ]);
});

test.for([
  ['must be a number', '请填写数字'],
  ["must be a number, or a public channel's @name", '请填写数字，或公开频道的 @名称'],
  ['must be base64 after whsec_', 'whsec_ 之后须为 base64 编码'],
  ['must be one of text, markdown', '只能是以下之一：text, markdown'],
])("the server's %j keeps its detail in Chinese", ([rule, zh]) => {
  expect(ruleText(rule, 'zh')).toBe(zh);
});

test.for([
  [['zh-Hans-CN', 'en-US'], 'zh'],
  [['en-CN', 'zh-CN'], 'en'],
  [['ja-JP', 'zh-TW'], 'zh'],
  [['de-DE'], 'en'],
])('a device that prefers %j gets %s', ([locales, language]) => {
  expect(languageOf(locales)).toBe(language);
});

test("a send at 00:30 in Shanghai shows as 00:30 of the reader's today", () => {
  vi.stubEnv('TZ', 'Asia/Shanghai');
  onTestFinished(() => void vi.unstubAllEnvs());
  const [en, zh] = (['en', 'zh'] as const).map((language) => timeText(language, '2027-03-05T02:00:00Z'));

  expect(en.short('2027-03-04T16:30:00Z')).toBe('00:30');
  expect(zh.full('2027-03-04T16:30:00Z')).toBe('2027年3月5日 00:30');
  expect([en, zh].map(({ short }) => short('2027-03-04T15:59:00Z'))).toEqual(['Yesterday', '昨天']);
  expect(['2027-01-02T00:00:00Z', '2026-12-30T00:00:00Z'].map(en.short)).toEqual(['Jan 2', 'Dec 30, 2026']);
});
