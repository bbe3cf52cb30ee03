import * as routes from '@multipush/contract/deliveries';
import { describeDelivery } from '../../delivery/describe.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import { describeDeliveries, selectDeliveries } from './queries.ts';
import { listFailed, retryFailed, retryOne } from './retry.ts';
import { sendLog } from './send-log.ts';

type Needs = Pick<Parts, 'db' | 'clock' | 'worker' | 'channels' | 'accounts'>;

export function addDeliveries(api: Api, parts: Needs) {
  const { db } = parts;

  api.on(routes.listDeliveries, ({ params, ...caller }) => describeDeliveries(db, caller, params.id));
  api.on(routes.listSends, ({ userId, query }) => sendLog(db, userId, query));
  api.on(routes.listFailedDeliveries, ({ userId, query }) => listFailed(db, userId, query));
  api.on(routes.retryFailedDeliveries, async ({ userId, body }) => ({
    retried: await retryFailed(parts, userId, body),
  }));

  api.on(routes.retryDelivery, async ({ userId, params: { id } }) => {
    const retried = await retryOne(parts, userId, id);
    const delivery = await selectDeliveries(db)
      .where((eb) => eb.and({ id, userId }))
      .executeTakeFirstOrThrow(orFail('delivery_not_found'));
    if (retried === 0) throw new ApiError('delivery_not_failed');
    return describeDelivery(delivery);
  });
}
