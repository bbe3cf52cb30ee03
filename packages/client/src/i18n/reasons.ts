import type { Reason } from '@multipush/contract/reasons';
import { canWord, type Explanation, wordReason } from '@multipush/contract/reasons/word';
import { defineWords, useLanguage } from './words.ts';

const useReasonWords = defineWords('reasons', { en: { code: 'Code: {{detail}}' }, zh: { code: '错误码：{{detail}}' } });

/** Words a reason in the reader's language. The server's English sentence stands in for one that this app does not know. */
export function useExplanation() {
  const t = useReasonWords();
  const language = useLanguage();
  return (reason: Reason | null | undefined, sentence: string | null | undefined): Explanation | undefined => {
    if (!reason || !canWord(reason)) return sentence ? { text: sentence } : undefined;
    const { detail, ...words } = wordReason(reason, language);
    return { ...words, detail: detail && reason.providerCode ? t('code', { detail }) : detail };
  };
}
