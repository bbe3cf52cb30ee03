/**
 * In a statement, `rows($2) as n (id uuid, "userId" uuid)` reads a list of objects, as `json_to_recordset` would read
 * their JSON. Each column travels as an array in PostgreSQL's binary format, which neither side has to escape or parse.
 */
import pg from 'pg';

const { BOOL, INT4, INT8, TEXT, TIMESTAMPTZ, UUID } = pg.types.builtins;

interface Format<Value> {
  type: string;
  oid: number;
  /** In bytes. Text has none, and takes up to three for each of its units. */
  width?: number;
  /** Gives the position after it. */
  write(this: void, bytes: Buffer, value: Value, at: number): number;
}

const hexDigit = (code: number) => (code & 15) + (code >> 6) * 9;
/** Where each byte's two digits start. */
const UUID_DIGITS = [0, 2, 4, 6, 9, 11, 14, 16, 19, 21, 24, 26, 28, 30, 32, 34];

function writeUuid(bytes: Buffer, id: string, at: number) {
  for (const index of UUID_DIGITS)
    bytes[at++] = hexDigit(id.charCodeAt(index)) * 16 + hexDigit(id.charCodeAt(index + 1));
  return at;
}

const writeBigint = (bytes: Buffer, value: number, at: number) =>
  bytes.writeUInt32BE(value >>> 0, bytes.writeInt32BE(Math.floor(value / 2 ** 32), at));

const POSTGRES_EPOCH = Date.UTC(2000, 0);

function writeTime(bytes: Buffer, time: number | string | Date, at: number) {
  if (time === 'infinity') return bytes.writeBigInt64BE(2n ** 63n - 1n, at);
  return writeBigint(bytes, ((typeof time === 'string' ? Date.parse(time) : +time) - POSTGRES_EPOCH) * 1000, at);
}

/** Most texts are a word of ASCII, which takes less time to copy than a call into Node does. */
function writeText(bytes: Buffer, text: string, at: number) {
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    if (code > 127 || text.length > 32) return at + bytes.write(text, at);
    bytes[at + index] = code;
  }
  return at + text.length;
}

const TEXT_FORMAT: Format<string> = { type: 'text', oid: TEXT, write: writeText };

const FORMATS: Format<unknown>[] = [
  { type: 'uuid', oid: UUID, width: 16, write: writeUuid },
  { type: 'boolean', oid: BOOL, width: 1, write: (bytes, flag, at) => bytes.writeInt8(flag ? 1 : 0, at) },
  { type: 'int', oid: INT4, width: 4, write: (bytes, value: number, at) => bytes.writeInt32BE(value, at) },
  { type: 'bigint', oid: INT8, width: 8, write: writeBigint },
  { type: 'timestamptz', oid: TIMESTAMPTZ, width: 8, write: writeTime },
];

/** An array of one dimension: a header, then each value after its length. */
function encodeArray(values: unknown[], { oid, width, write }: Format<unknown>) {
  let size = 20 + 4 * values.length;
  for (const value of values) if (value != null) size += width ?? 3 * (value as string).length;

  const bytes = Buffer.allocUnsafe(size);
  let at = 0;
  for (const word of [1, 1, oid, values.length, 1]) at = bytes.writeInt32BE(word, at);
  for (const value of values) {
    const end = value == null ? at + 4 : write(bytes, value, at + 4);
    bytes.writeInt32BE(value == null ? -1 : end - at - 4, at);
    at = end;
  }
  return at < size ? bytes.subarray(0, at) : bytes;
}

const quoted = (item: string) => `"${item.replaceAll('\\', '\\\\').replaceAll('"', '\\"')}"`;
const listAsText = (items: unknown) => `{${(items as string[]).map(quoted).join()}}`;

type Rows = Record<string, unknown>[];

/** JSON and lists travel as text. A column without values is left out, and `unnest` fills it with nulls. */
function columnOf(definition: string) {
  const [name = '', type = ''] = definition.trim().split(' ');
  const field = name.replaceAll('"', '');
  const format = FORMATS.find((each) => each.type === type) ?? TEXT_FORMAT;
  const asText = type !== format.type && (type.endsWith('[]') ? listAsText : JSON.stringify);
  return {
    select: (parameter: number) => `unnest($${parameter}::${format.type}[])::${type} as ${name}`,
    encode(this: void, rows: Rows) {
      if (rows.every((row) => row[field] == null)) return null;
      const values = rows.map((row) => row[field]);
      return encodeArray(asText ? values.map((value) => (value == null ? null : asText(value))) : values, format);
    },
  };
}

const ROWS = /\brows\(\$(\d+)\) as (\w+) \(([^()]+)\)/g;

/** Gives the SQL to run, and what makes its parameters. A list's first column takes its place, and the others go last. */
export function expandRows(text: string) {
  let last = Math.max(0, ...Array.from(text.matchAll(/\$(\d+)/g), ([, number]) => Number(number)));
  const columns: { from: number; to: number; encode: (rows: Rows) => unknown }[] = [];

  const sql = text.replace(ROWS, (_whole, number: string, alias: string, definitions: string) => {
    const selected = definitions.split(',').map((definition, index) => {
      const { select, encode } = columnOf(definition);
      const parameter = index === 0 ? Number(number) : ++last;
      columns.push({ from: Number(number) - 1, to: parameter - 1, encode });
      return select(parameter);
    });
    return `(select ${selected.join(', ')}) as ${alias}`;
  });

  function encode(given: unknown[]) {
    const parameters = [...given];
    for (const { from, to, encode } of columns) parameters[to] = encode(given[from] as Rows);
    return parameters;
  }

  return { sql, encode };
}
