import { alternativesOf, ruleLimits, type NewRule, type Rule } from '@multipush/contract/rules';
import { jsonStatement, type Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { RULES_OF_ACCOUNT } from '../../delivery/rules.ts';
import { ApiError } from '../../http/api-error.ts';

const selectRules = jsonStatement<{ items: Rule[]; timeZone: string }>(
  `select ${RULES_OF_ACCOUNT} as items, time_zone as "timeZone" from users u where id = $1`,
);

export const rulesOf = async (db: Db, userId: string) =>
  (await selectRules(db, userId))[0] ?? { items: [], timeZone: 'UTC' };

export const toRule = ({ name = '', match, set }: NewRule, id = newId()): Rule => ({ id, name, match, set });

/** Their owner must be locked. */
export async function storeRules(tx: Db, userId: string, rules: Rule[]) {
  const phrases = rules.flatMap(({ match }) => alternativesOf(match.words));
  if (rules.length > ruleLimits.perAccount || phrases.length > ruleLimits.phrasesPerAccount)
    throw new ApiError('too_many_rules');

  const rows = rules.map(({ id, name, match, set }, index) => ({
    ...set,
    id,
    userId,
    name,
    position: index + 1,
    match: JSON.stringify(match),
    escalate: set.escalate && JSON.stringify(set.escalate),
  }));
  await tx.deleteFrom('rules').where('userId', '=', userId).execute();
  if (rows.length > 0) await tx.insertInto('rules').values(rows).execute();
}
