import type { ShownStatus } from '@multipush/client/sending/status';
import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import SkipForward from 'lucide-react-native/icons/skip-forward';

export const statusIcons: Record<ShownStatus, LucideIcon> = {
  queued: Clock,
  sending: CircleDashed,
  delivered: CircleCheck,
  failed: CircleX,
  silenced: BellOff,
  inboxOnly: Inbox,
  superseded: SkipForward,
};
