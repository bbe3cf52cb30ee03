import type { IncomingHttpHeaders } from 'node:http';
import Bowser from 'bowser';
import { parseCookie, stringifySetCookie } from 'cookie';
import type { FastifyReply } from 'fastify';
import { ApiError } from '../../http/api-error.ts';
import { SECOND } from '../../outside/clock.ts';
import { LIFETIMES } from './session-tokens.ts';

const COOKIE_NAME = 'multipush';

export const readCookie = (headers: IncomingHttpHeaders) => parseCookie(headers.cookie ?? '')[COOKIE_NAME];

/** An empty value clears the cookie. */
export function setCookie(reply: FastifyReply, publicUrl: string, value: string) {
  const { protocol, pathname } = new URL(publicUrl);
  const cookie = stringifySetCookie({
    name: COOKIE_NAME,
    value,
    path: pathname,
    httpOnly: true,
    sameSite: 'strict',
    secure: protocol === 'https:',
    maxAge: value ? LIFETIMES.cookie / SECOND : 0,
  });
  reply.header('set-cookie', cookie);
}

/** SameSite still lets a sibling subdomain or another port send our cookie. */
export function requireOwnOrigin({ origin = '', host }: IncomingHttpHeaders, publicUrl: string) {
  const from = URL.parse(origin);
  if (from && (from.origin === new URL(publicUrl).origin || from.host === host)) return;
  throw new ApiError('forbidden', { message: "this request must come from the server's own pages" });
}

/** Such as "Chrome/macOS". Only known names pass, as a stranger's User-Agent could word a trap. */
export function describeBrowser(headers: IncomingHttpHeaders) {
  const { browser, os } = Bowser.parse(headers['user-agent']?.slice(0, 500) || '-');
  const name = Object.values(Bowser.BROWSER_MAP).find((known) => known === browser.name) ?? 'Browser';
  return os.name ? `${name}/${os.name}` : name;
}
