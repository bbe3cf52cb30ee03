import { useOccurrences } from '@multipush/client/alerting/use-occurrences';
import { useAlertingWords } from '@multipush/client/alerting/words';
import type { KeptMessage } from '@multipush/contract/inbox';
import Layers from 'lucide-react-native/icons/layers';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Banner } from '../../../ui/Banner.tsx';

/** A notification opens the occurrence that rang, which may have been resolved since. */
export function NewerBanner({ message }: { message: KeptMessage }) {
  const t = useAlertingWords();
  const navigation = useAppNavigation();
  const newest = useOccurrences(message).data?.[0];
  if (!newest || newest.id === message.id) return null;
  const show = { label: t('showNewest'), onPress: () => navigation.replace('MessageDetail', { messageId: newest.id }) };
  return (
    <Banner tone="accent" icon={Layers} text={t('newer', { title: newest.title })} numberOfLines={2} action={show} />
  );
}
