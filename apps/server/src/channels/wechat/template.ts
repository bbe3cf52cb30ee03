import { singleLine } from '@multipush/contract/text';
import { clip, preview } from '@multipush/render';
import type { TemplateField } from '../../settings/wechat.ts';
import type { Letter } from '../letter.ts';

const EMOJI = /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\p{Cf}\p{Me}\p{Variation_Selector}]/gu;
const LONGEST_VALUE = 32;
const LONGEST_TEXT = 20;

const keepOnly = (allowed: RegExp, max: number, text: string) => text.match(allowed)?.slice(0, max).join('');

const shortText = (text: string, max = LONGEST_TEXT) =>
  clip(singleLine(text.replace(EMOJI, '').replaceAll('\u0085', ' ')), { max, unit: 'utf16' }) || '-';

const ungrouped = (text: string) => text.replace(/(?<=\d),(?=\d{3})/g, '');

const AMOUNT = /[¥￥$€£]?(?<![\d.])\d{1,10}(?!\d)(\.\d{1,2})?元?/;
const NUMBER_PLATE = /[\u4e00-\u9fff][A-Z](?:[A-Z\d]{4,5}[挂学警港澳]|[A-Z\d]{5,6})/;

/** By a field's name without its number. Every other field takes any short text. None may be empty. */
const NARROW_FIELDS = new Map<string, (text: string) => string>([
  ['character_string', (text) => keepOnly(/[!-~]/g, LONGEST_VALUE, text) ?? '-'],
  [
    'number',
    (text) =>
      ungrouped(text)
        .match(/\d+(\.\d+)?/g)
        ?.find(({ length }) => length <= LONGEST_VALUE) ?? '0',
  ],
  ['phone_number', (text) => keepOnly(/[\d+-]/g, 17, text) ?? '0'],
  ['short_thing', (text) => shortText(text, 5)],
  ['amount', (text) => AMOUNT.exec(ungrouped(text))?.[0] ?? '0'],
  [
    'car_number',
    (text) => NUMBER_PLATE.exec(text.toUpperCase().replace(/[ ·-]/g, ''))?.[0] ?? keepOnly(/[a-z\d]/gi, 8, text) ?? '0',
  ],
  ['phrase', (text) => keepOnly(/[\u4e00-\u9fff]/g, 5, text) ?? '通知'],
]);

/** In Chinese, like a template's own labels, so that a phrase field can hold them. */
const PRIORITIES = { low: '低', normal: '普通', high: '重要', urgent: '紧急' };

function read(letter: Letter, source: string) {
  const { timeZone } = letter;
  switch (source) {
    case 'title':
      return letter.title;
    case 'content':
      return preview(letter, 2 * LONGEST_VALUE);
    case 'time':
      // Sweden writes 2027-01-02 15:04, as WeChat wants it.
      return letter.createdAt.toLocaleString('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    case 'priority':
      return PRIORITIES[letter.priority];
    case 'id':
      return letter.messageId.replaceAll('-', '');
    default:
      if (source.startsWith('text:')) return source.slice('text:'.length);
      return Object.entries(letter.params).find(([name]) => source === `params.${name}`)?.[1] ?? '';
  }
}

const fit = (text: string, name: string) => (NARROW_FIELDS.get(name.replace(/\d+$/, '')) ?? shortText)(text);

export const fillTemplate = (fields: TemplateField[], letter: Letter) =>
  Object.fromEntries(fields.map(({ name, source }) => [name, { value: fit(read(letter, source), name) }]));
