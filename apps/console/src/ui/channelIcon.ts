import type { ChannelIcon } from '@multipush/contract/channels';
import {
  Bell,
  Bird,
  Bot,
  Building,
  Dog,
  Gamepad,
  Hash,
  type LucideIcon,
  Mail,
  MessageCircle,
  MessageSquareText,
  MessagesSquare,
  PhoneCall,
  Send,
  Smartphone,
  Terminal,
  Webhook,
  Zap,
} from 'lucide-react';

const icons: Record<ChannelIcon, LucideIcon> = {
  smartphone: Smartphone,
  'message-circle': MessageCircle,
  'message-square-text': MessageSquareText,
  'messages-square': MessagesSquare,
  'phone-call': PhoneCall,
  mail: Mail,
  webhook: Webhook,
  zap: Zap,
  bird: Bird,
  building: Building,
  bot: Bot,
  send: Send,
  hash: Hash,
  gamepad: Gamepad,
  dog: Dog,
  bell: Bell,
  terminal: Terminal,
};

export const channelIcon = (name: ChannelIcon = 'bell') => icons[name];
