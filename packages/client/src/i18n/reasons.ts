import type { Reason } from '@multipush/contract/reasons';
import { canWord, type Explanation, wordReason } from '@multipush/contract/reasons/word';
import { useLanguage } from './words.ts';

/** Words a reason in the reader's language. The server's English sentence stands in for one that this app does not know. */
export function useExplanation() {
  const language = useLanguage();
  return (reason: Reason | null | undefined, sentence: string | null | undefined): Explanation | undefined => {
    if (reason && canWord(reason)) return wordReason(reason, language);
    return sentence ? { text: sentence } : undefined;
  };
}
