/** A service's fields, in lower case. */
export interface FormNames {
  /** Those that hold text or a link. */
  texts: string[];
  others: string[];
}

/** With more than this, the form is left to be refused. */
const MAX_PIECES = 2000;
/** An encoder would have escaped each of these. */
const UNESCAPED = /[\s?={\x80-\xff]/;

function fieldIn(piece: string) {
  const [, name, value = ''] = /^([\w.%[\]-]+)=(.*)/s.exec(piece) ?? [];
  return name ? { name: name.toLowerCase(), isUnescaped: UNESCAPED.test(value) } : undefined;
}

/**
 * Escapes each & that is part of a text, as in `curl -d 'desp=R&D build failed'` or in a link with a query.
 * These senders would never see a warning. Without `names`, any `name=` starts a field.
 */
export function keepAmpersands(form: string, names?: FormNames) {
  const pieces = form.split('&', MAX_PIECES + 1);
  if (pieces.length > MAX_PIECES) return form;

  const isText = (name: string) => !names || names.texts.includes(name);
  const isKnown = (name: string) => isText(name) || names?.others.includes(name);
  let current: ReturnType<typeof fieldIn>;

  function continuesText(piece: string) {
    if (!current || !isText(current.name)) return false;
    if (!names) return !/^[^\s=]+=/.test(piece);
    const next = fieldIn(piece);
    if (isKnown(next?.name ?? piece)) return false;
    // In a form that was escaped, an unknown name is only a field that we don't know.
    return !next || next.isUnescaped || current.isUnescaped;
  }

  return form.replace(/(&*)([^&]+)/g, (whole, ampersands: string, piece: string) => {
    if (continuesText(piece)) return '%26'.repeat(ampersands.length) + piece;
    current = fieldIn(piece);
    return whole;
  });
}
