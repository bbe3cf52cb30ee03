import { getServerInfo, ServerInfo } from '@multipush/contract/server';
import { createApi } from '../api/api.ts';

/** The server's address from what a person types or pastes, such as `Push.example.com/app/`. */
export function serverUrlOf(typed: string) {
  const text = typed.normalize('NFKC').trim();
  const withScheme = text.includes('://') ? text : `https://${text}`;
  if (/\s/.test(text) || !URL.canParse(withScheme)) return undefined;
  const { protocol, origin, pathname } = new URL(withScheme);
  return /^https?:$/.test(protocol) ? origin + pathname.replace(/(\/(app|docs|api)(\/.*)?|\/+)$/, '') : undefined;
}

export async function isServerAt(serverUrl: string) {
  const answer = await createApi({ serverUrl })
    .call(getServerInfo)
    .catch(() => undefined);
  return ServerInfo.pick({ product: true }).safeParse(answer).success;
}
