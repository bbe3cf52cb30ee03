import { downloadPicture, getPictureCopies } from '@multipush/contract/pictures';
import { copiesUrlOf, holderOfPictureKey } from '../../files/picture-address.ts';
import { ApiError, parseInput } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { waitFor, type WaitNeeds } from '../../live/wait.ts';
import { SECOND } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { createFileSender } from '../files/download.ts';
import { findCopy, sweepCopies, type CopyNeeds } from './copies.ts';

/** A notification asks for its picture before the server has it. This outlasts one attempt. */
const LONGEST_WAIT = 20 * SECOND;

/** It gives no reason, as that would let a user map the operator's network. */
const noCopy = () => new ApiError('file_not_found', { message: 'the server has no copy of this picture' });

export function addPictures(api: Api, needs: CopyNeeds & WaitNeeds & Pick<Parts, 'settings' | 'vault' | 'jobs'>) {
  const { db, clock, jobs } = needs;
  const sendFile = createFileSender(needs.files);

  jobs.every('*/10 * * * *', 'sweep-pictures', () => sweepCopies(needs));

  api.on(getPictureCopies, ({ userId }) => ({ url: copiesUrlOf(needs, userId) }));

  api.raw(downloadPicture, async ({ request, reply }) => {
    const { key, messageId } = parseInput(downloadPicture.params, request.params);
    const { url } = parseInput(downloadPicture.query, request.query);
    const readerId = holderOfPictureKey(needs, key, messageId);
    if (!readerId) throw noCopy();

    const end = clock.now() + LONGEST_WAIT;
    const found = await waitFor(needs, {
      on: messageId,
      look: () => findCopy(db, readerId, messageId, url),
      until: (seen) => (seen?.isAwaited ? end : 0),
    });
    if (!found?.copy) throw noCopy();
    const { type } = found.copy;
    const disposition = type === 'image/svg+xml' ? 'attachment' : 'inline';
    return sendFile(reply, found.copy, () => ({ 'content-type': type, 'content-disposition': disposition }));
  });
}
