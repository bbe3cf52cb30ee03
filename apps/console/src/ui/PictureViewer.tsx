import { useFrameLook, usePictureWords } from '@multipush/client/inbox/frame-look';
import { type Picture, toPictureDocument } from '@multipush/render';
import { useScheme } from '../state/settings.ts';
import { Dialog } from './Dialog.tsx';
import { SealedFrame } from './SealedFrame.tsx';

const styles = {
  content: { display: 'flex', flexDirection: 'column' },
  title: { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
  body: { flex: 1, minHeight: 0, padding: 0 },
} as const;

/** One picture over the whole window, to click larger. It is open for as long as it is mounted. */
export function PictureViewer({ onClose, ...picture }: Picture & { onClose: () => void }) {
  const t = usePictureWords();
  const html = toPictureDocument(picture, useFrameLook(useScheme()));
  return (
    <Dialog fullScreen title={picture.alt || t('picture')} styles={styles} onClose={onClose}>
      <SealedFrame
        html={html}
        label={t('enlarged')}
        height="100%"
        onMessage={({ type }) => type === 'close' && onClose()}
      />
    </Dialog>
  );
}
