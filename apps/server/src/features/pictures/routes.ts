import type { FastifyReply } from 'fastify';
import { downloadPicture, downloadPictureByUrl, getPictureCopies } from '@multipush/contract/pictures';
import { findCopies } from '../../files/find-copies.ts';
import { copiesUrlOf, holderOfCopiesKey, readPictureKey, type Reading } from '../../files/picture-address.ts';
import { ApiError, parseInput } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import type { WaitNeeds } from '../../live/wait.ts';
import { SECOND } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { fingerprint } from '../../vault.ts';
import { createFileSender } from '../files/download.ts';
import { sweepCopies, type CopyNeeds } from './copies.ts';

/** A notification asks for its picture before the server has it. This outlasts one attempt. */
const LONGEST_WAIT = 20 * SECOND;

/** It gives no reason, as that would let a user map the operator's network. */
const noCopy = () => new ApiError('file_not_found', { message: 'the server has no copy of this picture' });

export function addPictures(api: Api, needs: CopyNeeds & WaitNeeds & Pick<Parts, 'settings' | 'vault' | 'jobs'>) {
  const { clock, jobs } = needs;
  const sendFile = createFileSender(needs.files);

  async function sendCopy(reply: FastifyReply, reading: Reading, urlHash: string) {
    const copy = (await findCopies(needs, reading, [urlHash], clock.now() + LONGEST_WAIT)).get(urlHash);
    if (!copy) throw noCopy();
    const disposition = copy.type === 'image/svg+xml' ? 'attachment' : 'inline';
    return sendFile(reply, copy, () => ({ 'content-type': copy.type, 'content-disposition': disposition }));
  }

  jobs.every('*/10 * * * *', 'sweep-pictures', () => sweepCopies(needs));

  api.on(getPictureCopies, ({ userId }) => ({ url: copiesUrlOf(needs, userId) }));

  api.raw(downloadPictureByUrl, async ({ request, reply }) => {
    const { key, messageId } = parseInput(downloadPictureByUrl.params, request.params);
    const { url } = parseInput(downloadPictureByUrl.query, request.query);
    const userId = holderOfCopiesKey(needs, key);
    if (!userId) throw noCopy();
    return sendCopy(reply, { userId, messageId }, fingerprint(url));
  });

  api.raw(downloadPicture, async ({ request, reply }) => {
    const picture = readPictureKey(needs, downloadPicture.params.parse(request.params).key);
    if (!picture) throw noCopy();
    return sendCopy(reply, picture, picture.urlHash);
  });
}
