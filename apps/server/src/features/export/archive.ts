import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';

export interface ArchiveEntry {
  path: string;
  size: number;
  bytes: Iterable<Buffer> | AsyncIterable<Buffer>;
}

interface Options {
  folder: string;
  madeAt: Date;
  onFault: (error: unknown) => void;
}

/**
 * A .tar.gz that takes each entry only when its reader has room for it. Unlike a zip, it has no index to keep in memory.
 * A fault breaks the stream, so that a part is never mistaken for the whole.
 */
export async function archiveOf(entries: AsyncIterable<ArchiveEntry>, { folder, madeAt, onFault }: Options) {
  const tar = (await import('tar-stream')).pack();
  const gzip = createGzip({ level: constants.Z_BEST_SPEED });

  async function fill() {
    for await (const { path, size, bytes } of entries)
      await pipeline(bytes, tar.entry({ name: `${folder}/${path}`, size, mtime: madeAt }));
    tar.finalize();
  }

  Promise.all([fill(), pipeline(tar, gzip)]).catch((error) => {
    const hasReaderGone = gzip.destroyed && !gzip.errored;
    if (!hasReaderGone) onFault(error);
    gzip.destroy(error);
  });
  return gzip;
}
