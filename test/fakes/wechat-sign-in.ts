import { randomUUID } from 'node:crypto';
import { startWire } from './wire.ts';

const APP_ID = 'wx0123456789abcdef';
const CODE_LIFETIME = 600_000;

/** The WeChat Open Platform's code exchange. It knows only the codes that `authorize` gave out. */
export async function startWeChatSignIn({ now }: { now: () => number }) {
  const secret = randomUUID().replaceAll('-', '');
  const grants = new Map<string, { openid: string; expiresAt: number; isUsed: boolean }>();
  const sent: { to: string; text: string }[] = [];

  function exchange(query: URLSearchParams) {
    if (query.get('appid') !== APP_ID) return { errcode: 40013, errmsg: 'invalid appid' };
    if (query.get('secret') !== secret) return { errcode: 40125, errmsg: 'invalid appsecret' };
    if (query.get('grant_type') !== 'authorization_code') return { errcode: 40002, errmsg: 'invalid grant_type' };
    const grant = grants.get(query.get('code') ?? '');
    if (!grant) return { errcode: 40029, errmsg: 'invalid code' };
    if (grant.isUsed) return { errcode: 40163, errmsg: 'code been used' };
    if (grant.expiresAt <= now()) return { errcode: 42003, errmsg: 'code expired' };
    grant.isUsed = true;
    sent.push({ to: grant.openid, text: 'Signed in' });
    const tokens = { access_token: randomUUID(), expires_in: 7200, refresh_token: randomUUID() };
    return { ...tokens, openid: grant.openid, unionid: `union-${grant.openid}`, scope: 'snsapi_userinfo' };
  }

  // Even a refusal is HTTP 200, and labelled as plain text.
  const wire = await startWire(({ method, url }) =>
    method === 'GET' && url.pathname === '/sns/oauth2/access_token'
      ? { headers: { 'content-type': 'text/plain' }, text: JSON.stringify(exchange(url.searchParams)) }
      : { status: 404 },
  );

  return {
    ...wire,
    sent,
    settings: { WECHAT_SIGN_IN_APP_ID: APP_ID, WECHAT_SIGN_IN_SECRET: secret, WECHAT_SIGN_IN_URL: wire.url },

    /** The proof that WeChat hands an app when this person agrees. A code given to another app is no good to ours. */
    authorize(openid: string, appId = APP_ID) {
      const code = randomUUID();
      if (appId === APP_ID) grants.set(code, { openid, expiresAt: now() + CODE_LIFETIME, isUsed: false });
      return { method: 'wechat', code } as const;
    },
  };
}
