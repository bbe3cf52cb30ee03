/** Bytes as they come: a Node stream, a generator or a list. */
export type Chunks = AsyncIterable<Buffer> | Iterable<Buffer>;

export interface Opened {
  /** The start, which is all of it if `isWhole`. */
  opening: Buffer;
  isWhole: boolean;
  /** From the very beginning. */
  chunks: Chunks;
}

async function* joined(...sources: Chunks[]): AsyncGenerator<Buffer, undefined> {
  for (const source of sources) yield* source;
}

/** Reads this many bytes ahead, unless there are fewer. */
export async function peek(chunks: Chunks, bytes: number): Promise<Opened> {
  const rest = joined(chunks);
  const opening = Buffer.allocUnsafe(bytes);
  for (let length = 0; ;) {
    const { value: chunk } = await rest.next();
    if (!chunk) return whole(opening.subarray(0, length));
    const taken = chunk.copy(opening, length);
    length += taken;
    if (length === bytes) return { opening, isWhole: false, chunks: joined([opening, chunk.subarray(taken)], rest) };
  }
}

export const whole = (bytes: Buffer): Opened => ({ opening: bytes, isWhole: true, chunks: [bytes] });

/** The same bytes in pieces of one size, but for the last. Each piece is overwritten by the next. */
export async function* inPieces(chunks: Chunks, size: number) {
  const piece = Buffer.allocUnsafe(size);
  let length = 0;
  for await (const chunk of chunks) {
    for (let taken = 0; taken < chunk.length;) {
      const copied = chunk.copy(piece, length, taken);
      taken += copied;
      length = (length + copied) % size;
      if (length === 0) yield piece;
    }
  }
  if (length > 0) yield piece.subarray(0, length);
}
