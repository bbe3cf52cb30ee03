/** What a route knows of a form's fields, by their names in lower case. */
export interface FormNames {
  /** It holds text or a link. */
  isText(name: string): boolean;
  isKnown(name: string, isInQuery: boolean): boolean;
  /** Fields of any name are shown, as by the hook for any JSON. */
  takesAny?: boolean;
}

/** With more than this, the form is left to be refused. */
const MAX_PIECES = 2000;
const NAME = /^[\w.%[\]-]+(?==)/;
/** As programs name their fields, and as the `A` of `Q&A` is not. A lone letter with a long number only defeats caches. */
const LIKE_A_FIELD = /^(?:[a-z][\w.%[-]|_|[A-Z](?:[a-z]|\w*_)|[a-z]=[\d.]{10,}$)/;
const FOREIGN_TOKEN = /^token=(?!mp_)/i;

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

  function continuesText(piece: string, name: string | undefined, next = '') {
    if (!text) return false;
    if (!piece) return text.hasSpace || (next !== '' && !NAME.test(next));
    if (!name) return text.hasSpace || !names.isKnown(piece, true);
    if (text.isInQuery) return !names.isKnown(name, true) || seen.has(name) || FOREIGN_TOKEN.test(piece);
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
      added = piece.slice(piece.indexOf('=') + 1);
    }
    text &&= { isInQuery: endsInQuery(added, text.isInQuery), hasSpace: text.hasSpace || added.includes(' ') };
  });
  return fields;
}
