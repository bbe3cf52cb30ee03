import { holdPictures, parseBody, type Source, toDocument } from '@multipush/render';
import { useMemo } from 'react';
import { usePictures } from '../files/use-pictures.ts';
import type { Scheme } from '../theme.ts';
import { useFrameLook } from './frame-look.ts';

export interface BodyProps extends Source {
  /** Otherwise a picture is fetched only from a trusted domain, or once the reader agrees. */
  isOwn?: boolean;
}

/** The page for a body's frame, and an offer to fetch any pictures that it does not show. */
export function useDocument({ title, content, contentType, isOwn }: BodyProps, scheme: Scheme, fontScale?: number) {
  const look = useFrameLook(scheme, fontScale);
  const { addressOf, offerOf, noteFailure } = usePictures({ isOwn });

  const { html, held } = useMemo(() => {
    const guarded = holdPictures(parseBody({ title, content, contentType }), addressOf);
    return { html: toDocument(guarded.body, look), held: guarded.held };
  }, [title, content, contentType, addressOf, look]);

  return { html, offer: offerOf(held), noteFailure };
}
