import { useTimeText } from '@multipush/client/i18n/time';
import { SecretDialog } from '../../ui/SecretDialog.tsx';
import { useWords } from './words.ts';

interface Props {
  title: string;
  link: { url: string; expiresAt: string };
  onClose: () => void;
}

export function LinkDialog({ link, ...dialog }: Props) {
  const t = useWords();
  const hint = t('linkHint', { when: useTimeText().full(link.expiresAt) });
  return <SecretDialog {...dialog} hint={hint} secret={link.url} copyLabel={t('copyLink')} />;
}
