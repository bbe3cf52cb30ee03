import { Button, SegmentedControl } from '@mantine/core';
import { useAccountLanguage } from '@multipush/client/account/use-account';
import { useIdentity } from '@multipush/client/account/use-methods';
import { useAccountWords } from '@multipush/client/account/words';
import { useTimeText } from '@multipush/client/i18n/time';
import { languageNames, languageOf } from '@multipush/client/i18n/words';
import { Language } from '@multipush/contract/text';
import { CircleUser, Languages, Moon, ShieldCheck } from 'lucide-react';
import { useUser } from '../../state/session.ts';
import { changeSettings, useSettings } from '../../state/settings.ts';
import { Banner } from '../../ui/Banner.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { TimeZoneRow } from '../../ui/TimeZoneRow.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', ...Language.options] as const;

export function Profile() {
  const t = useAccountWords();
  const time = useTimeText();
  const user = useUser();
  const { theme, language } = useSettings();
  const { name, role } = useIdentity(user);
  const { save, notice } = useAccountLanguage(user);

  function chooseLanguage(chosen: typeof language) {
    changeSettings({ language: chosen });
    save(chosen === 'system' ? languageOf(navigator.languages) : chosen);
  }

  return (
    <Section flush>
      <Row
        leading={<IconTile icon={CircleUser} />}
        title={name}
        subtitle={t('since', { date: time.date(user.createdAt) })}
        trailing={
          role && (
            <ToneBadge tone="accent" icon={ShieldCheck}>
              {role}
            </ToneBadge>
          )
        }
      />
      <Row
        leading={<IconTile icon={Moon} />}
        title={t('darkMode')}
        trailing={
          <SegmentedControl
            aria-label={t('darkMode')}
            data={THEMES.map((value) => ({ value, label: t(value) }))}
            value={theme}
            onChange={(chosen) => changeSettings({ theme: chosen })}
          />
        }
      />
      <Row
        leading={<IconTile icon={Languages} />}
        title={t('language')}
        trailing={
          <SegmentedControl
            aria-label={t('language')}
            data={LANGUAGES.map((value) => ({ value, label: value === 'system' ? t(value) : languageNames[value] }))}
            value={language}
            onChange={chooseLanguage}
          />
        }
      />
      {notice && (
        <Banner
          flush
          text={notice.text}
          action={
            <Button variant="subtle" color="warning" size="compact-sm" onClick={notice.action.onPress}>
              {notice.action.label}
            </Button>
          }
        />
      )}
      <TimeZoneRow />
    </Section>
  );
}
