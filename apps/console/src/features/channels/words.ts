import { defineWords } from '@multipush/client/i18n/words';

export const useWords = defineWords('console-channels', {
  en: { showNeeds: 'See what it needs', pairPhone: 'Pair a phone' },
  zh: { showNeeds: '查看所需配置', pairPhone: '配对手机' },
});
