import { useShellWords } from '../../shell/words.ts';
import { Page } from '../../ui/Page.tsx';

export function HeartbeatsPage() {
  return <Page title={useShellWords()('heartbeats')} />;
}
