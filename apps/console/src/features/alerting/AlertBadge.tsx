import { alertTones, shownStateOf } from '@multipush/client/alerting/alert-state';
import { useAlertWords } from '@multipush/client/alerting/alert-words';
import type { AlertStatus } from '@multipush/contract/message';
import { AlarmClock, Flame, ShieldCheck, UserCheck } from 'lucide-react';
import { ToneBadge } from '../../ui/ToneBadge.tsx';

export const alertIcons = { firing: Flame, acknowledged: UserCheck, snoozed: AlarmClock, resolved: ShieldCheck };

export function AlertBadge({ alert }: { alert: AlertStatus }) {
  const t = useAlertWords();
  const state = shownStateOf(alert);
  return (
    <ToneBadge tone={alertTones[state]} icon={alertIcons[state]}>
      {t(state)}
    </ToneBadge>
  );
}
