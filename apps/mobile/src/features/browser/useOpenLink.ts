import { confirm } from '@multipush/client/forms/confirm';
import { toast } from '@multipush/client/forms/toast';
import { Link } from '@multipush/contract/text';
import { Linking } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useWords } from './words.ts';

/** Opens a web link in the In-App Browser, and any other in its own app once the reader has agreed. */
export function useOpenLink() {
  const t = useWords();
  const navigation = useAppNavigation();

  return async (url: string) => {
    if (!URL.canParse(url)) return toast(t('badLink'), 'danger');
    if (/^https?:\/\//i.test(url)) return navigation.push('Browser', { url });
    if (!Link.safeParse(url).success) return toast(t('badLink'), 'danger');
    if (!(await confirm({ title: t('otherApp'), message: url, confirmLabel: t('open') }))) return;
    await Linking.openURL(url).catch(() => toast(t('noApp'), 'danger'));
  };
}
