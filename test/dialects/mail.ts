import { worldWith } from '../world/fixture.ts';
import { freePort } from '../world/ports.ts';
import { readerIn } from './reader.ts';

export async function worldWithMail(settings = {}, options = {}) {
  const port = await freePort();
  const world = await worldWith({ ...options, settings: { MAIL_IN_PORT: String(port), ...settings } });
  return { world, port, user: await readerIn(world) };
}
