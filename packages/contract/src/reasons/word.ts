import type { Reason } from '../reasons.ts';
import type { Language, Localized } from '../text.ts';
import { providerNames, providerWordings } from './providers.ts';
import { wordings } from './wordings.ts';

export interface Explanation {
  /** What happened. */
  text: string;
  /** What to do about it, where `text` does not say. */
  hint?: string;
  /** The provider's own code and words, or the failure behind this one. */
  detail?: string;
}

const PUNCTUATION = {
  en: { colon: ': ', open: ' (', close: ')', beforeHint: '. ' },
  zh: { colon: '：', open: '（', close: '）', beforeHint: '，' },
};

/** Chinese sets a Latin name or a number apart with spaces. */
const spaced = (text: string) => text.replace(/[\u4e00-\u9fff](?=[\w-])|\w(?=[\u4e00-\u9fff])/g, '$& ');

/** An app may be older than its server, and so meet a code that it has no words for. */
export const canWord = ({ code, cause }: Reason): boolean => code in wordings && (!cause || canWord(cause));

export function wordReason(reason: Reason, language: Language): Explanation {
  const { code, provider = '', providerCode, providerText, setting = '', value = '', cause } = reason;
  const name = providerNames[provider]?.[language] ?? provider;
  const parameters: Record<string, string> = { provider: name, setting, value };
  function fill(template: string) {
    const filled = template.includes('{')
      ? template.replace(/\{(\w+)\}/g, (_, key: string) => parameters[key] ?? '')
      : template;
    return language === 'zh' && code !== 'legacy' ? spaced(filled) : filled;
  }

  const own = providerWordings[provider]?.[code];
  const [sentence, hint] = (own ?? wordings[code])[language];
  // A network fault's sentence names nobody.
  const isUnnamed = provider && !own && !wordings[code].en[0].includes('{provider}');
  return {
    text: (isUnnamed ? name + PUNCTUATION[language].colon : '') + fill(sentence),
    hint: hint && fill(hint),
    detail: cause
      ? reasonSentence(cause, language)
      : [providerCode, providerText].filter(Boolean).join(' ') || undefined,
  };
}

/** One line with the provider's code, as in the API's `error` and in the log. */
export function reasonSentence(reason: Reason, language: Language = 'en') {
  const { text, detail } = wordReason(reason, language);
  const { colon, open, close } = PUNCTUATION[language];
  if (!detail) return text;
  return reason.providerCode ? text + open + detail + close : text + colon + detail;
}

/** The sentence and then what to do, for a notice. */
export function reasonNotice(reason: Reason): Localized {
  const write = (language: Language) =>
    [reasonSentence(reason, language), wordReason(reason, language).hint]
      .filter(Boolean)
      .join(PUNCTUATION[language].beforeHint);
  return { en: write('en'), zh: write('zh') };
}
