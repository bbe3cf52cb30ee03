import { useUser } from '@multipush/client/account/user';
import { Navigate } from 'react-router';
import { useShellWords } from '../../shell/words.ts';
import { TabbedPage } from '../../ui/TabbedPage.tsx';
import { Accounts } from './Accounts.tsx';
import { ActLog } from './ActLog.tsx';
import { Health } from './Health.tsx';
import { Providers } from './Providers.tsx';
import { useWords } from './words.ts';

const tabs = [
  { name: 'accounts', Panel: Accounts },
  { name: 'providers', Panel: Providers },
  { name: 'health', Panel: Health },
  { name: 'log', Panel: ActLog },
] as const;

export function OperatorPage() {
  const t = useWords();
  const title = useShellWords()('operator');
  if (!useUser().isOperator) return <Navigate to="/" replace />;
  return <TabbedPage title={title} path="/operator" tabs={tabs} labelOf={t} />;
}
