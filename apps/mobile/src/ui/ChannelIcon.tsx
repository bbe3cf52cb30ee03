import type { Tone } from '@multipush/client/theme';
import type { ChannelIcon as IconName } from '@multipush/contract/channels';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bird from 'lucide-react-native/icons/bird';
import Bot from 'lucide-react-native/icons/bot';
import Brackets from 'lucide-react-native/icons/brackets';
import Building from 'lucide-react-native/icons/building';
import Dog from 'lucide-react-native/icons/dog';
import Gamepad from 'lucide-react-native/icons/gamepad';
import Gauge from 'lucide-react-native/icons/gauge';
import Hash from 'lucide-react-native/icons/hash';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Terminal from 'lucide-react-native/icons/terminal';
import Users from 'lucide-react-native/icons/users';
import Webhook from 'lucide-react-native/icons/webhook';
import Zap from 'lucide-react-native/icons/zap';
import { IconTile } from './IconTile.tsx';

export const channelIcons: Record<IconName, LucideIcon> = {
  bell: Bell,
  bird: Bird,
  bot: Bot,
  brackets: Brackets,
  building: Building,
  dog: Dog,
  gamepad: Gamepad,
  gauge: Gauge,
  hash: Hash,
  mail: Mail,
  send: Send,
  smartphone: Smartphone,
  terminal: Terminal,
  users: Users,
  webhook: Webhook,
  zap: Zap,
  'bell-ring': BellRing,
  'message-circle': MessageCircle,
  'message-square-more': MessageSquareMore,
  'message-square-text': MessageSquareText,
  'messages-square': MessagesSquare,
  'phone-call': PhoneCall,
  'radio-tower': RadioTower,
};

export function ChannelIcon({ name = 'bell', tone }: { name?: IconName; tone?: Tone }) {
  return <IconTile icon={channelIcons[name] ?? Bell} tone={tone} />;
}
