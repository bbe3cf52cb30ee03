import Inbox from 'lucide-react-native/icons/inbox';
import type { Screens, Tab } from '../../navigation/routes.ts';
import { InboxScreen } from './InboxScreen.tsx';
import { MessageDetailScreen } from './MessageDetailScreen.tsx';

export type InboxParams = { MessageDetail: { messageId: string } };

export const inboxScreens: Screens<InboxParams> = { MessageDetail: MessageDetailScreen };

export const inboxTab: Tab = { label: { en: 'Inbox', zh: '收件箱' }, icon: Inbox, Screen: InboxScreen };
