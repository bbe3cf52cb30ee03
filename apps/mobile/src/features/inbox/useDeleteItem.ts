import { useCommonWords } from '@multipush/client/i18n/common';
import { useDeleteMessage } from '@multipush/client/inbox/use-actions';
import type { InboxItem } from '@multipush/contract/inbox';
import Trash from 'lucide-react-native/icons/trash';
import type { RowProps } from '../../ui/Row.tsx';

/** The menu item that deletes a message. */
export function useDeleteItem(message: InboxItem, onDeleted?: () => void): RowProps {
  const common = useCommonWords();
  return { title: common('delete'), icon: Trash, destructive: true, onPress: useDeleteMessage(message, onDeleted) };
}
