import { z } from 'zod';
import { singleLine } from '@multipush/contract/text';
import { clip, preview } from '@multipush/render';
import type { Letter } from '../letter.ts';

/** `thing1=title` fills the template's field thing1 with the title. */
export const TemplateField = z
  .string()
  .regex(
    /^\w+=(title|content|time|priority|id|params\..+|text:.+)$/,
    'must list fields as name=value, where a value is title, content, time, priority, id, params.NAME or text:WORDS',
  )
  .refine((field) => !/^(first|remark)=/.test(field), 'cannot fill first or remark, which WeChat no longer shows')
  .refine((field) => !/^time\d*=(?!time$)/.test(field), 'must fill a time field with time')
  .refine((field) => !/^const\d*=(?!text:)/.test(field), 'must fill a const field with text: and an approved value')
  .transform((field) => ({ name: field.replace(/=.*/, ''), source: field.replace(/^\w+=/, '') }));
export type TemplateField = z.infer<typeof TemplateField>;

const EMOJI = /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\p{Cf}\p{Me}\p{Variation_Selector}]/gu;
const LONGEST_VALUE = 32;
const LONGEST_TEXT = 20;

const keepOnly = (allowed: RegExp, max: number, text: string) => text.match(allowed)?.slice(0, max).join('');

/** By a field's name without its number. Every other field takes any short text. None may be empty. */
const NARROW_FIELDS = new Map<string, (text: string) => string>([
  ['character_string', (text) => keepOnly(/[!-~]/g, LONGEST_VALUE, text) ?? '-'],
  ['number', (text) => text.match(/\d+(\.\d+)?/g)?.find(({ length }) => length <= LONGEST_VALUE) ?? '0'],
  ['phone_number', (text) => keepOnly(/[\d+-]/g, 17, text) ?? '0'],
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

const shortText = (text: string) =>
  clip(singleLine(text.replace(EMOJI, '').replaceAll('\u0085', ' ')), { max: LONGEST_TEXT, unit: 'utf16' }) || '-';

const fit = (text: string, name: string) => (NARROW_FIELDS.get(name.replace(/\d+$/, '')) ?? shortText)(text);

export const fillTemplate = (fields: TemplateField[], letter: Letter) =>
  Object.fromEntries(fields.map(({ name, source }) => [name, { value: fit(read(letter, source), name) }]));
