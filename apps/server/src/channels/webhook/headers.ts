import { invalidField } from '../../http/api-error.ts';

interface Header {
  name: string;
  value: string;
}

export const HIDDEN = '••••••••';

const LINE = /^([\w!#$%&'*+.^`|~-]+)\s*[:：](.*)$/s;
/** These frame the request or sign it. */
const RESERVED =
  /^(host|content-length|transfer-encoding|connection|keep-alive|upgrade|expect|te|trailer|proxy-.*|webhook-(id|timestamp|signature))$/i;

/** A fault never quotes its line, which may hold a secret. */
export function parseHeaders(lines = '', stored: Map<string, Header> = new Map()) {
  const headers = new Map<string, Header>();
  for (const [index, line] of lines.split(/\r\n?|\n/).entries()) {
    if (!line.trim()) continue;
    const fault = (rule: string) => invalidField('options.headers', `line ${index + 1} ${rule}`);
    const [, name, typed = ''] = LINE.exec(line.trim()) ?? [];
    if (!name) throw fault('must be like Name: value');
    const key = name.toLowerCase();
    const value = typed.trim() === HIDDEN ? stored.get(key)?.value : typed.trim();
    if (RESERVED.test(name)) throw fault('names a header that cannot be set');
    if (headers.has(key)) throw fault('repeats a header');
    if (value === undefined || value.includes('•')) throw fault('needs its whole value typed again');
    if (/[^\t -~]/.test(value)) throw fault('may hold only ASCII characters');
    if (value.includes('{{')) throw fault('has a placeholder, which works only in the body');
    headers.set(key, { name, value });
  }
  return headers;
}

const writeHeaders = (headers: Header[]) => headers.map(({ name, value }) => `${name}: ${value}`).join('\n');

/** Only Content-Type keeps its value, as it says how the body is encoded. */
export const concealHeaders = (lines: string) =>
  writeHeaders(
    Array.from(parseHeaders(lines), ([key, { name, value }]) => ({
      name,
      value: key === 'content-type' ? value : HIDDEN,
    })),
  );

/** A line that is still as `concealHeaders` showed it keeps its stored value. */
export const restoreHeaders = (typed: string, stored?: string) =>
  writeHeaders([...parseHeaders(typed, parseHeaders(stored)).values()]);
