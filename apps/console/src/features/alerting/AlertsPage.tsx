import { useAlertSettings } from '@multipush/client/alerting/use-mutes';
import { useAlertingWords } from '@multipush/client/alerting/words';
import { Banner } from '../../ui/Banner.tsx';
import { Page } from '../../ui/Page.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { MuteSection } from './MuteSection.tsx';
import { QuietHoursSection } from './QuietHoursSection.tsx';

export function AlertsPage() {
  const t = useAlertingWords();
  return (
    <Page title={t('title')}>
      <QueryState query={useAlertSettings()}>
        {({ quietHours, tokens, topics }) => (
          <>
            <Banner tone="accent" text={t('scope')} />
            <QuietHoursSection saved={quietHours} />
            <MuteSection kind="tokens" sources={tokens} />
            <MuteSection kind="topics" sources={topics} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
