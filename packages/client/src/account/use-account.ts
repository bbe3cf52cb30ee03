import * as routes from '@multipush/contract/account';
import type { Language } from '@multipush/contract/text';
import { useRouteMutation } from '../api/queries.ts';
import { useCommonWords } from '../i18n/common.ts';
import { languageNames, useLanguage } from '../i18n/words.ts';
import { useAccountWords } from './words.ts';

/** For a call that waits on a sign-in provider. */
export const PROVIDER_TIMEOUT_MS = 20_000;

export const useUpdateAccount = () => useRouteMutation(routes.updateAccount, { refreshes: ['account'] });

export const useCancelDeletion = () => useRouteMutation(routes.cancelDeletion, { refreshes: ['account'] });

/** The server writes codes and notices in the account's language. `notice` says so while this screen shows another. */
export function useAccountLanguage(user: routes.User) {
  const t = useAccountWords();
  const common = useCommonWords();
  const shown = useLanguage();
  const { mutate, isPending, isError } = useUpdateAccount();
  const save = (language: Language) => mutate({ body: { language } });
  const notice = {
    text: isError ? t('languageNotSaved') : t('writesIn', { language: languageNames[user.language] }),
    action: {
      label: isError ? common('retry') : t('useLanguage', { language: languageNames[shown] }),
      onPress: () => save(shown),
    },
  };
  return { save, notice: user.language === shown || isPending ? undefined : notice };
}
