// What is done about a sign that a provider would act on and gives no way to escape. It is never swapped for another.
import type { Wrap } from './syntax.ts';

/** A word joiner, which would not show even if it were sent. */
const FLAG = '\u2060';

/**
 * Tells the writer that this sign would be read as markup. Its word then goes as code, or else its whole block. If the
 * provider has neither, the flag stays, and tells the channel to send plain text.
 */
export const flag: Wrap = (sign) => sign + FLAG;

export const flagging =
  (signs: RegExp): Wrap =>
  (text) =>
    text.replace(signs, flag);

/** Whether `written` has flags that did not come with the `plain` text. */
export const isFlagged = (written: string, plain = '') =>
  written.includes(FLAG) && written.split(FLAG).length > plain.split(FLAG).length;

/** For what acts even in code and in plain text, as a mention does: a zero-width space after its sign breaks it up. */
export const breakingUp =
  (signs: RegExp): Wrap =>
  (text) =>
    text.replace(signs, '$&\u200b');
