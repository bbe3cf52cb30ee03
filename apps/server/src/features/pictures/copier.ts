import { setTimeout as pause } from 'node:timers/promises';
import pLimit from 'p-limit';
import { needsCopy } from '@multipush/contract/pictures';
import { parseBody } from '@multipush/render';
import { picturesNamedBy } from '../../channels/files.ts';
import { RETRY_DELAYS } from '../../delivery/result.ts';
import { trustOf } from '../../files/picture-address.ts';
import {
  claimPictureFetches,
  endPictureFetch,
  PICTURES_PER_MESSAGE,
  postponePictureFetch,
} from '../../files/picture-queue.ts';
import type { PictureFetch } from '../../files/picture-queue.ts';
import { createBodyBudget } from '../../http/body-budget.ts';
import { oneAtATime } from '../../one-at-a-time.ts';
import { currentTime, dateIn, SECOND, withDeadline } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { fingerprint } from '../../vault.ts';
import { makeRoom, recordPicture, type CopyNeeds } from './copies.ts';
import { fetchPicture } from './fetch.ts';

type Needs = CopyNeeds & Pick<Parts, 'settings' | 'publicHttp' | 'background' | 'stopping' | 'report'>;

const MESSAGES_AT_ONCE = 24;

async function picturesOf(message: PictureFetch) {
  const start = performance.now();
  const urls = picturesNamedBy(message, parseBody(message));
  // A long body takes many milliseconds to parse, so everyone else's work gets twice that before the next.
  await pause(2 * (performance.now() - start));
  return urls;
}

/** Fetches pictures as their message arrives, so that their hosts cannot tell whether or when it is read. */
export function createPictureCopier(needs: Needs) {
  const { db, clock, settings, publicHttp, background, stopping, report } = needs;
  const trust = trustOf(settings);
  const budget = createBodyBudget();
  const underway = new Set<PictureFetch>();
  // Accounts take turns at one connection, which leaves the others to requests.
  const [inAccountsTurn, withConnection] = [oneAtATime(), pLimit(1)];
  const inTurn = (userId: string, write: () => Promise<unknown>) => inAccountsTurn(userId, () => withConnection(write));

  async function copy(message: PictureFetch, url: string, deadline: AbortSignal) {
    const hold = budget.hold({ id: message.userId, isStranger: false });
    try {
      const got = await fetchPicture(publicHttp, url, hold, AbortSignal.any([deadline, hold.signal, stopping.signal]));
      hold.keep();
      await inTurn(message.userId, () => recordPicture(needs, message, url, got));
      return got.kind;
    } catch (error) {
      report(error, 'copying a picture');
      return 'retry';
    } finally {
      hold.release();
    }
  }

  async function attempt(message: PictureFetch) {
    const { messageId, userId, attempts, settled } = message;
    // Every attempt was cut short.
    if (attempts > RETRY_DELAYS.length + 1) return endPictureFetch(db, messageId);
    const urls = (await inAccountsTurn(userId, () => picturesOf(message)))
      .filter((url) => needsCopy(url, trust))
      .slice(0, PICTURES_PER_MESSAGE)
      .filter((url) => !settled.includes(fingerprint(url)));
    const outcomes = await withDeadline(clock, (deadline) =>
      Promise.all(urls.map((url) => copy(message, url, deadline))),
    );
    if (outcomes.includes('fetched')) await inTurn(userId, () => makeRoom(needs, userId));
    const delay = outcomes.includes('retry') && RETRY_DELAYS[attempts - 1];
    return delay ? postponePictureFetch(db, messageId, dateIn(clock, delay)) : endPictureFetch(db, messageId);
  }

  const poll = background.poll('claiming pictures to fetch', 5 * SECOND, async () => {
    if (stopping.signal.aborted) return false;
    const busy = Array.from(underway, ({ userId }) => userId);
    const claimed = await claimPictureFetches(db, currentTime(clock), busy, MESSAGES_AT_ONCE - busy.length);
    for (const message of claimed) {
      underway.add(message);
      const attempted = attempt(message).finally(() => underway.delete(message));
      background.run('fetching pictures', attempted.then(poll.wake));
    }
    return claimed.length > 0;
  });
  return poll;
}
