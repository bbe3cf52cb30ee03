import { deleteFile, deleteOldFiles, listFiles } from '@multipush/contract/files';
import { BATCH_SIZE, inBatches } from '../../db/in-batches.ts';
import { takePage } from '../../db/page.ts';
import { fileUrlOf } from '../../files/describe.ts';
import { sweepFiles } from '../../files/handles.ts';
import { orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { currentDate, dateIn, DAY } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { addDownloads } from './download.ts';

type Needs = Pick<Parts, 'db' | 'vault' | 'clock' | 'files' | 'settings' | 'jobs'>;

export function addFiles(api: Api, parts: Needs) {
  const { db, clock, jobs } = parts;

  const storedFiles = (userId: string) =>
    db
      .selectFrom('files')
      .innerJoin('messages', 'messages.id', 'messageId')
      .where((eb) => eb.and({ 'files.userId': userId, state: 'stored' }));

  const remove = () => db.updateTable('files').set({ state: 'removed', eraseAt: currentDate(clock) });

  addDownloads(api, parts);
  jobs.every('* * * * *', 'sweep-files', () => sweepFiles(db, currentDate(clock)));

  api.on(listFiles, async ({ userId, query }) => {
    const largest = storedFiles(userId)
      .select(['files.id', 'name', 'type', 'size', 'messages.id as messageId', 'title', 'createdAt'])
      .orderBy('size', 'desc')
      .orderBy('files.id', 'desc');
    const page = await takePage(largest, query.limit, (file) => ({
      ...file,
      state: 'stored' as const,
      url: fileUrlOf(parts, file),
    }));
    const usage = await db.selectFrom('fileUsage').select('used').where('userId', '=', userId).executeTakeFirst();
    return { ...page, used: usage?.used ?? 0, room: parts.files.room };
  });

  api.on(deleteFile, async ({ userId, params }) => {
    await remove()
      .where((eb) => eb.and({ id: params.id, userId }))
      .where('messageId', 'is not', null)
      .where('state', 'in', ['stored', 'removed'])
      .returning('id')
      .executeTakeFirstOrThrow(orFail('file_not_found'));
  });

  api.on(deleteOldFiles, async ({ userId, body }) => {
    const old = storedFiles(userId)
      .select('files.id')
      .where('createdAt', '<', dateIn(clock, -body.olderThanDays * DAY))
      .where((eb) =>
        eb.not(
          eb.exists(
            eb
              .selectFrom('inboxEntries as entry')
              .select('seq')
              .whereRef('entry.messageId', '=', 'messages.id')
              .where('isStarred', '=', true),
          ),
        ),
      )
      .orderBy('files.id')
      .limit(BATCH_SIZE);
    let freed = 0;
    await inBatches(async () => {
      const removed = await remove().where('id', 'in', old).returning('size').execute();
      for (const { size } of removed) freed += size ?? 0;
      return removed.length;
    });
    return { freed };
  });
}
