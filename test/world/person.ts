import { listDeliveries } from '@multipush/contract/deliveries';
import { listMessages } from '@multipush/contract/inbox';
import { createInstance } from '@multipush/contract/instances';
import type { RequestOf } from '@multipush/contract/route';
import { sendMessage } from '@multipush/contract/send';
import { refreshSession, type Session } from '@multipush/contract/sign-in';
import { listTokens, revealToken } from '@multipush/contract/tokens';
import { MINUTE } from '@multipush/server/outside/clock';
import { bearer, createClient } from './client.ts';
import { openLive } from './live.ts';

export type Person = Awaited<ReturnType<typeof createPerson>>;

/** A signed-in user on one device, who renews their access token as the app would. */
export async function createPerson(url: string, session: Session, now = Date.now) {
  let current = Promise.resolve(session);
  let issuedAt = now();

  async function accessToken() {
    if (now() - issuedAt > 10 * MINUTE) {
      issuedAt = now();
      current = current.then(({ refreshToken }) => createClient(url).call(refreshSession, { body: { refreshToken } }));
    }
    // Once the sign-in has ended, calls are made with the old token, and refused.
    return (await current.catch(() => session)).accessToken;
  }

  const client = createClient(url, async () => bearer(await accessToken()));
  const [first] = session.user.status === 'active' ? (await client.call(listTokens)).items : [];
  const { id: tokenId = '', token = '' } = first ? await client.call(revealToken, { params: { id: first.id } }) : {};
  const script = createClient(url, () => bearer(token));
  const deliveries = async (id: string) => (await client.call(listDeliveries, { params: { id } })).items;

  return {
    ...client,
    id: session.user.id,
    address: session.user.email ?? session.user.phone ?? '',
    session,
    accessToken,
    /** The account's first send token, and a client that presents it. */
    token,
    tokenId,
    script,
    deliveries,

    send: (body: RequestOf<typeof sendMessage>['body']) => script.call(sendMessage, { body }),
    inbox: (query: RequestOf<typeof listMessages>['query'] = {}) => client.call(listMessages, { query }),
    live: async (at = url) => openLive(at, await accessToken()),

    addInstance: (instance: Partial<RequestOf<typeof createInstance>['body']> & { url: string }) =>
      client.call(createInstance, {
        body: { type: 'webhook', code: 'ops', name: instance.code ?? 'ops', ...instance },
      }),

    /** Such as `{ app: 'delivered', 'webhook:ops': 'queued' }`. */
    async statuses(messageId: string) {
      const named = (await deliveries(messageId)).map(({ channel, instanceCode, status }) => [
        instanceCode ? `${channel}:${instanceCode}` : channel,
        status,
      ]);
      return Object.fromEntries(named);
    },
  };
}
