import { toast } from '@multipush/client/forms/toast';
import { useCommonWords } from '@multipush/client/i18n/common';
import { setStringAsync } from 'expo-clipboard';

/** Copies text and says so. */
export function useCopy() {
  const common = useCommonWords();
  return async (text: string) => {
    if (await setStringAsync(text).catch(() => false)) toast(common('copied'));
    else toast(common('copyFailed'), 'danger');
  };
}
