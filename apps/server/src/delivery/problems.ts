import type { Reason } from '@multipush/contract/reasons';
import { anyOf, withUserLock, type Db } from '../db/database.ts';
import type { Target } from './accounts.ts';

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

/** Leaves an instance alone if it has been edited since it was called. */
export const reportProblem = (db: Db, userId: string, { id, sealedSettings }: Target, problem: Reason) =>
  withUserLock(db, userId, async (tx) => {
    const edited = tx
      .selectFrom('channelInstances')
      .select('id')
      .where('id', '=', id)
      .where('sealedSettings', '<>', sealedSettings);
    if (!(await edited.executeTakeFirst())) await setProblem(tx, userId, [id], problem);
  });

/** Leaves the device alone if it has registered again since the provider was asked. */
export const disableDevice = (db: Db, device: { id: string; userId: string; registeredAt: Date }) =>
  withUserLock(db, device.userId, (tx) =>
    tx
      .updateTable('devices')
      .set({ enabled: false })
      .where('id', '=', device.id)
      .where('pushRegisteredAt', '=', device.registeredAt)
      .execute(),
  );
