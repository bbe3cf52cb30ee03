import type { Tone } from '@multipush/client/theme';
import type { ChannelIcon as IconName } from '@multipush/contract/channels';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Bird from 'lucide-react-native/icons/bird';
import Bot from 'lucide-react-native/icons/bot';
import Building from 'lucide-react-native/icons/building';
import Dog from 'lucide-react-native/icons/dog';
import Gamepad from 'lucide-react-native/icons/gamepad';
import Hash from 'lucide-react-native/icons/hash';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Terminal from 'lucide-react-native/icons/terminal';
import Webhook from 'lucide-react-native/icons/webhook';
import Zap from 'lucide-react-native/icons/zap';
import { IconTile } from './IconTile.tsx';

export const channelIcons: Record<IconName, LucideIcon> = {
  bell: Bell,
  bird: Bird,
  bot: Bot,
  building: Building,
  dog: Dog,
  gamepad: Gamepad,
  hash: Hash,
  mail: Mail,
  'message-circle': MessageCircle,
  'message-square-text': MessageSquareText,
  'messages-square': MessagesSquare,
  'phone-call': PhoneCall,
  send: Send,
  smartphone: Smartphone,
  terminal: Terminal,
  webhook: Webhook,
  zap: Zap,
};

export function ChannelIcon({ name = 'bell', ...tile }: { name?: IconName; tone?: Tone; large?: boolean }) {
  return <IconTile icon={channelIcons[name] ?? Bell} {...tile} />;
}
