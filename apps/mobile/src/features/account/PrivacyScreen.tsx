import { privacyPolicy } from '@multipush/client/consent/policy';
import { useLocalized } from '@multipush/client/i18n/words';
import { Screen } from '../../ui/Screen.tsx';
import { Policy } from '../consent/Policy.tsx';

export function PrivacyScreen() {
  return (
    <Screen title={useLocalized()(privacyPolicy.title)}>
      <Policy />
    </Screen>
  );
}
