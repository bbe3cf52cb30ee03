import { useMemo } from 'react';
import { defineWords } from '../i18n/words.ts';
import { palettes, type Scheme, typeScale } from '../theme.ts';
import { useInboxWords } from './words.ts';

const DOCUMENT_FONT_SIZE = 16;

export const usePictureWords = defineWords('picture', {
  en: { picture: 'Picture', enlarged: 'Enlarged picture' },
  zh: { picture: '图片', enlarged: '放大的图片' },
});

/** What makes a page from `toDocument` or `toPictureDocument` look like the `surface` around its frame. */
export function useFrameLook(scheme: Scheme, systemFontScale = 1) {
  const t = useInboxWords();
  return useMemo(
    () => ({
      scheme,
      colors: { ...palettes[scheme], background: palettes[scheme].surface },
      fontScale: (systemFontScale * typeScale.body.fontSize) / DOCUMENT_FONT_SIZE,
      imageFailedLabel: t('imageFailed'),
    }),
    [scheme, systemFontScale, t],
  );
}
