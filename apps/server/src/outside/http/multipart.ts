import { randomUUID } from 'node:crypto';
import { format } from 'content-disposition';

export interface OutgoingFile {
  name: string;
  type: string;
  size: number;
  read(): AsyncIterable<Buffer>;
}

/** A form whose files are read only as they are sent. `FormData` would want them in memory. */
export function multipart(fields: Record<string, string | number | boolean | OutgoingFile | undefined>) {
  const boundary = randomUUID();
  const head = (parameters: Record<string, string>) =>
    `--${boundary}\r\nContent-Disposition: ${format({ type: 'form-data', parameters }, { multipart: true })}\r\n`;
  const pieces = Object.entries(fields).flatMap(([name, value]) => {
    if (value === undefined) return [];
    if (typeof value !== 'object') return [`${head({ name })}\r\n${value}\r\n`];
    return [`${head({ name, filename: value.name })}Content-Type: ${value.type}\r\n\r\n`, value, '\r\n'];
  });
  pieces.push(`--${boundary}--\r\n`);

  async function* body() {
    for (const piece of pieces) yield* typeof piece === 'string' ? [Buffer.from(piece)] : piece.read();
  }
  const size = pieces.reduce(
    (sum, piece) => sum + (typeof piece === 'string' ? Buffer.byteLength(piece) : piece.size),
    0,
  );
  const headers = { 'content-type': `multipart/form-data; boundary=${boundary}`, 'content-length': String(size) };
  return { headers, body: body() };
}
