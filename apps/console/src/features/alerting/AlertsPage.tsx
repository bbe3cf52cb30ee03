import { useAlertSettings } from '@multipush/client/alerting/use-mutes';
import { useAlertingWords } from '@multipush/client/alerting/words';
import { useRuleWords } from '@multipush/client/rules/words';
import { chooseTeam } from '@multipush/client/teams/acting';
import { ChevronRight, Split } from 'lucide-react';
import { Banner } from '../../ui/Banner.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Page } from '../../ui/Page.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { MuteSection } from './MuteSection.tsx';
import { QuietHoursSection } from './QuietHoursSection.tsx';

export function AlertsPage() {
  const t = useAlertingWords();
  const ruleText = useRuleWords();
  return (
    <Page title={t('title')}>
      <QueryState query={useAlertSettings()}>
        {({ quietHours, tokens, topics, tags }) => (
          <>
            <Banner tone="accent" text={t('scope')} />
            <QuietHoursSection saved={quietHours} />
            <Section flush>
              <Row
                to="/rules"
                onClick={() => chooseTeam()}
                leading={<IconTile icon={Split} />}
                title={ruleText('title')}
                subtitle={ruleText('about')}
                trailing={<ChevronRight size={16} />}
              />
            </Section>
            <MuteSection kind="tokens" sources={tokens} />
            <MuteSection kind="topics" sources={topics} />
            <MuteSection kind="tags" sources={tags} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
