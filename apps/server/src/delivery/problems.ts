import type { Reason } from '@multipush/contract/reasons';
import { anyOf, withUserLock, type Db } from '../db/database.ts';

/** While an instance or binding has a problem, deliveries to it fail with that reason and nothing is called. */
export const setProblem = (db: Db, userId: string, targetIds: string[], problem: Reason | null) =>
  withUserLock(db, userId, async (tx) => {
    for (const table of ['channelInstances', 'channelBindings'] as const) {
      await tx
        .updateTable(table)
        .set({ problem })
        .where('id', '=', anyOf(targetIds))
        .where('problem', 'is distinct from', problem)
        .execute();
    }
  });
