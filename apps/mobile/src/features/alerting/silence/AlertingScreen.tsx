import { type MuteSource, useAlertSettings, useMute } from '@multipush/client/alerting/use-mutes';
import { useAlertingWords } from '@multipush/client/alerting/words';
import { useRuleWords } from '@multipush/client/rules/words';
import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Rss from 'lucide-react-native/icons/rss';
import Split from 'lucide-react-native/icons/split';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { chooseTeam, useMayChange } from '@multipush/client/teams/acting';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { Group } from '../../../ui/Group.tsx';
import { QueryState } from '../../../ui/QueryState.tsx';
import { Row } from '../../../ui/Row.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { MuteSheet } from './MuteSheet.tsx';
import { QuietHoursGroup } from './QuietHoursGroup.tsx';

const KINDS = [
  { kind: 'tokens', icon: KeyRound },
  { kind: 'topics', icon: Rss },
  { kind: 'tags', icon: Tag },
] as const;

export function AlertingScreen({ navigation }: ScreenProps<'Alerting'>) {
  const ruleText = useRuleWords();
  const t = useAlertingWords();
  const query = useAlertSettings();
  return (
    <Screen title={t('title')}>
      <QueryState query={query}>
        {({ quietHours, ...sources }) => (
          <>
            <Banner tone="accent" icon={Info} text={t('scope')} />
            <QuietHoursGroup saved={quietHours} />
            <Group>
              <Row
                icon={Split}
                title={ruleText('title')}
                subtitle={ruleText('about')}
                onPress={() => {
                  chooseTeam();
                  navigation.navigate('Rules');
                }}
              />
            </Group>
            {KINDS.map(({ kind, icon }) => (
              <Group key={kind} title={t(kind)} footer={sources[kind].length > 0 ? t(`${kind}Hint`) : undefined}>
                {sources[kind].length === 0 && <Row disabled title={t(`${kind}Empty`)} />}
                {sources[kind].map((source) => (
                  <SourceRow key={source.id} source={source} icon={icon} />
                ))}
              </Group>
            ))}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export function SourceRow({ source, icon }: { source: MuteSource; icon: LucideIcon }) {
  const { isMuted, status } = useMute(source.id);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        icon={isMuted ? BellOff : icon}
        tone={isMuted ? 'warning' : 'accent'}
        title={source.name}
        subtitle={status}
        onPress={useMayChange() ? () => setOpen(true) : undefined}
      />
      {isOpen && <MuteSheet source={source} onClose={() => setOpen(false)} />}
    </>
  );
}
