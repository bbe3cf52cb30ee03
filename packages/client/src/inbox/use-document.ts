import { mayBeAStrangers, type Message } from '@multipush/contract/inbox';
import { holdPictures, parseBody, type Source, toDocument } from '@multipush/render';
import { useMemo } from 'react';
import { useAttachments } from '../files/use-attachments.ts';
import { useOffer, usePictures } from '../files/use-pictures.ts';
import type { Scheme } from '../theme.ts';
import { useFrameLook } from './frame-look.ts';

/** With no `id`, as in a draft, a picture is fetched only from a trusted domain, or once the reader agrees. */
export type ShownBody = Source & Partial<Pick<Message, 'id' | 'topicId' | 'params' | 'attachments' | 'team'>>;

/** The page for a body's frame, and the files below it. The first of the two that hides a picture has the offer for both. */
export function useDocument(message: ShownBody, scheme: Scheme, fontScale?: number) {
  const { id, title, content, contentType } = message;
  const look = useFrameLook(scheme, fontScale);
  const sendId = mayBeAStrangers(message) ? undefined : id;
  const { addressOf, isHidden, noteFailure } = usePictures(sendId);
  const { files, pictures, hidden: inFiles } = useAttachments(message);

  const body = useMemo(() => parseBody({ title, content, contentType }), [title, content, contentType]);
  const { html, held } = useMemo(() => {
    const guarded = holdPictures(body, addressOf);
    return { html: toDocument(guarded.body, look), held: guarded.held };
  }, [body, addressOf, look]);

  const inBody = held.filter(isHidden);
  const offer = useOffer(inBody, inFiles, Boolean(sendId));
  const [bodyOffer, filesOffer] = inBody.length > 0 ? [offer, undefined] : [undefined, offer];
  return { html, noteFailure, offer: bodyOffer, attachments: { files, pictures, offer: filesOffer } };
}
