import { statement } from '../../db/database.ts';
import { announceChange } from '../../live/announce.ts';
import type { BatchNeeds } from '../../send/batch.ts';
import { pollDueWork, type DueWorkNeeds } from '../housekeeping/due-work.ts';
import { followUpFailures } from './failures.ts';
import { runDueAlerts } from './steps.ts';

export const selectDueFollowUps = statement<{ accountId: string }>(`
  select user_id as account_id from alerts where due_at <= $1 union select user_id from deliveries where needs_follow_up`);

/** Runs alerts' steps and follows up failures, each either wholly before an acknowledgement or not at all. */
export const createFollowUps = (needs: BatchNeeds & DueWorkNeeds) =>
  pollDueWork(needs, {
    doing: 'following up alerts',
    selectDue: selectDueFollowUps,
    async work(tx, account) {
      const done = (await runDueAlerts(needs, tx, account)) + (await followUpFailures(needs, tx, account));
      if (done > 0) await announceChange(tx, [account.id], 'deliveries');
      return done > 0;
    },
  });
