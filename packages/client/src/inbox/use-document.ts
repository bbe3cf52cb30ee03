import { mayBeAStrangers, type Message } from '@multipush/contract/inbox';
import { holdPictures, parseBody, type Source, toDocument } from '@multipush/render';
import { useMemo } from 'react';
import { usePictures } from '../files/use-pictures.ts';
import type { Scheme } from '../theme.ts';
import { useFrameLook } from './frame-look.ts';

/** With no `id`, as in a draft, a picture is fetched only from a trusted domain, or once the reader agrees. */
export type ShownBody = Source & Partial<Pick<Message, 'id' | 'topicId' | 'params'>>;

/** The page for a body's frame, and an offer to fetch any pictures that it does not show. */
export function useDocument(message: ShownBody, scheme: Scheme, fontScale?: number) {
  const { id, title, content, contentType } = message;
  const look = useFrameLook(scheme, fontScale);
  const { addressOf, offerOf, noteFailure } = usePictures(mayBeAStrangers(message) ? undefined : id);

  const body = useMemo(() => parseBody({ title, content, contentType }), [title, content, contentType]);
  const { html, held } = useMemo(() => {
    const guarded = holdPictures(body, addressOf);
    return { html: toDocument(guarded.body, look), held: guarded.held };
  }, [body, addressOf, look]);

  return { html, offer: offerOf(held), noteFailure };
}
