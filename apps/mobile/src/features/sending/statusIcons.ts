import type { DeliveryStatus } from '@multipush/contract/deliveries';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';

export const statusIcons: Record<DeliveryStatus, LucideIcon> = {
  queued: Clock,
  sending: CircleDashed,
  delivered: CircleCheck,
  failed: CircleX,
};
