// A letter's files, and the server's copies of the pictures that it names.
import type { Letter } from '../channels/letter.ts';
import type { Db } from '../db/database.ts';
import { describeFiles, type AddressNeeds } from '../files/describe.ts';
import { findCopies } from '../files/find-copies.ts';
import { pictureAddressOf } from '../files/picture-address.ts';
import { PICTURES_PER_MESSAGE } from '../files/picture-queue.ts';
import type { FileStore } from '../files/store.ts';
import type { WaitNeeds } from '../live/wait.ts';
import { SECOND } from '../outside/clock.ts';
import { fingerprint } from '../vault.ts';
import type { Claim } from './delivery.ts';

type Needs = AddressNeeds & WaitNeeds & { db: Db; files: FileStore };

/** As long as a hosted page lasts. */
const FILE_LINK_DAYS = 30;
/** From the message's arrival, so that a backlog's waits do not add up. */
const WAIT_FOR_COPIES = 3 * SECOND;

export function attachmentsOf(needs: Needs, { delivery, message }: Claim) {
  const { userId, recipientId, messageId, attempts, error } = delivery;
  const reading = { userId: recipientId ?? userId, messageId };
  // The files may be why it is failing, and must not cost the message.
  const goesAsLink = attempts > 2 || error?.code === 'timeout';
  const validity = { days: FILE_LINK_DAYS, memberId: recipientId };
  const contentOf = (file: { id: string; size: number | null }) => ({
    goesAsLink,
    read: () => needs.files.read(userId, file),
  });

  return {
    files: message.files
      ? describeFiles(needs, message.files, validity).map((file) => ({ ...file, ...contentOf(file) }))
      : undefined,
    addressOf: (url) => pictureAddressOf(needs, reading, url),
    async copiesOf(named) {
      const urls = named.slice(0, PICTURES_PER_MESSAGE);
      const end = message.createdAt.getTime() + WAIT_FOR_COPIES;
      const copies = await findCopies(needs, reading, urls.map(fingerprint), end);
      return urls.flatMap((url, index) => {
        const copy = copies.get(fingerprint(url));
        if (!copy) return [];
        const name = `picture-${index + 1}.${copy.type.replace('image/', '')}`;
        return {
          id: fingerprint(url),
          name,
          type: copy.type,
          size: copy.size,
          url,
          state: 'stored',
          ...contentOf(copy),
        };
      });
    },
  } satisfies Partial<Letter>;
}
