import * as routes from '@multipush/contract/links';
import type { ParsedRequestOf } from '@multipush/contract/route';
import { inTransaction, type Db } from '../../db/database.ts';
import { orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { requireAddress } from '../../outside/address.ts';
import type { Parts } from '../../parts.ts';
import { setRoles } from '../account/roles.ts';
import { readTeam } from '../teams/describe.ts';
import { joinTeam } from '../teams/joining.ts';
import type { TeamNeeds } from '../teams/lock.ts';
import { findLink, spendLink } from './links.ts';
import { hashPassword } from './password-hash.ts';
import { storePassword } from './passwords.ts';
import { createAccount, describeUser, insertMethod } from './users.ts';

/** A password is used with an address, which a new account lacks, as may one that signs in through a provider. */
async function findAddress(db: Db, userId: string | null) {
  const user = userId ? await describeUser(db, userId) : undefined;
  return user?.email ?? user?.phone ?? null;
}

const requireEnabled = (db: Db, userId: string) =>
  db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('disabledAt', 'is', null)
    .executeTakeFirstOrThrow(orFail('account_disabled'));

export function addLinks(api: Api, parts: TeamNeeds & Pick<Parts, 'sessions'>) {
  const { sessions, settings } = parts;

  async function admitByLink(body: ParsedRequestOf<typeof routes.signInWithLink>['body']) {
    // Looked at first, so that only a good link costs a hash.
    await findLink(parts, body.secret);
    const { kind, value: subject } = requireAddress(body.address, settings.signIn.PHONE_COUNTRY);
    const passwordHash = await hashPassword(body.password);

    return inTransaction(parts.db, async (db) => {
      const link = await spendLink({ ...parts, db }, body.secret);
      const userId = link.userId ?? (await createAccount({ ...parts, db }, body));
      await requireEnabled(db, userId);
      if (!(await findAddress(db, userId))) {
        await insertMethod(db, { userId, kind, subject, isConfirmed: false }, 'address_taken');
      }
      if (link.purpose === 'first_account') await setRoles(db, userId, { isOperator: true });
      await storePassword(db, userId, passwordHash);
      if (link.teamId) await joinTeam({ ...parts, db }, link.teamId, userId);
      return userId;
    });
  }

  api.on(routes.describeLink, async ({ body }) => {
    const { purpose, userId, teamId } = await findLink(parts, body.secret);
    const teamName = teamId ? (await readTeam(parts, teamId)).team.name : undefined;
    return { purpose, address: await findAddress(parts.db, userId), teamName };
  });

  api.on(routes.signInWithLink, ({ body, reply }) => sessions.startInBrowser(reply, 'link', () => admitByLink(body)));
}
