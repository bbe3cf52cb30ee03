import { defineWords } from '@multipush/client/i18n/words';

export const useWords = defineWords('console-topics', {
  en: { pick: 'Select a topic', halfTypedTime: 'Enter the whole date and time' },
  zh: { pick: '选择一个主题', halfTypedTime: '请输入完整的日期和时间' },
});
