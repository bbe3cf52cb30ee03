import { z } from 'zod';
import { limits } from './limits.ts';

/** Counts only when the UTF-16 length leaves the answer open. */
export const fitsIn = (value: string, characters: number) =>
  value.length <= characters || (value.length <= characters * 2 && Array.from(value).length <= characters);

// oxlint-disable no-control-regex
/** Any but tab, line feed and carriage return. */
const CONTROLS = String.raw`\x00-\x08\x0b\x0c\x0e-\x1f\x7f`;
/** For colour, cursor and title. */
const terminalSequence = /\x1b(?:\[[0-?]*[ -/]*[@-~]|\][^\x07\x1b]*(?:\x07|\x1b\\)|[()][0-9A-B])/;
// oxlint-enable no-control-regex
const terminalNoise = new RegExp(`${terminalSequence.source}|[${CONTROLS}]`, 'g');
const withoutControls = new RegExp(`^[^${CONTROLS}]*$`);

/** Text as a person would see it in a terminal, which is also text that PostgreSQL can store. */
export const printable = (value: string) =>
  (withoutControls.test(value) ? value : value.replace(terminalNoise, '')).toWellFormed();

export const singleLine = (value: string) => printable(value).replace(/\s+/g, ' ').trim();

const upTo = (schema: z.ZodString, max: number) =>
  schema.refine((value) => fitsIn(value, max), `must be at most ${max} characters`).meta({ maxLength: max });

/** A possibly empty line of typed text. */
export const line = (max: number) => upTo(z.string().overwrite(singleLine), max);
export const requiredLine = (max: number) => line(max).min(1, 'must not be empty');
/** Anything but spaces, zero-width characters, fillers, lone marks and the blank Braille cell. */
const visibleCharacter = /[^\s\p{Default_Ignorable_Code_Point}\p{Cc}\p{Cf}\p{M}\u2800]/u;
/** A line by which people must be able to tell one thing from another. */
export const visibleLine = (max: number) =>
  requiredLine(max).refine((value) => visibleCharacter.test(value), 'must not be empty');
/** Typed text that may span lines. */
export const paragraph = (max: number) => upTo(z.string().overwrite(printable).trim(), max);

export const Id = z.uuid();
export const Name = visibleLine(limits.name);
export const Timestamp = z.iso.datetime({ offset: true });
export const ById = z.object({ id: Id });

const SCHEMES_THAT_RUN_OR_READ = /^(javascript|vbscript|data|file|blob|about|content|intent):/i;

export const Link = line(limits.url).refine(
  (link) => /^([a-z][a-z0-9+.-]*:\/\/|mailto:|tel:)\S/i.test(link) && !SCHEMES_THAT_RUN_OR_READ.test(link),
  'must be a whole link, such as https://example.com/status',
);

export const Language = z.enum(['en', 'zh']);
export type Language = z.infer<typeof Language>;

/** Words that the server supplies for a screen to show. */
export const Localized = z.object({ en: z.string(), zh: z.string() });
export type Localized = z.infer<typeof Localized>;

export const TimeZone = z.string().max(64).refine(isTimeZone, 'must be a time zone such as Asia/Shanghai');

function isTimeZone(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) });
export const pageOf = <Item extends z.ZodType>(item: Item) => listOf(item).extend({ hasMore: z.boolean() });

export const PageQuery = z.object({
  before: Id.optional().describe('Gives the page of items older than this one.'),
  limit: z.coerce.number<number>().int().min(1).max(limits.largestPage).default(limits.pageSize),
});
