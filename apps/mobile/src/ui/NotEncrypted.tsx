import { useApi } from '@multipush/client/api/context';
import { useLocalized } from '@multipush/client/i18n/words';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { Banner } from './Banner.tsx';

const WARNING = {
  en: 'This server is not encrypted. Others on the network can read your messages and your sign-in.',
  zh: '与此服务器的连接未加密，同一网络中的其他人可以看到你的消息和登录凭据。',
};

/** What goes to the device itself crosses no network. */
const IN_THE_CLEAR = /^http:\/\/(?!(localhost|127\.0\.0\.1|\[::1\])([:/]|$))/;

export function NotEncrypted() {
  const localized = useLocalized();
  return IN_THE_CLEAR.test(useApi().serverUrl) ? <Banner icon={LockOpen} text={localized(WARNING)} /> : null;
}
