import type { Language, Localized } from '@multipush/contract/text';
import { createInstance } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});
const binding = { i18n, useSuspense: false };

type Stem<Key> = Key extends `${infer Counted}_${'one' | 'other'}` ? Counted : Key;

type Translate<Key extends string> = (key: Key, values?: Record<string, string | number>) => string;

/**
 * Declares a feature's words and gives the hook that reads them. A text takes values as `{{name}}`.
 * One that depends on `{{count}}` is declared as `key_one` and `key_other`, and in Chinese as `key_other` alone.
 */
export function defineWords<Key extends string>(
  namespace: string,
  { en, zh }: { en: Record<Key, string>; zh: NoInfer<Record<Exclude<Key, `${string}_one`>, string>> },
) {
  i18n.addResourceBundle('en', namespace, en).addResourceBundle('zh', namespace, zh);

  return function useWords(): Translate<Stem<Key>> {
    const { t } = useTranslation(namespace, binding);
    return useCallback((key: string, values = {}) => t(key, values), [t]);
  };
}

export const languageNames: Localized = { en: 'English', zh: '简体中文' };

/** The first of a device's locales, such as `zh-Hans-CN`, that we speak. */
export const languageOf = (locales: readonly string[]): Language =>
  locales.find((locale) => /^(en|zh)\b/.test(locale))?.startsWith('zh') ? 'zh' : 'en';

export const setLanguage = (language: Language) => void i18n.changeLanguage(language);

export const useLanguage = () => languageOf([useTranslation(undefined, binding).i18n.language]);

/** Picks from the words that the server supplies in both languages. */
export function useLocalized() {
  const language = useLanguage();
  return useCallback((words: Localized) => words[language], [language]);
}
