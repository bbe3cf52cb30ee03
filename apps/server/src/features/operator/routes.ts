import { createInvite } from '@multipush/contract/links';
import * as routes from '@multipush/contract/operator';
import { inTransaction } from '../../db/database.ts';
import { orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { currentDate } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { keepingAnOperator, selectOperators } from '../account/roles.ts';
import { sweepExpired } from '../housekeeping/housekeeping.ts';
import { createInviteLink } from '../sign-in/links.ts';
import { lockTeam, requireAdmin } from '../teams/lock.ts';
import { changeAccount, listAccounts } from './accounts.ts';
import { describeHealth, sampleHealth } from './health.ts';
import { listActs, logAct, personOf } from './log.ts';
import { describeProvider } from './providers.ts';
import { recoverAccount } from './recovery.ts';
import { testProvider } from './test-provider.ts';

function addInvites(
  api: Api,
  { db, clock, settings, accounts }: Pick<Parts, 'db' | 'clock' | 'settings' | 'accounts'>,
) {
  api.on(routes.listInvites, async () => ({
    items: await db
      .selectFrom('signInLinks')
      .select(['id', 'createdAt', 'expiresAt', personOf('createdBy').as('createdBy')])
      .where('purpose', '=', 'invite')
      .where('expiresAt', '>', currentDate(clock))
      .where('createdBy', 'in', selectOperators(db))
      .orderBy('id', 'desc')
      .execute(),
  }));

  api.on(createInvite, async ({ userId, body: { teamId }, tx }) => {
    if (teamId) requireAdmin(await lockTeam({ accounts }, tx, teamId), userId);
    await logAct({ db: tx, clock, operatorId: userId }, 'create_invite');
    return createInviteLink({ db: tx, clock, settings }, userId, teamId);
  });

  api.on(routes.revokeInvite, ({ userId, params: { id } }) =>
    inTransaction(db, async (tx) => {
      await tx
        .deleteFrom('signInLinks')
        .where((eb) => eb.and({ id, purpose: 'invite' }))
        .returning('id')
        .executeTakeFirstOrThrow(orFail('link_expired'));
      await logAct({ db: tx, clock, operatorId: userId }, 'revoke_invite');
    }),
  );
}

export function addOperator(api: Api, parts: Parts) {
  const { db, clock, settings, jobs, worker } = parts;
  addInvites(api, parts);

  api.on(routes.listAccounts, ({ query }) => listAccounts(db, query));
  api.on(routes.changeAccount, ({ userId, params, body }) =>
    keepingAnOperator(db, (tx) => changeAccount({ db: tx, clock, operatorId: userId }, params.id, body)),
  );
  api.on(routes.createRecoveryLink, ({ userId, params, tx, reply }) => {
    // The notice's push can be claimed only once `tx` has committed.
    reply.raw.once('close', () => worker.wake());
    return recoverAccount(parts, tx, userId, params.id);
  });

  api.on(routes.listProviders, () => ({
    items: routes.ProviderId.options.map((id) => describeProvider(settings, id)),
  }));
  api.on(routes.testProvider, ({ userId, params, body }) => testProvider(parts, userId, params.provider, body.address));

  api.on(routes.getHealth, ({ query }) => describeHealth(parts, query.span));
  api.on(routes.listActs, ({ query }) => listActs(db, query));

  jobs.every('*/5 * * * *', 'sample-health', () => sampleHealth(parts));
  sweepExpired(parts, 'operator', ['operatorActs', 'healthSamples']);
}
