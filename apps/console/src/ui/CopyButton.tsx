import { toast } from '@multipush/client/forms/toast';
import { useCommonWords } from '@multipush/client/i18n/common';
import copy from 'copy-to-clipboard';
import { Copy } from 'lucide-react';
import { IconButton } from './IconButton.tsx';

/** Works on a plain HTTP address too, where browsers withhold their clipboard API. */
export function useCopy() {
  const common = useCommonWords();
  return async (text: string) => ((await copy(text)) ? toast(common('copied')) : toast(common('copyFailed'), 'danger'));
}

export function CopyButton({ text, label }: { text: string | undefined; label?: string }) {
  const common = useCommonWords();
  const copyText = useCopy();
  const onClick = () => copyText(text ?? '');
  return <IconButton icon={Copy} label={label ?? common('copy')} disabled={text === undefined} onClick={onClick} />;
}
