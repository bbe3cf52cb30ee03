import { startWire, type Reply } from '../fakes/wire.ts';
import { picture } from './samples.ts';

/** The server finds the first here, and may not call the second. No browser finds either. */
export const hosts = { 'pictures.example.com': '127.0.0.1', 'grafana.example.com': '127.0.0.2' };

/** A site that passes for a public one. Each path has a picture, unless `replies` says otherwise. */
export async function startPictureHost(world, replies: Record<string, Reply | Promise<Reply>> = {}) {
  const wire = await world.startFake(() => startWire(({ url }) => replies[url.pathname] ?? { text: picture() }));
  return {
    ...wire,
    at: (path: string, host = 'pictures.example.com') => wire.url.replace('127.0.0.1', host) + path,
    paths: () => wire.calls.map(({ url }) => url.pathname),
  };
}
