import type { FastifyReply, FastifyRequest } from 'fastify';
import * as routes from '@multipush/contract/dialects/ntfy-reading';
import { admitKey } from '../../features/api-keys/keys.ts';
import { holdsSendToken } from '../../features/tokens/tokens.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { readCredential } from '../../http/credential.ts';
import { refuse, toApiError } from '../../http/errors.ts';
import { MINUTE } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { ntfyErrorOf } from '../ntfy.ts';
import { unixTime } from '../shared/dialect.ts';
import { checkToken } from '../shared/token.ts';
import { startOf } from './feed.ts';
import { follow, type FollowNeeds } from './follow.ts';
import { openStream } from './streams.ts';
import { readSubscription } from './subscription.ts';

const SUBSCRIPTIONS_PER_USER = 30;

/** Home Assistant cannot do without these. We count none of them. */
const NO_STATS = Object.fromEntries(
  ['messages', 'emails', 'calls', 'reservations', 'attachment_total_size']
    .flatMap((name) => [name, `${name}_remaining`])
    .map((name) => [name, 0]),
);

export function addNtfyReading(api: Api, needs: FollowNeeds & Pick<Parts, 'report'>) {
  const { db, clock, report } = needs;
  const openByUser = new Map<string, number>();

  function errorHandler(error: unknown, request: FastifyRequest, reply: FastifyReply) {
    const refusal = toApiError(error, request, report);
    void refuse(reply, refusal).send(ntfyErrorOf(refusal));
  }

  function count(userId: string, change: number) {
    const open = (openByUser.get(userId) ?? 0) + change;
    if (open > SUBSCRIPTIONS_PER_USER) {
      const message = `an account may have ${SUBSCRIPTIONS_PER_USER} subscriptions open`;
      throw new ApiError('rate_limited', { message, waitMs: MINUTE });
    }
    if (open > 0) openByUser.set(userId, open);
    else openByUser.delete(userId);
  }

  for (const format of ['json', 'sse', 'raw', 'ws'] as const) {
    api.raw(
      routes.subscribeAsNtfy[format],
      async ({ request, reply, ...key }) => {
        const subscription = { ...key, ...readSubscription(request, clock.now()) };
        count(key.userId, 1);
        try {
          const start = await startOf(db, subscription);
          const stream = await openStream(format, reply);
          await follow(needs, subscription, start, stream).catch((error) => report(error, 'serving a subscriber'));
        } finally {
          count(key.userId, -1);
        }
      },
      { errorHandler, leavesBodyUnread: true },
    );
  }

  /** Home Assistant makes the account calls even if it is only to send. */
  async function checkCredential(request: FastifyRequest) {
    const credential = readCredential(request) ?? '';
    await (holdsSendToken(credential) ? checkToken(db, credential) : admitKey(needs, credential, 'read'));
    return credential;
  }

  api.raw(routes.checkNtfyAccess, () => ({ success: true }), { errorHandler });
  api.raw(
    routes.getNtfyAccount,
    ({ request }) => checkCredential(request).then(() => ({ username: 'multipush', role: 'user', stats: NO_STATS })),
    { errorHandler },
  );
  api.raw(
    routes.getNtfyToken,
    async ({ request }) => ({ token: await checkCredential(request), last_access: unixTime(clock) }),
    { errorHandler },
  );
}
