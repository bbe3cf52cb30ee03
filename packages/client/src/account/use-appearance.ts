import { Language } from '@multipush/contract/text';
import { useCommonWords } from '../i18n/common.ts';
import { languageNames, useLanguage } from '../i18n/words.ts';
import type { Scheme } from '../theme.ts';
import { useUpdateAccount } from './use-account.ts';
import { useUser } from './user.ts';
import { useAccountWords } from './words.ts';

export interface Appearance {
  theme: Scheme | 'system';
  language: Language | 'system';
}

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', ...Language.options] as const;

/** The choices of theme and language. The account takes the language too, as the server writes codes and notices in it. */
export function useAppearance(change: (chosen: Partial<Appearance>) => void, systemLanguage: Language) {
  const t = useAccountWords();
  const common = useCommonWords();
  const [shown, saved] = [useLanguage(), useUser().language];
  const { mutate, isPending, isError } = useUpdateAccount();
  const save = (language: Language) => mutate({ body: { language } });
  const notice = {
    text: isError ? t('languageNotSaved') : t('writesIn', { language: languageNames[saved] }),
    action: {
      label: isError ? common('retry') : t('useLanguage', { language: languageNames[shown] }),
      onPress: () => save(shown),
    },
  };

  return {
    themes: THEMES.map((value) => ({ value, label: t(value) })),
    languages: LANGUAGES.map((value) => ({ value, label: value === 'system' ? t(value) : languageNames[value] })),
    chooseTheme: (theme: Appearance['theme']) => change({ theme }),
    chooseLanguage: (language: Appearance['language']) => {
      change({ language });
      save(language === 'system' ? systemLanguage : language);
    },
    /** While this screen shows another language than the account's. */
    notice: saved === shown || isPending ? undefined : notice,
  };
}
