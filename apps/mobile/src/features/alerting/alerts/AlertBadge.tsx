import { alertTones, shownStateOf } from '@multipush/client/alerting/alert-state';
import { useAlertWords } from '@multipush/client/alerting/alert-words';
import type { AlertStatus } from '@multipush/contract/message';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Flame from 'lucide-react-native/icons/flame';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import { Badge } from '../../../ui/Badge.tsx';

export const alertIcons = { firing: Flame, acknowledged: UserCheck, snoozed: AlarmClock, resolved: ShieldCheck };

export function AlertBadge({ alert }: { alert: AlertStatus }) {
  const t = useAlertWords();
  const state = shownStateOf(alert);
  return <Badge label={t(state)} tone={alertTones[state]} icon={alertIcons[state]} />;
}
