import { formatSize, MB } from '@multipush/contract/attachments';
import { NEARLY_FULL } from '@multipush/contract/files';
import type { Language } from '@multipush/contract/text';
import type { Core } from '../core.ts';
import { spend } from '../db/allowances.ts';
import { isOutage, withUserLock } from '../db/database.ts';
import type { Worker } from '../delivery/worker.ts';
import type { Chunks } from '../files/chunks.ts';
import { discardUnused, type FileHandle } from '../files/handles.ts';
import type { FileLabel } from '../files/identify.ts';
import type { FileStore } from '../files/store.ts';
import { ApiError } from '../http/api-error.ts';
import { DAY } from '../outside/clock.ts';
import { sendFromServer, type BatchNeeds } from './batch.ts';
import { NOTICE } from './notices.ts';

/** The files of one message. */
export interface Upload {
  files: FileHandle[];
  /** Whose they are, once there is one. */
  userId?: string;
  /** How many more bytes the message may carry. */
  bytesLeft: number;
  /** Refuses a body of this length before any of it is read. */
  expect(bytes: number): void;
  /** Stores a file for this account. It throws as soon as the message has too many files or bytes. */
  add(userId: string, label: FileLabel, chunks: Chunks): Promise<FileHandle>;
}

type Needs = BatchNeeds & Pick<Core, 'db' | 'report'> & { files: FileStore };

function roomNotice(language: Language, used: string, room: string, lost: string | undefined) {
  return {
    en: {
      title: lost ? 'There is no room for more files' : 'Room for files is running out',
      content: `Your files take ${used} of ${room}${lost ? `, so “${lost}” was not kept` : ''}. Messages still arrive, without any file that does not fit.\n\nFree room under Account > Files.`,
    },
    zh: {
      title: lost ? '文件空间已满' : '文件空间即将用完',
      content: `文件已占用 ${used}，上限为 ${room}${lost ? `，因此“${lost}”未能保存` : ''}。消息仍会送达，但放不下的文件不会保存。\n\n请在“账号 > 文件”中释放空间。`,
    },
  }[language];
}

export function createUploads(needs: Needs, worker: Worker) {
  const { db, clock, settings, files: store, report } = needs;
  const { FILES_PER_MESSAGE, FILE_MB_PER_MESSAGE: maxMegabytes } = settings.quotas;

  function startUpload(maxFiles: number) {
    async function* counted(chunks: Chunks) {
      for await (const chunk of chunks) {
        upload.expect(chunk.length);
        upload.bytesLeft -= chunk.length;
        yield chunk;
      }
    }

    const upload: Upload = {
      files: [],
      bytesLeft: maxMegabytes * MB,
      expect(bytes) {
        if (bytes <= upload.bytesLeft) return;
        throw new ApiError('files_too_large', { message: `a message's files may take ${maxMegabytes} MB together` });
      },
      async add(userId, label, chunks) {
        if (upload.files.length >= maxFiles)
          throw new ApiError('too_many_files', { message: `a message may have at most ${maxFiles} files` });
        const file = await store.write(userId, label, counted(chunks));
        upload.userId = userId;
        upload.files.push(file);
        return file;
      },
    };
    return upload;
  }

  /** Once as the account passes nine tenths, and once a day while files are being lost. */
  async function tellOfRoom(userId: string, files: FileHandle[]) {
    const { used, language } = await db
      .selectFrom('fileUsage')
      .innerJoin('users', 'users.id', 'userId')
      .select(['used', 'language'])
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    const lost = files.find(({ state }) => state === 'no_room');
    const usedBefore = files.reduce((left, { size }) => left - (size ?? 0), used);
    if (!lost && !(usedBefore < NEARLY_FULL * store.room && used >= NEARLY_FULL * store.room)) return;

    await withUserLock(db, userId, async (tx) => {
      const key = `${lost ? 'no' : 'little'}-room-notice:${userId}`;
      if (await spend({ db: tx, clock }, { key, max: 1, periodMs: DAY })) return;
      const words = roomNotice(language, formatSize(used), formatSize(store.room), lost?.name);
      await sendFromServer(needs, tx, userId, { ...words, contentType: 'text' }, NOTICE);
    });
    worker.wake();
  }

  async function settle({ userId, files }: Upload) {
    if (userId && (await discardUnused(db, files)) === 0) await tellOfRoom(userId, files);
  }

  /**
   * `work` stores one message's files, and then sends them or holds them. Whatever it leaves unused is erased, as when
   * the upload is cut, or the send is refused or turns out to be a repeat.
   */
  return async function withUpload<T>(work: (upload: Upload) => Promise<T>, maxFiles = FILES_PER_MESSAGE) {
    const upload = startUpload(maxFiles);
    let isUncertain = false;
    try {
      return await work(upload);
    } catch (error) {
      // The send may yet commit, so its files are left to the sweep.
      isUncertain = isOutage(error);
      throw error;
    } finally {
      // A send that is committed must not be answered with an error.
      if (!isUncertain) await settle(upload).catch((error) => report(error, 'tidying up after an upload'));
    }
  };
}
