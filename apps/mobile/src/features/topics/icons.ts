import type { PostStatus } from '@multipush/contract/posts';
import type { TopicCategory, TopicStatus } from '@multipush/contract/topics';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Coffee from 'lucide-react-native/icons/coffee';
import Cpu from 'lucide-react-native/icons/cpu';
import Hash from 'lucide-react-native/icons/hash';
import Newspaper from 'lucide-react-native/icons/newspaper';
import TrendingUp from 'lucide-react-native/icons/trending-up';

export const categoryIcons: Record<TopicCategory, LucideIcon> = {
  briefing: Newspaper,
  weather: CloudSun,
  markets: TrendingUp,
  tech: Cpu,
  status: Activity,
  life: Coffee,
  other: Hash,
};

export const statusIcons: Record<TopicStatus | PostStatus, LucideIcon> = {
  pending: Clock,
  approved: CircleCheck,
  rejected: CircleX,
  suspended: Ban,
  scheduled: Clock,
  sending: CircleDashed,
  sent: CircleCheck,
  cancelled: CircleX,
  stopped: Ban,
};
