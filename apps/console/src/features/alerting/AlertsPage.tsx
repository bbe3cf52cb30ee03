import { useShellWords } from '../../shell/words.ts';
import { Page } from '../../ui/Page.tsx';

export function AlertsPage() {
  return <Page title={useShellWords()('alerts')} />;
}
