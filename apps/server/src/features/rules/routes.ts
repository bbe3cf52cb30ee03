import * as routes from '@multipush/contract/rules';
import { alternativesOf, type Rule } from '@multipush/contract/rules';
import { withUserLock, type Db } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { MAX_WARNINGS } from '../../http/warnings.ts';
import type { Parts } from '../../parts.ts';
import { checkTargets } from '../targets/readiness.ts';
import { previewMatch } from './preview.ts';
import { rulesOf, storeRules, toRule } from './store.ts';

type Needs = Pick<Parts, 'db' | 'accounts' | 'channels'>;

/** Throws at a channel that could never work, and warns of each channel or source that is missing now. */
async function checkRules(needs: Needs, tx: Db, userId: string, rules: Rule[]) {
  const unready = await checkTargets(needs, tx, userId, {
    channels: rules.flatMap(({ set }) => set.channels ?? []),
    fallback: rules.flatMap(({ set }) => set.fallback ?? []),
    escalate: rules.flatMap(({ set }) => set.escalate ?? []),
  });
  const idsIn = (table: 'sendTokens' | 'heartbeats') => tx.selectFrom(table).select('id').where('userId', '=', userId);
  const sources = await idsIn('sendTokens').unionAll(idsIn('heartbeats')).execute();
  const unknown = new Set(rules.flatMap(({ match }) => alternativesOf(match.sourceId)))
    .values()
    .filter((sourceId) => !sources.some(({ id }) => id === sourceId.toLowerCase()))
    .map((sourceId) => `"${sourceId}" is none of this account's tokens or heartbeats`);
  return [...unready, ...unknown].slice(0, MAX_WARNINGS);
}

async function takeOut(tx: Db, userId: string, id: string) {
  const { items } = await rulesOf(tx, userId);
  const stored = items.find((rule) => rule.id === id.toLowerCase());
  if (!stored) throw new ApiError('rule_not_found');
  return { stored, position: items.indexOf(stored) + 1, others: items.filter((rule) => rule !== stored) };
}

export function addRules(api: Api, needs: Needs) {
  const { db } = needs;

  api.on(routes.listRules, ({ userId }) => rulesOf(db, userId));

  api.on(routes.replaceRules, ({ userId, body }) =>
    withUserLock(db, userId, async (tx) => {
      const { items: stored, timeZone } = await rulesOf(tx, userId);
      const ownIds = new Set(stored.map(({ id }) => id));
      const items = body.items.map(({ id, ...typed }) => toRule(typed, id && ownIds.delete(id) ? id : undefined));
      const warnings = await checkRules(needs, tx, userId, items);
      await storeRules(tx, userId, items);
      return { items, timeZone, warnings };
    }),
  );

  api.on(routes.createRule, ({ userId, body, tx }) =>
    withUserLock(tx, userId, async () => {
      const { items } = await rulesOf(tx, userId);
      const rule = toRule(body);
      const warnings = await checkRules(needs, tx, userId, [rule]);
      await storeRules(tx, userId, [...items, rule]);
      return { ...rule, warnings };
    }),
  );

  api.on(routes.updateRule, ({ userId, params, body }) =>
    withUserLock(db, userId, async (tx) => {
      const { stored, position, others } = await takeOut(tx, userId, params.id);
      const rule = toRule({ ...stored, ...body }, stored.id);
      const warnings = await checkRules(needs, tx, userId, [rule]);
      await storeRules(tx, userId, others.toSpliced((body.position ?? position) - 1, 0, rule));
      return { ...rule, warnings };
    }),
  );

  api.on(routes.deleteRule, ({ userId, params }) =>
    withUserLock(db, userId, async (tx) => storeRules(tx, userId, (await takeOut(tx, userId, params.id)).others)),
  );

  api.on(routes.previewRule, ({ userId, body }) => previewMatch(db, userId, body));
}
