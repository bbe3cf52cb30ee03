import type { SignInMethod } from '@multipush/contract/account';
import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Building2 from 'lucide-react-native/icons/building-2';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';

export const methodIcons: Record<SignInMethod, LucideIcon> = {
  email: Mail,
  phone: Phone,
  apple: Apple,
  wechat: MessageCircle,
  oidc: Building2,
};
