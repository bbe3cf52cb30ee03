import { defineWords } from '@multipush/client/i18n/words';

export const useWords = defineWords('consent', {
  en: {
    welcome: 'Welcome to Multipush',
    agree: 'Agree',
    exit: 'Exit',
    goodbye: 'Nothing was collected',
    goodbyeHint: 'You can close Multipush now.',
    review: 'Read the policy again',
  },
  zh: {
    welcome: '欢迎使用 Multipush',
    agree: '同意',
    exit: '退出',
    goodbye: '未收集任何信息',
    goodbyeHint: '现在可以关闭 Multipush 了。',
    review: '重新阅读隐私政策',
  },
});
