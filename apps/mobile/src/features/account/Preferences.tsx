import { useUpdateAccount } from '@multipush/client/account/use-account';
import { useAppearance } from '@multipush/client/account/use-appearance';
import { useUser } from '@multipush/client/account/user';
import { useAccountWords } from '@multipush/client/account/words';
import { useOutcome } from '@multipush/client/forms/actions';
import { languageOf } from '@multipush/client/i18n/words';
import { TimeZone } from '@multipush/contract/text';
import { useCalendars, useLocales } from 'expo-localization';
import Clock from 'lucide-react-native/icons/clock';
import type { ComponentProps } from 'react';
import { changeSettings, useSettings } from '../../state/settings.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Group } from '../../ui/Group.tsx';
import { Row } from '../../ui/Row.tsx';
import { Segmented } from '../../ui/Segmented.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';

const useDeviceTimeZone = () => TimeZone.safeParse(useCalendars()[0].timeZone).data;

export function Preferences() {
  const t = useAccountWords();
  const { theme, language } = useSettings();
  const ofSystem = languageOf(useLocales().map(({ languageTag }) => languageTag));
  const { themes, languages, chooseTheme, chooseLanguage, notice } = useAppearance(changeSettings, ofSystem);

  return (
    <Group padded>
      <Choice label={t('darkMode')} options={themes} value={theme} onChange={chooseTheme} />
      <Choice label={t('language')} options={languages} value={language} onChange={chooseLanguage} />
      {notice && <Banner {...notice} />}
    </Group>
  );
}

function Choice<Value extends string>(props: ComponentProps<typeof Segmented<Value>>) {
  return (
    <Stack gap="xs">
      <Text variant="secondary" strong>
        {props.label}
      </Text>
      <Segmented {...props} />
    </Stack>
  );
}

/** The account's zone, with an offer of this device's where they differ. */
export function TimeZoneRow() {
  const t = useAccountWords();
  const tell = useOutcome();
  const saved = useUser().timeZone;
  const timeZone = useDeviceTimeZone() ?? saved;
  const update = useUpdateAccount();
  const adopt = () => tell(update.mutateAsync({ body: { timeZone } }));
  const differs = timeZone !== saved;
  return (
    <Row icon={Clock} title={t('timeZone')} subtitle={saved} chevron={false} onPress={differs ? adopt : undefined}>
      {differs && (
        <Text variant="secondary" color="accent">
          {t('useTimeZone', { timeZone })}
        </Text>
      )}
    </Row>
  );
}
