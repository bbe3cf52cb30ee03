import { useChannels } from '../channels/use-channels.ts';
import { useLanguage } from '../i18n/words.ts';

/** These ring through their own apps, so they need neither HTTPS here nor a push service for ours. */
const LIKELIEST_FIRST = {
  en: ['ntfy', 'telegram', 'bark'],
  zh: ['wechat', 'wecom', 'dingtalk', 'feishu'],
};

/** Channels to offer someone whose phone cannot ring. */
export function useOtherChannels() {
  const language = useLanguage();
  const channels = useChannels().data ?? [];
  return LIKELIEST_FIRST[language]
    .flatMap((wanted) => channels.filter(({ type, state }) => type === wanted && state !== 'unavailable'))
    .map(({ type, name }) => ({ type, name: name[language] }));
}
