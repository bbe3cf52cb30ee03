import { getMessage } from '@multipush/contract/inbox';
import { parseBody, toText } from '@multipush/render';
import { test as base } from '../world/fixture.ts';

/** A user whom tools send to. `latest()` is their newest message, with its body as they would read it in `text`. */
export async function readerIn(world) {
  const user = await world.signInOnPhone();
  async function latest() {
    const [{ id }] = (await user.inbox()).items;
    const message = await user.call(getMessage, { params: { id } });
    return { ...message, text: toText(parseBody({ ...message, title: undefined })) };
  }
  return { ...user, latest };
}

function encode(body) {
  const isJson = Array.isArray(body) || body?.constructor === Object;
  return isJson ? { body: JSON.stringify(body), label: { 'content-type': 'application/json' } } : { body };
}

export const AS_CURL = { 'content-type': 'application/x-www-form-urlencoded' };

export function multipart(fields: Record<string, string>) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

/** Posts an object or a list as JSON, and anything else as fetch would. */
export const posterTo =
  (world) =>
  (path: string, given?: unknown, headers = {}, method = 'POST') => {
    const { body, label } = encode(given);
    return world.anyone.fetch(path, { method, body, headers: { ...label, ...headers } });
  };

export const test = base.extend<{ user: any; post: ReturnType<typeof posterTo> }>({
  user: async ({ world }, provide) => provide(await readerIn(world)),
  post: ({ world }, provide) => provide(posterTo(world)),
});
