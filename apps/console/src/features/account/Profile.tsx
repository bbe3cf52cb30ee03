import { Group, SegmentedControl } from '@mantine/core';
import { useAppearance } from '@multipush/client/account/use-appearance';
import { useIdentity } from '@multipush/client/account/use-methods';
import { useUser } from '@multipush/client/account/user';
import { useAccountWords } from '@multipush/client/account/words';
import { useTimeText } from '@multipush/client/i18n/time';
import { languageOf } from '@multipush/client/i18n/words';
import { CircleUser, Languages, Moon, ShieldCheck } from 'lucide-react';
import { changeSettings, useSettings } from '../../state/settings.ts';
import { Banner } from '../../ui/Banner.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { TimeZoneRow } from '../../ui/TimeZoneRow.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';

export function Profile() {
  const t = useAccountWords();
  const time = useTimeText();
  const user = useUser();
  const { theme, language } = useSettings();
  const { name, role } = useIdentity(user);
  const ofSystem = languageOf(navigator.languages);
  const { themes, languages, chooseTheme, chooseLanguage, notice } = useAppearance(changeSettings, ofSystem);

  return (
    <Section flush>
      <Row
        leading={<IconTile icon={CircleUser} />}
        title={
          <Group gap="2px 8px">
            {name}
            {role && (
              <ToneBadge tone="accent" icon={ShieldCheck}>
                {role}
              </ToneBadge>
            )}
          </Group>
        }
        subtitle={t('since', { date: time.date(user.createdAt) })}
      />
      <Row
        leading={<IconTile icon={Moon} />}
        title={t('darkMode')}
        trailing={<SegmentedControl aria-label={t('darkMode')} data={themes} value={theme} onChange={chooseTheme} />}
      />
      <Row
        leading={<IconTile icon={Languages} />}
        title={t('language')}
        trailing={
          <SegmentedControl aria-label={t('language')} data={languages} value={language} onChange={chooseLanguage} />
        }
      />
      {notice && <Banner flush {...notice} />}
      <TimeZoneRow />
    </Section>
  );
}
