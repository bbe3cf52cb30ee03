import { decodeUrlPart } from './forms.ts';

/** What a route knows of a form's fields, by their names in lower case. */
export interface FormNames {
  /** It holds text or a link. */
  isText(name: string): boolean;
  isKnown(name: string, isInQuery: boolean): boolean;
  /** Whether the route would take a known field with this value, which is still encoded. */
  accepts?(name: string, value: string): boolean;
  /** Fields of any name are shown, as by the hook for any JSON. */
  takesAny?: boolean;
}

/** With more than this, the form is left to be refused. */
const MAX_PIECES = 2000;
const NAME = /^[\w.%[\]-]+(?==)/;
/** As programs name their fields, and as the `A` of `Q&A` is not. A lone letter with a long number only defeats caches. */
const LIKE_A_FIELD = /^(?:[a-z][\w.%[-]|_|[A-Z](?:[a-z]|\w*_)|[a-z]=[\d.]{10,}$)/;
const FOREIGN_TOKEN = /^token=(?!mp_)/i;

const valueIn = (field: string) => field.slice(field.indexOf('=') + 1);

/** As `https://example.com/?a=1` or `GET /find?q=1` does. An encoder would have escaped the `=`. */
function endsInQuery(text: string, startsInQuery: boolean) {
  const last = text.lastIndexOf('=');
  return (last >= 0 || startsInQuery) && !/[\t-\r ]/.test(text.slice(last + 1));
}

/**
 * Splits a form into its fields, but not at an & that is part of a text, as in `curl -d 'desp=R&D build failed'` or in
 * a link with a query. A text ends only at a field that the route knows or, outside a query, at what is named like one.
 */
export function splitForm(form: string, names: FormNames, onRejoined?: (piece: string) => void) {
  const pieces = form.split('&', MAX_PIECES + 1);
  if (pieces.length > MAX_PIECES) return pieces;
  const fields: string[] = [];
  const seen = new Set<string>();
  let text: { isInQuery: boolean; hasSpace: boolean } | undefined;

  /** What the route would refuse is likelier a part of the link, and must not cost the alert. */
  const endsQuery = (piece: string, name: string) =>
    names.isKnown(name, true) &&
    !seen.has(name) &&
    !FOREIGN_TOKEN.test(piece) &&
    (names.accepts?.(name, valueIn(piece)) ?? true);

  function continuesText(piece: string, name: string | undefined, next = '') {
    if (!text) return false;
    if (!piece) return text.hasSpace || (next !== '' && !NAME.test(next));
    if (!name) return text.hasSpace || !names.isKnown(piece, true);
    if (text.isInQuery) return !endsQuery(piece, name);
    if (names.takesAny || LIKE_A_FIELD.test(piece)) return false;
    return /^[A-Z]=/.test(piece) || !names.isKnown(name, false);
  }

  pieces.forEach((piece, index) => {
    const name = NAME.exec(piece)?.[0].toLowerCase();
    let added = piece;
    if (continuesText(piece, name, pieces[index + 1])) {
      fields.push(`${fields.pop()}&${piece}`);
      if (piece) onRejoined?.(piece);
    } else {
      fields.push(piece);
      seen.add(name ?? '');
      text = name && names.isText(name) ? { isInQuery: false, hasSpace: false } : undefined;
      added = valueIn(piece);
    }
    text &&= { isInQuery: endsInQuery(added, text.isInQuery), hasSpace: text.hasSpace || added.includes(' ') };
  });
  return fields;
}

/** Of a split form's fields, names those that may as well be more of a link, as in `url=https://a.cn/?b=1&key=disk`. */
export function namesAfterLinks(fields: string[], names: FormNames): string[] {
  let isAfterLink = false;
  return fields.flatMap((field) => {
    const [name = '', value] = [NAME.exec(field)?.[0], valueIn(field)];
    const isDoubtful = isAfterLink && name !== '' && !value.startsWith('mp_');
    const endsInLink = value.includes('?') && endsInQuery(value, false) && names.isText(name.toLowerCase());
    isAfterLink = endsInLink || (isDoubtful && endsInQuery(value, true));
    return isDoubtful ? name : [];
  });
}

/** A field whose value is one word with a + at an end, as `+1` and `A+` are. */
const PLUS_AT_END = /^([^=]+)=(\+[^+%]+|[^+%]+\+)$/;

/** Of a split form's texts, gives as typed those whose + is read as a space, but may as well be a plus. */
export function wordsLosingPlus(fields: string[], names: FormNames) {
  const words: Record<string, string> = {};
  for (const field of fields) {
    const [, name, word = ''] = PLUS_AT_END.exec(field) ?? [];
    if (name && names.isText(name.toLowerCase()) && !decodeUrlPart(word, { isLossy: true }).includes('+'))
      words[name] = word;
  }
  return words;
}
