import { useLanguage } from '@multipush/client/i18n/words';
import type { Arrival } from '@multipush/contract/sign-in';
import { usePlatform } from '../../platform/platform.ts';
import { useSettings } from '../../state/settings.ts';

/** What every way of signing in tells the server, which registers the device from it. */
export function useSignInDetails(): Arrival {
  const platform = usePlatform();
  const language = useLanguage();
  const consentAt = useSettings((settings) => settings.consentAt ?? '');
  return {
    consentAt,
    language,
    device: platform.describeDevice(language),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
