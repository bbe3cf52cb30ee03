import { useLocalized } from '../i18n/words.ts';
import { privacyPolicy } from './policy.ts';

export function usePolicySections() {
  const localized = useLocalized();
  return privacyPolicy.sections.map(({ heading, text }) => ({
    heading: localized(heading),
    paragraphs: localized(text).split('\n'),
  }));
}
