import { useCommonWords } from '@multipush/client/i18n/common';
import { useInbox } from '@multipush/client/inbox/context';
import { useInboxWords } from '@multipush/client/inbox/words';
import Trash from 'lucide-react-native/icons/trash';
import { confirm } from '../../ui/confirm.tsx';
import type { RowProps } from '../../ui/Row.tsx';
import { toast } from '../../ui/toast.tsx';

/** The menu item that deletes a message, after asking. */
export function useDeleteMessage(id: string, onDeleted?: () => void): RowProps {
  const t = useInboxWords();
  const common = useCommonWords();
  const inbox = useInbox();

  async function remove() {
    const question = { title: t('deleteTitle'), message: t('deleteHint'), confirmLabel: common('delete') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    onDeleted?.();
    await inbox.remove(id);
    toast(t('deleted'));
  }

  return { title: common('delete'), icon: Trash, destructive: true, onPress: remove };
}
